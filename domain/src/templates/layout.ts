import { z } from 'zod';

import { hexColorSchema } from '../color';
import { artworkSchema, ORNAMENT_MAX_COLOR_COUNT, ORNAMENT_NAMES } from './artwork';
import { templateImageNameSchema } from './templateKeys';

export const LAYOUT_VERSION = 1;
export const TEMPLATE_DPI = 300;
/** Printers bleed and cutters drift, so text belongs at least this many pixels from each edge. */
export const SAFE_MARGIN = 36;
export const LAYOUT_MAX_LAYER_COUNT = 60;
export const LAYOUT_MAX_SLOT_COUNT = 4;
/** Image layers. The background image is not counted. */
export const LAYOUT_MAX_IMAGE_COUNT = 6;
/** Characters of path data in all of a layout's custom artwork. */
export const LAYOUT_MAX_PATH_DATA_LENGTH = 100_000;
export const LAYER_MIN_SIZE = 4;
export const LAYER_MAX_SIZE = 3600;
export const SLOT_MIN_SIZE = 100;
export const TEXT_MAX_LENGTH = 200;
export const FONT_SIZE_MIN = 12;
export const FONT_SIZE_MAX = 600;

export const FONT_IDS = ['script', 'serif', 'sans', 'sansBold', 'display', 'brush'] as const;
export type FontId = (typeof FONT_IDS)[number];

/** A 2x6 strip is always portrait. */
export const templateFormatSchema = z.enum(['2x6', '4x6Portrait', '4x6Landscape']);
export type TemplateFormat = z.infer<typeof templateFormatSchema>;
export type TemplateSize = '2x6' | '4x6';

export interface Dimensions {
  width: number;
  height: number;
}

/** In pixels at `TEMPLATE_DPI`. */
export const CANVAS_DIMENSIONS: Record<TemplateFormat, Dimensions> = {
  '2x6': { width: 600, height: 1800 },
  '4x6Portrait': { width: 1200, height: 1800 },
  '4x6Landscape': { width: 1800, height: 1200 },
};

const coordinateSchema = z.int().min(-LAYER_MAX_SIZE).max(LAYER_MAX_SIZE);
const lengthSchema = z.int().min(LAYER_MIN_SIZE).max(LAYER_MAX_SIZE);

/** Whole pixels from the canvas's top left corner. */
export const frameSchema = z.object({
  x: coordinateSchema,
  y: coordinateSchema,
  width: lengthSchema,
  height: lengthSchema,
});
export type Frame = z.infer<typeof frameSchema>;

const layerSchemaBase = frameSchema.extend({ id: z.string().regex(/^[\w-]{1,40}$/) });

const decorationSchemaBase = layerSchemaBase.extend({
  /** Degrees clockwise about the frame's centre. */
  rotation: z.number().min(-180).max(180).default(0),
  opacity: z.number().min(0).max(1).default(1),
});

/** A hole through every layer below it. It lies within the canvas. */
const slotLayerSchema = layerSchemaBase.extend({
  type: z.literal('slot'),
  width: lengthSchema.min(SLOT_MIN_SIZE),
  height: lengthSchema.min(SLOT_MIN_SIZE),
  shape: z.enum(['rectangle', 'oval', 'arch']).default('rectangle'),
  cornerRadius: z.int().min(0).max(900).default(0),
  /** Drawn outside the frame. */
  border: z
    .object({ color: hexColorSchema, width: z.int().min(1).max(60) })
    .nullable()
    .default(null),
});

const textLayerSchema = decorationSchemaBase.extend({
  type: z.literal('text'),
  /** Lines break at `\n` only. */
  text: z.string().max(TEXT_MAX_LENGTH),
  font: z.enum(FONT_IDS),
  /** The largest size in pixels. Text shrinks until it fits its frame. */
  fontSize: z.number().min(FONT_SIZE_MIN).max(FONT_SIZE_MAX),
  color: hexColorSchema,
  align: z.enum(['left', 'center', 'right']).default('center'),
  /** In em. */
  letterSpacing: z.number().min(0).max(1).default(0),
});

const imageLayerSchema = decorationSchemaBase.extend({
  type: z.literal('image'),
  imageName: templateImageNameSchema,
  fit: z.enum(['contain', 'cover']).default('contain'),
});

