import {
  findEventForTime,
  type Interval,
  MINUTE_MS,
  QUARTER_HOUR_MS,
  type StatCounts,
  sumCounts,
} from '@boothline/domain';

import { groupBy } from '../groupBy';
import type { MinuteTotals } from './statDocuments';

export interface HourCounts extends StatCounts {
  quarters: StatCounts[];
}

export interface EventCounts extends HourCounts {
  eventId: string | null;
}

const QUARTER_INDEXES = [0, 1, 2, 3];

/** Keeps the highest totals of each installation's minute, whatever their order or repeats. */
export function mergeMinutes(stored: MinuteTotals[], reported: MinuteTotals[]): MinuteTotals[] {
  const getKey = (minute: MinuteTotals): string => `${minute.installationId}/${minute.minuteIndex}`;
  return groupBy([...stored, ...reported], getKey).map((group) => ({
    ...group[0],
    views: Math.max(...group.map(({ views }) => views)),
    sessions: Math.max(...group.map(({ sessions }) => sessions)),
    prints: Math.max(...group.map(({ prints }) => prints)),
  }));
}

function createHourCounts(getQuarter: (quarterIndex: number) => StatCounts[]): HourCounts {
  const quarters = QUARTER_INDEXES.map((index) => sumCounts(getQuarter(index)));
  return { ...sumCounts(quarters), quarters };
}

export function sumMinutes(minutes: MinuteTotals[]): HourCounts {
  return createHourCounts((index) =>
    minutes.filter(
      ({ minuteIndex }) => Math.floor((minuteIndex * MINUTE_MS) / QUARTER_HOUR_MS) === index,
    ),
  );
}

/** Returns `total` with the share `previous` replaced by `current`. */
export function replaceShare(
  total: HourCounts,
  previous: HourCounts,
  current: HourCounts,
): HourCounts {
  return createHourCounts((index) => {
    const getQuarter = ({ quarters }: HourCounts): StatCounts => quarters[index] ?? sumCounts([]);
    const { views, sessions, prints } = getQuarter(previous);
    const removal = { views: -views, sessions: -sessions, prints: -prints };
    return [getQuarter(total), removal, getQuarter(current)];
  });
}

/** Splits one booth's hour among its events. A minute belongs to the event of its start. */
export function sumMinutesByEvent(
  hourStart: number,
  minutes: MinuteTotals[],
  events: (Interval & { id: string })[],
): EventCounts[] {
  const getEventId = ({ minuteIndex }: MinuteTotals): string | null =>
    findEventForTime(events, hourStart + minuteIndex * MINUTE_MS)?.id ?? null;
  return groupBy(minutes, (minute) => getEventId(minute) ?? '').map((group) => ({
    eventId: getEventId(group[0]),
    ...sumMinutes(group),
  }));
}
