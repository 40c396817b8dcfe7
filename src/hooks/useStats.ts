import { type Event, getHourlyActivity, type HourlyActivity, MINUTE_MS } from '@boothline/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSessionScope } from '../providers/SessionProvider';
import type { StatsFilter } from '../services/stats/statsService';
import type { WithId } from '../services/subscription';
import { useLiveQuery } from './useLiveQuery';

function getDeviceZoneOffset(time: number): number {
  return -new Date(time).getTimezoneOffset() * MINUTE_MS;
}

export interface Stats {
  /** Undefined until loaded. */
  activity: HourlyActivity | undefined;
  error: Error | null;
}

/** `filter` must keep its identity between renders. */
export function useStats(filter: StatsFilter): Stats {
  const { queries } = useSessionScope();
  const { data, error } = useLiveQuery(
    useMemo(() => queries.getStatBuckets(filter), [queries, filter]),
  );
  const range = 'range' in filter ? filter.range : null;
  const activity = useMemo(
    () => data && getHourlyActivity(data, range, getDeviceZoneOffset),
    [data, range],
  );
  return { activity, error };
}

export function useEventStats(eventId: string): Stats {
  return useStats(useMemo(() => ({ eventId, boothId: null }), [eventId]));
}

export function useStartedEvents(): UseQueryResult<WithId<Event>[]> {
  return useLiveQuery(useSessionScope().queries.startedEvents);
}
