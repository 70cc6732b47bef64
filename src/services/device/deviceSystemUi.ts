import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance } from 'react-native';

import { createErrorReporter } from '@/diagnostics';
import type { SystemUi } from '../systemUi';

/** Must run before the first render, which would otherwise hide the splash screen. */
export function createDeviceSystemUi(): SystemUi {
  void SplashScreen.preventAutoHideAsync().catch(createErrorReporter('preventSplashAutoHide'));
  return {
    hideSplash: SplashScreen.hide,
    setRootBackground: (color) => void setBackgroundColorAsync(color).catch(createErrorReporter('setRootBackground')),
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    focusScreenReader: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
    announceText: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  };
}
