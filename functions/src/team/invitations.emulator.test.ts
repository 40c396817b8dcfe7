import {
  getOrganizationPath,
  getUserPath,
  INVITATION_TTL_MS,
  MAX_TEAM_SIZE,
} from '@boothline/domain';
import { describe, expect } from 'vitest';

import { matchCallableError, signInStaff, test } from '../../../dev/testing/serverTest';
import { matchRefusal, pairTestAgent, postPairRequest } from '../../../dev/testing/testAgent';
import { createTestEmail } from '../../../dev/testing/testHost';
import { getRateLimit, RATE_LIMITS } from '../security/rateLimits';

async function inviteNewAddress(owner, email = createTestEmail()) {
  return { email, ...(await owner.call('inviteMember', { email })) };
}

async function getUser(host, { userId }) {
  return (await host.firestore.doc(getUserPath(userId)).get()).data();
}

function expectRefusal(promise, code) {
  return expect(promise).rejects.toMatchObject(matchCallableError(code));
}

describe('inviteMember', () => {
  test('mails the normalized address and lists the invitation', async ({ host, owner }) => {
    const email = createTestEmail();
    await owner.call('inviteMember', { email: ` ${email.toUpperCase()} ` });

    expect(host.inbox.getEmails(email)).toMatchObject([
      { subject: 'Join My company on Boothline' },
    ]);
    expect(await owner.call('listSentInvitations', {})).toMatchObject({ invitations: [{ email }] });
  });

  test('refuses an invalid, an invited and a member address', async ({ host, owner }) => {
    const { email } = await inviteNewAddress(owner);

    await expectRefusal(inviteNewAddress(owner, 'a@b.c\r\nBcc: d@e.f'), 'invalidRequest');
    await expectRefusal(inviteNewAddress(owner, email), 'alreadyInvited');
    await expectRefusal(
      inviteNewAddress(owner, (await getUser(host, owner)).email),
      'alreadyMember',
    );
    expect(host.inbox.getEmails(email)).toHaveLength(1);
  });

  test('refuses the owner and the staff of another fleet', async ({ host, owner }) => {
    const otherOwner = await host.signIn();
    await pairTestAgent(host, otherOwner);
    await expectRefusal(
      inviteNewAddress(owner, (await getUser(host, otherOwner)).email),
      'inviteeHasFleet',
    );

    const otherStaff = await signInStaff(host, otherOwner);
    await expectRefusal(
      inviteNewAddress(owner, (await getUser(host, otherStaff)).email),
      'inviteeOnOtherTeam',
    );
  });

  test('counts invitations toward the size of the team', async ({ host, owner }) => {
    const batch = host.firestore.batch();
    for (let index = 2; index < MAX_TEAM_SIZE; index++) {
      const path = `${getOrganizationPath(owner.orgId)}/members/staff${index}`;
      batch.set(host.firestore.doc(path), { email: `${index}@example.com` });
    }
    await batch.commit();
    const { invitationId } = await inviteNewAddress(owner);

    await expectRefusal(inviteNewAddress(owner), 'teamFull');
    await expect(owner.call('resendInvitation', { invitationId })).resolves.toEqual({});
  });

  test('limits the invitations of an organization', async ({ clock, host, owner }) => {
    const limit = getRateLimit({ ...host, clock }, 'invitationsPerOrganization', owner.orgId);
    for (let count = 0; count < RATE_LIMITS.invitationsPerOrganization.maxCount; count++)
      await limit.increment();

    await expectRefusal(inviteNewAddress(owner), 'rateLimited');
  });

  test('keeps no invitation whose mail failed', async ({ host, owner }) => {
    await host.inbox.stop();

    await expectRefusal(inviteNewAddress(owner), 'mailUnavailable');
    expect(await owner.call('listSentInvitations', {})).toEqual({ invitations: [] });
  });
});

