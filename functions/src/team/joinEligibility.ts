import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, getOrganizationRef } from '../database/references';

/** `images` only tracks uploads, which outlive their booth for a while. */
const DISPOSABLE_COLLECTIONS = ['members', 'images'];

/** What keeps a user from joining a team. */
export type JoinObstacle = 'isStaff' | 'hasFleet';

/**
 * Returns null if the user has no organization, or owns an empty one: one without staff and without
 * a document in any other collection, including those that are added later.
 */
export async function getJoinObstacle(
  firestore: Firestore,
  { userId, orgId }: { userId: string; orgId: string | null },
): Promise<JoinObstacle | null> {
  if (orgId === null) return null;
  const { docs: members } = await getCollection(firestore, orgId, 'members').get();
  if (members.some((member) => member.id === userId && member.data().role === 'staff')) {
    return 'isStaff';
  }
  const collections = await getOrganizationRef(firestore, orgId).listCollections();
  const isEmpty =
    members.every(({ id }) => id === userId) &&
    collections.every(({ id }) => DISPOSABLE_COLLECTIONS.includes(id));
  return isEmpty ? null : 'hasFleet';
}
