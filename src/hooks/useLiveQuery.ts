import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSessionScope } from '../providers/SessionProvider';
import type { LiveQuery } from '../services/cache/liveQueries';

/**
 * Subscribes while mounted. `query` must keep its identity between renders. The component renders
 * again only when the result of `select` changes. With `keepsPreviousData`, a new `query` shows the
 * previous one's data until it has its own.
 */
export function useLiveQuery<Data, Selected = Data>(
  query: LiveQuery<Data>,
  select?: (data: Data) => Selected,
  { keepsPreviousData = false } = {},
): UseQueryResult<Selected> {
  const { liveQueries } = useSessionScope();
  useEffect(() => liveQueries.retain(query), [liveQueries, query]);
  return useQuery<Data, Error, Selected>({
    queryKey: query.queryKey,
    queryFn: skipToken,
    select,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
