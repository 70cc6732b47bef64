import type { DateRange } from '@safi/core/calendar';
import { previewWaitingTexts } from '@safi/core/capture';
import { summarizePeriodBills, type Bill } from '@safi/core/plans';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, GradientCard, ProgressBar, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';

/** What safe-to-spend sets aside for the bills of `period`, and how much of them is paid. */
export function BillsSummaryCard({ period, bills }: { period: DateRange; bills: readonly Bill[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const data = previewWaitingTexts(useAccountData(), useToday());
  const { currency } = data.ledger;
  const { paidMinor, unpaidMinor, totalMinor, paidRatio } = summarizePeriodBills(data, period, bills);
  if (totalMinor === 0) return null;
  const progress = t('home.bills.paidOfTotal', {
    paid: formatMoney(paidMinor, currency),
    total: formatMoney(totalMinor, currency),
  });

  return (
    <GradientCard>
      <Text color="onPrimary">{t('home.bills.setAside', { date: formatDate(period.endDate) })}</Text>
      <View className="gap-2">
        <AmountText amountMinor={unpaidMinor} currency={currency} size="large" color="onPrimary" hasCurrencyLabel />
        <ProgressBar ratio={paidRatio} tint="onPrimary" accessibilityLabel={t('home.bills.title')} />
        <Text variant="label" color="onPrimary">
          {progress}
        </Text>
      </View>
    </GradientCard>
  );
}
