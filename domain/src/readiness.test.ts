import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  getBoothReadiness,
  getUsualPrintRate,
  MIN_FREE_DISK_BYTES,
  type ReadinessInput,
  summarizeReadiness,
} from './readiness';
import { sumCounts } from './stats';
import { HOUR_MS } from './time';

const TEMPLATE = { templateId: 'template1', revision: 2 };
const READY: ReadinessInput = {
  event: { startsAt: 10 * HOUR_MS, endsAt: 14 * HOUR_MS, scheduledAt: 100 },
  booth: {
    configReceivedAt: 100,
    templates: { current: null, stored: [TEMPLATE] },
    freeDiskBytes: MIN_FREE_DISK_BYTES,
    uploads: { waitingCount: 0, refusedCount: 0, refusedFiles: [] },
  },
  printer: {
    brand: 'DNP',
    model: 'DS620',
    paperPct: 50,
    ribbonPct: 50,
    remainingPrints: 200,
    totalPrints: 1000,
    error: null,
  },
  template: TEMPLATE,
  printsPerHour: 50,
  now: 0,
};

function getFailedChecks({ booth, printer, ...fields }: Record<string, object | number | null>) {
  const { results } = getBoothReadiness({
    ...READY,
    ...fields,
    booth: { ...READY.booth, ...(booth as object) },
    printer: { ...READY.printer!, ...(printer as object) },
  });
  return Object.entries(results).flatMap(([check, result]) => (result === 'passed' ? [] : check));
}

function createBucket(eventId: string | null, hour: number, quarterPrints: number[]) {
  const quarters = quarterPrints.map((prints) => ({ views: 0, sessions: 0, prints }));
  return {
    boothId: 'booth1',
    eventId,
    hourStart: hour * HOUR_MS,
    quarters,
    ...sumCounts(quarters),
  };
}

test('a prepared booth passes every check', () => {
  expect(getFailedChecks({})).toEqual([]);
});

test.each([
  ['schedule', { booth: { configReceivedAt: 99 } }],
  ['template', { template: { ...TEMPLATE, revision: 3 } }],
  ['printer', { printer: { error: 'Paper jam' } }],
  ['prints', { printer: { remainingPrints: 199 } }],
  ['disk', { booth: { freeDiskBytes: MIN_FREE_DISK_BYTES - 1 } }],
  ['uploads', { booth: { uploads: { waitingCount: 1 } } }],
])('the %s check fails on its own', (check, fields) => {
  expect(getFailedChecks(fields)).toEqual([check]);
});

test('an event without a template needs none', () => {
  expect(getFailedChecks({ template: null, booth: { templates: undefined } })).toEqual([]);
});

test('a full roll passes even if the event needs more', () => {
  expect(getFailedChecks({ printsPerHour: 500, printer: { paperPct: 99, ribbonPct: 99 } })).toEqual(
    [],
  );
});

test('the prints are unknown without a rate', () => {
  expect(getBoothReadiness({ ...READY, printsPerHour: undefined }).results.prints).toBe('unknown');
});

test('an event in progress needs prints only for its remainder', () => {
  expect(getBoothReadiness({ ...READY, now: 13 * HOUR_MS }).expectedPrintCount).toBe(50);
});

test('a booth that has never reported is unknown, not ready', () => {
  const event = { startsAt: 0, endsAt: HOUR_MS };
  const readiness = getBoothReadiness({
    ...READY,
    event,
    booth: {},
    printer: null,
    template: null,
  });
  expect(summarizeReadiness([readiness])).toEqual({ failedCount: 0, unknownCount: 5 });
});

test('the usual rate counts the lulls within an event, and nothing outside events', () => {
  const buckets = [
    createBucket('event1', 20, [0, 0, 40, 20]),
    createBucket('event1', 22, [0, 40, 0, 0]),
    createBucket(null, 30, [500, 0, 0, 0]),
  ];
  expect(getUsualPrintRate(buckets)).toBe(50);
});

test('the usual rate is null or positive, in any order of buckets', () => {
  const bucket = fc
    .tuple(
      fc.constantFrom('event1', 'event2', null),
      fc.nat(10),
      fc.array(fc.nat(30), { minLength: 4, maxLength: 4 }),
    )
    .map((fields) => createBucket(...fields));
  fc.assert(
    fc.property(fc.array(bucket), (buckets) => {
      const rate = getUsualPrintRate(buckets);
      expect(rate ?? 1).toBeGreaterThan(0);
      expect(getUsualPrintRate([...buckets].reverse())).toBe(rate);
    }),
  );
});
