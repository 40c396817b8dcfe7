import type { Booth } from './booth';
import type { Event } from './event';
import type { PrinterReport } from './printer';
import { QUARTER_HOUR_MS, type StatBucket } from './stats';
import { hasTemplateArrived, type TemplateRevision } from './templates/boothTemplates';
import { HOUR_MS } from './time';

/** Room for an evening of photos and guestbook clips. */
export const MIN_FREE_DISK_BYTES = 5 * 1000 ** 3;
/** Stands in for the company's own rate until it has `MIN_HISTORY_HOURS` of events. */
export const ASSUMED_PRINTS_PER_HOUR = 60;
const MIN_HISTORY_HOURS = 2;
/** Loading a new roll in place of one this full would gain nothing. */
const FULL_ROLL_PCT = 90;

export const READINESS_CHECKS = [
  'schedule',
  'template',
  'printer',
  'prints',
  'disk',
  'uploads',
] as const;
export type ReadinessCheck = (typeof READINESS_CHECKS)[number];
export type CheckResult = 'passed' | 'failed' | 'unknown';

export interface BoothReadiness {
  results: Record<ReadinessCheck, CheckResult>;
  /** The prints that the rest of the event is expected to take, if the rate is known. */
  expectedPrintCount: number | undefined;
}

export interface ReadinessInput {
  event: Pick<Event, 'startsAt' | 'endsAt' | 'scheduledAt'>;
  booth: Pick<Booth, 'configReceivedAt' | 'templates' | 'freeDiskBytes' | 'uploads'>;
  printer: PrinterReport | null;
  /** Null if the event has none, and undefined while it is not loaded. */
  template: TemplateRevision | null | undefined;
  /** Undefined while the company's history is not loaded. */
  printsPerHour: number | undefined;
  now: number;
}

/**
 * Returns the prints that one booth makes in an hour of an event, counted from its first to its
 * last activity there, or null with too little history.
 */
export function getUsualPrintRate(buckets: StatBucket[]): number | null {
  const spans = new Map<string, { startsAt: number; endsAt: number }>();
  let printCount = 0;
  for (const { eventId, boothId, hourStart, quarters } of buckets) {
    if (eventId === null) continue;
    for (const [index, { views, sessions, prints }] of quarters.entries()) {
      if (views + sessions + prints === 0) continue;
      const startsAt = hourStart + index * QUARTER_HOUR_MS;
      const span = spans.get(`${eventId}/${boothId}`);
      spans.set(`${eventId}/${boothId}`, {
        startsAt: Math.min(startsAt, span?.startsAt ?? Infinity),
        endsAt: Math.max(startsAt + QUARTER_HOUR_MS, span?.endsAt ?? 0),
      });
      printCount += prints;
    }
  }
  const hourCount =
    [...spans.values()].reduce((sum, span) => sum + span.endsAt - span.startsAt, 0) / HOUR_MS;
  // No prints at all more likely means that the booth software does not report them.
  return hourCount < MIN_HISTORY_HOURS || printCount === 0 ? null : printCount / hourCount;
}

function toResult(isPassed: boolean | undefined): CheckResult {
  if (isPassed === undefined) return 'unknown';
  return isPassed ? 'passed' : 'failed';
}

/** Returns undefined if a release that kept no such times stored both `event` and `booth`. */
export function hasReceivedSchedule(
  { scheduledAt }: ReadinessInput['event'],
  { configReceivedAt }: ReadinessInput['booth'],
): boolean | undefined {
  if (configReceivedAt === undefined) return scheduledAt === undefined ? undefined : false;
  return configReceivedAt >= (scheduledAt ?? 0);
}

function hasEnoughPrints(
  printer: PrinterReport,
  expectedPrintCount: number | undefined,
): boolean | undefined {
  if (printer.remainingPrints === null || expectedPrintCount === undefined) return undefined;
  const levelPct = Math.min(printer.paperPct ?? 0, printer.ribbonPct ?? 100);
  return printer.remainingPrints >= expectedPrintCount || levelPct >= FULL_ROLL_PCT;
}

/** Judges a booth by its last report, so one that is switched off for the van can be ready. */
export function getBoothReadiness(input: ReadinessInput): BoothReadiness {
  const { event, booth, template, printsPerHour, now } = input;
  const remainingMs = Math.max(0, event.endsAt - Math.max(event.startsAt, now));
  const expectedPrintCount =
    printsPerHour === undefined ? undefined : Math.ceil((printsPerHour * remainingMs) / HOUR_MS);
  const printer = input.printer && !input.printer.isUnreadable ? input.printer : undefined;
  const { freeDiskBytes, uploads } = booth;

  return {
    expectedPrintCount,
    results: {
      schedule: toResult(hasReceivedSchedule(event, booth)),
      template: toResult(template === null || (template && hasTemplateArrived(booth, template))),
      printer: toResult(printer && printer.error === null),
      prints: toResult(printer && hasEnoughPrints(printer, expectedPrintCount)),
      disk: toResult(
        freeDiskBytes === undefined ? undefined : freeDiskBytes >= MIN_FREE_DISK_BYTES,
      ),
      uploads: toResult(uploads && uploads.waitingCount === 0),
    },
  };
}

export interface ReadinessSummary {
  failedCount: number;
  unknownCount: number;
}

export function summarizeReadiness(booths: BoothReadiness[]): ReadinessSummary {
  const results = booths.flatMap((booth) => Object.values(booth.results));
  return {
    failedCount: results.filter((result) => result === 'failed').length,
    unknownCount: results.filter((result) => result === 'unknown').length,
  };
}
