import type { Instant } from '@safi/core/calendar';
import { groupBy } from '@safi/core/primitives';

import { createAccountData, isPartitionedCollection, type AccountData, type CollectionData } from './accountData';
import { COLLECTION_NAMES, type CollectionName, type StoredRecord } from './collections';
import { createMonthPartitions } from './monthPartition';
import { applyChange, type RecordChange } from './recordChange';
import { getPersonalLedgerId, getRecordPath } from './recordPath';
import type { Capture } from './schemas/capture';
import type { SyncedRecord } from './schemas/fields';
import type { Transaction } from './schemas/transaction';

/** An account with no storage, for scripts, seed data and tests. `getData` rebuilds the whole snapshot. */
export interface MemoryAccount {
  commitChanges: (changes: readonly RecordChange[], now: Instant) => void;
  getData: (ledgerId?: string) => AccountData;
  getRecords: () => StoredRecord[];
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
    return data;
  }

  return { commitChanges, getData, getRecords };
}
