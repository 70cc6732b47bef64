import { MAX_NOTE_LENGTH, type Draft, type Transaction } from '@safi/core/records';

import { listSourceCaptures, stageTransaction, type Batch } from '../batch/batch';
import { rematchRefunds } from './rematchRefunds';
import { reattachCapture } from './detachCapture';

export function isStatedByBank({ captureId, matchedCaptureIds }: Draft<Transaction>): boolean {
  return captureId !== undefined || matchedCaptureIds !== undefined;
}

function joinNotes(first = '', second = ''): string | undefined {
  if (first.includes(second)) return first || undefined;
  return second.includes(first) ? second : `${first}\n${second}`.slice(0, MAX_NOTE_LENGTH);
}

/**
 * Deletes `removed` and gives its note, shares, warranty and receipt to `kept`. A typed entry stays separable where the caller
 * has set its `joinedToId`. Moves no capture.
 */
export function stageJoin(batch: Batch, kept: Draft<Transaction>, removed: Draft<Transaction>): void {
  const movesReceipt = kept.receiptPath === undefined && removed.receiptPath !== undefined;
  const isJoinedEntry = removed.joinedToId !== undefined && !isStatedByBank(removed);
  stageTransaction(batch, { ...removed, ...(isStatedByBank(removed) && { joinedToId: kept.id }), deleted: true });
  stageTransaction(batch, {
    ...kept,
    note: joinNotes(kept.note, removed.note),
    shares: kept.shares ?? removed.shares,
    warrantyUntil: kept.warrantyUntil ?? removed.warrantyUntil,
    ...(movesReceipt && { receiptPath: removed.receiptPath, receiptSourceId: removed.id }),
    ...(isJoinedEntry && { joinedEntryIds: [...new Set(kept.joinedEntryIds).add(removed.id)] }),
  });
}

/** Moves the captures, note, warranty and receipt of `removed` to `kept`, which becomes the one movement. */
export function joinTransactions(batch: Batch, kept: Draft<Transaction>, removed: Draft<Transaction>): void {
  stageJoin(batch, kept, removed);
  for (const source of listSourceCaptures(batch, removed))
    reattachCapture(batch, { ...source, walletId: removed.walletId }, kept.id);
  rematchRefunds(batch, removed.id);
}
