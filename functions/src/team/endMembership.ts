import type { Departure, Member } from '@boothline/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getCollection, getUserRef } from '../database/references';
import { deleteMatches } from '../deletion/deleteMatches';

type MemberKey = Pick<Member, 'orgId' | 'userId'>;

/** Revokes access and alerts. The user's open app learns of it from the User document. */
export function endMembership(
  firestore: Firestore,
  transaction: Transaction,
  { orgId, userId, email }: Member,
  departure: Departure,
): void {
  transaction
    .delete(getCollection(firestore, orgId, 'members').doc(userId))
    .set(getUserRef(firestore, userId), {
      email,
      orgId: null,
      departure,
      // After any other departure, the purge deletes the user's data.
      ...(departure.reason === 'removed' && { cleanupOrgId: orgId }),
    });
}

/** Deletes a former member's alerts, and all below their User: push tokens, settings and chat. */
export async function deleteMemberData(
  firestore: Firestore,
  { orgId, userId }: MemberKey,
): Promise<void> {
  const collections = await getUserRef(firestore, userId).listCollections();
  await Promise.all([
    ...collections.map((collection) => firestore.recursiveDelete(collection)),
    deleteMatches(getCollection(firestore, orgId, 'alerts').where('userId', '==', userId)),
  ]);
}
