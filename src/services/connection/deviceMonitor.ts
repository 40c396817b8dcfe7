import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Unsubscribe } from '../subscription';

export interface DeviceMonitor {
  /** Reports the current state, then each change, including one from Wi-Fi to mobile data. */
  subscribeToNetwork(onChange: (isConnected: boolean) => void): Unsubscribe;
  subscribeToForeground(onChange: (isForeground: boolean) => void): Unsubscribe;
}

export function createDeviceMonitor(): DeviceMonitor {
  // Firestore's connection shows whether the server is reachable, so no third party is probed.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToNetwork(onChange) {
      let previousType: string | undefined;
      return NetInfo.addEventListener(({ type, isConnected }) => {
        // NetInfo also reports signal strength, which is no reason to reconnect.
        const currentType = isConnected === false ? 'none' : type;
        if (currentType !== previousType) onChange(isConnected !== false);
        previousType = currentType;
      });
    },
    subscribeToForeground(onChange) {
      let isForeground = true;
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS is `inactive` under a system dialog, where the app keeps running.
        if (isForeground === (state !== 'background')) return;
        isForeground = !isForeground;
        onChange(isForeground);
      });
      return () => subscription.remove();
    },
  };
}
