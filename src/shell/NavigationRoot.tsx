import { NavigationContainer } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode } from 'react';

import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList } from '@/navigation/routes';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme';
import { useNavigationTheme } from '@/navigation/useNavigationTheme';

interface NavigationRootProps extends PropsWithChildren {
  /** A route that covers the tabs at first. */
  firstRouteName?: keyof RootStackParamList;
}

export function NavigationRoot({ firstRouteName, children }: NavigationRootProps): ReactNode {
  const { analytics, systemUi } = useServices();
  const { direction } = useTheme();
  const theme = useNavigationTheme();

  function trackCurrentScreen(): void {
    const route = navigationRef.getCurrentRoute();
    if (route) analytics.trackScreenView(route.name);
  }

  function handleReady(): void {
    systemUi.hideSplash();
    trackCurrentScreen();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      direction={direction}
      initialState={firstRouteName && { routes: [{ name: 'Tabs' }, { name: firstRouteName }] }}
      onReady={handleReady}
      onStateChange={trackCurrentScreen}
    >
      {children}
    </NavigationContainer>
  );
}
