import {
  CANVAS_DIMENSIONS,
  type Dimensions,
  type Frame,
  getReadableTextColor,
  type Layer,
  type Layout,
  type OrnamentName,
  ORNAMENTS,
} from '@boothline/domain';

import { templateSwatches } from '../../theme/templateColors';
import { createRandomId } from '../createRandomId';

const SLOT_SIZE = { width: 480, height: 360 };
const TEXT_SIZE = { width: 480, height: 110 };
const TEXT_FONT_SIZE = 80;
const LOGO_MAX_SIDE = 360;
/** An image whose proportions are this close to the print's is taken for an overlay. */
const OVERLAY_RATIO_TOLERANCE = 0.02;
const { gold, pink, teal, yellow } = templateSwatches;
const ORNAMENT_COLORS = [gold, pink, teal, yellow];
const DECORATION_DEFAULTS = { rotation: 0, opacity: 1 };

function createCenteredBase({ format }: Layout, size: Dimensions): Frame & { id: string } {
  const canvas = CANVAS_DIMENSIONS[format];
  const [width, height] = [Math.round(size.width), Math.round(size.height)];
  const x = Math.round((canvas.width - width) / 2);
  return { id: createRandomId(), x, y: Math.round((canvas.height - height) / 2), width, height };
}

/** The new slot has the style of the first one. */
export function createSlotLayer(layout: Layout): Layer {
  const firstSlot = layout.layers.find((layer) => layer.type === 'slot');
  return {
    ...(firstSlot ?? { type: 'slot', shape: 'rectangle', cornerRadius: 0, border: null }),
    ...createCenteredBase(layout, SLOT_SIZE),
  };
}

/** The new text has the font and colour of the first one. */
export function createTextLayer(layout: Layout, text: string): Layer {
  const firstText = layout.layers.find((layer) => layer.type === 'text');
  return {
    ...createCenteredBase(layout, TEXT_SIZE),
    ...DECORATION_DEFAULTS,
    type: 'text',
    text,
    font: firstText?.font ?? 'sansBold',
    fontSize: TEXT_FONT_SIZE,
    color: firstText?.color ?? getReadableTextColor(layout.background.color),
    align: 'center',
    letterSpacing: 0,
  };
}

/** An overlay covers the print. Any other image starts as a logo in its middle. */
export function createImageLayer(layout: Layout, imageName: string, image: Dimensions): Layer {
  const canvas = CANVAS_DIMENSIONS[layout.format];
  const ratio = image.width / image.height;
  const isOverlay = Math.abs((ratio * canvas.height) / canvas.width - 1) < OVERLAY_RATIO_TOLERANCE;
  const logoSize = {
    width: Math.max(10, LOGO_MAX_SIDE * Math.min(1, ratio)),
    height: Math.max(10, LOGO_MAX_SIDE * Math.min(1, 1 / ratio)),
  };
  return {
    ...createCenteredBase(layout, isOverlay ? canvas : logoSize),
    ...DECORATION_DEFAULTS,
    type: 'image',
    imageName,
    fit: isOverlay ? 'cover' : 'contain',
  };
}

export function createOrnamentLayer(layout: Layout, artwork: OrnamentName): Layer {
  const { defaultSize, colorCount } = ORNAMENTS[artwork];
  return {
    ...createCenteredBase(layout, defaultSize),
    ...DECORATION_DEFAULTS,
    type: 'ornament',
    artwork,
    colors: ORNAMENT_COLORS.slice(0, colorCount),
    isMirrored: false,
  };
}
