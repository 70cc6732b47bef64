import type { DateRange } from '@safi/core/calendar';
import type { ReactNode } from 'react';

import { BarChart } from '@/components';
import { useFormatter } from '@/i18n';
import { useAccountData } from '@/storage';
import { useFormatPeriodMonth } from '../hooks/useFormatPeriodMonth';

interface MonthlyBarsProps {
  name: string;
  months: readonly { range: DateRange; amountMinor: number }[];
  height?: number;
}

export function describeBars(name: string, bars: readonly { label: string; valueLabel: string }[]): string {
  return [name, ...bars.map(({ label, valueLabel }) => `${label}: ${valueLabel}`)].join('. ');
}

export function MonthlyBars({ name, months, height }: MonthlyBarsProps): ReactNode {
  const { formatMoney } = useFormatter();
  const formatPeriodMonth = useFormatPeriodMonth();
  const { currency } = useAccountData().ledger;
  if (months.length <= 1) return null;

  const groups = months.map(({ range, amountMinor }) => ({
    label: formatPeriodMonth(range),
    values: [amountMinor],
    valueLabel: formatMoney(amountMinor, currency),
  }));
  return (
    <BarChart
      groups={groups}
      series={[{ name, tint: 'blue' }]}
      height={height}
      accessibilityLabel={describeBars(name, groups)}
    />
  );
}
