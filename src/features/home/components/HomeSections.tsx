import type { Bill } from '@safi/core/plans';
import type { Transaction } from '@safi/core/records';
import { groupWallets } from '@safi/core/wallets';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { PropsWithChildren, ReactNode } from 'react';

import { EmptyMessage, RowGroup, SectionHeader } from '@/components';
import { TransactionRow } from '@/features/transactions';
import { WalletRow } from '@/features/wallets';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { openRoute, type StackRoute } from '../stackRoute';
import { BillList } from './BillList';

const MAX_WALLET_COUNT = 4;

function Section({ title, route, children }: PropsWithChildren<{ title: string; route: StackRoute }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader
        title={title}
        action={{ label: t('common.actions.seeAll'), onPress: () => openRoute(navigation, route) }}
      />
      {children}
    </>
  );
}

export function DueBillsSection({ bills }: { bills: readonly Bill[] }): ReactNode {
  const { t } = useTranslation();
  if (bills.length === 0) return null;
  return (
    <Section title={t('home.bills.dueSoon')} route={['Bills']}>
      <BillList bills={bills} />
    </Section>
  );
}

export function WalletsSection(): ReactNode {
  const { t } = useTranslation();
  const { accounts, cashAndAssets } = groupWallets(useAccountData());
  const wallets = [...accounts, ...cashAndAssets].slice(0, MAX_WALLET_COUNT);
  if (wallets.length === 0) return null;
  return (
    <Section title={t('common.tabs.wallets')} route={['Tabs', { screen: 'Wallets' }]}>
      <RowGroup>
        {wallets.map((wallet) => (
          <WalletRow key={wallet.id} wallet={wallet} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function FirstExpensePrompt(): ReactNode {
  const { t } = useTranslation();
  const { isShared } = useAccountData().ledger;
  const navigation = useAppNavigation();
  return (
    <EmptyMessage
      icon={ReceiptText}
      tint="blue"
      scene="list"
      title={t('home.firstUse.title')}
      message={t(isShared ? 'household.prompt.emptyActivity' : 'home.firstUse.message')}
      action={{ label: t('home.firstUse.action'), onPress: () => navigation.navigate('TransactionForm') }}
    />
  );
}

/** Today's transactions, or the latest ones on a day that has none. */
export function RecentActivitySection({ transactions }: { transactions: readonly Transaction[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (transactions.length === 0) return null;
  const todaysTransactions = transactions.filter(({ localDate }) => localDate === today);
  const isToday = todaysTransactions.length > 0;
  return (
    <Section title={t(isToday ? 'common.dates.today' : 'home.recentActivity')} route={['Tabs', { screen: 'Activity' }]}>
      <RowGroup>
        {(isToday ? todaysTransactions : transactions).map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} hasDate={!isToday} />
        ))}
      </RowGroup>
    </Section>
  );
}
