import { DAY_MS, type Instant } from '@safi/core/calendar';
import { memoizeByPartition, type MonthPartition, type MonthPartitions } from '@safi/core/records';

export type IndexKey = string | number;

/** Both ends are included. */
export interface TimeRange {
  startAt: Instant;
  endAt: Instant;
}

/** The stored records of one collection, overlaid with the uncommitted versions of a batch. */
export interface RecordIndex<Value> {
  /** Also returns a deleted record. */
  findById: (id: string | undefined) => Value | undefined;
  /** Returns the live records in `range` that have one of `keys`. */
  listByKeys: (keys: readonly IndexKey[], range: TimeRange) => Value[];
  putRecord: (record: Value) => void;
}

const BUCKET_MS = 14 * DAY_MS;
/** After this many lookups by id, one index of all the partitions costs less than a search of each. */
const MAX_PARTITION_SEARCH_COUNT = 1000;

export function getRangeAround(instant: Instant, toleranceMs: number): TimeRange {
  return { startAt: instant - toleranceMs, endAt: instant + toleranceMs };
}

function getBucketIndex(instant: Instant): number {
  return Math.floor(instant / BUCKET_MS);
}

const indexAllById = memoizeByPartition(
  ({ records, deletedRecords }: MonthPartition<{ id: string }>) =>
    new Map([...records, ...deletedRecords].map((record) => [record.id, record])),
);

/** Indexes a time bucket on first use, so that a lookup costs the same for any length of history. */
export function createRecordIndex<Value extends { id: string; deleted?: boolean }>(
  partitions: MonthPartitions<Value>,
  getInstant: (record: Value) => Instant,
  listKeys: (record: Value) => IndexKey[],
): RecordIndex<Value> {
  type Bucket = Map<IndexKey, Value[]>;
  const buckets = new Map<number, Bucket>();
  const changedById = new Map<string, Value>();
  const idIndexes: Map<string, unknown>[] = [];
  let lookupCount = 0;
  let storedById: Map<string, Value> | undefined;

  function addToBucket(bucket: Bucket, record: Value): void {
    for (const key of listKeys(record)) {
      const records = bucket.get(key);
      if (records) records.push(record);
      else bucket.set(key, [record]);
    }
  }

  function loadBucket(bucketIndex: number): Bucket {
    const bucket: Bucket = new Map();
    for (const { records } of partitions) {
      const newest = records[0];
      const oldest = records.at(-1);
      if (!newest || !oldest) continue;
      if (getBucketIndex(getInstant(newest)) < bucketIndex || getBucketIndex(getInstant(oldest)) > bucketIndex)
        continue;
      for (const record of records) if (getBucketIndex(getInstant(record)) === bucketIndex) addToBucket(bucket, record);
    }
    buckets.set(bucketIndex, bucket);
    return bucket;
  }

  function getBucket(bucketIndex: number): Bucket {
    return buckets.get(bucketIndex) ?? loadBucket(bucketIndex);
  }

  function indexStoredRecords(): Map<string, Value> {
    const storedRecords = partitions.flatMap(({ records, deletedRecords }) => [...records, ...deletedRecords]);
    return new Map(storedRecords.map((record) => [record.id, record]));
  }

  function findStoredRecord(id: string): Value | undefined {
    lookupCount += 1;
    if (lookupCount > MAX_PARTITION_SEARCH_COUNT) return (storedById ??= indexStoredRecords()).get(id);
    const partitionIndex = partitions.findIndex((partition, index) =>
      (idIndexes[index] ??= indexAllById(partition)).has(id),
    );
    return idIndexes[partitionIndex]?.get(id) as Value | undefined;
  }

  function findById(id: string | undefined): Value | undefined {
    return id === undefined ? undefined : (changedById.get(id) ?? findStoredRecord(id));
  }

  function isLiveInRange(record: Value, { startAt, endAt }: TimeRange): boolean {
    const instant = getInstant(record);
    if (instant < startAt || instant > endAt || record.deleted) return false;
    return (changedById.get(record.id) ?? record) === record;
  }

  function listByKeys(keys: readonly IndexKey[], range: TimeRange): Value[] {
    const records = new Set<Value>();
    for (let index = getBucketIndex(range.startAt); index <= getBucketIndex(range.endAt); index += 1) {
      for (const key of keys) {
        for (const record of getBucket(index).get(key) ?? []) if (isLiveInRange(record, range)) records.add(record);
      }
    }
    return [...records];
  }

  function putRecord(record: Value): void {
    changedById.set(record.id, record);
    addToBucket(getBucket(getBucketIndex(getInstant(record))), record);
  }

  return { findById, listByKeys, putRecord };
}
