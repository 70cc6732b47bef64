import { getMonth } from '@safi/core/calendar';
import { listPriceChanges, type RepeatingPayment } from '@safi/core/plans';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';

import { BarChart, Card, Divider, ItemRow, SectionHeader, StatusPill, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';

const CHART_CHARGE_COUNT = 6;
const MAX_CHANGE_COUNT = 6;

export function PriceHistory({ subscription }: { subscription: RepeatingPayment }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatDetails, formatMoney, formatMonth, formatPercent } = useFormatter();
  const { merchant, charges, currency } = subscription;
  const changes = listPriceChanges(subscription).slice(0, MAX_CHANGE_COUNT);
  const groups = charges
    .slice(0, CHART_CHARGE_COUNT)
    .reverse()
    .map(({ localDate, amountMinor }) => ({
      label: formatMonth(getMonth(localDate), 'short'),
      values: [amountMinor],
      valueLabel: formatMoney(amountMinor, currency),
    }));

  return (
    <>
      <SectionHeader title={t('recurring.subscriptions.priceHistory')} />
      <Card className="gap-3">
        <BarChart
          groups={groups}
          series={[{ name: merchant, tint: 'blue' }]}
          height={96}
          accessibilityLabel={formatDetails(...groups.map(({ label, valueLabel }) => `${label} ${valueLabel}`))}
        />
        <Divider />
        {changes.length === 0 && <Text variant="caption">{t('recurring.subscriptions.samePrice')}</Text>}
        {changes.map(({ date, previousAmountMinor, amountMinor, changeRatio }) => (
          <ItemRow
            key={date}
            isFlush
            title={t(changeRatio > 0 ? 'recurring.subscriptions.wentUp' : 'recurring.subscriptions.wentDown', {
              previous: formatAmount(previousAmountMinor, currency),
              amount: formatAmount(amountMinor, currency),
            })}
            subtitle={formatDate(date)}
            trailing={
              <StatusPill
                tint={changeRatio > 0 ? 'amber' : 'green'}
                icon={changeRatio > 0 ? TrendingUp : TrendingDown}
                label={formatPercent(Math.abs(changeRatio), 1)}
              />
            }
          />
        ))}
      </Card>
    </>
  );
}
