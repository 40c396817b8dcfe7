import { HEARTBEAT_INTERVAL_MS, MINUTE_MS, STAFF_UNLOCK_MINUTES } from '@boothline/domain';
import { expect, test } from 'vitest';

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
