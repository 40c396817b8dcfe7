import type { FontId, Layout, TextLayer } from './layout';
import { loadTypeface, type Typeface } from './typeface';

/** The distance between baselines, in cap heights. */
const LINE_PITCH = 1.65;

interface PositionedGlyph {
  x: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
  /** The index, x and y of each contour. */
  contourValues: number[];
}

export interface TextOutline {
  /** Path data in font units. */
  d: string;
  /** Maps `d` into the layer's frame. */
  transform: string;
  /** The size at which the text fits: at most the layer's `fontSize`. */
  fontSize: number;
}

/** Composes accents, and drops the invisible characters that keyboards and pasted text bring. */
function splitLines(text: string): string[][] {
  return text
    .normalize('NFC')
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]|\ufe0e|\ufe0f/g, '')
    .split(/\r\n?|\n/)
    .map((line) => Array.from(line.replace(/\s/g, ' ').trim()));
}

/** Returns each character of `text` that `font` cannot draw, once. */
export function findUnsupportedCharacters(text: string, font: FontId): string[] {
  const characters = new Set(splitLines(text).flat());
  const { glyphs } = loadTypeface(font);
  return [...characters].filter((character) => !glyphs[character]);
}

/** Returns the first text layer that cannot be printed. The server refuses such a layout. */
export function findUnsupportedText({
  layers,
}: Layout): { layerIndex: number; characters: string[] } | null {
  for (const [layerIndex, layer] of layers.entries()) {
    const characters =
      layer.type === 'text' ? findUnsupportedCharacters(layer.text, layer.font) : [];
    if (characters.length > 0) return { layerIndex, characters };
  }
  return null;
}

function positionGlyphs(line: string[], typeface: Typeface, spacing: number): PositionedGlyph[] {
  let cursor = 0;
  let kerningRow: string[] = [];
  return line.map((character) => {
    const values = (typeface.glyphs[character] ?? typeface.glyphs['?'] ?? '')
      .split(' ')
      .map(Number);
    const [advance = 0, left = 0, top = 0, right = 0, bottom = 0, row = 0, column = 0] = values;
    const x = cursor + Number(kerningRow[column] ?? 0);
    cursor = x + advance + spacing;
    kerningRow = typeface.kerning[row]?.split(' ') ?? [];
    return { x, left: x + left, top, right: x + right, bottom, contourValues: values.slice(7) };
  });
}

function drawGlyph(glyph: PositionedGlyph, typeface: Typeface, x: number, y: number): string {
  let pathData = '';
  for (let index = 0; index < glyph.contourValues.length; index += 3) {
    const [contour = 0, startX = 0, startY = 0] = glyph.contourValues.slice(index, index + 3);
    pathData += `M${x + glyph.x + startX} ${y + startY}${typeface.contours[contour]}`;
  }
  return pathData;
}

/**
 * Converts text to outlines whose ink, swashes included, lies within the layer's frame. No
 * renderer lays text out, so all draw it alike. An unsupported character is drawn as `?`.
 */
export function createTextOutline(layer: TextLayer): TextOutline {
  const typeface = loadTypeface(layer.font);
  const spacing = Math.round(layer.letterSpacing * typeface.unitsPerEm);
  const alignment = { left: 0, center: 0.5, right: 1 }[layer.align];

  const lines = splitLines(layer.text).map((line, index) => {
    const glyphs = positionGlyphs(line, typeface, spacing);
    const baseline = Math.round(index * LINE_PITCH * typeface.capHeight);
    const left = glyphs.length > 0 ? Math.min(...glyphs.map((glyph) => glyph.left)) : 0;
    return {
      glyphs,
      baseline,
      left,
      width: Math.max(left, ...glyphs.map((glyph) => glyph.right)) - left,
      top: baseline + Math.min(-typeface.capHeight, ...glyphs.map((glyph) => glyph.top)),
      bottom: baseline + Math.max(0, ...glyphs.map((glyph) => glyph.bottom)),
    };
  });
  const width = Math.max(...lines.map((line) => line.width));
  const top = Math.min(...lines.map((line) => line.top));
  const height = Math.max(...lines.map((line) => line.bottom)) - top;
  const scale = Math.min(
    layer.fontSize / typeface.unitsPerEm,
    layer.width / width,
    layer.height / height,
  );

  const d = lines
    .flatMap((line) => {
      const lineX = Math.round((width - line.width) * alignment) - line.left;
      return line.glyphs.map((glyph) => drawGlyph(glyph, typeface, lineX, line.baseline - top));
    })
    .join('');
  const x = (layer.width - width * scale) * alignment;
  const y = (layer.height - height * scale) / 2;
  return {
    d,
    transform: `translate(${x.toFixed(2)} ${y.toFixed(2)}) scale(${scale.toFixed(6)})`,
    fontSize: scale * typeface.unitsPerEm,
  };
}
