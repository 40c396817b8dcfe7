import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';

import { retryOnConflict } from '../database/conflicts';
import { getUserRef } from '../database/references';
import type { Dependencies } from '../dependencies';
import { listPendingInvitations } from '../team/invitations';
import { addOrganization } from './createOrganization';
import { requireActiveUser } from './users';

async function ensureAuthUser(auth: Auth, email: string): Promise<string> {
  try {
    return (await auth.createUser({ email, emailVerified: true })).uid;
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.hasCode('email-already-exists'))) throw error;
    return (await auth.getUserByEmail(email)).uid;
  }
}

/**
 * Returns the user ID of `email`. The first call creates the user and, unless `email` has a pending
 * invitation, their own organization.
 */
export async function ensureAccount(dependencies: Dependencies, email: string): Promise<string> {
  const { auth, firestore } = dependencies;
  const userId = await ensureAuthUser(auth, email);
  const userRef = getUserRef(firestore, userId);

  await retryOnConflict(async () => {
    const user = (await userRef.get()).data();
    if (user) return void requireActiveUser(userId, user);
    const isInvited = (await listPendingInvitations(dependencies, email)).length > 0;
    const batch = firestore.batch();
    const orgId = isInvited ? null : addOrganization(dependencies, batch, { userId, email });
    await batch.create(userRef, { email, orgId }).commit();
  });
  return userId;
}
