import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmphasizedText, ProgressBar, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';

export function SortProgress({
  sortedRatio,
  remainingCount,
}: {
  sortedRatio: number;
  remainingCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const percent = useFormatter().formatPercent(sortedRatio);
  const label = t('categories.sort.progress', { percent });

  return (
    <View className="gap-2">
      <View className="flex-row items-end justify-between gap-3">
        <EmphasizedText
          variant="caption"
          className="shrink"
          text={label}
          emphasis={percent}
          emphasisColor="foreground"
        />
        {remainingCount > 0 && (
          <Text variant="caption">{t('categories.sort.remaining', { count: remainingCount })}</Text>
        )}
      </View>
      <ProgressBar ratio={sortedRatio} tint="blue" accessibilityLabel={label} />
    </View>
  );
}
