import { getOrganizationPath, MINUTE_MS } from '@boothline/domain';
import type { Page } from '@playwright/test';

import { type AlbumClient, createSharedAlbum } from '../../dev/backend/albumClient';
import { readSampleClip } from '../../dev/seed/sampleClips';
import { drawSamplePhoto } from '../../dev/seed/samplePhotos';
import { expect } from '../support/fixtures';
import { captureScreen, SMALL_PHONE, test as base } from '../support/screenshots';

const DESKTOP = { width: 1366, height: 860 };

const test = base.extend<{ album: AlbumClient }>({
  album: async ({ backend, owner }, use) => {
    await backend.firestore
      .doc(getOrganizationPath(owner.orgId))
      .update({ name: 'Flashbox Booths' });
    const album = await createSharedAlbum(backend, owner);
    for (let index = 0; index < 11; index++) {
      const capturedAt = new Date(Date.now() - (index + 1) * 3 * MINUTE_MS).toISOString();
      await album.uploadPhoto(await drawSamplePhoto(index), { capturedAt });
    }
    await album.uploadClip(await readSampleClip('video'), { durationSec: 6 });
    await album.uploadClip(await readSampleClip('audio'), {
      contentType: 'audio/mp4',
      durationSec: 8,
    });
    await use(album);
  },
});

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first();

async function closeOverlay(page: Page) {
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function captureAlbum(page: Page, album: AlbumClient, prefix: string) {
  await page.goto(album.shareUrl);
  await captureScreen(page, prefix);
  await getButton(page, /^Photo, /).click();
  await captureScreen(page, `${prefix}-lightbox`);
  await closeOverlay(page);
  await page.getByRole('tab', { name: 'Guestbook' }).click();
  await captureScreen(page, `${prefix}-guestbook`);
  for (const kind of ['Video', 'Voice']) {
    await getButton(page, `${kind} message`).click();
    await captureScreen(page, `${prefix}-${kind.toLowerCase()}`);
    await closeOverlay(page);
  }
  await getButton(page, 'Download all').click();
  await captureScreen(page, `${prefix}-download`);
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await expect(page.getByText('All done')).toBeVisible();
  await captureScreen(page, `${prefix}-download-done`);
}

test('the public album on a phone', ({ page, album }) => captureAlbum(page, album, 'public-album'));

test.describe(() => {
  test.use({ viewport: DESKTOP, isMobile: false, hasTouch: false, deviceScaleFactor: 1 });
  test('the public album on a desktop', ({ page, album }) =>
    captureAlbum(page, album, 'public-desktop'));
});

test('a large public album and its failures', async ({ page, album }) => {
  await album.copyPhotos(301, { byteCount: 3_000_000 });
  await page.goto(album.shareUrl);

  await getButton(page, 'Download all').click();
  await captureScreen(page, 'public-album-parts');
  let requestCount = 0;
  await page.route('**/original*', (route) => {
    if (requestCount++ < 25) return route.fulfill({ body: Buffer.alloc(3_000_000) });
  });
  await getButton(page, /^Download part 1/).click();
  await expect(page.getByText(/^3\d% ·/)).toBeVisible();
  await captureScreen(page, 'public-album-progress');
  await getButton(page, 'Cancel').click();
  await page.route(/\/(original|preview|photos\?)/, (route) => route.abort());
  await getButton(page, /^Download part 1/).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'public-album-download-failed');
  await closeOverlay(page);

  await page.getByRole('tab', { name: 'Guestbook' }).click();
  await getButton(page, 'Video message').click();
  await captureScreen(page, 'public-album-clip-failed');
  await closeOverlay(page);
  await page.getByRole('tab', { name: 'Photos' }).click();
  await page
    .getByRole('button', { name: /^Photo, / })
    .nth(1)
    .click();
  await captureScreen(page, 'public-album-photo-failed');
  await closeOverlay(page);

  await page.evaluate(() => scrollTo(0, document.body.scrollHeight));
  await album.uploadPhoto(await drawSamplePhoto(20));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getButton(page, '1 new photo')).toBeVisible();
  await captureScreen(page, 'public-album-page-failed');
});

test('an empty and an unavailable public album', async ({ page, backend, owner }) => {
  const name = 'Alexandria Montgomery-Whitfield & Maximilian’s Golden Anniversary';
  const album = await createSharedAlbum(backend, owner, { name });
  await page.setViewportSize(SMALL_PHONE);
  await page.goto(album.shareUrl);
  await captureScreen(page, 'public-album-empty');
  await album.stopSharing();
  await page.reload();
  await captureScreen(page, 'public-album-unavailable');
});

test('a public album whose server fails', async ({ page, backend, album }) => {
  await page.goto(album.shareUrl);
  await page.route('**/files', (route) => route.abort());
  await getButton(page, 'Download all').click();
  await captureScreen(page, 'public-album-listing-failed');

  const { getUrl } = backend.mediaStore;
  backend.mediaStore.getUrl = () => Promise.reject(new Error('Signing failed'));
  await page.reload().finally(() => (backend.mediaStore.getUrl = getUrl));
  await captureScreen(page, 'public-album-error');
});
