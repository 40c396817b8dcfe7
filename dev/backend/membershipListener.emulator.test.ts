import { getCollectionPath, getUserPath } from '@boothline/domain';
import { collection, onSnapshot } from 'firebase/firestore';
import { expect, onTestFinished, vi } from 'vitest';

import { subscribeToMembership } from '../../src/services/auth/membershipListener';
import { signInStaff, test } from '../testing/serverTest';

const POLL_OPTIONS = { timeout: 10_000 };

/** Runs the app's listener beside one for booths, which a removal also ends. */
async function observeMembership({ firestore, orgId, userId }) {
  const onChange = vi.fn();
  const booths = collection(firestore, getCollectionPath(orgId, 'booths'));
  onTestFinished(onSnapshot(booths, vi.fn(), vi.fn()));
  onTestFinished(subscribeToMembership(firestore, userId, onChange));
  await expect.poll(() => onChange.mock.lastCall, POLL_OPTIONS).toMatchObject([{ orgId }]);
  return onChange;
}

test('reports a removal with its reason', async ({ host, owner }) => {
  const staff = await signInStaff(host, owner);
  const onChange = await observeMembership(staff);

  await owner.call('removeMember', { userId: staff.userId });

  await expect
    .poll(() => onChange.mock.lastCall, POLL_OPTIONS)
    .toMatchObject([{ orgId: null, departure: { reason: 'removed' } }]);
  expect(onChange).not.toHaveBeenCalledWith(null);
});

test('follows the user to another organization', async ({ host, owner }) => {
  const invitee = await host.signIn();
  const { email } = await host.auth.getUser(invitee.userId);
  const onChange = await observeMembership(invitee);

  await invitee.call('acceptInvitation', await owner.call('inviteMember', { email }));

  await expect
    .poll(() => onChange.mock.lastCall, POLL_OPTIONS)
    .toMatchObject([{ orgId: owner.orgId, role: 'staff' }]);
  expect(onChange).not.toHaveBeenCalledWith(null);
});

test('reports null if only the Member is deleted', async ({ host, owner }) => {
  const onChange = await observeMembership(owner);

  await host.firestore.doc(`${getCollectionPath(owner.orgId, 'members')}/${owner.userId}`).delete();

  await expect.poll(() => onChange.mock.lastCall, POLL_OPTIONS).toEqual([null]);
});

test('reports a purged User as a deletion', async ({ host, owner }) => {
  const onChange = await observeMembership(owner);

  await host.firestore.doc(getUserPath(owner.userId)).delete();

  await expect
    .poll(() => onChange.mock.lastCall, POLL_OPTIONS)
    .toMatchObject([{ departure: { reason: 'deletionRequested' } }]);
});
