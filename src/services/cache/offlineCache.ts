import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Services } from '../createServices';
import { pruneDirectory } from '../templates/templateCache';

/** The version is part of each key, so that a release never reads another format. */
const KEY_PREFIX = 'cache/';
const VERSIONED_KEY_PREFIX = `${KEY_PREFIX}v1/`;
const OVERFLOW_DIRECTORY = 'query-cache';

/** AsyncStorage on Android holds 6 MB. Half is left for the sign-in and for SQLite's own pages. */
export const CACHE_MAX_BYTES = 3_000_000;
/** Android cannot read a row of more than 2 MB. */
export const ROW_MAX_BYTES = 1_000_000;

type CacheServices = Pick<Services, 'storage' | 'fileStore'>;

/** Mirrors a fixed set of queries: each to one row or, if it exceeds its share, to one file. */
export interface OfflineCache {
  /** Fills the query cache, and returns the time at which the stored data was current. */
  restore(): Promise<number | null>;
  /** Writes the queries that changed since the last call. */
  save(syncedAt: number): Promise<void>;
}

function getOverflowPath(storageKey: string): string {
  return `${OVERFLOW_DIRECTORY}/${storageKey.replace(/\W+/g, '-')}.json`;
}

function isWithinLimit(json: string, maxBytes: number): boolean {
  return json.length <= maxBytes && new TextEncoder().encode(json).length <= maxBytes;
}

export function createOfflineCache(
  { storage, fileStore }: CacheServices,
  queryClient: QueryClient,
  userId: string,
  queryKeys: QueryKey[],
): OfflineCache {
  const userPrefix = `${VERSIONED_KEY_PREFIX}${userId}/`;
  const getStorageKey = (queryKey: QueryKey): string => userPrefix + hashKey(queryKey);
  const syncedAtKey = getStorageKey(['syncedAt']);
  const rowMaxBytes = Math.min(ROW_MAX_BYTES, CACHE_MAX_BYTES / queryKeys.length);
  const savedData = new Map<QueryKey, unknown>();

  /** A row takes precedence over a file. Rejects if neither is readable. */
  async function readData(storageKey: string): Promise<unknown> {
    const json = await storage.getItem(storageKey);
    return JSON.parse(json ?? (await fileStore.readText(getOverflowPath(storageKey))));
  }

  /** Rows of another organization or of an earlier set of queries would exceed the bound. */
  async function removeUnusedRows(): Promise<void> {
    const usedKeys = [syncedAtKey, ...queryKeys.map(getStorageKey)];
    const keys = await storage.getAllKeys();
    const unusedKeys = keys.filter((key) => key.startsWith(userPrefix) && !usedKeys.includes(key));
    if (unusedKeys.length > 0) await storage.multiRemove(unusedKeys);
  }

  return {
    async restore() {
      await removeUnusedRows().catch(console.warn);
      for (const queryKey of queryKeys) {
        const data = await readData(getStorageKey(queryKey)).catch(() => undefined);
        if (data !== undefined) queryClient.setQueryData(queryKey, data);
      }
      const syncedAt = await storage.getItem(syncedAtKey);
      return syncedAt === null ? null : Number(syncedAt);
    },

    async save(syncedAt) {
      const changes = queryKeys
        .map((queryKey) => ({ queryKey, data: queryClient.getQueryData(queryKey) }))
        .filter(({ queryKey, data }) => data !== undefined && data !== savedData.get(queryKey));
      const rows: [string, string][] = [];
      for (const { queryKey, data } of changes) {
        const [storageKey, json] = [getStorageKey(queryKey), JSON.stringify(data)];
        if (isWithinLimit(json, rowMaxBytes)) {
          rows.push([storageKey, json]);
        } else {
          await fileStore.writeFile(getOverflowPath(storageKey), json);
          await storage.removeItem(storageKey);
        }
      }
      await storage.multiSet([...rows, [syncedAtKey, String(syncedAt)]]);
      for (const { queryKey, data } of changes) savedData.set(queryKey, data);
    },
  };
}

/** Removes the cached data of every user and version. */
export async function clearOfflineCache({ storage, fileStore }: CacheServices): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
  await pruneDirectory(fileStore, OVERFLOW_DIRECTORY);
}
