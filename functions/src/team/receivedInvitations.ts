import type {
  CallableRequest,
  CallableResponse,
  Member,
  ReceivedInvitation,
} from '@boothline/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { requireActiveUser, requireUser } from '../accounts/users';
import {
  getCollection,
  getOrganizationRef,
  getServerCollection,
  getUserRef,
} from '../database/references';
import { addDeletionRequest } from '../deletion/deletionRequests';
import { revokeOrganization } from '../deletion/revokeOrganization';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { finishRemoval } from './finishRemoval';
import { createInvitationNotFoundError, listPendingInvitations } from './invitations';
import { getJoinObstacle } from './joinEligibility';

/** Has no match once the organization's deletion has been requested. */
function getOwnerQuery(firestore: Firestore, orgId: string): Query<Member, Member> {
  return getCollection(firestore, orgId, 'members').where('role', '==', 'owner');
}

async function describeInvitation(
  firestore: Firestore,
  id: string,
  orgId: string,
): Promise<ReceivedInvitation | null> {
  const [organization, owners] = await Promise.all([
    getOrganizationRef(firestore, orgId).get(),
    getOwnerQuery(firestore, orgId).get(),
  ]);
  const organizationName = organization.data()?.name;
  const ownerEmail = owners.docs[0]?.data().email;
  return organizationName && ownerEmail ? { id, organizationName, ownerEmail } : null;
}

export async function listReceivedInvitations(
  dependencies: Dependencies,
  _request: CallableRequest<'listReceivedInvitations'>,
  caller: Caller,
): Promise<CallableResponse<'listReceivedInvitations'>> {
  const { firestore } = dependencies;
  const { email } = await requireUser(firestore, caller);
  const snapshots = await listPendingInvitations(dependencies, email);
  const invitations = await Promise.all(
    snapshots.map((snapshot) => describeInvitation(firestore, snapshot.id, snapshot.data().orgId)),
  );
  return { invitations: invitations.filter((invitation) => invitation !== null) };
}

/** Makes the caller staff. An empty organization of their own is handed to the purge. */
export async function acceptInvitation(
  dependencies: Dependencies,
  { invitationId }: CallableRequest<'acceptInvitation'>,
  caller: Caller,
): Promise<CallableResponse<'acceptInvitation'>> {
  const { firestore, clock } = dependencies;
  const { userId, email } = await requireUser(firestore, caller);
  const userRef = getUserRef(firestore, userId);
  const invitationRef = getServerCollection(firestore, 'invitations').doc(invitationId);

  await finishRemoval(firestore, userId);
  const formerOrgId = await firestore.runTransaction(async (transaction) => {
    const user = requireActiveUser(userId, (await transaction.get(userRef)).data());
    const invitation = (await transaction.get(invitationRef)).data();
    if (
      invitation?.email !== email ||
      clock.now() >= invitation.expiresAt.toMillis() ||
      (await transaction.get(getOwnerQuery(firestore, invitation.orgId))).empty
    ) {
      throw createInvitationNotFoundError(invitationId);
    }
    const obstacle = await getJoinObstacle(firestore, { userId, orgId: user.orgId }, transaction);
    if (obstacle) throw new CallableError('cannotJoin', `User ${userId} cannot join: ${obstacle}`);

    if (user.orgId !== null) {
      transaction.delete(getCollection(firestore, user.orgId, 'members').doc(userId));
      addDeletionRequest(dependencies, transaction, userId, { orgId: user.orgId, userIds: [] });
    }
    const { orgId } = invitation;
    const member: Member = { orgId, userId, email, role: 'staff', status: 'active' };
    transaction
      .delete(invitationRef)
      .set(userRef, { email, orgId })
      .set(getCollection(firestore, orgId, 'members').doc(userId), member);
    return user.orgId;
  });

  if (formerOrgId !== null) await revokeOrganization(dependencies, formerOrgId);
  return {};
}

export async function declineInvitation(
  { firestore }: Dependencies,
  { invitationId }: CallableRequest<'declineInvitation'>,
  caller: Caller,
): Promise<CallableResponse<'declineInvitation'>> {
  const { email } = await requireUser(firestore, caller);
  const snapshot = await getServerCollection(firestore, 'invitations').doc(invitationId).get();
  if (snapshot.data()?.email !== email) throw createInvitationNotFoundError(invitationId);
  await snapshot.ref.delete();
  return {};
}
