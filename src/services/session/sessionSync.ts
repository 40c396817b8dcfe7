import { shallow } from 'zustand/shallow';

import type { SessionStore } from '../../stores/sessionStore';
import type { Session } from '../auth/authService';
import { clearOfflineCache } from '../cache/offlineCache';
import type { Services } from '../createServices';
import { completePushRemoval, requestPushRemoval } from '../push/pushRemoval';
import type { Unsubscribe } from '../subscription';

const SESSION_STORAGE_KEY = 'cache/v1/session';

/**
 * Keeps `store` in step with Firebase. The stored session opens the app first, because Firebase
 * waits for the network before it reports a user.
 */
export function startSessionSync(services: Services, store: SessionStore): Unsubscribe {
  const { auth, device, storage } = services;
  let isStopped = false;
  let unsubscribeFromUserId: Unsubscribe | undefined;
  let unsubscribeFromSession: Unsubscribe | undefined;

  function getCurrentSession(): Session | null {
    const state = store.getState();
    return state.status === 'signedIn' ? state.session : null;
  }

  function handleSession(session: Session | null): void {
    if (!session) return void auth.signOut();
    if (shallow(session, getCurrentSession())) return;
    store.setState({ status: 'signedIn', session }, true);
    storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session)).catch(console.warn);
  }

  function handleUserId(userId: string | null): void {
    unsubscribeFromSession?.();
    if (userId !== getCurrentSession()?.userId) {
      if (getCurrentSession()) requestPushRemoval(services).catch(console.warn);
      store.setState({ status: userId ? 'loadingAccount' : 'signedOut' }, true);
      clearOfflineCache(storage).catch(console.warn);
    }
    unsubscribeFromSession = userId ? auth.subscribeToSession(userId, handleSession) : undefined;
  }

  async function restoreSession(): Promise<void> {
    const json = await storage.getItem(SESSION_STORAGE_KEY);
    if (json !== null) store.setState({ status: 'signedIn', session: JSON.parse(json) }, true);
  }

  void restoreSession()
    .catch(console.warn)
    .then(() => {
      if (!isStopped) unsubscribeFromUserId = auth.subscribeToUserId(handleUserId);
    });

  const unsubscribeFromNetwork = device.subscribeToNetwork((isConnected) => {
    const isSignedOut = store.getState().status !== 'signedIn';
    if (isConnected && isSignedOut) completePushRemoval(services).catch(console.warn);
  });

  return () => {
    isStopped = true;
    unsubscribeFromNetwork();
    unsubscribeFromUserId?.();
    unsubscribeFromSession?.();
  };
}
