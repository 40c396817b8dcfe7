import { beforeAll, expect, test } from 'vitest';

import {
  getAllowedRoles,
  MEMBERS,
  ORG,
  seedDocuments,
  startRulesEnvironment,
} from '../dev/testing/rulesEnvironment';

const READERS = [
  ...['albums', 'photos', 'guestbookClips', 'statBuckets', 'fleetStatBuckets'].map((name) => [
    name,
    MEMBERS,
  ]),
  ...['uploads', 'storedFiles', 'mediaDeletions', 'statHours', 'statRebuilds'].map((name) => [
    name,
    [],
  ]),
];

beforeAll(startRulesEnvironment);

test.each(READERS)('%s is read by %j and written by no client', async (name, expectedRoles) => {
  const path = `${ORG}/${name}`;
  await seedDocuments({ [`${path}/item`]: { eventId: 'event' } });

  expect(await getAllowedRoles((client) => client.doc(`${path}/item`).get())).toEqual(
    expectedRoles,
  );
  expect(await getAllowedRoles((client) => client.collection(path).get())).toEqual(expectedRoles);
  for (const write of [
    (client) => client.collection(path).add({ eventId: 'event' }),
    (client) => client.doc(`${path}/item`).update({ eventId: 'other' }),
    (client) => client.doc(`${path}/item`).delete(),
  ]) {
    expect(await getAllowedRoles(write)).toEqual([]);
  }
});
