import { rescaleSplits } from '@safi/core/ledger';
import { buildPassedPosting, listLinkedTransactions } from '@safi/core/plans';
import { isGeneratedRecord, type Capture, type Draft, type Transaction } from '@safi/core/records';

import { findLiveTransaction, listSourceCaptures, stageCapture, stageTransaction, type Batch } from '../batch/batch';
import { isParsedCapture, type ParsedCapture } from '../captureFields';
import { listMergedCaptures } from '../matching/findDuplicate';
import { findBatchPayment } from '../occurrences/findScheduledOccurrence';
import { pickMovement } from './combineTransactions';
import { evaluateCapture } from './evaluateCapture';
import { preparePosting } from './preparePosting';
import { rematchLivePayment, rematchRefunds } from './rematchRefunds';
import { stagePosting } from './stagePosting';

const PENDING_FIELDS = {
  state: 'pending',
  isAutoPostBlocked: true,
  countsTowardQuota: false,
  quotaMonth: undefined,
  transactionId: undefined,
  duplicateOfId: undefined,
  previousMovement: undefined,
} as const satisfies Partial<Capture>;

/** Posts a capture that lost its transaction. It stays pending when it lacks a wallet or remaining quota. */
export function repostCapture(batch: Batch, capture: ParsedCapture): void {
  const pendingCapture = { ...capture, ...PENDING_FIELDS };
  stageCapture(batch, pendingCapture);
  const { posting, match, isOverLimit } = evaluateCapture(batch, pendingCapture);
  if (posting.transaction && !isOverLimit) stagePosting(batch, posting, match);
}

/** Applies a posted or merged capture to the current version of a transaction. */
export function reattachCapture(batch: Batch, capture: ParsedCapture, transactionId: string): void {
  const original = batch.captures.findById(capture.duplicateOfId);
  const transaction = findLiveTransaction(batch, transactionId);
  const posting = preparePosting(batch, capture);
  if (isParsedCapture(original))
    stagePosting(batch, posting, { kind: 'duplicate', verdict: 'same', capture: original });
  else if (transaction) stagePosting(batch, posting, { kind: 'recorded', verdict: 'same', transaction });
}

/** Restores `transaction` to its state before `removedSources`, the last of its source captures. */
function rollBackTransaction(batch: Batch, transaction: Draft<Transaction>, removedSources: ParsedCapture[]): void {
  const previousMovement = removedSources.find((source) => source.previousMovement)?.previousMovement;
  const remainingIds = transaction.matchedCaptureIds?.filter(
    (id) => !removedSources.some((source) => source.id === id),
  );
  stageTransaction(batch, {
    ...transaction,
    ...(previousMovement && {
      ...rescaleSplits(transaction, previousMovement.amountMinor),
      ...pickMovement(previousMovement),
    }),
    matchedCaptureIds: remainingIds?.length ? remainingIds : undefined,
  });
}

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

/** Returns a capture to pending and removes its part of the transaction. What other captures state stays posted. */
export function unpostCapture(batch: Batch, capture: ParsedCapture): void {
  const { transactionId } = batch.captures.findById(capture.duplicateOfId) ?? capture;
  const transaction = findLiveTransaction(batch, transactionId);
  const sources = transaction ? listSourceCaptures(batch, transaction) : [];

  stageCapture(batch, { ...capture, ...PENDING_FIELDS });
  for (const merged of listMergedCaptures(batch, capture)) {
    if (merged.previousMovement) stageCapture(batch, { ...merged, previousMovement: undefined });
  }

  const sourceIndex = sources.findIndex(({ id }) => id === capture.id);
  if (!transaction || sourceIndex < 0) return;
  const laterSources = sources.slice(sourceIndex + 1).filter(({ duplicateOfId }) => duplicateOfId !== capture.id);
  if (transaction.captureId === capture.id) {
    stageTransaction(batch, { ...transaction, deleted: true });
    for (const source of laterSources) if (source.state === 'posted') repostCapture(batch, source);
    repostOccurrence(batch, transaction);
  } else {
    rollBackTransaction(batch, transaction, sources.slice(sourceIndex));
    for (const source of laterSources) reattachCapture(batch, source, transaction.id);
  }
  rematchRefunds(batch, transaction.id);
  rematchLivePayment(batch, transaction.refundOfId);
}
