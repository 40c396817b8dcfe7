import { getContrastRatio } from '@boothline/domain';

import { type ColorToken, palettes } from './palette';

const TEXT_PAIRS: [ColorToken, ColorToken][] = [
  ['secondary', 'background'],
  ['secondary', 'surface'],
  ['onMuted', 'muted'],
  ['onAction', 'action'],
  ['onAction', 'destructive'],
  ['onBrand', 'brand'],
  ['primary', 'primaryTint'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
  ['locked', 'lockedTint'],
];

describe.each(Object.entries(palettes))('%s theme', (_name, palette) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});
