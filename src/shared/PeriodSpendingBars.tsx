import type { LimitSuggestion } from '@safi/core/budgets';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, KeyValueRow, ProgressBar } from '@/components';
import { useFormatPeriod } from './useFormatPeriod';

/** The periods that a suggested limit is the average of. */
export function PeriodSpendingBars({
  suggestion,
  currency,
}: {
  suggestion: LimitSuggestion;
  currency: string;
}): ReactNode {
  const formatPeriod = useFormatPeriod();
  const { limitMinor, history } = suggestion;
  const scaleMinor = Math.max(limitMinor, ...history.map(({ spentMinor }) => spentMinor));

  return history.map(({ period, spentMinor }) => (
    <View key={period.startDate} className="gap-0.5">
      <KeyValueRow
        label={formatPeriod(period)}
        value={<AmountText amountMinor={spentMinor} currency={currency} size="small" />}
      />
      <ProgressBar ratio={spentMinor / scaleMinor} accessibilityLabel={formatPeriod(period)} />
    </View>
  ));
}
