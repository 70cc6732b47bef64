import '~/global.css';

import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from '@/components';
import { loadPreferences } from '@/preferences';
import { ServicesProvider, type Services } from '@/services/services';
import { ThemeProvider } from '@/theme';

/** The providers that need no account. Renders `children` once the preferences and fonts have loaded. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  const { storage, deviceInfo, systemUi } = services;
  const [arePreferencesLoaded, setArePreferencesLoaded] = useState(false);

  useEffect(() => {
    void loadPreferences(storage, deviceInfo.getLanguageCode()).then(() => setArePreferencesLoaded(true));
  }, [storage, deviceInfo]);

  if (!arePreferencesLoaded) return null;
  return (
    <GestureHandlerRootView>
      <ServicesProvider services={services}>
        <ThemeProvider systemUi={systemUi}>
          {/* After an error in the first render, no screen would hide the splash screen. */}
          <ErrorBoundary onError={systemUi.hideSplash}>{children}</ErrorBoundary>
        </ThemeProvider>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}
