import { useState } from 'react';
import { useStore } from 'zustand';

import { useSessionScope } from '../providers/SessionProvider';

export function useIsOffline(): boolean {
  return useStore(useSessionScope().connection, ({ status }) => status === 'offline');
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

export function useRefresh(): Refresh {
  const scope = useSessionScope();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void scope.refresh().then(() => setIsRefreshing(false));
  }

  return { isRefreshing, refresh };
}
