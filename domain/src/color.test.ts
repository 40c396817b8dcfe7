import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getContrastRatio, getReadableTextColor } from './color';

const colors = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
  ['#ffffff', 1],
])('%s on white has a contrast of %d', (color, expectedRatio) => {
  expect(getContrastRatio(color, '#ffffff')).toBeCloseTo(expectedRatio, 2);
});

test('the text colour has a contrast of 4.5 on any background', () => {
  fc.assert(
    fc.property(colors, (color) => {
      expect(getContrastRatio(getReadableTextColor(color), color)).toBeGreaterThanOrEqual(4.5);
    }),
    { numRuns: 5000 },
  );
});
