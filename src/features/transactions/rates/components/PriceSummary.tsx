import type { DatedPrice, RatePair } from '@safi/core/ledger';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LineChart, SectionHeader, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useRateFormatter } from '../hooks/useRateFormatter';

const MAX_POINT_COUNT = 30;

/** The latest price and a chart of the recent ones. `prices` is newest first. */
export function PriceSummary({ pair, prices }: { pair: RatePair; prices: readonly DatedPrice[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatPrice, formatUnit } = useRateFormatter();
  const points = prices
    .slice(0, MAX_POINT_COUNT)
    .map(({ date, price }) => ({
      label: formatDate(date, 'short'),
      value: Number(price),
      valueLabel: formatPrice(price, pair.currency),
    }))
    .reverse();
  const [oldest] = points;
  const latest = points.at(-1);
  if (!oldest || !latest) return null;

  return (
    <View className="gap-1">
      <Text variant="callout" color="secondary">
        {formatUnit(pair.asset)}
      </Text>
      <Text variant="display">{latest.valueLabel}</Text>
      {points.length > 1 && (
        <LineChart
          points={points}
          axisLabels={[oldest.label, latest.label]}
          hasArea
          accessibilityLabel={t('rates.chart', { start: oldest.valueLabel, end: latest.valueLabel })}
        />
      )}
      <SectionHeader title={t('rates.history')} isListItem />
    </View>
  );
}
