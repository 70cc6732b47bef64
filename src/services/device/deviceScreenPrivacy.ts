import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../screenPrivacy';

const MAXIMUM_BLUR_INTENSITY = 1;

export const deviceScreenPrivacy: ScreenPrivacy = {
  setAppSwitcherProtection: (isEnabled) => {
    if (Platform.OS === 'android') {
      return isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
    }
    return isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
