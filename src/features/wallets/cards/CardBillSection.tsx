import { getMonth } from '@safi/core/calendar';
import { isLedgerOwner } from '@safi/core/ledger';
import { findRepaymentWalletId, isCarriedOver, type CardBill } from '@safi/core/plans';
import { planCardPayment } from '@safi/core/transactions';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Button, Card, SectionHeader, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { BillPaymentSheet } from './BillPaymentSheet';
import { CycleTimeline } from './CycleTimeline';
import { DuePill } from './DuePill';

function BillSummary({ bill }: { bill: CardBill }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDetails } = useFormatter();
  const today = useToday();
  const { totalMinor, paidMinor, remainingMinor, remainingMinimumMinor, dueDate } = bill;
  const { currency } = bill.wallet;

  function findSettledLabel(): string | undefined {
    if (remainingMinor === 0) return t(totalMinor === 0 ? 'cards.bill.nothingDue' : 'cards.bill.paid');
    return isCarriedOver(bill, today) ? t('cards.bill.minimumPaid') : undefined;
  }

  const details = formatDetails(
    bill.isEstimate && t('cards.bill.estimate'),
    remainingMinimumMinor > 0 && t('cards.bill.minimum', { amount: formatAmount(remainingMinimumMinor, currency) }),
    paidMinor > 0 &&
      remainingMinor > 0 &&
      t('cards.bill.paidOfTotal', {
        paid: formatAmount(paidMinor, currency),
        total: formatAmount(totalMinor, currency),
      }),
  );
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AmountText amountMinor={remainingMinor || totalMinor} currency={currency} size="large" />
        <View>
          <DuePill dueDate={dueDate} settledLabel={findSettledLabel()} />
        </View>
      </View>
      {details !== '' && <Text variant="caption">{details}</Text>}
    </View>
  );
}

export function CardBillSection({ bill }: { bill: CardBill }): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { wallet, statementDate, dueDate, nextStatementDate, remainingMinor } = bill;
  const month = statementDate && formatMonth(getMonth(statementDate), 'long');

  return (
    <>
      <SectionHeader title={month ? t('cards.bill.title', { month }) : t('cards.bill.undatedTitle')} />
      <Card className="gap-3">
        <BillSummary bill={bill} />
        {statementDate !== undefined && dueDate !== undefined && nextStatementDate !== undefined && (
          <CycleTimeline
            statementDate={statementDate}
            dueDate={dueDate}
            nextStatementDate={nextStatementDate}
            isPaid={remainingMinor === 0}
          />
        )}
        {dueDate === undefined && isLedgerOwner(data) && (
          <Button
            variant="tonal"
            size="small"
            label={t('cards.bill.addDueDay')}
            onPress={() => navigation.navigate('WalletForm', { walletId: wallet.id })}
          />
        )}
        {remainingMinor > 0 && (
          <Button size="small" label={t('cards.payment.record')} onPress={() => setIsSheetOpen(true)} />
        )}
        {remainingMinor > 0 && !data.ledger.isShared && (
          <Text variant="caption" align="center">
            {t(bill.isEstimate ? 'cards.bill.estimateHint' : 'cards.bill.hint')}
          </Text>
        )}
      </Card>
      {isSheetOpen && (
        <BillPaymentSheet
          title={wallet.name}
          amountMinor={remainingMinor}
          minimumMinor={bill.remainingMinimumMinor}
          currency={wallet.currency}
          cardId={wallet.id}
          defaultWalletId={findRepaymentWalletId(data, wallet)}
          planPayment={(latestData, payment, now) => planCardPayment(latestData, wallet, payment, now)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
