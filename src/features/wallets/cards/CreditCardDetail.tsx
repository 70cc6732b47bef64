import { isLedgerOwner } from '@safi/core/ledger';
import { findCardBill, getCardCycle, getNextCardBill, type CardBill } from '@safi/core/plans';
import type { Wallet } from '@safi/core/records';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { AmountText, Button, Card, ItemRow, LinkButton, RowGroup, Screen, SectionHeader } from '@/components';
import { TransactionRow } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { useSyncNow } from '@/sync';
import { BalanceSection } from '../components/balance/BalanceSection';
import { WalletActions } from '../components/detail/WalletActions';
import { WalletMenu } from '../components/detail/WalletMenu';
import { WalletNotices } from '../components/detail/WalletNotices';
import { WalletPrices } from '../components/detail/WalletPrices';
import { WalletTransactions } from '../components/detail/WalletTransactions';
import { WalletTrendCard } from '../components/detail/WalletTrendCard';
import { useBalanceStatus } from '../hooks/useBalanceStatus';
import { CardBillSection } from './CardBillSection';
import { CreditCardFace } from './CreditCardFace';

const MAX_ROW_COUNT = 6;

function CycleQuestion({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  if (wallet.archived || !isLedgerOwner(data) || getCardCycle(data, wallet).statementDay !== undefined) return null;
  return (
    <Card className="gap-3">
      <ItemRow
        isFlush
        icon={CalendarClock}
        tint="purple"
        title={t('cards.cycle.title')}
        subtitle={t('cards.cycle.message')}
      />
      <Button
        variant="tonal"
        size="small"
        label={t('cards.cycle.add')}
        onPress={() => navigation.navigate('WalletForm', { walletId: wallet.id })}
      />
    </Card>
  );
}

/** Lists the latest transactions instead while nothing was charged since `bill`. */
function NextBillSection({ bill }: { bill: CardBill }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { transactions, totalMinor } = getNextCardBill(useAccountData(), bill);
  const { wallet } = bill;
  if (transactions.length === 0) return <WalletTransactions wallet={wallet} />;
  return (
    <>
      <SectionHeader
        title={t('cards.bill.nextTitle')}
        trailing={<AmountText amountMinor={totalMinor} currency={wallet.currency} />}
      />
      <RowGroup>
        {transactions.slice(0, MAX_ROW_COUNT).map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} walletId={wallet.id} hasDate />
        ))}
      </RowGroup>
      <LinkButton
        label={t('cards.bill.allTransactions')}
        className="self-center"
        onPress={() => navigation.push('TransactionList', { title: wallet.name, walletId: wallet.id })}
      />
    </>
  );
}

/** A credit card's page. A question about its debt comes before the bill, and a confirmation after it. */
export function CreditCardDetail({ wallet }: { wallet: Wallet }): ReactNode {
  const data = useAccountData();
  const today = useToday();
  const syncNow = useSyncNow();
  const { matchesBank, credit } = useBalanceStatus(wallet);
  const isConfirmed = matchesBank && !credit?.needsLimit;
  const isActive = !wallet.archived;
  const bill = isActive ? findCardBill(data, wallet, today) : undefined;

  return (
    <Screen title={wallet.name} actions={isLedgerOwner(data) && <WalletMenu wallet={wallet} />} onRefresh={syncNow}>
      <CreditCardFace wallet={wallet} />
      <WalletNotices wallet={wallet} />
      {isActive && !isConfirmed && <BalanceSection wallet={wallet} />}
      {bill ? <CardBillSection bill={bill} /> : <CycleQuestion wallet={wallet} />}
      {bill && <NextBillSection bill={bill} />}
      {isActive && <WalletActions wallet={wallet} />}
      {isActive && isConfirmed && <BalanceSection wallet={wallet} />}
      <WalletPrices wallet={wallet} />
      <WalletTrendCard wallet={wallet} />
      {!bill && <WalletTransactions wallet={wallet} />}
    </Screen>
  );
}
