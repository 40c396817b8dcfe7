import { HEARTBEAT_INTERVAL_MS, HOUR_MS, MINUTE_MS, STAFF_UNLOCK_MINUTES } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import {
  createConfiguredBooth,
  PIN_CONFIG,
  SHUTDOWN_PIN,
  STAFF_PIN,
} from '../testing/configuredBooth';
import { advanceTime } from '../testing/testBooth';

test.each([
  [null, { shutdownPinHash: PIN_CONFIG.shutdownPinHash }],
  ['lock', { lockEnforced: true }],
  ['staffPin', PIN_CONFIG],
])('has the restriction %s', async (expected, config) => {
  const { agent } = await createConfiguredBooth(config);
  expect(agent.setupAccess.getRestriction()).toBe(expected);
});

test('opens for a time after the staff PIN', async () => {
  const { setupAccess } = (await createConfiguredBooth(PIN_CONFIG)).agent;
  await setupAccess.submitStaffPin(STAFF_PIN);
  expect(setupAccess.getRestriction()).toBeNull();
  await advanceTime(STAFF_UNLOCK_MINUTES * MINUTE_MS);
  expect(setupAccess.getRestriction()).toBe('staffPin');
});

test('opens during a timed unlock from the app', async () => {
  const { agent, sendCommand } = await createConfiguredBooth({ ...PIN_CONFIG, lockEnforced: true });
  await sendCommand('c1', 'start', { unlockMinutes: 15 });
  expect(agent.setupAccess.getRestriction()).toBeNull();
});

test('is restricted only during an event while the lock is off', async () => {
  const { agent, scheduleEvent, changeConfig } = await createConfiguredBooth();
  await scheduleEvent(HOUR_MS, 2 * HOUR_MS);
  await changeConfig({ lockEnforced: false });
  const restrictions = [];
  for (const durationMs of [0, HOUR_MS, HOUR_MS]) {
    await advanceTime(durationMs);
    restrictions.push(agent.setupAccess.getRestriction());
  }
  expect(restrictions).toEqual([null, 'event', null]);
});

test.each([true, false])(
  'opens for a timed unlock that begins during an event, with lockEnforced %s',
  async (lockEnforced) => {
    const { agent, scheduleEvent, changeConfig, sendCommand } = await createConfiguredBooth();
    await scheduleEvent(-HOUR_MS, HOUR_MS);
    await changeConfig({ lockEnforced });
    await sendCommand('c1', 'start', { unlockMinutes: 15 });
    expect(agent.setupAccess.getRestriction()).toBeNull();
  },
);

async function createBoothUnlockedBeforeEvent(config = {}) {
  const booth = await createConfiguredBooth(config);
  await booth.scheduleEvent(MINUTE_MS, 3 * HOUR_MS);
  await booth.sendCommand('c1', 'start', { unlockMinutes: 120 });
  return booth;
}

test.each([
  ['event', {}],
  ['staffPin', PIN_CONFIG],
])('has the restriction %s once an event starts in a timed unlock', async (expected, config) => {
  const { setupAccess } = (await createBoothUnlockedBeforeEvent(config)).agent;
  expect(setupAccess.getRestriction()).toBeNull();
  await advanceTime(MINUTE_MS);
  expect(setupAccess.getRestriction()).toBe(expected);
});

test('is restricted if the event started while the PC was off', async () => {
  const booth = await createBoothUnlockedBeforeEvent();
  await booth.rebootOffline(() => vi.advanceTimersByTime(2 * MINUTE_MS));
  expect(booth.agent.setupAccess.getRestriction()).toBe('event');
});

test("opens for the staff PIN's time during a longer unlock from before the event", async () => {
  const { setupAccess } = (await createBoothUnlockedBeforeEvent(PIN_CONFIG)).agent;
  await advanceTime(MINUTE_MS);
  await setupAccess.submitStaffPin(STAFF_PIN);
  expect(setupAccess.getRestriction()).toBeNull();
  await advanceTime(STAFF_UNLOCK_MINUTES * MINUTE_MS);
  expect(setupAccess.getRestriction()).toBe('staffPin');
});

test('takes the shutdown PIN as wrong', async () => {
  const { agent } = await createConfiguredBooth(PIN_CONFIG);
  expect(await agent.setupAccess.submitStaffPin(SHUTDOWN_PIN)).toBe('wrong');
});

test('opens once the token is revoked', async () => {
  const { agent, server } = await createConfiguredBooth({ ...PIN_CONFIG, lockEnforced: true });
  server.failures.sendHeartbeat = 'invalidToken';
  await advanceTime(HEARTBEAT_INTERVAL_MS);
  expect(agent.setupAccess.getRestriction()).toBeNull();
});
