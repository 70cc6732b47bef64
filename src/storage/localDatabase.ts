import {
  COLLECTIONS,
  getSchemaVersion,
  isLocalOnlyRecord,
  isNewerRecord,
  type RecordAddress,
  type StoredRecord,
} from '@safi/core/records';

import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createPrefixedStorage } from './accountStorage';
import { openRecordCache, type RecordCache } from './recordCache';
import { openRecordQueue, type RecordQueue } from './recordQueue';

const RECORDS_PREFIX = 'records/';
const OUTBOX_PREFIX = 'outbox/';
const JOURNAL_PREFIX = 'journal/';

/** A queued record, and the form in which the server should receive it. */
export interface Revision {
  queued: StoredRecord;
  revised: StoredRecord;
}

/**
 * The record cache with its two write-ahead logs: the outbox for local writes and the journal for pulled ones.
 * A changed record stays in a log until its partition is saved, so opening repairs a kill between any two writes.
 * A local-only record passes through the outbox for that reason alone. Calls must not overlap.
 */
export interface LocalDatabase {
  cache: Pick<RecordCache, 'findRecord' | 'getAccountData' | 'listLedgerIds' | 'listRecords'>;
  outbox: Pick<RecordQueue, 'getSize' | 'hasRecord' | 'listRecords'>;
  unreadableKeys: readonly string[];
  /** Atomic, and durable once it resolves. */
  putLocalRecords: (records: readonly StoredRecord[]) => Promise<void>;
  /** Keeps the newer version of each record, and dequeues the local writes that `records` confirm or supersede. */
  putRemoteRecords: (records: readonly StoredRecord[]) => Promise<void>;
  /** Skips a revision whose queued record has left the outbox. */
  reviseRecords: (revisions: readonly Revision[]) => Promise<void>;
  /** Changes only memory. Until `flushChanges` completes, a restart brings `queued` back. */
  revertRecord: (queued: StoredRecord, serverCopy: StoredRecord | undefined) => void;
  /** Saves the changed partitions, then drops from the logs what they no longer need. */
  flushChanges: () => Promise<void>;
  eraseLedger: (ledgerId: string) => Promise<void>;
}

interface LocalDatabaseOptions {
  userId: string;
  deviceId: string;
  /** The unreadable values that an earlier sync has made up for. */
  recoveredKeys: readonly string[];
}

function getLedgerId({ collection, record }: RecordAddress): string | undefined {
  return collection === 'ledgers' ? record.id : record.ledgerId;
}

export async function openLocalDatabase(
  storage: KeyValueStorage,
  { userId, deviceId, recoveredKeys }: LocalDatabaseOptions,
): Promise<LocalDatabase> {
  const cache = await openRecordCache(createPrefixedStorage(storage, RECORDS_PREFIX), userId);
  const outbox = await openRecordQueue(createPrefixedStorage(storage, OUTBOX_PREFIX), userId);
  const journal = await openRecordQueue(createPrefixedStorage(storage, JOURNAL_PREFIX), userId);

  function supersedesCachedRecord(storedRecord: StoredRecord): boolean {
    const cachedRecord = cache.findRecord(storedRecord);
    if (!cachedRecord) return true;
    // A record that only the server writes has no conflict to resolve.
    if (COLLECTIONS[storedRecord.collection].scope === 'server') {
      return JSON.stringify(storedRecord.record) !== JSON.stringify(cachedRecord);
    }
    if (isNewerRecord(cachedRecord, storedRecord.record)) return false;
    // Of two copies of one write, the one that version 1 stored may lack fields.
    return (
      isNewerRecord(storedRecord.record, cachedRecord) ||
      getSchemaVersion(storedRecord.record) > getSchemaVersion(cachedRecord)
    );
  }

  /** A local-only record is never pushed, so it could not win a conflict on the server. */
  function isRemoteRecordAdopted(storedRecord: StoredRecord): boolean {
    const record = cache.findRecord(storedRecord);
    if (!record) return true;
    return isLocalOnlyRecord({ ...storedRecord, record } as StoredRecord) || supersedesCachedRecord(storedRecord);
  }

  function replayLogs(): void {
    cache.putRecords(journal.listRecords().filter(isRemoteRecordAdopted));
    cache.putRecords(outbox.listRecords().filter(supersedesCachedRecord));
    journal.releaseRecords(journal.listRecords());
    outbox.releaseRecords(outbox.listRecords().filter(isLocalOnlyRecord));
  }

  /** An unreadable outbox entry could have held any record that this device wrote last. Pushing is idempotent. */
  function requeueOwnRecords(): Promise<void> {
    const ownRecords = cache.listRecords().filter(({ record }) => record.deviceId === deviceId);
    return outbox.addRecords(
      ownRecords.filter((storedRecord) => !outbox.hasRecord(storedRecord) && !isLocalOnlyRecord(storedRecord)),
    );
  }

  async function putLocalRecords(records: readonly StoredRecord[]): Promise<void> {
    await outbox.addRecords(records);
    cache.putRecords(records);
    outbox.releaseRecords(records.filter(isLocalOnlyRecord));
  }

  async function reviseRecords(revisions: readonly Revision[]): Promise<void> {
    const queuedRecords = new Set(outbox.listRecords());
    const currentRevisions = revisions.filter(({ queued }) => queuedRecords.has(queued));
    const revisedRecords = currentRevisions.map(({ revised }) => revised);
    const replacedRecords = currentRevisions.map(({ queued }) => queued);
    await outbox.addRecords(revisedRecords, replacedRecords);
    cache.putRecords(revisedRecords);
  }

  async function putRemoteRecords(records: readonly StoredRecord[]): Promise<void> {
    const newerRecords = records.filter(isRemoteRecordAdopted);
    // Only a replacement needs the journal, because a kill could remove the old version before the new one is saved.
    const replacements = newerRecords.filter((storedRecord) => cache.findRecord(storedRecord) !== undefined);
    await journal.addRecords(replacements);
    cache.putRecords(newerRecords);
    journal.releaseRecords(replacements);
    outbox.releaseRecords(records);
  }

  function revertRecord(queued: StoredRecord, serverCopy: StoredRecord | undefined): void {
    if (!outbox.listRecords().includes(queued)) return;
    if (serverCopy) cache.putRecords([serverCopy]);
    else cache.removeRecord(queued);
    outbox.releaseRecords([queued]);
  }

  async function flushChanges(): Promise<void> {
    await cache.savePartitions();
    await journal.compactEntries();
    await outbox.compactEntries();
  }

  async function eraseLedger(ledgerId: string): Promise<void> {
    outbox.releaseRecords(outbox.listRecords().filter((queued) => getLedgerId(queued) === ledgerId));
    await flushChanges();
    await cache.eraseLedger(ledgerId);
  }

  replayLogs();
  if (outbox.unreadableKeys.some((key) => !recoveredKeys.includes(OUTBOX_PREFIX + key))) await requeueOwnRecords();

  return {
    cache,
    outbox,
    unreadableKeys: [
      ...cache.unreadableKeys.map((key) => RECORDS_PREFIX + key),
      ...outbox.unreadableKeys.map((key) => OUTBOX_PREFIX + key),
      ...journal.unreadableKeys.map((key) => JOURNAL_PREFIX + key),
    ],
    putLocalRecords,
    putRemoteRecords,
    reviseRecords,
    revertRecord,
    flushChanges,
    eraseLedger,
  };
}