describe('resendInvitation', () => {
  test('renews an expired invitation', async ({ clock, host, owner }) => {
    const { email, invitationId } = await inviteNewAddress(owner);
    const invitee = await host.signIn(email);
    clock.advance(INVITATION_TTL_MS);
    expect(await invitee.call('listReceivedInvitations', {})).toEqual({ invitations: [] });
    await expectRefusal(invitee.call('acceptInvitation', { invitationId }), 'invitationNotFound');

    await owner.call('resendInvitation', { invitationId });
    await invitee.call('acceptInvitation', { invitationId });

    expect((await getUser(host, invitee)).orgId).toBe(owner.orgId);
  });

  test('limits the mails to one address', async ({ host, owner }) => {
    const { maxCount } = RATE_LIMITS.invitationsPerRecipient;
    const { email, invitationId } = await inviteNewAddress(owner);
    for (let count = 1; count < maxCount; count++)
      await owner.call('resendInvitation', { invitationId });

    await expectRefusal(owner.call('resendInvitation', { invitationId }), 'rateLimited');
    expect(host.inbox.getEmails(email)).toHaveLength(maxCount);
  });
});

describe('an invited user', () => {
  test('has no organization and no access before answering', async ({ host, owner }) => {
    const { email, invitationId } = await inviteNewAddress(owner);
    const invitee = await host.signIn(email);

    expect(await getUser(host, invitee)).toEqual({ email, orgId: null });
    expect(await invitee.call('listReceivedInvitations', {})).toEqual({
      invitations: [
        {
          id: invitationId,
          organizationName: 'My company',
          ownerEmail: (await getUser(host, owner)).email,
        },
      ],
    });
    await expectRefusal(invitee.call('createPairingCode', {}), 'notMember');
  });

  test('accepts once, and commands a booth as staff', async ({ agent, host, owner }) => {
    const { email, invitationId } = await inviteNewAddress(owner);
    await (await host.signIn(email)).call('acceptInvitation', { invitationId });
    const staff = await host.signIn(email);

    const commandId = await staff.sendCommand(agent.boothId, 'start');

    expect((await agent.poll()).body.commands).toMatchObject([{ id: commandId }]);
    await expectRefusal(staff.call('createPairingCode', {}), 'ownerOnly');
    await expectRefusal(staff.call('acceptInvitation', { invitationId }), 'invitationNotFound');
  });

  test('declines, and then starts one organization', async ({ host, owner }) => {
    const { email, invitationId } = await inviteNewAddress(owner);
    const invitee = await host.signIn(email);

    await invitee.call('declineInvitation', { invitationId });
    await Promise.all([1, 2].map(() => invitee.call('createOrganization', {})));

    expect(await owner.call('listSentInvitations', {})).toEqual({ invitations: [] });
    const owned = host.firestore.collection('organizations').where('ownerId', '==', invitee.userId);
    expect((await owned.get()).docs.map(({ id }) => id)).toEqual([
      (await getUser(host, invitee)).orgId,
    ]);
  });

  test('cannot accept a cancelled invitation', async ({ host, owner }) => {
    const { email, invitationId } = await inviteNewAddress(owner);
    const invitee = await host.signIn(email);

    await owner.call('cancelInvitation', { invitationId });

    await expectRefusal(invitee.call('acceptInvitation', { invitationId }), 'invitationNotFound');
  });

  test('gives up an empty organization by accepting', async ({ host, owner }) => {
    const email = createTestEmail();
    const invitee = await host.signIn(email);
    const { code } = await invitee.call('createPairingCode', {});
    const { invitationId } = await inviteNewAddress(owner, email);

    await invitee.call('acceptInvitation', { invitationId });
    expect(await postPairRequest(host, { code })).toMatchObject(
      matchRefusal(404, 'pairingCodeNotFound'),
    );
    await host.runSchedules();

    expect((await host.firestore.doc(getOrganizationPath(invitee.orgId)).get()).exists).toBe(false);
    expect(await host.signIn(email)).toMatchObject({ userId: invitee.userId, orgId: owner.orgId });
  });

  test('cannot accept after pairing a booth of their own', async ({ host, owner }) => {
    const email = createTestEmail();
    const invitee = await host.signIn(email);
    const { invitationId } = await inviteNewAddress(owner, email);
    await pairTestAgent(host, invitee);

    await expectRefusal(invitee.call('acceptInvitation', { invitationId }), 'cannotJoin');
    expect((await getUser(host, invitee)).orgId).toBe(invitee.orgId);
  });
});
