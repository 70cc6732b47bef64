import { groupBy } from '@safi/core/primitives';
import { isNewerRecord, isPartitionedCollection, type StoredRecord, type SyncedRecord } from '@safi/core/records';
import type { QueryClient } from '@tanstack/react-query';

import {
  createPartition,
  getCollectionName,
  getRecordMonth,
  listPartitionRecords,
  type Partition,
  type PartitionKey,
} from './partition';

/** The partitions of one collection in the query cache, with an index by `id`. */
export interface CachedCollection {
  isEmpty: () => boolean;
  /** Includes deleted records. */
  findRecord: (id: string) => SyncedRecord | undefined;
  /** Includes deleted records. */
  listRecords: () => StoredRecord[];
  /** Returns the collection's entry in `CollectionData`. It keeps its identity until the collection changes. */
  getSnapshot: () => readonly unknown[];
  /** Adds or replaces `records`. */
  putRecords: (records: readonly SyncedRecord[]) => void;
  /** Leaves no tombstone. */
  removeRecords: (ids: readonly string[]) => void;
}

export function createCachedCollection(queryClient: QueryClient, collectionPath: string): CachedCollection {
  const collection = getCollectionName(collectionPath);
  const recordsById = new Map<string, SyncedRecord>();
  let snapshot: readonly unknown[] | undefined;

  function listPartitions(): Partition[] {
    return queryClient
      .getQueriesData<Partition>({ queryKey: [collectionPath] })
      .flatMap(([, partition]) => partition ?? [])
      .filter(({ records, deletedRecords }) => records.length + deletedRecords.length > 0)
      .sort((first, second) => (first.month < second.month ? 1 : -1));
  }

  function findMonths(ids: readonly string[]): string[] {
    return ids.flatMap((id) => recordsById.get(id) ?? []).map((record) => getRecordMonth(collection, record));
  }

  /** Adds `addedRecords` to the partition and drops every version that the index does not hold. */
  function rebuildPartition(month: string, addedRecords: readonly SyncedRecord[] = []): void {
    const key: PartitionKey = [collectionPath, month];
    const partition = queryClient.getQueryData<Partition>(key);
    const records = partition ? listPartitionRecords(partition).concat(addedRecords) : addedRecords;
    const currentRecords = records.filter((record) => recordsById.get(record.id) === record);
    queryClient.setQueryData(key, createPartition(month, currentRecords));
    snapshot = undefined;
  }

  /** A kill between two writes can leave two versions of a record in storage. The newer one is kept. */
  function indexRestoredRecords(): void {
    const monthsWithDuplicates = new Set<string>();
    for (const partition of listPartitions()) {
      for (const record of listPartitionRecords(partition)) {
        const duplicate = recordsById.get(record.id);
        if (duplicate) monthsWithDuplicates.add(partition.month).add(getRecordMonth(collection, duplicate));
        if (!duplicate || isNewerRecord(record, duplicate)) recordsById.set(record.id, record);
      }
    }
    for (const month of monthsWithDuplicates) rebuildPartition(month);
  }

  function putRecords(candidates: readonly SyncedRecord[]): void {
    const records = candidates.filter((record) => recordsById.get(record.id) !== record);
    const previousMonths = findMonths(records.map(({ id }) => id));
    const recordsByMonth = groupBy(records, (record) => getRecordMonth(collection, record));
    for (const record of records) recordsById.set(record.id, record);
    for (const month of new Set([...previousMonths, ...recordsByMonth.keys()])) {
      rebuildPartition(month, recordsByMonth.get(month));
    }
  }

  function removeRecords(ids: readonly string[]): void {
    const months = new Set(findMonths(ids));
    for (const id of ids) recordsById.delete(id);
    for (const month of months) rebuildPartition(month);
  }

  function getSnapshot(): readonly unknown[] {
    snapshot ??= isPartitionedCollection(collection) ? listPartitions() : (listPartitions()[0]?.records ?? []);
    return snapshot;
  }

  indexRestoredRecords();

  return {
    isEmpty: () => recordsById.size === 0,
    findRecord: (id) => recordsById.get(id),
    listRecords: () => [...recordsById.values()].map((record) => ({ collection, record }) as StoredRecord),
    getSnapshot,
    putRecords,
    removeRecords,
  };
}
