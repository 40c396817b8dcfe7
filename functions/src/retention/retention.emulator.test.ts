import { randomUUID } from 'node:crypto';

import { DAY_MS, getCollectionPath, MESSAGE_TTL_MS, MINUTE_MS } from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { expect } from 'vitest';

import { listAlerts, test } from '../../../dev/testing/serverTest';
import { addTemplate } from '../../../dev/testing/testTemplates';
import indexes from '../../../firestore.indexes.json';
import { deleteOldDocuments, HISTORY_RETENTION_MS } from './deleteOldDocuments';

async function listIds(host, { orgId }, name) {
  const { docs } = await host.firestore.collection(getCollectionPath(orgId, name)).get();
  return docs.map(({ id }) => id);
}

function getTtlCollections() {
  return indexes.fieldOverrides
    .filter(({ ttl, fieldPath }) => ttl && fieldPath === 'deleteAt')
    .map(({ collectionGroup }) => collectionGroup);
}

test('the schedule deletes a command exactly at the end of its retention', async ({
  agent,
  clock,
  host,
}) => {
  const commandId = await agent.receiveCommand('start');
  await agent.sendResult(commandId);

  clock.advance(HISTORY_RETENTION_MS - 1);
  await host.runSchedules();
  expect(await agent.getCommand(commandId)).toMatchObject({ status: 'done' });

  clock.advance(1);
  await host.runSchedules();
  expect(await agent.getCommand(commandId)).toBeUndefined();
});

test.for([
  [['done', 'failed'], ['pending']],
  [['failed', 'done'], []],
])(
  'refreshes that ended as %j leave %j after their retention',
  async ([results, expectedStatuses], { agent, clock, host }) => {
    for (const status of results)
      await agent.sendResult(await agent.receiveCommand('lockRefresh'), { status });

    clock.advance(HISTORY_RETENTION_MS);
    await deleteOldDocuments({ firestore: host.firestore, clock });

    expect((await agent.listRefreshes()).map(({ status }) => status)).toEqual(expectedStatuses);
  },
);

test('a queued template outlasts a delivered one, and still reaches its booth', async ({
  agent,
  clock,
  host,
  owner,
}) => {
  const request = { templateId: await addTemplate(owner), boothIds: [agent.boothId] };
  const sendTemplate = async () =>
    (await owner.call('sendTemplate', { ...request, sendId: randomUUID() })).deliveryIds[0];
  await agent.sendResult(await sendTemplate());
  const queuedId = await sendTemplate();

  clock.advance(2 * HISTORY_RETENTION_MS);
  await host.runSchedules();

  expect(await listIds(host, owner, 'templateDeliveries')).toEqual([queuedId]);
  expect((await agent.poll()).body.commands).toMatchObject([{ id: queuedId }]);
});

test('an open alert outlasts a cleared one, even with the deleteAt of an earlier release', async ({
  agent,
  clock,
  host,
  owner,
}) => {
  await agent.reportPrinter({ paperPct: 10, ribbonPct: 10 }, { paperPct: 100, ribbonPct: 10 });
  const alerts = host.firestore.collection(getCollectionPath(owner.orgId, 'alerts'));
  for (const { id } of await listAlerts(owner))
    await alerts.doc(id).update({ deleteAt: Timestamp.fromMillis(clock.now()) });

  clock.advance(HISTORY_RETENTION_MS);
  await deleteOldDocuments({ firestore: host.firestore, clock });

  expect(await listAlerts(owner)).toMatchObject([{ type: 'ribbonLow', clearedAt: null }]);
  expect(getTtlCollections()).not.toContain('alerts');
});

test('old messages are deleted, at most maxCount in a run', async ({
  agent,
  clock,
  host,
  owner,
}) => {
  for (const text of ['First', 'Second']) await owner.sendMessage(agent.boothId, { text });

  const remainingCounts = [];
  for (const durationMs of [HISTORY_RETENTION_MS, MESSAGE_TTL_MS + 10 * MINUTE_MS, 0]) {
    clock.advance(durationMs);
    await deleteOldDocuments({ firestore: host.firestore, clock }, 1);
    remainingCounts.push((await listIds(host, owner, 'messages')).length);
  }

  expect(remainingCounts).toEqual([2, 1, 0]);
});

test('each code, challenge and rate limit has a deleteAt under a TTL policy', async ({
  clock,
  host,
  owner,
}) => {
  await owner.call('requestSignInCode', { email: 'guest@example.com' });
  await owner.call('createPairingCode', {});
  await owner.call('startPasskeySignIn', {});

  for (const name of ['signInCodes', 'pairingCodes', 'passkeyChallenges', 'rateLimits']) {
    const { docs } = await host.firestore.collection(name).get();
    const lifetimes = docs.map((snapshot) => snapshot.get('deleteAt').toMillis() - clock.now());
    expect(getTtlCollections()).toContain(name);
    expect(lifetimes).not.toEqual([]);
    expect(Math.max(...lifetimes)).toBeLessThanOrEqual(DAY_MS + 10 * MINUTE_MS);
  }
});
