import { writeFileSync } from 'node:fs';

import { getCollectionPath } from '@boothline/domain';

import { formatStatusFile } from '../../dev/booths/statusFile';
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
    await saveEvent(owner, booths.docs[0].id);
    await expect(page.getByText('Connected', { exact: true })).toBeHidden();
    await captureScreen(page, 'setup-during-event');
  } finally {
    await agent.stop();
  }
});
