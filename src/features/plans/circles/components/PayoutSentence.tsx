import type { CircleTransfer } from '@safi/core/plans';
import type { ReactNode } from 'react';

import { EmphasizedText } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useFormatDueMonth } from '@/shared';

interface PayoutSentenceProps {
  payout: Pick<CircleTransfer, 'amountMinor' | 'dueDate' | 'isSettled' | 'transaction'>;
  currency: string;
}

export function PayoutSentence({
  payout: { amountMinor, dueDate, isSettled, transaction },
  currency,
}: PayoutSentenceProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const formatDueMonth = useFormatDueMonth();
  const openState = dueDate < useToday() ? 'overdue' : 'upcoming';
  const amount = transaction
    ? formatMoney(transaction.amountMinor, transaction.currency)
    : formatMoney(amountMinor, currency);
  const month = formatDueMonth(transaction?.localDate ?? dueDate);
  const text = t(`circles.payoutSentences.${isSettled ? 'collected' : openState}`, { amount, month });
  return <EmphasizedText variant="caption" text={text} emphasis={amount} emphasisColor="foreground" />;
}
