import { randomUUID } from 'node:crypto';

import {
  type AlertPrefs,
  getAlertPrefsPath,
  getCollectionPath,
  getUserPath,
  HOUR_MS,
  type Member,
} from '@boothline/domain';
import { collection, doc, getDocs, orderBy, query, setDoc, where } from 'firebase/firestore';
import { test as baseTest } from 'vitest';

import type { OperatorClient } from '../backend/operatorClient';
import { FakeClock } from './fakeClock';
import { pairTestAgent, type TestAgent } from './testAgent';
import { createTestEmail, startTestHost, type TestHost } from './testHost';

interface ServerFixtures {
  clock: FakeClock;
  host: TestHost;
  owner: OperatorClient;
  agent: TestAgent;
}

/**
 * `test` with fixtures, each created only for a test that names it: a host on a fake clock whose
 * schedules run on request, the owner of a new organization, and a booth paired to it.
 */
export const test = baseTest.extend<ServerFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from it.
  clock: ({}, use) => use(new FakeClock()),
  host: async ({ clock }, use) => {
    const host = await startTestHost({ clock, runSchedules: false });
    await use(host);
    await host.stop();
  },
  owner: async ({ host }, use) => use(await host.signIn()),
  agent: async ({ host, owner }, use) => use(await pairTestAgent(host, owner)),
});

/** Adds a user to the organization of `owner` as staff, and signs them in. */
export async function signInStaff(
  host: TestHost,
  { orgId }: OperatorClient,
  status: Member['status'] = 'active',
) {
  const email = createTestEmail();
  const { uid: userId } = await host.auth.createUser({ email });
  const member: Member = { orgId, userId, email, role: 'staff', status };
  await host.firestore.doc(getUserPath(userId)).set({ email, orgId });
  await host.firestore.collection(getCollectionPath(orgId, 'members')).doc(userId).set(member);
  return host.signIn(email);
}

/** For `rejects.toMatchObject` on a callable. */
export function matchCallableError(code: string) {
  return { details: { code } };
}

/** Returns the user's alerts, oldest first, as the rules let the app read them. */
export async function listAlerts({ firestore, orgId, userId }: OperatorClient) {
  const alerts = collection(firestore, getCollectionPath(orgId, 'alerts'));
  const { docs } = await getDocs(
    query(alerts, where('userId', '==', userId), orderBy('createdAt')),
  );
  return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

export function setAlertPrefs({ firestore, userId }: OperatorClient, prefs: Partial<AlertPrefs>) {
  return setDoc(doc(firestore, getAlertPrefsPath(userId)), prefs, { merge: true });
}

const EVENT_BASE_TIME = Date.now();

/** Returns a `saveEvent` request. The hours count from the start of the test file. */
export function createTestEvent(boothIds: string[], startHour = 1, endHour = startHour + 1) {
  return {
    name: 'Wedding',
    customerName: 'Customer',
    startsAt: new Date(EVENT_BASE_TIME + startHour * HOUR_MS).toISOString(),
    endsAt: new Date(EVENT_BASE_TIME + endHour * HOUR_MS).toISOString(),
    timeZone: 'Europe/London',
    boothIds,
    albumEnabled: true,
  };
}

export function createTestPushToken() {
  return `ExponentPushToken[${randomUUID()}]`;
}
