import {
  COMMAND_ERROR_TEXT_MAX_LENGTH,
  COMMAND_TTL_MS,
  DAY_MS,
  MINUTE_MS,
} from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import { advanceTime, createPairedBooth } from '../testing/testBooth';
import { sleep } from '../time/sleep';
import { COMMAND_ERROR_TEXTS } from './commandRunner';

async function createBoothWithSpy() {
  const booth = await createPairedBooth();
  return Object.assign(booth, { start: vi.spyOn(booth.software, 'start') });
}

const matchFailure = (errorText: string) => [{ status: 'failed', errorText }];

test('sends the state and the next sequence with each result', async () => {
  const { server, sendCommand } = await createPairedBooth();
  await sendCommand('c1', 'start');
  await sendCommand('c2', 'stop');
  const { sequence } = server.heartbeats[0];
  expect(server.results).toEqual([
    { id: 'c1', status: 'done', state: 'running', sequence: sequence + 1 },
    { id: 'c2', status: 'done', state: 'stopped', sequence: sequence + 2 },
  ]);
});

test("fails with the launch error, cut to the protocol's limit", async () => {
  const { server, software, sendCommand } = await createPairedBooth();
  software.launchError = 'x'.repeat(1000);
  await sendCommand('c1', 'start');
  expect(server.results).toMatchObject(matchFailure('x'.repeat(COMMAND_ERROR_TEXT_MAX_LENGTH)));
});

test('hides the message of an unexpected error from the operator', async () => {
  const { server, start, sendCommand } = await createBoothWithSpy();
  start.mockRejectedValue(new TypeError('x is undefined'));
  await sendCommand('c1', 'start');
  expect(server.results).toMatchObject(matchFailure(COMMAND_ERROR_TEXTS.unexpected));
});

test.each(['selfTest', 'constructor'])('fails the unknown type %s', async (type) => {
  const { server, sendCommand } = await createPairedBooth();
  await sendCommand('c1', type);
  expect(server.results).toMatchObject(matchFailure(COMMAND_ERROR_TEXTS.unknownType));
});

test('keeps polling while a command executes, and queues the next one', async () => {
  const { server, start, sendCommand } = await createBoothWithSpy();
  start.mockImplementation(() => sleep(5000));
  await sendCommand('c1', 'start');
  await sendCommand('c2', 'stop');
  expect(server.polls.at(-1).inProgressCommandIds).toEqual(['c1', 'c2']);
  await advanceTime(5000);
  expect(server.results.map(({ id }) => id)).toEqual(['c1', 'c2']);
});

test('executes a command once although it is delivered again after a restart', async () => {
  const booth = await createBoothWithSpy();
  await booth.sendCommand('c1', 'start');
  await booth.restartAgent();
  await booth.sendCommand('c1', 'start');
  expect(booth.start).toHaveBeenCalledOnce();
  expect(booth.server.results).toMatchObject([{ status: 'done' }, { status: 'done' }]);
});

test('fails a command that a crash interrupted, without executing it again', async () => {
  const booth = await createBoothWithSpy();
  booth.start.mockReturnValue(new Promise(() => {}));
  await booth.sendCommand('c1', 'start');
  await booth.restartAgent();
  await booth.sendCommand('c1', 'start');
  expect(booth.start).toHaveBeenCalledOnce();
  expect(booth.server.results[0].errorText).toBe(COMMAND_ERROR_TEXTS.interrupted);
});

test('does not execute a command whose ID cannot be saved', async () => {
  const { server, storage, start, sendCommand } = await createBoothWithSpy();
  storage.isFull = true;
  await sendCommand('c1', 'start');
  expect(start).not.toHaveBeenCalled();
  expect(server.results).toMatchObject(matchFailure(COMMAND_ERROR_TEXTS.unsaved));
});

test('retries a result across a restart, with the state at that time', async () => {
  const booth = await createPairedBooth();
  booth.server.failures.sendCommandResult = 'internal';
  await booth.sendCommand('c1', 'start');
  await booth.reboot();
  booth.server.failures = {};
  await advanceTime(MINUTE_MS);
  expect(booth.server.results).toMatchObject([{ id: 'c1', status: 'done', state: 'idle' }]);
});

test('stops retrying the result of a command that no longer exists', async () => {
  const { server, sendCommand } = await createPairedBooth();
  server.failures.sendCommandResult = 'commandNotFound';
  await sendCommand('c1', 'start');
  server.failures = {};
  await advanceTime(MINUTE_MS);
  expect(server.results).toEqual([]);
});

test('does not begin a command whose response stalled past its expiry', async () => {
  const { server, start, sendCommand } = await createBoothWithSpy();
  server.pollResponseDelayMs = COMMAND_TTL_MS;
  await sendCommand('c1', 'start');
  vi.setSystemTime(0);
  await advanceTime(COMMAND_TTL_MS);
  expect(start).not.toHaveBeenCalled();
  expect(server.results).toMatchObject(matchFailure(COMMAND_ERROR_TEXTS.expired));
});

test('does not begin a command that expired in the queue', async () => {
  const { server, start, sendCommand } = await createBoothWithSpy();
  start.mockImplementation(() => sleep(2 * COMMAND_TTL_MS));
  await sendCommand('c1', 'start');
  await sendCommand('c2', 'stop');
  await advanceTime(2 * COMMAND_TTL_MS);
  expect(server.results[1].errorText).toBe(COMMAND_ERROR_TEXTS.expired);
});

test("executes a command although the PC's clock is years ahead", async () => {
  const booth = await createPairedBooth();
  await booth.restartAgent(() => vi.setSystemTime(Date.now() + 5000 * DAY_MS));
  await booth.sendCommand('c1', 'start');
  expect(booth.server.results).toMatchObject([{ status: 'done' }]);
});
