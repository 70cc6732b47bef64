import { NavigationContainer } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode } from 'react';

import { navigationRef } from '@/navigation/navigationRef';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme';
import { useNavigationTheme } from '@/navigation/useNavigationTheme';

const CAPTURE_SETUP_STATE = { routes: [{ name: 'Tabs' }, { name: 'CaptureSetup' }] };

interface NavigationRootProps extends PropsWithChildren {
  startsWithCaptureSetup: boolean;
}

export function NavigationRoot({ startsWithCaptureSetup, children }: NavigationRootProps): ReactNode {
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
      initialState={startsWithCaptureSetup ? CAPTURE_SETUP_STATE : undefined}
      onReady={handleReady}
      onStateChange={trackCurrentScreen}
    >
      {children}
    </NavigationContainer>
  );
}
