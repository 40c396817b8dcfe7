/**
 * The geometry of the editor's gestures. Each function is a worklet, which runs on the phone's UI
 * thread: it calls only worklets defined above it, and reads no imported value.
 */
import type { Dimensions, Frame } from './layout';

export interface Vector {
  x: number;
  y: number;
}

/** A corner's direction from the frame's centre. */
export interface Corner {
  x: -1 | 1;
  y: -1 | 1;
}

/** What a gesture needs to know of a layer. */
export interface DragLayer extends Frame {
  id: string;
  rotation: number;
  minSize: number;
  maxSize: number;
  keepsAspectRatio: boolean;
  /** A confined layer stays wholly on the canvas. Any other keeps its centre there. */
  isConfined: boolean;
}

export interface DragContext {
  canvas: Dimensions;
  safeArea: Frame;
  layers: DragLayer[];
  /** An edge or centre snaps to a line within this many canvas pixels. */
  snapDistance: number;
  /** Half a touch target, in canvas pixels. */
  touchRadius: number;
}

export interface DragTarget {
  layer: DragLayer;
  /** Null for a move. */
  corner: Corner | null;
}

export interface DragResult {
  layerId: string;
  frame: Frame;
  /** The x of the vertical line, and the y of the horizontal line, that the frame snapped to. */
  guides: { x: number | null; y: number | null };
}

type Axis = keyof Vector;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

