import { getCollectionPath, SECOND_MS } from '@boothline/domain';
import { expect } from 'vitest';

import {
  createTestEvent,
  matchCallableError,
  signInStaff,
  test,
} from '../../../dev/testing/serverTest';
import { pairTestAgent } from '../../../dev/testing/testAgent';

async function listEvents(host, { orgId }) {
  const { docs } = await host.firestore.collection(getCollectionPath(orgId, 'events')).get();
  return docs.map((snapshot) => snapshot.data());
}

test('stores an event, with null for each absent field', async ({ agent, host, owner }) => {
  const request = createTestEvent([agent.boothId]);

  await owner.call('saveEvent', request);

  const [{ startsAt, endsAt, ...fields }] = await listEvents(host, owner);
  expect({
    ...fields,
    startsAt: startsAt.toDate().toISOString(),
    endsAt: endsAt.toDate().toISOString(),
  }).toEqual({
    ...request,
    orgId: owner.orgId,
    customerPhone: null,
    address: null,
    notes: null,
    templateId: null,
    scheduledAt: (await agent.listRefreshes()).at(-1).createdAt,
  });
});

test('only a change of the times or booths moves scheduledAt', async ({ agent, host, owner }) => {
  const request = createTestEvent([agent.boothId]);
  const { eventId: id } = await owner.call('saveEvent', request);
  const getScheduledAt = async () => (await listEvents(host, owner))[0].scheduledAt.toMillis();
  const firstTime = await getScheduledAt();

  await owner.call('saveEvent', { ...request, id, notes: 'Back door' });
  expect(await getScheduledAt()).toBe(firstTime);

  await owner.call('saveEvent', { ...createTestEvent([agent.boothId], 5), id });
  expect(await getScheduledAt()).toBeGreaterThan(firstTime);
});

test.for([
  [1, 3],
  [3, 4],
  [4, 6],
  [1, 6],
])(
  'refuses hours %j during hours 2 to 5, naming the conflict',
  async ([start, end], { agent, owner }) => {
    await owner.call('saveEvent', { ...createTestEvent([agent.boothId], 2, 5), name: 'Gala' });

    await expect(
      owner.call('saveEvent', createTestEvent([agent.boothId], start, end)),
    ).rejects.toMatchObject({
      details: { code: 'eventOverlap', conflict: { eventName: 'Gala', boothName: 'Lobby' } },
    });
  },
);

test('accepts back-to-back events', async ({ agent, host, owner }) => {
  for (const hour of [2, 1, 3])
    await owner.call('saveEvent', createTestEvent([agent.boothId], hour));

  expect(await listEvents(host, owner)).toHaveLength(3);
});

test('accepts simultaneous events on different booths', async ({ agent, host, owner }) => {
  const otherAgent = await pairTestAgent(host, owner);

  await owner.call('saveEvent', createTestEvent([agent.boothId]));
  await owner.call('saveEvent', createTestEvent([otherAgent.boothId]));

  expect(await listEvents(host, owner)).toHaveLength(2);
});

test('refuses to extend an event into the next', async ({ agent, owner }) => {
  const { eventId } = await owner.call('saveEvent', createTestEvent([agent.boothId], 1));
  await owner.call('saveEvent', createTestEvent([agent.boothId], 3));

  await expect(
    owner.call('saveEvent', { ...createTestEvent([agent.boothId], 1, 4), id: eventId }),
  ).rejects.toMatchObject(matchCallableError('eventOverlap'));
});

test(
  'ten concurrent overlapping saves leave one',
  { timeout: 15 * SECOND_MS },
  async ({ agent, host, owner }) => {
    const { boothId } = await pairTestAgent(host, owner);
    const requests = Array.from({ length: 10 }, (_, index) =>
      createTestEvent(index % 2 ? [agent.boothId, boothId] : [boothId, agent.boothId], index, 20),
    );

    const results = await Promise.allSettled(
      requests.map((request) => owner.call('saveEvent', request)),
    );

    const errorCodes = results
      .filter(({ reason }) => reason)
      .map(({ reason }) => reason.details?.code);
    expect(errorCodes).toEqual(Array(9).fill('eventOverlap'));
    expect(await listEvents(host, owner)).toHaveLength(1);
  },
);

test('ten concurrent saves of separate events all succeed', async ({ agent, host, owner }) => {
  await Promise.all(
    Array.from({ length: 10 }, (_, hour) =>
      owner.call('saveEvent', createTestEvent([agent.boothId], hour)),
    ),
  );

  expect(await listEvents(host, owner)).toHaveLength(10);
});

test('concurrent saves with one idempotencyKey add one event', async ({ agent, host, owner }) => {
  const saveEvent = () =>
    owner.call('saveEvent', { ...createTestEvent([agent.boothId]), idempotencyKey: 'key' });

  const responses = await Promise.all([saveEvent(), saveEvent()]);

  expect(responses[0]).toEqual(responses[1]);
  expect(await listEvents(host, owner)).toHaveLength(1);
});

test('moving an event refreshes its old and its new booth', async ({ agent, host, owner }) => {
  const otherAgent = await pairTestAgent(host, owner);
  const { eventId } = await owner.call('saveEvent', createTestEvent([agent.boothId]));

  await owner.call('saveEvent', { ...createTestEvent([otherAgent.boothId]), id: eventId });

  expect(await agent.listRefreshes()).toHaveLength(2);
  expect(await otherAgent.listRefreshes()).toHaveLength(1);
});

test('deleting an event twice refreshes its booth once', async ({ agent, host, owner }) => {
  const { eventId } = await owner.call('saveEvent', createTestEvent([agent.boothId]));

  await owner.call('deleteEvent', { eventId });
  await owner.call('deleteEvent', { eventId });

  expect(await listEvents(host, owner)).toEqual([]);
  expect(await agent.listRefreshes()).toHaveLength(2);
});

test('a deleted booth leaves its events', async ({ agent, host, owner }) => {
  const { boothId } = await pairTestAgent(host, owner);
  await owner.call('saveEvent', createTestEvent([agent.boothId, boothId]));

  await owner.call('deleteBooth', { boothId });

  expect(await listEvents(host, owner)).toMatchObject([{ boothIds: [agent.boothId] }]);
});

test.for([
  [{ id: 'missing' }, 'eventNotFound'],
  [{ boothIds: ['missing'] }, 'boothNotFound'],
  [{ endsAt: '2020-01-01T00:00:00Z' }, 'invalidRequest'],
])('refuses %j with %s', async ([fields, code], { agent, owner }) => {
  await expect(
    owner.call('saveEvent', { ...createTestEvent([agent.boothId]), ...fields }),
  ).rejects.toMatchObject(matchCallableError(code));
});

test.for(['saveEvent', 'deleteEvent'])('%s refuses staff', async (name, { host, owner }) => {
  const staff = await signInStaff(host, owner);

  await expect(
    staff.call(name, { ...createTestEvent(['booth']), eventId: 'event' }),
  ).rejects.toMatchObject(matchCallableError('ownerOnly'));
});
