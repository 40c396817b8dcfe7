import { DAY_MS, type Event, type Interval } from '@boothline/domain';
import { addMonths, format, parseISO, startOfMonth } from 'date-fns';

import { toWallTime } from './wallTime';

/** Returns `yyyy-MM-dd` in the phone's zone. */
export function toDay(time: number | Date): string {
  return format(time, 'yyyy-MM-dd');
}

/** Returns the first and last day of `event` at its venue. An end at midnight adds no day. */
export function getEventDays({ startsAt, endsAt, timeZone }: Event): {
  firstDay: string;
  lastDay: string;
} {
  return {
    firstDay: toWallTime(startsAt, timeZone).date,
    lastDay: toWallTime(endsAt - 1, timeZone).date,
  };
}

export function sortByStart<Item extends Interval>(events: Item[]): Item[] {
  return [...events].sort((first, second) => first.startsAt - second.startsAt);
}

/** Returns the events that touch each of `days`, earliest first. */
export function groupEventsByDay<Item extends Event>(
  events: Item[],
  days: string[],
): Map<string, Item[]> {
  const spans = sortByStart(events).map((event) => ({ event, ...getEventDays(event) }));
  return new Map(
    days.map((day) => [
      day,
      spans
        .filter(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay)
        .map(({ event }) => event),
    ]),
  );
}

/** Returns the month of `day`, with a margin for venues in other zones. */
export function getMonthRange(day: string): Interval {
  const monthStart = startOfMonth(parseISO(day));
  return {
    startsAt: monthStart.getTime() - DAY_MS,
    endsAt: addMonths(monthStart, 1).getTime() + DAY_MS,
  };
}

/** The range that is always loaded and readable offline: this month and the next two weeks. */
export function getCurrentRange(now: number): Interval {
  const { startsAt, endsAt } = getMonthRange(toDay(now));
  return { startsAt, endsAt: Math.max(endsAt, now + 14 * DAY_MS) };
}