const ornamentLayerSchema = decorationSchemaBase.extend({
  type: z.literal('ornament'),
  /** A built-in ornament, or custom paths that are stretched to the frame. */
  artwork: z.union([z.enum(ORNAMENT_NAMES), artworkSchema]),
  /** The artwork's colour indexes wrap around this list. */
  colors: z.array(hexColorSchema).min(1).max(ORNAMENT_MAX_COLOR_COUNT),
  isMirrored: z.boolean().default(false),
});

export const layerSchema = z.discriminatedUnion('type', [
  slotLayerSchema,
  textLayerSchema,
  imageLayerSchema,
  ornamentLayerSchema,
]);
export type Layer = z.infer<typeof layerSchema>;
export type SlotLayer = z.infer<typeof slotLayerSchema>;
export type TextLayer = z.infer<typeof textLayerSchema>;
export type ImageLayer = z.infer<typeof imageLayerSchema>;
export type OrnamentLayer = z.infer<typeof ornamentLayerSchema>;

function getPathDataLength(layer: Layer): number {
  if (layer.type !== 'ornament' || typeof layer.artwork === 'string') return 0;
  return layer.artwork.paths.reduce((length, { d }) => length + d.length, 0);
}

function checkLayers(
  { format, layers }: { format: TemplateFormat; layers: Layer[] },
  context: z.RefinementCtx,
): void {
  const addIssue = (path: (string | number)[], message: string): void =>
    context.addIssue({ code: 'custom', path: ['layers', ...path], message });
  const countLayers = (type: Layer['type']): number =>
    layers.filter((layer) => layer.type === type).length;

  if (countLayers('slot') > LAYOUT_MAX_SLOT_COUNT)
    addIssue([], `layers must contain at most ${LAYOUT_MAX_SLOT_COUNT} slots`);
  if (countLayers('image') > LAYOUT_MAX_IMAGE_COUNT)
    addIssue([], `layers must contain at most ${LAYOUT_MAX_IMAGE_COUNT} images`);
  if (
    layers.reduce((sum, layer) => sum + getPathDataLength(layer), 0) > LAYOUT_MAX_PATH_DATA_LENGTH
  )
    addIssue([], `path data must total at most ${LAYOUT_MAX_PATH_DATA_LENGTH} characters`);

  const { width, height } = CANVAS_DIMENSIONS[format];
  layers.forEach((layer, index) => {
    if (layers.findIndex(({ id }) => id === layer.id) !== index)
      addIssue([index, 'id'], `id must be unique, received ${layer.id} twice`);
    if (layer.type !== 'slot') return;
    if (layer.x < 0 || layer.x + layer.width > width)
      addIssue([index, 'x'], `a slot must lie between x = 0 and x = ${width}`);
    if (layer.y < 0 || layer.y + layer.height > height)
      addIssue([index, 'y'], `a slot must lie between y = 0 and y = ${height}`);
  });
}

export const layoutSchema = z
  .object({
    version: z.literal(LAYOUT_VERSION),
    format: templateFormatSchema,
    background: z.object({
      color: hexColorSchema,
      /** If set, the background fades from `color` at the top to this at the bottom. */
      bottomColor: hexColorSchema.nullable().default(null),
      /** Covers the canvas. */
      imageName: templateImageNameSchema.nullable().default(null),
    }),
    /** Bottom first. */
    layers: z.array(layerSchema).max(LAYOUT_MAX_LAYER_COUNT),
  })
  .superRefine(checkLayers);
export type Layout = z.infer<typeof layoutSchema>;
/** A layout in which fields with defaults may be absent. */
export type LayoutInput = z.input<typeof layoutSchema>;

export function getTemplateSize(format: TemplateFormat): TemplateSize {
  return format === '2x6' ? '2x6' : '4x6';
}

export function getSafeArea(format: TemplateFormat): Frame {
  const { width, height } = CANVAS_DIMENSIONS[format];
  const inset = SAFE_MARGIN;
  return { x: inset, y: inset, width: width - 2 * inset, height: height - 2 * inset };
}

/** Returns each image that the layout uses, once. */
export function getImageNames({ background, layers }: Layout): string[] {
  const layerImageNames = layers.flatMap((layer) =>
    layer.type === 'image' ? [layer.imageName] : [],
  );
  return [
    ...new Set([...(background.imageName ? [background.imageName] : []), ...layerImageNames]),
  ];
}
