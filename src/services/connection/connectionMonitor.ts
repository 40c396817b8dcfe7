import { HEARTBEAT_INTERVAL_MS, SECOND_MS } from '@boothline/domain';

import type { ConnectionStore } from '../../stores/connectionStore';
import type { Services } from '../createServices';
import type { Unsubscribe } from '../subscription';
import type { ServerClock } from './serverClock';

/** How long the server may take to answer before the app counts as offline. */
export const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
/** Online booths that all miss a heartbeat point to a stalled connection of the phone. */
export const STALL_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 20 * SECOND_MS;
const CLOCK_RETRY_DELAY_MS = 10 * SECOND_MS;

/** Derives the connection state from the phone's network and the fleet's snapshots. */
export interface ConnectionMonitor {
  start(): Unsubscribe;
  reportSnapshot(snapshot: { isLive: boolean; hasOnlineBooth: boolean }): void;
  /** Reconnects, and resolves once the app is online or offline. */
  refresh(): Promise<void>;
}

export function createConnectionMonitor(
  { connection, device, deviceClock }: Services,
  serverClock: ServerClock,
  store: ConnectionStore,
): ConnectionMonitor {
  let isNetworkConnected: boolean | undefined;
  let statusTimer: ReturnType<typeof setTimeout> | undefined;
  let clockTimer: ReturnType<typeof setTimeout> | undefined;

  function setStatusTimer(callback: () => void, delayMs: number): void {
    clearTimeout(statusTimer);
    statusTimer = setTimeout(callback, delayMs);
  }

  function markOffline(): void {
    clearTimeout(statusTimer);
    store.setState({ status: 'offline' });
  }

  function markConnecting(): void {
    store.setState({ status: 'connecting' });
    setStatusTimer(markOffline, CONNECT_TIMEOUT_MS);
  }

  /** An offline app keeps its banner until the server answers. */
  function reconnect(): void {
    if (store.getState().status !== 'offline') markConnecting();
    connection.reconnect().catch(console.warn);
  }

  function synchronizeClock(): void {
    clearTimeout(clockTimer);
    serverClock.synchronize().then(
      () => store.setState({ hasServerTime: true }),
      () => {
        if (store.getState().status !== 'online') return;
        clockTimer = setTimeout(synchronizeClock, CLOCK_RETRY_DELAY_MS);
      },
    );
  }

  function handleNetwork(isConnected: boolean): void {
    const isInitialState = isNetworkConnected === undefined;
    isNetworkConnected = isConnected;
    if (!isConnected) markOffline();
    else if (!isInitialState) reconnect();
  }

  function handleForeground(isForeground: boolean): void {
    if (isForeground) return reconnect();
    // The system suspends the app, so its data ages and its clock may be changed.
    clearTimeout(statusTimer);
    const isOffline = store.getState().status === 'offline';
    store.setState({ status: isOffline ? 'offline' : 'connecting', hasServerTime: false });
  }

  return {
    start() {
      markConnecting();
      const unsubscribeFromNetwork = device.subscribeToNetwork(handleNetwork);
      const unsubscribeFromForeground = device.subscribeToForeground(handleForeground);
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromForeground();
        clearTimeout(clockTimer);
        markOffline();
      };
    },

    reportSnapshot({ isLive, hasOnlineBooth }) {
      const wasOnline = store.getState().status === 'online';
      if (!isLive) return wasOnline ? markConnecting() : undefined;

      store.setState({ status: 'online', syncedAt: deviceClock.now() });
      if (!wasOnline) synchronizeClock();
      if (hasOnlineBooth) setStatusTimer(reconnect, STALL_TIMEOUT_MS);
      else clearTimeout(statusTimer);
    },

    refresh() {
      reconnect();
      return new Promise((resolve) => {
        const timer = setTimeout(finish, CONNECT_TIMEOUT_MS);
        const unsubscribe = store.subscribe(({ status }) => status === 'online' && finish());
        function finish(): void {
          clearTimeout(timer);
          unsubscribe();
          resolve();
        }
      });
    },
  };
}
