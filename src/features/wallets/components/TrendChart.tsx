import { listTrendTicks, type TrendPoint } from '@safi/core/wallets';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LineChart, Text, useIsStacked } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import type { Tint } from '@/theme';

const PLOT_HEIGHT = 96;

interface TrendChartProps {
  /** Starts the spoken summary. */
  title: string;
  points: readonly TrendPoint[];
  currency: string;
  interval: 'day' | 'month';
  tint?: Tint;
}

export function TrendChart({ title, points, currency, interval, tint }: TrendChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDay, formatMoney, formatMonth } = useFormatter();
  const ticks = useIsStacked() ? [] : listTrendTicks(points, currency);
  if (points.length === 0) return null;

  const chartPoints = points.map(({ date, amountMinor }) => ({
    label: interval === 'month' ? formatMonth(date, 'short') : formatDay(date, 'short'),
    value: amountMinor,
    valueLabel: formatMoney(amountMinor, currency),
  }));
  const summary = t('wallets.chart', {
    title,
    start: chartPoints[0]?.valueLabel ?? '',
    end: chartPoints.at(-1)?.valueLabel ?? '',
  });
  return (
    <View className="flex-row gap-1.5">
      <View className="flex-1">
        <LineChart
          points={chartPoints}
          tint={tint}
          height={PLOT_HEIGHT}
          hasArea
          hasGrid={ticks.length > 0}
          accessibilityLabel={summary}
        />
      </View>
      {ticks.length > 0 && (
        <View aria-hidden className="items-end justify-between" style={{ height: PLOT_HEIGHT }}>
          {ticks.map((amountMinor) => (
            <Text key={amountMinor} variant="micro" weight="regular" color="secondary">
              {formatAmount(amountMinor, currency)}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}
