import type { TrendPoint } from '@safi/core/wallets';
import type { ReactNode } from 'react';

import { LineChart } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import type { Tint } from '@/theme';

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
  const { formatDay, formatMoney, formatMonth } = useFormatter();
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
  return <LineChart points={chartPoints} tint={tint} height={96} hasArea accessibilityLabel={summary} />;
}
