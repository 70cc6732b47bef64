import { DAY_MS, type Instant } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';

const DELETED_RECEIPT_RETENTION_MS = 30 * DAY_MS;

export function getReceiptPath(userId: string, fileName: string): string {
  return `${userId}/receipts/${fileName}`;
}

export function getReceiptFileName(receiptPath: string): string {
  return receiptPath.slice(receiptPath.lastIndexOf('/') + 1);
}

/** Returns the photos that only long-deleted transactions use. A recent deletion can still be undone. */
export function listExpiredReceiptPaths({ transactions }: Pick<AccountData, 'transactions'>, now: Instant): string[] {
  const isExpired = (deletedAt: Instant): boolean => now - deletedAt > DELETED_RECEIPT_RETENTION_MS;
  const paths = new Set(
    transactions.flatMap(({ deletedRecords }) => deletedRecords.flatMap(({ receiptPath }) => receiptPath ?? [])),
  );
  if (paths.size === 0) return [];
  for (const { records, deletedRecords } of transactions) {
    for (const { receiptPath, deleted, updatedAt } of [...records, ...deletedRecords]) {
      if (receiptPath !== undefined && !(deleted && isExpired(updatedAt))) paths.delete(receiptPath);
    }
  }
  return [...paths];
}
