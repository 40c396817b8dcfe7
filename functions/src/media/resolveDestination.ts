import { findEventForTime, type UploadRequest } from '@boothline/domain';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { tryWrite } from '../database/conflicts';
import { type BoothKey, getCollection } from '../database/references';
import { type LoadedEvent, loadEventsNear } from '../events/loadEventsNear';
import type { StoredFile } from './mediaDocuments';

export interface Destination {
  status: 'new';
  event: LoadedEvent;
  file: DocumentSnapshot<StoredFile, StoredFile>;
}

/**
 * Decides where a file belongs. It counts as stored if its event received the same bytes, or if
 * this booth sent them to any event: events can be edited, and a copy of an old photo has a new
 * capture time. A stored photo is marked if `request.printed` is true.
 */
export async function resolveDestination(
  firestore: Firestore,
  booth: BoothKey,
  request: UploadRequest,
): Promise<Destination | { status: 'stored' | 'noAlbum' }> {
  const time = Date.parse(request.capturedAt);
  const [file, events] = await Promise.all([
    getCollection(firestore, booth.orgId, 'storedFiles').doc(request.sha256).get(),
    loadEventsNear(firestore, booth, { startsAt: time, endsAt: time }),
  ]);
  const event = findEventForTime(events, time);
  const receipt = file
    .data()
    ?.receipts.find(({ eventId, boothId }) => eventId === event?.id || boothId === booth.boothId);
  if (!receipt) return event?.albumEnabled ? { status: 'new', event, file } : { status: 'noAlbum' };

  if (request.kind === 'photo' && request.printed) {
    const photoRef = getCollection(firestore, booth.orgId, 'photos').doc(receipt.mediaId);
    await tryWrite(photoRef.update({ printed: true }));
  }
  return { status: 'stored' };
}
