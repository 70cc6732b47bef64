import type { Analytics } from '@/services/analytics';
import type { HapticFeedback, Haptics } from '@/services/haptics';
import type { ScreenPrivacy } from '@/services/screenPrivacy';
import type { SystemUi } from '@/services/systemUi';

// These capabilities return nothing to the app, so their fakes only record calls.

export interface FakeAnalytics extends Analytics {
  screenViews: string[];
}

export function createFakeAnalytics(): FakeAnalytics {
  const screenViews: string[] = [];
  return { screenViews, trackScreenView: (screenName) => void screenViews.push(screenName) };
}

export interface FakeHaptics extends Haptics {
  playedFeedback: HapticFeedback[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: HapticFeedback[] = [];
  return { playedFeedback, playFeedback: (feedback) => void playedFeedback.push(feedback) };
}

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isAppSwitcherProtected: boolean;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  const screenPrivacy: FakeScreenPrivacy = {
    isAppSwitcherProtected: false,
    setAppSwitcherProtection: (isEnabled) => {
      screenPrivacy.isAppSwitcherProtected = isEnabled;
      return Promise.resolve();
    },
  };
  return screenPrivacy;
}

export interface FakeSystemUi extends SystemUi {
  isSplashVisible: boolean;
  rootBackground?: string;
}

export function createFakeSystemUi(): FakeSystemUi {
  const systemUi: FakeSystemUi = {
    isSplashVisible: true,
    hideSplash: () => {
      systemUi.isSplashVisible = false;
    },
    setRootBackground: (color) => {
      systemUi.rootBackground = color;
    },
    setColorScheme: () => undefined,
    focusScreenReader: () => undefined,
    announceText: () => undefined,
  };
  return systemUi;
}
