import { DAY_MS } from '@boothline/domain';
import { expect } from 'vitest';

import { test } from '../../../dev/testing/serverTest';
import { pairTestAgent } from '../../../dev/testing/testAgent';
import { HISTORY_RETENTION_MS } from '../retention/deleteOldDocuments';

const pollCommandIds = async (agent, fields = {}) =>
  (await agent.poll(fields)).body.commands.map(({ id }) => id);
const listStatuses = async (agent) => (await agent.listRefreshes()).map(({ status }) => status);

/** Returns the ID of the newest. */
async function queueRefreshes(owner, agent, count) {
  await Promise.all(
    Array.from({ length: count }, () => owner.sendCommand(agent.boothId, 'lockRefresh')),
  );
  return (await agent.listRefreshes()).at(-1).id;
}

test('neither expires nor times out', async ({ agent, clock, host, owner }) => {
  const refreshId = await owner.sendCommand(agent.boothId, 'lockRefresh');

  for (const expectedStatus of ['pending', 'acked']) {
    clock.advance(DAY_MS);
    await host.runSchedules();
    expect(await listStatuses(agent)).toEqual([expectedStatus]);
    expect(await pollCommandIds(agent)).toEqual([refreshId]);
  }
});

test('its result records the receipt of the config, and nothing else about the booth', async ({
  agent,
  clock,
}) => {
  const refreshId = await agent.receiveCommand('lockRefresh');
  const expectedBooth = await agent.getBooth();
  clock.advance(1000);

  await agent.sendResult(refreshId, { state: 'running' });

  expect(await listStatuses(agent)).toEqual(['done']);
  const configReceivedAt = (await agent.getCommand(refreshId)).createdAt;
  expect(await agent.getBooth()).toEqual({ ...expectedBooth, configReceivedAt });
});

test('a failed result records no receipt', async ({ agent }) => {
  await agent.sendResult(await agent.receiveCommand('lockRefresh'), { status: 'failed' });
  expect(await agent.getBooth()).not.toHaveProperty('configReceivedAt');
});

test('of 200, only the newest precedes a control command', async ({ agent, owner }) => {
  const newestId = await queueRefreshes(owner, agent, 200);
  const startId = await owner.sendCommand(agent.boothId, 'start');

  expect(await pollCommandIds(agent)).toEqual([newestId, startId]);
});

test('an older one is not delivered while the newest is in progress', async ({ agent, owner }) => {
  const inProgressCommandIds = [await queueRefreshes(owner, agent, 2)];

  expect(await pollCommandIds(agent, { inProgressCommandIds })).toEqual([]);
});

test('a result supersedes older ones, and no newer one', async ({ agent, owner }) => {
  const refreshId = await queueRefreshes(owner, agent, 2);
  await owner.sendCommand(agent.boothId, 'lockRefresh');

  await agent.sendResult(refreshId);

  expect(await listStatuses(agent)).toEqual(['expired', 'done', 'pending']);
});

test('the schedule leaves each booth its newest', async ({ agent, host, owner }) => {
  const otherAgent = await pairTestAgent(host, owner);
  await queueRefreshes(owner, otherAgent, 1);
  await queueRefreshes(owner, agent, 3);

  await host.runSchedules();

  expect(await listStatuses(agent)).toEqual(['expired', 'expired', 'pending']);
  expect(await listStatuses(otherAgent)).toEqual(['pending']);
});

test('a moved counter baseline queues one', async ({ agent }) => {
  await agent.reportPrinter({ totalPrints: 500 }, { totalPrints: 501 }, { totalPrints: 3 });

  expect(await listStatuses(agent)).toEqual(['pending']);
});

test('pairing again queues one after the retention of the last', async ({
  agent,
  clock,
  host,
  owner,
}) => {
  await agent.sendResult(await agent.receiveCommand('lockRefresh'));
  clock.advance(HISTORY_RETENTION_MS);
  await host.runSchedules();

  await pairTestAgent(host, owner, { boothId: agent.boothId });

  expect(await listStatuses(agent)).toEqual(['pending']);
});

test('pairing again queues one for the new PC', async ({ agent, host, owner }) => {
  await agent.sendResult(await agent.receiveCommand('lockRefresh'));

  await pairTestAgent(host, owner, { boothId: agent.boothId });

  expect(await listStatuses(agent)).toEqual(['done', 'pending']);
});
