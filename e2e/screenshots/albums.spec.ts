import { DAY_MS } from '@boothline/domain';

import { saveEvent } from '../support/events';
import { expect } from '../support/fixtures';
import { captureScreen, SMALL_PHONE, test } from '../support/screenshots';
import { pairStandInAgent } from '../support/standInAgent';

test('gallery and guestbook', async ({ app, page, context, email, demoFleet: _ }) => {
  await app.signIn(email);
  await app.openEvent('Garden Wedding');
  const tiles = app.getButton(/^Photo,/);
  await expect(tiles.first().locator('img')).toBeVisible();
  await captureScreen(page, 'gallery');

  await tiles.first().tap();
  await captureScreen(page, 'gallery-viewer');
  await app.tapButton('Delete');
  await captureScreen(page, 'gallery-viewer-delete');
  await app.tapButton('Cancel');
  await page.evaluate(() => (globalThis.isPhotoAccessDenied = true));
  await app.tapButton('Save');
  await captureScreen(page, 'gallery-save-denied');
  await app.tapButton('Open Settings');
  await app.tapButton('Close');

  await app.tapButton('Select');
  for (const index of [0, 4]) await page.getByRole('checkbox').nth(index).tap();
  await app.tapButton('Save');
  await expect(app.getText('2 saved to your photos')).toBeVisible();
  await captureScreen(page, 'gallery-selection');

  await app.chooseOption('Guestbook');
  await captureScreen(page, 'guestbook');
  await app.tapButton(/^Video message/);
  await captureScreen(page, 'guestbook-video');
  await app.tapButton('Close');
  await app.tapButton(/^Voice message/);
  await captureScreen(page, 'guestbook-audio');
  await app.tapButton('Close');

  await app.chooseOption('Stats');
  await captureScreen(page, 'event-stats');
  await page.setViewportSize(SMALL_PHONE);
  await context.setOffline(true);
  await app.chooseOption('Guestbook');
  await captureScreen(page, 'guestbook-offline');
});

test('album link and empty album', async ({ app, page, backend, owner, email }) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  const refusedFiles = [{ fileName: 'IMG_0412.JPG', reason: 'truncated' }];
  await agent.sendHeartbeat({ uploads: { waitingCount: 12, refusedCount: 1, refusedFiles } });
  await saveEvent(owner, agent.boothId);
  await app.signIn(email);
  await captureScreen(page, 'uploads-fleet');
  await app.openBooth('Mirror 1');
  await captureScreen(page, 'uploads-booth');
  await app.tapButton('Shutdown');
  await captureScreen(page, 'uploads-shutdown');
  await app.tapButton('Cancel');
  await app.goBack();

  await app.openEvent('Garden Wedding');
  await captureScreen(page, 'gallery-empty');
  await app.tapButton('QR code and link settings');
  await captureScreen(page, 'album-link-off');
  await app.tapButton('Create link');
  await app.setSwitch('Link expires', true);
  await captureScreen(page, 'album-link');
  await page.getByRole('switch', { name: 'Sharing' }).tap();
  await captureScreen(page, 'album-link-turn-off');
  await app.tapButton('Cancel');

  await page.clock.install({ time: Date.now() + 40 * DAY_MS });
  await app.goBack();
  await app.tapButton('QR code and link settings');
  await expect(app.getText('This link has expired')).toBeVisible();
  await captureScreen(page, 'album-link-expired');
});

test('stats', async ({ app, page, email, demoFleet: _ }) => {
  await app.signIn(email);
  await app.tapButton('Stats');
  await captureScreen(page, 'stats');
  await app.chooseOption('30 days');
  await captureScreen(page, 'stats-month');
  await app.chooseOption('Event');
  await captureScreen(page, 'stats-event-picker');
  await app.tapButton(/^Garden Wedding/);
  await app.chooseOption('Custom');
  await page.getByLabel('From').fill('2020-01-01');
  await captureScreen(page, 'stats-range-invalid');
  await page.getByLabel('To', { exact: true }).fill('2020-01-02');
  await captureScreen(page, 'stats-empty');
});
