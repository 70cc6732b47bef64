import { getCategoryKind } from '@safi/core/transactions';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { Button, Columns, PickerSheet } from '@/components';
import { SelectionSharingButton } from '@/features/sharedLedger';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { useCategoryKindOptions } from '../../hooks/useCategoryKindOptions';
import type { Selection } from '../../hooks/useSelection';
import { useTransactionActions } from '../../hooks/useTransactionActions';

export function SelectionActions({ selection }: { selection: Selection }): ReactNode {
  const { t } = useTranslation();
  const { deleteTransactions, recategorizeTransactions } = useTransactionActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const transactionIds = selection.transactions.map(({ id }) => id);
  const categoryKinds = [...new Set(selection.transactions.map(getCategoryKind))];
  const categoryOptions = useCategoryKindOptions(useAccountData(), categoryKinds);

  async function recategorizeSelection(categoryId: string): Promise<void> {
    await recategorizeTransactions(transactionIds, categoryId);
    selection.stopSelecting();
  }

  async function deleteSelection(): Promise<void> {
    await deleteTransactions(transactionIds);
    selection.stopSelecting();
  }

  return (
    <>
      <SelectionSharingButton transactions={selection.transactions} onDone={selection.stopSelecting} />
      <Columns>
        <Button
          variant="tonal"
          icon={Tag}
          label={t('transactions.selection.recategorize')}
          isDisabled={categoryOptions.length === 0}
          onPress={() => setIsPickerOpen(true)}
        />
        <Button
          variant="danger"
          icon={Trash2}
          label={t('common.actions.delete')}
          isDisabled={transactionIds.length === 0}
          onPress={deleteSelection}
        />
      </Columns>
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('transactions.selection.pickCategory')}
        subtitle={categoryKinds.length > 1 ? t('transactions.selection.mixedHint') : undefined}
        options={categoryOptions}
        onSelect={recategorizeSelection}
      />
    </>
  );
}
