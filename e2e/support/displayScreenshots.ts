import type { Page } from '@playwright/test';

import { checkAccessibility } from './accessibility';

export const DISPLAY_SCREENS = {
  landscape: { width: 1280, height: 720 },
  portrait: { width: 720, height: 1280 },
};
const RENDER_DELAY_MS = 200;

/** Writes `screenshots/display-NAME-landscape.png` and `screenshots/display-NAME-portrait.png`. */
export async function writeDisplayScreenshots(page: Page, name: string) {
  for (const [orientation, size] of Object.entries(DISPLAY_SCREENS)) {
    await page.setViewportSize(size);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `screenshots/display-${name}-${orientation}.png`, scale: 'css' });
  }
}

/** Also runs axe, which needs the page's clock to be running. */
export async function captureDisplay(page: Page, name: string) {
  await writeDisplayScreenshots(page, name);
  await checkAccessibility(page, `display-${name}`);
}
