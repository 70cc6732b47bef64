import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const MIN_BOTTOM_PADDING = 14;

/** Returns the space to leave under content at the bottom edge. An open keyboard already covers the home bar. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardVisible() ? MIN_BOTTOM_PADDING : Math.max(bottom, MIN_BOTTOM_PADDING);
}
