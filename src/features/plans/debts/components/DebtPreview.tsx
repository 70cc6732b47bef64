import { getDebtProgress } from '@safi/core/plans';
import type { Debt, Transaction } from '@safi/core/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { parsePreviewAmount, PlanPreviewCard } from '@/shared';
import { useAccountData } from '@/storage';
import type { DebtFormControl } from '../debtForm';
import { DEBT_ICONS } from './DebtIcon';

interface DebtPreviewProps {
  control: DebtFormControl;
  /** The debt that the form edits. */
  debt?: Debt;
  /** The transaction that becomes the loan of a new debt. */
  transaction?: Transaction;
}

export function DebtPreview({ control, debt, transaction }: DebtPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDetails } = useFormatter();
  const data = useAccountData();
  const today = useToday();
  const [selectedDirection, name, currency, dueDate, loan] = useWatch({
    control,
    name: ['direction', 'name', 'currency', 'dueDate', 'loan'],
  });
  const loanMinor = transaction?.amountMinor ?? parsePreviewAmount(loan?.amountMinor ?? '', currency);
  const { direction, remainingMinor } = debt
    ? getDebtProgress(data, debt, today)
    : { direction: selectedDirection, remainingMinor: loanMinor };

  return (
    <PlanPreviewCard
      {...DEBT_ICONS[direction]}
      label={t(`debts.${direction}.total`)}
      amountMinor={remainingMinor}
      currency={currency}
      caption={formatDetails(
        name.trim(),
        dueDate ? t('debts.due', { date: formatDate(dueDate) }) : t('debts.noDueDate'),
      )}
    />
  );
}
