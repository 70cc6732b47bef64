import { COLLECTIONS, isSyncedRecord, migrateRecord, type StoredRecord } from '@safi/core/records';

import { reportError } from '@/diagnostics';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { removeByPrefix } from './accountStorage';
import { readChunks, splitByLength, writeChunk, type Chunk } from './chunks';

/** Entries are `{commitNumber}/{entryIndex}`. While `{commitNumber}.incomplete` exists, they do not count. */
const MARKER_SUFFIX = '.incomplete';

export type LogEntry = Chunk<StoredRecord>;

interface CommitLog {
  restoredEntries: readonly LogEntry[];
  unreadableKeys: readonly string[];
  /** Stores all of `records` or, after a failure or a kill, none of them. */
  appendCommit: (records: readonly StoredRecord[]) => Promise<LogEntry[]>;
}

function isStoredRecord(value: unknown): value is StoredRecord {
  const { collection, record } = (value ?? {}) as Partial<StoredRecord>;
  return collection !== undefined && collection in COLLECTIONS && isSyncedRecord(record);
}

function migrateEntry({ key, items }: LogEntry): LogEntry {
  const migratedItems = items.map(({ collection, record }) => ({
    collection,
    record: migrateRecord(collection, record),
  }));
  return { key, items: migratedItems as StoredRecord[] };
}

function getCommitNumber(key: string): number {
  return Number.parseInt(key, 10);
}

async function discardCommit(storage: KeyValueStorage, commitNumber: number): Promise<void> {
  try {
    await removeByPrefix(storage, `${commitNumber}/`);
    await storage.removeItem(commitNumber + MARKER_SUFFIX);
  } catch (error) {
    // The marker remains, so the next start discards the commit.
    reportError('discardCommit', error);
  }
}

async function writeCommit(storage: KeyValueStorage, commitNumber: number, entries: LogEntry[]): Promise<void> {
  const needsMarker = entries.length > 1;
  try {
    if (needsMarker) await storage.setItem(commitNumber + MARKER_SUFFIX, 'true');
    for (const entry of entries) await writeChunk(storage, entry);
    if (needsMarker) await storage.removeItem(commitNumber + MARKER_SUFFIX);
  } catch (error) {
    await discardCommit(storage, commitNumber);
    throw error;
  }
}

/** Opens a write-ahead log that relies only on the atomicity of a single-key write. */
export async function openCommitLog(storage: KeyValueStorage): Promise<CommitLog> {
  const keys = await storage.getAllKeys();
  const incompleteNumbers = keys.filter((key) => key.endsWith(MARKER_SUFFIX)).map(getCommitNumber);
  for (const commitNumber of incompleteNumbers) await discardCommit(storage, commitNumber);

  const committedKeys = keys.filter((key) => !incompleteNumbers.includes(getCommitNumber(key)));
  const { chunks, unreadableKeys } = await readChunks(storage, committedKeys, isStoredRecord);
  let lastCommitNumber = keys.reduce((maximum, key) => Math.max(maximum, getCommitNumber(key)), 0);

  async function appendCommit(records: readonly StoredRecord[]): Promise<LogEntry[]> {
    if (records.length === 0) return [];
    lastCommitNumber += 1;
    const entries = splitByLength(records).map((items, index) => ({ key: `${lastCommitNumber}/${index}`, items }));
    await writeCommit(storage, lastCommitNumber, entries);
    return entries;
  }

  return { restoredEntries: chunks.map(migrateEntry), unreadableKeys, appendCommit };
}
