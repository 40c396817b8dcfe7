import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import { type Action, useAction } from './useAction';

export function useIsAppOffline(): boolean {
  return useStore(useSessionScope().connection, ({ status }) => status === 'offline');
}

/** Whether the server is confirming the data on screen right now. */
export function useIsLive(): boolean {
  return useStore(useSessionScope().connection, ({ status }) => status === 'online');
}

/** Returns when the data on screen was last current, or null while online or never synced. */
export function useOfflineSince(): number | null {
  return useStore(useSessionScope().connection, ({ status, syncedAt }) =>
    status === 'offline' ? syncedAt : null,
  );
}

export interface Refresh {
  isRefreshing: boolean;
  refresh(): void;
}

/** `refetch` reloads data that has no listener. */
export function useRefresh(refetch?: () => void): Refresh {
  const scope = useSessionScope();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    refetch?.();
    void scope.refresh().then(() => setIsRefreshing(false));
  }

  return { isRefreshing, refresh };
}

export function useReconnect(): Action<void> {
  const { connection } = useServices();
  return useAction(() => connection.reconnect());
}
