import type { SafeToSpend } from '@safi/core/budgets';
import type { ReactNode } from 'react';

import { AmountText, Card, Divider, KeyValueRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';

interface SafeToSpendBreakdownProps {
  safeToSpend: SafeToSpend;
  currency: string;
  /** Starts from the target and the spending, for a screen that does not show them elsewhere. */
  isExpanded?: boolean;
}

export function SafeToSpendBreakdown({ safeToSpend, currency, isExpanded }: SafeToSpendBreakdownProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const formatTerm = (amountMinor: number): string => formatAmount(amountMinor, currency, { fraction: 'always' });
  const formatDeduction = (amountMinor: number): string =>
    formatAmount(-amountMinor, currency, { fraction: 'always', sign: 'always' });

  return (
    <Card className="gap-0.5">
      {isExpanded && (
        <>
          <KeyValueRow label={t('budgets.target')} value={formatTerm(safeToSpend.targetMinor)} />
          <KeyValueRow label={t('budgets.breakdown.spent')} value={formatDeduction(safeToSpend.spentMinor)} />
          <Divider className="my-1.5" />
        </>
      )}
      <KeyValueRow label={t('budgets.breakdown.remaining')} value={formatTerm(safeToSpend.remainingMinor)} />
      <KeyValueRow label={t('budgets.breakdown.unpaidBills')} value={formatDeduction(safeToSpend.unpaidBillsMinor)} />
      <KeyValueRow label={t('budgets.breakdown.remainingDays')} value={`÷ ${safeToSpend.remainingDayCount}`} />
      <Divider className="my-1.5" />
      <KeyValueRow
        isTotal
        label={t('budgets.safeToSpend')}
        value={<AmountText amountMinor={safeToSpend.amountMinor} currency={currency} hasCurrencyLabel={isExpanded} />}
      />
    </Card>
  );
}
