import type { Instant } from '@safi/core/calendar';
import {
  memoizeByPartition,
  type AccountData,
  type Draft,
  type MonthPartition,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { createBatch, findLiveTransaction, listGeneratedChanges, stageTransaction, type Batch } from '../batch/batch';
import { removeJoinedEntry } from '../linking/planJoinTransactions';
import { joinSides } from '../posting/combineTransactions';
import { isStatedByBank, stageJoin } from '../posting/joinTransactions';

/** Lists the joins of typed entries as either record states them. */
const listJoins = memoizeByPartition(({ records, deletedRecords }: MonthPartition<Transaction>) => [
  ...records
    .filter(({ joinedEntryIds }) => joinedEntryIds !== undefined)
    .flatMap(({ id, joinedEntryIds = [] }) => joinedEntryIds.map((entryId) => ({ entryId, keptId: id }))),
  ...deletedRecords.flatMap((entry) =>
    entry.joinedToId === undefined || isStatedByBank(entry) ? [] : { entryId: entry.id, keptId: entry.joinedToId },
  ),
]);

function repairJoin(batch: Batch, kept: Draft<Transaction>, entry: Draft<Transaction>): void {
  const isListed = kept.joinedEntryIds?.includes(entry.id) === true;
  if (entry.deleted) {
    if (isListed || entry.joinedToId !== kept.id) return;
    const lacksSide = kept.direction !== entry.direction && kept.counterpartWalletId === undefined;
    stageJoin(batch, lacksSide ? joinSides(batch.data, kept, entry) : kept, entry);
  } else if (entry.isMatchRejected || isStatedByBank(entry)) {
    stageTransaction(batch, removeJoinedEntry(batch.data, kept, entry));
  } else {
    stageJoin(batch, kept, { ...entry, joinedToId: kept.id });
  }
}

/** Completes each link or unlink of a typed entry where an edit on another phone replaced one of its two records. */
export function planEntryJoins(data: AccountData, now: Instant): RecordChange[] {
  const batch = createBatch(data, now);
  for (const { entryId, keptId } of data.transactions.flatMap((partition) => listJoins(partition))) {
    const kept = findLiveTransaction(batch, keptId);
    const entry = batch.transactions.findById(entryId);
    if (kept && entry) repairJoin(batch, kept, entry);
  }
  return listGeneratedChanges(batch);
}
