import {
  applyChange,
  getRecordPath,
  type ChangeAuthor,
  type RecordChange,
  type RecordFinder,
  type StoredRecord,
} from '@safi/core/records';

import { assertChangeAllowed } from './assertChangeAllowed';

/** Returns the final version of each record that `changes` touch. Throws when a change is invalid or forbidden. */
export function buildCommitRecords(
  changes: readonly RecordChange[],
  findRecord: RecordFinder,
  author: ChangeAuthor,
): StoredRecord[] {
  const recordsByPath = new Map<string, StoredRecord>();
  for (const change of changes) {
    assertChangeAllowed(change, findRecord, author.userId);
    const path = getRecordPath(change, author.userId);
    const storedRecord = applyChange(change, recordsByPath.get(path)?.record ?? findRecord(change), author);
    if (storedRecord) recordsByPath.set(path, storedRecord);
  }
  return [...recordsByPath.values()];
}
