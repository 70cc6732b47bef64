import type { LocalDate } from '@safi/core/calendar';
import { isLedgerOwner } from '@safi/core/ledger';
import {
  findNextOpenDate,
  findPayment,
  getCurrentDueDate,
  getPaymentDate,
  getRuleOccurrence,
  listNextDueDates,
  planSetSkipped,
} from '@safi/core/plans';
import type { RecurringRule } from '@safi/core/records';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactNode } from 'react';

import { Button, ItemRow, RowGroup, SectionHeader } from '@/components';
import { OccurrenceRow } from '@/features/plans/occurrences/components/OccurrenceRow';
import { PaymentSheet } from '@/features/plans/occurrences/components/PaymentSheet';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { useToday } from '@/session';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';

const VISIBLE_DATE_COUNT = 3;

export function UpcomingOccurrences({ rule }: { rule: RecurringRule }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatter();
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const data = useAccountData();
  const today = useToday();
  const commitWithUndo = useUndoableCommit();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const isOwner = isLedgerOwner(data);

  async function setSkipped(dueDate: LocalDate, isSkipped: boolean): Promise<void> {
    await commitWithUndo(
      (latestData) => planSetSkipped(latestData, { ruleId: rule.id, dueDate, isSkipped }, clock.getNow()),
      t(isSkipped ? 'recurring.detail.skippedToast' : 'recurring.detail.unskippedToast', { date: formatDate(dueDate) }),
    );
    setSelectedDate(undefined);
  }

  function renderOccurrence(dueDate: LocalDate): ReactNode {
    const occurrence = getRuleOccurrence(data, rule, dueDate);
    const payment = findPayment(data, occurrence);
    if (payment) {
      return (
        <OccurrenceRow
          key={dueDate}
          occurrence={{ ...payment, dueDate }}
          state="paid"
          subtitle={t('recurring.detail.settledOn', { date: formatDate(payment.localDate) })}
          onPress={() => navigation.push('TransactionDetail', { transactionId: payment.id })}
        />
      );
    }
    if (!occurrence.isOpen) {
      const restoreButton = isOwner && (
        <Button
          variant="tonal"
          size="small"
          label={t('recurring.detail.unskip')}
          onPress={() => setSkipped(dueDate, false)}
        />
      );
      return (
        <OccurrenceRow
          key={dueDate}
          occurrence={occurrence}
          state="skipped"
          subtitle={t('recurring.detail.skipped')}
          control={restoreButton}
        />
      );
    }
    const paymentDate = getPaymentDate(data, occurrence);
    const isAwaitingBank = rule.waitsForBank && paymentDate < today;
    const upcomingState = dueDate === findNextOpenDate(data, rule) ? 'next' : 'upcoming';
    return (
      <OccurrenceRow
        key={dueDate}
        occurrence={{ ...occurrence, dueDate: paymentDate }}
        state={isAwaitingBank ? 'overdue' : upcomingState}
        subtitle={isAwaitingBank ? t('recurring.detail.awaitingBank') : formatWeekday(paymentDate)}
        hasChevron={isOwner}
        onPress={isOwner ? () => setSelectedDate(dueDate) : undefined}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('recurring.detail.upcoming')} />
      <RowGroup>
        {listNextDueDates(rule, getCurrentDueDate(data, rule), VISIBLE_DATE_COUNT).map(renderOccurrence)}
      </RowGroup>
      {selectedDate !== undefined && (
        <PaymentSheet
          occurrence={getRuleOccurrence(data, rule, selectedDate)}
          title={rule.name}
          onClose={() => setSelectedDate(undefined)}
        >
          <ItemRow
            icon={SkipForward}
            title={t('recurring.detail.skip')}
            subtitle={t('recurring.detail.skipHint')}
            onPress={() => setSkipped(selectedDate, true)}
          />
        </PaymentSheet>
      )}
    </>
  );
}
