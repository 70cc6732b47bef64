import type { Instant } from '@safi/core/calendar';
import { groupBy, runTaskSync } from '@safi/core/primitives';
import type { AccountData, Draft, RecordChange, Transaction } from '@safi/core/records';

import {
  createBatch,
  findLiveTransaction,
  listGeneratedChanges,
  listSourceCaptures,
  stageCapture,
  type Batch,
} from '../batch/batch';
import { isParsedCapture, listImportIds, type ParsedCapture } from '../captureFields';
import { claimsCapture } from '../conflicts/captureLinks';
import { hasUserDetails, joinCopies } from '../conflicts/joinCopies';
import { relinkUnclaimedCapture } from '../conflicts/relinkCapture';
import { unpostCapture } from '../posting/unpostCapture';
import { matchFiles } from './matchFiles';
import { listStoredRows, stageImportIds, stageRowDeletion } from './storedRows';

/** The ids that only the backup has, and those that only the account has. */
export interface RestoreSides {
  restoredIds: ReadonlySet<string>;
  ownIds: ReadonlySet<string>;
}

function findClaimant(batch: Batch, row: ParsedCapture): Draft<Transaction> | undefined {
  const transaction = findLiveTransaction(batch, row.transactionId);
  return transaction && claimsCapture(transaction, row.id) ? transaction : undefined;
}

/** Keeps the row whose transaction counts, else the account's own. Returns the captures that lost their transaction. */
function joinRows(batch: Batch, restoredRow: ParsedCapture, ownRow: ParsedCapture): ParsedCapture[] {
  const [restored, own] = [findClaimant(batch, restoredRow), findClaimant(batch, ownRow)];
  const removed = restored && own && restored.id !== own.id ? joinCopies(batch, restored, own) : undefined;
  const keepsRestored = restored !== undefined && (own === undefined || own.id === removed?.id);
  const [keptRow, removedRow] = keepsRestored ? [restoredRow, ownRow] : [ownRow, restoredRow];
  stageImportIds(batch, keptRow.id, [keptRow, removedRow].flatMap(listImportIds));
  stageRowDeletion(batch, removedRow);
  return removed ? listSourceCaptures(batch, removed) : [];
}

/** Leaves one of two rows in Review, with the question of whether it repeats the other. */
function stageRowQuestion(batch: Batch, rows: ParsedCapture[]): void {
  const canUnpost = (candidate: ParsedCapture): boolean => {
    const transaction = findClaimant(batch, candidate);
    return transaction?.captureId === candidate.id && !hasUserDetails(batch, transaction);
  };
  const row = rows.find(({ state }) => state === 'pending') ?? rows.find(canUnpost);
  const original = rows.find((other) => other !== row);
  if (!row || !original || original.state === 'discarded') return;
  if (row.state === 'posted') unpostCapture(batch, row);
  stageCapture(batch, { ...(batch.captures.findById(row.id) ?? row), possibleOriginalId: original.id });
}

/** Joins the statement rows that a backup brought with the rows that the account imported from another file. */
export function planRepeatedRows(
  data: AccountData,
  { restoredIds, ownIds }: RestoreSides,
  now: Instant,
): RecordChange[] {
  const batch = createBatch(data, now);
  const storedRows = listStoredRows(data).filter(({ state }) => state !== 'merged');
  const orphanedCaptures: ParsedCapture[] = [];
  for (const rows of groupBy(storedRows, ({ walletId }) => walletId).values()) {
    const restoredRows = rows.filter(({ id }) => restoredIds.has(id));
    const ownRows = restoredRows.length > 0 ? rows.filter(({ id }) => ownIds.has(id)) : [];
    for (const { row, original, verdict } of runTaskSync(matchFiles(restoredRows, ownRows, data.ledger.timeZone))) {
      const [restoredRow, ownRow] = [row.id, original.id].map(batch.captures.findById);
      if (!isParsedCapture(restoredRow) || !isParsedCapture(ownRow)) continue;
      if (verdict === 'same') orphanedCaptures.push(...joinRows(batch, restoredRow, ownRow));
      else stageRowQuestion(batch, [restoredRow, ownRow]);
    }
  }
  // Last, because the other side of a transfer can be a repeated row itself.
  for (const { id } of orphanedCaptures) {
    const capture = batch.captures.findById(id);
    if (isParsedCapture(capture) && capture.state === 'posted') relinkUnclaimedCapture(batch, capture);
  }
  return listGeneratedChanges(batch);
}
