import { z } from 'zod';

export const IMAGE_MAX_BYTES = 5 * 1024 * 1024;
/** The app scales an image down until its longer side is at most this many pixels. */
export const IMAGE_MAX_DIMENSION = 2160;
export const IMAGE_CONTENT_TYPE = 'image/jpeg';

/** Only the owner uploads a `lock` image. */
export const imagePurposeSchema = z.enum(['lock', 'message']);
export type ImagePurpose = z.infer<typeof imagePurposeSchema>;

export function getImageKey(orgId: string, purpose: ImagePurpose, imageId: string): string {
  return `organizations/${orgId}/${purpose}/${imageId}.jpg`;
}

export const imageKeySchema = z
  .string()
  .regex(/^organizations\/[\w-]{1,128}\/(lock|message)\/[\w-]{1,128}\.jpg$/);

/** A PUT to `url` with exactly these headers and the declared number of bytes stores the object. */
export interface SignedUpload {
  url: string;
  headers: Record<string, string>;
}
