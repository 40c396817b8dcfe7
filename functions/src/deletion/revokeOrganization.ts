import { revokeShareLinks } from '../albums/shareLinks';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import { deleteMatches } from './deleteMatches';
import { deleteServerDocuments } from './serverCollections';

/** Invalidates the organization's album links, pairing codes, invitations and agent tokens. */
export async function revokeOrganization(dependencies: Dependencies, orgId: string): Promise<void> {
  const { firestore } = dependencies;
  await revokeShareLinks(dependencies, orgId);
  // Pairing codes go before the tokens, so that no booth pairs in between.
  await deleteServerDocuments(firestore, 'orgId', orgId);
  await deleteMatches(getCollection(firestore, orgId, 'boothSecrets'));
}
