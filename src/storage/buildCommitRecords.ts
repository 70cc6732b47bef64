import {
  applyChange,
  getPersonalLedgerId,
  getRecordPath,
  type ChangeAuthor,
  type RecordChange,
  type RecordFinder,
  type StoredRecord,
} from '@safi/core/records';
import { planCommitProjections } from '@safi/core/transactions';

import { assertChangeAllowed } from './assertChangeAllowed';
import type { RecordCache } from './recordCache';

function applyChanges(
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

/**
 * Returns the final version of each record that `changes` touch, and of the projections that follow from them.
 * Throws when a change is invalid or forbidden.
 */
export function buildCommitRecords(
  changes: readonly RecordChange[],
  { findRecord, getAccountData }: Pick<RecordCache, 'findRecord' | 'getAccountData'>,
  author: ChangeAuthor,
): StoredRecord[] {
  const records = applyChanges(changes, findRecord, author);
  const personalData = getAccountData(getPersonalLedgerId(author.userId));
  const projections = personalData ? planCommitProjections(personalData, records, getAccountData) : [];
  return records.concat(applyChanges(projections, findRecord, author));
}
