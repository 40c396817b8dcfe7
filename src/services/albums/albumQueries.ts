import type { Album, GuestbookClip, Photo } from '@boothline/domain';

import type { LiveQuery } from '../cache/liveQueries';
import type { Services } from '../createServices';
import type { WithId } from '../subscription';

export interface AlbumQueries {
  getAlbum(eventId: string): LiveQuery<Album | null>;
  getPhotos(eventId: string, count: number): LiveQuery<WithId<Photo>[]>;
  getClips(eventId: string, count: number): LiveQuery<WithId<GuestbookClip>[]>;
}

export function createAlbumQueries({ albums }: Services, orgId: string): AlbumQueries {
  return {
    getAlbum: (eventId) => ({
      queryKey: [orgId, 'album', eventId],
      subscribe: (observer) => albums.subscribeToAlbum(orgId, eventId, observer),
    }),
    getPhotos: (eventId, count) => ({
      queryKey: [orgId, 'photos', eventId, count],
      subscribe: (observer) => albums.subscribeToPhotos(orgId, { eventId, count }, observer),
    }),
    getClips: (eventId, count) => ({
      queryKey: [orgId, 'clips', eventId, count],
      subscribe: (observer) => albums.subscribeToClips(orgId, { eventId, count }, observer),
    }),
  };
}
