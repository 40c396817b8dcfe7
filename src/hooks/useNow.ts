import { type Clock, SECOND_MS } from '@boothline/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useSessionScope } from '../providers/SessionProvider';

const STATUS_INTERVAL_MS = 5 * SECOND_MS;

/** Returns the time of `clock`, and renders again every `intervalMs`. */
export function useNow(clock: Clock, intervalMs: number): number {
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTickCount((count) => count + 1), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return clock.now();
}

export function useServerNow(intervalMs: number = SECOND_MS): number {
  return useNow(useSessionScope().serverClock, intervalMs);
}

/**
 * Returns the `now` for `getBoothStatus`. Without live data and server time it is earlier than any
 * heartbeat, so each booth keeps its last known state.
 */
export function useStatusTime(): number {
  const now = useServerNow(STATUS_INTERVAL_MS);
  const isCurrent = useStore(
    useSessionScope().connection,
    ({ status, hasServerTime }) => status === 'online' && hasServerTime,
  );
  return isCurrent ? now : -Infinity;
}
