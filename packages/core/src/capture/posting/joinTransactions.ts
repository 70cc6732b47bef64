import type { Draft, Transaction } from '@safi/core/records';

import { listSourceCaptures, stageTransaction, type Batch } from '../batch/batch';
import { rematchRefunds } from './rematchRefunds';
import { reattachCapture } from './detachCapture';

/** Moves the captures, note, warranty and receipt of `removed` to `kept`, which becomes the one movement. */
export function joinTransactions(batch: Batch, kept: Draft<Transaction>, removed: Draft<Transaction>): void {
  const movesReceipt = kept.receiptPath === undefined && removed.receiptPath !== undefined;
  stageTransaction(batch, { ...removed, deleted: true });
  stageTransaction(batch, {
    ...kept,
    note: kept.note ?? removed.note,
    warrantyUntil: kept.warrantyUntil ?? removed.warrantyUntil,
    ...(movesReceipt && { receiptPath: removed.receiptPath, receiptSourceId: removed.id }),
  });
  for (const source of listSourceCaptures(batch, removed))
    reattachCapture(batch, { ...source, walletId: removed.walletId }, kept.id);
  rematchRefunds(batch, removed.id);
}
