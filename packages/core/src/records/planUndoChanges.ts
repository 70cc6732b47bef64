import { isPartitionedCollection, type AccountData } from './accountData';
import { findDeletedInPartitions, findInPartitions, type MonthPartitions } from './monthPartition';
import type { RecordChange } from './recordChange';
import type { Capture } from './schemas/capture';
import type { SyncedRecord } from './schemas/fields';
import type { Transaction } from './schemas/transaction';

function findReplacedRecord(data: AccountData, { collection, record }: RecordChange): SyncedRecord | undefined {
  if (collection === 'users') return data.profile;
  if (collection === 'entitlements') return data.entitlement;
  if (collection === 'intakeStatuses') return data.intakeStatus;
  if (isPartitionedCollection(collection)) {
    const partitions: MonthPartitions<Transaction | Capture> = data[collection];
    return findInPartitions(partitions, record.id) ?? findDeletedInPartitions(partitions, record.id);
  }
  return data[collection].find(({ id }) => id === record.id);
}

/** Returns the changes that put every record in `changes` back to its state in `previousData`. */
export function planUndoChanges(previousData: AccountData, changes: readonly RecordChange[]): RecordChange[] {
  return changes.map((change) => {
    const record = findReplacedRecord(previousData, change) ?? { ...change.record, deleted: true };
    return { collection: change.collection, record } as RecordChange;
  });
}
