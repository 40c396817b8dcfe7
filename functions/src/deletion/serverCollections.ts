import type { Firestore } from 'firebase-admin/firestore';

import type { ServerDocuments } from '../database/documents';
import { deleteMatches } from './deleteMatches';

type OwnerField = 'orgId' | 'userId';

/**
 * The fields by which the purge finds the documents of an organization or a user in each top-level
 * collection. A collection added to `ServerDocuments` does not compile until it is listed here.
 */
const OWNER_FIELDS: {
  [Name in keyof ServerDocuments]: (OwnerField & keyof ServerDocuments[Name])[];
} = {
  // These two hold only hashes, and their TTL policy removes them.
  signInCodes: [],
  rateLimits: [],
  // The record of the purge itself.
  deletionRequests: [],
  // The catalog belongs to no organization.
  shopItems: [],
  shopLayouts: [],
  shopPreviews: [],
  storeTransactions: ['orgId'],
  pairingCodes: ['orgId'],
  pushTickets: ['userId'],
  invitations: ['orgId'],
  passkeys: ['userId'],
  passkeyChallenges: ['userId'],
};

/** Deletes the top-level server documents whose `field` equals `id`. */
export async function deleteServerDocuments(
  firestore: Firestore,
  field: OwnerField,
  id: string,
): Promise<void> {
  await Promise.all(
    Object.entries<OwnerField[]>(OWNER_FIELDS)
      .filter(([, fields]) => fields.includes(field))
      .map(([name]) => deleteMatches(firestore.collection(name).where(field, '==', id))),
  );
}
