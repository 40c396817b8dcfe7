import {
  getCollectionPath,
  HOUR_MS,
  pairResponseSchema,
  type Photo,
  SECOND_MS,
} from '@boothline/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import type { DevelopmentHost } from './developmentHost';
import type { OperatorClient } from './operatorClient';
import {
  type ClipFields,
  createClipRequest,
  createPhotoRequest,
  type PhotoFields,
  postAsAgent,
  uploadFile,
} from './uploadClient';

type AlbumHost = Pick<DevelopmentHost, 'agentUrl' | 'firestore'>;

export interface AlbumClient {
  eventId: string;
  shareUrl: string;
  uploadPhoto(bytes: Uint8Array, fields?: PhotoFields): Promise<unknown>;
  uploadClip(bytes: Uint8Array, fields?: ClipFields): Promise<unknown>;
  /** Adds older documents that share the uploaded photos' objects, two for each second. */
  copyPhotos(copyCount: number, fields?: Partial<Photo<Timestamp>>): Promise<void>;
  stopSharing(): Promise<unknown>;
}

async function copyPhotos(
  { firestore }: AlbumHost,
  { orgId, eventId }: { orgId: string; eventId: string },
  copyCount: number,
  fields: Partial<Photo<Timestamp>> = {},
): Promise<void> {
  const photos = firestore.collection(getCollectionPath(orgId, 'photos'));
  const { docs } = await photos.where('eventId', '==', eventId).get();
  const oldestTime = Math.min(...docs.map((photo) => photo.get('takenAt').toMillis()));
  const writer = firestore.bulkWriter({ throttling: false });
  const writes = Array.from({ length: copyCount }, (_, index) => {
    const takenAt = Timestamp.fromMillis(oldestTime - Math.ceil((index + 1) / 2) * SECOND_MS);
    return writer.create(photos.doc(), {
      ...docs[index % docs.length]?.data(),
      ...fields,
      takenAt,
    });
  });
  await Promise.all([...writes, writer.close()]);
  const album = firestore.collection(getCollectionPath(orgId, 'albums')).doc(eventId);
  await album.update({ photoCount: FieldValue.increment(copyCount) });
}

/** Pairs a booth, and shares the album of a live event on it. For tests and benchmarks. */
export async function createSharedAlbum(
  host: AlbumHost,
  owner: OperatorClient,
  eventFields: object = {},
): Promise<AlbumClient> {
  const { code } = await owner.call('createPairingCode', {});
  const pairRequest = { code, name: 'Mirror 1', agentVersion: '0.1.0', os: 'Windows 11' };
  const { boothId, agentToken } = pairResponseSchema.parse(
    await postAsAgent(`${host.agentUrl}/v1/pair`, '', pairRequest),
  );
  const { eventId } = await owner.call('saveEvent', {
    name: 'Garden Wedding',
    customerName: 'Rosewood Events',
    startsAt: new Date(Date.now() - HOUR_MS).toISOString(),
    endsAt: new Date(Date.now() + HOUR_MS).toISOString(),
    timeZone: 'Europe/London',
    boothIds: [boothId],
    albumEnabled: true,
    customerPhone: null,
    address: null,
    notes: null,
    templateId: null,
    ...eventFields,
  });
  const sharing = { eventId, shareEnabled: true, expiresAt: null };
  const { shareUrl } = await owner.call('setAlbumSharing', sharing);
  if (!shareUrl) throw new Error('setAlbumSharing returned no shareUrl');

  const agent = { agentUrl: host.agentUrl, agentToken };
  return {
    eventId,
    shareUrl,
    uploadPhoto: (bytes, fields) => uploadFile(agent, createPhotoRequest(bytes, fields), bytes),
    uploadClip: (bytes, fields) => uploadFile(agent, createClipRequest(bytes, fields), bytes),
    copyPhotos: (count, fields) => copyPhotos(host, { orgId: owner.orgId, eventId }, count, fields),
    stopSharing: () => owner.call('setAlbumSharing', { ...sharing, shareEnabled: false }),
  };
}
