import { isLedgerOwner } from '@safi/core/ledger';
import { toCircleOccurrence, type CircleProgress, type CircleTransfer } from '@safi/core/plans';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';

import { AmountText, ItemRow, RowGroup } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { OccurrenceRow, type OccurrenceState } from '../../occurrences/components/OccurrenceRow';

interface CircleScheduleProps {
  progress: CircleProgress;
  onSettle: (transfer: CircleTransfer) => void;
}

/** A row opens its transaction, or settles its transfer. */
export function CircleSchedule({
  progress: { circle, transfers, nextContribution },
  onSettle,
}: CircleScheduleProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDetails } = useFormatter();
  const navigation = useAppNavigation();
  const isOwner = isLedgerOwner(useAccountData());
  const today = useToday();

  function getState(transfer: CircleTransfer): OccurrenceState {
    if (transfer.isSettled) return 'paid';
    if (transfer.dueDate < today) return 'overdue';
    return transfer === nextContribution ? 'next' : 'upcoming';
  }

  function getPressHandler(transfer: CircleTransfer): (() => void) | undefined {
    const transactionId = transfer.transaction?.id;
    if (transactionId !== undefined) return () => navigation.navigate('TransactionDetail', { transactionId });
    return isOwner && !transfer.isSettled ? () => onSettle(transfer) : undefined;
  }

  function describeCollector({ monthNumber }: CircleTransfer): string | undefined {
    if (monthNumber === circle.payoutMonth) return t('circles.schedule.ownTurn');
    const name = circle.memberNames[monthNumber - 1];
    return name && t('circles.schedule.memberTurn', { name });
  }

  function renderTransfer(transfer: CircleTransfer): ReactNode {
    const occurrence = toCircleOccurrence(circle, transfer);
    const { amountMinor, currency } = transfer.transaction ?? occurrence;
    const state = getState(transfer);
    const status = formatDetails(
      state === 'overdue' && t('circles.schedule.overdue'),
      state === 'paid' && t(`circles.schedule.${transfer.kind}.${transfer.transaction ? 'settled' : 'prior'}`),
    );
    return transfer.kind === 'circle' ? (
      <OccurrenceRow
        key={transfer.monthNumber}
        occurrence={{ ...occurrence, amountMinor, currency }}
        state={state}
        subtitle={formatDetails(status, describeCollector(transfer))}
        onPress={getPressHandler(transfer)}
      />
    ) : (
      <ItemRow
        key={transfer.kind}
        icon={Gift}
        tint="amber"
        title={t('circles.payout')}
        subtitle={formatDetails(status, formatDate(transfer.dueDate, 'short'))}
        trailing={<AmountText amountMinor={amountMinor} currency={currency} sign="always" />}
        onPress={getPressHandler(transfer)}
      />
    );
  }

  return <RowGroup>{transfers.map(renderTransfer)}</RowGroup>;
}
