import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { DEFAULT_ALERT_PREFS, MAX_THRESHOLD_PCT, MIN_THRESHOLD_PCT } from './alert';
import {
  canChangeAlerts,
  getAlertChanges,
  getErrorKey,
  MAX_OPEN_UNCODED_ERROR_ALERTS,
} from './alertCrossing';

const HEALTHY = { paperPct: 80, ribbonPct: 80, error: null };
const JAM = { error: 'Paper jam', errorCode: 'paperJam' };
const COVER_OPEN = { error: 'Cover open', errorCode: 'coverOpen' };
const FAULT = { error: 'Printer fault', errorCode: 'hardwareFault' };

/** Returns the changes of each report. With `isFiltered`, `canChangeAlerts` can skip a report. */
function replayReports(reports, prefs = {}, { isFiltered = false } = {}) {
  let openAlerts = [];
  let previous;
  return reports.map((fields) => {
    const printer = { ...HEALTHY, ...fields };
    const isSkipped = isFiltered && !canChangeAlerts(previous, printer);
    previous = printer;
    if (isSkipped) return { raisedTypes: [], clearedTypes: [] };
    const changes = getAlertChanges(printer, openAlerts, { ...DEFAULT_ALERT_PREFS, ...prefs });
    openAlerts = [
      ...openAlerts.filter(({ type }) => !changes.clearedTypes.includes(type)),
      ...changes.raisedTypes.map((type) => ({ type, errorKey: getErrorKey(printer) })),
    ];
    return changes;
  });
}

const getRaisedIndexes = (reports, prefs = {}) =>
  replayReports(reports, prefs).flatMap(({ raisedTypes }, index) => raisedTypes.map(() => index));

const levelArbitrary = fc.option(
  fc.oneof(fc.integer({ min: 0, max: 60 }), fc.integer({ min: 0, max: 100 })),
);
const thresholdArbitrary = fc.integer({ min: MIN_THRESHOLD_PCT, max: MAX_THRESHOLD_PCT });
const reportArbitrary = fc
  .tuple(
    fc.record({ paperPct: levelArbitrary, ribbonPct: levelArbitrary }),
    fc.constantFrom({}, {}, {}, JAM, FAULT, { error: 'Cutter stuck' }, { isUnreadable: true }),
  )
  .map(([levels, condition]) => ({ ...levels, ...condition }));

describe.each(['paperPct', 'ribbonPct'])('%s', (field) => {
  const toReports = (levels) => levels.map((level) => ({ [field]: level }));

  test.each([
    { levels: [20, 14, 13], expectedIndexes: [1] },
    { levels: [16, 15], expectedIndexes: [1] },
    { levels: [3], expectedIndexes: [0] },
    { levels: [15, 20, 15], expectedIndexes: [0] },
    { levels: [15, 21, 15], expectedIndexes: [0, 2] },
    { levels: [null, 10, null, 10], expectedIndexes: [1] },
  ])('$levels alerts at indexes $expectedIndexes', ({ levels, expectedIndexes }) => {
    expect(getRaisedIndexes(toReports(levels))).toEqual(expectedIndexes);
  });

  test('alerts exactly once per crossing, for any sequence of levels', () => {
    fc.assert(
      fc.property(
        fc.array(levelArbitrary, { maxLength: 60, size: 'max' }),
        thresholdArbitrary,
        (levels, thresholdPct) => {
          // A crossing is a low level whose last predecessor outside the rearm margin is not low.
          const decisiveLevels = levels
            .map((level, index) => ({ level, index, isLow: level <= thresholdPct }))
            .filter(({ level, isLow }) => level !== null && (isLow || level > thresholdPct + 5));
          const expectedIndexes = decisiveLevels
            .filter(({ isLow }, index) => isLow && !decisiveLevels[index - 1]?.isLow)
            .map(({ index }) => index);

          expect(getRaisedIndexes(toReports(levels), { thresholdPct })).toEqual(expectedIndexes);
        },
      ),
      { numRuns: 500 },
    );
  });
});

test.each([
  ['a repeated error alerts once', [JAM, JAM], [0]],
  ['an error that cleared alerts again', [JAM, {}, JAM], [0, 2]],
  ['another error alerts', [JAM, FAULT], [0, 1]],
  ['alternating errors alert once each', [JAM, COVER_OPEN, JAM, COVER_OPEN], [0, 1]],
  ['a reworded error alerts once', [JAM, { ...JAM, error: 'Jammed' }], [0]],
  ['an unreadable report does not rearm', [JAM, { isUnreadable: true }, JAM], [0]],
])('%s', (_name, reports, expectedIndexes) => {
  expect(getRaisedIndexes(reports)).toEqual(expectedIndexes);
});

test('an error whose text keeps changing is limited, and a coded one still alerts', () => {
  const reports = Array.from({ length: 10 }, (_, index) => ({ error: `Head at ${index} °C` }));

  const indexes = getRaisedIndexes([...reports, FAULT]);

  expect(indexes).toHaveLength(MAX_OPEN_UNCODED_ERROR_ALERTS + 1);
  expect(indexes.at(-1)).toBe(reports.length);
});

test('an unreadable report raises nothing, whatever it holds', () => {
  expect(getRaisedIndexes([{ ...JAM, paperPct: 0, isUnreadable: true }])).toEqual([]);
});

test('a type that is switched off is not raised', () => {
  const [{ raisedTypes }] = replayReports([{ ...JAM, paperPct: 1, ribbonPct: 1 }], {
    paperLow: false,
    printerError: false,
  });

  expect(raisedTypes).toEqual(['ribbonLow']);
});

test('a type that is switched off is still cleared', () => {
  const prefs = { ...DEFAULT_ALERT_PREFS, paperLow: false };

  expect(getAlertChanges(HEALTHY, [{ type: 'paperLow' }], prefs).clearedTypes).toEqual([
    'paperLow',
  ]);
});

describe('canChangeAlerts', () => {
  test('never skips a report that changes an alert', () => {
    fc.assert(
      fc.property(
        fc.array(reportArbitrary, { maxLength: 30, size: 'max' }),
        thresholdArbitrary,
        (reports, thresholdPct) => {
          expect(replayReports(reports, { thresholdPct }, { isFiltered: true })).toEqual(
            replayReports(reports, { thresholdPct }),
          );
        },
      ),
      { numRuns: 500 },
    );
  });

  test.each([
    [80, 79, false],
    [52, 51, false],
    [51, 50, true],
    [55, 56, true],
    [56, 100, false],
    [10, 10, false],
    [10, null, false],
  ])('from %s to %s is %s', (previousPct, paperPct, expected) => {
    expect(canChangeAlerts({ ...HEALTHY, paperPct: previousPct }, { ...HEALTHY, paperPct })).toBe(
      expected,
    );
  });
});
