import { randomUUID } from 'node:crypto';

import { getCollectionPath, HOUR_MS } from '@boothline/domain';
import { expect } from 'vitest';

import { test } from '../../../dev/testing/serverTest';
import { matchRefusal, pairTestAgent } from '../../../dev/testing/testAgent';
import { RATE_LIMITS } from '../security/rateLimits';

const createReport = (time = Date.now() - HOUR_MS) => ({
  id: randomUUID(),
  occurredAt: new Date(time).toISOString(),
});

async function listCommands(host, { orgId }) {
  const { docs } = await host.firestore.collection(getCollectionPath(orgId, 'commands')).get();
  return docs.map((snapshot) => snapshot.data());
}

test('stores a repeated report once, at its own time', async ({ agent, host, owner }) => {
  const report = createReport();
  for (let count = 0; count < 2; count++) {
    expect(await agent.post('pin-shutdowns', report)).toMatchObject({ status: 200, body: {} });
  }

  const commands = await listCommands(host, owner);
  expect(commands).toMatchObject([{ boothId: agent.boothId, type: 'pinShutdown', status: 'done' }]);
  expect(commands[0].createdAt.toDate().toISOString()).toBe(report.occurredAt);
  expect(commands[0].finishedAt).toEqual(commands[0].createdAt);
});

test('a report leaves the booth online and delivers nothing', async ({ agent }) => {
  expect((await agent.post('pin-shutdowns', createReport())).status).toBe(200);

  expect((await agent.poll()).body.commands).toEqual([]);
  expect(await agent.getBooth()).toMatchObject({ state: 'idle', online: true });
});

test('replaces a future time with server time', async ({ agent, host, owner, clock }) => {
  await agent.post('pin-shutdowns', createReport(clock.now() + HOUR_MS));

  const [{ createdAt }] = await listCommands(host, owner);
  expect(createdAt.toMillis()).toBeLessThanOrEqual(clock.now());
});

test('refuses a revoked token', async ({ agent, host, owner }) => {
  await pairTestAgent(host, owner, { boothId: agent.boothId });

  expect(await agent.post('pin-shutdowns', createReport())).toMatchObject(
    matchRefusal(401, 'invalidToken'),
  );
});

test.for([{ id: 'a/b' }, { occurredAt: 'today' }])('refuses %j', async (fields, { agent }) => {
  expect(await agent.post('pin-shutdowns', { ...createReport(), ...fields })).toMatchObject(
    matchRefusal(400, 'invalidRequest'),
  );
});

test("limits a booth's reports", async ({ agent }) => {
  for (let count = 0; count < RATE_LIMITS.pinShutdownsPerBooth.maxCount; count++) {
    await agent.post('pin-shutdowns', createReport());
  }

  expect(await agent.post('pin-shutdowns', createReport())).toMatchObject(
    matchRefusal(429, 'rateLimited'),
  );
});

test('a member cannot write such an entry', async ({ agent, owner }) => {
  await expect(owner.sendCommand(agent.boothId, 'pinShutdown')).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
