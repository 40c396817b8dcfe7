import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createReport, getFault, getRollLevels } from './printerReports';

const capacities = fc.integer({ min: 1, max: 2000 });

test('gives 0% to an empty roll only', () => {
  fc.assert(
    fc.property(fc.nat(5), capacities, (remainingPrints, capacity) => {
      expect(getRollLevels(remainingPrints, capacity).paperPct === 0).toBe(remainingPrints === 0);
    }),
  );
});

test('gives a percentage that rises with the count and ends at 100', () => {
  fc.assert(
    fc.property(fc.nat(2500), capacities, (remainingPrints, capacity) => {
      const higherPct = getRollLevels(remainingPrints + 1, capacity).paperPct;
      expect(getRollLevels(remainingPrints, capacity).paperPct).toBeLessThanOrEqual(higherPct);
      expect(higherPct).toBeLessThanOrEqual(100);
    }),
  );
});

test.each([
  ['paperEnd', 0, 0],
  ['coverOpen', 0, null],
  ['coverOpen', 200, 50],
  ['disconnected', 200, null],
] as const)(
  'with %s, reports %i of 400 prints as %s',
  (errorCode, remainingPrints, expectedPct) => {
    const levels = getRollLevels(remainingPrints, 400);
    expect(createReport({ model: 'DS620', fault: getFault(errorCode), levels }).paperPct).toBe(
      expectedPct,
    );
  },
);
