import { setTimeout } from 'node:timers/promises';

import { MINUTE_MS, SECOND_MS } from '@boothline/domain';
import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

import { tryWrite } from '../database/conflicts';
import { getCollection, getCollectionGroup } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { MediaDeletion } from './mediaDocuments';
import { getAlbumPrefix } from './mediaKeys';

/** Longer than a completion can run, so that the scheduled pass follows its last write. */
export const DELETION_REPEAT_DELAY_MS = 10 * MINUTE_MS;
/** How long a request waits for the first pass. The app's own timeout is 15 s. */
const FIRST_PASS_TIMEOUT_MS = 8 * SECOND_MS;
const DELETIONS_PER_RUN = 200;
const DOCUMENTS_PER_BATCH = 400;

export type DeletionTarget = Omit<MediaDeletion, 'dueAt'>;

async function deleteEventMedia(
  { firestore, mediaStore }: Dependencies,
  orgId: string,
  eventId: string,
): Promise<void> {
  // A repeated `saveEvent` with the same idempotency key creates the event again.
  if ((await getCollection(firestore, orgId, 'events').doc(eventId).get()).exists) return;

  for (const name of ['photos', 'guestbookClips'] as const) {
    const query = getCollection(firestore, orgId, name).where('eventId', '==', eventId);
    for (;;) {
      const { docs } = await query.select().limit(DOCUMENTS_PER_BATCH).get();
      if (docs.length === 0) break;
      await docs.reduce((batch, { ref }) => batch.delete(ref), firestore.batch()).commit();
    }
  }
  await mediaStore.deletePrefix(getAlbumPrefix(orgId, eventId));
}

async function deleteTarget(dependencies: Dependencies, target: DeletionTarget): Promise<void> {
  const { mediaStore } = dependencies;
  const { orgId, eventId, multipartUpload, keys = [] } = target;
  if (eventId) await deleteEventMedia(dependencies, orgId, eventId);
  if (multipartUpload) await mediaStore.abortMultipartUpload(multipartUpload);
  await Promise.all(keys.map((key) => mediaStore.delete(key)));
}

/**
 * Commits `batch` together with a record of `target`, and then makes a first attempt to delete it.
 * The schedule repeats the deletion, so neither a failure of the store nor a concurrent completion
 * leaves an object behind.
 */
export async function commitWithDeletion(
  dependencies: Dependencies,
  batch: WriteBatch,
  target: DeletionTarget,
): Promise<void> {
  const { firestore, clock } = dependencies;
  const dueAt = Timestamp.fromMillis(clock.now() + DELETION_REPEAT_DELAY_MS);
  const deletionRef = getCollection(firestore, target.orgId, 'mediaDeletions').doc();
  await batch.create(deletionRef, { ...target, dueAt }).commit();

  const firstPass = deleteTarget(dependencies, target).catch((error: unknown) =>
    logger.warn(`The first pass of ${deletionRef.path} failed`, error),
  );
  await Promise.race([firstPass, setTimeout(FIRST_PASS_TIMEOUT_MS, null, { ref: false })]);
}

/** Runs each deletion that is due. One that fails moves behind the others. */
export async function runMediaDeletions(dependencies: Dependencies): Promise<void> {
  const { firestore, clock } = dependencies;
  const { docs } = await getCollectionGroup(firestore, 'mediaDeletions')
    .where('dueAt', '<=', Timestamp.fromMillis(clock.now()))
    .limit(DELETIONS_PER_RUN)
    .get();
  for (const deletion of docs) {
    try {
      await deleteTarget(dependencies, deletion.data());
      await deletion.ref.delete();
    } catch (error) {
      logger.error(`${deletion.ref.path} failed`, error);
      await tryWrite(deletion.ref.update({ dueAt: Timestamp.fromMillis(clock.now()) }));
    }
  }
}
