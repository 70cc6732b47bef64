import type { Instant } from '@safi/core/calendar';
import { groupBy } from '@safi/core/primitives';

import { isPartitionedCollection, type AccountData } from './accountData';
import { createMonthPartition, getPartitionMonth, type MonthPartitions } from './monthPartition';
import type { RecordChange } from './recordChange';
import type { Capture } from './schemas/capture';
import type { SyncedRecord } from './schemas/fields';
import type { Transaction } from './schemas/transaction';

type RecordsById = ReadonlyMap<string, SyncedRecord>;
type Partitions = MonthPartitions<Transaction | Capture>;

function updateList(records: readonly SyncedRecord[], changed: RecordsById): SyncedRecord[] {
  const recordsById = new Map([...records.map((record) => [record.id, record] as const), ...changed]);
  return [...recordsById.values()].filter(({ deleted }) => !deleted);
}

function updatePartitions(partitions: Partitions, changed: RecordsById): Partitions {
  const addedByMonth = groupBy(changed.values() as Iterable<Transaction | Capture>, getPartitionMonth);
  const partitionByMonth = new Map(partitions.map((partition) => [partition.month, partition]));
  const months = [...new Set([...partitionByMonth.keys(), ...addedByMonth.keys()])].sort().reverse();
  return months.map((month) => {
    const partition = partitionByMonth.get(month) ?? createMonthPartition(month, []);
    if (!addedByMonth.has(month) && !partition.records.some(({ id }) => changed.has(id))) return partition;
    const unchanged = [...partition.records, ...partition.deletedRecords].filter(({ id }) => !changed.has(id));
    return createMonthPartition(month, [...unchanged, ...(addedByMonth.get(month) ?? [])]);
  });
}

function updateCollection(data: AccountData, collection: RecordChange['collection'], changed: RecordsById): object {
  if (isPartitionedCollection(collection)) return { [collection]: updatePartitions(data[collection], changed) };
  if (collection === 'users') return { profile: changed.get(data.profile.id) };
  if (collection === 'entitlements') return { entitlement: changed.get(data.profile.id) };
  if (collection === 'intakeStatuses') return { intakeStatus: changed.get(data.profile.id) };
  const ledger = collection === 'ledgers' ? changed.get(data.ledger.id) : undefined;
  return { [collection]: updateList(data[collection], changed), ledger: ledger ?? data.ledger };
}

/** Gives the record of `change` the fields that a commit adds. A record that has them is not copied. */
export function completeChange(change: RecordChange, userId: string, now: Instant): RecordChange {
  if ('createdBy' in change.record && 'updatedAt' in change.record) return change;
  const syncFields = { createdBy: userId, updatedAt: now, deviceId: 'preview', deleted: false };
  return { ...change, record: { ...syncFields, ...change.record } } as RecordChange;
}

/** Returns the snapshot that committing `changes` would give. Nothing is validated or stored. */
export function previewChanges(data: AccountData, changes: readonly RecordChange[], now: Instant): AccountData {
  return [...groupBy(changes, ({ collection }) => collection)].reduce((preview, [collection, group]) => {
    const records = group.map((change) => completeChange(change, data.profile.id, now).record as SyncedRecord);
    const changed = new Map(records.map((record) => [record.id, record]));
    return { ...preview, ...updateCollection(preview, collection, changed) };
  }, data);
}
