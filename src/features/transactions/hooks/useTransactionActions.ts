import { getCategory } from '@safi/core/ledger';
import type { AccountData, RecordChange } from '@safi/core/records';
import {
  listRecategorizable,
  planDeleteTransactions,
  planRecategorize,
  planRestoreTransactions,
  planUndoRecategorize,
} from '@safi/core/transactions';

import { showToast } from '../../../components';
import { useFormatter, useTranslation } from '../../../i18n';
import { useAccountData, useRecordStore } from '../../../storage';

interface TransactionActions {
  deleteTransactions: (transactionIds: readonly string[]) => Promise<void>;
  recategorizeTransactions: (transactionIds: readonly string[], categoryId: string) => Promise<void>;
}

/** Each action ends in a toast with Undo. */
export function useTransactionActions(): TransactionActions {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const { commitChanges } = useRecordStore();
  const renderedData = useAccountData();

  async function deleteTransactions(transactionIds: readonly string[]): Promise<void> {
    await commitChanges((data) => planDeleteTransactions(data, transactionIds));
    showToast({
      message: t('transactions.deleted', { count: transactionIds.length }),
      onUndo: () => commitChanges((data) => planRestoreTransactions(data, transactionIds)),
    });
  }

  async function recategorizeTransactions(transactionIds: readonly string[], categoryId: string): Promise<void> {
    let previousData: AccountData = renderedData;
    let changes: RecordChange[] = [];
    await commitChanges((data) => {
      previousData = data;
      changes = planRecategorize(data, transactionIds, categoryId);
      return changes;
    });
    showToast({
      message: t('transactions.selection.recategorized', {
        count: listRecategorizable(previousData, transactionIds, categoryId).length,
        category: formatName(getCategory(previousData, categoryId)),
      }),
      onUndo: () => commitChanges((data) => planUndoRecategorize(data, previousData, changes)),
    });
  }

  return { deleteTransactions, recategorizeTransactions };
}
