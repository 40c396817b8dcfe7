import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';

import playwrightConfig from '../../../../playwright.config';
import { createTemporaryDirectory } from '../../testing/temporaryFiles';
import { startTestDisplay } from '../testing/testDisplay';
import { grantCapture } from './grantCapture';

test('lets only the latest origin capture, with no prompt', { timeout: 60_000 }, async () => {
  const displays = await Promise.all([startTestDisplay(), startTestDisplay()]);
  const profileDirectory = await createTemporaryDirectory();
  for (const { url, stop } of displays) {
    onTestFinished(stop);
    await grantCapture(profileDirectory, url);
  }
  const context = await chromium.launchPersistentContext(
    profileDirectory,
    playwrightConfig.use?.launchOptions,
  );
  onTestFinished(() => context.close());
  const page = await context.newPage();

  const outcomes = [];
  for (const { url } of displays) {
    await page.goto(url);
    const outcome = await page.evaluate(() =>
      navigator.mediaDevices.getUserMedia({ audio: true, video: true }).then(
        () => 'granted',
        (error) => error.name,
      ),
    );
    outcomes.push(outcome);
  }
  expect(outcomes).toEqual(['NotAllowedError', 'granted']);
});
