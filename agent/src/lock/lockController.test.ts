import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import { PHOTO_SESSION_GRACE_MS, PHOTO_SESSION_TIMEOUT_MS } from '../activity/photoSessionGate';
import { createConfiguredBooth } from '../testing/configuredBooth';
import { advanceTime } from '../testing/testBooth';

async function createUnlockedBooth() {
  const booth = await createConfiguredBooth({ lockEnforced: true });
  await booth.sendCommand('unlock', 'start', { unlockMinutes: 15 });
  return booth;
}

async function createBoothInPhotoSession() {
  const booth = await createConfiguredBooth();
  booth.software.setRunning(true);
  booth.activity.emitEvent({ type: 'view' });
  await booth.changeConfig({ lockEnforced: true });
  return booth;
}

test('unlocks and locks on schedule after a reboot with no server', async () => {
  const booth = await createConfiguredBooth();
  await booth.scheduleEvent(HOUR_MS, 2 * HOUR_MS);
  await booth.rebootOffline();
  const states = [];
  for (const durationMs of [HOUR_MS - SECOND_MS, SECOND_MS, HOUR_MS - SECOND_MS, SECOND_MS]) {
    await advanceTime(durationMs);
    states.push(booth.getState());
  }
  expect(states).toEqual(['locked', 'idle', 'idle', 'locked']);
});

test('reports the end of an event at once', async () => {
  const { server, scheduleEvent } = await createConfiguredBooth();
  await scheduleEvent(-HOUR_MS, 5 * SECOND_MS);
  await advanceTime(5 * SECOND_MS);
  expect(server.heartbeats.at(-1).state).toBe('locked');
});

test('tells the display of a boundary', async () => {
  const { getDisplay, scheduleEvent } = await createConfiguredBooth();
  await scheduleEvent(5 * SECOND_MS, HOUR_MS);
  const display = getDisplay();
  const listener = vi.fn(() => display.getContent().lock);
  display.onChange(listener);
  await advanceTime(5 * SECOND_MS);
  expect(listener).toHaveLastReturnedWith(null);
});

test('names the next event on the lock', async () => {
  const { getContent, scheduleEvent } = await createConfiguredBooth();
  await scheduleEvent(HOUR_MS, 2 * HOUR_MS);
  expect(getContent().lock.nextEvent).toMatchObject({ name: 'Gala', timeZone: 'Europe/London' });
});

test('locks when the photo session in progress ends', async () => {
  const { activity, getState } = await createBoothInPhotoSession();
  expect(getState()).toBe('running');
  activity.emitEvent({ type: 'session' });
  expect(getState()).toBe('locked');
});

test('waits at most 2 minutes, however often the photo session starts over', async () => {
  const { activity, getState } = await createBoothInPhotoSession();
  await advanceTime(PHOTO_SESSION_GRACE_MS - SECOND_MS);
  activity.emitEvent({ type: 'view' });
  expect(getState()).toBe('running');
  await advanceTime(SECOND_MS);
  expect(getState()).toBe('locked');
});

test('does not wait for the photo session of software that has exited', async () => {
  const { software, getState } = await createBoothInPhotoSession();
  software.setRunning(false);
  expect(getState()).toBe('locked');
});

test('does not wait for an abandoned photo session', async () => {
  const { activity, changeConfig, getState } = await createConfiguredBooth();
  activity.emitEvent({ type: 'view' });
  await advanceTime(PHOTO_SESSION_TIMEOUT_MS);
  await changeConfig({ lockEnforced: true });
  expect(getState()).toBe('locked');
});

test('stays locked after a Start without unlockMinutes', async () => {
  const { sendCommand, findResult } = await createConfiguredBooth({ lockEnforced: true });
  await sendCommand('c1', 'start');
  expect(findResult('c1')).toMatchObject({ status: 'done', state: 'locked' });
});

test('unlocks software that is already running', async () => {
  const { software, sendCommand, findResult } = await createConfiguredBooth({ lockEnforced: true });
  software.setRunning(true);
  await sendCommand('c1', 'start', { unlockMinutes: 15 });
  expect(findResult('c1')).toMatchObject({ status: 'done', state: 'running' });
});

test.each([0, 121, '15'])('fails a Start with unlockMinutes %j', async (unlockMinutes) => {
  const { sendCommand, findResult } = await createConfiguredBooth({ lockEnforced: true });
  await sendCommand('c1', 'start', { unlockMinutes });
  expect(findResult('c1')).toMatchObject({ status: 'failed', state: 'locked' });
});

test('reports the end of a timed unlock at once', async () => {
  const { server } = await createUnlockedBooth();
  const { unlockedUntil } = server.heartbeats.at(-1);
  expect(unlockedUntil).toBe(server.getTime(15 * MINUTE_MS - 100));
});

test('keeps a timed unlock across a restart, until its end', async () => {
  const booth = await createUnlockedBooth();
  await booth.restartAgent();
  await advanceTime(15 * MINUTE_MS - SECOND_MS);
  expect(booth.getState()).toBe('running');
  await advanceTime(SECOND_MS);
  expect(booth.server.heartbeats.at(-1)).toMatchObject({
    state: 'locked',
    unlockedUntil: undefined,
  });
});

test('ends a timed unlock on Stop', async () => {
  const { sendCommand, getState } = await createUnlockedBooth();
  await sendCommand('c1', 'stop');
  expect(getState()).toBe('locked');
});

test('forgets a timed unlock when the lock is turned off', async () => {
  const { changeConfig, getState } = await createUnlockedBooth();
  await changeConfig({ lockEnforced: false });
  await changeConfig({ lockEnforced: true });
  expect(getState()).toBe('locked');
});
