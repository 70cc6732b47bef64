import type { CashFlow, Report } from '@safi/core/insights';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, BarChart, Card, KeyValueRow, SectionHeader, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { useFormatPeriodMonth } from '../../hooks/useFormatPeriodMonth';
import { describeBars } from '../MonthlyBars';

export function CashFlowChart({ months }: { months: readonly CashFlow[] }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const formatPeriodMonth = useFormatPeriodMonth();
  const { currency } = useAccountData().ledger;
  const groups = months.map(({ range, incomeMinor, spentMinor }) => ({
    label: formatPeriodMonth(range),
    values: [incomeMinor, spentMinor],
    valueLabel: t('insights.cashFlow.barValue', {
      income: formatAmount(incomeMinor, currency),
      spent: formatAmount(spentMinor, currency),
    }),
  }));
  return (
    <BarChart
      groups={groups}
      series={[
        { name: t('insights.cashFlow.moneyIn'), tint: 'green' },
        { name: t('insights.cashFlow.spent'), tint: 'blue' },
      ]}
      accessibilityLabel={describeBars(t('insights.cashFlow.title'), groups)}
    />
  );
}

export function CashFlowSection({ cashFlow, months }: Pick<Report, 'cashFlow' | 'months'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const { currency } = useAccountData().ledger;
  return (
    <>
      <SectionHeader title={t('insights.cashFlow.title')} />
      <Card className="gap-3">
        {months.length > 1 ? (
          <CashFlowChart months={months} />
        ) : (
          <Text variant="caption">{t('insights.cashFlow.shortHistory')}</Text>
        )}
        <View>
          <Text variant="label">{formatDateRange(cashFlow.range)}</Text>
          <KeyValueRow
            label={t('insights.cashFlow.moneyIn')}
            value={<AmountText amountMinor={cashFlow.incomeMinor} currency={currency} color="income" />}
          />
          <KeyValueRow
            label={t('insights.cashFlow.spent')}
            value={<AmountText amountMinor={cashFlow.spentMinor} currency={currency} />}
          />
          <KeyValueRow
            isTotal
            label={t('insights.cashFlow.net')}
            value={<AmountText amountMinor={cashFlow.netMinor} currency={currency} />}
          />
        </View>
      </Card>
    </>
  );
}
