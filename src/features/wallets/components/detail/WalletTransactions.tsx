import type { Wallet } from '@safi/core/records';
import { listRecentTransactions } from '@safi/core/wallets';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { EmptyMessage, RowGroup, SectionHeader } from '@/components';
import { TransactionRow } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';

const MAX_ROW_COUNT = 10;

export function WalletTransactions({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const transactions = listRecentTransactions(useAccountData(), wallet.id, MAX_ROW_COUNT);
  if (transactions.length === 0)
    return (
      <EmptyMessage
        icon={ReceiptText}
        scene="list"
        title={t('wallets.detail.emptyTitle')}
        message={t('wallets.detail.emptyMessage')}
      />
    );

  const openList = (): void => navigation.push('TransactionList', { title: wallet.name, walletId: wallet.id });
  return (
    <>
      <SectionHeader
        title={t('wallets.detail.transactions')}
        action={{ label: t('common.actions.seeAll'), onPress: openList }}
      />
      <RowGroup>
        {transactions.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} walletId={wallet.id} hasDate />
        ))}
      </RowGroup>
    </>
  );
}
