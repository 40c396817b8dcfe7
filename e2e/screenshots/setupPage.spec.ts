import { mkdirSync, writeFileSync } from 'node:fs';

import { getCollectionPath, HOUR_MS } from '@boothline/domain';

import { formatStatusFile } from '../../dev/booths/statusFile';
import { createTestJpeg } from '../../dev/testing/testMedia';
import { startBuiltAgent } from '../support/builtAgent';
import { saveEvent } from '../support/events';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test.use({ viewport: { width: 900, height: 1700 }, isMobile: false, deviceScaleFactor: 1 });

test('setup page', async ({ page, backend, owner }, testInfo) => {
  const statusFilePath = testInfo.outputPath('printer_status.txt');
  const softwarePath = testInfo.outputPath('booth-software');
  writeFileSync(statusFilePath, formatStatusFile({}));
  writeFileSync(softwarePath, '#!/bin/sh\n', { mode: 0o755 });
  const agent = await startBuiltAgent(backend.agentUrl, ['--status-file', statusFilePath]);
  const getField = (name: string) => page.getByRole('textbox', { name });

  try {
    await page.goto(agent.setupUrl);
    await getField('Pairing code').fill('K7M4QX');
    await getField('Booth name').fill('Mirror 1');
    await getField('Booth software').fill(softwarePath);
    await page.getByRole('button', { name: 'Pair booth' }).click();
    await captureScreen(page, 'setup-wrong-code');

    await getField('Pairing code').fill((await owner.call('createPairingCode', {})).code);
    await page.getByRole('button', { name: 'Pair booth' }).click();
    await expect(page.getByText('Connected', { exact: true })).toBeVisible();
    await captureScreen(page, 'setup-connected');

    const booths = await backend.firestore
      .collection(getCollectionPath(owner.orgId, 'booths'))
      .get();
    const outputDirectory = testInfo.outputPath('dslrBooth');
    const printDirectory = `${outputDirectory}/Garden Wedding/Prints`;
    mkdirSync(printDirectory, { recursive: true });
    writeFileSync(`${printDirectory}/20270612_181502.jpg`, await createTestJpeg());
    writeFileSync(`${printDirectory}/20270612_181744.jpg`, '');
    await getField('Photo folders').fill(`"${outputDirectory}"\n/media/usb/Booth photos`);
    await page.getByRole('button', { name: 'Save folders' }).click();
    // An event that has just ended takes these photos, and leaves the page unrestricted.
    await saveEvent(owner, booths.docs[0].id, {
      startsAt: new Date(Date.now() - 3 * HOUR_MS).toISOString(),
      endsAt: new Date(Date.now() - HOUR_MS / 2).toISOString(),
      albumEnabled: true,
    });
    await expect(page.getByText('Incomplete or damaged')).toBeVisible({ timeout: 30_000 });
    await captureScreen(page, 'setup-photos');

    await saveEvent(owner, booths.docs[0].id, { startsAt: new Date().toISOString() });
    await expect(page.getByText('Connected', { exact: true })).toBeHidden();
    await captureScreen(page, 'setup-during-event');
  } finally {
    await agent.stop();
  }
});
