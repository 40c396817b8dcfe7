import { Image } from 'expo-image';
import { shallow } from 'zustand/shallow';

import type { SessionStore, SignOutCause } from '../../stores/sessionStore';
import type { Membership, Session } from '../auth/authService';
import { clearOfflineCache } from '../cache/offlineCache';
import type { Services } from '../createServices';
import { completePushRemoval, requestPushRemoval } from '../push/pushRemoval';
import type { Unsubscribe } from '../subscription';
import { clearTemplateCache, clearTemplateDrafts } from '../templates/templateCache';

const SESSION_STORAGE_KEY = 'cache/v1/session';

/**
 * Keeps `store` in step with Firebase. The stored session opens the app first, because Firebase
 * waits for the network before it reports a user.
 */
export function startSessionSync(services: Services, store: SessionStore): Unsubscribe {
  const { auth, device, fileStore, mediaSharing, storage } = services;
  let isStopped = false;
  let signOutCause: SignOutCause | undefined;
  let unsubscribeFromUserId: Unsubscribe | undefined;
  let unsubscribeFromSession: Unsubscribe | undefined;

  function getCurrentSession(): Session | null {
    const state = store.getState();
    return state.status === 'signedIn' ? state.session : null;
  }

  function endSession(cause: SignOutCause): void {
    signOutCause ??= cause;
    void auth.signOut();
  }

  /** Deletes the photos and clips that the user has viewed or shared. */
  function clearMedia(): void {
    Image.clearDiskCache().catch(console.warn);
    mediaSharing.clearSharedFile().catch(console.warn);
  }

  /** Also deletes the stored session. */
  function clearCaches(): Promise<void> {
    clearTemplateCache(fileStore).catch(console.warn);
    return clearOfflineCache(services).catch(console.warn);
  }

  /** The user may have changed organization on another phone, without a sign-out on this one. */
  async function storeSession(session: Session, previousSession: Session | null): Promise<void> {
    if (previousSession && previousSession.orgId !== session.orgId) {
      clearMedia();
      clearTemplateDrafts(fileStore, previousSession).catch(console.warn);
      await clearCaches();
      if (getCurrentSession() !== session) return;
    }
    await storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }

  function handleMembership(membership: Membership): void {
    if (!membership) return endSession({ reason: 'unknown' });
    const currentSession = getCurrentSession();
    if (membership.orgId === null) {
      const { departure } = membership;
      // A removed member who signs in again stays, to join another team or start a company.
      const isBeingDeleted = departure !== undefined && departure.reason !== 'removed';
      if (currentSession && departure)
        clearTemplateDrafts(fileStore, currentSession).catch(console.warn);
      if (currentSession || isBeingDeleted) return endSession(departure ?? { reason: 'unknown' });
      return store.setState({ status: 'unaffiliated', user: membership }, true);
    }
    if (shallow(membership, currentSession)) return;
    store.setState({ status: 'signedIn', session: membership }, true);
    storeSession(membership, currentSession).catch(console.warn);
  }

  function handleUserId(userId: string | null): void {
    unsubscribeFromSession?.();
    if (userId !== getCurrentSession()?.userId) {
      if (getCurrentSession()) {
        requestPushRemoval(services).catch(console.warn);
        clearMedia();
      }
      store.setState(
        userId ? { status: 'loadingAccount' } : { status: 'signedOut', cause: signOutCause },
        true,
      );
      signOutCause = undefined;
      void clearCaches();
    }
    unsubscribeFromSession = userId ? auth.subscribeToSession(userId, handleMembership) : undefined;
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
