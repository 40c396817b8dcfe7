import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getCollection, getOrganizationRef } from '../database/references';

/** `images` only tracks uploads, which outlive their booth for a while. */
const DISPOSABLE_COLLECTIONS = ['members', 'images'];

/** What keeps a user from joining a team. */
export type JoinObstacle = 'isStaff' | 'hasFleet';

/**
 * Returns null if the user has no organization, or owns an empty one: one without staff and without
 * a document in any other collection, including those that are added later. `transaction` locks the
 * members, so that no one joins an organization while its owner gives it up.
 */
export async function getJoinObstacle(
  firestore: Firestore,
  { userId, orgId }: { userId: string; orgId: string | null },
  transaction?: Transaction,
): Promise<JoinObstacle | null> {
  if (orgId === null) return null;
  const memberQuery = getCollection(firestore, orgId, 'members');
  const { docs: members } = await (transaction?.get(memberQuery) ?? memberQuery.get());
  if (members.some((member) => member.id === userId && member.data().role === 'staff')) {
    return 'isStaff';
  }
  const collections = await getOrganizationRef(firestore, orgId).listCollections();
  const isEmpty =
    members.every(({ id }) => id === userId) &&
    collections.every(({ id }) => DISPOSABLE_COLLECTIONS.includes(id));
  return isEmpty ? null : 'hasFleet';
}
