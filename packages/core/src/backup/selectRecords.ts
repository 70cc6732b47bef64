import { COLLECTIONS, getPersonalLedgerId, type StoredRecord } from '../records';

/** Keeps what `userId` may write: no server-written record, no shared ledger's own document, nothing of another user. */
export function selectBackupRecords(records: readonly StoredRecord[], userId: string): StoredRecord[] {
  return records.filter(({ collection, record }) => {
    if (collection === 'users') return record.id === userId;
    if (collection === 'ledgers') return record.id === getPersonalLedgerId(userId);
    return COLLECTIONS[collection].scope !== 'server' && record.createdBy === userId;
  });
}

/** Returns the photos of the transactions that are not deleted, newest first. */
export function listReceiptPaths(records: readonly StoredRecord[]): string[] {
  const paths = records
    .flatMap(({ collection, record }) =>
      collection === 'transactions' && !record.deleted && record.receiptPath !== undefined
        ? { path: record.receiptPath, occurredAt: record.occurredAt }
        : [],
    )
    .sort((first, second) => second.occurredAt - first.occurredAt)
    .map(({ path }) => path);
  return [...new Set(paths)];
}
