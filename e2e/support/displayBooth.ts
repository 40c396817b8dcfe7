import type { Page } from '@playwright/test';

import { buildDisplayPage } from '../../agent/src/display/buildDisplayPage';
import { CAPTURE_PERMISSIONS } from '../../agent/src/display/testing/fakeCapture';
import { createSimulatedBooth, type SimulatedBooth } from '../../dev/booths/simulatedBooth';
import { test as base } from './fixtures';

interface DisplayBooth {
  booth: SimulatedBooth;
  boothId: string;
  /** Opens the booth's real display page. */
  openDisplay(): Promise<Page>;
}

/** Adds `displayBooth`: the real agent, paired as "Mirror 1", on a simulated PC with a screen. */
export const test = base.extend<{ displayBooth: DisplayBooth }>({
  displayBooth: async ({ backend, owner, browser }, use, testInfo) => {
    const displayPageDirectory = testInfo.outputPath('display');
    await buildDisplayPage(displayPageDirectory);
    const booth = await createSimulatedBooth({
      serverUrl: backend.agentUrl,
      stateDirectory: testInfo.outputPath('booth'),
      displayPageDirectory,
    });
    const boothId = await booth.pair((await owner.call('createPairingCode', {})).code, 'Mirror 1');
    const context = await browser.newContext({
      viewport: { width: 1280, height: 720 },
      isMobile: false,
      permissions: CAPTURE_PERMISSIONS,
    });

    async function openDisplay() {
      const page = await context.newPage();
      await page.goto(booth.getDisplayUrl()!);
      return page;
    }

    await use({ booth, boothId, openDisplay });
    await context.close();
    await booth.stop();
  },
});
