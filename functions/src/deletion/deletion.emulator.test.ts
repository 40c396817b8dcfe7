import { getOrganizationPath, getUserPath } from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, vi } from 'vitest';

import {
  createTestEvent,
  createTestPushToken,
  matchCallableError,
  setAlertPrefs,
  signInStaff,
  test,
} from '../../../dev/testing/serverTest';
import { pairTestAgent, postPairRequest } from '../../../dev/testing/testAgent';
import { addTestPasskey } from '../../../dev/testing/testAuthenticator';
import { createTestEmail } from '../../../dev/testing/testHost';
import {
  FINAL_PURGE_DELAY_MS,
  PURGE_RETRY_DELAY_MS,
  purgeDeletedAccounts,
} from './purgeDeletedAccounts';

const CONFIRMED = { confirmation: 'DELETE' } as const;

async function addUserData(host, user) {
  const token = createTestPushToken();
  await addTestPasskey(user);
  await user.call('startPasskeyRegistration', {});
  await user.call('registerPushToken', { token, platform: 'ios' });
  await user.call('askAssistant', { questionId: 'question', text: 'PIN?', timeZone: 'UTC' });
  await setAlertPrefs(user, { thresholdPct: 20 });
  await host.firestore
    .collection('pushTickets')
    .add({ userId: user.userId, token, sentAt: Timestamp.now() });
}

/** `markers` are the strings by which a scan recognizes the organization's data. */
async function createOrganization(host) {
  const owner = await host.signIn();
  const staff = await signInStaff(host, owner);
  const agent = await pairTestAgent(host, owner);
  const invitedEmail = createTestEmail();
  const organizationPath = getOrganizationPath(owner.orgId);

  await Promise.all([addUserData(host, owner), addUserData(host, staff)]);
  await owner.call('inviteMember', { email: invitedEmail });
  await agent.reportPrinter({ paperPct: 50 }, { paperPct: 5 });
  await owner.sendMessage(agent.boothId, { text: 'Hello' });
  const { code } = await owner.call('createPairingCode', {});
  const { eventId } = await owner.call('saveEvent', createTestEvent([agent.boothId]));
  const { shareUrl } = await owner.call('setAlbumSharing', {
    eventId,
    shareEnabled: true,
    expiresAt: null,
  });
  await host.firestore.doc(`${organizationPath}/addedLater/missingParent/children/child`).set({});
  await host.mediaStore.put(
    `${organizationPath}/albums/${eventId}/photo.jpg`,
    new Uint8Array(1),
    'image/jpeg',
  );

  const { users } = await host.auth.getUsers([{ uid: owner.userId }, { uid: staff.userId }]);
  const markers = [
    owner.orgId,
    agent.boothId,
    invitedEmail,
    ...users.flatMap(({ uid, email }) => [uid, email]),
  ];
  return { owner, staff, agent, code, shareUrl, markers };
}

async function scanDocuments(parent): Promise<string[]> {
  const references = await Promise.all(
    (await parent.listCollections()).map((collection) => collection.listDocuments()),
  );
  const records = await Promise.all(
    references
      .flat()
      .map(async (reference) => [
        `${reference.path} ${JSON.stringify((await reference.get()).data())}`,
        ...(await scanDocuments(reference)),
      ]),
  );
  return records.flat();
}

/** Returns every document, stored object and Auth user that contains one of `markers`. */
async function scanEverything(host, markers: string[]) {
  const { users } = await host.auth.getUsers(
    markers.map((marker) => (marker.includes('@') ? { email: marker } : { uid: marker })),
  );
  const records = [
    ...(await scanDocuments(host.firestore)),
    ...(await host.mediaStore.listKeys('')).map((key) => `media/${key}`),
    ...users.map(({ uid, email }) => `auth/${uid} ${email}`),
  ];
  return [...new Set(records)]
    .filter((record) => markers.some((marker) => record.includes(marker)))
    .sort();
}

async function getRequest(host, { userId }) {
  const { docs } = await host.firestore
    .collection('deletionRequests')
    .where('userId', '==', userId)
    .get();
  return docs[0].data();
}

const runPurge = (host, clock) => purgeDeletedAccounts({ ...host, clock });
const ONLY_THE_REQUEST = [expect.stringMatching(/^deletionRequests\/.*"status":"done"/)];

