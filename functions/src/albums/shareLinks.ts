import { SHARE_TOKEN_LENGTH } from '@boothline/domain';

import { requireUnchanged, retryOnConflict } from '../database/conflicts';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import { generateCode } from '../security/secrets';
import { SHARING_OFF } from './albumWrites';

const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

interface ShareLink {
  shareEnabled: boolean;
  shareToken: string | null;
  shareUrl: string | null;
}

export function createShareLink({ publicOrigin }: Dependencies): ShareLink {
  const shareToken = generateCode(TOKEN_ALPHABET, SHARE_TOKEN_LENGTH);
  return { shareEnabled: true, shareToken, shareUrl: `${publicOrigin}/a/${shareToken}` };
}

async function replaceShareLinks(
  { firestore }: Dependencies,
  orgId: string,
  getLink: () => ShareLink,
): Promise<void> {
  const albums = getCollection(firestore, orgId, 'albums');
  const { docs } = await albums.where('shareEnabled', '==', true).select().get();
  await Promise.all(
    docs.map(({ id }) =>
      retryOnConflict(async () => {
        const album = await albums.doc(id).get();
        if (!album.data()?.shareEnabled) return;
        await album.ref.update({ ...getLink() }, requireUnchanged(album));
      }),
    ),
  );
}

/** Gives every shared album of the organization a new link. The old links stop working. */
export function renewShareLinks(dependencies: Dependencies, orgId: string): Promise<void> {
  return replaceShareLinks(dependencies, orgId, () => createShareLink(dependencies));
}

/** Turns sharing off for every album of the organization. */
export function revokeShareLinks(dependencies: Dependencies, orgId: string): Promise<void> {
  return replaceShareLinks(dependencies, orgId, () => SHARING_OFF);
}
