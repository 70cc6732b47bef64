import { getRecordPath, isNewerRecord, type RecordAddress, type StoredRecord } from '@safi/core/records';

import type { KeyValueStorage } from '@/services/keyValueStorage';
import { writeChunk } from './chunks';
import { openCommitLog, type LogEntry } from './commitLog';

/** A durable queue that holds the newest version of each record. */
export interface RecordQueue {
  unreadableKeys: readonly string[];
  getSize: () => number;
  hasRecord: (address: RecordAddress) => boolean;
  listRecords: () => StoredRecord[];
  /** Atomic: when it rejects, the queue is unchanged. `replacedRecords` are dequeued even if they are newer. */
  addRecords: (records: readonly StoredRecord[], replacedRecords?: readonly StoredRecord[]) => Promise<void>;
  /** Dequeues each of `records` unless a newer version is queued. Storage keeps them until `compactEntries`. */
  releaseRecords: (records: readonly StoredRecord[]) => void;
  compactEntries: () => Promise<void>;
}

interface QueueEntry {
  key: string;
  records: Set<StoredRecord>;
}

export async function openRecordQueue(storage: KeyValueStorage, userId: string): Promise<RecordQueue> {
  const { restoredEntries, unreadableKeys, appendCommit } = await openCommitLog(storage);
  const queuedByPath = new Map<string, { storedRecord: StoredRecord; entry: QueueEntry }>();
  const changedEntries = new Set<QueueEntry>();

  function removeFromEntry(entry: QueueEntry, storedRecord: StoredRecord): void {
    entry.records.delete(storedRecord);
    changedEntries.add(entry);
  }

  function releaseRecord(storedRecord: StoredRecord): void {
    const path = getRecordPath(storedRecord, userId);
    const queued = queuedByPath.get(path);
    if (!queued || isNewerRecord(queued.storedRecord.record, storedRecord.record)) return;
    queuedByPath.delete(path);
    removeFromEntry(queued.entry, queued.storedRecord);
  }

  function indexEntry({ key, items }: LogEntry): void {
    const entry = { key, records: new Set(items) };
    for (const storedRecord of items) {
      releaseRecord(storedRecord);
      const path = getRecordPath(storedRecord, userId);
      const isSuperseded = queuedByPath.has(path);
      if (isSuperseded) removeFromEntry(entry, storedRecord);
      else queuedByPath.set(path, { storedRecord, entry });
    }
  }

  async function addRecords(
    records: readonly StoredRecord[],
    replacedRecords: readonly StoredRecord[] = [],
  ): Promise<void> {
    const entries = await appendCommit(records);
    replacedRecords.forEach(releaseRecord);
    entries.forEach(indexEntry);
  }

  async function compactEntries(): Promise<void> {
    for (const entry of changedEntries) {
      await writeChunk(storage, { key: entry.key, items: [...entry.records] });
      changedEntries.delete(entry);
    }
  }

  restoredEntries.forEach(indexEntry);

  return {
    unreadableKeys,
    getSize: () => queuedByPath.size,
    hasRecord: (address) => queuedByPath.has(getRecordPath(address, userId)),
    listRecords: () => [...queuedByPath.values()].map(({ storedRecord }) => storedRecord),
    addRecords,
    releaseRecords: (records) => records.forEach(releaseRecord),
    compactEntries,
  };
}
