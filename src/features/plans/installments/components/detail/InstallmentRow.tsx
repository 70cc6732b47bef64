import {
  getInstallmentOccurrence,
  isRefundSettlement,
  type Installment,
  type InstallmentProgress,
} from '@safi/core/plans';
import { countSourceCaptures } from '@safi/core/transactions';
import type { ReactNode } from 'react';

import { OccurrenceRow } from '@/features/plans/occurrences/components/OccurrenceRow';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useToday } from '@/session';

interface InstallmentRowProps {
  progress: InstallmentProgress;
  installment: Installment;
  /** Called for an unpaid installment. A paid one opens its transaction. */
  onPay?: () => void;
}

export function InstallmentRow({ progress, installment, onPay }: InstallmentRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const occurrence = getInstallmentOccurrence(progress, installment);
  const { payment, isPaid, dueDate } = installment;

  if (payment) {
    const paidLabel = countSourceCaptures(payment) > 0 ? 'paidByBank' : 'paid';
    return (
      <OccurrenceRow
        occurrence={occurrence}
        state="paid"
        subtitle={t(`installments.detail.${isRefundSettlement(payment) ? 'paidByRefund' : paidLabel}`)}
        onPress={() => navigation.push('TransactionDetail', { transactionId: payment.id })}
      />
    );
  }
  if (isPaid)
    return <OccurrenceRow occurrence={occurrence} state="paid" subtitle={t('installments.detail.paidBefore')} />;

  const timelyState = installment === progress.nextInstallment ? 'next' : 'upcoming';
  const state = dueDate < today ? 'overdue' : timelyState;
  const subtitle = state === 'upcoming' ? undefined : t(`installments.detail.${state}`);
  return <OccurrenceRow occurrence={occurrence} state={state} subtitle={subtitle} onPress={onPay} />;
}
