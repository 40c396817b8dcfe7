import type { CallableRequest, CallableResponse, Departure, Member } from '@boothline/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { requireUserId } from '../accounts/membership';
import { requireActiveUser } from '../accounts/users';
import { getCollection, getOrganizationRef, getUserRef } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { deleteMemberData, endMembership } from '../team/endMembership';
import { finishRemoval } from '../team/finishRemoval';
import { addDeletionRequest } from './deletionRequests';
import { revokeOrganization } from './revokeOrganization';

const OWN_DELETION: Departure = { reason: 'deletionRequested' };

async function readTeam(
  firestore: Firestore,
  transaction: Transaction,
  orgId: string | null,
): Promise<{ organizationName: string; members: Member[] }> {
  if (orgId === null) return { organizationName: '', members: [] };
  const organization = await transaction.get(getOrganizationRef(firestore, orgId));
  const { docs } = await transaction.get(getCollection(firestore, orgId, 'members'));
  return {
    organizationName: organization.data()?.name ?? '',
    members: docs.map((doc) => doc.data()),
  };
}

/**
 * An owner's request covers the organization and all its users, and any other only the caller. The
 * request is stored first, so the purge completes whatever a failed call leaves undone.
 */
export async function requestDeletion(
  dependencies: Dependencies,
  _request: CallableRequest<'requestDeletion'>,
  caller: Caller,
): Promise<CallableResponse<'requestDeletion'>> {
  const { firestore } = dependencies;
  const userId = requireUserId(caller);
  const userRef = getUserRef(firestore, userId);

  await finishRemoval(firestore, userId);
  const requester = await firestore.runTransaction(async (transaction) => {
    const { email, orgId } = requireActiveUser(userId, (await transaction.get(userRef)).data());
    const { organizationName, members } = await readTeam(firestore, transaction, orgId);
    const member = members.find((candidate) => candidate.userId === userId);
    const isOwner = member?.role === 'owner';
    const staff = isOwner ? members.filter((other) => other !== member) : [];

    if (member) endMembership(firestore, transaction, member, OWN_DELETION);
    else transaction.set(userRef, { email, orgId: null, departure: OWN_DELETION });
    for (const other of staff) {
      endMembership(firestore, transaction, other, {
        reason: 'organizationDeleted',
        organizationName,
      });
    }
    addDeletionRequest(dependencies, transaction, userId, {
      orgId: isOwner ? orgId : null,
      userIds: [userId, ...staff.map((other) => other.userId)],
    });
    return member;
  });

  if (requester?.role === 'owner') await revokeOrganization(dependencies, requester.orgId);
  else if (requester) await deleteMemberData(firestore, requester);
  return {};
}
