import {
  DEFAULT_ALERT_PREFS,
  MAX_BOOTHS_PER_ORGANIZATION,
  MAX_THRESHOLD_PCT,
  MIN_THRESHOLD_PCT,
} from '@boothline/domain';
import { arrayUnion, serverTimestamp } from 'firebase/firestore';
import { beforeAll, describe, expect, test } from 'vitest';

import {
  getAllowedRoles,
  getRelativeTime,
  isAllowedForOwner,
  MEMBERS,
  ORG,
  seedDocuments,
  startRulesEnvironment,
} from '../dev/testing/rulesEnvironment';

const ALERTS = `${ORG}/alerts`;
const createIds = (count) =>
  Array.from({ length: count }, (_, index) => `${index}`.padStart(20, 'x'));

beforeAll(startRulesEnvironment);

describe('an alert', () => {
  const markRead = (client, id) =>
    client.doc(`${ALERTS}/${id}`).update({ readAt: serverTimestamp() });

  beforeAll(() =>
    seedDocuments(
      Object.fromEntries(
        [...MEMBERS, 'invited', 'outsider'].map((userId) => [
          `${ALERTS}/${userId}`,
          { userId, readAt: null },
        ]),
      ),
    ),
  );

  describe.each([
    ['read', (client, userId) => client.doc(`${ALERTS}/${userId}`).get()],
    ['listed', (client, userId) => client.collection(ALERTS).where('userId', '==', userId).get()],
    ['marked read', markRead],
  ])('is %s', (_, operation) => {
    test.each(MEMBERS)('for %s by that user only', async (userId) => {
      expect(await getAllowedRoles((client) => operation(client, userId))).toEqual([userId]);
    });

    test('only while its user is an active member', async () => {
      expect(await getAllowedRoles(operation)).toEqual(MEMBERS);
    });
  });

  test.each([
    ['listing all', (client) => client.collection(ALERTS).get()],
    ['create', (client, userId) => client.collection(ALERTS).add({ userId, readAt: null })],
    ['delete', (client, userId) => client.doc(`${ALERTS}/${userId}`).delete()],
  ])('%s is denied', async (_, operation) => {
    expect(await getAllowedRoles(operation)).toEqual([]);
  });

  test.each([
    ['a null readAt', { readAt: null }],
    ['an earlier readAt', { readAt: getRelativeTime(-1000) }],
    ['clearedAt', { readAt: serverTimestamp(), clearedAt: serverTimestamp() }],
    ['userId', { readAt: serverTimestamp(), userId: 'staff' }],
  ])('refuses %s', async (_, fields) => {
    expect(await isAllowedForOwner((client) => client.doc(`${ALERTS}/owner`).update(fields))).toBe(
      false,
    );
  });

  test('is marked read in a batch of 100, in which some are read already', async () => {
    const paths = createIds(100).map((id) => `${ALERTS}/${id}`);
    const createAlert = (index) => ({
      userId: 'owner',
      readAt: index % 2 ? getRelativeTime(-1000) : null,
    });
    await seedDocuments(Object.fromEntries(paths.map((path, index) => [path, createAlert(index)])));

    const isAllowed = await isAllowedForOwner((client) => {
      const batch = client.batch();
      for (const path of paths) batch.update(client.doc(path), { readAt: serverTimestamp() });
      return batch.commit();
    });

    expect(isAllowed).toBe(true);
  });
});

describe('alertPrefs', () => {
  const setPrefs =
    (prefs, options = {}) =>
    (client) =>
      client.doc('users/owner/settings/alertPrefs').set(prefs, options);

  test('are written by their user only', async () => {
    expect(await getAllowedRoles(setPrefs(DEFAULT_ALERT_PREFS))).toEqual(['owner']);
  });

  test.each([
    { offline: false },
    { thresholdPct: MIN_THRESHOLD_PCT },
    { thresholdPct: MAX_THRESHOLD_PCT },
  ])('accept %j alone', async (prefs) =>
    expect(await isAllowedForOwner(setPrefs(prefs))).toBe(true),
  );

  test('accept a merged arrayUnion', async () => {
    expect(
      await isAllowedForOwner(setPrefs({ mutedBoothIds: arrayUnion('booth') }, { merge: true })),
    ).toBe(true);
  });

  test.each([
    [MAX_BOOTHS_PER_ORGANIZATION, true],
    [MAX_BOOTHS_PER_ORGANIZATION + 1, false],
  ])('allowing %i muted booths is %s', async (count, expected) => {
    expect(await isAllowedForOwner(setPrefs({ mutedBoothIds: createIds(count) }))).toBe(expected);
  });

  test.each([
    { paperLow: 1 },
    { ribbonLow: 'yes' },
    { printerError: null },
    { offline: [] },
    { paperRunOut: 0 },
    { softwareCrash: 'no' },
    { thresholdPct: MIN_THRESHOLD_PCT - 1 },
    { thresholdPct: MAX_THRESHOLD_PCT + 1 },
    { thresholdPct: 15.5 },
    { thresholdPct: '15' },
    { mutedBoothIds: 'booth' },
    { mutedBoothIds: [{ id: 'booth' }] },
    { mutedBoothIds: ['x'.repeat(129)] },
    { sound: true },
  ])('refuse %j', async (prefs) => {
    expect(await isAllowedForOwner(setPrefs(prefs))).toBe(false);
  });
});
