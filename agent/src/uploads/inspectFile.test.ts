import { truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PHOTO_MAX_BYTES } from '@boothline/domain';
import { expect, test } from 'vitest';

import { createNoiseImage, createTestJpeg } from '../../../dev/testing/testMedia';
import { hashBytes } from '../testing/fakeAlbum';
import { createTemporaryDirectory } from '../testing/temporaryFiles';
import { inspectFile } from './inspectFile';

async function inspectBytes(fileName: string, bytes: Buffer, byteCount = bytes.length) {
  const filePath = path.join(await createTemporaryDirectory(), fileName);
  await writeFile(filePath, bytes);
  await truncate(filePath, byteCount);
  return inspectFile({ filePath, byteCount });
}

test.each(['jpeg', 'png', 'gif'] as const)(
  'accepts a %s only when it is complete',
  async (format) => {
    const bytes = await createNoiseImage().toFormat(format).toBuffer();
    expect(await inspectBytes(`a.${format}`, bytes)).toEqual({ sha256: hashBytes(bytes) });
    for (const byteCount of [0, 2, 30, 1000, bytes.length - 1]) {
      expect(await inspectBytes(`a.${format}`, bytes, byteCount)).toEqual({ refusal: 'truncated' });
    }
  },
);

test('accepts data after the end of a JPEG', async () => {
  const bytes = Buffer.concat([await createTestJpeg(), Buffer.alloc(200_000, 1)]);
  expect(await inspectBytes('a.jpg', bytes)).toEqual({ sha256: hashBytes(bytes) });
});

test('accepts zero padding after the end of a GIF', async () => {
  const bytes = Buffer.concat([await createNoiseImage().gif().toBuffer(), Buffer.alloc(500)]);
  expect(await inspectBytes('a.gif', bytes)).toEqual({ sha256: hashBytes(bytes) });
});

test('does not take the end of an embedded thumbnail for the end of a JPEG', async () => {
  const jpeg = await createTestJpeg();
  const bytes = Buffer.concat([Buffer.from('ffd8ffe10006ffd8ffd9', 'hex'), jpeg.subarray(2, -50)]);
  expect(await inspectBytes('a.jpg', bytes)).toEqual({ refusal: 'truncated' });
});

test('refuses a PNG named .jpg', async () => {
  const bytes = await createNoiseImage().png().toBuffer();
  expect(await inspectBytes('a.jpg', bytes)).toEqual({ refusal: 'mislabelled' });
});

test('accepts a photo at the size limit and refuses one byte more', async () => {
  const bytes = await createTestJpeg();
  expect(await inspectBytes('a.jpg', bytes, PHOTO_MAX_BYTES)).toHaveProperty('sha256');
  expect(await inspectBytes('a.jpg', bytes, PHOTO_MAX_BYTES + 1)).toEqual({ refusal: 'tooLarge' });
});

test('refuses a header of more than 100 megapixels', async () => {
  const bytes = await createNoiseImage().png().toBuffer();
  bytes.writeUInt32BE(10_001, 16);
  bytes.writeUInt32BE(10_000, 20);
  expect(await inspectBytes('a.png', bytes)).toEqual({ refusal: 'tooManyPixels' });
});
