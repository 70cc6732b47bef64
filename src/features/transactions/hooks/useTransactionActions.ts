import { findLearnedSubject } from '@safi/core/capture';
import { getCategory } from '@safi/core/reference';
import {
  listRecategorizable,
  planDeleteTransactions,
  planRecategorize,
  planRestoreTransactions,
  planUndoRecategorize,
} from '@safi/core/transactions';

import { useFormatter, useTranslation } from '@/i18n';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';

interface TransactionActions {
  deleteTransactions: (transactionIds: readonly string[]) => Promise<void>;
  recategorizeTransactions: (transactionIds: readonly string[], categoryId: string) => Promise<void>;
}

/** Each action ends in a toast with Undo. */
export function useTransactionActions(): TransactionActions {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const commitWithUndo = useUndoableCommit();
  const renderedData = useAccountData();

  function deleteTransactions(transactionIds: readonly string[]): Promise<void> {
    return commitWithUndo(
      (data) => planDeleteTransactions(data, transactionIds),
      (changes) => t('transactions.deleted', { count: changes.length }),
      (data) => planRestoreTransactions(data, transactionIds),
    );
  }

  function recategorizeTransactions(transactionIds: readonly string[], categoryId: string): Promise<void> {
    const message = t('transactions.selection.recategorized', {
      count: listRecategorizable(renderedData, transactionIds, categoryId).length,
      category: formatName(getCategory(renderedData, categoryId)),
    });
    return commitWithUndo(
      (data) => planRecategorize(data, transactionIds, categoryId),
      (changes) =>
        findLearnedSubject(changes) === undefined ? message : t('transactions.learning.rememberedAll', { message }),
      (data, { previousData, changes }) => planUndoRecategorize(data, previousData, changes),
    );
  }

  return { deleteTransactions, recategorizeTransactions };
}
