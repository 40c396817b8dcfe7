import { MESSAGE_MAX_LENGTH, MESSAGE_TTL_MS, MINUTE_MS } from '@boothline/domain';
import { serverTimestamp } from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';

import {
  getAllowedRoles,
  getRelativeTime,
  isAllowedForOwner,
  MEMBERS,
  ORG,
  seedDocuments,
  startRulesEnvironment,
} from '../dev/testing/rulesEnvironment';

function addMessage(client, role, overrides = {}) {
  const message = {
    boothId: 'offline',
    text: 'Cake in five minutes',
    bgColor: '#1a2b3c',
    imageKey: null,
    status: 'sent',
    createdBy: role,
    sentAt: serverTimestamp(),
    expiresAt: getRelativeTime(MESSAGE_TTL_MS),
    ...overrides,
  };
  const fields = Object.entries(message).filter(([, value]) => value !== undefined);
  return client.collection(`${ORG}/messages`).add(Object.fromEntries(fields));
}
const canAdd = (overrides) =>
  isAllowedForOwner((client, role) => addMessage(client, role, overrides));

beforeAll(startRulesEnvironment);
beforeAll(() =>
  seedDocuments({
    [`${ORG}/booths/offline`]: { online: false },
    [`${ORG}-other/booths/foreign`]: { online: true },
  }),
);

test('members send a message, also to an offline booth', async () => {
  expect(await getAllowedRoles(addMessage)).toEqual(MEMBERS);
});

test('members get a message that does not exist', async () => {
  const getMessage = (client) => client.doc(`${ORG}/messages/missing`).get();

  expect(await getAllowedRoles(getMessage)).toEqual(MEMBERS);
});

test('the sender cannot mark a message as viewed', async () => {
  await seedDocuments({ [`${ORG}/messages/own`]: { createdBy: 'owner', status: 'sent' } });
  const markViewed = (client) => client.doc(`${ORG}/messages/own`).update({ status: 'viewed' });

  expect(await getAllowedRoles(markViewed)).toEqual([]);
});

test.each([
  { text: 'x'.repeat(MESSAGE_MAX_LENGTH) },
  { text: '写'.repeat(MESSAGE_MAX_LENGTH) },
  { text: '🎉'.repeat(MESSAGE_MAX_LENGTH) },
  { text: 'Two\nlines with <b>markup</b>' },
  { imageKey: `${ORG}/message/image.jpg` },
])('accepts %j', async (overrides) => expect(await canAdd(overrides)).toBe(true));

test.each([
  { text: '' },
  { text: 'x'.repeat(MESSAGE_MAX_LENGTH + 1) },
  { text: 7 },
  { bgColor: 'red' },
  { bgColor: '#1A2B3C' },
  { imageKey: `${ORG}/lock/image.jpg` },
  { imageKey: `${ORG}-other/message/image.jpg` },
  { boothId: 'foreign' },
  { status: 'viewed' },
  { createdBy: 'staff' },
  { isPolled: true },
  { expiresAt: null },
])('refuses %j', async (overrides) => expect(await canAdd(overrides)).toBe(false));

test.each([
  ['expiresAt', -1000],
  ['expiresAt', MESSAGE_TTL_MS + MINUTE_MS],
  ['sentAt', -1000],
])('refuses %s at now + %i ms', async (field, offsetMs) => {
  expect(await canAdd({ [field]: getRelativeTime(offsetMs) })).toBe(false);
});

test.each(['boothId', 'text', 'bgColor', 'imageKey', 'status', 'createdBy', 'sentAt', 'expiresAt'])(
  'requires %s',
  async (field) => expect(await canAdd({ [field]: undefined })).toBe(false),
);
