import { MINUTE_MS, SECOND_MS } from '@boothline/domain';

import type { ConnectionStore } from '../../stores/connectionStore';
import type { Unsubscribe } from '../subscription';
import type { OfflineCache } from './offlineCache';

export const CACHE_SAVE_INTERVAL_MS = MINUTE_MS;
/** Leaves time for the other listeners to deliver their first snapshot. */
export const CACHE_FIRST_SAVE_DELAY_MS = SECOND_MS;

/**
 * Saves the cache soon after connecting, then at an interval instead of on each heartbeat, and
 * when the app goes offline or to the background.
 */
export function startCacheWriter(cache: OfflineCache, connection: ConnectionStore): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function saveCache(): void {
    const { status, syncedAt } = connection.getState();
    if (syncedAt !== null) cache.save(syncedAt).catch(console.warn);
    if (status === 'online') timer = setTimeout(saveCache, CACHE_SAVE_INTERVAL_MS);
  }

  const unsubscribe = connection.subscribe(({ status }, previous) => {
    if (status === previous.status) return;
    clearTimeout(timer);
    if (status === 'online') timer = setTimeout(saveCache, CACHE_FIRST_SAVE_DELAY_MS);
    else if (previous.status === 'online') saveCache();
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
