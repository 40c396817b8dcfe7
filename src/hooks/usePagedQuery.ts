import { useMemo, useState } from 'react';

import type { LiveQuery } from '../services/cache/liveQueries';
import { useLiveQuery } from './useLiveQuery';

export interface PagedList<Item> {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  error: Error | null;
  isLoadingMore: boolean;
  loadMore(): void;
}

/**
 * Keeps the first `count` items live. A longer query reads them all again, so `count` doubles: that
 * reads an item twice on average. `getQuery` must keep its identity between renders.
 */
export function usePagedQuery<Item>(
  getQuery: (count: number) => LiveQuery<Item[]>,
  firstCount: number,
): PagedList<Item> {
  const [count, setCount] = useState(firstCount);
  const query = useMemo(() => getQuery(count), [getQuery, count]);
  const { data, error, isPlaceholderData } = useLiveQuery(query, undefined, {
    keepsPreviousData: true,
  });

  return {
    items: data,
    error,
    isLoadingMore: isPlaceholderData,
    loadMore() {
      if (data?.length === count) setCount(count * 2);
    },
  };
}
