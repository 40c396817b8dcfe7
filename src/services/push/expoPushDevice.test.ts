import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoPushDevice } from './expoPushDevice';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[abc]' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

function createResponse(data: object) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (status, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(status as never);

  expect(await createExpoPushDevice().getPermission()).toBe(expected);
});

test('creates the alert channel on Android only', async () => {
  await createExpoPushDevice().requestPermission();

  const channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['alerts'] : []);
});

test('returns the token with its platform', async () => {
  expect(await createExpoPushDevice().getToken()).toEqual({
    token: 'ExponentPushToken[abc]',
    platform: Platform.OS,
  });
});

test('reports and clears the notification that launched the app', () => {
  const data = { boothId: 'booth1', alertIds: ['alert1'] };
  notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse(data));
  const onTap = jest.fn();

  createExpoPushDevice().subscribeToTaps(onTap);

  expect(onTap.mock.calls).toEqual([[data]]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('ignores a tapped notification that names no booth', () => {
  const onTap = jest.fn();
  createExpoPushDevice().subscribeToTaps(onTap);

  notifications.addNotificationResponseReceivedListener.mock.lastCall![0](createResponse({}));

  expect(onTap).not.toHaveBeenCalled();
});

test('unregistering also removes the notifications on display', async () => {
  await createExpoPushDevice().unregister();

  expect(notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
