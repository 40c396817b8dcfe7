import type { FontId } from './layout';

/** A font's outlines and metrics, in font units with y pointing down from the baseline. */
export interface Typeface {
  /** The font's copyright and licence notice. */
  notice: string;
  unitsPerEm: number;
  capHeight: number;
  /** Relative path data without the initial move. Accented letters share their contours. */
  contours: string[];
  /**
   * By character, separated by spaces: the advance, the ink's left, top, right and bottom, the
   * kerning row and column, and then the index, x and y of each contour.
   */
  glyphs: Record<string, string>;
  /** Rows of space-separated adjustments. An empty value is 0. */
  kerning: string[];
}

/** Not imports, which would evaluate all 770 kB whenever the domain is loaded. */
const TYPEFACE_LOADERS: Record<FontId, () => Typeface> = {
  script: () => require('./typefaces/script.json'),
  serif: () => require('./typefaces/serif.json'),
  sans: () => require('./typefaces/sans.json'),
  sansBold: () => require('./typefaces/sansBold.json'),
  display: () => require('./typefaces/display.json'),
  brush: () => require('./typefaces/brush.json'),
};

/** Evaluates the font's file on the first call. The module cache serves later ones. */
export function loadTypeface(font: FontId): Typeface {
  return TYPEFACE_LOADERS[font]();
}
