import { getInstant, type Instant } from '@safi/core/calendar';
import { planAnswerOccurrence } from '@safi/core/capture';
import { findWallet } from '@safi/core/ledger';
import { listLinkCandidates, planPayOccurrence, type Occurrence } from '@safi/core/plans';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import Link2 from 'lucide-react-native/icons/link-2';
import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { ItemRow, NoResultsState, RowGroup, Sheet } from '@/components';
import { TransactionRow } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useToday } from '@/session';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';

interface PaymentSheetProps extends PropsWithChildren {
  /** Must have a `walletId`. */
  occurrence: Occurrence;
  title: string;
  onClose: () => void;
}

/** Settles an open occurrence with a new or an existing transaction. `children` is one more row. */
export function PaymentSheet({ occurrence, title, onClose, children }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDay, formatDetails, formatMoney } = useFormatter();
  const { clock } = useServices();
  const data = useAccountData();
  const today = useToday();
  const commitWithUndo = useUndoableCommit();
  const [isLinking, setIsLinking] = useState(false);
  const { dueDate, amountMinor, currency, direction, walletId } = occurrence;
  const subtitle = formatDetails(formatMoney(amountMinor, currency), formatDay(dueDate, 'long'));

  async function payOccurrence(occurredAt?: Instant): Promise<void> {
    await commitWithUndo(
      (latestData) => planPayOccurrence(latestData, occurrence, clock.getNow(), occurredAt),
      t('recurring.payment.recorded'),
    );
    onClose();
  }

  async function linkTransaction(transactionId: string): Promise<void> {
    await commitWithUndo(
      (latestData) => planAnswerOccurrence(latestData, { transactionId, occurrence, verdict: 'same' }, clock.getNow()),
      t('recurring.link.linked', { name: occurrence.name }),
    );
    onClose();
  }

  if (isLinking) {
    const candidates = listLinkCandidates(data, occurrence);
    return (
      <Sheet isOpen onClose={onClose} title={t('recurring.payment.link')} subtitle={subtitle}>
        {candidates.length === 0 ? (
          <NoResultsState
            message={t('recurring.payment.noCandidates')}
            action={{ label: t('common.actions.back'), onPress: () => setIsLinking(false) }}
          />
        ) : (
          <RowGroup>
            {candidates.map((transaction) => (
              <TransactionRow
                key={transaction.id}
                transaction={transaction}
                hasDate
                onPress={() => linkTransaction(transaction.id)}
              />
            ))}
          </RowGroup>
        )}
      </Sheet>
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={title} subtitle={subtitle}>
      <RowGroup>
        <ItemRow
          icon={Check}
          tint="green"
          title={t(direction === 'debit' ? 'recurring.payment.paidToday' : 'recurring.payment.receivedToday')}
          subtitle={t('recurring.payment.walletHint', { wallet: findWallet(data, walletId)?.name ?? '' })}
          onPress={() => payOccurrence()}
        />
        {dueDate < today && (
          <ItemRow
            icon={CalendarCheck}
            tint="teal"
            title={t('recurring.payment.paidOn', { date: formatDate(dueDate) })}
            onPress={() => payOccurrence(getInstant(dueDate, '12:00', data.ledger.timeZone))}
          />
        )}
        <ItemRow
          icon={Link2}
          tint="blue"
          title={t('recurring.payment.link')}
          subtitle={t('recurring.payment.linkHint')}
          hasChevron
          onPress={() => setIsLinking(true)}
        />
        {children}
      </RowGroup>
    </Sheet>
  );
}
