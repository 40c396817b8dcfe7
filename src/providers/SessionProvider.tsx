import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';

import type { Session } from '../services/auth/authService';
import { createSessionScope, type SessionScope } from '../services/session/sessionScope';
import type { Unsubscribe } from '../services/subscription';
import { useServices } from './ServicesProvider';

const SessionContext = createContext<SessionScope | null>(null);

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

/** Renders `children` once the offline cache of `session` is loaded. */
export function SessionProvider({ session, children }: SessionProviderProps): ReactElement | null {
  const services = useServices();
  const queryClient = useQueryClient();
  const [startedScope, setStartedScope] = useState<SessionScope | null>(null);

  useEffect(() => {
    const scope = createSessionScope(services, queryClient, session);
    let isCancelled = false;
    let stopScope: Unsubscribe | undefined;
    void scope
      .restore()
      .catch(console.warn)
      .then(() => {
        if (isCancelled) return;
        stopScope = scope.start();
        setStartedScope(scope);
      });
    return () => {
      isCancelled = true;
      stopScope?.();
    };
  }, [services, queryClient, session]);

  if (startedScope?.session !== session) return null;
  return <SessionContext value={startedScope}>{children}</SessionContext>;
}

export function useSessionScope(): SessionScope {
  const scope = useContext(SessionContext);
  if (!scope) throw new Error('useSessionScope requires a SessionProvider ancestor');
  return scope;
}
