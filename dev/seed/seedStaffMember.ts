import { getCollectionPath, getUserPath, type Member, type User } from '@boothline/domain';

import type { DevelopmentHost } from '../backend/developmentHost';

export const DEMO_STAFF_EMAIL = 'staff@boothline.test';

/** Adds `email` as active staff to the organization of `ownerEmail`, unless it has an account. */
export async function seedStaffMember(
  { auth, firestore }: Pick<DevelopmentHost, 'auth' | 'firestore'>,
  ownerEmail: string,
  email: string,
): Promise<void> {
  const { users } = await auth.getUsers([{ email }]);
  if (users.length > 0) return;

  const owner = await auth.getUserByEmail(ownerEmail);
  const { orgId } = (await firestore.doc(getUserPath(owner.uid)).get()).data() as User;
  const { uid: userId } = await auth.createUser({ email, emailVerified: true });
  const user: User = { email, orgId };
  const member: Member = { orgId, userId, email, role: 'staff', status: 'active' };
  await firestore
    .batch()
    .create(firestore.doc(getUserPath(userId)), user)
    .create(firestore.collection(getCollectionPath(orgId, 'members')).doc(userId), member)
    .commit();
}
