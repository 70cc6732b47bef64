import type { ZakatCalculation } from '@safi/core/wallets';
import type { ReactNode } from 'react';

import { AmountText, Card, Divider, KeyValueRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

export function ZakatBreakdown({ calculation }: { calculation: ZakatCalculation }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const { currency } = useAccountData().ledger;
  const { assetsMinor, debtLine, eligibleMinor, assessment } = calculation;
  const formatValue = (amountMinor: number): string => formatAmount(amountMinor, currency, { fraction: 'always' });
  return (
    <Card className="gap-1">
      <KeyValueRow label={t('zakat.breakdown.assets')} value={formatValue(assetsMinor)} />
      <KeyValueRow label={t('zakat.breakdown.debts')} value={formatValue(debtLine.amountMinor)} />
      <Divider className="my-1" />
      <KeyValueRow label={t('zakat.breakdown.eligible')} value={formatValue(eligibleMinor)} />
      <KeyValueRow
        label={t('zakat.breakdown.threshold')}
        value={assessment ? formatValue(assessment.thresholdMinor) : t('rates.noPrice')}
      />
      {assessment && (
        <>
          <Divider className="my-1" />
          <KeyValueRow
            isTotal
            label={t(assessment.isThresholdReached ? 'zakat.breakdown.due' : 'zakat.breakdown.notDue')}
            value={<AmountText amountMinor={assessment.dueMinor} currency={currency} />}
          />
        </>
      )}
    </Card>
  );
}
