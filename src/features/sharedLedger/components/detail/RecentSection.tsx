import { listRecentEntries } from '@safi/core/account';
import type { AccountData } from '@safi/core/records';
import type { ReactNode } from 'react';

import { RowGroup, SectionHeader } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useActivateLedger } from '../../hooks/useActivateLedger';
import { EntryRow } from './EntryRow';

export function RecentSection({ data }: { data: AccountData }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const activateLedger = useActivateLedger(data.ledger);
  const transactions = listRecentEntries(data);
  if (transactions.length === 0) return null;

  async function openActivity(): Promise<void> {
    await activateLedger();
    navigation.popTo('Tabs', { screen: 'Activity' });
  }

  async function openTransaction(transactionId: string): Promise<void> {
    await activateLedger();
    navigation.navigate('TransactionDetail', { transactionId });
  }

  return (
    <>
      <SectionHeader
        title={t('household.recent')}
        action={{ label: t('common.actions.seeAll'), onPress: openActivity }}
      />
      <RowGroup>
        {transactions.map((transaction) => (
          <EntryRow
            key={transaction.id}
            data={data}
            transaction={transaction}
            onPress={() => openTransaction(transaction.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
