import type { Interval } from '@boothline/domain';
import { addDays, differenceInCalendarDays, parseISO } from 'date-fns';

import { toDay } from '../events/eventDays';

export const STATS_MAX_DAY_COUNT = 366;
export const PRESET_DAY_COUNTS = { today: 1, week: 7, month: 30 };

/** Both are `yyyy-MM-dd` in the phone's zone, and both are included. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

export type StatsPeriod =
  | { kind: keyof typeof PRESET_DAY_COUNTS }
  | { kind: 'event'; eventId: string }
  | ({ kind: 'custom' } & DayRange);

export type DayRangeProblem = 'reversed' | 'tooLong';

export function getRecentDays(today: string, dayCount: number): DayRange {
  return { firstDay: toDay(addDays(parseISO(today), 1 - dayCount)), lastDay: today };
}

export function getDayRangeProblem({ firstDay, lastDay }: DayRange): DayRangeProblem | null {
  const dayCount = differenceInCalendarDays(parseISO(lastDay), parseISO(firstDay)) + 1;
  if (dayCount < 1) return 'reversed';
  return dayCount > STATS_MAX_DAY_COUNT ? 'tooLong' : null;
}

/** Returns the time from the first day's local midnight to the end of the last day. */
export function toInterval({ firstDay, lastDay }: DayRange): Interval {
  return {
    startsAt: parseISO(firstDay).getTime(),
    endsAt: addDays(parseISO(lastDay), 1).getTime(),
  };
}
