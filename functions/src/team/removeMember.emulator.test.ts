import { getOrganizationPath, getUserPath } from '@boothline/domain';
import { doc, getDocFromServer } from 'firebase/firestore';
import { describe, expect, vi } from 'vitest';

import {
  createTestEvent,
  createTestPushToken,
  matchCallableError,
  signInStaff,
  test,
} from '../../../dev/testing/serverTest';

test('a removed member loses access and is given the reason', async ({ host, owner }) => {
  const staff = await signInStaff(host, owner);

  await owner.call('removeMember', { userId: staff.userId });

  await expect(
    getDocFromServer(doc(staff.firestore, getOrganizationPath(owner.orgId))),
  ).rejects.toMatchObject({ code: 'permission-denied' });
  expect(
    (await getDocFromServer(doc(staff.firestore, getUserPath(staff.userId)))).data(),
  ).toMatchObject({
    orgId: null,
    departure: { reason: 'removed', organizationName: 'My company' },
  });
});

test('a removed member keeps no token and gets no further push', async ({ agent, host, owner }) => {
  const staff = await signInStaff(host, owner);
  await staff.call('registerPushToken', { token: createTestPushToken(), platform: 'ios' });

  await owner.call('removeMember', { userId: staff.userId });
  await agent.reportPrinter({ paperPct: 50 }, { paperPct: 5 });

  expect(host.push.getPushes().map(({ userId }) => userId)).toEqual([owner.userId]);
  expect(await host.push.listTokens(staff.userId)).toEqual([]);
});

test('a removed member can be invited again', async ({ host, owner }) => {
  const staff = await signInStaff(host, owner);
  const { email } = await host.auth.getUser(staff.userId);
  await owner.call('removeMember', { userId: staff.userId });

  await staff.call('acceptInvitation', await owner.call('inviteMember', { email }));

  expect((await host.firestore.doc(getUserPath(staff.userId)).get()).data()).toEqual({
    email,
    orgId: owner.orgId,
  });
});

describe('after a removal whose cleanup failed', () => {
  async function removeWithFailure(host, owner) {
    const staff = await signInStaff(host, owner);
    await staff.call('registerPushToken', { token: createTestPushToken(), platform: 'ios' });
    vi.spyOn(host.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('unavailable'));
    await expect(owner.call('removeMember', { userId: staff.userId })).rejects.toThrow();
    expect(await host.push.listTokens(staff.userId)).toHaveLength(1);
    return staff;
  }

  test('a retry deletes the data', async ({ host, owner }) => {
    const { userId } = await removeWithFailure(host, owner);

    await owner.call('removeMember', { userId });

    expect(await host.push.listTokens(userId)).toEqual([]);
  });

  test('the schedule deletes the data', async ({ host, owner }) => {
    const { userId } = await removeWithFailure(host, owner);

    await host.runSchedules();

    expect(await host.push.listTokens(userId)).toEqual([]);
  });

  test.for(['createOrganization', 'acceptInvitation'])(
    '%s deletes the old data, and the schedule keeps the new',
    async (callableName, { host, owner }) => {
      const staff = await removeWithFailure(host, owner);
      const { email } = await host.auth.getUser(staff.userId);
      const invitation = await owner.call('inviteMember', { email });

      await staff.call(callableName, callableName === 'acceptInvitation' ? invitation : {});
      expect(await host.push.listTokens(staff.userId)).toEqual([]);

      await staff.call('registerPushToken', { token: createTestPushToken(), platform: 'ios' });
      await host.runSchedules();
      expect(await host.push.listTokens(staff.userId)).toHaveLength(1);
    },
  );
});

test('the owner cannot be removed', async ({ owner }) => {
  await expect(owner.call('removeMember', { userId: owner.userId })).rejects.toMatchObject(
    matchCallableError('memberNotFound'),
  );
});

test('renewing the album links replaces the old ones', async ({ agent, host, owner }) => {
  const { eventId } = await owner.call('saveEvent', createTestEvent([agent.boothId]));
  const { shareUrl } = await owner.call('setAlbumSharing', {
    eventId,
    shareEnabled: true,
    expiresAt: null,
  });

  await owner.call('renewAlbumLinks', {});

  const album = await host.firestore
    .doc(`${getOrganizationPath(owner.orgId)}/albums/${eventId}`)
    .get();
  expect((await fetch(shareUrl)).status).toBe(404);
  expect((await fetch(album.get('shareUrl'))).status).toBe(200);
});
