import { useState, useSyncExternalStore } from 'react';
import { Keyboard, Platform, type KeyboardMetrics } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getAndroidKeyboardMetrics(): KeyboardMetrics | undefined {
  return Platform.OS === 'android' ? Keyboard.metrics() : undefined;
}

/**
 * Returns the height covered by a keyboard that was already open at mount, and 0 from the next keyboard event on.
 * `KeyboardAvoidingView` reacts only to events, and Android sends none when the focus moves between two inputs.
 */
export function useInitialKeyboardOverlap(): number {
  const insets = useSafeAreaInsets();
  const metrics = useSyncExternalStore(subscribeToKeyboard, getAndroidKeyboardMetrics);
  const [initialMetrics] = useState(metrics);
  // `metrics.height` excludes the navigation bar.
  return metrics && metrics === initialMetrics ? metrics.height + insets.bottom : 0;
}
