import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useAsyncHandler, type AsyncHandler } from '../controls/useAsyncHandler';
import { useIsScreenFocused } from './useIsScreenFocused';

/** While `onBack` is defined and the screen is focused, Android's back button runs it instead of navigating. */
export function useHardwareBack(onBack: AsyncHandler | undefined): void {
  const isEnabled = useIsScreenFocused() && onBack !== undefined;
  const runOnBack = useEffectEvent(useAsyncHandler(onBack).runHandler);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      runOnBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
