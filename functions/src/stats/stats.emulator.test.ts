import { HOUR_MS, MINUTE_MS } from '@boothline/domain';
import { expect } from 'vitest';

import { test } from '../../../dev/testing/albumTest';
import { createTestEvent } from '../../../dev/testing/serverTest';
import { matchRefusal, pairTestAgent } from '../../../dev/testing/testAgent';
import { REBUILD_REPEAT_DELAY_MS } from './statRebuilds';

/** An hour that is far from the fixture's event. */
const HOUR_START = (Math.floor(Date.now() / HOUR_MS) - 24) * HOUR_MS;
const getMinute = (index) => new Date(HOUR_START + index * MINUTE_MS).toISOString();
const createEvent = ({ boothId }, startMinute, endMinute) => ({
  ...createTestEvent([boothId]),
  startsAt: getMinute(startMinute),
  endsAt: getMinute(endMinute),
});

async function getViewsByEvent(album) {
  const buckets = await album.listDocuments('statBuckets');
  return Object.fromEntries(buckets.map(({ eventId, views }) => [eventId, views]));
}

test('sums minutes into UTC hours and their quarters', async ({ agent, album }) => {
  await agent.sendStats([
    { minuteStart: getMinute(14), views: 3, sessions: 2, prints: 4 },
    { minuteStart: getMinute(30), views: 1 },
    { minuteStart: getMinute(60), prints: 3 },
  ]);

  const quarters = [{ views: 3 }, { views: 0 }, { views: 1 }, { views: 0 }];
  const expected = [
    { views: 4, sessions: 2, prints: 4, quarters },
    { views: 0, prints: 3 },
  ];
  const buckets = await album.listDocuments('statBuckets');
  expect(buckets).toMatchObject(expected);
  expect(buckets[0]).toMatchObject({ boothId: agent.boothId, eventId: null });
  expect(buckets[0].hourStart.toMillis()).toBe(HOUR_START);
  expect(await album.listDocuments('fleetStatBuckets')).toMatchObject(expected);
});

test('adds installations and booths, but no repeated or older report', async ({
  agent,
  album,
  host,
  owner,
}) => {
  const otherAgent = await pairTestAgent(host, owner);
  const report = (views) => [{ minuteStart: getMinute(5), views }];

  await Promise.all([
    ...[5, 5, 2].map((views) => agent.sendStats(report(views))),
    agent.sendStats(report(10), 'reinstalled'),
    otherAgent.sendStats(report(100)),
  ]);
  await agent.sendStats(report(1));

  const buckets = await album.listDocuments('statBuckets');
  expect(buckets.map(({ views }) => views).sort()).toEqual([100, 15]);
  expect(await album.listDocuments('fleetStatBuckets')).toMatchObject([{ views: 115 }]);
});

test('follows events as they are added, moved and deleted', async ({ agent, album, owner }) => {
  const first = await owner.call('saveEvent', {
    ...createEvent(agent, -60, 30),
    albumEnabled: false,
  });
  await agent.sendStats([
    { minuteStart: getMinute(29), views: 1 },
    { minuteStart: getMinute(30), views: 10 },
  ]);
  expect(await getViewsByEvent(album)).toEqual({ [first.eventId]: 11 });

  const second = await owner.call('saveEvent', createEvent(agent, 30, 90));
  expect(await getViewsByEvent(album)).toEqual({ [first.eventId]: 1, [second.eventId]: 10 });

  await owner.call('saveEvent', { ...createEvent(agent, 300, 400), id: first.eventId });
  expect(await getViewsByEvent(album)).toEqual({ [second.eventId]: 11 });

  await owner.call('deleteEvent', second);
  expect(await getViewsByEvent(album)).toEqual({ null: 11 });
  expect(await album.listDocuments('fleetStatBuckets')).toMatchObject([{ views: 11 }]);
});

test('the schedule corrects a report that raced with a save', async ({
  agent,
  album,
  host,
  owner,
  clock,
}) => {
  const { eventId } = await owner.call('saveEvent', createEvent(agent, 0, 60));
  // The report sees no event, as if it had read the events before the save.
  const eventRef = host.firestore.doc(`organizations/${owner.orgId}/events/${eventId}`);
  await eventRef.update({ boothIds: [] });
  await agent.sendStats([{ minuteStart: getMinute(5), views: 1 }]);
  await eventRef.update({ boothIds: [agent.boothId] });

  clock.advance(REBUILD_REPEAT_DELAY_MS);
  await host.runSchedules();

  expect(await getViewsByEvent(album)).toEqual({ [eventId]: 1 });
  expect(await album.listDocuments('statRebuilds')).toEqual([]);
});

test('refuses implausible times, and keeps the other minutes', async ({ agent, album }) => {
  const times = ['1970-01-01T00:00:00Z', getMinute(0), getMinute(27 * 60)];

  const response = await agent.sendStats(times.map((minuteStart) => ({ minuteStart, views: 1 })));

  expect(response).toMatchObject(matchRefusal(400, 'invalidRequest'));
  expect(await album.listDocuments('statBuckets')).toMatchObject([{ views: 1 }]);
});

test('refuses a revoked token', async ({ agent, host, owner }) => {
  await pairTestAgent(host, owner, { boothId: agent.boothId });

  expect(await agent.sendStats([{ minuteStart: getMinute(0) }])).toMatchObject(
    matchRefusal(401, 'invalidToken'),
  );
});
