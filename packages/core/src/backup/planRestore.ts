import { hasPro } from '@safi/core/account';
import type { Instant } from '@safi/core/calendar';
import {
  getRecordPath,
  getSchemaVersion,
  overlayRecord,
  type AccountData,
  type RecordChange,
  type StoredRecord,
  type SyncedRecord,
} from '@safi/core/records';
import { getReceiptFileName } from '@safi/core/transactions';

import { limitToFreePlan, mapToAccount } from './adaptRecord';
import type { Backup } from './format';
import { listReceiptPaths, selectBackupRecords } from './selectRecords';

export interface RestoreContext {
  /** The personal ledger. */
  data: AccountData;
  /** Every record of the account, deleted ones included. */
  records: readonly StoredRecord[];
  now: Instant;
  /** Also restores the records that were deleted after the backup was made. */
  restoresDeleted: boolean;
}

/** A `tombstone` is a deletion that the user does not see. It keeps a generated record from being generated again. */
type MergeOutcome = 'added' | 'updated' | 'removed' | 'kept' | 'deletedSince' | 'tombstone' | 'ignored';

const WRITTEN_OUTCOMES: readonly MergeOutcome[] = ['added', 'updated', 'removed', 'tombstone'];

export interface RestorePlan {
  changes: RecordChange[];
  /** `needsPro` also counts the transactions that are restored without their receipt or trip. */
  counts: Partial<Record<MergeOutcome | 'needsPro' | 'noLedger', number>>;
  /** The backup's photos that a transaction uses after the restore. */
  photos: { path: string; bytes: Uint8Array }[];
  isOtherAccount: boolean;
  /** The backup's main currency, when the account keeps a different one. */
  otherCurrency: string | undefined;
}

function getOutcome(record: SyncedRecord, existing: SyncedRecord | undefined, isNewAccount: boolean): MergeOutcome {
  if (!existing) return record.deleted ? 'tombstone' : 'added';
  // The records of a new account are its onboarding defaults, which are newer than any backup.
  const replacesExisting = record.updatedAt > existing.updatedAt || (isNewAccount && !record.deleted);
  if (record.deleted) return replacesExisting && !existing.deleted ? 'removed' : 'ignored';
  if (existing.deleted) return replacesExisting ? 'added' : 'deletedSince';
  return replacesExisting ? 'updated' : 'kept';
}

function listUsedPhotos(backup: Backup, records: StoredRecord[], userId: string): RestorePlan['photos'] {
  return listReceiptPaths(selectBackupRecords(records, userId)).flatMap((path) => {
    const bytes = backup.photosByFileName.get(getReceiptFileName(path));
    return bytes ? { path, bytes } : [];
  });
}

/** Merges `backup` into the account. The newer version of each record wins and keeps its `updatedAt`. */
export function planRestore(backup: Backup, { data, records, now, restoresDeleted }: RestoreContext): RestorePlan {
  const userId = data.profile.id;
  const isPro = hasPro(data, now);
  const isOtherAccount = backup.userId !== userId;
  const isNewAccount = isOtherAccount && data.transactions.length === 0;
  const target = { data, backupUserId: backup.userId, isNewAccount };
  const recordsByPath = new Map(records.map((stored) => [getRecordPath(stored, userId), stored]));
  const changes: RecordChange[] = [];
  const counts: RestorePlan['counts'] = {};

  function incrementCount(name: keyof typeof counts): void {
    counts[name] = (counts[name] ?? 0) + 1;
  }

  function mergeRecord(mapped: StoredRecord): void {
    const path = getRecordPath(mapped, userId);
    const existing = recordsByPath.get(path);
    const allowed = isPro ? mapped : limitToFreePlan(mapped, existing);
    const fullOutcome = getOutcome(mapped.record, existing?.record, isNewAccount);
    if (allowed !== mapped && (fullOutcome === 'added' || fullOutcome === 'updated')) incrementCount('needsPro');
    if (!allowed) return;

    const outcome = getOutcome(allowed.record, existing?.record, isNewAccount);
    // Transactions that the backup does not contain may still use the wallet.
    if (outcome === 'removed' && allowed.collection === 'wallets') return;
    const isUndeleted = outcome === 'deletedSince' && restoresDeleted;
    incrementCount(outcome);
    if (!isUndeleted && !WRITTEN_OUTCOMES.includes(outcome)) return;
    const restored = existing ? overlayRecord(allowed, existing.record, getSchemaVersion(allowed.record)) : allowed;
    changes.push({ ...restored, updatedAt: isUndeleted ? now : allowed.record.updatedAt });
    recordsByPath.set(path, allowed);
  }

  for (const stored of backup.records) {
    const mapped = mapToAccount(stored, target);
    if (mapped) mergeRecord(mapped);
    else if (!stored.record.deleted) incrementCount('noLedger');
  }

  const backupCurrency = backup.records.find((stored) => stored.collection === 'ledgers')?.record.currency;
  return {
    changes,
    counts,
    photos: listUsedPhotos(backup, [...recordsByPath.values()], userId),
    isOtherAccount,
    otherCurrency: isNewAccount || backupCurrency === data.ledger.currency ? undefined : backupCurrency,
  };
}
