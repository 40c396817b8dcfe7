import {
  type Booth,
  type BoothMessage,
  DAY_MS,
  getConversionPct,
  getCounterLabel,
  getCounterValue,
  getMessageStatus,
  HOUR_MS,
  MINUTE_MS,
  type PrinterReport,
  SECOND_MS,
  type StatCounts,
} from '@boothline/domain';
import { differenceInCalendarDays, format, isSameDay } from 'date-fns';

import { UNREAD_ALERT_LIMIT } from '../services/alerts/unreadAlertLimit';
import { ServiceError } from '../services/serviceError';
import { strings } from './en';

const countFormat = new Intl.NumberFormat('en');

export function formatCount(count: number | null): string {
  return count === null ? strings.common.unknownValue : countFormat.format(count);
}

export function formatConversion(counts: StatCounts): string {
  const conversionPct = getConversionPct(counts);
  return conversionPct === null ? strings.common.unknownValue : `${conversionPct.toFixed(1)}%`;
}

function getBoothCounterValue(booth: Booth, totalPrints: number | null): number | null {
  return totalPrints === null ? null : getCounterValue(totalPrints, booth.counterBaseline);
}

export function formatCounter(booth: Booth, totalPrints: number | null): string {
  return formatCount(getBoothCounterValue(booth, totalPrints));
}

export function formatCounterLabel(booth: Booth, totalPrints: number | null): string {
  return getCounterLabel(booth.counterLabel, getBoothCounterValue(booth, totalPrints));
}

/** Returns "56", or "~56" for an estimate. */
export function formatRemainingPrints({ remainingPrints, isEstimated }: PrinterReport): string {
  return `${isEstimated && remainingPrints !== null ? '~' : ''}${formatCount(remainingPrints)}`;
}

export function formatUnreadCount(count: number): string {
  return count < UNREAD_ALERT_LIMIT ? String(count) : `${UNREAD_ALERT_LIMIT - 1}+`;
}

/** Returns "Today", "Yesterday" or "Saturday 12 June". */
export function formatDay(time: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return strings.time.today;
  return dayCount === 1 ? strings.time.yesterday : format(time, 'EEEE d MMMM');
}

export function formatDate(time: number): string {
  return format(time, 'd MMM yyyy');
}

/** Returns "20:36", with the date when `time` is on another day than `now`. */
export function formatTime(time: number, now: number): string {
  return format(time, isSameDay(time, now) ? 'HH:mm' : 'HH:mm, d MMM');
}

/** Returns "4 s ago", "12 min ago" and so on. */
export function formatAge(time: number, now: number): string {
  const ageMs = now - time;
  if (ageMs < 2 * SECOND_MS) return strings.time.justNow;
  if (ageMs < MINUTE_MS) return strings.time.secondsAgo(Math.floor(ageMs / SECOND_MS));
  if (ageMs < HOUR_MS) return strings.time.minutesAgo(Math.floor(ageMs / MINUTE_MS));
  if (ageMs < DAY_MS) return strings.time.hoursAgo(Math.floor(ageMs / HOUR_MS));
  return strings.time.daysAgo(Math.floor(ageMs / DAY_MS));
}

/** Returns "9:12". */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns "Viewed 14:02" and so on. */
export function formatMessageStatus(message: BoothMessage, now: number): string {
  const status = getMessageStatus(message, now);
  const time = message.viewedAt ?? message.deliveredAt ?? message.sentAt;
  return strings.messages.statuses[status](formatTime(time, now));
}

export function formatError(error: Error): string {
  if (!(error instanceof ServiceError)) return strings.errors.unexpected;
  const { retryAfterSec, conflict } = error.details;
  if (retryAfterSec) return strings.errors.rateLimitedFor(Math.ceil(retryAfterSec / 60));
  if (conflict) return strings.errors.boothBooked(conflict.boothName, conflict.eventName);
  return strings.errors.byCode[error.code];
}
