import type { DebtProgress } from '@safi/core/plans';

import { useFormatter, useTranslation } from '@/i18n';
import type { Tint } from '@/theme';

export function useDebtStatus({ debt: { dueDate }, status }: DebtProgress): { label: string; tint: Tint } {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (status === 'settled') return { label: t('debts.settled'), tint: 'green' };
  if (status === 'overpaid') return { label: t('debts.overpaid'), tint: 'amber' };
  if (dueDate === undefined) return { label: t('debts.noDueDate'), tint: 'neutral' };
  const date = formatDate(dueDate);
  return status === 'overdue'
    ? { label: t('plans.wasDue', { date }), tint: 'amber' }
    : { label: t('debts.due', { date }), tint: 'neutral' };
}
