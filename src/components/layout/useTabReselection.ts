import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { NavigationContext, type ParamListBase } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Calls `onReselect` when the user presses the tab of the focused screen. Unlike `useScrollToTop`, it needs no navigator. */
export function useTabReselection(onReselect: () => void): void {
  const navigation = useContext(NavigationContext) as BottomTabNavigationProp<ParamListBase> | undefined;
  const handleTabPress = useEffectEvent(() => {
    if (navigation?.isFocused()) onReselect();
  });

  useEffect(() => navigation?.addListener('tabPress', () => handleTabPress()), [navigation]);
}
