import { planLearnCorrection } from '@safi/core/capture';
import { getMovementKind, rescaleSplits } from '@safi/core/ledger';
import {
  findInPartitions,
  type AccountData,
  type Category,
  type Draft,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';
import { getCategory } from '@safi/core/reference';

import { listChangeableTransactions, planReplaceTransaction } from './planUpdateTransaction';

/** Returns the kind of category that `transaction` takes, or undefined when it is neither spending nor income. */
export function getCategoryKind(transaction: Draft<Transaction>): Category['kind'] | undefined {
  // A converted purchase passes its category to its installments.
  if (transaction.installmentPlanId !== undefined) return 'expense';
  const movementKind = getMovementKind(transaction);
  if (movementKind === 'neutral') return undefined;
  return movementKind === 'income' ? 'income' : 'expense';
}

/** Returns those of `transactionIds` that can take `categoryId`. */
export function listRecategorizable(
  data: AccountData,
  transactionIds: readonly string[],
  categoryId: string,
): Transaction[] {
  const { kind } = getCategory(data, categoryId);
  return listChangeableTransactions(data, transactionIds).filter(
    (transaction) => getCategoryKind(transaction) === kind,
  );
}

/** Replaces the category and splits of each transaction that can take `categoryId`, and teaches the merchant rules. */
export function planRecategorize(
  data: AccountData,
  transactionIds: readonly string[],
  categoryId: string,
): RecordChange[] {
  return listRecategorizable(data, transactionIds, categoryId).flatMap((original) => {
    const edited = { ...original, categoryId, splits: undefined };
    return [...planReplaceTransaction(data, original, edited), ...planLearnCorrection(data, original, edited)];
  });
}

/** Reverses the `changes` that `planRecategorize` made to `previousData`. Later edits of other fields are kept. */
export function planUndoRecategorize(
  data: AccountData,
  previousData: AccountData,
  changes: readonly RecordChange[],
): RecordChange[] {
  return changes.flatMap(({ collection, record }): RecordChange[] => {
    if (collection === 'merchantRules') {
      const previousRule = previousData.merchantRules.find(({ id }) => id === record.id);
      return [{ collection, record: previousRule ?? { ...record, deleted: true } }];
    }
    const previous = findInPartitions(previousData.transactions, record.id);
    const current = findInPartitions(data.transactions, record.id);
    if (!previous || !current) return [];
    return [{ collection: 'transactions', record: { ...current, ...rescaleSplits(previous, current.amountMinor) } }];
  });
}
