import {
  type Dimensions,
  IMAGE_MAX_DIMENSION,
  type Scene,
  type SceneImage,
} from '@boothline/domain';
import sharp from 'sharp';

import { CallableError } from '../requests/errors';
import type { EmbeddedImage, EmbeddedImages } from './sceneSvg';

export const IMAGE_MAX_PIXEL_COUNT = 16_000_000;
const SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];

/** Returns null if the image does not exist. */
export type ReadImage = (imageName: string) => Promise<Uint8Array | null>;

/** Returns the largest centred region of `source` that has the proportions of `frame`. */
function getCoverRegion(
  source: Dimensions,
  frame: Dimensions,
): Dimensions & { left: number; top: number } {
  const scale = Math.min(source.width / frame.width, source.height / frame.height);
  const width = Math.max(1, Math.round(frame.width * scale));
  const height = Math.max(1, Math.round(frame.height * scale));
  const left = Math.floor((source.width - width) / 2);
  return { left, top: Math.floor((source.height - height) / 2), width, height };
}

async function createDataUrl(image: ReturnType<typeof sharp>, hasAlpha: boolean): Promise<string> {
  const encoder = hasAlpha
    ? image.png({ compressionLevel: 1 })
    : image.jpeg({ quality: 97, chromaSubsampling: '4:4:4', optimiseCoding: false });
  const data = await encoder.toBuffer();
  return `data:image/${hasAlpha ? 'png' : 'jpeg'};base64,${data.toString('base64')}`;
}

/** Returns the image upright, in sRGB, and at the size at which it is drawn. */
async function embedImage(
  bytes: Uint8Array,
  image: SceneImage,
  needsSilhouette: boolean,
): Promise<EmbeddedImage> {
  // sharp would also parse an SVG or any other format, whatever the file's name.
  if (!SIGNATURES.some((signature) => signature.equals(bytes.subarray(0, signature.length)))) {
    throw new Error('The file has no JPEG or PNG signature');
  }
  const decoder = sharp(bytes, { limitInputPixels: IMAGE_MAX_PIXEL_COUNT, failOn: 'error' });
  const { hasAlpha, autoOrient: source } = await decoder.metadata();
  const isCover = image.preserveAspectRatio === 'xMidYMid slice';
  const upright = decoder.autoOrient();
  const cropped = isCover ? upright.extract(getCoverRegion(source, image)) : upright;
  const scale = Math.min(1, IMAGE_MAX_DIMENSION / Math.max(image.width, image.height));
  const resized = cropped.resize({
    width: Math.ceil(image.width * scale),
    height: Math.ceil(image.height * scale),
    fit: isCover ? 'fill' : 'inside',
  });
  const [url, silhouetteUrl] = await Promise.all([
    createDataUrl(resized.clone(), hasAlpha),
    needsSilhouette ? createDataUrl(resized.clone().linear(0, 0), hasAlpha) : null,
  ]);
  return { url, silhouetteUrl };
}

/** Embeds every image, so that the SVG refers to no file and no URL. */
export async function loadSceneImages(scene: Scene, readImage: ReadImage): Promise<EmbeddedImages> {
  async function loadImage(image: SceneImage, field: string): Promise<EmbeddedImage> {
    const bytes = await readImage(image.imageName);
    if (!bytes) {
      const message = `${field} must name an uploaded image, received ${image.imageName}`;
      throw new CallableError('templateImageMissing', message, { field });
    }
    return embedImage(bytes, image, image !== scene.backgroundImage).catch((error: unknown) => {
      const message = `${field} must be a JPEG or PNG of at most ${IMAGE_MAX_PIXEL_COUNT} pixels: ${error}`;
      throw new CallableError('templateImageInvalid', message, { field });
    });
  }

  const uses = [
    { image: scene.backgroundImage, field: 'layout.background.imageName' },
    ...scene.nodes.map(({ image }, index) => ({
      image,
      field: `layout.layers.${index}.imageName`,
    })),
  ];
  const images: EmbeddedImages = new Map();
  // One at a time, which bounds the memory of decoded pixels.
  for (const { image, field } of uses) {
    if (image) images.set(image, await loadImage(image, field));
  }
  return images;
}
