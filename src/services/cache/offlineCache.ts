import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { KeyValueStorage } from '../createServices';

/** The version is part of each key, so that a release never reads another format. */
const KEY_PREFIX = 'cache/';
const VERSIONED_KEY_PREFIX = `${KEY_PREFIX}v1/`;

/** Mirrors a fixed set of queries to storage, one row each: Android limits a row to 2 MB. */
export interface OfflineCache {
  /** Fills the query cache, and returns the time at which the stored data was current. */
  restore(): Promise<number | null>;
  /** Writes the queries that changed since the last call. */
  save(syncedAt: number): Promise<void>;
}

export function createOfflineCache(
  storage: KeyValueStorage,
  queryClient: QueryClient,
  userId: string,
  queryKeys: QueryKey[],
): OfflineCache {
  const getStorageKey = (queryKey: QueryKey): string =>
    `${VERSIONED_KEY_PREFIX}${userId}/${hashKey(queryKey)}`;
  const syncedAtKey = getStorageKey(['syncedAt']);
  const savedData = new Map<QueryKey, unknown>();

  return {
    async restore() {
      for (const queryKey of queryKeys) {
        const json = await storage.getItem(getStorageKey(queryKey));
        if (json === null) continue;
        savedData.set(queryKey, queryClient.setQueryData(queryKey, JSON.parse(json)));
      }
      const syncedAt = await storage.getItem(syncedAtKey);
      return syncedAt === null ? null : Number(syncedAt);
    },

    async save(syncedAt) {
      const changes = queryKeys
        .map((queryKey) => ({ queryKey, data: queryClient.getQueryData(queryKey) }))
        .filter(({ queryKey, data }) => data !== undefined && data !== savedData.get(queryKey));
      await storage.multiSet([
        ...changes.map(({ queryKey, data }): [string, string] => [
          getStorageKey(queryKey),
          JSON.stringify(data),
        ]),
        [syncedAtKey, String(syncedAt)],
      ]);
      for (const { queryKey, data } of changes) savedData.set(queryKey, data);
    },
  };
}

/** Removes the cached data of every user and version. */
export async function clearOfflineCache(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
