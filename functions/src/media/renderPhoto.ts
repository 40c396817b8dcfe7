import { PHOTO_MAX_PIXELS, type PhotoContentType } from '@boothline/domain';
import sharp, { type Metadata, type ResizeOptions } from 'sharp';

import { hasImageEnd, hasImageSignature } from './imageStructure';
import { RefusalError } from './refusalError';

/** The length of the longer edge, in pixels. */
export const THUMBNAIL_SIZE = 480;
export const PREVIEW_SIZE = 1920;
const ANIMATION_PREVIEW_SIZE = 720;
/** Of all frames together. */
const ANIMATION_MAX_PIXELS = 5 * PHOTO_MAX_PIXELS;
const INPUT_OPTIONS = { failOn: 'truncated', limitInputPixels: false, autoOrient: true } as const;

export interface RenderedPhoto {
  /** After the EXIF orientation is applied. */
  width: number;
  height: number;
  /** A JPEG. */
  thumbnail: Buffer;
  preview: Buffer;
  previewContentType: string;
}

function fitInside(size: number): ResizeOptions {
  return { width: size, height: size, fit: 'inside', withoutEnlargement: true };
}

/** libvips has no error codes. A lack of memory says nothing about the file, so it is retried. */
function refuseAsTruncated(cause: Error): never {
  if (/memory|alloc/i.test(cause.message)) throw cause;
  throw new RefusalError('truncated', { cause });
}

function hasTooManyPixels({ width, height, pages = 1 }: Metadata): boolean {
  return width * height > PHOTO_MAX_PIXELS || width * height * pages > ANIMATION_MAX_PIXELS;
}

function renderAnimation(gif: Buffer): Promise<Buffer> {
  return sharp(gif, { ...INPUT_OPTIONS, animated: true })
    .resize(fitInside(ANIMATION_PREVIEW_SIZE))
    .webp({ effort: 0 })
    .toBuffer();
}

/** Throws `RefusalError` unless `bytes` is a complete image of `contentType` within the limits. */
export async function renderPhoto(
  bytes: Buffer,
  contentType: PhotoContentType,
): Promise<RenderedPhoto> {
  if (!hasImageSignature(bytes, contentType)) throw new RefusalError('mislabelled');
  if (!hasImageEnd(bytes, contentType)) throw new RefusalError('truncated');
  const metadata = await sharp(bytes, INPUT_OPTIONS).metadata().catch(refuseAsTruncated);
  if (hasTooManyPixels(metadata)) throw new RefusalError('tooManyPixels');

  // The original is decoded once, for both sizes.
  const { data, info } = await sharp(bytes, INPUT_OPTIONS)
    .resize(fitInside(PREVIEW_SIZE))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsTruncated);
  const renderStill = (size: number): Promise<Buffer> =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
      .resize(fitInside(size))
      .jpeg({ quality: 82 })
      .toBuffer();

  const isGif = contentType === 'image/gif';
  const [thumbnail, preview] = await Promise.all([
    renderStill(THUMBNAIL_SIZE),
    isGif ? renderAnimation(bytes).catch(refuseAsTruncated) : renderStill(PREVIEW_SIZE),
  ]);
  const previewContentType = isGif ? 'image/webp' : 'image/jpeg';
  return { ...metadata.autoOrient, thumbnail, preview, previewContentType };
}
