import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getContrastRatio } from '../color';
import { generateLayout, TEMPLATE_STYLE_IDS } from './generator';
import { type Frame, getSafeArea, type Layout, type TextLayer } from './layout';
import { getSlotArrangement, hasSameSlots, STANDARD_SLOT_LAYOUTS } from './slots';
import { createTextOutline } from './textOutline';

const CAPTION = { title: 'Garden Wedding', subtitle: '12 September 2027' };
/** 5 points at 300 dpi. */
const LEGIBLE_FONT_SIZE = 20;

function getTexts({ layers }: Layout): TextLayer[] {
  return layers.filter((layer) => layer.type === 'text');
}

function getOverlapArea(first: Frame, second: Frame): number {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

describe.each(TEMPLATE_STYLE_IDS)('%s', (styleId) => {
  const layouts = STANDARD_SLOT_LAYOUTS.map(({ id }) =>
    generateLayout({ slotLayoutId: id, styleId, ...CAPTION }),
  );

  test('has exactly the slots of each standard layout', () => {
    const matches = layouts.map((layout, index) =>
      hasSameSlots(getSlotArrangement(layout), STANDARD_SLOT_LAYOUTS[index]!),
    );

    expect(matches).not.toContain(false);
  });

  test('prints the title and the date at a legible size in each layout', () => {
    const fontSizes = layouts.flatMap(getTexts).map((layer) => createTextOutline(layer).fontSize);

    expect(fontSizes).toHaveLength(2 * layouts.length);
    expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(LEGIBLE_FONT_SIZE);
  });

  test('gives its text a contrast of at least 4.5', () => {
    const { background } = layouts[0]!;
    const behind =
      styleId === 'confetti'
        ? ['#ffffff']
        : [background.color, background.bottomColor ?? background.color];
    const ratios = getTexts(layouts[0]!).flatMap(({ color }) =>
      behind.map((other) => getContrastRatio(color, other)),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});

test('keeps any title within the safe margin, and clear of the photos and the date', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...STANDARD_SLOT_LAYOUTS),
      fc.constantFrom(...TEMPLATE_STYLE_IDS),
      fc.string({ minLength: 1, maxLength: 60, size: 'max' }),
      fc.constantFrom('', CAPTION.subtitle),
      ({ id, format, slots }, styleId, title, subtitle) => {
        const texts = getTexts(generateLayout({ slotLayoutId: id, styleId, title, subtitle }));
        for (const text of texts) {
          expect(getOverlapArea(text, getSafeArea(format))).toBe(text.width * text.height);
          for (const other of [...slots, ...texts.filter((layer) => layer !== text)])
            expect(getOverlapArea(text, other)).toBe(0);
        }
      },
    ),
    { numRuns: 300 },
  );
});

test.each([
  ['strip3', 'The Winter\nCharity Ball'],
  ['landscape1', 'The Winter Charity Ball'],
] as const)('in %s, sets a long title as %j', (slotLayoutId, expectedText) => {
  const layout = generateLayout({
    slotLayoutId,
    styleId: 'classic',
    title: 'The Winter Charity Ball',
    subtitle: '',
  });

  expect(getTexts(layout).map(({ text }) => text)).toEqual([expectedText]);
});
