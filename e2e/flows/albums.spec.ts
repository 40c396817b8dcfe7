import { readFile } from 'node:fs/promises';

import { MINUTE_MS } from '@boothline/domain';

import { createTestJpeg, readSampleClip } from '../../dev/testing/testMedia';
import { saveEvent } from '../support/events';
import { expect, test as base } from '../support/fixtures';
import { pairStandInAgent } from '../support/standInAgent';

const test = base.extend<{ agent: Awaited<ReturnType<typeof pairStandInAgent>> }>({
  agent: async ({ app, backend, owner, email }, use) => {
    const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
    await saveEvent(owner, agent.boothId);
    await app.signIn(email);
    await app.openEvent('Garden Wedding');
    await use(agent);
  },
});

test('acceptance 10: the link of an album whose sharing is off shows "Album unavailable"', async ({
  app,
  page,
  context,
  agent,
}) => {
  await agent.uploadPhoto(await createTestJpeg());
  await app.tapButton('Share album');
  const sharedText = await page.waitForFunction(() => globalThis.sharedText);
  const customerPage = await context.newPage();
  await customerPage.goto((await sharedText.jsonValue())!.split(' ').at(-1)!);
  await expect(customerPage.getByRole('heading', { name: 'Garden Wedding' })).toBeVisible();

  await page.bringToFront();
  await app.tapButton('QR code and link settings');
  await page.getByRole('switch', { name: 'Sharing' }).tap();
  await app.tapButton('Turn off sharing');
  await expect(app.getText('This album is private')).toBeVisible();

  await customerPage.reload();
  await expect(customerPage.getByRole('heading', { name: 'Album unavailable' })).toBeVisible();
});

test('gallery: photos arrive live, and are viewed, saved and deleted from storage', async ({
  app,
  page,
  agent,
}) => {
  await expect(app.getText('No photos yet')).toBeVisible();
  const originals = await Promise.all([0, 1, 2].map(() => createTestJpeg()));
  for (const [index, bytes] of originals.entries()) {
    const capturedAt = new Date(Date.now() - index * MINUTE_MS).toISOString();
    await agent.uploadPhoto(bytes, { capturedAt, printed: index === 1 });
  }
  const tiles = app.getButton(/^Photo,/);
  await expect(tiles).toHaveCount(3);
  const thumbnailUrl = await tiles.first().locator('img').getAttribute('src');

  await tiles.first().tap();
  await expect(app.getText('Mirror 1')).toBeVisible();
  await expect(page.getByRole('dialog').locator('img').first()).toBeVisible();
  await app.swipe(-280);
  await expect(app.getText('Mirror 1 · Printed')).toBeVisible();
  const download = page.waitForEvent('download');
  // Chromium can discard a tap that follows a fling.
  await app.getButton('Save').click();
  expect(await readFile(await (await download).path())).toEqual(originals[1]);
  await app.getButton('Close').click();

  await tiles.first().click({ delay: 700 });
  await page.getByRole('checkbox').last().click();
  await app.tapButton('Delete');
  await app.tapButton('Delete 2 photos');
  await expect(tiles).toHaveCount(1);
  expect((await fetch(thumbnailUrl!)).status).toBe(404);
});

test('guestbook: a clip is played and deleted', async ({ app, page, agent }) => {
  await agent.uploadClip(await readSampleClip('video'));
  await app.chooseOption('Guestbook');
  await app.tapButton(/^Video message/);
  await page.waitForFunction(() => document.querySelector('video')?.currentTime);

  await app.tapButton('Delete');
  await app.tapButton('Delete this message');
  await expect(app.getText('No messages yet')).toBeVisible();
});
