import { createSimulatedBooth } from '../../dev/booths/simulatedBooth';
import { seedPrintHistory } from '../../dev/seed/seedPrintHistory';
import { saveEvent } from '../support/events';
import { expect, getAddresses, test } from '../support/fixtures';
import { pairStandInAgent } from '../support/standInAgent';

test('forecast: a run-out shows on Fleet and Booth Detail with one alert, until a roll change', async ({
  app,
  backend,
  owner,
  email,
}) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await saveEvent(owner, agent.boothId);
  await agent.reportPrinter({ remainingPrints: 58 });
  await app.signIn(email);
  await expect(app.getBoothCard('Mirror 1')).toContainText('58 prints left');
  const forecast = app.getText(/^Paper runs out around .*\d\d:\d\d$/);
  await expect(forecast).toBeHidden();

  await seedPrintHistory(getAddresses(backend), owner, agent.boothId, 58);
  await agent.reportPrinter({ remainingPrints: 56 });
  await agent.reportPrinter({ remainingPrints: 54 });
  await expect(forecast).toBeVisible();
  await expect(app.getButton('Alerts, 1 unread')).toBeVisible();
  expect(backend.push.getPushes(owner.userId)).toMatchObject([
    { title: 'Mirror 1: paper running out' },
  ]);

  await app.openBooth('Mirror 1');
  await expect(app.getText(/Have a new roll ready/)).toBeVisible();
  await agent.reportPrinter({ remainingPrints: 400 });
  await expect(forecast).toBeHidden();
  await app.goBack();
  await app.tapButton(/^Alerts/);
  await expect(app.getText(/^Cleared at/)).toBeVisible();
});

test('crash recovery: the agent relaunches the software, then alerts until Start works', async ({
  app,
  backend,
  owner,
  email,
}, testInfo) => {
  const booth = await createSimulatedBooth({
    serverUrl: backend.agentUrl,
    stateDirectory: testInfo.outputPath('booth'),
    isSoftwareRunning: true,
  });
  try {
    await booth.pair((await owner.call('createPairingCode', {})).code, 'Mirror 1');
    await app.signIn(email);
    booth.crashSoftware();
    await expect.poll(() => booth.getSnapshot().state).toBe('running');
    await expect(app.getBoothCard('Mirror 1')).toContainText('Running');
    expect(backend.push.getPushes(owner.userId)).toEqual([]);

    booth.setLaunchError('The camera was not found.');
    booth.crashSoftware();
    await app.tapButton(/Mirror 1: software keeps closing/);
    const advice = app.getText(/^It was reopened 3 times/);
    await expect(advice).toBeVisible();

    booth.setLaunchError(null);
    await app.tapButton('Start');
    await expect(advice).toBeHidden();
    await app.goBack();
    await app.tapButton('Alerts, 1 unread');
    await expect(app.getText(/^Running again at/)).toBeVisible();
    expect(backend.push.getPushes(owner.userId)).toHaveLength(1);
  } finally {
    await booth.stop();
  }
});
