import {
  type Departure,
  getCollectionPath,
  getUserPath,
  type Member,
  type Role,
  SECOND_MS,
  type User,
} from '@boothline/domain';
import { doc, type Firestore } from 'firebase/firestore';

import { hasErrorCode } from '../appError';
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

/**
 * The server deletes a Member and updates its User in one write, but the two listeners report it
 * in either order. The User has the reason, or the next organization, so it gets this long.
 */
export const USER_UPDATE_TIMEOUT_MS = 3 * SECOND_MS;

export function subscribeToMembership(
  firestore: Firestore,
  userId: string,
  onChange: (membership: Membership) => void,
): Unsubscribe {
  let unsubscribeFromMember: Unsubscribe | undefined;
  let revocationTimer: ReturnType<typeof setTimeout> | undefined;

  function stopMemberListener(): void {
    clearTimeout(revocationTimer);
    unsubscribeFromMember?.();
  }

  function handleMember(member: Member | null): void {
    clearTimeout(revocationTimer);
    if (member?.status === 'active') {
      onChange({ userId, email: member.email, orgId: member.orgId, role: member.role });
    } else {
      revocationTimer = setTimeout(() => onChange(null), USER_UPDATE_TIMEOUT_MS);
    }
  }

  const unsubscribeFromUser = subscribeToDocument<User>(doc(firestore, getUserPath(userId)), {
    onData(user, isLive) {
      if (!isLive) return;
      stopMemberListener();
      if (!user) return onChange(null);
      const { email, orgId, departure } = user;
      if (orgId === null) return onChange({ userId, email, orgId, departure });
      unsubscribeFromMember = subscribeToDocument<Member>(
        doc(firestore, getCollectionPath(orgId, 'members'), userId),
        {
          onData: handleMember,
          onError(error) {
            if (hasErrorCode(error, 'refused')) handleMember(null);
          },
        },
      );
    },
    onError(error) {
      if (hasErrorCode(error, 'refused')) onChange(null);
    },
  });

  return () => {
    unsubscribeFromUser();
    stopMemberListener();
  };
}
