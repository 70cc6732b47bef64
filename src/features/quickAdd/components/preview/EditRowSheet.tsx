import { editItem, includeCashWallet, type EntryRow } from '@safi/core/quickAdd';
import { toTransactionEntry } from '@safi/core/transactions';
import { useState, type ReactNode } from 'react';

import { Sheet } from '../../../../components';
import { useTranslation } from '../../../../i18n';
import { useAccountData } from '../../../../storage';
import { TransactionFields } from '../../../transactions/components/TransactionFields';
import { toFormValues } from '../../../transactions/form/formValues';
import { useTransactionForm } from '../../../transactions/hooks/useTransactionForm';
import { RowSheetButtons } from './RowSheetButtons';
import type { RowSheetProps } from './rowSheetProps';

export function EditRowSheet({ row, draft, onApply, onRemove, onClose }: RowSheetProps & { row: EntryRow }): ReactNode {
  const { t } = useTranslation();
  const data = includeCashWallet(useAccountData());
  const form = useTransactionForm(data, toFormValues(data, row.transaction));
  const [initialEntry] = useState(() => toTransactionEntry(row.transaction, data.ledger.timeZone));
  const submitForm = form.handleSubmit((entry) => onApply(editItem(draft, row.item, initialEntry, entry)));

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('quickAdd.editTitle')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<RowSheetButtons onRemove={onRemove} onDone={submitForm} />}
    >
      <TransactionFields form={form} data={data} />
    </Sheet>
  );
}
