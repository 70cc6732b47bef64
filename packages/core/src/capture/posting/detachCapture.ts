import { rescaleSplits } from '@safi/core/ledger';
import type { Capture, Draft, Transaction } from '@safi/core/records';

import {
  findLiveTransaction,
  listMergedCaptures,
  listSourceCaptures,
  stageCapture,
  stageTransaction,
  type Batch,
} from '../batch/batch';
import { isParsedCapture, type ParsedCapture } from '../captureFields';
import { pickMovement } from './combineTransactions';
import { preparePosting } from './preparePosting';
import { stagePosting } from './stagePosting';

export const PENDING_FIELDS = {
  state: 'pending',
  countsTowardQuota: false,
  quotaMonth: undefined,
  transactionId: undefined,
  duplicateOfId: undefined,
  previousMovement: undefined,
} as const satisfies Partial<Capture>;

interface Detachment {
  /** The transaction as it was with the capture. */
  transaction?: Draft<Transaction>;
  /** The posted captures whose transaction was deleted with the capture that created it. */
  orphanedCaptures: ParsedCapture[];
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

/** Returns a posted or merged capture to pending and removes its part of the transaction. Matches nothing again. */
export function detachCapture(batch: Batch, capture: ParsedCapture): Detachment {
  const { transactionId } = batch.captures.findById(capture.duplicateOfId) ?? capture;
  const transaction = findLiveTransaction(batch, transactionId);
  const sources = transaction ? listSourceCaptures(batch, transaction) : [];

  stageCapture(batch, { ...capture, ...PENDING_FIELDS });
  for (const merged of listMergedCaptures(batch, capture)) {
    if (merged.previousMovement) stageCapture(batch, { ...merged, previousMovement: undefined });
  }

  const sourceIndex = sources.findIndex(({ id }) => id === capture.id);
  if (!transaction || sourceIndex < 0) return { orphanedCaptures: [] };
  const laterSources = sources.slice(sourceIndex + 1).filter(({ duplicateOfId }) => duplicateOfId !== capture.id);
  if (transaction.captureId === capture.id) {
    // A deleted transaction that still lists a capture says that the user does not want it counted.
    stageTransaction(batch, { ...transaction, matchedCaptureIds: undefined, deleted: true });
    return { transaction, orphanedCaptures: laterSources.filter(({ state }) => state === 'posted') };
  }
  rollBackTransaction(batch, transaction, sources.slice(sourceIndex));
  for (const source of laterSources) reattachCapture(batch, source, transaction.id);
  return { transaction, orphanedCaptures: [] };
}
