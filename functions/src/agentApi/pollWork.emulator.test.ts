import { MINUTE_MS, POLL_MAX_TIMEOUT_SEC, pollResponseSchema } from '@boothline/domain';
import { expect, vi } from 'vitest';

import { test } from '../../../dev/testing/serverTest';
import { matchRefusal, pairTestAgent } from '../../../dev/testing/testAgent';
import { MAX_COMMANDS_PER_POLL } from '../commands/deliverCommands';
import { ListenerPool } from '../database/listenerPool';

const getCommandIds = ({ body }) => body.commands.map(({ id }) => id);

/** Starts a long poll, and resolves once the server has verified the token and is waiting. */
async function openPoll(agent, fields = {}) {
  const observeQuery = vi.spyOn(ListenerPool.prototype, 'observeQuery');
  const response = agent.poll({ timeoutSec: POLL_MAX_TIMEOUT_SEC, ...fields });
  await vi.waitFor(() => expect(observeQuery).toHaveBeenCalled(), { timeout: 10_000 });
  const signal = observeQuery.mock.lastCall.at(-1);
  observeQuery.mockRestore();
  return { response, signal };
}

test('a waiting poll receives a new command, which becomes acked', async ({ agent, owner }) => {
  const { response } = await openPoll(agent);

  const commandId = await owner.sendCommand(agent.boothId, 'start');

  const { commands } = pollResponseSchema.parse((await response).body);
  const { status, expiresAt } = await agent.getCommand(commandId);
  expect(commands).toEqual([
    { id: commandId, type: 'start', payload: {}, expiresAt: expiresAt.toDate().toISOString() },
  ]);
  expect(status).toBe('acked');
});

test('releases its listener after responding', async ({ agent }) => {
  const { response, signal } = await openPoll(agent, { timeoutSec: 0.05 });

  await response;

  await vi.waitFor(() => expect(signal.aborted).toBe(true));
});

test('delivers the oldest commands first, up to the limit', async ({ agent, owner }) => {
  const commandIds = [];
  for (let index = 0; index <= MAX_COMMANDS_PER_POLL; index++) {
    commandIds.push(await owner.sendCommand(agent.boothId, 'start'));
  }

  expect(getCommandIds(await agent.poll())).toEqual(commandIds.slice(0, MAX_COMMANDS_PER_POLL));
});

test('times out empty', async ({ agent }) => {
  expect(getCommandIds(await agent.poll({ timeoutSec: 0.05 }))).toEqual([]);
});

test("does not deliver another booth's command", async ({ agent, host, owner }) => {
  const otherAgent = await pairTestAgent(host, owner);
  const { response } = await openPoll(agent);

  await owner.sendCommand(otherAgent.boothId, 'shutdown');
  const commandId = await owner.sendCommand(agent.boothId, 'start');

  expect(getCommandIds(await response)).toEqual([commandId]);
});

test('delivers nothing after expiresAt, before any schedule', async ({ agent, clock, owner }) => {
  await agent.receiveCommand('stop');
  await owner.sendCommand(agent.boothId, 'shutdown');
  clock.advance(2 * MINUTE_MS);

  expect(getCommandIds(await agent.poll())).toEqual([]);
});

test('redelivers an acked command without extending its deadline', async ({ agent, clock }) => {
  const commandId = await agent.receiveCommand('start');
  const expectedCommand = await agent.getCommand(commandId);
  clock.advance(5000);

  expect(getCommandIds(await agent.poll())).toEqual([commandId]);
  expect(await agent.getCommand(commandId)).toEqual(expectedCommand);
});

test('does not redeliver a command in progress', async ({ agent, owner }) => {
  const inProgressCommandIds = [await agent.receiveCommand('start')];
  const { response } = await openPoll(agent, { inProgressCommandIds });

  const nextId = await owner.sendCommand(agent.boothId, 'stop');

  expect(getCommandIds(await response)).toEqual([nextId]);
});

test('an abandoned poll does not hide a command from the live one', async ({ agent, owner }) => {
  const abandonedPoll = await openPoll(agent);
  const livePoll = await openPoll(agent);

  const commandId = await owner.sendCommand(agent.boothId, 'start');

  expect(getCommandIds(await abandonedPoll.response)).toEqual([commandId]);
  expect(getCommandIds(await livePoll.response)).toEqual([commandId]);
});

test('a poll held open by a revoked token delivers nothing', async ({ agent, host, owner }) => {
  const { response } = await openPoll(agent);
  await pairTestAgent(host, owner, { boothId: agent.boothId });

  const commandId = await owner.sendCommand(agent.boothId, 'shutdown');

  expect(await response).toMatchObject(matchRefusal(401, 'invalidToken'));
  expect(await agent.getCommand(commandId)).toMatchObject({ status: 'pending' });
});

test('refuses a timeoutSec over the limit', async ({ agent }) => {
  const response = await agent.poll({ timeoutSec: POLL_MAX_TIMEOUT_SEC + 1 });

  expect(response).toMatchObject(matchRefusal(400, 'invalidRequest'));
});
