import {
  BOOTH_NAME_MAX_LENGTH,
  COMMAND_TTL_MS,
  CONTROL_COMMAND_TYPES,
  COUNTER_LABEL_MAX_LENGTH,
  OFFLINE_TIMEOUT_MS,
  ORGANIZATION_NAME_MAX_LENGTH,
  UNLOCK_MAX_MINUTES,
} from '@boothline/domain';
import { deleteField, serverTimestamp } from 'firebase/firestore';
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

beforeAll(startRulesEnvironment);

describe.each([
  { path: 'users/staff', readers: ['staff'], listers: [] },
  { path: 'users/staff/pushTokens/token', readers: ['staff'], listers: ['staff'] },
  { path: 'users/staff/settings/alertPrefs', readers: ['staff'], listers: [] },
  { path: 'users/staff/settings/undefinedDocument', readers: [], listers: [] },
  { path: ORG, readers: MEMBERS, listers: [] },
  { path: `${ORG}/members/invited`, readers: MEMBERS, listers: MEMBERS },
  { path: `${ORG}/booths/booth`, readers: MEMBERS, listers: MEMBERS },
  { path: `${ORG}/printerStatuses/booth`, readers: MEMBERS, listers: MEMBERS },
  { path: `${ORG}/commands/command`, readers: MEMBERS, listers: MEMBERS },
  { path: `${ORG}/events/event`, readers: MEMBERS, listers: MEMBERS },
  { path: `${ORG}/messages/message`, readers: MEMBERS, listers: MEMBERS },
  { path: `${ORG}/images/image`, readers: [], listers: [] },
  { path: `${ORG}/boothSecrets/booth`, readers: [], listers: [] },
  { path: 'signInCodes/code', readers: [], listers: [] },
  { path: 'invitations/invitation', readers: [], listers: [] },
  { path: 'passkeys/passkey', readers: [], listers: [] },
  { path: 'passkeyChallenges/challenge', readers: [], listers: [] },
  { path: 'deletionRequests/request', readers: [], listers: [] },
  { path: 'pairingCodes/code', readers: [], listers: [] },
  { path: 'pushTickets/ticket', readers: [], listers: [] },
  { path: 'rateLimits/window', readers: [], listers: [] },
  { path: `${ORG}/undefinedCollection/document`, readers: [], listers: [] },
])('$path', ({ path, readers, listers }) => {
  beforeAll(() => seedDocuments({ [path]: {} }));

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

describe("a booth's settings", () => {
  const updateBooth = (fields) => (client) => client.doc(`${ORG}/booths/booth`).update(fields);

  test.each([
    { counterVisible: false },
    { counterLabel: 'x'.repeat(COUNTER_LABEL_MAX_LENGTH) },
    { counterBaseline: 500 },
    { lockEnforced: true },
    { lockImageKey: `${ORG}/lock/image.jpg` },
    { lockImageKey: null },
    { counterBaseline: -5, counterLabel: 'Photos taken', counterVisible: true },
  ])('accepts %j from the owner only', async (fields) => {
    expect(await getAllowedRoles(updateBooth(fields))).toEqual(['owner']);
  });

  test.each([
    { counterVisible: 'no' },
    { counterVisible: deleteField() },
    { counterLabel: '' },
    { counterLabel: 'a\nb' },
    { counterLabel: 'x'.repeat(COUNTER_LABEL_MAX_LENGTH + 1) },
    { counterBaseline: 1.5 },
    { counterBaseline: null },
    { lockEnforced: 'yes' },
    { lockImageKey: `${ORG}-other/lock/image.jpg` },
    { lockImageKey: `${ORG}/message/image.jpg` },
    { lockImageKey: `${ORG}/lock/../image.jpg` },
    { lockImageKey: deleteField() },
    { pinEnabled: true },
    { unlockedUntil: null },
    { counterBaseline: 1, isConnectionLost: true },
  ])('refuses %j', async (fields) => {
    expect(await isAllowedForOwner(updateBooth(fields))).toBe(false);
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

  test('accepts a lockRefresh for an offline booth from members', async () => {
    const refresh = { boothId: 'offline', type: 'lockRefresh', expiresAt: null };

    expect(await getAllowedRoles((client, role) => addCommand(client, role, refresh))).toEqual(
      MEMBERS,
    );
  });

  test.each([1, UNLOCK_MAX_MINUTES])('accepts unlockMinutes %i', async (unlockMinutes) => {
    expect(await canAdd({ payload: { unlockMinutes } })).toBe(true);
  });

  test.each([
    { payload: { unlockMinutes: 0 } },
    { payload: { unlockMinutes: 1.5 } },
    { payload: { unlockMinutes: UNLOCK_MAX_MINUTES + 1 } },
    { payload: { unlockMinutes: 30 }, type: 'stop' },
    { type: 'lockRefresh' },
    { type: 'lockRefresh', expiresAt: null, boothId: 'foreign' },
    { type: 'lockRefresh', expiresAt: null, payload: { unlockMinutes: 30 } },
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
