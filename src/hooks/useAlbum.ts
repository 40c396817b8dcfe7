import { type Album, type GuestbookClip, MINUTE_MS, type Photo } from '@boothline/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { strings } from '../locales/en';
import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import type { AlbumSharing, MediaCollection } from '../services/albums/albumService';
import type { WithId } from '../services/subscription';
import { type Action, useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';
import { type PagedList, usePagedQuery } from './usePagedQuery';

export const MEDIA_PAGE_SIZE = 48;
const DELETE_TIMEOUT_MS = 2 * MINUTE_MS;

/** `data` is null until the event has media or has been shared. */
export function useAlbum(eventId: string): UseQueryResult<Album | null> {
  const { queries } = useSessionScope();
  return useLiveQuery(useMemo(() => queries.getAlbum(eventId), [queries, eventId]));
}

export function usePhotos(eventId: string): PagedList<WithId<Photo>> {
  const { queries } = useSessionScope();
  const getQuery = useCallback(
    (count: number) => queries.getPhotos(eventId, count),
    [queries, eventId],
  );
  return usePagedQuery(getQuery, MEDIA_PAGE_SIZE);
}

export function useClips(eventId: string): PagedList<WithId<GuestbookClip>> {
  const { queries } = useSessionScope();
  const getQuery = useCallback(
    (count: number) => queries.getClips(eventId, count),
    [queries, eventId],
  );
  return usePagedQuery(getQuery, MEDIA_PAGE_SIZE);
}

/** `data` is a signed address. Only `refetch` renews it, because a new one restarts the playback. */
export function useClipUrl(key: string): UseQueryResult<string> {
  const { albums } = useServices();
  return useQuery({ queryKey: ['clipUrl', key], queryFn: () => albums.getMediaUrl(key) });
}

export function useDeleteMedia(collection: MediaCollection): Action<string[]> {
  const { albums } = useServices();
  return useAction((ids: string[]) => albums.deleteMedia(collection, ids), DELETE_TIMEOUT_MS);
}

/** The result is the link, or null once sharing is off. */
export function useSetSharing(eventId: string): Action<AlbumSharing, string | null> {
  const { albums } = useServices();
  return useAction((sharing: AlbumSharing) => albums.setSharing(eventId, sharing));
}

/** Returns a function that opens the system's share sheet with an album's link. */
export function useShareLink(eventName: string): (shareUrl: string) => void {
  const { mediaSharing } = useServices();
  return (shareUrl) =>
    void mediaSharing.shareText(strings.albumLink.message(eventName, shareUrl)).catch(console.warn);
}
