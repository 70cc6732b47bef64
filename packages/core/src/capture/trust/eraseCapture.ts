import { deriveId, type Capture, type Draft } from '@safi/core/records';

import { stageCapture, stageTransaction, listMergedCaptures, type Batch } from '../batch/batch';
import { getTransactionId, isParsedCapture } from '../captureFields';
import { repostCapture } from '../posting/postCapture';
import { unpostCapture } from '../posting/unpostCapture';
import { isMutedCapture } from './isTrustedCapture';

/** The schema needs a `rawText` of at least one character. */
const ERASED_TEXT = '-';

/** Deletes `capture` and what it posted. A deleted record still syncs, so it keeps neither text, sender nor name. */
export function eraseCapture(batch: Batch, capture: Draft<Capture>): void {
  const { id, channel, receivedAt, state } = capture;
  const mergedCaptures = isParsedCapture(capture) ? listMergedCaptures(batch, capture) : [];
  if (isParsedCapture(capture) && (state === 'posted' || state === 'merged')) unpostCapture(batch, capture);
  stageCapture(batch, {
    id,
    channel,
    receivedAt,
    rawText: ERASED_TEXT,
    sender: '',
    state: 'discarded',
    confidence: 0,
    countsTowardQuota: false,
    deleted: true,
  });

  const transaction = batch.transactions.findById(getTransactionId(capture));
  if (transaction?.deleted) stageTransaction(batch, { ...transaction, merchant: undefined, note: undefined });
  // The bank's own text for the same payment still counts.
  for (const merged of mergedCaptures) if (!isMutedCapture(batch.data, merged)) repostCapture(batch, merged);
}

/** Returns the id under which an erased text is ingested again, once its sender is no longer muted. */
export function skipErasedIds(batch: Batch, captureId: string): string {
  const capture = batch.captures.findById(captureId);
  return capture?.deleted && capture.rawText === ERASED_TEXT ? skipErasedIds(batch, deriveId(captureId)) : captureId;
}
