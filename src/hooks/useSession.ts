import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import type { Session } from '../services/auth/authService';
import { startSessionSync } from '../services/session/sessionSync';
import { createSessionStore, type SessionState } from '../stores/sessionStore';

/** Follows sign-in and sign-out. Only the app's root calls this. */
export function useSessionState(): SessionState {
  const services = useServices();
  const [store] = useState(createSessionStore);
  useEffect(() => startSessionSync(services, store), [services, store]);
  return useStore(store);
}

export function useSession(): Session {
  return useSessionScope().session;
}

export function useIsOwner(): boolean {
  return useSession().role === 'owner';
}
