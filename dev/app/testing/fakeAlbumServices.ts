import type { Album, Event, FleetStatBucket, GuestbookClip, Photo } from '@boothline/domain';

import type { Services } from '../../../src/services/createServices';
import type { WithId } from '../../../src/services/subscription';
import { FakeSource } from './fakeSource';

export const SHARE_URL = 'https://albums.example/a/token1';

export interface FakeAlbumOptions {
  album?: Album;
  photos?: WithId<Photo>[];
  clips?: WithId<GuestbookClip>[];
  statBuckets?: FleetStatBucket[];
}

export function createAlbum(fields: Partial<Album> = {}): Album {
  const sharing = { shareEnabled: true, shareToken: 'token1', shareUrl: SHARE_URL };
  return { eventId: 'event1', ...sharing, expiresAt: null, photoCount: 0, clipCount: 0, ...fields };
}

/** Photos of `event1`, a minute apart, newest first, from 20:30. */
export function createPhotos(count: number): WithId<Photo>[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `photo${index}`,
    eventId: 'event1',
    boothId: 'booth1',
    key: `original${index}`,
    thumbnailKey: `thumbnail${index}`,
    previewKey: `preview${index}`,
    fileName: `IMG ${index}.JPG`,
    contentType: 'image/jpeg',
    byteCount: 1000,
    width: 1800,
    height: 1200,
    takenAt: new Date(2027, 5, 12, 20, 30 - index).getTime(),
    printed: false,
  }));
}

export function createClip(fields: Partial<WithId<GuestbookClip>> = {}): WithId<GuestbookClip> {
  return {
    id: 'clip1',
    eventId: 'event1',
    boothId: 'booth1',
    kind: 'video',
    key: 'clipOriginal',
    contentType: 'video/mp4',
    byteCount: 1000,
    durationSec: 42,
    recordedAt: new Date(2027, 5, 12, 20, 15).getTime(),
    ...fields,
  };
}

export function createFakeAlbumServices(
  options: FakeAlbumOptions,
  events: FakeSource<WithId<Event>[]>,
) {
  const sources = {
    album: new FakeSource(options.album ?? null),
    photos: new FakeSource(options.photos ?? []),
    guestbookClips: new FakeSource(options.clips ?? []),
    statBuckets: new FakeSource(options.statBuckets ?? []),
  };

  const services: Pick<Services, 'albums' | 'stats' | 'mediaSharing'> = {
    albums: {
      subscribeToAlbum: (_orgId, _eventId, observer) => sources.album.subscribe(observer),
      subscribeToPhotos: jest.fn((_orgId, { count }, observer) =>
        sources.photos.select((photos) => photos.slice(0, count), observer),
      ),
      subscribeToClips: (_orgId, _page, observer) => sources.guestbookClips.subscribe(observer),
      getMediaUrl: jest.fn(async (key) => `https://media.example/${key}`),
      deleteMedia: jest.fn(async (collection, ids) => {
        const source: FakeSource<{ id: string }[]> = sources[collection];
        source.emit(source.data.filter(({ id }) => !ids.includes(id)));
      }),
      setSharing: jest.fn(async (_eventId, sharing) => {
        const shareUrl = sharing.shareEnabled ? SHARE_URL : null;
        sources.album.emit(createAlbum({ ...sharing, shareUrl }));
        return shareUrl;
      }),
    },
    stats: {
      subscribeToBuckets: jest.fn((_orgId, _filter, observer) =>
        sources.statBuckets.subscribe(observer),
      ),
      getRecentBuckets: jest.fn(async () => []),
      subscribeToStartedEvents: (_orgId, _now, observer) => events.subscribe(observer),
    },
    mediaSharing: {
      saveToLibrary: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      clearSharedFile: jest.fn(async () => {}),
    },
  };
  return { services, sources };
}
