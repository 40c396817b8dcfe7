import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { FirebaseClient } from '../firebase/firebaseClient';

export interface ConnectionService {
  /** Reconnects at once. Firestore does not notice a network change and backs off for 60 s. */
  reconnect(): Promise<void>;
  /** Returns epoch milliseconds. */
  fetchServerTime(): Promise<number>;
}

export function createConnectionService({
  firestore,
  callFunction,
}: FirebaseClient): ConnectionService {
  return {
    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
    async fetchServerTime() {
      const { serverTime } = await callFunction('getServerTime', {});
      return Date.parse(serverTime);
    },
  };
}
