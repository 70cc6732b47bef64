import { getUnrefundedAmount, listRefunds } from '@safi/core/transactions';
import type { ReactNode } from 'react';

import { RowGroup, SectionHeader, Text } from '@/components';
import { TransactionRow } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import type { SectionProps } from './sectionProps';

export function RefundsSection({ transaction }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const data = useAccountData();
  const refunds = listRefunds(data, transaction.id);
  if (refunds.length === 0) return null;

  const unrefundedMinor = getUnrefundedAmount(data, transaction);
  const status =
    unrefundedMinor === 0
      ? t('transactions.refunds.whole')
      : t('transactions.refunds.remaining', { amount: formatMoney(unrefundedMinor, transaction.currency) });
  return (
    <>
      <SectionHeader title={t('transactions.refunds.title')} trailing={<Text variant="caption">{status}</Text>} />
      <RowGroup>
        {refunds.map((refund) => (
          <TransactionRow key={refund.id} transaction={refund} hasDate />
        ))}
      </RowGroup>
    </>
  );
}
