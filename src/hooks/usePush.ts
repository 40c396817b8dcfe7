import type { NavigationContainerRef } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { RootStackParamList } from '../navigation/routes';
import { useServices } from '../providers/ServicesProvider';
import type { PushPermission } from '../services/push/pushDevice';
import { cancelPushRemoval } from '../services/push/pushRemoval';
import { withTimeout } from '../services/withTimeout';
import { useIsAppOffline } from './useConnection';
import { useSession } from './useSession';

const PERMISSION_QUERY_KEY = ['pushPermission'];
const REGISTRATION_RETRY_COUNT = 3;

export interface Push {
  /** `failed` means that permission is granted but this phone could not be registered. */
  status: PushPermission | 'failed' | 'unknown';
  /** Takes the next step: asks for permission, opens the phone's settings, or tries again. */
  enablePush(): void;
}

/** Registers this phone once permission is granted. It never asks for permission by itself. */
export function usePush(): Push {
  const { pushDevice, pushRegistration, storage } = useServices();
  const queryClient = useQueryClient();
  const isOffline = useIsAppOffline();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => pushDevice.getPermission(),
  });
  const registration = useQuery({
    queryKey: ['pushRegistration', useSession().userId],
    async queryFn() {
      await withTimeout(pushRegistration.register());
      await cancelPushRemoval({ storage });
      return true;
    },
    enabled: permission === 'granted' && !isOffline,
    retry: REGISTRATION_RETRY_COUNT,
    retryOnMount: false,
  });

  async function enablePush(): Promise<void> {
    if (permission === 'denied') await pushDevice.openSettings();
    else if (permission === 'granted') await registration.refetch();
    else queryClient.setQueryData(PERMISSION_QUERY_KEY, await pushDevice.requestPermission());
  }

  const hasFailed = permission === 'granted' && registration.isError;
  return {
    status: hasFailed ? 'failed' : (permission ?? 'unknown'),
    enablePush: () => void enablePush().catch(console.warn),
  };
}

/** Keeps the phone registered, and opens the booth of a tapped notification. */
export function usePushHandling(
  navigation: NavigationContainerRef<RootStackParamList>,
  isNavigationReady: boolean,
): void {
  const { alerts, device, pushDevice } = useServices();
  const queryClient = useQueryClient();
  const session = useSession();
  usePush();

  // The user may have changed the permission in the phone's settings.
  useEffect(
    () =>
      device.subscribeToForeground((isForeground) => {
        if (isForeground) void queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
      }),
    [device, queryClient],
  );

  useEffect(() => {
    if (!isNavigationReady) return;
    return pushDevice.subscribeToTaps(({ boothId, alertIds }) => {
      navigation.navigate('BoothDetail', { boothId });
      alerts.markRead(session, alertIds).catch(console.warn);
    });
  }, [alerts, pushDevice, session, navigation, isNavigationReady]);
}