describe("an owner's request", () => {
  test('revokes booths, staff, codes, album links and sign-in before the purge', async ({
    host,
  }) => {
    const { owner, staff, agent, code, shareUrl } = await createOrganization(host);
    const { email } = await host.auth.getUser(owner.userId);

    await owner.call('requestDeletion', CONFIRMED);

    expect((await agent.sendHeartbeat()).status).toBe(401);
    expect((await postPairRequest(host, { code })).status).toBe(404);
    expect((await fetch(shareUrl)).status).toBe(404);
    await expect(staff.sendMessage(agent.boothId, { text: 'Hello' })).rejects.toMatchObject({
      code: 'permission-denied',
    });
    await expect(staff.call('createOrganization', {})).rejects.toMatchObject(
      matchCallableError('deletionPending'),
    );
    await expect(host.signIn(email)).rejects.toMatchObject(matchCallableError('deletionPending'));
    expect(await getRequest(host, owner)).toMatchObject({ status: 'pending' });
  });

  test('leaves nothing after the purge, and does not touch another organization', async ({
    clock,
    host,
  }) => {
    const [deleted, other] = await Promise.all([
      createOrganization(host),
      createOrganization(host),
    ]);
    const otherRecords = await scanEverything(host, other.markers);

    await deleted.owner.call('requestDeletion', CONFIRMED);
    await runPurge(host, clock);

    expect(await scanEverything(host, deleted.markers)).toEqual(ONLY_THE_REQUEST);
    expect(await scanEverything(host, other.markers)).toEqual(otherRecords);
    expect(otherRecords.map((record) => record.split('/')[0])).toEqual(
      expect.arrayContaining([
        'auth',
        'media',
        'organizations',
        'users',
        'invitations',
        'passkeys',
        'passkeyChallenges',
        'pairingCodes',
        'pushTickets',
      ]),
    );
  });

  test('resumes a purge that has failed', async ({ clock, host, owner }) => {
    await host.mediaStore.put(
      `${getOrganizationPath(owner.orgId)}/lock/a.jpg`,
      new Uint8Array(1),
      'image/jpeg',
    );
    await owner.call('requestDeletion', CONFIRMED);
    vi.spyOn(host.mediaStore, 'deletePrefix').mockRejectedValue(
      new Error('Storage is unavailable'),
    );
    await runPurge(host, clock);
    expect(await getRequest(host, owner)).toMatchObject({ status: 'pending' });

    host.mediaStore.deletePrefix.mockRestore();
    clock.advance(PURGE_RETRY_DELAY_MS);
    await runPurge(host, clock);

    expect(await getRequest(host, owner)).toMatchObject({ status: 'done' });
    expect(await host.mediaStore.listKeys('')).toEqual([]);
  });

  test('the final purge removes a late upload, and the IDs in the request', async ({
    clock,
    host,
    owner,
  }) => {
    const upload = await owner.call('createImageUpload', { purpose: 'lock', byteCount: 1 });
    await owner.call('requestDeletion', CONFIRMED);
    await runPurge(host, clock);
    expect(
      (await fetch(upload.url, { method: 'PUT', headers: upload.headers, body: new Uint8Array(1) }))
        .ok,
    ).toBe(true);

    clock.advance(FINAL_PURGE_DELAY_MS);
    await runPurge(host, clock);

    expect(await host.mediaStore.listKeys('')).toEqual([]);
    expect(await getRequest(host, owner)).toEqual({
      userId: owner.userId,
      requestedAt: expect.any(Timestamp),
      status: 'done',
    });
  });

  test('frees the address for a new account', async ({ clock, host, owner }) => {
    const { email } = await host.auth.getUser(owner.userId);
    await owner.call('requestDeletion', CONFIRMED);
    await runPurge(host, clock);

    const newOwner = await host.signIn(email);
    clock.advance(FINAL_PURGE_DELAY_MS);
    await runPurge(host, clock);

    expect(newOwner.userId).not.toBe(owner.userId);
    await expect(newOwner.call('createPairingCode', {})).resolves.toHaveProperty('code');
  });

  test('is refused without the confirmation', async ({ owner }) => {
    await expect(owner.call('requestDeletion', {})).rejects.toMatchObject(
      matchCallableError('invalidRequest'),
    );
  });
});

test("a staff member's request deletes only that user", async ({ clock, host }) => {
  const { staff, markers } = await createOrganization(host);
  const records = await scanEverything(host, markers);

  await staff.call('requestDeletion', CONFIRMED);
  await runPurge(host, clock);

  const isOfStaff = (record) => record.includes(staff.userId);
  const remainingRecords = await scanEverything(host, markers);
  expect(remainingRecords.filter(isOfStaff)).toEqual(ONLY_THE_REQUEST);
  expect(remainingRecords.filter((record) => !isOfStaff(record))).toEqual(
    records.filter((record) => !isOfStaff(record)),
  );
});

test('a user without an organization can be deleted', async ({ clock, host, owner }) => {
  const staff = await signInStaff(host, owner);
  await owner.call('removeMember', { userId: staff.userId });

  await staff.call('requestDeletion', CONFIRMED);
  await runPurge(host, clock);

  expect((await host.firestore.doc(getUserPath(staff.userId)).get()).exists).toBe(false);
  await expect(host.auth.getUser(staff.userId)).rejects.toThrow('no user record');
});
