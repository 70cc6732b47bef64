import type { SafeToSpend } from '@safi/core/budgets';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Divider, KeyValueRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';

interface SafeToSpendBreakdownProps {
  safeToSpend: SafeToSpend;
  currency: string;
}

export function SafeToSpendBreakdown({ safeToSpend, currency }: SafeToSpendBreakdownProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const formatTerm = (amountMinor: number): string => formatAmount(amountMinor, currency, { fraction: 'always' });
  const formatDeduction = (amountMinor: number): string =>
    formatAmount(-amountMinor, currency, { fraction: 'always', sign: 'always' });

  return (
    <View className="gap-0.5">
      <KeyValueRow label={t('budgets.target')} value={formatTerm(safeToSpend.targetMinor)} />
      <KeyValueRow label={t('budgets.breakdown.spent')} value={formatDeduction(safeToSpend.spentMinor)} />
      {safeToSpend.waitingMinor !== 0 && (
        <KeyValueRow label={t('budgets.breakdown.waiting')} value={formatDeduction(safeToSpend.waitingMinor)} />
      )}
      <KeyValueRow label={t('budgets.breakdown.unpaidBills')} value={formatDeduction(safeToSpend.unpaidBillsMinor)} />
      <Divider className="my-1.5" />
      <KeyValueRow label={t('budgets.breakdown.available')} value={formatTerm(safeToSpend.availableMinor)} />
      <KeyValueRow label={t('budgets.breakdown.remainingDays')} value={`÷ ${safeToSpend.remainingDayCount}`} />
      <Divider className="my-1.5" />
      <KeyValueRow
        isTotal
        label={t('budgets.safeToSpend')}
        value={<AmountText amountMinor={safeToSpend.amountMinor} currency={currency} hasCurrencyLabel />}
      />
    </View>
  );
}
