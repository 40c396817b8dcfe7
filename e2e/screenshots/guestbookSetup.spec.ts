import { writeFileSync } from 'node:fs';

import { startBuiltAgent } from '../support/builtAgent';
import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 900, height: 900 }, isMobile: false, deviceScaleFactor: 1 });

test('guestbook card', async ({ page, backend, owner }, testInfo) => {
  const softwarePath = testInfo.outputPath('booth-software');
  writeFileSync(softwarePath, '#!/bin/sh\n', { mode: 0o755 });
  const agent = await startBuiltAgent(backend.agentUrl);
  const getField = (name: string) => page.getByRole('textbox', { name });
  const card = page.locator('#guestbook-form');

  try {
    await page.goto(agent.setupUrl);
    await getField('Pairing code').fill((await owner.call('createPairingCode', {})).code);
    await getField('Booth name').fill('Mirror 1');
    await getField('Booth software').fill(softwarePath);
    await page.getByRole('button', { name: 'Pair booth' }).click();

    await card.getByRole('switch').check();
    await card.getByLabel('Time limit').selectOption('2 minutes');
    await card.getByRole('button').click();
    await expect(card.getByText('Waiting for an event')).toBeVisible();
    await page.reload();
    await expect(card.getByLabel('Time limit')).toHaveValue('120');
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await card.screenshot({ path: `screenshots/setup-guestbook-${colorScheme}.png` });
    }
  } finally {
    await agent.stop();
  }
});
