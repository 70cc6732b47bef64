import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const MIN_BOTTOM_PADDING = 14;
// The iOS inset includes a margin above the home bar; the Android inset ends at the navigation bar.
const NAVIGATION_BAR_GAP = Platform.OS === 'android' ? 8 : 0;

/** Returns the space to leave under content at the bottom edge. An open keyboard already covers the home bar. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardVisible() ? MIN_BOTTOM_PADDING : Math.max(bottom + NAVIGATION_BAR_GAP, MIN_BOTTOM_PADDING);
}
