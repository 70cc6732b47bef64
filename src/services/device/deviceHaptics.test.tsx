import { AndroidHaptics, notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { deviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
  performAndroidHapticsAsync: jest.fn(() => Promise.resolve()),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

test('plays the notification feedback on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  deviceHaptics.playFeedback('success');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test("plays the system's touch feedback on Android", () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  deviceHaptics.playFeedback('success');

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith(AndroidHaptics.Confirm);
});

test('falls back to a long press when Android does not support the effect', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(performAndroidHapticsAsync).mockRejectedValueOnce(new Error('Unsupported effect'));

  deviceHaptics.playFeedback('success');
  await Promise.resolve();

  expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith(AndroidHaptics.Long_Press);
});
