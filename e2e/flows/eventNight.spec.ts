import { HOUR_MS, MINUTE_MS } from '@boothline/domain';

import { test } from '../support/displayBooth';
import { saveEvent } from '../support/events';
import { expect } from '../support/fixtures';
import { pairStandInAgent } from '../support/standInAgent';

const PRINTER = { brand: 'DNP', model: 'DS620', totalPrints: 500, error: null } as const;

function getTimes(startOffsetMs: number, endOffsetMs: number) {
  const toTime = (offsetMs: number) => new Date(Date.now() + offsetMs).toISOString();
  return { startsAt: toTime(startOffsetMs), endsAt: toTime(endOffsetMs) };
}

test('readiness: an event is "2 to fix" until its booth has the schedule and a fresh roll', async ({
  app,
  owner,
  email,
  displayBooth: { booth, boothId },
}) => {
  booth.setPrinter({ ...PRINTER, paperPct: 20, ribbonPct: 20, remainingPrints: 80 });
  await app.signIn(email);
  await expect(app.getText('80 prints left')).toBeVisible();
  await booth.powerOff();
  await saveEvent(owner, boothId, getTimes(5 * HOUR_MS, 9 * HOUR_MS));
  await app.openTab('Calendar');
  await app.chooseOption('List');
  await app.tapButton(/Garden Wedding.*2 to fix/);
  await expect(app.getButton(/^Schedule not received/)).toBeVisible();

  await app.tapButton(/^80 prints left, about 240 needed/);
  await expect(app.getText(/^Load a fresh roll/)).toBeVisible();
  booth.setPrinter({ ...PRINTER, paperPct: 100, ribbonPct: 100, remainingPrints: 400 });
  await booth.powerOn();
  await expect(app.getText('That’s sorted.')).toBeVisible();
  await app.tapButton('Done');
  await app.goBack();
  await expect(app.getButton(/Garden Wedding.*Ready/)).toBeVisible();
});

test('overtime: one tap reopens a locked booth, and an overlap is refused', async ({
  app,
  owner,
  email,
  displayBooth: { booth, boothId },
}) => {
  await saveEvent(owner, boothId, { name: 'Club Night', ...getTimes(HOUR_MS, 2 * HOUR_MS) });
  const { eventId } = await saveEvent(owner, boothId, getTimes(-HOUR_MS, -MINUTE_MS));
  await app.signIn(email);
  await app.openBooth('Mirror 1');
  await app.tapButton(/^Lock & schedule/);
  await app.setSwitch('Lock outside events', true);
  await expect.poll(() => booth.getSnapshot().state).toBe('locked');
  await app.open(`/events/${eventId}`);

  await app.tapButton('+30 min');
  await expect(app.getText(/^Extended until [^.]*$/)).toBeVisible();
  await expect.poll(() => booth.getSnapshot().state).not.toBe('locked');

  await expect(async () => {
    await app.tapButton('+60 min');
    await expect(app.getText(/already booked for “Club Night”/)).toBeVisible({ timeout: 2000 });
  }).toPass();
});

test('fleet-wide control: each booth has its own result, for a command and a message', async ({
  app,
  backend,
  owner,
  email,
  displayBooth: { booth },
}) => {
  const failingAgent = await pairStandInAgent(backend, owner, 'Studio');
  const offlineAgent = await pairStandInAgent(backend, owner, 'Classic');
  await offlineAgent.sendHeartbeat({ state: 'offline' });
  await app.signIn(email);
  await app.getBoothCard('Studio').click({ delay: 700 });
  await app.tapButton('Select all 3');
  await app.tapButton('Control');
  await app.tapButton('Start');
  await app.tapButton('Start 2 booths');

  await expect(app.getText('Start: 1 done · 1 waiting · 1 skipped')).toBeVisible();
  expect(booth.getSnapshot().state).toBe('running');
  await expect(app.getButton(/^Classic.*Skipped: booth offline/)).toBeVisible();
  const { id } = await failingAgent.receiveCommand();
  await failingAgent.sendResult(id, { status: 'failed', errorText: 'No booth software is set' });
  await expect(app.getButton(/^Studio.*No booth software is set/)).toBeVisible();

  await app.goBack();
  await app.tapButton('Message');
  await app.getField('Message').fill('Last call!');
  await app.tapButton('Send');
  expect((await failingAgent.receiveMessage()).text).toBe('Last call!');
  await expect(app.getText('Message: 1 done · 2 waiting')).toBeVisible();
  await expect(app.getButton(/^Classic.*Booth offline/)).toBeVisible();
});

test('activity: a booth lists its commands with their outcome, and its alerts', async ({
  app,
  backend,
  owner,
  email,
}) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await owner.sendCommand(agent.boothId, 'start');
  const { id } = await agent.receiveCommand();
  await agent.sendResult(id, { status: 'failed', errorText: 'No booth software is set' });
  await agent.reportPrinter({ error: 'Paper jam' });
  await agent.reportPinShutdown();

  await app.signIn(email);
  await app.openBooth('Mirror 1');
  await app.tapButton('All activity');
  await expect(app.getText(/^(Start by you|Mirror 1: .*|Shut down with .*)$/)).toHaveText([
    'Shut down with the PIN',
    /^Mirror 1: /,
    'Start by you',
  ]);
  await expect(app.getText(/· No booth software is set$/)).toBeVisible();
});
