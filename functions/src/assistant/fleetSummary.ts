import {
  type BoothStatus,
  DAY_MS,
  DEFAULT_THRESHOLD_PCT,
  getBoothStatus,
  getPaperRunOutTime,
  getPrinterErrorText,
  isCrashUnresolved,
  isOnlineStatus,
  MAX_BOOTHS_PER_ORGANIZATION,
  type Member,
  type PrinterErrorText,
  type PrinterReport,
} from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import type { StoredBooth } from '../database/documents';
import { getAlertPrefsRef, getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';

export const MAX_SUMMARY_EVENT_COUNT = 100;

export interface BoothSummary {
  id: string;
  name: string;
  status: BoothStatus;
  lastSeen: string;
  paperPct: number | null;
  ribbonPct: number | null;
  remainingPrints: number | null;
  isEstimated: boolean;
  /** The forecast, if it is before the end of the booth's event. */
  paperRunsOut: string | null;
  isSoftwareCrashing: boolean;
  printerError: PrinterErrorText | null;
}

export type EventDay = 'today' | 'tomorrow';

export interface EventSummary {
  name: string;
  /** In the venue's zone. */
  time: string;
  days: EventDay[];
  boothIds: string[];
}

/**
 * All that the assistant learns of an organization. Each field is copied by name, so that no PIN,
 * token, link, position or customer detail is included.
 */
export interface FleetSummary {
  now: string;
  thresholdPct: number;
  booths: BoothSummary[];
  events: EventSummary[];
  hasMoreEvents: boolean;
}

export function isLowOnPaper(booth: BoothSummary, thresholdPct: number): boolean {
  return (
    booth.paperRunsOut !== null ||
    [booth.paperPct, booth.ribbonPct].some((level) => level !== null && level <= thresholdPct)
  );
}

export function hasIssue(booth: BoothSummary, thresholdPct: number): boolean {
  const hasPrinterIssue = booth.printerError !== null || isLowOnPaper(booth, thresholdPct);
  return hasPrinterIssue || booth.isSoftwareCrashing || !isOnlineStatus(booth.status);
}

function createTimeFormat(timeZone: string, timeZoneName?: 'short'): Intl.DateTimeFormat {
  const fields = { day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' } as const;
  return new Intl.DateTimeFormat('en-GB', { ...fields, timeZone, timeZoneName });
}

function summarizePrinter(
  report: PrinterReport | undefined,
): Pick<
  BoothSummary,
  'paperPct' | 'ribbonPct' | 'remainingPrints' | 'isEstimated' | 'printerError'
> {
  const printer = report?.isUnreadable ? undefined : report;
  return {
    paperPct: printer?.paperPct ?? null,
    ribbonPct: printer?.ribbonPct ?? null,
    remainingPrints: printer?.remainingPrints ?? null,
    isEstimated: printer?.isEstimated ?? false,
    printerError: printer ? getPrinterErrorText(printer) : null,
  };
}

function summarizeBooth(
  stored: StoredBooth,
  timeFormat: Intl.DateTimeFormat,
  now: number,
): Pick<BoothSummary, 'name' | 'status' | 'lastSeen' | 'paperRunsOut' | 'isSoftwareCrashing'> {
  const booth = {
    ...stored,
    lastSeenAt: stored.lastSeenAt.toMillis(),
    restartDeadline: stored.restartDeadline?.toMillis() ?? null,
    paperRunsOutAt: stored.paperRunsOutAt?.toMillis(),
  };
  const status = getBoothStatus(booth, now);
  const runOutTime = getPaperRunOutTime(booth, now);
  return {
    name: booth.name,
    status,
    lastSeen: timeFormat.format(booth.lastSeenAt),
    paperRunsOut: runOutTime === null ? null : timeFormat.format(runOutTime),
    isSoftwareCrashing: isCrashUnresolved(booth, status),
  };
}

/** `timeZone` is the caller's, and defines today and tomorrow. */
export async function loadFleetSummary(
  { firestore, clock }: Dependencies,
  { orgId, userId }: Member,
  timeZone: string,
): Promise<FleetSummary> {
  const now = clock.now();
  const [booths, printers, events, prefs] = await Promise.all([
    getCollection(firestore, orgId, 'booths').limit(MAX_BOOTHS_PER_ORGANIZATION).get(),
    getCollection(firestore, orgId, 'printerStatuses').limit(MAX_BOOTHS_PER_ORGANIZATION).get(),
    getCollection(firestore, orgId, 'events')
      .where('endsAt', '>', Timestamp.fromMillis(now - DAY_MS))
      .where('startsAt', '<', Timestamp.fromMillis(now + 2 * DAY_MS))
      .orderBy('endsAt')
      .limit(MAX_SUMMARY_EVENT_COUNT)
      .get(),
    getAlertPrefsRef(firestore, userId).get(),
  ]);
  const printersById = new Map(printers.docs.map((snapshot) => [snapshot.id, snapshot.data()]));
  const timeFormat = createTimeFormat(timeZone);
  const dateFormat = new Intl.DateTimeFormat('en-CA', { timeZone });
  const getDayIndex = (time: number): number => Date.parse(dateFormat.format(time)) / DAY_MS;

  return {
    now: timeFormat.format(now),
    thresholdPct: prefs.data()?.thresholdPct ?? DEFAULT_THRESHOLD_PCT,
    booths: booths.docs
      .map((snapshot) => ({
        id: snapshot.id,
        ...summarizeBooth(snapshot.data(), timeFormat, now),
        ...summarizePrinter(printersById.get(snapshot.id)),
      }))
      .sort((first, second) => first.name.localeCompare(second.name, 'en', { numeric: true })),
    events: events.docs
      .map((snapshot) => snapshot.data())
      .sort((first, second) => first.startsAt.toMillis() - second.startsAt.toMillis())
      .map(({ name, boothIds, ...event }) => {
        const [startsAt, endsAt] = [event.startsAt.toMillis(), event.endsAt.toMillis()];
        const zoneName = event.timeZone === timeZone ? undefined : 'short';
        const days = (['today', 'tomorrow'] as const).filter((_day, offset) => {
          const dayIndex = getDayIndex(now) + offset;
          return getDayIndex(startsAt) <= dayIndex && dayIndex <= getDayIndex(endsAt - 1);
        });
        const time = createTimeFormat(event.timeZone, zoneName).formatRange(startsAt, endsAt);
        return { name, time, days, boothIds };
      })
      .filter(({ days }) => days.length > 0),
    hasMoreEvents: events.size === MAX_SUMMARY_EVENT_COUNT,
  };
}
