import { HOUR_MS, MINUTE_MS } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import { createConfiguredBooth, PIN_CONFIG, SHUTDOWN_PIN } from '../testing/configuredBooth';
import { advanceTime, PAIRING_INPUT } from '../testing/testBooth';

test('reports a shutdown once, before the power goes', async () => {
  const booth = await createConfiguredBooth(PIN_CONFIG);
  await Promise.all([booth.submitPin(SHUTDOWN_PIN), booth.submitPin(SHUTDOWN_PIN)]);
  await advanceTime();
  expect(booth.server.pinShutdowns).toHaveLength(1);
  await booth.reboot();
  expect(booth.server.pinShutdowns).toHaveLength(1);
});

test('reports an offline shutdown after the next boot, with its own time', async () => {
  const booth = await createConfiguredBooth(PIN_CONFIG);
  await booth.rebootOffline(() => vi.setSystemTime(0));
  await advanceTime(5 * MINUTE_MS);
  const expectedTime = Date.parse(booth.server.getTime());
  await booth.submitPin(SHUTDOWN_PIN);
  await advanceTime(HOUR_MS);
  booth.server.failures = {};
  await booth.reboot();
  const times = booth.server.pinShutdowns.map(({ occurredAt }) => Date.parse(occurredAt));
  expect(times).toEqual([expect.closeTo(expectedTime, -3)]);
});

test('reports no shutdown that the system refused', async () => {
  const booth = await createConfiguredBooth(PIN_CONFIG);
  booth.powerControl.refusalText = 'Access is denied.';
  await booth.submitPin(SHUTDOWN_PIN);
  await advanceTime();
  expect(booth.server.pinShutdowns).toEqual([]);
});

test('shuts down and reports it with a full disk', async () => {
  const booth = await createConfiguredBooth(PIN_CONFIG);
  booth.storage.isFull = true;
  expect(await booth.submitPin(SHUTDOWN_PIN)).toBe('shuttingDown');
  await advanceTime();
  expect(booth.server.pinShutdowns).toHaveLength(1);
});

test.each([
  ['unreachable', 1],
  ['routeNotFound', 1],
  ['invalidRequest', 0],
] as const)('after the error %s, sends %i reports', async (code, expectedCount) => {
  const booth = await createConfiguredBooth(PIN_CONFIG);
  booth.server.failures = { sendPinShutdown: code };
  await booth.submitPin(SHUTDOWN_PIN);
  await advanceTime();
  booth.server.failures = {};
  await advanceTime(MINUTE_MS);
  expect(booth.server.pinShutdowns).toHaveLength(expectedCount);
});

test('does not report a shutdown to the next pairing', async () => {
  const booth = await createConfiguredBooth(PIN_CONFIG);
  booth.server.failures = { sendPinShutdown: 'unreachable' };
  await booth.submitPin(SHUTDOWN_PIN);
  await booth.agent.pair(PAIRING_INPUT);
  booth.server.failures = {};
  await advanceTime(MINUTE_MS);
  expect(booth.server.pinShutdowns).toEqual([]);
});
