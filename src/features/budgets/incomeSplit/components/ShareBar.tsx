import { SHARE_NAMES, type SplitSettings } from '@safi/core/budgets';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Columns, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useTheme } from '@/theme';
import { SHARE_ICONS } from '../shareIcons';

export function ShareBar({ percents }: Pick<SplitSettings, 'percents'>): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { tints } = useTheme();
  const segments = SHARE_NAMES.map((name) => ({
    name,
    percent: percents[name],
    backgroundColor: tints[SHARE_ICONS[name].tint].fill,
  }));
  return (
    <View className="gap-2">
      <View aria-hidden className="h-3.5 flex-row gap-1">
        {segments
          .filter(({ percent }) => percent > 0)
          .map(({ name, percent, backgroundColor }) => (
            <View key={name} className="basis-0 rounded-full" style={{ flexGrow: percent, backgroundColor }} />
          ))}
      </View>
      <Columns>
        {segments.map(({ name, percent, backgroundColor }) => (
          <View key={name} accessible>
            <View className="flex-row items-center gap-1.5">
              <View className="h-2 w-2 rounded-full" style={{ backgroundColor }} />
              <Text variant="caption">{t(`incomeSplit.shares.${name}`)}</Text>
            </View>
            <Text variant="bodyStrong">{formatPercent(percent / 100)}</Text>
          </View>
        ))}
      </Columns>
    </View>
  );
}
