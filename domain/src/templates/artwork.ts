import { z } from 'zod';

export const ORNAMENT_NAMES = [
  'rectangle',
  'ellipse',
  'frame',
  'doubleFrame',
  'decoFrame',
  'divider',
  'heart',
  'star',
  'sparkles',
  'confetti',
  'bunting',
  'sprig',
  'flower',
] as const;
export type OrnamentName = (typeof ORNAMENT_NAMES)[number];

export const ORNAMENT_MAX_COLOR_COUNT = 6;
export const ARTWORK_MAX_PATH_COUNT = 40;
export const PATH_DATA_MAX_LENGTH = 30_000;
const PATH_MAX_COORDINATE = 4000;

const ARGUMENT_COUNTS: Record<string, number> = { M: 2, L: 2, Q: 4, C: 6, Z: 0 };
const NUMBER_PATTERN = /^-?\d{1,4}(\.\d{1,3})?$/;

/** react-native-svg throws on malformed path data, so the grammar is checked in full. */
function isPathData(pathData: string): boolean {
  if (!pathData.startsWith('M')) return false;
  return pathData.split(/(?=[A-Z])/).every((segment) => {
    const values = segment.slice(1).split(/[ ,]/).filter(Boolean);
    return (
      values.length === ARGUMENT_COUNTS[segment.charAt(0)] &&
      values.every(
        (value) => NUMBER_PATTERN.test(value) && Math.abs(Number(value)) <= PATH_MAX_COORDINATE,
      )
    );
  });
}

const colorIndexSchema = z
  .int()
  .min(0)
  .max(ORNAMENT_MAX_COLOR_COUNT - 1);

const artworkPathSchema = z.object({
  d: z
    .string()
    .max(PATH_DATA_MAX_LENGTH)
    .refine(
      isPathData,
      `d must consist of absolute M, L, Q, C and Z commands with coordinates within ±${PATH_MAX_COORDINATE} and at most 3 decimals`,
    ),
  /** An index into the layer's `colors`. The fill rule is nonzero. */
  fill: colorIndexSchema.optional(),
  /** An index into the layer's `colors`. Caps and joins are round. */
  stroke: colorIndexSchema.optional(),
  strokeWidth: z.number().min(0.1).max(100).optional(),
  opacity: z.number().min(0).max(1).optional(),
});
export type ArtworkPath = z.infer<typeof artworkPathSchema>;

/** Paths in a coordinate system of `width` by `height`. */
export const artworkSchema = z.object({
  width: z.number().min(10).max(PATH_MAX_COORDINATE),
  height: z.number().min(10).max(PATH_MAX_COORDINATE),
  paths: z.array(artworkPathSchema).min(1).max(ARTWORK_MAX_PATH_COUNT),
});
