import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Observer, Unsubscribe } from '../subscription';

/** A server subscription whose data is kept in the query cache under `queryKey`. */
export interface LiveQuery<Data> {
  queryKey: QueryKey;
  subscribe(observer: Observer<Data>): Unsubscribe;
}

export interface LiveQueryRegistry {
  /** Keeps the subscription open until every caller has released it. */
  retain<Data>(query: LiveQuery<Data>): Unsubscribe;
  /** Reopens each subscription that ended with an error. */
  retryFailed(): void;
}

interface Entry {
  query: LiveQuery<unknown>;
  referenceCount: number;
  /** Null after an error. */
  unsubscribe: Unsubscribe | null;
}

export function createLiveQueryRegistry(queryClient: QueryClient): LiveQueryRegistry {
  const entries = new Map<string, Entry>();

  function openSubscription(entry: Entry): void {
    const { queryKey } = entry.query;
    const cachedQuery = queryClient.getQueryCache().build(queryClient, { queryKey });
    if (cachedQuery.state.error) cachedQuery.setState({ status: 'pending', error: null });

    entry.unsubscribe = entry.query.subscribe({
      onData: (data) => queryClient.setQueryData(queryKey, data),
      onError(error) {
        entry.unsubscribe?.();
        entry.unsubscribe = null;
        cachedQuery.setState({ status: 'error', error });
      },
    });
  }

  return {
    retain(query) {
      const hash = hashKey(query.queryKey);
      const entry = entries.get(hash) ?? { query, referenceCount: 0, unsubscribe: null };
      entries.set(hash, entry);
      entry.referenceCount += 1;
      if (entry.referenceCount === 1) openSubscription(entry);

      return () => {
        entry.referenceCount -= 1;
        if (entry.referenceCount > 0) return;
        entry.unsubscribe?.();
        entries.delete(hash);
      };
    },
    retryFailed() {
      for (const entry of entries.values()) {
        if (!entry.unsubscribe) openSubscription(entry);
      }
    },
  };
}
