import { findReceiptPath } from '@safi/core/account';
import { isProjection } from '@safi/core/ledger';
import {
  COLLECTIONS,
  getPersonalLedgerId,
  isLocalOnlyRecord,
  type CollectionName,
  type StoredRecord,
} from '@safi/core/records';

/**
 * Keeps what `userId` may write: no server-written record, no shared ledger's own document, nothing of another user.
 * An unconfirmed sender's text may be private, so it is kept only when a transaction depends on it.
 */
export function selectBackupRecords(records: readonly StoredRecord[], userId: string): StoredRecord[] {
  return records.filter((storedRecord) => {
    const { collection, record } = storedRecord;
    if (isLocalOnlyRecord(storedRecord)) return false;
    if (collection === 'captures' && record.isSenderUnconfirmed && record.state !== 'posted') return false;
    // A restore derives the projections again from their sources.
    if (collection === 'transactions' && isProjection(record)) return false;
    if (collection === 'users') return record.id === userId;
    if (collection === 'ledgers') return record.id === getPersonalLedgerId(userId);
    return COLLECTIONS[collection].scope !== 'server' && record.createdBy === userId;
  });
}

/** Returns the photos of the transactions that are not deleted, newest first. */
export function listReceiptPaths(records: readonly StoredRecord[]): string[] {
  const paths = records
    .flatMap(({ collection, record }) => {
      if (collection !== 'transactions' || record.deleted) return [];
      const path = findReceiptPath(record);
      return path === undefined ? [] : { path, occurredAt: record.occurredAt };
    })
    .sort((first, second) => second.occurredAt - first.occurredAt)
    .map(({ path }) => path);
  return [...new Set(paths)];
}

/** Counts what a backup of `userId` would hold, without deleted records. */
export function countBackupContents(
  records: readonly StoredRecord[],
  userId: string,
): { transactionCount: number; walletCount: number; receiptCount: number } {
  const liveRecords = selectBackupRecords(records, userId).filter(({ record }) => !record.deleted);
  const countRecords = (name: CollectionName): number =>
    liveRecords.filter(({ collection }) => collection === name).length;
  return {
    transactionCount: countRecords('transactions'),
    walletCount: countRecords('wallets'),
    receiptCount: listReceiptPaths(liveRecords).length,
  };
}
