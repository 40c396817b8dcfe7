import { getCollectionPath } from '@boothline/domain';
import { expect } from 'vitest';

import { callSignedOut } from '../../../dev/backend/signInClient';
import {
  createTestPushToken,
  matchCallableError,
  signInStaff,
  test,
} from '../../../dev/testing/serverTest';
import { MAX_PUSH_TOKENS_PER_USER } from './pushTokenStore';

const registerToken = (user, token) => user.call('registerPushToken', { token, platform: 'ios' });

test('stores a repeated registration once', async ({ host, owner }) => {
  const token = createTestPushToken();

  await registerToken(owner, token);
  await registerToken(owner, token);

  expect(await host.push.listTokens(owner.userId)).toEqual([token]);
});

test('a token belongs only to the user who registered it last', async ({ host, owner }) => {
  const token = createTestPushToken();
  const otherOwner = await host.signIn();

  await registerToken(owner, token);
  await registerToken(otherOwner, token);

  expect(await host.push.listTokens(owner.userId)).toEqual([]);
  expect(await host.push.listTokens(otherOwner.userId)).toEqual([token]);
});

test('evicts the oldest token above the limit', async ({ clock, host, owner }) => {
  const tokens = Array.from({ length: MAX_PUSH_TOKENS_PER_USER + 1 }, createTestPushToken);

  for (const token of tokens) {
    clock.advance(1);
    await registerToken(owner, token);
  }

  expect(new Set(await host.push.listTokens(owner.userId))).toEqual(new Set(tokens.slice(1)));
});

test("cannot unregister another user's token", async ({ host, owner }) => {
  const token = createTestPushToken();
  const staff = await signInStaff(host, owner);
  await registerToken(staff, token);

  await owner.call('unregisterPushToken', { token });

  expect(await host.push.listTokens(staff.userId)).toEqual([token]);
});

test('a removed member can unregister but not register', async ({ host, owner }) => {
  const token = createTestPushToken();
  await registerToken(owner, token);
  await host.firestore
    .collection(getCollectionPath(owner.orgId, 'members'))
    .doc(owner.userId)
    .delete();

  await owner.call('unregisterPushToken', { token });

  await expect(registerToken(owner, token)).rejects.toMatchObject(matchCallableError('notMember'));
  expect(await host.push.listTokens(owner.userId)).toEqual([]);
});

test.for(['registerPushToken', 'unregisterPushToken'] as const)(
  '%s refuses a signed-out caller',
  async (name, { host }) => {
    await expect(
      callSignedOut(host.url, name, { token: createTestPushToken(), platform: 'ios' }),
    ).rejects.toMatchObject(matchCallableError('unauthenticated'));
  },
);

test('refuses a malformed token', async ({ owner }) => {
  await expect(registerToken(owner, 'token')).rejects.toMatchObject(
    matchCallableError('invalidRequest'),
  );
});
