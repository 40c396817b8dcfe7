import type { Dimensions, Scene, SceneImage, SceneNode, ScenePath } from '@boothline/domain';

/** Data URLs. A `cover` image is already cropped to its frame. */
export interface EmbeddedImage {
  url: string;
  /** The image's alpha channel, on black. Null for the background, which no mask draws. */
  silhouetteUrl: string | null;
}
export type EmbeddedImages = Map<SceneImage, EmbeddedImage>;

/**
 * Two opaque drawings that together make the overlay. No clip path cuts the slots, because resvg
 * truncates nested groups that extend off the canvas, and each one costs a full-size layer.
 */
export interface OverlaySvgs {
  /** The print with black photos, which equals the overlay's premultiplied colour. */
  colorSvg: string;
  /** White where the photos show through, and black elsewhere. */
  maskSvg: string;
}

const BLACK = '#000000';
const WHITE = '#ffffff';

/** Values are numbers, colours and path data that the layout's schema has checked, never text. */
function createElement(name: string, attributes: object, children = ''): string {
  const attributeList = Object.entries(attributes).map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${attributeList.join('')}>${children}</${name}>`;
}

function createDocument({ width, height }: Dimensions, content: string): string {
  return createElement('svg', { xmlns: 'http://www.w3.org/2000/svg', width, height }, content);
}

function serializePath(path: ScenePath): string {
  const entries = Object.entries(path).map(([key, value]) => [
    key.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
    value,
  ]);
  return createElement('path', Object.fromEntries(entries));
}

function serializeImage(image: SceneImage | null, href: string | null | undefined): string {
  if (!image || !href) return '';
  const { width, height } = image;
  // resvg would wrap a sliced image in a clipped group.
  const preserveAspectRatio = image.preserveAspectRatio.endsWith('slice') ? 'none' : 'xMidYMid';
  return createElement('image', { width, height, preserveAspectRatio, href });
}

function paintBlack(path: ScenePath): ScenePath {
  const getPaint = (color = 'none'): string => (color === 'none' ? color : BLACK);
  return { ...path, fill: getPaint(path.fill), stroke: getPaint(path.stroke) };
}

/**
 * Extends a group's bounds to the canvas's corner without drawing. resvg aborts on a translucent
 * group that lies far outside the canvas.
 */
const BOUNDS_ANCHOR = createElement('rect', { width: 2, height: 2, 'fill-opacity': 0 });

function serializeNode(node: SceneNode, images: EmbeddedImages, isMask: boolean): string {
  const paths = isMask ? node.paths.map(paintBlack) : node.paths;
  const hole = node.slot ? [{ d: node.slot.outline, fill: isMask ? WHITE : BLACK }] : [];
  const embedded = node.image && images.get(node.image);
  const content =
    [...paths, ...hole].map(serializePath).join('') +
    serializeImage(node.image, isMask ? embedded?.silhouetteUrl : embedded?.url);
  const placed = createElement('g', { transform: node.transform }, content);
  return createElement('g', { opacity: node.opacity.toFixed(3) }, BOUNDS_ANCHOR + placed);
}

function serializeBackground(scene: Scene, images: EmbeddedImages): string {
  const { width, height, backgroundColors, backgroundImage } = scene;
  const stops = [backgroundColors.top, backgroundColors.bottom].map((color, offset) =>
    createElement('stop', { offset, 'stop-color': color }),
  );
  return (
    createElement('linearGradient', { id: 'background', x2: 0, y2: 1 }, stops.join('')) +
    createElement('rect', { width, height, fill: 'url(#background)' }) +
    serializeImage(backgroundImage, backgroundImage && images.get(backgroundImage)?.url)
  );
}

/** The print without its photos, which show through transparent slots. */
export function createOverlaySvgs(scene: Scene, images: EmbeddedImages): OverlaySvgs {
  const { width, height, nodes } = scene;
  const serializeNodes = (isMask: boolean): string =>
    nodes.map((node) => serializeNode(node, images, isMask)).join('');
  const maskBackground = createElement('rect', { width, height, fill: BLACK });
  return {
    colorSvg: createDocument(scene, serializeBackground(scene, images) + serializeNodes(false)),
    maskSvg: createDocument(scene, maskBackground + serializeNodes(true)),
  };
}

/** What booth software would put under the overlay. */
export function createSamplePhotosSvg(scene: Scene): string {
  const photos = scene.nodes.map(({ slot, frame }) =>
    slot ? createElement('svg', frame, slot.samplePhoto.map(serializePath).join('')) : '',
  );
  return createDocument(scene, photos.join(''));
}
