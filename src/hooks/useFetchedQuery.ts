import {
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../providers/ServicesProvider';
import { withTimeout } from '../services/withTimeout';
import { type Action, useAction } from './useAction';

/** For data that no listener can read. It is fetched on mount and on return to the foreground. */
export function useFetchedQuery<Data>(
  queryKey: QueryKey,
  fetchData: () => Promise<Data>,
  isEnabled = true,
): UseQueryResult<Data> {
  const { device } = useServices();
  const query = useQuery({
    queryKey,
    queryFn: () => withTimeout(fetchData()),
    enabled: isEnabled,
    staleTime: 0,
  });
  const { refetch } = query;
  useEffect(() => {
    if (!isEnabled) return;
    return device.subscribeToForeground((isForeground) => {
      if (isForeground) void refetch({ cancelRefetch: false });
    });
  }, [device, isEnabled, refetch]);
  return query;
}

/** An action that refetches `queryKey`, also after a failure: the write may have been applied. */
export function useRefetchingAction<Input = void, Result = unknown>(
  queryKey: QueryKey,
  perform: (input: Input) => Promise<Result>,
  timeoutMs?: number,
): Action<Input, Result> {
  const queryClient = useQueryClient();
  const refetch = (): Promise<void> => queryClient.invalidateQueries({ queryKey });
  return useAction(async (input: Input) => {
    try {
      const result = await perform(input);
      await refetch();
      return result;
    } catch (error) {
      void refetch();
      throw error;
    }
  }, timeoutMs);
}
