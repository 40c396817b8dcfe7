import {
  type CallableRequest,
  type CallableResponse,
  getOrganizationPath,
  type GuestbookClip,
  MEDIA_URL_TTL_SEC,
  type Photo,
} from '@boothline/domain';
import { FieldValue, type Timestamp } from 'firebase-admin/firestore';

import { requireMember, requireOwner } from '../accounts/membership';
import { COUNT_FIELDS } from '../albums/albumWrites';
import { retryOnConflict } from '../database/conflicts';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import { groupBy } from '../groupBy';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { commitWithDeletion } from './mediaDeletions';

type Media = Photo<Timestamp> | GuestbookClip<Timestamp>;

export async function getMediaUrls(
  { firestore, mediaStore }: Dependencies,
  { keys }: CallableRequest<'getMediaUrls'>,
  caller: Caller,
): Promise<CallableResponse<'getMediaUrls'>> {
  const { orgId } = await requireMember(firestore, caller);
  const foreignKey = keys.find((key) => !key.startsWith(`${getOrganizationPath(orgId)}/`));
  if (foreignKey) {
    throw new CallableError('invalidRequest', `key ${foreignKey} belongs to another organization`);
  }
  return { urls: await Promise.all(keys.map((key) => mediaStore.getUrl(key, MEDIA_URL_TTL_SEC))) };
}

function listKeys(media: Media): string[] {
  return 'previewKey' in media ? [media.key, media.thumbnailKey, media.previewKey] : [media.key];
}

/** Ignores an ID that does not exist, so that a call can be repeated. */
export async function deleteMedia(
  dependencies: Dependencies,
  { collection, ids }: CallableRequest<'deleteMedia'>,
  caller: Caller,
): Promise<CallableResponse<'deleteMedia'>> {
  const { firestore } = dependencies;
  const { orgId } = await requireOwner(firestore, caller);
  const refs = [...new Set(ids)].map((id) => getCollection(firestore, orgId, collection).doc(id));

  await retryOnConflict(async () => {
    const snapshots = (await firestore.getAll(...refs)).filter(({ exists }) => exists);
    if (snapshots.length === 0) return;
    const items = snapshots.map((snapshot) => snapshot.data() as Media);

    const batch = firestore.batch();
    for (const { ref } of snapshots) batch.delete(ref, { exists: true });
    for (const group of groupBy(items, ({ eventId }) => eventId)) {
      const album = await getCollection(firestore, orgId, 'albums').doc(group[0].eventId).get();
      const update = { [COUNT_FIELDS[collection]]: FieldValue.increment(-group.length) };
      // The album of a deleted event is removed before its media.
      if (album.exists) batch.update(album.ref, update);
    }
    await commitWithDeletion(dependencies, batch, { orgId, keys: items.flatMap(listKeys) });
  });
  return {};
}
