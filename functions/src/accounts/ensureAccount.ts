import { randomUUID } from 'node:crypto';

import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';

import { retryOnConflict } from '../database/conflicts';
import { getCollection, getOrganizationRef, getUserRef } from '../database/references';
import type { Dependencies } from '../dependencies';

const DEFAULT_ORGANIZATION_NAME = 'My company';

async function ensureAuthUser(auth: Auth, email: string): Promise<string> {
  try {
    return (await auth.createUser({ email, emailVerified: true })).uid;
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.hasCode('email-already-exists'))) throw error;
    return (await auth.getUserByEmail(email)).uid;
  }
}

/** Returns the user ID of `email`. The first call creates the user and their own organization. */
export async function ensureAccount(
  { auth, firestore, clock }: Dependencies,
  email: string,
): Promise<string> {
  const userId = await ensureAuthUser(auth, email);
  const userRef = getUserRef(firestore, userId);

  await retryOnConflict(async () => {
    if ((await userRef.get()).exists) return;
    const orgId = randomUUID();
    await firestore
      .batch()
      .create(userRef, { email, orgId })
      .create(getOrganizationRef(firestore, orgId), {
        name: DEFAULT_ORGANIZATION_NAME,
        ownerId: userId,
        createdAt: Timestamp.fromMillis(clock.now()),
      })
      .create(getCollection(firestore, orgId, 'members').doc(userId), {
        orgId,
        userId,
        email,
        role: 'owner',
        status: 'active',
      })
      .commit();
  });
  return userId;
}
