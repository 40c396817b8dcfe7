import { crc32 } from 'node:zlib';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createNoiseImage, createTestJpeg } from '../../../dev/testing/testMedia';
import { PREVIEW_SIZE, renderPhoto, THUMBNAIL_SIZE } from './renderPhoto';

const createColorImage = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });

async function createAnimatedGif() {
  const frames = await Promise.all([1, 2, 3].map(() => createNoiseImage().png().toBuffer()));
  return sharp(frames, { join: { animated: true } })
    .gif()
    .toBuffer();
}

async function findWhiteCorner(image) {
  const { data, info } = await sharp(image).greyscale().raw().toBuffer({ resolveWithObject: true });
  const [right, bottom] = [info.width - 1, (info.height - 1) * info.width];
  const corners = { topLeft: 0, topRight: right, bottomLeft: bottom, bottomRight: bottom + right };
  return Object.keys(corners).filter((name) => data[corners[name]] > 200);
}

test.each([
  [1, 'topLeft', 60, 40],
  [3, 'bottomRight', 60, 40],
  [6, 'topRight', 40, 60],
  [8, 'bottomLeft', 40, 60],
])(
  'EXIF orientation %i moves the first pixel to %s',
  async (orientation, corner, width, height) => {
    const input = await createColorImage(16, 16, 'white').png().toBuffer();
    const jpeg = await createColorImage(60, 40, 'black')
      .composite([{ input, top: 0, left: 0 }])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const photo = await renderPhoto(jpeg, 'image/jpeg');

    expect(photo).toMatchObject({ width, height });
    expect(await findWhiteCorner(photo.thumbnail)).toEqual([corner]);
    expect(await findWhiteCorner(photo.preview)).toEqual([corner]);
  },
);

test('scales the thumbnail and the preview down', async () => {
  const photo = await renderPhoto(await createTestJpeg(2400, 100), 'image/jpeg');

  expect((await sharp(photo.thumbnail).metadata()).width).toBe(THUMBNAIL_SIZE);
  expect((await sharp(photo.preview).metadata()).width).toBe(PREVIEW_SIZE);
});

test.each([
  ['transparent', () => createColorImage(8, 8, '#00000000')],
  ['16-bit greyscale', () => createColorImage(8, 8, 'white').toColourspace('grey16')],
])('renders a %s PNG as white', async (_name, createImage) => {
  const { thumbnail } = await renderPhoto(await createImage().png().toBuffer(), 'image/png');

  expect(await findWhiteCorner(thumbnail)).toHaveLength(4);
});

test('keeps the frames of a GIF in the preview only', async () => {
  const photo = await renderPhoto(await createAnimatedGif(), 'image/gif');

  expect(photo).toMatchObject({ width: 60, height: 40, previewContentType: 'image/webp' });
  expect(await sharp(photo.preview).metadata()).toMatchObject({ format: 'webp', pages: 3 });
  expect(await sharp(photo.thumbnail).metadata()).toMatchObject({ format: 'jpeg', height: 40 });
});

test('accepts a progressive JPEG with data after its end marker', async () => {
  const jpeg = await createNoiseImage().jpeg({ progressive: true }).toBuffer();

  const photo = await renderPhoto(Buffer.concat([jpeg, Buffer.alloc(100)]), 'image/jpeg');

  expect(photo.width).toBe(60);
});

test.each([
  ['image/jpeg', () => createTestJpeg()],
  ['image/png', () => createNoiseImage().png().toBuffer()],
  ['image/gif', createAnimatedGif],
])('refuses a truncated %s', async (contentType, createImage) => {
  const bytes = await createImage();

  for (const length of [12, Math.floor(bytes.length / 2), bytes.length - 1]) {
    await expect(renderPhoto(bytes.subarray(0, length), contentType)).rejects.toMatchObject({
      reason: 'truncated',
    });
  }
});

test('refuses a PNG that is labelled as a JPEG', async () => {
  const png = await createNoiseImage().png().toBuffer();

  await expect(renderPhoto(png, 'image/jpeg')).rejects.toMatchObject({ reason: 'mislabelled' });
});

test('refuses more than 100 megapixels from the header alone', async () => {
  const png = await createNoiseImage().png().toBuffer();
  // The width, height and CRC of the IHDR chunk.
  png.writeUInt32BE(10_001, 16);
  png.writeUInt32BE(10_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

  await expect(renderPhoto(png, 'image/png')).rejects.toMatchObject({ reason: 'tooManyPixels' });
});
