import {
  type Departure,
  getCollectionPath,
  getUserPath,
  type Member,
  type Role,
  type User,
} from '@boothline/domain';
import { doc, type Firestore } from 'firebase/firestore';

import { hasErrorCode } from '../serviceError';
import { subscribeToDocument } from '../firebase/listeners';
import type { Unsubscribe } from '../subscription';

export interface Session {
  userId: string;
  email: string;
  orgId: string;
  role: Role;
}

/** A signed-in user who has not joined an organization, or has left one. */
export interface UnaffiliatedUser {
  userId: string;
  email: string;
  orgId: null;
  departure?: Departure;
}

/** Null if access has ended without a recorded reason. */
export type Membership = Session | UnaffiliatedUser | null;

const PURGED_USER: User = { email: '', orgId: null, departure: { reason: 'deletionRequested' } };

export function subscribeToMembership(
  firestore: Firestore,
  userId: string,
  onChange: (membership: Membership) => void,
): Unsubscribe {
  let unsubscribeFromUser: Unsubscribe | undefined;
  let unsubscribeFromMember: Unsubscribe | undefined;

  function stopListeners(): void {
    unsubscribeFromUser?.();
    unsubscribeFromMember?.();
  }

  /**
   * The write that deletes a Member also gives its User the reason or the next organization. The
   * open User listener may report that late, so a new one reads it.
   */
  function handleMember(orgId: string, member: Member | null): void {
    if (member?.status !== 'active') return listenToUser(orgId);
    onChange({ userId, email: member.email, orgId, role: member.role });
  }

  function listenToMember(orgId: string): void {
    const memberRef = doc(firestore, getCollectionPath(orgId, 'members'), userId);
    unsubscribeFromMember = subscribeToDocument<Member>(memberRef, {
      onData: (member) => handleMember(orgId, member),
      onError(error) {
        if (hasErrorCode(error, 'refused')) handleMember(orgId, null);
      },
    });
  }

  function listenToUser(revokedOrgId?: string): void {
    stopListeners();
    unsubscribeFromUser = subscribeToDocument<User>(doc(firestore, getUserPath(userId)), {
      onData(user, isLive) {
        if (!isLive) return;
        unsubscribeFromMember?.();
        const { email, orgId, departure } = user ?? PURGED_USER;
        if (orgId === null) onChange({ userId, email, orgId, departure });
        else if (orgId === revokedOrgId) onChange(null);
        else listenToMember(orgId);
      },
      onError(error) {
        if (hasErrorCode(error, 'refused')) onChange(null);
      },
    });
  }

  listenToUser();
  return stopListeners;
}