function rotateVector({ x, y }: Vector, degrees: number): Vector {
  'worklet';
  const angle = (degrees * Math.PI) / 180;
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the frame's centre, start and end along `axis`. */
function getAnchors(frame: Frame, axis: Axis): number[] {
  'worklet';
  const length = axis === 'x' ? frame.width : frame.height;
  return [frame[axis] + length / 2, frame[axis], frame[axis] + length];
}

/** Returns the nearest line of the canvas, the safe area or another layer, and the offset to it. */
function findSnap(
  anchors: number[],
  axis: Axis,
  layerId: string,
  { canvas, safeArea, layers, snapDistance }: DragContext,
): { line: number | null; offset: number } {
  'worklet';
  const others = layers.filter(({ id, rotation }) => id !== layerId && rotation === 0);
  const frames = [{ x: 0, y: 0, ...canvas }, safeArea, ...others];
  let snap: { line: number | null; offset: number } = { line: null, offset: 0 };
  for (const line of frames.flatMap((frame) => getAnchors(frame, axis))) {
    for (const anchor of anchors) {
      const distance = Math.abs(line - anchor);
      // Of lines that are equally near but for rounding, the first is the canvas's centre.
      const isNearest = snap.line === null || distance < Math.abs(snap.offset) - 1e-6;
      if (distance <= snapDistance && isNearest) snap = { line, offset: line - anchor };
    }
  }
  return snap;
}

/** Returns the frame in whole pixels, within the limits of `layer`. */
export function constrainFrame(frame: Frame, layer: DragLayer, canvas: Dimensions): Frame {
  'worklet';
  const { minSize, maxSize, isConfined } = layer;
  const width = clampValue(Math.round(frame.width), minSize, isConfined ? canvas.width : maxSize);
  const height = clampValue(
    Math.round(frame.height),
    minSize,
    isConfined ? canvas.height : maxSize,
  );
  const overhangX = isConfined ? 0 : Math.floor(width / 2);
  const overhangY = isConfined ? 0 : Math.floor(height / 2);
  return {
    x: clampValue(Math.round(frame.x), 0 - overhangX, canvas.width - width + overhangX),
    y: clampValue(Math.round(frame.y), 0 - overhangY, canvas.height - height + overhangY),
    width,
    height,
  };
}

/** Constrains `frame`, and keeps only the guides that it still touches. */
function createResult(
  layer: DragLayer,
  unconstrainedFrame: Frame,
  lines: DragResult['guides'],
  canvas: Dimensions,
): DragResult {
  'worklet';
  const frame = constrainFrame(unconstrainedFrame, layer, canvas);
  const getGuide = (axis: Axis): number | null => {
    const line = lines[axis];
    const isTouched =
      line !== null && getAnchors(frame, axis).some((anchor) => Math.abs(anchor - line) <= 1);
    return isTouched ? line : null;
  };
  return { layerId: layer.id, frame, guides: { x: getGuide('x'), y: getGuide('y') } };
}

function moveLayer(layer: DragLayer, translation: Vector, context: DragContext): DragResult {
  'worklet';
  const moved = { ...layer, x: layer.x + translation.x, y: layer.y + translation.y };
  // The edges of a rotated frame are parallel to no line, so only its centre snaps.
  const getSnapAnchors = (axis: Axis): number[] =>
    getAnchors(moved, axis).filter((_, index) => layer.rotation === 0 || index === 0);
  const snapX = findSnap(getSnapAnchors('x'), 'x', layer.id, context);
  const snapY = findSnap(getSnapAnchors('y'), 'y', layer.id, context);
  const frame = { ...moved, x: moved.x + snapX.offset, y: moved.y + snapY.offset };
  return createResult(layer, frame, { x: snapX.line, y: snapY.line }, context.canvas);
}

/** Moves `corner`. The opposite corner stays where it is. */
function resizeLayer(
  layer: DragLayer,
  corner: Corner,
  translation: Vector,
  context: DragContext,
): DragResult {
  'worklet';
  const delta = rotateVector(translation, -layer.rotation);
  const resizeAxis = (axis: Axis): { length: number; max: number; line: number | null } => {
    const side = axis === 'x' ? 'width' : 'height';
    const fixedEdge = layer[axis] + (corner[axis] === 1 ? 0 : layer[side]);
    const length = layer[side] + corner[axis] * delta[axis];
    const anchors = layer.rotation === 0 ? [fixedEdge + corner[axis] * length] : [];
    const { line, offset } = findSnap(anchors, axis, layer.id, context);
    const distanceToEdge = corner[axis] === 1 ? context.canvas[side] - fixedEdge : fixedEdge;
    const max = layer.isConfined ? distanceToEdge : layer.maxSize;
    return { length: clampValue(length + corner[axis] * offset, layer.minSize, max), max, line };
  };
  const horizontal = resizeAxis('x');
  const vertical = resizeAxis('y');

  let width = horizontal.length;
  let height = vertical.length;
  if (layer.keepsAspectRatio) {
    const scale = clampValue(
      layer.width >= layer.height ? width / layer.width : height / layer.height,
      layer.minSize / Math.min(layer.width, layer.height),
      Math.min(horizontal.max / layer.width, vertical.max / layer.height),
    );
    width = layer.width * scale;
    height = layer.height * scale;
  }
  width = Math.round(width);
  height = Math.round(height);

  const growth = { x: (width - layer.width) / 2, y: (height - layer.height) / 2 };
  const shift = rotateVector({ x: corner.x * growth.x, y: corner.y * growth.y }, layer.rotation);
  const frame = { x: layer.x + shift.x - growth.x, y: layer.y + shift.y - growth.y, width, height };
  return createResult(layer, frame, { x: horizontal.line, y: vertical.line }, context.canvas);
}

/** Returns where a drag by `translation`, in canvas pixels, puts the target. */
export function dragLayer(
  { layer, corner }: DragTarget,
  translation: Vector,
  context: DragContext,
): DragResult {
  'worklet';
  return corner
    ? resizeLayer(layer, corner, translation, context)
    : moveLayer(layer, translation, context);
}

/** Returns `point` relative to the layer's centre, along the layer's own axes. */
function toLayerSpace(point: Vector, layer: DragLayer): Vector {
  'worklet';
  const x = point.x - layer.x - layer.width / 2;
  const y = point.y - layer.y - layer.height / 2;
  return rotateVector({ x, y }, -layer.rotation);
}

function containsPoint(layer: DragLayer, point: Vector, minRadius: number): boolean {
  'worklet';
  const { x, y } = toLayerSpace(point, layer);
  return (
    Math.abs(x) <= Math.max(layer.width / 2, minRadius) &&
    Math.abs(y) <= Math.max(layer.height / 2, minRadius)
  );
}

/** Returns the smallest layer at `point`, so that a border or overlay hides nothing from a tap. */
export function findLayerAt(point: Vector, { layers, touchRadius }: DragContext): DragLayer | null {
  'worklet';
  let smallest: DragLayer | null = null;
  for (const layer of layers) {
    const isSmaller = !smallest || layer.width * layer.height <= smallest.width * smallest.height;
    if (isSmaller && containsPoint(layer, point, touchRadius / 4)) smallest = layer;
  }
  return smallest;
}

/** Returns what a drag from `point` changes. The selected layer and its corners come first. */
export function findDragTarget(
  point: Vector,
  selectedId: string | null,
  context: DragContext,
): DragTarget | null {
  'worklet';
  const selected = context.layers.find(({ id }) => id === selectedId);
  if (selected) {
    const { x, y } = toLayerSpace(point, selected);
    const cornerDistance = Math.hypot(
      Math.abs(x) - selected.width / 2,
      Math.abs(y) - selected.height / 2,
    );
    // On a layer smaller than a fingertip, the middle still moves it.
    if (cornerDistance <= context.touchRadius && cornerDistance < Math.hypot(x, y))
      return { layer: selected, corner: { x: x < 0 ? -1 : 1, y: y < 0 ? -1 : 1 } };
    if (containsPoint(selected, point, context.touchRadius))
      return { layer: selected, corner: null };
  }
  const layer = findLayerAt(point, context);
  return layer && { layer, corner: null };
}
