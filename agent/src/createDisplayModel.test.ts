import { HOUR_MS, MINUTE_MS, SECOND_MS, STAFF_UNLOCK_MINUTES } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import { SHUTDOWN_ANNOUNCEMENT_TIMEOUT_MS } from './createAgent';
import {
  createConfiguredBooth,
  PIN_CONFIG,
  SETUP_URL,
  SHUTDOWN_PIN,
  STAFF_PIN,
} from './testing/configuredBooth';
import { advanceTime } from './testing/testBooth';

const createLockedBooth = () => createConfiguredBooth({ ...PIN_CONFIG, lockEnforced: true });

test('the shutdown PIN shuts down with no network, and opens no setting', async () => {
  const booth = await createLockedBooth();
  await booth.rebootOffline();
  expect(await booth.getDisplay().submitPin(SHUTDOWN_PIN)).toEqual({ type: 'shuttingDown' });
  expect(booth.onPowerAction).toHaveBeenCalledExactlyOnceWith('shutdown');
  expect(booth.agent.setupAccess.getRestriction()).toBe('staffPin');
});

test('the shutdown PIN announces the shutdown and closes the software', async () => {
  const { server, software, submitPin } = await createLockedBooth();
  software.setRunning(true);
  await submitPin(SHUTDOWN_PIN);
  expect(server.heartbeats.at(-1).state).toBe('offline');
  expect(software.isRunning()).toBe(false);
});

test('the shutdown PIN does not wait long for a stalled network', async () => {
  const { server, submitPin, getContent, onPowerAction } = await createLockedBooth();
  server.delaysMs.sendHeartbeat = HOUR_MS;
  void submitPin(SHUTDOWN_PIN);
  await vi.waitUntil(() => getContent().isShuttingDown, { timeout: 5000 });
  await advanceTime(SHUTDOWN_ANNOUNCEMENT_TIMEOUT_MS);
  expect(onPowerAction).toHaveBeenCalledOnce();
});

test('a repeated shutdown PIN asks the operating system once', async () => {
  const { submitPin, onPowerAction } = await createLockedBooth();
  await Promise.all([submitPin(SHUTDOWN_PIN), submitPin(SHUTDOWN_PIN)]);
  expect(onPowerAction).toHaveBeenCalledOnce();
});

test('a refused shutdown is reported, and the lock stays', async () => {
  const { powerControl, submitPin, getState } = await createLockedBooth();
  powerControl.refusalText = 'Access is denied.';
  expect(await submitPin(SHUTDOWN_PIN)).toBe('shutdownFailed');
  expect(getState()).toBe('locked');
});

test('the staff PIN yields the setup page', async () => {
  const { getDisplay } = await createLockedBooth();
  expect(await getDisplay().submitPin(STAFF_PIN)).toEqual({ type: 'staff', setupUrl: SETUP_URL });
});

test('the staff PIN unlocks for a time with no network', async () => {
  const booth = await createLockedBooth();
  await booth.rebootOffline();
  await booth.submitPin(STAFF_PIN);
  await advanceTime(STAFF_UNLOCK_MINUTES * MINUTE_MS - SECOND_MS);
  expect(booth.getState()).toBe('idle');
  await advanceTime(SECOND_MS);
  expect(booth.getState()).toBe('locked');
});

test('the staff PIN does not shorten a timed unlock', async () => {
  const { sendCommand, submitPin, getContent } = await createLockedBooth();
  await sendCommand('c1', 'start', { unlockMinutes: 120 });
  const { unlockedUntil } = getContent();
  await submitPin(STAFF_PIN);
  expect(getContent().unlockedUntil).toBe(unlockedUntil);
});

test('a new screen size is reported at once, and an equal one is not', async () => {
  const { server, getDisplay } = await createConfiguredBooth();
  const size = { width: 1080, height: 1920 };
  for (const reportedSize of [size, { ...size }]) {
    getDisplay().reportScreenSize(reportedSize);
    await advanceTime();
  }
  expect(server.heartbeats.map(({ screen }) => screen)).toEqual([undefined, size]);
});
