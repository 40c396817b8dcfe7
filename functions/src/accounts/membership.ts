import type { Member } from '@boothline/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, getUserRef } from '../database/references';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';

export function requireUserId({ userId }: Caller): string {
  if (userId === null) throw new CallableError('unauthenticated', 'The caller is signed out');
  return userId;
}

/** Reads the Member document on every call, so that a removal takes effect at once. */
export async function requireMember(firestore: Firestore, caller: Caller): Promise<Member> {
  const userId = requireUserId(caller);
  const orgId = (await getUserRef(firestore, userId).get()).data()?.orgId;
  const snapshot = orgId
    ? await getCollection(firestore, orgId, 'members').doc(userId).get()
    : null;
  const member = snapshot?.data();
  if (member?.status !== 'active') {
    throw new CallableError('notMember', `User ${userId} is not an active member`);
  }
  return member;
}

export async function requireOwner(firestore: Firestore, caller: Caller): Promise<Member> {
  const member = await requireMember(firestore, caller);
  if (member.role !== 'owner') {
    throw new CallableError('ownerOnly', `role must be owner, received ${member.role}`);
  }
  return member;
}
