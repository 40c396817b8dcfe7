import { COMMAND_TTL_MS, PAIRING_CODE_TTL_MS } from '@boothline/domain';

import { expect, setServerClockOffset } from '../support/fixtures';
import { captureScreen, test } from '../support/screenshots';
import { pairStandInAgent } from '../support/standInAgent';

test('add booth', async ({ app, page, email }) => {
  await page.clock.install();
  await app.signIn(email);
  await app.tapButton('Add Booth');
  await app.readPairingCode();
  await captureScreen(page, 'add-booth');

  await page.clock.setSystemTime(Date.now() + PAIRING_CODE_TTL_MS);
  await expect(app.getText('This code has expired')).toBeVisible();
  await captureScreen(page, 'add-booth-expired');

  await app.stallRequests(/createPairingCode/);
  await app.tapButton('Get a new code');
  await captureScreen(page, 'add-booth-loading');
  await page.clock.fastForward(15_000);
  await captureScreen(page, 'add-booth-error');
});

test('commands', async ({ app, page, backend, owner, email }) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  const levels = { paperPct: 64, ribbonPct: 64, remainingPrints: 256, totalPrints: 344 };
  await agent.sendHeartbeat({ printer: { brand: 'DNP', model: 'DS620', ...levels } });
  await app.signIn(email);
  await app.openBooth('Mirror 1');

  await app.tapButton('Start');
  await captureScreen(page, 'command-pending');
  const errorText = 'The booth software is no longer at C:\\Program Files\\dslrBooth.';
  await agent.sendResult((await agent.receiveCommand()).id, { status: 'failed', errorText });
  await captureScreen(page, 'command-failed');

  await app.tapButton('Start');
  await agent.sendResult((await agent.receiveCommand()).id, { status: 'done' });
  await captureScreen(page, 'command-done');

  await app.tapButton('Stop');
  await setServerClockOffset(backend, COMMAND_TTL_MS + 1000);
  await expect(app.getText(/^Stop expired/)).toBeVisible();
  await captureScreen(page, 'command-expired');
  await setServerClockOffset(backend, 0);

  await app.tapButton('Shutdown');
  await captureScreen(page, 'confirm-shutdown');
  await app.tapButton('Cancel');
  await app.tapButton('Restart');
  await captureScreen(page, 'confirm-restart');
  await app.tapButton('Restart booth');
  const restart = await agent.receiveCommand();
  await agent.sendHeartbeat({ state: 'offline' });
  await captureScreen(page, 'booth-restarting');

  await agent.sendResult(restart.id, { status: 'done' });
  await agent.sendHeartbeat({ state: 'offline' });
  await expect(app.getText('Offline')).toBeVisible();
  await app.tapButton('Shutdown');
  await captureScreen(page, 'booth-offline');
});

test('edit booth', async ({ app, page, backend, owner, email }) => {
  await pairStandInAgent(backend, owner, 'Mirror 1');
  await app.signIn(email);
  await app.openBooth('Mirror 1');
  await app.tapButton('Edit');
  await captureScreen(page, 'edit-booth');

  await app.tapButton(/^Delete booth/);
  await captureScreen(page, 'edit-booth-delete');
  await app.tapButton('Cancel');

  await app.getField('Booth name').fill(' ');
  await app.tapButton('Save');
  await captureScreen(page, 'edit-booth-invalid');
  await app.goBack();
  await captureScreen(page, 'edit-booth-discard');
  await app.tapButton('Keep editing');
  await app.getField('Booth name').fill('Mirror 1');

  await app.tapButton(/^Pair again/);
  await app.readPairingCode();
  await captureScreen(page, 'pair-again');
});
