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

/** A GPS tag's value that can be searched for in a file's bytes. */
export const GPS_MAP_DATUM = 'TEST-DATUM';

export function createGeotaggedImage(): Sharp {
  return createNoiseImage().withExif({
    IFD0: { Model: 'Booth Camera' },
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100', GPSMapDatum: GPS_MAP_DATUM },
  });
}
