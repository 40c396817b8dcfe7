import {
  BOOTH_NAME_MAX_LENGTH,
  COMMAND_TTL_MS,
  CONTROL_COMMAND_TYPES,
  OFFLINE_TIMEOUT_MS,
  ORGANIZATION_NAME_MAX_LENGTH,
} from '@boothline/domain';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteField, serverTimestamp, setLogLevel, Timestamp } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';

import { PROJECT_ID } from '../dev/backend/loopbackEnvironment';

const ORG = 'organizations/rules-test';
const ROLES = ['owner', 'staff', 'invited', 'outsider', 'signedOut'];
const MEMBERS = ['owner', 'staff'];
const getRelativeTime = (offsetMs) => Timestamp.fromMillis(Date.now() + offsetMs);

let environment;
const clients = {};

function seedDocuments(documents) {
  return environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    const batch = firestore.batch();
    for (const [path, data] of Object.entries(documents)) batch.set(firestore.doc(path), data);
    return batch.commit();
  });
}

/** Runs `operation` as each role in turn, and returns the roles that were not denied. */
async function getAllowedRoles(operation, roles = ROLES) {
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

const isAllowedForOwner = async (operation) =>
  (await getAllowedRoles(operation, ['owner'])).length === 1;

beforeAll(async () => {
  setLogLevel('silent');
  const [host, port] = inject('emulators').firestoreHost.split(':');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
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
});
afterAll(() => environment.cleanup());

describe.each([
  { path: 'users/staff', readers: ['staff'], listers: [] },
  { path: ORG, readers: MEMBERS, listers: [] },
  { path: `${ORG}/members/invited`, readers: MEMBERS, listers: MEMBERS },
  { path: `${ORG}/booths/booth`, readers: MEMBERS, listers: MEMBERS },
  { path: `${ORG}/printerStatuses/booth`, readers: MEMBERS, listers: MEMBERS },
  { path: `${ORG}/commands/command`, readers: MEMBERS, listers: MEMBERS },
  { path: `${ORG}/boothSecrets/booth`, readers: [], listers: [] },
  { path: 'signInCodes/code', readers: [], listers: [] },
  { path: 'pairingCodes/code', readers: [], listers: [] },
  { path: 'rateLimits/window', readers: [], listers: [] },
  { path: `${ORG}/undefinedCollection/document`, readers: [], listers: [] },
])('$path', ({ path, readers, listers }) => {
  beforeAll(() =>
    environment.withSecurityRulesDisabled((context) =>
      context.firestore().doc(path).set({}, { merge: true }),
    ),
  );

  test('get', async () => {
    expect(await getAllowedRoles((client) => client.doc(path).get())).toEqual(readers);
  });

  test('list', async () => {
    expect(await getAllowedRoles((client) => client.doc(path).parent.get())).toEqual(listers);
  });

  test.each([
    ['create', (client, role) => client.doc(path).parent.doc(`${role}2`).set({ name: 'New' })],
    ['update', (client) => client.doc(path).update({ role: 'owner', status: 'active' })],
    ['delete', (client) => client.doc(path).delete()],
  ])('%s is denied', async (_, operation) => {
    expect(await getAllowedRoles(operation)).toEqual([]);
  });
});

test('nobody can grant themselves a role', async () => {
  const grantRole = (client, role) =>
    client.doc(`${ORG}/members/${role}`).set({ role: 'owner', status: 'active' });

  expect(await getAllowedRoles(grantRole)).toEqual([]);
});

test('nobody can query across organizations', async () => {
  expect(await getAllowedRoles((client) => client.collectionGroup('booths').get())).toEqual([]);
});

describe.each([
  { subject: 'an organization', path: ORG, maxLength: ORGANIZATION_NAME_MAX_LENGTH },
  { subject: 'a booth', path: `${ORG}/booths/booth`, maxLength: BOOTH_NAME_MAX_LENGTH },
])('renaming $subject', ({ path, maxLength }) => {
  const canUpdate = (fields) => isAllowedForOwner((client) => client.doc(path).update(fields));

  test('is for the owner only', async () => {
    const rename = (client, role) => client.doc(path).update({ name: role });

    expect(await getAllowedRoles(rename)).toEqual(['owner']);
  });

  test.each(['A', 'Café 2', '写'.repeat(maxLength), '📸'.repeat(maxLength / 2)])(
    'accepts %j',
    async (name) => expect(await canUpdate({ name })).toBe(true),
  );

  test.each(['', ' ', 'a\nb', 'x'.repeat(maxLength + 1), 7, null, deleteField()])(
    'refuses %j',
    async (name) => expect(await canUpdate({ name })).toBe(false),
  );

  test('cannot change another field', async () => {
    expect(await canUpdate({ name: 'Other', ownerId: 'staff' })).toBe(false);
  });
});

describe('creating a command', () => {
  function addCommand(client, role, overrides = {}) {
    const command = {
      boothId: 'online',
      type: 'start',
      payload: {},
      status: 'pending',
      createdBy: role,
      createdAt: serverTimestamp(),
      expiresAt: getRelativeTime(COMMAND_TTL_MS),
      ...overrides,
    };
    const fields = Object.entries(command).filter(([, value]) => value !== undefined);
    return client.collection(`${ORG}/commands`).add(Object.fromEntries(fields));
  }
  const canAdd = (overrides) =>
    isAllowedForOwner((client, role) => addCommand(client, role, overrides));

  beforeAll(() =>
    seedDocuments({
      [`${ORG}/booths/online`]: { online: true, lastSeenAt: getRelativeTime(-30_000) },
      [`${ORG}/booths/offline`]: { online: false, lastSeenAt: getRelativeTime(0) },
      [`${ORG}/booths/overdue`]: { online: true, lastSeenAt: getRelativeTime(-OFFLINE_TIMEOUT_MS) },
      [`${ORG}-other/booths/foreign`]: { online: true, lastSeenAt: getRelativeTime(0) },
    }),
  );

  test('is for active members only', async () => {
    expect(await getAllowedRoles(addCommand)).toEqual(MEMBERS);
  });

  test.each(CONTROL_COMMAND_TYPES)('accepts %s', async (type) => {
    expect(await canAdd({ type })).toBe(true);
  });

  test.each([
    { boothId: 'offline' },
    { boothId: 'overdue' },
    { boothId: 'foreign' },
    { boothId: 'online/' },
    { type: 'sendTemplate' },
    { payload: { path: 'x' } },
    { status: 'done' },
    { createdBy: 'staff' },
    { errorText: 'extra field' },
    { expiresAt: null },
  ])('refuses %j', async (overrides) => {
    expect(await canAdd(overrides)).toBe(false);
  });

  test.each([
    ['expiresAt', -1000],
    ['expiresAt', 2 * COMMAND_TTL_MS],
    ['createdAt', -1000],
  ])('refuses %s at now + %i ms', async (field, offsetMs) => {
    expect(await canAdd({ [field]: getRelativeTime(offsetMs) })).toBe(false);
  });

  test.each(['boothId', 'type', 'payload', 'status', 'createdBy', 'createdAt', 'expiresAt'])(
    'requires %s',
    async (field) => expect(await canAdd({ [field]: undefined })).toBe(false),
  );
});
