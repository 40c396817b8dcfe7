import type { FontId } from './layout';
import brush from './typefaces/brush.json';
import display from './typefaces/display.json';
import sans from './typefaces/sans.json';
import sansBold from './typefaces/sansBold.json';
import script from './typefaces/script.json';
import serif from './typefaces/serif.json';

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

export const TYPEFACES: Record<FontId, Typeface> = {
  script,
  serif,
  sans,
  sansBold,
  display,
  brush,
};
