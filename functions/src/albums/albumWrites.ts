import type { Album, Event } from '@boothline/domain';
import {
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';

import { requireUnchanged } from '../database/conflicts';
import { getCollection } from '../database/references';

export type AlbumSnapshot = DocumentSnapshot<Album<Timestamp>, Album<Timestamp>>;
export type MediaCollection = 'photos' | 'guestbookClips';

export const SHARING_OFF = { shareEnabled: false, shareToken: null, shareUrl: null };
export const COUNT_FIELDS = { photos: 'photoCount', guestbookClips: 'clipCount' } as const;

export function createEmptyAlbum(eventId: string): Album<Timestamp> {
  return { eventId, ...SHARING_OFF, expiresAt: null, photoCount: 0, clipCount: 0 };
}

/** Makes `batch` conflict with an edit or deletion of the event. The write changes no field. */
export function requireAlbumEnabled(
  batch: WriteBatch,
  event: DocumentSnapshot<Event<Timestamp>, Event<Timestamp>>,
): void {
  batch.update(event.ref, { albumEnabled: true }, requireUnchanged(event));
}

export function incrementMediaCount(
  batch: WriteBatch,
  album: AlbumSnapshot,
  collection: MediaCollection,
): void {
  const field = COUNT_FIELDS[collection];
  if (album.exists) batch.update(album.ref, { [field]: FieldValue.increment(1) });
  else batch.create(album.ref, { ...createEmptyAlbum(album.id), [field]: 1 });
}

/** Writes without reading the album, so that it also undoes a concurrent `setAlbumSharing`. */
export function disableSharing(
  firestore: Firestore,
  batch: WriteBatch,
  orgId: string,
  eventId: string,
): void {
  const counts = { photoCount: FieldValue.increment(0), clipCount: FieldValue.increment(0) };
  const albumRef = getCollection(firestore, orgId, 'albums').doc(eventId);
  batch.set(albumRef, { ...createEmptyAlbum(eventId), ...counts }, { merge: true });
}
