import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel, Timestamp } from 'firebase/firestore';

import { saveRuleCoverage } from './saveRuleCoverage';
import { getTestEmulators } from './testEmulators';

export const ORG = 'organizations/rules-test';
const ROLES = ['owner', 'staff', 'invited', 'outsider', 'signedOut'];
export const MEMBERS = ['owner', 'staff'];
export const getRelativeTime = (offsetMs) => Timestamp.fromMillis(Date.now() + offsetMs);

let environment;
const clients = {};

export function seedDocuments(documents) {
  return environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    const batch = firestore.batch();
    for (const [path, data] of Object.entries(documents))
      batch.set(firestore.doc(path), data, { merge: true });
    return batch.commit();
  });
}

/** Runs `operation` as each role in turn, and returns the roles that were not denied. */
export async function getAllowedRoles(operation, roles = ROLES) {
  const allowedRoles = [];
  for (const role of roles) {
    try {
      await operation(clients[role], role);
      allowedRoles.push(role);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedRoles;
}

export const isAllowedForOwner = async (operation) =>
  (await getAllowedRoles(operation, ['owner'])).length === 1;

/** Connects a client for each role, and seeds the organization. Returns the teardown. */
export async function startRulesEnvironment() {
  setLogLevel('silent');
  const { firestoreHost, firestoreProjectId } = getTestEmulators();
  const [host, port] = firestoreHost.split(':');
  environment = await initializeTestEnvironment({
    projectId: firestoreProjectId,
    firestore: { host, port: Number(port) },
  });
  for (const role of ROLES) {
    const context =
      role === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(role);
    clients[role] = context.firestore();
  }
  await seedDocuments({
    [ORG]: { name: 'Company', ownerId: 'owner' },
    [`${ORG}/members/owner`]: { role: 'owner', status: 'active' },
    [`${ORG}/members/staff`]: { role: 'staff', status: 'active' },
    [`${ORG}/members/invited`]: { role: 'staff', status: 'invited' },
    [`${ORG}-other/members/outsider`]: { role: 'owner', status: 'active' },
    [`${ORG}/booths/booth`]: { name: 'Lobby', online: true, lastSeenAt: getRelativeTime(0) },
  });
  return async () => {
    await saveRuleCoverage(firestoreHost, firestoreProjectId);
    await environment.cleanup();
  };
}
