import { findReceiptPath, setReceiptPath } from '@safi/core/account';
import {
  getSchemaVersion,
  isGeneratedRecord,
  overlayRecord,
  type RecordChange,
  type StoredRecord,
} from '@safi/core/records';

interface MergeOptions {
  isNewAccount: boolean;
  restoresDeleted: boolean;
}

/** False for a record that the app deleted because another one counts in its place. */
export function isDeletedByUser({ collection, record }: StoredRecord): boolean {
  if (collection === 'transactions' && record.joinedToId !== undefined) return false;
  if (collection === 'wallets' && record.mergedIntoId !== undefined) return false;
  return record.deleted && !isGeneratedRecord(record);
}

function planMissingReceipt(restored: StoredRecord, existing: StoredRecord): RecordChange | undefined {
  if (restored.collection !== 'transactions' || existing.collection !== 'transactions') return undefined;
  const { receiptPath } = restored.record;
  if (receiptPath === undefined || findReceiptPath(existing.record) !== undefined) return undefined;
  return { collection: 'transactions', record: setReceiptPath(existing.record, receiptPath) };
}

/** "Add what's missing" for one record. The newer version wins and keeps its `updatedAt`. */
export function planMergeRecord(
  restored: StoredRecord,
  existing: StoredRecord | undefined,
  { isNewAccount, restoresDeleted }: MergeOptions,
): RecordChange | undefined {
  const { updatedAt, deleted } = restored.record;
  if (!existing) return { ...restored, updatedAt };
  // Transactions that the backup does not contain may still use a wallet.
  if (deleted && (existing.record.deleted || restored.collection === 'wallets')) return undefined;

  const overlayExisting = (): StoredRecord =>
    overlayRecord(restored, existing.record, getSchemaVersion(restored.record));
  // The records of a new account are its onboarding defaults, which can be newer than the backup.
  if (updatedAt > existing.record.updatedAt || (isNewAccount && !deleted)) return { ...overlayExisting(), updatedAt };
  if (deleted) return undefined;
  if (!existing.record.deleted) return planMissingReceipt(restored, existing);
  return restoresDeleted && isDeletedByUser(existing) ? overlayExisting() : undefined;
}
