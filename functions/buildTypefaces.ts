/** Extracts the template fonts' outlines into `domain`. Run: npx tsx functions/buildTypefaces.ts */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { FontId, Typeface } from '@boothline/domain';
import { create, type Font, type Glyph } from 'fontkit';

const OUTPUT_DIRECTORY = path.join(__dirname, '../domain/src/templates/typefaces');

const FONT_FILES: Record<FontId, string> = {
  script: 'great-vibes/400Regular/GreatVibes_400Regular.ttf',
  serif: 'playfair-display/500Medium/PlayfairDisplay_500Medium.ttf',
  sans: 'montserrat/500Medium/Montserrat_500Medium.ttf',
  sansBold: 'montserrat/700Bold/Montserrat_700Bold.ttf',
  display: 'bebas-neue/400Regular/BebasNeue_400Regular.ttf',
  brush: 'pacifico/400Regular/Pacifico_400Regular.ttf',
};

/** Latin with its European and Vietnamese accents, Greek, Cyrillic, punctuation and currencies. */
const CHARACTER_PATTERN = /[ -~¡-¬®-ſƏƠơƯưȘ-țəʻʼΆ-ώЀ-џҐґẞẠ-ỹ‐-—‘-„†-•…‹›₩-€₱₴₹₺₽№™★♥]/;

/** One glyph for each character, and lining numerals. */
const FEATURES = { lnum: true, liga: false, clig: false, calt: false, ccmp: false, fina: false };

/** Returns the index of `value` in `table`, to which it is added if absent. */
function internValue(table: Map<string, number>, value: string): number {
  const index = table.get(value) ?? table.size;
  table.set(value, index);
  return index;
}

/** Returns the index, x and y of each of the glyph's contours. */
function encodeContours(glyph: Glyph, contourTable: Map<string, number>): number[] {
  const contours: { start: number[]; pathData: string }[] = [];
  let cursor = [0, 0];
  for (const { command, args } of glyph.path.commands) {
    const values = args.map((value, index) => Math.round(index % 2 ? -value : value));
    if (command === 'moveTo') contours.push({ start: values, pathData: '' });
    const contour = contours.at(-1);
    if (contour && command !== 'moveTo') {
      const letter = { lineTo: 'l', quadraticCurveTo: 'q', bezierCurveTo: 'c', closePath: 'z' };
      const offsets = values.map((value, index) => value - (cursor[index % 2] ?? 0));
      contour.pathData += letter[command] + offsets.join(' ').replaceAll(' -', '-');
    }
    cursor = values.slice(-2);
  }
  return contours.flatMap(({ start, pathData }) => [internValue(contourTable, pathData), ...start]);
}

function getKerning(font: Font, pair: string): number {
  const { glyphs, advanceWidth } = font.layout(pair, { ...FEATURES });
  return Math.round(glyphs.reduce((width, glyph) => width - glyph.advanceWidth, advanceWidth));
}

function createTypeface(font: Font): Typeface {
  const characters = font.characterSet
    .filter((codePoint) => font.hasGlyphForCodePoint(codePoint))
    .map((codePoint) => String.fromCodePoint(codePoint))
    .filter((character) => CHARACTER_PATTERN.test(character));

  // Characters that kern alike share a column or a row.
  const columnTable = new Map<string, number>();
  const columnIndexes = characters.map((second) =>
    internValue(
      columnTable,
      characters.map((first) => getKerning(font, first + second) || '').join(),
    ),
  );
  const columns = [...columnTable.keys()].map((column) => column.split(','));
  const rowTable = new Map<string, number>();
  const contourTable = new Map<string, number>();

  const glyphs = characters.map((character, index) => {
    const [glyph] = font.layout(character, { ...FEATURES }).glyphs;
    if (!glyph) throw new Error(`${font.fullName} has no glyph for ${character}`);
    const contours = encodeContours(glyph, contourTable);
    const { minX, minY, maxX, maxY } = glyph.path.bbox;
    const ink = contours.length > 0 ? [minX, -maxY, maxX, -minY] : [0, 0, 0, 0];
    const row = columns.map((column) => column[index]).join(' ');
    const kerningIndexes = [internValue(rowTable, row.trimEnd()), columnIndexes[index]];
    const metrics = [glyph.advanceWidth, ...ink].map(Math.round);
    return [character, [...metrics, ...kerningIndexes, ...contours].join(' ')];
  });
  return {
    notice: `${font.copyright} Licensed under the SIL Open Font License 1.1 (OFL.txt).`,
    unitsPerEm: font.unitsPerEm,
    capHeight: font.capHeight,
    contours: [...contourTable.keys()],
    glyphs: Object.fromEntries(glyphs),
    kerning: [...rowTable.keys()],
  };
}

for (const [fontId, fontFile] of Object.entries(FONT_FILES)) {
  const font = create(readFileSync(require.resolve(`@expo-google-fonts/${fontFile}`)));
  if ('fonts' in font) throw new Error(`${fontFile} must be a single font, received a collection`);
  const json = JSON.stringify(createTypeface(font), null, 2);
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${fontId}.json`), `${json}\n`);
}
