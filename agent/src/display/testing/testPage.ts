import { chromium, type Browser } from '@playwright/test';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

import playwrightConfig from '../../../../playwright.config';
import type { DisplayContent } from '../displayModel';
import { CAPTURE_PERMISSIONS } from './fakeCapture';
import { startTestDisplay } from './testDisplay';

export const SCREEN = { width: 1280, height: 720 };
const LAUNCH_TIMEOUT_MS = 60_000;

/** Runs one Chromium for the test file. Returns a function that opens a new display in it. */
export function setUpDisplayPage() {
  let browser: Browser;
  beforeAll(async () => {
    browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  }, LAUNCH_TIMEOUT_MS);
  afterAll(() => browser.close());

  return async (content: Partial<DisplayContent>, viewport = SCREEN) => {
    const display = await startTestDisplay(content);
    const page = await browser.newPage({
      viewport,
      screen: SCREEN,
      hasTouch: true,
      permissions: CAPTURE_PERMISSIONS,
    });
    onTestFinished(() => page.close().then(display.stop));
    await page.clock.install();
    await page.goto(display.url);
    const tapButton = (name: string) => page.getByRole('button', { name, exact: true }).tap();
    return { ...display, page, tapButton };
  };
}
