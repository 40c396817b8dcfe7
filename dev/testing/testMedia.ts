import { randomBytes } from 'node:crypto';

import sharp, { type Sharp } from 'sharp';

export { readSampleClip } from '../seed/sampleClips';

/** Returns an image of random pixels, so that each one has another hash. */
export function createNoiseImage(width = 60, height = 40): Sharp {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
}

export function createTestJpeg(width?: number, height?: number): Promise<Buffer> {
  return createNoiseImage(width, height).jpeg().toBuffer();
}
