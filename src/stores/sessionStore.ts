import type { Departure } from '@boothline/domain';
import { createStore, type StoreApi } from 'zustand';

import type { Session, UnaffiliatedUser } from '../services/auth/authService';

/** Why the server ended a session. */
export type SignOutCause = Departure | { reason: 'unknown' };

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; cause?: SignOutCause }
  /** Firebase has a user, whose membership has not arrived yet. */
  | { status: 'loadingAccount' }
  | { status: 'unaffiliated'; user: UnaffiliatedUser }
  | { status: 'signedIn'; session: Session };

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'restoring' }));
}
