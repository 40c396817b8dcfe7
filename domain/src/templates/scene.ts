import {
  CANVAS_DIMENSIONS,
  type Dimensions,
  type Frame,
  type Layer,
  type Layout,
  type OrnamentLayer,
  type SlotLayer,
} from './layout';
import { ORNAMENTS } from './ornaments';
import { drawRoundedRectangle, type Point } from './pathData';
import { drawSamplePhoto } from './samplePhoto';
import { compareSlots } from './slots';
import { createTextOutline } from './textOutline';

/** The attributes of an SVG path, named as react-native-svg's `Path` takes them. */
export interface ScenePath {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  strokeLinecap?: 'round';
  strokeLinejoin?: 'round';
  transform?: string;
}

export interface SceneImage extends Dimensions {
  imageName: string;
  preserveAspectRatio: 'xMidYMid meet' | 'xMidYMid slice';
}

export interface SceneSlot {
  /** From 0, in reading order. */
  photoIndex: number;
  /** Path data of the hole. */
  outline: string;
  /** Drawn clipped to `outline`, where a print has the photo. */
  samplePhoto: ScenePath[];
}

/** One layer. Draw `paths`, `image` and `slot` in that order, with the frame's corner at (0, 0). */
export interface SceneNode {
  layerId: string;
  frame: Frame;
  /** Moves and rotates the node into place on the canvas. */
  transform: string;
  opacity: number;
  paths: ScenePath[];
  image: SceneImage | null;
  slot: SceneSlot | null;
}

/** Everything that the editor and the server draw. Neither computes geometry of its own. */
export interface Scene extends Dimensions {
  /** The stops of a vertical gradient. They are equal for a plain colour. */
  backgroundColors: { top: string; bottom: string };
  backgroundImage: SceneImage | null;
  /** Bottom first. */
  nodes: SceneNode[];
}

/** Returns the slot's shape, enlarged by `outset` on every side. */
function drawSlotOutline(
  { width, height, shape, cornerRadius }: SlotLayer,
  outset: number,
): string {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  const corner: Point = radius > 0 ? [radius + outset, radius + outset] : [0, 0];
  const oval: Point = [width / 2 + outset, height / 2 + outset];
  const arch: Point = [oval[0], Math.min(...oval)];
  return drawRoundedRectangle(
    [-outset, -outset],
    [width + outset, height + outset],
    { rectangle: corner, oval, arch }[shape],
    shape === 'oval' ? oval : corner,
  );
}

function drawOrnament({ artwork, colors, isMirrored, width, height }: OrnamentLayer): ScenePath[] {
  const source =
    typeof artwork === 'string'
      ? { width, height, paths: ORNAMENTS[artwork].draw({ width, height }) }
      : artwork;
  const scaleX = ((isMirrored ? -width : width) / source.width).toFixed(5);
  const scaleY = (height / source.height).toFixed(5);
  const getColor = (index?: number): string =>
    (index !== undefined && colors[index % colors.length]) || 'none';
  return source.paths.map(({ d, fill, stroke, strokeWidth = 1, opacity = 1 }) => ({
    d,
    fill: getColor(fill),
    fillOpacity: opacity,
    stroke: getColor(stroke),
    strokeOpacity: opacity,
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    transform: `translate(${isMirrored ? width : 0} 0) scale(${scaleX} ${scaleY})`,
  }));
}

function drawPaths(layer: Layer): ScenePath[] {
  switch (layer.type) {
    case 'slot':
      return layer.border
        ? [{ d: drawSlotOutline(layer, layer.border.width), fill: layer.border.color }]
        : [];
    case 'text': {
      const { d, transform } = createTextOutline(layer);
      return [{ d, transform, fill: layer.color }];
    }
    case 'ornament':
      return drawOrnament(layer);
    case 'image':
      return [];
  }
}

function createSceneImage(
  imageName: string,
  { width, height }: Dimensions,
  fit: 'contain' | 'cover',
): SceneImage {
  const preserveAspectRatio = fit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet';
  return { imageName, width, height, preserveAspectRatio };
}

/** `photoIndex` matters only for a slot. */
export function createSceneNode(layer: Layer, photoIndex = 0): SceneNode {
  const { x, y, width, height } = layer;
  const { rotation, opacity } = layer.type === 'slot' ? { rotation: 0, opacity: 1 } : layer;
  return {
    layerId: layer.id,
    frame: { x, y, width, height },
    transform: `translate(${x} ${y}) rotate(${rotation.toFixed(2)} ${width / 2} ${height / 2})`,
    opacity,
    paths: drawPaths(layer).filter(({ d }) => d !== ''),
    image: layer.type === 'image' ? createSceneImage(layer.imageName, layer, layer.fit) : null,
    slot:
      layer.type === 'slot'
        ? {
            photoIndex,
            outline: drawSlotOutline(layer, 0),
            samplePhoto: drawSamplePhoto(layer, photoIndex),
          }
        : null,
  };
}

export function createScene({ format, background, layers }: Layout): Scene {
  const canvas = CANVAS_DIMENSIONS[format];
  const slots: Layer[] = layers.filter((layer) => layer.type === 'slot').sort(compareSlots);
  return {
    ...canvas,
    backgroundColors: { top: background.color, bottom: background.bottomColor ?? background.color },
    backgroundImage: background.imageName
      ? createSceneImage(background.imageName, canvas, 'cover')
      : null,
    nodes: layers.map((layer) => createSceneNode(layer, slots.indexOf(layer))),
  };
}
