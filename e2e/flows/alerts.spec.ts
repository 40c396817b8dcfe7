import { getAlertPrefsPath } from '@boothline/domain';

import { expect, test } from '../support/fixtures';
import { pairStandInAgent } from '../support/standInAgent';

test('acceptance 5: paper that drops to 14% sends one push and one alert, and 13% sends no more', async ({
  app,
  page,
  backend,
  owner,
  email,
}) => {
  const getPushes = async () =>
    (await fetch(`${backend.url}/dev/pushes?userId=${owner.userId}`)).json();
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await agent.reportPrinter({ paperPct: 20 });
  await app.signIn(email);
  await expect(app.getBoothCard('Mirror 1')).toContainText('20%');

  await agent.reportPrinter({ paperPct: 14 });
  await expect(app.getButton('Alerts, 1 unread')).toBeVisible();
  expect(await getPushes()).toMatchObject([{ title: 'Mirror 1: paper low' }]);

  await agent.reportPrinter({ paperPct: 13 });
  await expect(app.getBoothCard('Mirror 1')).toContainText('13%');
  await app.tapButton('Alerts, 1 unread');
  await expect(page.getByRole('button', { name: /^Mirror 1: paper low/ })).toHaveCount(1);
  expect(await getPushes()).toHaveLength(1);
});

test('a threshold chosen in the settings applies to the next heartbeat', async ({
  app,
  page,
  backend,
  owner,
  email,
}) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await app.signIn(email);
  await app.tapButton('Alerts');
  await app.tapButton('Alert Settings');
  await page.getByRole('radio', { name: '30%' }).tap();
  await app.setSwitch('Ribbon low', false);
  const prefs = backend.firestore.doc(getAlertPrefsPath(owner.userId));
  await expect
    .poll(async () => (await prefs.get()).data())
    .toEqual({ thresholdPct: 30, ribbonLow: false });

  await agent.reportPrinter({ paperPct: 28, ribbonPct: 28 });

  await app.goBack();
  await expect(app.getText('Mirror 1: paper low')).toBeVisible();
  await app.tapButton('Mark all read');
  await expect(app.getText('All caught up')).toBeVisible();
  await expect(app.getText('Mirror 1: ribbon low')).toBeHidden();
});

test('a muted booth lists its alert without a push', async ({ app, backend, owner, email }) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await app.signIn(email);
  await app.openBooth('Mirror 1');
  await app.setSwitch('Mute notifications', true);
  const prefs = backend.firestore.doc(getAlertPrefsPath(owner.userId));
  await expect.poll(async () => (await prefs.get()).exists).toBe(true);

  await agent.reportPrinter({ error: 'Paper jam', errorCode: 'paperJam' });

  await app.goBack();
  await expect(app.getButton('Alerts, 1 unread')).toBeVisible();
  expect(backend.push.getPushes(owner.userId)).toEqual([]);
});

test('a push that the server sent opens its booth when tapped', async ({
  app,
  page,
  backend,
  owner,
  email,
}) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await app.signIn(email);
  await agent.reportPrinter({ error: 'Paper jam', errorCode: 'paperJam' });
  await expect(app.getButton('Alerts, 1 unread')).toBeVisible();

  const [push] = backend.push.getPushes(owner.userId);
  await page.evaluate((data) => fakePushDevice.tapNotification(data), push.data);

  await expect(app.getButton('Shutdown')).toBeVisible();
  await app.goBack();
  await expect(app.getButton('Alerts')).toBeVisible();
});

test('turning notifications on registers the phone until sign-out', async ({
  app,
  backend,
  owner,
  email,
}) => {
  const tokens = backend.firestore.collection(`users/${owner.userId}/pushTokens`);
  const getTokenCount = async () => (await tokens.get()).size;
  await app.signIn(email);
  await app.tapButton('Alerts');
  await app.tapButton(/^Turn on notifications/);
  await expect.poll(getTokenCount).toBe(1);

  await app.goBack();
  await app.tapButton('Account');
  await app.tapButton('Sign out');
  await expect(app.getText('Sign out of Boothline?')).toBeVisible();
  await app.tapButton('Sign out');

  await expect.poll(getTokenCount).toBe(0);
});
