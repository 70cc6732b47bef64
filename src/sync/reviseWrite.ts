import { deferProFields } from '@safi/core/account';
import type { Instant } from '@safi/core/calendar';
import {
  getSchemaVersion,
  isFutureRecord,
  mergeFieldEdits,
  overlayRecord,
  type Ledger,
  type StoredRecord,
  type Transaction,
} from '@safi/core/records';

import type { QueuedWrite } from './serverCopy';

export interface ServerTime {
  serverNow: Instant;
  /** How far the phone's clock is ahead of the server's. */
  clockOffsetMs: number;
}

type Membership = Pick<Ledger, 'ownerId' | 'memberIds' | 'memberNames' | 'isShared'>;

function getMembership({ ownerId, memberIds, memberNames, isShared }: Ledger): Membership {
  return { ownerId, memberIds, memberNames, isShared };
}

/** Converts a future `updatedAt` to the server's time. The write still supersedes a copy that was stored before it. */
function correctUpdatedAt({ queued, serverCopy }: QueuedWrite, { serverNow, clockOffsetMs }: ServerTime): StoredRecord {
  const { record } = queued;
  if (!isFutureRecord(record, serverCopy?.stored.record, serverNow)) return queued;
  const editedAt = Math.min(record.updatedAt - clockOffsetMs, serverNow);
  const supersedesCopy =
    serverCopy && (serverCopy.syncedAt <= editedAt || serverCopy.stored.record.deviceId === record.deviceId);
  const updatedAt = supersedesCopy ? Math.max(editedAt, serverCopy.stored.record.updatedAt + 1) : editedAt;
  return { ...queued, record: { ...record, updatedAt } } as StoredRecord;
}

/** Only the server changes the membership, so an edit made before such a change is laid over it. */
function adoptMembership(queued: StoredRecord, stored: StoredRecord): StoredRecord {
  if (queued.collection !== 'ledgers' || stored.collection !== 'ledgers') return queued;
  const membership = getMembership(stored.record);
  if (JSON.stringify(membership) === JSON.stringify(getMembership(queued.record))) return queued;
  return { ...queued, record: { ...queued.record, ...membership } };
}

/**
 * Corrects the time, version and membership of the queued record, and adds the fields that other phones edited.
 * Returns the same object when nothing applies.
 */
export function reviseWrite(write: QueuedWrite, serverTime: ServerTime): StoredRecord {
  const dated = correctUpdatedAt(write, serverTime);
  const stored = write.serverCopy?.stored;
  if (!stored) return dated;
  const merged = mergeFieldEdits(dated, stored.record);
  return adoptMembership(overlayRecord(merged, stored.record, getSchemaVersion(merged.record)), stored);
}

/** Returns the queued record as the rules accept it without Pro, which is the same object when it needs none. */
export function reviseForFreePlan({ queued, serverCopy }: QueuedWrite): StoredRecord {
  if (queued.collection !== 'transactions') return queued;
  const record = deferProFields(queued.record, serverCopy?.stored.record as Transaction | undefined);
  // 1 ms later, so that it supersedes the queued record even when its acknowledgement is lost.
  return record === queued.record ? queued : { ...queued, record: { ...record, updatedAt: record.updatedAt + 1 } };
}
