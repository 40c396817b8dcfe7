import {
  CANVAS_DIMENSIONS,
  compareSlots,
  constrainFrame,
  type DragLayer,
  FONT_SIZE_MAX,
  FONT_SIZE_MIN,
  type Frame,
  getSafeArea,
  getSlotArrangement,
  hasSameSlots,
  type Layer,
  LAYER_MAX_SIZE,
  LAYER_MIN_SIZE,
  type Layout,
  SLOT_MIN_SIZE,
  STANDARD_SLOT_LAYOUTS,
  type StandardSlotLayout,
} from '@boothline/domain';

import { createRandomId } from '../createRandomId';

const DUPLICATE_OFFSET = 30;
const FIXED_RATIO_ORNAMENTS = ['heart', 'star', 'flower'];

export function getPhotoIndex({ layers }: Layout, layer: Layer): number {
  const slots: Layer[] = layers.filter(({ type }) => type === 'slot').sort(compareSlots);
  return slots.indexOf(layer);
}

function keepsAspectRatio(layer: Layer): boolean {
  if (layer.type === 'slot') return false;
  if (layer.type !== 'ornament') return true;
  return typeof layer.artwork !== 'string' || FIXED_RATIO_ORNAMENTS.includes(layer.artwork);
}

export function toDragLayer(layer: Layer): DragLayer {
  const { id, x, y, width, height } = layer;
  const isSlot = layer.type === 'slot';
  return {
    ...{ id, x, y, width, height },
    rotation: isSlot ? 0 : layer.rotation,
    minSize: isSlot ? SLOT_MIN_SIZE : LAYER_MIN_SIZE,
    maxSize: LAYER_MAX_SIZE,
    keepsAspectRatio: keepsAspectRatio(layer),
    isConfined: isSlot,
  };
}

/** Returns `layer` with `frame`, as near as its limits allow. */
export function setFrame({ format }: Layout, layer: Layer, frame: Frame): Layer {
  return { ...layer, ...constrainFrame(frame, toDragLayer(layer), CANVAS_DIMENSIONS[format]) };
}

/** Like `setFrame`, and text grows or shrinks with its frame. */
export function scaleToFrame(layout: Layout, layer: Layer, frame: Frame): Layer {
  const framed = setFrame(layout, layer, frame);
  if (framed.type !== 'text') return framed;
  const scale = Math.min(framed.width / layer.width, framed.height / layer.height);
  const fontSize = Math.max(FONT_SIZE_MIN, Math.min(FONT_SIZE_MAX, framed.fontSize * scale));
  return { ...framed, fontSize };
}

export function replaceLayer(layout: Layout, layer: Layer): Layout {
  return {
    ...layout,
    layers: layout.layers.map((other) => (other.id === layer.id ? layer : other)),
  };
}

export function removeLayer(layout: Layout, layerId: string): Layout {
  return { ...layout, layers: layout.layers.filter(({ id }) => id !== layerId) };
}

export function createLayerCopy(layout: Layout, layer: Layer): Layer {
  const frame = { ...layer, x: layer.x + DUPLICATE_OFFSET, y: layer.y + DUPLICATE_OFFSET };
  return { ...setFrame(layout, layer, frame), id: createRandomId() };
}

/** Moves the layer one position towards the top (1) or the bottom (-1). */
export function reorderLayer(layout: Layout, layer: Layer, direction: 1 | -1): Layout {
  const index = Math.max(0, layout.layers.indexOf(layer) + direction);
  const { layers } = removeLayer(layout, layer.id);
  return { ...layout, layers: [...layers.slice(0, index), layer, ...layers.slice(index)] };
}

function containsFrame(outer: Frame, inner: Frame, tolerance = 0): boolean {
  return (
    inner.x >= outer.x - tolerance &&
    inner.y >= outer.y - tolerance &&
    inner.x + inner.width <= outer.x + outer.width + tolerance &&
    inner.y + inner.height <= outer.y + outer.height + tolerance
  );
}

/** Other layers may run to the edge on purpose. */
export function isTextOutsideMargin({ format }: Layout, layer: Layer): boolean {
  return layer.type === 'text' && !containsFrame(getSafeArea(format), layer);
}

export function findStandardSlotLayout(layout: Layout): StandardSlotLayout | undefined {
  const arrangement = getSlotArrangement(layout);
  return STANDARD_SLOT_LAYOUTS.find((standard) => hasSameSlots(standard, arrangement));
}

/** Moves `layer` from one area to the same relative position in another. */
function mapFrame(layer: Layer, source: Frame, target: Frame): Frame {
  const [scaleX, scaleY] = [target.width / source.width, target.height / source.height];
  const isUniform = keepsAspectRatio(layer) && layer.type !== 'text';
  const width = layer.width * (isUniform ? Math.min(scaleX, scaleY) : scaleX);
  const height = layer.height * (isUniform ? Math.min(scaleX, scaleY) : scaleY);
  return {
    x: target.x + (layer.x + layer.width / 2 - source.x) * scaleX - width / 2,
    y: target.y + (layer.y + layer.height / 2 - source.y) * scaleY - height / 2,
    width,
    height,
  };
}

/** Replaces the slots, which keep their style, and carries the caption to its new area. */
export function applySlotLayout(layout: Layout, standard: StandardSlotLayout): Layout {
  const result = { ...layout, format: standard.format };
  const source = { x: 0, y: 0, ...CANVAS_DIMENSIONS[layout.format] };
  const target = { x: 0, y: 0, ...CANVAS_DIMENSIONS[standard.format] };
  const captionArea = findStandardSlotLayout(layout)?.captionArea;

  function getNewFrame(layer: Layer): Frame {
    if (captionArea && containsFrame(captionArea, layer, DUPLICATE_OFFSET))
      return mapFrame(layer, captionArea, standard.captionArea);
    // A border or overlay keeps its distance from the edges.
    if (!containsFrame(layer, getSafeArea(layout.format))) return mapFrame(layer, source, target);
    const width = layer.width + target.width - source.width;
    return { ...layer, width, height: layer.height + target.height - source.height };
  }

  const firstSlot = layout.layers.find((layer) => layer.type === 'slot');
  const slots = standard.slots.map((frame): Layer => ({
    ...(firstSlot ?? { type: 'slot', shape: 'rectangle', cornerRadius: 0, border: null }),
    ...frame,
    id: createRandomId(),
  }));
  const others = layout.layers
    .filter(({ type }) => type !== 'slot')
    .map((layer) => setFrame(result, layer, getNewFrame(layer)));
  const index = firstSlot ? layout.layers.indexOf(firstSlot) : 0;
  return { ...result, layers: [...others.slice(0, index), ...slots, ...others.slice(index)] };
}
