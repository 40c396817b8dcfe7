import { IMAGE_MAX_DIMENSION, type Scene, type SceneImage } from '@boothline/domain';
import sharp from 'sharp';

import { CallableError } from '../requests/errors';
import type { ImageUrls } from './sceneSvg';

export const IMAGE_MAX_PIXEL_COUNT = 16_000_000;
const SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];

/** Returns null if the image does not exist. */
export type ReadImage = (imageName: string) => Promise<Uint8Array | null>;

/** Returns the image upright, in sRGB, and no larger than it is drawn. */
async function createDataUrl(bytes: Uint8Array, image: SceneImage): Promise<string> {
  // sharp would also parse an SVG or any other format, whatever the file's name.
  if (!SIGNATURES.some((signature) => signature.equals(bytes.subarray(0, signature.length)))) {
    throw new Error('The file has no JPEG or PNG signature');
  }
  const decoder = sharp(bytes, { limitInputPixels: IMAGE_MAX_PIXEL_COUNT, failOn: 'error' });
  const { hasAlpha, autoOrient: source } = await decoder.metadata();
  const isCover = image.preserveAspectRatio === 'xMidYMid slice';
  const ratios = [image.width / source.width, image.height / source.height];
  const scale = Math.min(
    isCover ? Math.max(...ratios) : Math.min(...ratios),
    IMAGE_MAX_DIMENSION / Math.max(source.width, source.height),
    1,
  );
  const resized = decoder.autoOrient().resize({ width: Math.ceil(source.width * scale) });
  const encoder = hasAlpha
    ? resized.png({ compressionLevel: 1 })
    : resized.jpeg({ quality: 97, chromaSubsampling: '4:4:4' });
  const data = await encoder.toBuffer();
  return `data:image/${hasAlpha ? 'png' : 'jpeg'};base64,${data.toString('base64')}`;
}

async function loadImage(image: SceneImage, field: string, readImage: ReadImage): Promise<string> {
  const bytes = await readImage(image.imageName);
  if (!bytes) {
    const message = `${field} must name an uploaded image, received ${image.imageName}`;
    throw new CallableError('templateImageMissing', message, { field });
  }
  return createDataUrl(bytes, image).catch((error: unknown) => {
    const message = `${field} must be a JPEG or PNG of at most ${IMAGE_MAX_PIXEL_COUNT} pixels: ${error}`;
    throw new CallableError('templateImageInvalid', message, { field });
  });
}

/** Embeds every image, so that the SVG refers to no file and no URL. */
export async function loadSceneImages(scene: Scene, readImage: ReadImage): Promise<ImageUrls> {
  const uses = [
    { image: scene.backgroundImage, field: 'layout.background.imageName' },
    ...scene.nodes.map(({ image }, index) => ({
      image,
      field: `layout.layers.${index}.imageName`,
    })),
  ];
  const imageUrls: ImageUrls = new Map();
  // One at a time, which bounds the memory of decoded pixels.
  for (const { image, field } of uses) {
    if (image) imageUrls.set(image, await loadImage(image, field, readImage));
  }
  return imageUrls;
}
