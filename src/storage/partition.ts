import {
  createMonthPartition,
  getPartitionMonth,
  isPartitionedCollection,
  type Capture,
  type CollectionName,
  type MonthPartition,
  type SyncedRecord,
  type Transaction,
} from '@safi/core/records';

/** The `month` of the single partition of a collection that is not split by month. */
const ALL_MONTHS = 'all';

export type Partition = MonthPartition<SyncedRecord>;

/** The query key of a partition. `collectionPath` is the Firestore path, which names the ledger. */
export type PartitionKey = readonly [collectionPath: string, month: string];

export function getCollectionName(collectionPath: string): CollectionName {
  return collectionPath.slice(collectionPath.lastIndexOf('/') + 1) as CollectionName;
}

export function getLedgerPathPrefix(ledgerId: string): string {
  return `ledgers/${ledgerId}/`;
}

export function findLedgerId(collectionPath: string): string | undefined {
  const [rootCollection, ledgerId] = collectionPath.split('/');
  return rootCollection === 'ledgers' ? ledgerId : undefined;
}

export function getRecordMonth(collection: CollectionName, record: SyncedRecord): string {
  return isPartitionedCollection(collection) ? getPartitionMonth(record as Transaction | Capture) : ALL_MONTHS;
}

export function listPartitionRecords({ records, deletedRecords }: Partition): SyncedRecord[] {
  return records.concat(deletedRecords);
}

/** A collection that is not split by month is sorted by `id`, so that every device lists it alike. */
export function createPartition(month: string, records: readonly SyncedRecord[]): Partition {
  if (month !== ALL_MONTHS) return createMonthPartition(month, records as readonly (Transaction | Capture)[]);
  return {
    month,
    records: records.filter((record) => !record.deleted).sort((first, second) => (first.id < second.id ? -1 : 1)),
    deletedRecords: records.filter((record) => record.deleted),
  };
}
