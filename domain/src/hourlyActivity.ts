import { containsTime, type Interval } from './event';
import { type FleetStatBucket, QUARTER_HOUR_MS, type StatCounts, sumCounts } from './stats';
import { HOUR_MS } from './time';

const HOURS_PER_DAY = 24;
/** The day on which the clocks go back has 25 hours. */
const TIMELINE_MAX_HOUR_COUNT = 25;
/** Fewer bars would be too wide to read as a chart. */
const TIMELINE_MIN_HOUR_COUNT = 6;

export interface HourlyBar extends StatCounts {
  /** The local hour, from 0 to 23. */
  hour: number;
}

export interface HourlyActivity {
  total: StatCounts;
  /** Empty without activity. */
  bars: HourlyBar[];
  /** False: the bars are consecutive hours. True: each adds up one hour of the day over all days. */
  isByHourOfDay: boolean;
}

/** Returns the milliseconds by which local time is ahead of UTC at `time`. */
export type ZoneOffsetGetter = (time: number) => number;

interface Quarter extends StatCounts {
  startsAt: number;
}

function getActiveQuarters(buckets: FleetStatBucket[], range: Interval | null): Quarter[] {
  return buckets
    .flatMap(({ hourStart, quarters }) =>
      quarters.map((counts, index) => ({
        ...counts,
        startsAt: hourStart + index * QUARTER_HOUR_MS,
      })),
    )
    .filter(({ views, sessions, prints }) => views + sessions + prints > 0)
    .filter(({ startsAt }) => range === null || containsTime(range, startsAt))
    .sort((first, second) => first.startsAt - second.startsAt);
}

/**
 * Adds `buckets` up by local hour, within `range` if there is one. Activity of up to one day gives
 * consecutive bars, in which an hour that the clocks repeat appears twice.
 */
export function getHourlyActivity(
  buckets: FleetStatBucket[],
  range: Interval | null,
  getZoneOffset: ZoneOffsetGetter,
): HourlyActivity {
  const quarters = getActiveQuarters(buckets, range);
  const total = sumCounts(quarters);
  const first = quarters[0];
  const last = quarters.at(-1);
  if (!first || !last) return { total, bars: [], isByHourOfDay: false };

  const getLocalHour = (time: number): number => new Date(time + getZoneOffset(time)).getUTCHours();
  const createBar = (hour: number, isInBar: (quarter: Quarter) => boolean): HourlyBar => ({
    hour,
    ...sumCounts(quarters.filter(isInBar)),
  });

  const timelineStart =
    first.startsAt - ((first.startsAt + getZoneOffset(first.startsAt)) % HOUR_MS);
  const hourCount = Math.floor((last.startsAt - timelineStart) / HOUR_MS) + 1;
  if (hourCount > TIMELINE_MAX_HOUR_COUNT) {
    const hours = new Map(quarters.map((quarter) => [quarter, getLocalHour(quarter.startsAt)]));
    const bars = Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
      createBar(hour, (quarter) => hours.get(quarter) === hour),
    );
    return { total, bars, isByHourOfDay: true };
  }

  const barCount = Math.max(hourCount, TIMELINE_MIN_HOUR_COUNT);
  const leadingCount = Math.ceil((barCount - hourCount) / 2);
  const bars = Array.from({ length: barCount }, (_, index) => {
    const startsAt = timelineStart + (index - leadingCount) * HOUR_MS;
    const interval = { startsAt, endsAt: startsAt + HOUR_MS };
    return createBar(getLocalHour(startsAt), (quarter) => containsTime(interval, quarter.startsAt));
  });
  return { total, bars, isByHourOfDay: false };
}
