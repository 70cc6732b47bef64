import { buildPassedPosting, listLinkedTransactions } from '@safi/core/plans';
import { findBatchPayment } from '../occurrences/findScheduledOccurrence';
import { isGeneratedRecord, type Draft, type Transaction } from '@safi/core/records';

import { stageTransaction, type Batch } from '../batch/batch';
import type { ParsedCapture } from '../captureFields';
import { detachCapture } from './detachCapture';
import { rematchTransaction, repostCapture } from './postCapture';
import { rematchLivePayment, rematchRefunds } from './rematchRefunds';

/** Posts the passed occurrence that lost `payment`, unless the user had deleted the transaction of its rule. */
function repostOccurrence(batch: Batch, payment: Draft<Transaction>): void {
  const { link } = payment;
  if (link?.kind !== 'rule' || link.dueDate === undefined) return;
  const occurrence = { kind: link.kind, sourceId: link.id, dueDate: link.dueDate };
  const posting = buildPassedPosting(batch.data, occurrence);
  if (!posting || findBatchPayment(batch, occurrence)) return;
  const deletedPosting = listLinkedTransactions(batch.data, link.id).find(({ id }) => id === posting.id);
  if (!deletedPosting || isGeneratedRecord(deletedPosting)) stageTransaction(batch, posting);
}

/** Returns a capture to the inbox, where only the user posts it. What other captures state stays posted. */
export function unpostCapture(batch: Batch, capture: ParsedCapture): void {
  const { transaction, orphanedCaptures } = detachCapture(batch, { ...capture, isAutoPostBlocked: true });
  if (!transaction) return;
  for (const orphan of orphanedCaptures) repostCapture(batch, orphan);
  if (transaction.captureId === capture.id) repostOccurrence(batch, transaction);
  rematchTransaction(batch, transaction.id);
  rematchRefunds(batch, transaction.id);
  rematchLivePayment(batch, transaction.refundOfId);
}
