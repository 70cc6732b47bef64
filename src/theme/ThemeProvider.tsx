import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';

import { usePreferences } from '@/preferences';
import type { SystemUi } from '@/services/systemUi';
import { FONT_SOURCES } from './fonts';
import type { Colors } from './tokens';
import { createTheme, ThemeContext } from './useTheme';
import { WindowMetricsContext } from './useWindowMetrics';

function createColorVariables(colors: Colors): ReturnType<typeof vars> {
  return vars(Object.fromEntries(Object.entries(colors).map(([role, color]) => [`--color-${role}`, color])));
}

/** Applies the colour scheme and the direction of the app language. Renders `children` once the fonts have loaded. */
export function ThemeProvider({ systemUi, children }: PropsWithChildren<{ systemUi: SystemUi }>): ReactNode {
  const language = usePreferences((preferences) => preferences.language);
  const themePreference = usePreferences((preferences) => preferences.theme);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const windowMetrics = useWindowDimensions();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  const colorScheme = themePreference === 'system' ? systemColorScheme : themePreference;
  const theme = useMemo(() => createTheme(colorScheme, language), [colorScheme, language]);
  const colorVariables = useMemo(() => createColorVariables(theme.colors), [theme.colors]);

  useEffect(() => {
    systemUi.setRootBackground(theme.colors.background);
  }, [systemUi, theme.colors.background]);

  useEffect(() => {
    systemUi.setColorScheme(themePreference);
  }, [systemUi, themePreference]);

  // After `fontError`, text falls back to the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={colorVariables}>
        <View className="flex-1 bg-background" style={{ direction: theme.direction }}>
          <WindowMetricsContext value={windowMetrics}>{children}</WindowMetricsContext>
        </View>
      </View>
    </ThemeContext>
  );
}
