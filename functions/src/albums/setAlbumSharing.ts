import type { CallableRequest, CallableResponse } from '@boothline/domain';

import { requireOwner } from '../accounts/membership';
import { requireUnchanged, retryOnConflict } from '../database/conflicts';
import { parseTimestamp } from '../database/parseTimestamp';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { createEmptyAlbum, requireAlbumEnabled, SHARING_OFF } from './albumWrites';
import { createShareLink } from './shareLinks';

async function writeSharing(
  dependencies: Dependencies,
  orgId: string,
  { eventId, shareEnabled, expiresAt }: CallableRequest<'setAlbumSharing'>,
): Promise<CallableResponse<'setAlbumSharing'>> {
  const { firestore } = dependencies;
  const [event, albumSnapshot] = await Promise.all([
    getCollection(firestore, orgId, 'events').doc(eventId).get(),
    getCollection(firestore, orgId, 'albums').doc(eventId).get(),
  ]);
  if (!event.exists) throw new CallableError('eventNotFound', `Event ${eventId} does not exist`);
  if (shareEnabled && !event.data()?.albumEnabled) {
    throw new CallableError('albumDisabled', `albumEnabled of event ${eventId} is false`);
  }
  if (!shareEnabled && !albumSnapshot.exists) return { shareUrl: null };

  const album = albumSnapshot.data() ?? createEmptyAlbum(eventId);
  const link = shareEnabled ? createShareLink(dependencies) : SHARING_OFF;
  const updatedAlbum = {
    ...album,
    ...(shareEnabled !== album.shareEnabled && link),
    expiresAt: expiresAt === null ? null : parseTimestamp(expiresAt),
  };

  const batch = firestore.batch();
  if (shareEnabled) requireAlbumEnabled(batch, event);
  if (!albumSnapshot.exists) batch.create(albumSnapshot.ref, updatedAlbum);
  else batch.update(albumSnapshot.ref, updatedAlbum, requireUnchanged(albumSnapshot));
  await batch.commit();
  return { shareUrl: updatedAlbum.shareUrl };
}

export async function setAlbumSharing(
  dependencies: Dependencies,
  request: CallableRequest<'setAlbumSharing'>,
  caller: Caller,
): Promise<CallableResponse<'setAlbumSharing'>> {
  const { orgId } = await requireOwner(dependencies.firestore, caller);
  const { shareEnabled, expiresAt } = request;
  if (shareEnabled && expiresAt !== null && Date.parse(expiresAt) <= dependencies.clock.now()) {
    throw new CallableError(
      'expiryInPast',
      `expiresAt must be in the future, received ${expiresAt}`,
    );
  }
  return retryOnConflict(() => writeSharing(dependencies, orgId, request));
}
