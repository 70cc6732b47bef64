import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import { createErrorReporter, reportError } from '@/diagnostics';
import type { HapticFeedback, Haptics } from '../haptics';

const IOS_EFFECTS: Record<HapticFeedback, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** On Android, `IOS_EFFECTS` would drive the vibrator directly instead of the system's touch feedback. */
const ANDROID_EFFECTS: Record<HapticFeedback, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  impact: AndroidHaptics.Virtual_Key,
  success: AndroidHaptics.Confirm,
  warning: AndroidHaptics.Long_Press,
  error: AndroidHaptics.Reject,
};

function playAndroidEffect(effect: AndroidHaptics): Promise<void> {
  // `Confirm` and `Reject` are unsupported before Android 11.
  return performAndroidHapticsAsync(effect).catch((error: unknown) => {
    reportError('playAndroidEffect', error);
    return performAndroidHapticsAsync(AndroidHaptics.Long_Press);
  });
}

export const deviceHaptics: Haptics = {
  playFeedback: (feedback) => {
    const effect = Platform.OS === 'android' ? playAndroidEffect(ANDROID_EFFECTS[feedback]) : IOS_EFFECTS[feedback]();
    effect.catch(createErrorReporter('playHaptics'));
  },
};
