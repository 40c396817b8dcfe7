import { COMMAND_TTL_MS, getCollectionPath, HOUR_MS } from '@boothline/domain';

import { expect, setServerClockOffset, test } from '../support/fixtures';
import { pairStandInAgent } from '../support/standInAgent';

test('a cold start with no network shows the cached fleet, read-only', async ({
  app,
  page,
  backend,
  owner,
  email,
}) => {
  await pairStandInAgent(backend, owner, 'Mirror 1');
  await app.signIn(email);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Mirror 1');

  await app.blockBackend();
  await page.clock.install({ time: Date.now() + HOUR_MS });
  await app.open();

  await expect(app.getText(/^You’re offline. Last updated \d\d:\d\d/)).toBeVisible();
  await expect(app.getBoothCard('Mirror 1')).toContainText('Idle');
  await app.openBooth('Mirror 1');
  await expect(app.getButton('Start')).toBeDisabled();
});

test('the app catches up as soon as the network is back', async ({
  app,
  context,
  backend,
  owner,
  email,
}) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await app.signIn(email);
  await expect(app.getBoothCard('Mirror 1')).toBeVisible();
  await context.setOffline(true);
  await expect(app.getText('You’re offline.')).toBeVisible();
  await agent.sendHeartbeat({ state: 'running' });

  await context.setOffline(false);

  await expect(app.getBoothCard('Mirror 1')).toContainText('Running');
  await expect(app.getText('You’re offline.')).toBeHidden();
});

test('a command held up by a stalled connection is refused after its 60 s', async ({
  app,
  page,
  backend,
  owner,
  email,
}) => {
  // The rules use real time. An app that believes the server is 57 s behind it has 3 s left.
  const remainingMs = 3000;
  await pairStandInAgent(backend, owner, 'Mirror 1');
  await setServerClockOffset(backend, remainingMs - COMMAND_TTL_MS);
  await app.signIn(email);
  await app.openBooth('Mirror 1');
  const endStall = await app.stallRequests(/Firestore\/Write/);

  await app.tapButton('Shutdown');
  await app.tapButton('Shut down booth');
  await expect(app.getText('Shutdown pending…')).toBeVisible();
  await page.waitForTimeout(remainingMs + 1000);
  endStall();

  await expect(app.getText('Not sent')).toBeVisible();
  const commands = await backend.firestore
    .collection(getCollectionPath(owner.orgId, 'commands'))
    .get();
  expect(commands.size).toBe(0);
});
