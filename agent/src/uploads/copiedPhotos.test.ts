import { readFile } from 'node:fs/promises';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import { createNoiseImage, createTestJpeg } from '../../../dev/testing/testMedia';
import { createPhotoBooth, waitUntil } from '../testing/photoBooth';

type PhotoBooth = Awaited<ReturnType<typeof createPhotoBooth>>;

/** Returns the name that dslrBooth gave a photo `ageMs` ago, by the PC's clock. */
function getTimestampedName(ageMs: number, suffix = ''): string {
  const date = new Date(Date.now() - ageMs);
  const localTime = new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS).toISOString();
  return `${localTime.replace(/[-:Z]/g, '').replace(/[T.]/g, '_')}${suffix}.jpg`;
}

/** Waits until `count` files are stored or held back, and returns the names in the album. */
async function waitForOutcome(booth: PhotoBooth, count: number) {
  await waitUntil(() => {
    const { storedCount, noAlbumCount } = booth.getOverview();
    return storedCount + noAlbumCount === count;
  });
  return booth.album.getFileNames();
}

test.each(['', '_1x', ' - Copy (2)'])(
  'keeps a copy out of the album by its dslrBooth name, with the suffix "%s"',
  async (suffix) => {
    const booth = await createPhotoBooth();
    await booth.savePhoto(getTimestampedName(2 * DAY_MS, suffix));
    expect(await waitForOutcome(booth, 1)).toEqual([]);
  },
);

test('dates a copy by its name, corrected for the error of the clock', async () => {
  const booth = await createPhotoBooth();
  const expectedTime = Date.parse(booth.server.getTime(-3 * DAY_MS));
  const fileName = getTimestampedName(3 * DAY_MS);
  await booth.savePhoto(fileName);
  await booth.setAlbumEvent(-4 * DAY_MS, -2 * DAY_MS);
  await booth.waitForFile(fileName);
  const capturedAt = Date.parse(booth.album.findFile(fileName).capturedAt);
  // The name is in local time, which is ambiguous for an hour when daylight saving time ends.
  expect(Math.abs(capturedAt - expectedTime)).toBeLessThan(HOUR_MS + 2000);
});

test("keeps a renamed copy of this morning's photo out of the album", async () => {
  const booth = await createPhotoBooth();
  const originalPath = await booth.savePhoto('Brunch/Prints/a.jpg', undefined, 5 * HOUR_MS);
  await waitForOutcome(booth, 1);
  await booth.savePhoto('Gala/Prints/b.jpg', await readFile(originalPath));
  expect(await waitForOutcome(booth, 2)).toEqual([]);
});

test('uploads a new photo that has the size of an old one', async () => {
  const booth = await createPhotoBooth();
  const createPaddedJpeg = async () => Buffer.concat([await createTestJpeg()], 500_000);
  await booth.savePhoto('old.jpg', await createPaddedJpeg(), 3 * DAY_MS);
  await waitForOutcome(booth, 1);
  await booth.savePhoto('new.jpg', await createPaddedJpeg());
  expect(await waitForOutcome(booth, 2)).toEqual(['new.jpg']);
});

test.each([
  ['the farthest time zone behind', () => getTimestampedName(26 * HOUR_MS)],
  ['the farthest time zone ahead', () => getTimestampedName(-26 * HOUR_MS)],
  ["a camera's unset clock", () => 'IMG_20000101_000012_345.jpg'],
  ['the Hijri calendar', () => '14480107_181502_345.jpg'],
  ['digits that are no date', () => '20001345_996100_000.jpg'],
])('uploads a new photo that is named by %s', async (_source, getName) => {
  const booth = await createPhotoBooth();
  const fileName = getName();
  await booth.savePhoto(fileName);
  expect(await waitForOutcome(booth, 1)).toEqual([fileName]);
});

test('uploads a new photo that was named just before the clock was set', async () => {
  const booth = await createPhotoBooth();
  const fileName = getTimestampedName(0);
  vi.setSystemTime(Date.now() + 400 * DAY_MS);
  await booth.savePhoto(fileName);
  expect(await waitForOutcome(booth, 1)).toEqual([fileName]);
});

test('uploads a new photo whose EXIF date is years off', async () => {
  const booth = await createPhotoBooth();
  const image = createNoiseImage().withExif({ IFD2: { DateTimeOriginal: '2019:03:02 20:15:00' } });
  await booth.savePhoto('a.jpg', await image.jpeg().toBuffer());
  expect(await waitForOutcome(booth, 1)).toEqual(['a.jpg']);
});
