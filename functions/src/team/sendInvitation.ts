import { DAY_MS, getInvitationRefusal, INVITATION_TTL_MS, type Member } from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { Invitation } from '../accounts/accountDocuments';
import { findUserId } from '../accounts/users';
import { tryWrite } from '../database/conflicts';
import { getCollection, getOrganizationRef, getUserRef } from '../database/references';
import type { Dependencies } from '../dependencies';
import { CallableError } from '../requests/errors';
import { getRateLimit } from '../security/rateLimits';
import { createInvitationMail } from './invitationMail';
import { getInvitationRef, getSentInvitations, toSentInvitation } from './invitations';
import { getJoinObstacle } from './joinEligibility';

/** How long after expiry the owner still sees an invitation and can resend it. */
const RETENTION_MS = 30 * DAY_MS;

async function requireEligibleInvitee(
  { auth, firestore }: Dependencies,
  invitingOrgId: string,
  email: string,
): Promise<void> {
  const userId = await findUserId(auth, email);
  if (userId === null) return;
  const orgId = (await getUserRef(firestore, userId).get()).data()?.orgId ?? null;
  if (orgId === invitingOrgId) return;
  const obstacle = await getJoinObstacle(firestore, { userId, orgId });
  if (obstacle === null) return;
  const code = obstacle === 'isStaff' ? 'inviteeOnOtherTeam' : 'inviteeHasFleet';
  throw new CallableError(code, 'email belongs to another organization');
}

/** It is a transaction because a precondition cannot guard the size of the team. */
function saveInvitation(
  { firestore, clock }: Dependencies,
  orgId: string,
  email: string,
  isResend: boolean,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const members = await transaction.get(getCollection(firestore, orgId, 'members'));
    const invitations = await transaction.get(getSentInvitations(firestore, orgId));
    const team = {
      memberEmails: members.docs.map((member) => member.data().email),
      invitations: invitations.docs
        .map(toSentInvitation)
        .filter((invitation) => !isResend || invitation.email !== email),
    };
    const now = clock.now();
    const refusal = getInvitationRefusal(team, email, now);
    if (refusal) throw new CallableError(refusal, `email cannot be invited: ${refusal}`);
    transaction.set(getInvitationRef(firestore, orgId, email), {
      orgId,
      email,
      sentAt: Timestamp.fromMillis(now),
      expiresAt: Timestamp.fromMillis(now + INVITATION_TTL_MS),
      deleteAt: Timestamp.fromMillis(now + INVITATION_TTL_MS + RETENTION_MS),
    });
  });
}

/** `resent` is the invitation that this one replaces. A failed mail undoes the write. */
export async function sendInvitation(
  dependencies: Dependencies,
  { orgId, email: ownerEmail }: Member,
  email: string,
  resent?: Invitation,
): Promise<string> {
  const { firestore, mailer } = dependencies;
  // Refusals count too, because they reveal that an address has an account.
  await getRateLimit(dependencies, 'invitationsPerOrganization', orgId).consume();
  const recipientMails = getRateLimit(dependencies, 'invitationsPerRecipient', `${orgId}:${email}`);
  await recipientMails.check();
  await requireEligibleInvitee(dependencies, orgId, email);
  const organizationName = (await getOrganizationRef(firestore, orgId).get()).data()?.name ?? '';

  await saveInvitation(dependencies, orgId, email, resent !== undefined);
  const invitationRef = getInvitationRef(firestore, orgId, email);
  try {
    await mailer.send(createInvitationMail(email, { organizationName, ownerEmail }));
  } catch (error) {
    logger.error('Sending an invitation failed', error);
    await tryWrite(resent ? invitationRef.update(resent) : invitationRef.delete());
    throw new CallableError('mailUnavailable', 'The SMTP server did not accept the message');
  }
  await recipientMails.increment();
  return invitationRef.id;
}
