import { createStore, type StoreApi } from 'zustand';

export interface ConnectionState {
  /** `connecting` is a short interruption, which shows no banner and blocks no write. */
  status: 'connecting' | 'online' | 'offline';
  /** When the server last confirmed the fleet, by the phone's clock. */
  syncedAt: number | null;
  /** Whether the offset of the phone's clock has been measured. */
  hasServerTime: boolean;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({
    status: 'connecting',
    syncedAt: null,
    hasServerTime: false,
  }));
}
