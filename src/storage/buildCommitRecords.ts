import {
  applyChange,
  COLLECTIONS,
  getRecordPath,
  type ChangeAuthor,
  type RecordAddress,
  type RecordChange,
  type StoredRecord,
  type SyncedRecord,
} from '@safi/core/records';

/** Returns the final version of each record that `changes` touch. Throws when one of the changes is invalid. */
export function buildCommitRecords(
  changes: readonly RecordChange[],
  findRecord: (address: RecordAddress) => SyncedRecord | undefined,
  author: ChangeAuthor,
): StoredRecord[] {
  const recordsByPath = new Map<string, StoredRecord>();
  for (const change of changes) {
    if (COLLECTIONS[change.collection].scope === 'server') {
      throw new TypeError(`collection "${change.collection}" is written only by the server`);
    }
    const path = getRecordPath(change, author.userId);
    const storedRecord = applyChange(change, recordsByPath.get(path)?.record ?? findRecord(change), author);
    if (storedRecord) recordsByPath.set(path, storedRecord);
  }
  return [...recordsByPath.values()];
}
