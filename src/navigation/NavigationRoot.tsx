import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { useServices } from '../services/services';
import { useTheme } from '../theme';
import { navigationRef } from './navigationRef';

const CAPTURE_SETUP_STATE = { routes: [{ name: 'Tabs' }, { name: 'CaptureSetup' }] };

interface NavigationRootProps extends PropsWithChildren {
  startsWithCaptureSetup: boolean;
}

export function NavigationRoot({ startsWithCaptureSetup, children }: NavigationRootProps): ReactNode {
  const { analytics, systemUi } = useServices();
  const { colorScheme, colors, direction } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors.background]);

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
