import { expect, test, vi } from 'vitest';

import { OperatorError } from '../errors';
import { POWER_ACTION_TIMEOUT_MS } from '../power/powerSequence';
import { advanceTime, createPairedBooth } from '../testing/testBooth';
import { COMMAND_ERROR_TEXTS } from './commandRunner';

const POWER_ACTIONS = ['restart', 'shutdown'];

async function createRunningBooth() {
  const booth = await createPairedBooth();
  booth.software.setRunning(true);
  await advanceTime();
  return booth;
}

test.each(POWER_ACTIONS)('%s announces and closes the software first', async (action) => {
  const { server, software, onPowerAction, sendCommand } = await createRunningBooth();
  onPowerAction.mockImplementation(() => ({
    announcedState: server.heartbeats.at(-1).state,
    isRunning: software.isRunning(),
    resultCount: server.results.length,
  }));
  await sendCommand('c1', action);
  expect(onPowerAction).toHaveBeenCalledExactlyOnceWith(action);
  expect(onPowerAction).toHaveReturnedWith({
    announcedState: 'offline',
    isRunning: false,
    resultCount: 0,
  });
});

test.each(POWER_ACTIONS)('a refused %s fails and restores the booth', async (action) => {
  const { server, powerControl, sendCommand } = await createRunningBooth();
  powerControl.refusalText = 'Access is denied.';
  await sendCommand('c1', action);
  expect(server.results).toMatchObject([
    { status: 'failed', errorText: 'Access is denied.', state: 'running' },
  ]);
});

test('restart proceeds although the software will not close and the server is away', async () => {
  const { server, software, onPowerAction, sendCommand } = await createRunningBooth();
  vi.spyOn(software, 'stop').mockRejectedValue(new OperatorError('It would not close.'));
  server.failures.sendHeartbeat = 'unreachable';
  await sendCommand('c1', 'restart');
  expect(onPowerAction).toHaveBeenCalledOnce();
});

test('shutdown is done before the power goes', async () => {
  const { server, sendCommand } = await createRunningBooth();
  await sendCommand('c1', 'shutdown');
  expect(server.results).toMatchObject([{ status: 'done', state: 'offline' }]);
});

test('a command after an accepted shutdown fails', async () => {
  const { server, sendCommand } = await createRunningBooth();
  await sendCommand('c1', 'shutdown');
  await sendCommand('c2', 'start');
  expect(server.results[1].errorText).toBe(COMMAND_ERROR_TEXTS.poweringOff);
});

test('the booth is online again if the shutdown never happens', async () => {
  const { server, sendCommand } = await createRunningBooth();
  await sendCommand('c1', 'shutdown');
  await advanceTime(POWER_ACTION_TIMEOUT_MS);
  expect(server.heartbeats.at(-1).state).toBe('idle');
});

test('restart is done only after the reboot, with the software running', async () => {
  const booth = await createRunningBooth();
  await booth.sendCommand('c1', 'restart');
  expect(booth.server.results).toEqual([]);
  await booth.reboot();
  expect(booth.server.results).toMatchObject([{ status: 'done', state: 'running' }]);
});

test('restart fails if the software does not launch after the reboot', async () => {
  const booth = await createRunningBooth();
  await booth.sendCommand('c1', 'restart');
  booth.software.launchError = 'No camera.';
  await booth.reboot();
  expect(booth.server.results).toMatchObject([{ status: 'failed', errorText: 'No camera.' }]);
});

test('restart fails if only the agent restarted', async () => {
  const booth = await createRunningBooth();
  await booth.sendCommand('c1', 'restart');
  await booth.restartAgent();
  await advanceTime(POWER_ACTION_TIMEOUT_MS);
  expect(booth.server.results).toMatchObject([{ status: 'failed', state: 'idle' }]);
  expect(booth.onPowerAction).toHaveBeenCalledOnce();
});
