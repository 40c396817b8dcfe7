import type { CallableRequest, CallableResponse } from '@boothline/domain';

import { requireOwner } from '../accounts/membership';
import { renewShareLinks } from '../albums/shareLinks';
import { getCollection, getOrganizationRef, getUserRef } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { endMembership } from './endMembership';
import { finishRemoval } from './finishRemoval';

export async function removeMember(
  { firestore }: Dependencies,
  { userId }: CallableRequest<'removeMember'>,
  caller: Caller,
): Promise<CallableResponse<'removeMember'>> {
  const { orgId } = await requireOwner(firestore, caller);
  const organizationName = (await getOrganizationRef(firestore, orgId).get()).data()?.name ?? '';

  await firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(getUserRef(firestore, userId))).data();
    // An earlier call has ended the membership, and only its cleanup remains.
    if (user?.cleanupOrgId === orgId) return;
    const memberRef = getCollection(firestore, orgId, 'members').doc(userId);
    const member = (await transaction.get(memberRef)).data();
    if (member?.role !== 'staff') {
      throw new CallableError('memberNotFound', `User ${userId} is not staff of this organization`);
    }
    endMembership(firestore, transaction, member, { reason: 'removed', organizationName });
  });
  await finishRemoval(firestore, userId);
  return {};
}

/** A callable of its own, so that it can be repeated after the removal has succeeded. */
export async function renewAlbumLinks(
  dependencies: Dependencies,
  _request: CallableRequest<'renewAlbumLinks'>,
  caller: Caller,
): Promise<CallableResponse<'renewAlbumLinks'>> {
  const { orgId } = await requireOwner(dependencies.firestore, caller);
  await renewShareLinks(dependencies, orgId);
  return {};
}
