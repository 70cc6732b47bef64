import type { Transaction } from '@safi/core/records';
import type { ReactNode } from 'react';

import { RowGroup, SectionHeader, Text } from '@/components';
import { TransactionRow } from '@/features/transactions';
import { useTranslation } from '@/i18n';

/** Lists the transactions of a circle that have no row in its schedule. */
export function ExtraTransactions({ transactions }: { transactions: readonly Transaction[] }): ReactNode {
  const { t } = useTranslation();
  if (transactions.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('circles.extra.title')} />
      <RowGroup>
        {transactions.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} hasDate />
        ))}
      </RowGroup>
      <Text variant="caption">{t('circles.extra.hint')}</Text>
    </>
  );
}
