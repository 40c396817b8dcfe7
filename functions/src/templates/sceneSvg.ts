import {
  type Dimensions,
  drawRectangle,
  type Scene,
  type SceneImage,
  type SceneNode,
  type ScenePath,
} from '@boothline/domain';

/** The data URL of each of a scene's images. */
export type ImageUrls = Map<SceneImage, string>;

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

function serializeImage(image: SceneImage | null, imageUrls: ImageUrls): string {
  if (!image) return '';
  const { width, height, preserveAspectRatio } = image;
  return createElement('image', { width, height, preserveAspectRatio, href: imageUrls.get(image) });
}

/**
 * Extends a group's bounds to the canvas's corner without drawing. resvg aborts on a translucent or
 * clipped group that lies far outside the canvas.
 */
const BOUNDS_ANCHOR = createElement('rect', { width: 2, height: 2, 'fill-opacity': 0 });

function serializeNode(node: SceneNode, imageUrls: ImageUrls): string {
  const content = node.paths.map(serializePath).join('') + serializeImage(node.image, imageUrls);
  const placed = createElement('g', { transform: node.transform }, content);
  return createElement('g', { opacity: node.opacity.toFixed(3) }, BOUNDS_ANCHOR + placed);
}

/** Returns `content` with the slot's outline cut out of it. */
function cutSlot(content: string, scene: Scene, { frame, transform, slot }: SceneNode): string {
  if (!slot) return content;
  const id = `slot${slot.photoIndex}`;
  const canvas = drawRectangle(
    [-frame.x - 1, -frame.y - 1],
    [scene.width - frame.x + 1, scene.height - frame.y + 1],
  );
  const path = createElement('path', {
    d: canvas + slot.outline,
    transform,
    'clip-rule': 'evenodd',
  });
  const clipPath = createElement('clipPath', { id }, path);
  return clipPath + createElement('g', { 'clip-path': `url(#${id})` }, content);
}

function serializeBackground(scene: Scene, imageUrls: ImageUrls): string {
  const { width, height, backgroundColors, backgroundImage } = scene;
  const stops = [backgroundColors.top, backgroundColors.bottom].map((color, offset) =>
    createElement('stop', { offset, 'stop-color': color }),
  );
  return (
    createElement('linearGradient', { id: 'background', x2: 0, y2: 1 }, stops.join('')) +
    createElement('rect', { width, height, fill: 'url(#background)' }) +
    serializeImage(backgroundImage, imageUrls)
  );
}

/** The print without its photos, which show through transparent slots. */
export function createOverlaySvg(scene: Scene, imageUrls: ImageUrls): string {
  const content = scene.nodes.reduce(
    (below, node) => cutSlot(below + serializeNode(node, imageUrls), scene, node),
    serializeBackground(scene, imageUrls),
  );
  return createDocument(scene, content);
}

/** What booth software would put under the overlay. */
export function createSamplePhotosSvg(scene: Scene): string {
  const photos = scene.nodes.map(({ slot, frame }) =>
    slot ? createElement('svg', frame, slot.samplePhoto.map(serializePath).join('')) : '',
  );
  return createDocument(scene, photos.join(''));
}
