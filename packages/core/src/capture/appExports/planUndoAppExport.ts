import type { AccountData, RecordChange, Transaction } from '@safi/core/records';

import { findExportImportId } from './importIds';

export function isConfirmedByBank({ captureId, matchedCaptureIds = [] }: Transaction): boolean {
  return captureId !== undefined || matchedCaptureIds.length > 0;
}

/** Returns the ids that `transactions` and captures refer to, and every field value of budgets, rules and plans. */
function collectReferences(data: AccountData, transactions: readonly Transaction[]): Set<unknown> {
  const { wallets, categories, observations, transactions: _partitions, captures, ...otherData } = data;
  const otherRecords = Object.values(otherData).flatMap((value) => (Array.isArray(value) ? (value as object[]) : []));
  return new Set([
    ...transactions.flatMap(({ walletId, counterpartWalletId }) => [walletId, counterpartWalletId]),
    ...transactions.flatMap((transaction) => transaction.splits ?? transaction).map(({ categoryId }) => categoryId),
    ...captures.flatMap(({ records }) => records.map(({ walletId }) => walletId)),
    ...otherRecords.flatMap((record): unknown[] => Object.values(record)),
  ]);
}

/**
 * Removes what the import of an app's export added. A transaction that a bank text or a statement has confirmed since
 * stays, and so does a wallet or category that another record uses.
 */
export function planUndoAppExport(data: AccountData, importId: string): RecordChange[] {
  const isImported = ({ id }: { id: string }): boolean => findExportImportId(id) === importId;
  const isRemoved = (transaction: Transaction): boolean => isImported(transaction) && !isConfirmedByBank(transaction);
  const transactions = data.transactions.flatMap(({ records }) => records);
  const references = collectReferences(
    data,
    transactions.filter((transaction) => !isRemoved(transaction)),
  );
  const isUnused = (record: { id: string }): boolean => isImported(record) && !references.has(record.id);
  const removedRecords = {
    transactions: transactions.filter(isRemoved),
    observations: data.observations.filter(
      (observation) => observation.importId === importId || isUnused({ id: observation.walletId }),
    ),
    categories: data.categories.filter(isUnused),
    wallets: data.wallets.filter(isUnused),
  };
  return Object.entries(removedRecords).flatMap(([collection, records]) =>
    records.map((record) => ({ collection, record: { ...record, deleted: true } }) as RecordChange),
  );
}
