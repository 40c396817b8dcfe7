import { DAY_MS, type Event, HOUR_MS, type Interval, MINUTE_MS } from '@boothline/domain';
import { format, parseISO } from 'date-fns';

import { getEventDays } from '../services/events/eventDays';
import { getDeviceTimeZone, isSameWallTime, toWallTime } from '../services/events/wallTime';
import { strings } from './en';

/** Returns "Sat 12 Jun 2027" for `yyyy-MM-dd`. */
export function formatWallDate(date: string, pattern: string = 'EEE d MMM yyyy'): string {
  return format(parseISO(date), pattern);
}

/** Returns "New York" for `America/New_York`. */
export function formatZoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Returns "New York time", or null when the venue's clocks agree with the phone's. */
export function formatZoneNote({ startsAt, endsAt, timeZone }: Event): string | null {
  const deviceTimeZone = getDeviceTimeZone();
  const isSame =
    timeZone === deviceTimeZone ||
    [startsAt, endsAt].every((time) =>
      isSameWallTime(toWallTime(time, timeZone), toWallTime(time, deviceTimeZone)),
    );
  return isSame ? null : strings.events.zoneNote(formatZoneName(timeZone));
}

function appendZoneNote(text: string, event: Event): string {
  const zoneNote = formatZoneNote(event);
  return zoneNote ? `${text} ${zoneNote}` : text;
}

/** Returns "Sat 12 Jun", or "Sat 12 Jun – Sun 13 Jun" for an event that crosses midnight. */
export function formatEventDays(event: Event): string {
  const { firstDay, lastDay } = getEventDays(event);
  return [...new Set([firstDay, lastDay])]
    .map((day) => formatWallDate(day, 'EEE d MMM'))
    .join(' – ');
}

/** Returns "18:00 – 23:00" at the venue. */
export function formatEventHours(event: Event): string {
  const times = [event.startsAt, event.endsAt].map((time) => toWallTime(time, event.timeZone).time);
  return appendZoneNote(times.join(' – '), event);
}

/** Returns `time` at the venue: "18:00" today, "Sun 18:00" this week, else "20 Jun 18:00". */
export function formatEventTime(event: Event, time: number, now: number): string {
  const { date, time: clockTime } = toWallTime(time, event.timeZone);
  const isToday = date === toWallTime(now, event.timeZone).date;
  const day = formatWallDate(date, time - now < 6 * DAY_MS ? 'EEE' : 'd MMM');
  return appendZoneNote(isToday ? clockTime : `${day} ${clockTime}`, event);
}

/** Returns "Sat 12 Jun, 20:41" in `timeZone`. */
export function formatVenueTime(time: number, timeZone: string): string {
  const wallTime = toWallTime(time, timeZone);
  return `${formatWallDate(wallTime.date, 'EEE d MMM')}, ${wallTime.time}`;
}

/** Returns "5 h", "4 h 30 min" or "2 days 3 h". */
export function formatDuration({ startsAt, endsAt }: Interval): string {
  const durationMs = endsAt - startsAt;
  const { days, hours, minutes } = strings.time;
  const parts = [
    { count: Math.floor(durationMs / DAY_MS), formatPart: days },
    { count: Math.floor((durationMs % DAY_MS) / HOUR_MS), formatPart: hours },
    { count: Math.floor((durationMs % HOUR_MS) / MINUTE_MS), formatPart: minutes },
  ];
  return parts
    .filter(({ count }) => count > 0)
    .map(({ count, formatPart }) => formatPart(count))
    .join(' ');
}
