import { MEDIA_URL_TTL_SEC, SECOND_MS } from '@boothline/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../providers/ServicesProvider';
import { useIsAppOffline } from './useConnection';

const URL_QUERY_KEY = ['mediaUrl'];
/** Leaves an address enough validity for its download to begin. */
const URL_STALE_MS = (MEDIA_URL_TTL_SEC * SECOND_MS) / 2;

export interface MediaImageState {
  /** A signed address. Null while it is unknown, and after its download has failed. */
  uri: string | null;
  hasFailed: boolean;
  /** Discards `uri`, for every view of this image. */
  reportFailure(): void;
  /** Loads every failed image on the screen again, since one outage fails many. */
  retryFailedImages(): void;
}

/** An old or discarded address is renewed on mount and on reconnect. */
export function useMediaImage(mediaKey: string): MediaImageState {
  const { albums } = useServices();
  const queryClient = useQueryClient();
  const queryKey = [...URL_QUERY_KEY, mediaKey];
  const { data, isError, isFetching } = useQuery<string | null>({
    queryKey,
    queryFn: () => albums.getMediaUrl(mediaKey),
    enabled: !useIsAppOffline(),
    staleTime: ({ state }) => (state.data === null ? 0 : URL_STALE_MS),
    gcTime: URL_STALE_MS,
    retry: 2,
  });

  return {
    uri: data ?? null,
    hasFailed: !isFetching && (data === undefined ? isError : data === null),
    reportFailure: () => void queryClient.setQueryData(queryKey, null),
    retryFailedImages: () =>
      void queryClient.refetchQueries(
        { queryKey: URL_QUERY_KEY, type: 'active', predicate: ({ state }) => !state.data },
        { cancelRefetch: false },
      ),
  };
}
