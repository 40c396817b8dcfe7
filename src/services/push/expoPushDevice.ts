import { ALERT_CHANNEL_ID, alertPushDataSchema } from '@boothline/domain';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { strings } from '../../locales/en';
import type { PushDevice, PushPermission } from './pushDevice';

function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

/** Android shows neither the permission dialog nor a push until the channel exists. */
async function createAlertChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: strings.push.channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createExpoPushDevice(): PushDevice {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createAlertChannel();
      return toPushPermission(await Notifications.requestPermissionsAsync());
    },

    openSettings: () => Linking.openSettings(),

    async getToken() {
      await createAlertChannel();
      const { data: token } = await Notifications.getExpoPushTokenAsync();
      return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    subscribeToTaps(onTap) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const { data } = alertPushDataSchema.safeParse(notification.request.content.data);
        if (data) onTap(data);
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
