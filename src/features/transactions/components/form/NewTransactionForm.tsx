import { findInPartitions } from '@safi/core/records';
import { planCreateTransaction, type TransactionEntry } from '@safi/core/transactions';
import { useState, type ReactNode } from 'react';

import { showToast } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useNow } from '@/session';
import { useAccountData, useRecordStore } from '@/storage';
import { getBlankFormValues, getRefundFormValues, type FormDefaults } from '../../form/formValues';
import { useEntryQuestions } from '../../hooks/useEntryQuestions';
import { useFormatSavedMessage } from '../../hooks/useFormatSavedMessage';
import { TransactionFormLayout } from './TransactionFormLayout';

interface NewTransactionFormProps extends FormDefaults {
  refundOfId?: string;
}

export function NewTransactionForm({ refundOfId, ...defaults }: NewTransactionFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { idGenerator } = useServices();
  const { commitChanges } = useRecordStore();
  const askEntryQuestions = useEntryQuestions();
  const formatSavedMessage = useFormatSavedMessage();
  const data = useAccountData();
  const now = useNow();
  // One id per form, so that a second tap on Save during the closing transition adds nothing.
  const [id] = useState(() => idGenerator.createId());
  const purchase = refundOfId === undefined ? undefined : findInPartitions(data.transactions, refundOfId);

  async function saveEntry(entry: TransactionEntry, closeForm: () => void): Promise<void> {
    const newTransaction = { id, entry, refundOfId };
    const planChanges = await askEntryQuestions((latestData, savedAt) =>
      planCreateTransaction(latestData, newTransaction, savedAt),
    );
    if (!planChanges) return;
    const { changes } = await commitChanges(planChanges);
    closeForm();
    const message = t('transactions.form.added', { amount: formatMoney(entry.amountMinor, entry.currency) });
    showToast({ message: formatSavedMessage(message, changes) });
  }

  return (
    <TransactionFormLayout
      title={t(purchase ? 'transactions.refunds.add' : 'transactions.form.newTitle')}
      initialValues={purchase ? getRefundFormValues(data, now, purchase) : getBlankFormValues(data, now, defaults)}
      hiddenFields={purchase ? ['kind'] : []}
      refundOfId={refundOfId}
      onSave={saveEntry}
    />
  );
}
