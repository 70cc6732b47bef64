import { listExcludedTransactions, planExclusion } from '@safi/core/account';
import { isLedgerOwner } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import type { ReactNode } from 'react';

import { requestConfirmation, RowGroup, SectionHeader } from '@/components';
import { useTranslation } from '@/i18n';
import { useRecordStore } from '@/storage';
import { EntryRow } from './EntryRow';

export function ExcludedSection({ data }: { data: AccountData }): ReactNode {
  const { t } = useTranslation();
  const { commitChanges } = useRecordStore();
  const transactions = listExcludedTransactions(data);
  if (transactions.length === 0) return null;

  async function restoreTransaction(transactionId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('household.exclusion.restoreTitle'),
      confirmLabel: t('household.exclusion.restore'),
    });
    if (isConfirmed) await commitChanges(planExclusion(data.ledger.id, transactionId, false));
  }

  return (
    <>
      <SectionHeader title={t('household.exclusion.title')} />
      <RowGroup>
        {transactions.map((transaction) => (
          <EntryRow
            key={transaction.id}
            data={data}
            transaction={transaction}
            onPress={isLedgerOwner(data) ? () => restoreTransaction(transaction.id) : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}
