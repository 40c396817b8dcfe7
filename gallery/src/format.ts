const LOCALE = 'en-GB';

export function formatNumber(value: number): string {
  return value.toLocaleString(LOCALE);
}

export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatSize(byteCount: number): string {
  if (byteCount >= 999_500_000) return `${(byteCount / 1e9).toFixed(1)}\u00a0GB`;
  return `${Math.max(1, Math.round(byteCount / 1e6))}\u00a0MB`;
}

/** Avoids `0:08`, which would look like the time of day beside it. */
export function formatDuration(durationSec: number): string {
  const seconds = Math.round(durationSec);
  return seconds < 100 ? `${seconds} sec` : `${Math.round(seconds / 60)} min`;
}

export type TimeFormatter = (time: number) => string;

/** Falls back to the device's zone if the browser's zone table is older than `timeZone`. */
function createFormatter(options: Intl.DateTimeFormatOptions, timeZone: string): TimeFormatter {
  try {
    return new Intl.DateTimeFormat(LOCALE, { ...options, timeZone }).format;
  } catch {
    return new Intl.DateTimeFormat(LOCALE, options).format;
  }
}

export function formatDate(time: number, timeZone: string): string {
  return createFormatter({ dateStyle: 'long' }, timeZone)(time);
}

export function createTimeFormatter(timeZone: string): TimeFormatter {
  return createFormatter({ timeStyle: 'short' }, timeZone);
}
