import path from 'node:path';

import { chromium, expect as expectPage } from '@playwright/test';
import { build } from 'esbuild';
import { onTestFinished, test } from 'vitest';

import playwrightConfig from '../../../../playwright.config';
import { GUESTBOOK } from '../../display/testing/fakeDisplayModel';

test('keeps a saved and an unsaved choice while devices come and go', async () => {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  await page.goto(`file://${path.join(__dirname, 'index.html')}`);
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'guestbookCard.ts')],
    bundle: true,
    write: false,
    globalName: 'card',
  });
  await page.addScriptTag({ content: outputFiles[0].text });
  function showCameras(functionName: string, cameraLabels: string[]) {
    const devices = { cameraLabels, microphoneLabels: [] };
    const status = { settings: { ...GUESTBOOK, cameraLabel: 'BRIO' }, devices, hasAlbum: true };
    return page.evaluate(`card.${functionName}(${JSON.stringify(status)})`);
  }
  const selectedOption = page.locator('#camera option:checked');

  await showCameras('fillGuestbookForm', ['C920']);
  await expectPage(selectedOption).toHaveText('BRIO (not connected)');
  await page.locator('#camera').selectOption('C920', { force: true });
  await showCameras('renderGuestbook', ['BRIO', 'C920']);
  await expectPage(selectedOption).toHaveText('C920');
}, 60_000);
