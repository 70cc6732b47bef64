import type { LimitSuggestion } from '@safi/core/budgets';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, KeyValueRow, ProgressBar } from '@/components';
import { useFormatPeriod } from './useFormatPeriod';

const MAX_BAR_COUNT = 4;

/** The latest of the periods that a suggested limit is the average of. */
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

  return history.slice(-MAX_BAR_COUNT).map(({ period, spentMinor }) => (
    <View key={period.startDate} className="gap-0.5">
      <KeyValueRow
        label={formatPeriod(period)}
        value={<AmountText amountMinor={spentMinor} currency={currency} size="small" />}
      />
      <ProgressBar ratio={spentMinor / scaleMinor} accessibilityLabel={formatPeriod(period)} />
    </View>
  ));
}
