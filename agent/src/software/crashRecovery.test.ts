import { HOUR_MS } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import { createConfiguredBooth } from '../testing/configuredBooth';
import { advanceTime } from '../testing/testBooth';
import { sleep } from '../time/sleep';
import type { SoftwareExit } from './boothSoftware';
import { MAX_RELAUNCH_COUNT, RELAUNCH_DELAY_MS, RELAUNCH_WINDOW_MS } from './crashRecovery';

async function createRunningBooth() {
  const booth = await createConfiguredBooth();
  booth.software.setRunning(true);
  async function endSoftware(exit: SoftwareExit, count = 1) {
    for (let index = 0; index < count; index += 1) {
      booth.software.setRunning(false, exit);
      await advanceTime(2 * RELAUNCH_DELAY_MS);
    }
  }
  const isCrashReported = () => booth.server.heartbeats.at(-1).hasSoftwareCrashed;
  return Object.assign(booth, { endSoftware, isCrashReported });
}

test('relaunches three times without a report', async () => {
  const booth = await createRunningBooth();
  await booth.endSoftware('crash', MAX_RELAUNCH_COUNT);
  expect([booth.getState(), booth.isCrashReported()]).toEqual(['running', false]);
});

test('reports the fourth crash, across an agent restart, until the software runs', async () => {
  const booth = await createRunningBooth();
  await booth.endSoftware('crash', MAX_RELAUNCH_COUNT + 1);
  await booth.restartAgent();
  expect([booth.getState(), booth.isCrashReported()]).toEqual(['idle', true]);

  await booth.sendCommand('c1', 'start');
  expect([booth.getState(), booth.isCrashReported()]).toEqual(['running', false]);
});

test('forgets relaunches after 10 minutes', async () => {
  const booth = await createRunningBooth();
  await booth.endSoftware('crash', MAX_RELAUNCH_COUNT);
  await advanceTime(RELAUNCH_WINDOW_MS);
  await booth.endSoftware('crash');
  expect(booth.getState()).toBe('running');
});

test('counts a launch that fails as a relaunch', async () => {
  const booth = await createRunningBooth();
  const start = vi.spyOn(booth.software, 'start');
  booth.software.launchError = 'It was not found.';
  await booth.endSoftware('crash');
  await advanceTime(2 * RELAUNCH_WINDOW_MS);
  expect([start.mock.calls.length, booth.isCrashReported()]).toEqual([MAX_RELAUNCH_COUNT, true]);
});

test.each([
  ['clean', true, 'idle'],
  ['requested', true, 'idle'],
  ['unknown', false, 'idle'],
  ['unknown', true, 'running'],
] as const)('after a %s exit with hasEvent %s, the booth is %s', async (exit, hasEvent, state) => {
  const booth = await createRunningBooth();
  if (hasEvent) await booth.scheduleEvent(-HOUR_MS, HOUR_MS);
  await booth.endSoftware(exit);
  expect(booth.getState()).toBe(state);
});

test.each(['stop', 'restart', 'shutdown'])('%s cancels a pending relaunch', async (type) => {
  const booth = await createRunningBooth();
  booth.software.setRunning(false, 'crash');
  await booth.sendCommand('c1', type);
  await advanceTime(2 * RELAUNCH_DELAY_MS);
  expect(booth.software.isRunning()).toBe(false);
});

test('a slow Stop that finds the software already crashed relaunches nothing', async () => {
  const booth = await createRunningBooth();
  vi.spyOn(booth.software, 'stop').mockImplementation(async () => {
    booth.software.setRunning(false, 'crash');
    await sleep(2 * RELAUNCH_DELAY_MS);
  });
  await booth.sendCommand('c1', 'stop');
  await advanceTime(4 * RELAUNCH_DELAY_MS);
  expect(booth.getState()).toBe('stopped');
});

test('waits for a locked booth to unlock', async () => {
  const booth = await createRunningBooth();
  await booth.scheduleEvent(10 * RELAUNCH_DELAY_MS, HOUR_MS);
  await booth.endSoftware('crash');
  expect(booth.software.isRunning()).toBe(false);

  await advanceTime(10 * RELAUNCH_DELAY_MS);
  expect(booth.getState()).toBe('running');
});
