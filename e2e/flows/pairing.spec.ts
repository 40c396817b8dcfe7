import { PAIRING_CODE_TTL_MS } from '@boothline/domain';

import { expect, setServerClockOffset, test } from '../support/fixtures';
import { pairStandInAgent, submitPairingCode } from '../support/standInAgent';

test('acceptance 2: a code submitted in time pairs an idle, online booth', async ({
  app,
  backend,
  email,
}) => {
  await app.signIn(email);
  await app.tapButton('Add Booth');

  await submitPairingCode(backend, await app.readPairingCode(), 'Mirror 1');

  await expect(app.getButton('Shutdown')).toBeVisible();
  await expect(app.getText('Idle')).toBeVisible();
  await expect(app.getText(/^Online · seen/)).toBeVisible();
  await app.goBack();
  await expect(app.getBoothCard('Mirror 1')).toContainText('Idle');
});

test('acceptance 2: after 10 minutes the code is rejected, and a new one works', async ({
  app,
  page,
  backend,
  email,
}) => {
  await page.clock.install();
  await app.signIn(email);
  await app.tapButton('Add Booth');
  const expiredCode = await app.readPairingCode();

  await setServerClockOffset(backend, PAIRING_CODE_TTL_MS);
  await page.clock.setSystemTime(Date.now() + PAIRING_CODE_TTL_MS);

  const refusal = await submitPairingCode(backend, expiredCode, 'Mirror 1');
  expect(refusal.body.error.code).toBe('pairingCodeExpired');
  await expect(app.getText('This code has expired')).toBeVisible();

  await app.tapButton('Get a new code');
  await submitPairingCode(backend, await app.readPairingCode(), 'Mirror 1');
  await expect(app.getText('Idle')).toBeVisible();
});

test('the owner renames a booth', async ({ app, backend, owner, email }) => {
  await pairStandInAgent(backend, owner, 'Mirror 1');
  await app.signIn(email);
  await app.openBooth('Mirror 1');

  await app.tapButton('Edit');
  await app.getField('Booth name').fill('  <b>Gold</b>   Mirror ');
  await app.tapButton('Save');

  await expect(app.getButton('Shutdown')).toBeVisible();
  await app.goBack();
  await expect(app.getBoothCard('<b>Gold</b> Mirror')).toBeVisible();
});

test('pairing again keeps the booth and disconnects the old PC', async ({
  app,
  backend,
  owner,
  email,
}) => {
  const oldAgent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await app.signIn(email);
  await app.openBooth('Mirror 1');
  await app.tapButton('Edit');
  await app.tapButton(/^Pair again/);

  const { body } = await submitPairingCode(backend, await app.readPairingCode(), 'New PC');

  await expect(app.getButton('Shutdown')).toBeVisible();
  expect(body.boothId).toBe(oldAgent.boothId);
  expect((await oldAgent.sendHeartbeat()).status).toBe(401);
});

test('deleting a booth removes it and disconnects its PC', async ({
  app,
  backend,
  owner,
  email,
}) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await app.signIn(email);
  await app.openBooth('Mirror 1');
  await app.tapButton('Edit');

  await app.tapButton(/^Delete booth/);
  await expect(app.getText('Delete Mirror 1?')).toBeVisible();
  await app.tapButton('Delete booth');

  await expect(app.getText('No booths yet')).toBeVisible();
  expect((await agent.sendHeartbeat()).status).toBe(401);
});
