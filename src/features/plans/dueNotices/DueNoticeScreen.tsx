import { findNoticeBill, planAnswerNotice, type NoticeBill } from '@safi/core/plans';
import { planNoticePayment } from '@safi/core/transactions';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';

import {
  AmountText,
  Button,
  Card,
  EmptyMessage,
  GradientCard,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
} from '@/components';
import { TransactionRow } from '@/features/transactions';
import { BillPaymentSheet, DuePill } from '@/features/wallets';
import { useFormatter, useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';

function UnpaidActions({ bill }: { bill: NoticeBill }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const commitWithUndo = useUndoableCommit();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function removeBill(): Promise<void> {
    await commitWithUndo(() => planAnswerNotice(bill, 'dismissed'), t('cards.notice.removed'));
    navigation.goBack();
  }

  return (
    <>
      <Button label={t('cards.payment.record')} onPress={() => setIsSheetOpen(true)} />
      <Text variant="caption" align="center">
        {t('cards.bill.hint')}
      </Text>
      <Button variant="plain" label={t('cards.notice.remove')} onPress={removeBill} />
      {isSheetOpen && (
        <BillPaymentSheet
          title={bill.name}
          amountMinor={bill.amountMinor}
          currency={bill.currency}
          planPayment={(data, payment, now) => planNoticePayment(data, bill, payment, now)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function DueNoticeScreen({ route }: ScreenProps<'DueNotice'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const bill = findNoticeBill(useAccountData(), route.params.noticeId);
  if (!bill)
    return (
      <Screen title={t('home.bills.title')}>
        <EmptyMessage
          icon={CalendarClock}
          scene="calendar"
          title={t('cards.notice.missingTitle')}
          message={t('cards.notice.missingMessage')}
        />
      </Screen>
    );

  const { name, amountMinor, currency, dueDate, payment, rawText } = bill;
  return (
    <Screen title={name}>
      <GradientCard tint="orange">
        <Text color="onPrimary">{formatDate(dueDate, 'full')}</Text>
        <AmountText amountMinor={amountMinor} currency={currency} size="large" color="onPrimary" hasCurrencyLabel />
      </GradientCard>
      <DuePill dueDate={dueDate} settledLabel={payment && t('cards.bill.paid')} />
      <SectionHeader title={t('cards.notice.text')} />
      <Card>
        <Text selectable>{rawText}</Text>
      </Card>
      {payment ? (
        <>
          <SectionHeader title={t('cards.notice.payment')} />
          <RowGroup>
            <TransactionRow transaction={payment} hasDate />
          </RowGroup>
        </>
      ) : (
        <UnpaidActions bill={bill} />
      )}
    </Screen>
  );
}
