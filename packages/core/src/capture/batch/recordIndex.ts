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
  /** Like `listByKeys`, with at most `maxCount` records per key on each side of `instant`. Its cost is constant. */
  listNearest: (keys: readonly IndexKey[], instant: Instant, range: TimeRange, maxCount?: number) => Value[];
  putRecord: (record: Value) => void;
}

const BUCKET_MS = 14 * DAY_MS;
const DEFAULT_NEAREST_COUNT = 6;
/** After this many lookups by id, one index of all the partitions costs less than a search of each. */
const MAX_PARTITION_SEARCH_COUNT = 1000;

export function getRangeAround(instant: Instant, toleranceMs: number): TimeRange {
  return { startAt: instant - toleranceMs, endAt: instant + toleranceMs };
}

function getBucketIndex(instant: Instant): number {
  return Math.floor(instant / BUCKET_MS);
}

/** Returns the count of leading elements that satisfy `predicate`, which must hold for a prefix of `values`. */
function findPartitionIndex<Value>(values: readonly Value[], predicate: (value: Value) => boolean): number {
  let lowIndex = 0;
  let highIndex = values.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (predicate(values[middleIndex] as Value)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function overlapsRange<Value>(
  newestFirst: readonly Value[],
  getInstant: (record: Value) => Instant,
  { startAt, endAt }: TimeRange,
): boolean {
  const newest = newestFirst[0];
  const oldest = newestFirst.at(-1);
  return newest !== undefined && oldest !== undefined && getInstant(newest) >= startAt && getInstant(oldest) <= endAt;
}

const indexAllById = memoizeByPartition(
  ({ records, deletedRecords }: MonthPartition<{ id: string }>) =>
    new Map([...records, ...deletedRecords].map((record) => [record.id, record])),
);

/**
 * Indexes a time bucket on first use, so that a lookup costs the same for any length of history. Pass `mayOverlap` where
 * `getInstant` is not the order of the partitions.
 */
export function createRecordIndex<Value extends { id: string; deleted?: boolean }>(
  partitions: MonthPartitions<Value>,
  getInstant: (record: Value) => Instant,
  listKeys: (record: Value) => IndexKey[],
  mayOverlap = ({ records }: MonthPartition<Value>, range: TimeRange) => overlapsRange(records, getInstant, range),
): RecordIndex<Value> {
  /** The live records of each key, ordered by instant and id. */
  type Bucket = Map<IndexKey, Value[]>;
  const buckets = new Map<number, Bucket>();
  const changedById = new Map<string, Value>();
  const idIndexes: Map<string, unknown>[] = [];
  let lookupCount = 0;
  let storedById: Map<string, Value> | undefined;

  function findSortedIndex(records: readonly Value[], record: Value): number {
    const instant = getInstant(record);
    return findPartitionIndex(records, (other) => {
      const otherInstant = getInstant(other);
      return otherInstant < instant || (otherInstant === instant && other.id < record.id);
    });
  }

  function addToBucket(bucket: Bucket, record: Value): void {
    for (const key of listKeys(record)) {
      const records = bucket.get(key);
      if (records) records.splice(findSortedIndex(records, record), 0, record);
      else bucket.set(key, [record]);
    }
  }

  function removeFromBucket(bucket: Bucket, record: Value): void {
    for (const key of listKeys(record)) {
      const records = bucket.get(key);
      records?.splice(findSortedIndex(records, record), 1);
    }
  }

  function loadBucket(bucketIndex: number): Bucket {
    const bucket: Bucket = new Map();
    const range = { startAt: bucketIndex * BUCKET_MS, endAt: (bucketIndex + 1) * BUCKET_MS - 1 };
    for (const partition of partitions) {
      if (!mayOverlap(partition, range)) continue;
      for (const record of partition.records)
        if (getBucketIndex(getInstant(record)) === bucketIndex) addToBucket(bucket, record);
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

  /** Returns the first `maxCount` records of `key` in `range`, or the last ones for a negative `maxCount`. */
  function listByKey(key: IndexKey, { startAt, endAt }: TimeRange, maxCount: number): Value[] {
    const firstIndex = getBucketIndex(startAt);
    const lastIndex = getBucketIndex(endAt);
    let found: Value[] = [];
    for (let offset = 0; offset <= lastIndex - firstIndex && found.length < Math.abs(maxCount); offset += 1) {
      const records = getBucket(maxCount < 0 ? lastIndex - offset : firstIndex + offset).get(key);
      if (!records) continue;
      const startIndex = findPartitionIndex(records, (record) => getInstant(record) < startAt);
      const endIndex = findPartitionIndex(records, (record) => getInstant(record) <= endAt);
      const count = Math.min(endIndex - startIndex, Math.abs(maxCount) - found.length);
      found =
        maxCount < 0
          ? records.slice(endIndex - count, endIndex).concat(found)
          : found.concat(records.slice(startIndex, startIndex + count));
    }
    return found;
  }

  function listByKeys(keys: readonly IndexKey[], range: TimeRange): Value[] {
    return [...new Set(keys.flatMap((key) => listByKey(key, range, Infinity)))];
  }

  function listNearest(
    keys: readonly IndexKey[],
    instant: Instant,
    { startAt, endAt }: TimeRange,
    maxCount = DEFAULT_NEAREST_COUNT,
  ): Value[] {
    const earlierRange = { startAt, endAt: instant };
    const laterRange = { startAt: instant + 1, endAt };
    const listAround = (key: IndexKey): Value[] =>
      listByKey(key, earlierRange, -maxCount).concat(listByKey(key, laterRange, maxCount));
    return [...new Set(keys.flatMap(listAround))];
  }

  function putRecord(record: Value): void {
    const previous = findById(record.id);
    if (previous && !previous.deleted) removeFromBucket(getBucket(getBucketIndex(getInstant(previous))), previous);
    if (!record.deleted) addToBucket(getBucket(getBucketIndex(getInstant(record))), record);
    changedById.set(record.id, record);
  }

  return { findById, listByKeys, listNearest, putRecord };
}
