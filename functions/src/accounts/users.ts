import type { User } from '@boothline/domain';
import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { getUserRef } from '../database/references';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { requireUserId } from './membership';

/** Throws unless the user exists and is not waiting for the purge. */
export function requireActiveUser(userId: string, user: User | undefined): User {
  if (!user) throw new CallableError('unauthenticated', `User ${userId} does not exist`);
  if (user.departure && user.departure.reason !== 'removed') {
    throw new CallableError('deletionPending', `User ${userId} is being deleted`);
  }
  return user;
}

/** Returns the caller's User, whether or not it has an organization. */
export async function requireUser(
  firestore: Firestore,
  caller: Caller,
): Promise<User & { userId: string }> {
  const userId = requireUserId(caller);
  const user = requireActiveUser(userId, (await getUserRef(firestore, userId).get()).data());
  return { ...user, userId };
}

export async function findUserId(auth: Auth, email: string): Promise<string | null> {
  try {
    return (await auth.getUserByEmail(email)).uid;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.hasCode('user-not-found')) return null;
    throw error;
  }
}
