import { createStore, type StoreApi } from 'zustand';

import type { Session } from '../services/auth/authService';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut' }
  /** Firebase has a user, whose membership has not arrived yet. */
  | { status: 'loadingAccount' }
  | { status: 'signedIn'; session: Session };

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'restoring' }));
}
