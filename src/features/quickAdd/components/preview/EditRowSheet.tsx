import { editItem, type EntryRow } from '@safi/core/quickAdd';
import { toTransactionEntry } from '@safi/core/transactions';
import { includeCashWallet } from '@safi/core/wallets';
import { useState, type ReactNode } from 'react';

import { Sheet } from '@/components';
import { toFormValues, TransactionFields, useTransactionForm } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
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
