import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { createSimulatedBooth } from '../../dev/booths/simulatedBooth';
import { expect, test } from '../support/fixtures';
import { createLogoFile, dragOnCanvas, getCanvas, toPagePoint } from '../support/templates';

const STRIP = { width: 600, height: 1800 };
const COMPARISON_WIDTH = 150;
/** Of 255. Antialiasing at the screen's resolution stays below it. */
const CHANNEL_TOLERANCE = 64;

function readPixels(image: string | Buffer, width: number): Promise<Buffer> {
  return sharp(image)
    .resize(width, 3 * width, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();
}

/** Returns the share of the overlay's opaque pixels that have another colour in `screenshot`. */
async function getMismatchRatio(overlayPath: string, screenshot: Buffer): Promise<number> {
  const overlay = await readPixels(overlayPath, COMPARISON_WIDTH);
  const screen = await readPixels(screenshot, COMPARISON_WIDTH);
  const offsets = Array.from({ length: overlay.length / 4 }, (_, index) => index * 4).filter(
    (offset) => overlay[offset + 3] === 255,
  );
  const mismatches = offsets.filter((offset) =>
    [0, 1, 2].some(
      (channel) =>
        Math.abs(overlay[offset + channel] - screen[offset + channel]) > CHANNEL_TOLERANCE,
    ),
  );
  return mismatches.length / offsets.length;
}

test('a template is generated, edited offline, and reaches a booth that was off', async ({
  app,
  page,
  backend,
  owner,
  email,
}, testInfo) => {
  test.slow();
  const booth = await createSimulatedBooth({
    serverUrl: backend.agentUrl,
    stateDirectory: testInfo.outputPath('booth'),
  });
  const overlayPath = path.join(booth.templateDirectory, 'overlay.png');
  try {
    const boothId = await booth.pair((await owner.call('createPairingCode', {})).code, 'Mirror 1');
    await owner.sendCommand(boothId, 'shutdown');
    await app.signIn(email);

    await test.step('generate', async () => {
      await app.openTab('Templates');
      await app.tapButton('New template');
      await app.tapButton('Next');
      await page.getByRole('radio', { name: 'Classic' }).tap();
      await app.tapButton('Next');
      await app.getField('Title').fill('Mia & Noah');
      await app.tapButton('Create template');
      await expect(app.getButton('Send to booths')).toBeEnabled();
    });

    const screenshot = await test.step('edit offline', async () => {
      await app.blockBackend();
      await app.open();
      await app.openTab('Templates');
      await app.tapButton(/^Mia & Noah/);
      await app.tapButton('Edit');
      await app.tapButton('Background');
      await app.getField('Colour code').fill('#ffeecc');
      await app.tapButton('Done');
      await app.pickFile('Image', await createLogoFile());
      await expect(app.getButton('Edit item')).toBeVisible();
      // The logo starts at (120, 720). It snaps back to the centre line, and to the first photo's top.
      await dragOnCanvas(page, { x: 300, y: 900 }, { x: 306, y: 246 });
      await page.mouse.up();
      await app.tapButton('Edit item');
      await page.getByRole('radio', { name: 'Position' }).tap();
      await expect(app.getField('X')).toHaveValue('120');
      await expect(app.getField('Y')).toHaveValue('60');
      await app.tapButton('Done');

      await page.touchscreen.tap(...(await toPagePoint(page, { x: 300, y: 1100 })));
      await expect(app.getText('Photo 3')).toBeVisible();
      await dragOnCanvas(page, { x: 552, y: 1296 }, { x: 302, y: 1296 });
      await page.mouse.up();
      await page.touchscreen.tap(...(await toPagePoint(page, { x: -150, y: 900 })));
      await expect(app.getText('Tap anything to edit it')).toBeVisible();
      const canvas = await getCanvas(page).screenshot({ path: testInfo.outputPath('canvas.png') });
      await app.tapButton('Save');
      await expect(app.getText('Saved on this phone')).toBeVisible();
      return canvas;
    });

    await test.step('restart offline, then reconnect', async () => {
      await app.open();
      await app.openTab('Templates');
      await expect(app.getText('Not synced')).toBeVisible();
      await page.unrouteAll();
      await page.context().setOffline(true);
      await page.context().setOffline(false);
      await expect(app.getText(/^(Not synced|Syncing|Not saved)$/)).toBeHidden({ timeout: 30_000 });
    });

    await test.step('send', async () => {
      await app.tapButton(/^Mia & Noah/);
      await app.tapButton('Send to booths');
      await page.getByRole('checkbox', { name: /Mirror 1.*Offline/ }).tap();
      await app.tapButton('Send to 1 booth');
      await expect(app.getText('Queued')).toBeVisible();
      expect(existsSync(overlayPath)).toBe(false);
      await booth.powerOn();
      await expect(app.getText('Delivered')).toBeVisible();
    });

    expect(await sharp(await readFile(overlayPath)).metadata()).toMatchObject({
      ...STRIP,
      density: 300,
    });
    const pixels = await readPixels(overlayPath, STRIP.width);
    const getPixel = (x: number, y: number) => [
      ...pixels.subarray((y * STRIP.width + x) * 4).subarray(0, 4),
    ];
    const background = [0xff, 0xee, 0xcc, 255];
    expect(getPixel(20, 20), 'the background').toEqual(background);
    expect(getPixel(300, 100), 'the logo, over the first photo').toEqual([0, 0x80, 0x40, 255]);
    expect(getPixel(300, 240)[3], 'the transparent middle of the logo').toBe(0);
    expect(getPixel(299, 1100)[3], 'the last column of the resized slot').toBe(0);
    expect(getPixel(300, 1100), 'the first column beside it').toEqual(background);
    expect(await getMismatchRatio(overlayPath, screenshot)).toBeLessThan(0.01);
  } finally {
    await booth.stop();
  }
});
