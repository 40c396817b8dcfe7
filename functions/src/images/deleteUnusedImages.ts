import { type Clock, DAY_MS } from '@boothline/domain';
import { type QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

import type { StoredImage } from '../database/documents';
import { getCollection, getCollectionGroup } from '../database/references';
import { updateMatches } from '../database/updateMatches';
import type { Dependencies } from '../dependencies';

/** Also the time that a client has to refer to an image that it uploaded. */
export const IMAGE_CHECK_INTERVAL_MS = DAY_MS;
export const MESSAGE_IMAGE_RETENTION_MS = 30 * DAY_MS;
/** The next run takes the remainder. */
const MAX_IMAGES_PER_RUN = 500;

export function getNextCheckTime(clock: Clock): Timestamp {
  return Timestamp.fromMillis(clock.now() + IMAGE_CHECK_INTERVAL_MS);
}

async function deleteImageIfUnused(
  { firestore, mediaStore, clock }: Dependencies,
  image: QueryDocumentSnapshot<StoredImage, StoredImage>,
): Promise<void> {
  const { orgId, key } = image.data();
  const booths = getCollection(firestore, orgId, 'booths').where('lockImageKey', '==', key);
  const messages = getCollection(firestore, orgId, 'messages').where('imageKey', '==', key);
  const templates = getCollection(firestore, orgId, 'templates');
  const retainedSince = Timestamp.fromMillis(clock.now() - MESSAGE_IMAGE_RETENTION_MS);

  const uses = await Promise.all([
    booths.limit(1).get(),
    templates.where('objectKeys', 'array-contains', key).select().limit(1).get(),
    messages.where('sentAt', '>', retainedSince).limit(1).get(),
  ]);
  if (uses.some(({ empty }) => !empty)) {
    await image.ref.update({ checkAt: getNextCheckTime(clock) });
    return;
  }
  // The record goes last, so that the next run repeats a deletion that fails.
  await updateMatches(messages, { imageKey: null });
  await mediaStore.delete(key);
  await image.ref.delete();
}

/** Deletes each registered image that no booth, template or recent message refers to. */
export async function deleteUnusedImages(dependencies: Dependencies): Promise<void> {
  const { firestore, clock } = dependencies;
  const { docs } = await getCollectionGroup(firestore, 'images')
    .where('checkAt', '<=', Timestamp.fromMillis(clock.now()))
    .limit(MAX_IMAGES_PER_RUN)
    .get();
  await Promise.all(
    docs.map((image) =>
      deleteImageIfUnused(dependencies, image).catch((error: unknown) =>
        logger.error(`Checking image ${image.data().key} failed`, error),
      ),
    ),
  );
}
