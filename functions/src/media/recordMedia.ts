import type { GuestbookClip, Photo } from '@boothline/domain';
import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';

import { incrementMediaCount, requireAlbumEnabled } from '../albums/albumWrites';
import { requireUnchanged } from '../database/conflicts';
import { parseTimestamp } from '../database/parseTimestamp';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { UploadSnapshot } from './discardUpload';
import { commitWithDeletion } from './mediaDeletions';
import type { StoredUpload } from './mediaDocuments';
import type { MediaObjects, PhotoObjects } from './processUpload';
import type { Destination } from './resolveDestination';

function createMedia(
  { eventId, boothId, request }: StoredUpload,
  objects: MediaObjects,
): Photo<Timestamp> | GuestbookClip<Timestamp> {
  const fields = { eventId, boothId, byteCount: request.byteCount };
  const time = parseTimestamp(request.capturedAt);
  if (request.kind === 'photo') {
    const { fileName, contentType, printed } = request;
    return {
      ...fields,
      ...(objects as PhotoObjects),
      fileName,
      contentType,
      printed,
      takenAt: time,
    };
  }
  const { kind, contentType, durationSec } = request;
  return { ...fields, key: objects.key, kind, contentType, durationSec, recordedAt: time };
}

/**
 * Commits the Photo or GuestbookClip, its receipt and the album's count together. Fails with a
 * conflict if the upload, the event or the file's receipts have changed since they were read.
 */
export async function recordMedia(
  dependencies: Dependencies,
  snapshot: UploadSnapshot,
  { event, file }: Destination,
  objects: MediaObjects,
): Promise<void> {
  const { firestore } = dependencies;
  const upload = snapshot.data();
  const { orgId, boothId, eventId, request } = upload;
  const collection = request.kind === 'photo' ? 'photos' : 'guestbookClips';
  const mediaRef: DocumentReference = getCollection(firestore, orgId, collection).doc();
  const album = await getCollection(firestore, orgId, 'albums').doc(eventId).get();

  const batch = firestore
    .batch()
    .create(mediaRef, createMedia(upload, objects))
    .update(snapshot.ref, { outcome: { status: 'stored' } }, requireUnchanged(snapshot));
  requireAlbumEnabled(batch, event.snapshot);
  incrementMediaCount(batch, album, collection);

  const receipt = { mediaId: mediaRef.id, eventId, boothId };
  const receipts = [...(file.data()?.receipts ?? []), receipt];
  if (file.exists) batch.update(file.ref, { receipts }, requireUnchanged(file));
  else batch.create(file.ref, { receipts });

  if (objects.key === upload.key) await batch.commit();
  // The uploaded object has GPS tags.
  else await commitWithDeletion(dependencies, batch, { orgId, keys: [upload.key] });
}
