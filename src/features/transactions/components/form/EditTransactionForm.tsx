import type { Transaction } from '@safi/core/records';
import { getCategoryKind, getEntryChanges, toTransactionEntry } from '@safi/core/transactions';
import { useState, type ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { toFormValues } from '../../form/formValues';
import { useEditTransaction } from '../../hooks/useEditTransaction';
import type { TransactionFieldsProps } from '../TransactionFields';
import { TransactionFormLayout } from './TransactionFormLayout';

/** The kind of a transaction that belongs to a plan is the plan's to decide. */
function getHiddenFields(transaction: Transaction): TransactionFieldsProps['hiddenFields'] {
  const { type, link, installmentPlanId } = transaction;
  if (type === 'adjustment') return ['kind', 'categoryId', 'merchant', 'fee'];
  const belongsToPlan = installmentPlanId !== undefined || (link !== undefined && link.kind !== 'rule');
  if (!belongsToPlan) return [];
  return getCategoryKind(transaction) ? ['kind'] : ['kind', 'categoryId'];
}

export function EditTransactionForm({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const editTransaction = useEditTransaction(transaction);
  const [initialEntry] = useState(() => toTransactionEntry(transaction, data.ledger.timeZone));
  return (
    <TransactionFormLayout
      title={t('transactions.form.editTitle')}
      initialValues={toFormValues(data, transaction)}
      edited={transaction}
      hiddenFields={getHiddenFields(transaction)}
      categoryHint={transaction.splits && t('transactions.form.splitHint')}
      onSave={(entry, closeForm) => editTransaction(getEntryChanges(initialEntry, entry), closeForm)}
    />
  );
}
