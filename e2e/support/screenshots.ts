import type { Page } from '@playwright/test';

import { seedDemoCompany } from '../../dev/seed/seedDemoCompany';
import type { SimulatedFleet } from '../../dev/console/simulatedFleet';
import { checkAccessibility } from './accessibility';
import { getAddresses, test as base } from './fixtures';

const TRANSITION_MS = 400;
export const SMALL_PHONE = { width: 360, height: 640 };

/** Writes `screenshots/NAME-light.png` and `screenshots/NAME-dark.png`, and runs axe on both. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_MS);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
    await checkAccessibility(page, `${name}-${colorScheme}`);
  }
}

export const test = base.extend<{ demoFleet: SimulatedFleet }>({
  // Leaves room for a phone's status bar and home bar.
  page: async ({ page, context }, use) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 44, bottom: 24 } });
    await use(page);
  },

  demoFleet: async ({ backend, email }, use, testInfo) => {
    const fleet = await seedDemoCompany({
      addresses: getAddresses(backend),
      stateDirectory: testInfo.outputPath('booths'),
      ownerEmail: email,
    });
    await use(fleet);
    await fleet.stop();
  },
});
