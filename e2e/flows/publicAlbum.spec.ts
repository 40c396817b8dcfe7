import { readFile, writeFile } from 'node:fs/promises';

import { MINUTE_MS } from '@boothline/domain';
import type { Locator, Page } from '@playwright/test';
import JSZip from 'jszip';

import { createSharedAlbum } from '../../dev/backend/albumClient';
import { createTestJpeg, readSampleClip } from '../../dev/testing/testMedia';
import { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/fixtures';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getTiles = (page: Page) => page.getByRole('button', { name: /^Photo, / });

async function downloadFile(page: Page, control: Locator) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

async function expectLoadedImage(image: Locator) {
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
}

test('a guest views and downloads an album', async ({ page, backend, owner }, testInfo) => {
  const album = await createSharedAlbum(backend, owner, { name: 'Zoë & 李 <b>Wedding</b>' });
  const photos = [await createTestJpeg(), await createTestJpeg(), await createTestJpeg()];
  for (const photo of photos) await album.uploadPhoto(photo);
  const clip = await readSampleClip('video');
  await album.uploadClip(clip);
  const origins = new Set<string>();
  const errors: string[] = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('pageerror', ({ message }) => errors.push(message));
  page.on(
    'console',
    (message) => message.text().includes('Content Security') && errors.push(message.text()),
  );

  await page.goto(album.shareUrl);
  await expect(page.getByRole('heading')).toHaveText('Zoë & 李 <b>Wedding</b>');
  await expect(page.getByText('3 photos · 1 message')).toBeVisible();

  await test.step('the lightbox pages, downloads an original and closes on Back', async () => {
    await getTiles(page).first().tap();
    await expectLoadedImage(page.getByRole('img', { name: /^Photo taken/ }).first());
    // PhotoSwipe binds its keys when the opening animation ends.
    await expect(page.getByRole('dialog')).toBeFocused();
    await new AppDriver(page, backend, backend.url).swipe(-280);
    await expect(page.getByText('2 of 3')).toBeVisible();
    await page.keyboard.press('ArrowRight');
    await expect(page.getByText('3 of 3')).toBeVisible();
    await page.keyboard.press('ArrowLeft');
    await expect(page.getByText('2 of 3')).toBeVisible();
    const original = await downloadFile(
      page,
      page.getByRole('link', { name: 'Download original' }),
    );
    expect(original.name).toMatch(/^Zoë-李-b-Wedding-b_[\d_-]{19}_\w{6}\.jpg$/);
    expect(original.bytes).toEqual(photos[1]);
    await getButton(page, 'Zoom').tap();
    await expect(page.getByRole('dialog')).toHaveClass(/zoomed-in/);
    await page.goBack();
    await expect(getTiles(page).nth(1)).toBeFocused();
  });

  await test.step('a clip plays after its first URL is refused', async () => {
    await page.route(/requestedAt/, (route) => route.fulfill({ status: 403 }), { times: 1 });
    await page.getByRole('tab', { name: 'Guestbook' }).tap();
    await page.getByRole('button', { name: /^Video message/ }).tap();
    const player = page.getByRole('dialog').locator('video');
    await expect
      .poll(() => player.evaluate((video: HTMLVideoElement) => video.currentTime))
      .toBeGreaterThan(0);
    await getButton(page, 'Close').tap();
  });

  await test.step('the ZIP survives a cancellation and a failure', async () => {
    await page.route('**/clips/*/original', () => undefined);
    await getButton(page, 'Download all').tap();
    await getButton(page, 'Download').tap();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await getButton(page, 'Cancel').tap();
    await page.route('**/clips/*/original', (route) => route.abort());
    await getButton(page, 'Download').tap();
    await expect(page.getByText('The download stopped.')).toBeVisible();
    await page.unroute('**/clips/*/original');

    const { name, bytes } = await downloadFile(page, getButton(page, 'Try again'));
    // For inspection with another ZIP reader.
    await writeFile(testInfo.outputPath('album.zip'), bytes);
    expect(name).toBe('Zoë-李-b-Wedding-b.zip');
    const entries = Object.values((await JSZip.loadAsync(bytes, { checkCRC32: true })).files);
    const contents = await Promise.all(entries.map((entry) => entry.async('nodebuffer')));
    expect(contents).toEqual([...photos, clip]);
    expect(entries.at(-1)?.name).toMatch(/^Guestbook\/Zoë-李.*\.mp4$/);
  });

  expect([...origins]).toEqual([backend.url]);
  expect(errors).toEqual([]);
});

test('an open album follows its event and its link', async ({ page, backend, owner }) => {
  const album = await createSharedAlbum(backend, owner);
  await page.clock.install();
  await page.goto(album.shareUrl);
  await expect(page.getByText('No photos yet')).toBeVisible();

  await test.step('new photos appear without a reload', async () => {
    await album.uploadPhoto(await createTestJpeg());
    await album.copyPhotos(149);
    await page.clock.fastForward(15_000);
    await expect(page.getByText('150 photos')).toBeVisible();
    await expectLoadedImage(getTiles(page).first().locator('img'));
  });

  await test.step('the lightbox continues into the next page, and returns to its last photo', async () => {
    await getTiles(page).first().tap();
    await expect(async () => {
      for (let count = 0; count < 10; count++) await page.keyboard.press('ArrowRight');
      await expect(page.getByText(/^(6[1-9]|7\d) of 150/)).toBeVisible({ timeout: 1 });
    }).toPass({ intervals: [0] });
    await page.keyboard.press('Escape');
    await expect(page.locator('button:focus')).toBeInViewport();
    expect(await page.evaluate(() => scrollY)).toBeGreaterThan(4000);
  });

  await test.step('scrolling loads each page and keeps few tiles', async () => {
    await expect(async () => {
      await page.evaluate(() => scrollTo(0, document.body.scrollHeight));
      await expect(page.locator('[aria-posinset="150"]')).toBeInViewport({ timeout: 300 });
    }).toPass();
    expect(await getTiles(page).count()).toBeLessThan(30);
  });

  await test.step('expired thumbnail URLs are renewed', async () => {
    await page.clock.fastForward(6 * MINUTE_MS);
    const renewal = page.waitForResponse(`${album.shareUrl}/photos`);
    await page.evaluate(() => scrollTo(0, 1000));
    const { items } = await (await renewal).json();
    const image = page.locator('[aria-posinset="8"] img');
    await expect(image).toHaveAttribute('src', items[7].thumbnailUrl);
  });

  await test.step('a new photo waits while the guest has scrolled', async () => {
    await album.uploadPhoto(await createTestJpeg());
    await page.clock.fastForward(15_000);
    await getButton(page, '1 new photo').tap();
    await expect(page.locator('[aria-posinset="1"]')).toHaveAttribute('aria-setsize', '151');
  });

  await album.stopSharing();
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('heading')).toHaveText('Album unavailable');
});
