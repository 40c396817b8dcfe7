import { isTimeZone } from '@boothline/domain';
import { fromZonedTime } from 'date-fns-tz';

/** What a calendar and a clock show in some zone. */
export interface WallTime {
  /** `yyyy-MM-dd` */
  date: string;
  /** `HH:mm` */
  time: string;
}

/** Creating a formatter takes far longer than using one. */
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Returns the phone's own zone in place of one that its zone table lacks. */
export function toKnownZone(timeZone: string): string {
  return isTimeZone(timeZone) ? timeZone : getDeviceTimeZone();
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: toKnownZone(timeZone),
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** date-fns-tz formats through a local Date, which is an hour off in the phone's own clock change. */
export function toWallTime(time: number, timeZone: string): WallTime {
  const parts = getFormatter(timeZone).formatToParts(time);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function isSameWallTime(first: WallTime, second: WallTime): boolean {
  return first.date === second.date && first.time === second.time;
}

/** Returns null for a time that the clocks skip in `timeZone`. */
export function fromWallTime(wallTime: WallTime, timeZone: string): number | null {
  const time = fromZonedTime(`${wallTime.date}T${wallTime.time}`, timeZone).getTime();
  return isSameWallTime(toWallTime(time, timeZone), wallTime) ? time : null;
}

/** Reads `wallTime` as UTC, where arithmetic meets no clock change. */
export function toUtcTime({ date, time }: WallTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

export function shiftWallTime(wallTime: WallTime, durationMs: number): WallTime {
  return toWallTime(toUtcTime(wallTime) + durationMs, 'UTC');
}
