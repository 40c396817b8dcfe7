import { type ColorToken, palettes } from './palette';

/** WCAG 2 relative luminance. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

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
    const luminances = [text, background].map((token) => getLuminance(palette[token]) + 0.05);
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
