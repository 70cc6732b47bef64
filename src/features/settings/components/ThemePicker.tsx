import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Columns, joinClasses, Text, Touchable } from '@/components';
import { useTranslation } from '@/i18n';
import { usePreferences, useSavePreferences } from '@/preferences';
import { COLORS, type ColorScheme } from '@/theme';

const THEMES = [
  { theme: 'system', schemes: ['light', 'dark'] },
  { theme: 'light', schemes: ['light'] },
  { theme: 'dark', schemes: ['dark'] },
] as const;

/** A miniature of Home in the colours of `scheme`. */
function SchemePreview({ scheme }: { scheme: ColorScheme }): ReactNode {
  const colors = COLORS[scheme];
  return (
    <View className="flex-1 gap-1.5 p-2" style={{ backgroundColor: colors.background }}>
      <View className="h-1 w-1/2 rounded-full" style={{ backgroundColor: colors.foreground }} />
      <View className="h-5 rounded-md" style={{ backgroundColor: colors.primary }} />
      <View className="h-4 rounded-md border" style={{ backgroundColor: colors.card, borderColor: colors.outline }} />
    </View>
  );
}

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const selectedTheme = usePreferences(({ theme }) => theme);
  const savePreferences = useSavePreferences();

  return (
    <View role="radiogroup" accessibilityLabel={t('settings.appearance.theme')} className="p-3">
      <Columns>
        {THEMES.map(({ theme, schemes }) => (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={theme === selectedTheme}
            className="gap-1"
            onPress={() => savePreferences({ theme })}
          >
            <View
              className={joinClasses(
                'rounded-card border-2 p-0.5',
                theme === selectedTheme ? 'border-primary' : 'border-card',
              )}
            >
              <View className="flex-row overflow-hidden rounded-inset border border-outline">
                {schemes.map((scheme) => (
                  <SchemePreview key={scheme} scheme={scheme} />
                ))}
              </View>
            </View>
            <Text variant="label" align="center" color={theme === selectedTheme ? 'link' : 'secondary'}>
              {t(`settings.appearance.themes.${theme}`)}
            </Text>
          </Touchable>
        ))}
      </Columns>
    </View>
  );
}
