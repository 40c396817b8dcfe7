import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getContinuedBaseline, mergePrinterReport } from './counterContinuity';
import { getCounterValue } from './printer';

const PRINTER = {
  brand: 'Citizen',
  model: 'CX-02',
  paperPct: 50,
  totalPrints: 500,
  serialNumber: 'A',
};
const UNREADABLE = {
  brand: 'DNP',
  model: '',
  paperPct: null,
  totalPrints: null,
  isUnreadable: true,
};

/** Returns the displayed count after each report. */
function replayReports(reports, baseline) {
  let stored;
  return reports.map((fields) => {
    const merged = mergePrinterReport(stored, { ...PRINTER, ...fields });
    baseline = getContinuedBaseline(baseline, stored, merged);
    stored = merged;
    return getCounterValue(merged.totalPrints ?? 0, baseline);
  });
}

describe('mergePrinterReport', () => {
  test('keeps the identity and the count, but not the levels, through an unreadable report', () => {
    expect(mergePrinterReport(PRINTER, UNREADABLE)).toEqual({
      ...PRINTER,
      paperPct: null,
      isUnreadable: true,
    });
  });

  test('keeps the serial number of a printer that has no count', () => {
    expect(mergePrinterReport({ ...PRINTER, totalPrints: null }, UNREADABLE).serialNumber).toBe(
      'A',
    );
  });

  test('takes a readable report as it is', () => {
    const report = { brand: 'DNP', model: 'DS620', paperPct: null, totalPrints: 7 };

    expect(mergePrinterReport(PRINTER, report)).toEqual(report);
  });
});

test.each([
  ['more prints', [{ totalPrints: 512 }], [100, 112]],
  ['a lower count', [{ totalPrints: 3 }, { totalPrints: 5 }], [100, 100, 102]],
  [
    'a swap to an older printer',
    [
      { serialNumber: 'B', totalPrints: 9000 },
      { serialNumber: 'B', totalPrints: 9001 },
    ],
    [100, 100, 101],
  ],
  [
    'a swap whose count arrives later',
    [
      { serialNumber: 'B', totalPrints: null },
      { serialNumber: 'B', totalPrints: 9000 },
    ],
    [100, 100, 100],
  ],
  ['a source without serial numbers', [{ serialNumber: undefined, totalPrints: 9000 }], [100, 100]],
  ['prints made while unreadable', [UNREADABLE, { totalPrints: 520 }], [100, 100, 120]],
])('the count continues after %s', (_name, reports, expectedCounts) => {
  expect(replayReports([{}, ...reports], 400)).toEqual(expectedCounts);
});

test('the count never falls, for any sequence of reports', () => {
  const reportArbitrary = fc.record({
    totalPrints: fc.option(fc.nat(1000)),
    serialNumber: fc.constantFrom('A', 'B', undefined),
    isUnreadable: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(reportArbitrary),
      fc.integer({ min: -1000, max: 1000 }),
      (reports, baseline) => {
        const counts = replayReports([{}, ...reports], baseline);

        expect(counts).toEqual(counts.toSorted((left, right) => left - right));
      },
    ),
  );
});

test('continues after a swap to another model when neither has a serial number', () => {
  const reports = [{ totalPrints: 500 }, { model: 'CY-02', totalPrints: 30_000 }];

  expect(
    replayReports(
      reports.map((report) => ({ ...report, serialNumber: undefined })),
      488,
    ),
  ).toEqual([12, 12]);
});
