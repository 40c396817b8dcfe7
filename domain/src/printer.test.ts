import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getCounterLabel, getCounterValue, getLevelSeverity } from './printer';

const printCounts = fc.nat(1_000_000);

test('the counter shows the prints since the baseline', () => {
  fc.assert(
    fc.property(printCounts, printCounts, (baseline, printCount) => {
      expect(getCounterValue(baseline + printCount, baseline)).toBe(printCount);
    }),
  );
});

test.each([
  ['Prints', 0, 'Prints'],
  ['Prints', 1, 'Print'],
  ['Prints', 2, 'Prints'],
  ['Prints', null, 'Prints'],
  ['Smiles', 1, 'Smiles'],
])('the counter label %s at %s reads %s', (counterLabel, value, expectedLabel) => {
  expect(getCounterLabel(counterLabel, value)).toBe(expectedLabel);
});

test('the counter is 0 below the baseline', () => {
  fc.assert(
    fc.property(printCounts, printCounts, (totalPrints, difference) => {
      expect(getCounterValue(totalPrints, totalPrints + difference)).toBe(0);
    }),
  );
});

test('a level is critical up to the threshold, and low up to twice that', () => {
  fc.assert(
    fc.property(fc.integer({ min: 5, max: 49 }), (thresholdPct) => {
      const levels = [thresholdPct, thresholdPct + 1, 2 * thresholdPct, 2 * thresholdPct + 1];
      const severities = levels.map((levelPct) => getLevelSeverity(levelPct, thresholdPct));
      expect(severities).toEqual(['critical', 'low', 'low', 'normal']);
    }),
  );
});
