import type { Instant } from '@safi/core/calendar';
import { groupBy } from '@safi/core/primitives';
import {
  applyChange,
  COLLECTION_NAMES,
  createAccountData,
  createMonthPartitions,
  getPersonalLedgerId,
  getRecordPath,
  isNewerRecord,
  isPartitionedCollection,
  type AccountData,
  type Capture,
  type CollectionData,
  type CollectionName,
  type RecordChange,
  type RecordFinder,
  type StoredRecord,
  type SyncedRecord,
  type Transaction,
} from '@safi/core/records';

import { resolveAccountData } from './household/resolveHousehold';

/** An account with no storage, for scripts, seed data and tests. `getData` rebuilds the whole snapshot. */
export interface MemoryAccount {
  commitChanges: (changes: readonly RecordChange[], now: Instant) => void;
  getData: (ledgerId?: string) => AccountData;
  getRecords: () => StoredRecord[];
  findRecord: RecordFinder;
  /** Keeps the newer version of each record, as a pull does. */
  mergeRecords: (records: readonly StoredRecord[]) => void;
}

function arrangeRecords(collection: CollectionName, records: readonly SyncedRecord[]): readonly unknown[] {
  if (!isPartitionedCollection(collection)) return records.filter((record) => !record.deleted);
  return createMonthPartitions(records as (Transaction | Capture)[]);
}

export function createMemoryAccount(userId: string, deviceId = 'memory'): MemoryAccount {
  const recordsByPath = new Map<string, StoredRecord>();

  function commitChanges(changes: readonly RecordChange[], now: Instant): void {
    for (const change of changes) {
      const path = getRecordPath(change, userId);
      const storedRecord = applyChange(change, recordsByPath.get(path)?.record, { userId, deviceId, now });
      if (storedRecord) recordsByPath.set(path, storedRecord);
    }
  }

  const findRecord: RecordFinder = (address) => recordsByPath.get(getRecordPath(address, userId))?.record;

  function mergeRecords(records: readonly StoredRecord[]): void {
    for (const stored of records) {
      const existing = findRecord(stored);
      if (!existing || isNewerRecord(stored.record, existing)) recordsByPath.set(getRecordPath(stored, userId), stored);
    }
  }

  function getRecords(): StoredRecord[] {
    return [...recordsByPath.values()];
  }

  function getData(ledgerId = getPersonalLedgerId(userId)): AccountData {
    const visibleRecords = getRecords().filter(({ record }) => !('ledgerId' in record) || record.ledgerId === ledgerId);
    const recordsByCollection = groupBy(visibleRecords, ({ collection }) => collection);
    const entries = COLLECTION_NAMES.map((collection) => {
      const records = (recordsByCollection.get(collection) ?? []).map(({ record }) => record);
      return [collection, arrangeRecords(collection, records)];
    });
    const data = createAccountData(Object.fromEntries(entries) as CollectionData, ledgerId);
    if (!data) throw new Error(`userId "${userId}" has no profile or no ledger "${ledgerId}"`);
    return resolveAccountData(data);
  }

  return { commitChanges, getData, getRecords, findRecord, mergeRecords };
}
