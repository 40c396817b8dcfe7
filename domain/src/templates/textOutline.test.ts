import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createTestLayout, TEST_TEXT } from '../../../dev/testing/testTemplates';
import { FONT_IDS } from './layout';
import { createTextOutline, findUnsupportedCharacters } from './textOutline';

const createOutline = (fields) =>
  createTextOutline(createTestLayout({ layers: [{ ...TEST_TEXT, ...fields }] }).layers[0]);

test('keeps the size of a text that fits, and shrinks a longer one', () => {
  expect(createOutline({ text: 'Hi' }).fontSize).toBe(TEST_TEXT.fontSize);
  expect(createOutline({ text: 'Hi '.repeat(20) }).fontSize).toBeLessThan(TEST_TEXT.fontSize / 2);
});

test('applies the font’s kerning', () => {
  const getFittedSize = (text) => createOutline({ text, font: 'sans', fontSize: 600 }).fontSize;

  // The same letters, with five kerned pairs and with one.
  expect(getFittedSize('AVAVAV')).toBeGreaterThan(getFittedSize('AAAVVV') * 1.03);
});

test.for(FONT_IDS)('%s has European letters and typographic punctuation', (font) => {
  expect(findUnsupportedCharacters('Zoë & Łukasz’s “40th” – São Paulo · €5', font)).toEqual([]);
});

test('lists each unsupported character once, without invisible or combining ones', () => {
  expect(findUnsupportedCharacters('Zoe\u0308\u200b\n❤️🎉🎉愛', 'sans')).toEqual(['❤', '🎉', '愛']);
});

test('any text yields only numbers and path commands', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary', maxLength: 50 }), fc.string());
  fc.assert(
    fc.property(texts, fc.constantFrom(...FONT_IDS), (text, font) => {
      const { d, transform } = createOutline({ text, font });

      expect(d).toMatch(/^[Mlqcz\d -]*$/);
      expect(transform).toMatch(/^translate\(-?[\d.]+ -?[\d.]+\) scale\([\d.]+\)$/);
    }),
  );
});
