import * as Haptics from 'expo-haptics';

import { playErrorHaptic, playSuccessHaptic, playTapHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

test('a tap plays a light impact', () => {
  playTapHaptic();

  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
});

test('success and failure play their own notification', () => {
  playSuccessHaptic();
  playErrorHaptic();

  expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([['success'], ['error']]);
});
