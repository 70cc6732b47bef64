import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import type { Tint } from '@/theme';

interface ProgressFooterProps {
  ratio: number;
  tint: Tint;
  /** The amount so far, shown opposite the total. */
  children: ReactNode;
  totalMinor: number;
  currency: string;
}

export function ProgressFooter({ ratio, tint, totalMinor, currency, children }: ProgressFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatMoney, formatPercent } = useFormatter();
  const totalLabel = t('plans.ofTotal', { amount: formatMoney(totalMinor, currency) });
  return (
    <View className="gap-1.5">
      <ProgressBar ratio={ratio} tint={tint} accessibilityLabel={formatDetails(formatPercent(ratio), totalLabel)} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {children}
        <Text variant="caption">{totalLabel}</Text>
      </View>
    </View>
  );
}
