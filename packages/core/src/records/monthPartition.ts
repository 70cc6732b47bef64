import { getMonth, type Instant, type Month } from '@safi/core/calendar';
import { groupBy } from '@safi/core/primitives';

import type { Capture } from './schemas/capture';
import type { Transaction } from './schemas/transaction';

/** One month of records. The object is replaced when any of them changes, so it serves as a memoization key. */
export interface MonthPartition<Value> {
  month: Month;
  /** Newest first. */
  records: readonly Value[];
  deletedRecords: readonly Value[];
}

/** Newest month first. */
export type MonthPartitions<Value> = readonly MonthPartition<Value>[];

type PartitionedRecord = Transaction | Capture;

/** A transaction belongs to the month of its `localDate`, a capture to the UTC month of its `receivedAt`. */
export function getPartitionMonth(record: PartitionedRecord): Month {
  return getMonth('localDate' in record ? record.localDate : new Date(record.receivedAt).toISOString());
}

function getSortInstant(record: PartitionedRecord): Instant {
  return 'occurredAt' in record ? record.occurredAt : record.receivedAt;
}

function compareNewestFirst(first: PartitionedRecord, second: PartitionedRecord): number {
  return getSortInstant(second) - getSortInstant(first) || (first.id < second.id ? -1 : 1);
}

export function createMonthPartition<Value extends PartitionedRecord>(
  month: Month,
  records: readonly Value[],
): MonthPartition<Value> {
  return {
    month,
    records: records.filter((record) => !record.deleted).sort(compareNewestFirst),
    deletedRecords: records.filter((record) => record.deleted),
  };
}

export function createMonthPartitions<Value extends PartitionedRecord>(
  records: readonly Value[],
): MonthPartitions<Value> {
  return [...groupBy(records, getPartitionMonth)]
    .map(([month, monthRecords]) => createMonthPartition(month, monthRecords))
    .sort((first, second) => (first.month < second.month ? 1 : -1));
}

/** Caches `compute` per partition and arguments, so that an edit recomputes only the month that it changed. */
export function memoizeByPartition<Partition extends object, Arguments extends (string | number)[], Result>(
  compute: (partition: Partition, ...args: Arguments) => Result,
): (partition: Partition, ...args: Arguments) => Result {
  const resultsByPartition = new WeakMap<Partition, Map<string, Result>>();
  return (partition, ...args) => {
    let results = resultsByPartition.get(partition);
    if (!results) {
      results = new Map();
      resultsByPartition.set(partition, results);
    }
    const key = args.join('\n');
    if (!results.has(key)) results.set(key, compute(partition, ...args));
    return results.get(key) as Result;
  };
}

const indexById = memoizeByPartition(
  ({ records }: MonthPartition<PartitionedRecord>) => new Map(records.map((record) => [record.id, record])),
);

/** Returns the record with `id` unless it is deleted. */
export function findInPartitions<Value extends PartitionedRecord>(
  partitions: MonthPartitions<Value>,
  id: string,
): Value | undefined {
  for (const partition of partitions) {
    const record = indexById(partition).get(id);
    if (record) return record as Value;
  }
  return undefined;
}

export function findDeletedInPartitions<Value extends PartitionedRecord>(
  partitions: MonthPartitions<Value>,
  id: string,
): Value | undefined {
  return partitions.flatMap(({ deletedRecords }) => deletedRecords.filter((record) => record.id === id))[0];
}

/** Returns the live records of `partitions` whose version `others` does not hold. */
export function listMissingRecords<Value>(partitions: MonthPartitions<Value>, others: MonthPartitions<Value>): Value[] {
  return partitions
    .filter((partition) => !others.includes(partition))
    .flatMap(({ month, records }) => {
      const otherRecords = new Set(others.find((other) => other.month === month)?.records);
      return records.filter((record) => !otherRecords.has(record));
    });
}
