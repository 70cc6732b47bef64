import type { Tint } from '@safi/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_ICON_NAMES, FieldFrame, Icon, resolveCategoryIcon, Touchable } from '@/components';
import { useTranslation, type PlainTranslationKey } from '@/i18n';
import { useTheme } from '@/theme';

interface IconPickerProps {
  value: string;
  tint: Tint;
  onChange: (iconName: string) => void;
}

export function IconPicker({ value, tint, onChange }: IconPickerProps): ReactNode {
  const { t } = useTranslation();
  const { background, foreground } = useTheme().tints[tint];
  const selectedStyle = { backgroundColor: background, borderColor: foreground, borderWidth: 2 };
  return (
    <FieldFrame label={t('categories.icon')}>
      <View
        role="radiogroup"
        accessibilityLabel={t('categories.icon')}
        className="flex-row flex-wrap rounded-card border border-border bg-card p-1.5"
      >
        {CATEGORY_ICON_NAMES.map((iconName) => (
          <Touchable
            key={iconName}
            role="radio"
            aria-checked={iconName === value}
            accessibilityLabel={t(`categories.icons.${iconName}` as PlainTranslationKey)}
            className="h-12 w-[16.66%] items-center justify-center"
            onPress={() => onChange(iconName)}
          >
            <View
              className="h-11 w-11 items-center justify-center rounded-full"
              style={iconName === value ? selectedStyle : undefined}
            >
              <Icon icon={resolveCategoryIcon(iconName)} size={21} tint={iconName === value ? tint : 'neutral'} />
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}
