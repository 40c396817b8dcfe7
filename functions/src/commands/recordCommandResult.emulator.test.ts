import { BOOTH_STATE_AFTER_COMMAND, getResultTimeoutMs, MINUTE_MS } from '@boothline/domain';
import { expect } from 'vitest';

import { test } from '../../../dev/testing/serverTest';
import { matchRefusal, pairTestAgent } from '../../../dev/testing/testAgent';

test.for(['start', 'stop', 'restart', 'shutdown'] as const)(
  'a done %s without a state implies the booth state',
  async (type, { agent }) => {
    const commandId = await agent.receiveCommand(type);

    expect(await agent.sendResult(commandId)).toMatchObject({ status: 200, body: {} });

    expect(await agent.getCommand(commandId)).toMatchObject({ status: 'done' });
    expect(await agent.getBooth()).toMatchObject({
      state: BOOTH_STATE_AFTER_COMMAND[type],
      online: type !== 'shutdown',
      restartDeadline: null,
    });
  },
);

test('writes the command and the reported state in one commit', async ({ agent }) => {
  const commandId = await agent.receiveCommand('start');

  await agent.sendResult(commandId, { state: 'locked', sequence: 1 });

  const booth = await agent.boothRef.get();
  expect(booth.get('state')).toBe('locked');
  expect((await agent.getCommandRef(commandId).get()).updateTime).toEqual(booth.updateTime);
});

test('a failure records errorText and leaves the state', async ({ agent }) => {
  const commandId = await agent.receiveCommand('restart');

  await agent.sendResult(commandId, { status: 'failed', errorText: 'Access is denied.' });

  expect(await agent.getCommand(commandId)).toMatchObject({
    status: 'failed',
    errorText: 'Access is denied.',
  });
  expect(await agent.getBooth()).toMatchObject({ state: 'idle', restartDeadline: null });
});

test('a result older than the last heartbeat finishes only the command', async ({ agent }) => {
  const commandId = await agent.receiveCommand('start');
  await agent.sendHeartbeat({ state: 'stopped', sequence: 5 });

  await agent.sendResult(commandId, { state: 'running', sequence: 4 });

  expect(await agent.getCommand(commandId)).toMatchObject({ status: 'done' });
  expect(await agent.getBooth()).toMatchObject({ state: 'stopped' });
});

test('a result and a concurrent older heartbeat end in the newer state', async ({ agent }) => {
  const commandId = await agent.receiveCommand('start');

  const responses = await Promise.all([
    agent.sendResult(commandId, { state: 'running', sequence: 2 }),
    agent.sendHeartbeat({ state: 'idle', sequence: 1 }),
  ]);

  expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
  expect(await agent.getBooth()).toMatchObject({ state: 'running' });
});

test('a second result changes nothing', async ({ agent, clock }) => {
  const commandId = await agent.receiveCommand('start');
  await agent.sendResult(commandId);
  const expected = [await agent.getCommand(commandId), await agent.getBooth()];
  clock.advance(1000);

  const response = await agent.sendResult(commandId, { status: 'failed', state: 'stopped' });

  expect(response.status).toBe(200);
  expect([await agent.getCommand(commandId), await agent.getBooth()]).toEqual(expected);
});

test('a late result replaces a timeout failure, once', async ({ agent, clock, host }) => {
  const commandId = await agent.receiveCommand('shutdown');
  clock.advance(getResultTimeoutMs('shutdown'));
  await agent.sendHeartbeat();
  await host.runSchedules();

  await agent.sendResult(commandId);
  await agent.sendResult(commandId, { status: 'failed' });

  const command = await agent.getCommand(commandId);
  expect(command).toMatchObject({ status: 'done' });
  expect(command).not.toHaveProperty('errorText');
  expect(await agent.getBooth()).toMatchObject({ online: true });
});

test('a result does not change an expired command', async ({ agent, clock, host, owner }) => {
  const commandId = await owner.sendCommand(agent.boothId, 'start');
  clock.advance(2 * MINUTE_MS);
  await host.runSchedules();

  await agent.sendResult(commandId);

  expect(await agent.getCommand(commandId)).toMatchObject({ status: 'expired' });
});

test("refuses another booth's command", async ({ agent, host, owner }) => {
  const otherAgent = await pairTestAgent(host, owner);
  const commandId = await agent.receiveCommand('start');

  expect(await otherAgent.sendResult(commandId)).toMatchObject(matchRefusal(403, 'boothMismatch'));
  expect(await agent.getCommand(commandId)).toMatchObject({ status: 'acked' });
  expect(await otherAgent.getBooth()).toMatchObject({ state: 'idle' });
});

test("does not find another organization's command", async ({ agent, host }) => {
  const otherAgent = await pairTestAgent(host, await host.signIn());
  const commandId = await agent.receiveCommand('start');

  const response = await otherAgent.sendResult(commandId);

  expect(response).toMatchObject(matchRefusal(404, 'commandNotFound'));
  expect(await agent.getCommand(commandId)).toMatchObject({ status: 'acked' });
});

test.for(['a%2Fb', '__id__', '%E0'])('refuses the command ID %s', async (id, { agent }) => {
  expect(await agent.sendResult(id)).toMatchObject(matchRefusal(400, 'invalidRequest'));
});

test.for(['start', 'stop'])('a done %s keeps a reported lock', async (type, { agent }) => {
  await agent.sendResult(await agent.receiveCommand(type), { state: 'locked' });

  expect(await agent.getBooth()).toMatchObject({ state: 'locked' });
});
