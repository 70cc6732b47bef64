import { hasPro } from '@safi/core/account';
import type { Instant } from '@safi/core/calendar';
import {
  getRecordPath,
  type AccountData,
  type RecordAddress,
  type RecordChange,
  type StoredRecord,
} from '@safi/core/records';
import { planBackupRepairs } from '@safi/core/repairs';
import { getReceiptFileName } from '@safi/core/transactions';

import { limitToFreePlan, mapToAccount } from './adaptRecord';
import type { Backup } from './format';
import { isDeletedByUser, planMergeRecord } from './mergeRecord';
import { isReplaceable, planRemoveLaterRecords, planReplaceRecord } from './replaceRecords';
import { listDuplicateSteps } from './restoredDuplicates';
import { listRestoreEffects, type RestoreEffect } from './restoreEffects';
import { listReceiptPaths, selectBackupRecords } from './selectRecords';

export interface RestoreOptions {
  /** `merge`, the default, is "Add what's missing". `replace` is "Go back to this backup". */
  mode?: 'merge' | 'replace';
  /** A merge also restores the records that the user deleted after the backup was made. */
  restoresDeleted?: boolean;
}

export interface RestoreContext extends RestoreOptions {
  /** The personal ledger. */
  data: AccountData;
  /** Every record of the account, deleted ones included. */
  records: readonly StoredRecord[];
  now: Instant;
}

export interface RestorePlan {
  /** Includes the repairs that the restored records call for. */
  changes: RecordChange[];
  effects: RestoreEffect[];
  /** `needsPro` also counts the transactions that are restored without their receipt or trip. */
  counts: Record<'deletedSince' | 'needsPro' | 'noLedger', number>;
  /** The backup's photos that a transaction uses after the restore. */
  photos: { path: string; bytes: Uint8Array }[];
  isOtherAccount: boolean;
  /** The backup's main currency, when the account keeps a different one. */
  otherCurrency: string | undefined;
}

function listUsedPhotos(backup: Backup, records: RecordChange[], userId: string): RestorePlan['photos'] {
  const transactions = records.filter(({ collection }) => collection === 'transactions');
  const latestByPath = new Map(transactions.map((change) => [getRecordPath(change, userId), change as StoredRecord]));
  return listReceiptPaths(selectBackupRecords([...latestByPath.values()], userId)).flatMap((path) => {
    const bytes = backup.photosByFileName.get(getReceiptFileName(path));
    return bytes ? { path, bytes } : [];
  });
}

/** Returns one commit that restores `backup` and leaves no wallet or payment in the account twice. */
export function planRestore(backup: Backup, context: RestoreContext): RestorePlan {
  const { data, records, now, mode = 'merge', restoresDeleted = false } = context;
  const userId = data.profile.id;
  const isPro = hasPro(data, now);
  const isOtherAccount = backup.userId !== userId;
  const isNewAccount = isOtherAccount && data.transactions.every((partition) => partition.records.length === 0);
  const target = { data, backupUserId: backup.userId, takesCurrency: isNewAccount || mode === 'replace' };
  const recordsByPath = new Map(records.map((stored) => [getRecordPath(stored, userId), stored]));
  const findStored = (address: RecordAddress): StoredRecord | undefined =>
    recordsByPath.get(getRecordPath(address, userId));
  const isReplaced = (stored: StoredRecord): boolean => mode === 'replace' && isReplaceable(stored, data.ledger.id);
  const counts = { deletedSince: 0, needsPro: 0, noLedger: 0 };

  function planRecord(restored: StoredRecord): RecordChange | undefined {
    const existing = findStored(restored);
    const planVersion = (version: StoredRecord): RecordChange | undefined =>
      isReplaced(version)
        ? planReplaceRecord(version, existing)
        : planMergeRecord(version, existing, { isNewAccount, restoresDeleted });
    if (existing && !restored.record.deleted && !isNewAccount && isDeletedByUser(existing)) counts.deletedSince += 1;
    const change = planVersion(restored);
    const allowed = isPro || !change ? restored : limitToFreePlan(restored, existing);
    if (allowed === restored) return change;
    if (!restored.record.deleted) counts.needsPro += 1;
    return allowed && planVersion(allowed);
  }

  const backupRecords = backup.records.flatMap((stored) => {
    const mapped = mapToAccount(stored, target);
    if (!mapped && !stored.record.deleted && 'ledgerId' in stored.record) counts.noLedger += 1;
    return mapped ?? [];
  });
  const restoredChanges = backupRecords.flatMap((restored) => planRecord(restored) ?? []);
  const additions = restoredChanges.filter(
    (change) => !change.record.deleted && findStored(change)?.record.deleted !== false,
  );
  const backedUpRecords = new Set(backupRecords.map(findStored));
  const ownRecords = selectBackupRecords(records, userId).filter(
    (stored) => !stored.record.deleted && !backedUpRecords.has(stored),
  );

  const recordChanges = restoredChanges.concat(planRemoveLaterRecords(ownRecords.filter(isReplaced), backupRecords));
  const initialSteps = listDuplicateSteps(additions, ownRecords);
  const changes = recordChanges.concat(
    planBackupRepairs(data, recordChanges, { now, findRecord: (address) => findStored(address)?.record }, initialSteps),
  );
  const backupCurrency = backup.records.find((stored) => stored.collection === 'ledgers')?.record.currency;
  return {
    changes,
    effects: listRestoreEffects(changes, recordsByPath, userId),
    counts,
    photos: listUsedPhotos(backup, [...records, ...changes], userId),
    isOtherAccount,
    otherCurrency: target.takesCurrency || backupCurrency === data.ledger.currency ? undefined : backupCurrency,
  };
}
