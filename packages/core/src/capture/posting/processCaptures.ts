import { hasPro } from '@safi/core/account';
import { DAY_MS } from '@safi/core/calendar';
import type { Capture, Draft } from '@safi/core/records';

import { findLiveTransaction, listEqualAmountCaptures, stageCapture, type Batch } from '../batch/batch';
import { compareArrival, getTransactionId, isParsedCapture, type ParsedCapture } from '../captureFields';
import { AUTO_POST_CONFIDENCE } from '../confidence';
import { applySenderFormats } from '../learning/senderFormats';
import { BOOKING_DAY_COUNT } from '../matching/findRecordedTransaction';
import { findTransferCounterpart } from '../matching/findTransferCounterpart';
import { countQuotaUsage, FREE_CAPTURE_LIMIT, getCalendarMonth } from '../quota';
import { evaluateCapture, type Evaluation } from './evaluateCapture';
import { joinTransactions } from './joinTransactions';
import { replaceAssumedRepayment } from './replaceAssumedRepayment';
import { markPosted, consumesQuota, stagePosting } from './stagePosting';

/** Returns the batch's version of a capture while it is still pending. */
export function findPendingCapture(batch: Batch, captureId: string): ParsedCapture | undefined {
  const capture = batch.captures.findById(captureId);
  return isParsedCapture(capture) && capture.state === 'pending' ? capture : undefined;
}

/** Returns the pending captures whose match can change when `capture` arrives or posts. */
export function listRelatedPendingCaptures(batch: Batch, capture: Draft<Capture>): ParsedCapture[] {
  return listEqualAmountCaptures(batch, capture, (BOOKING_DAY_COUNT + 1) * DAY_MS, ({ state }) => state === 'pending');
}

/** A capture left over from a full month waits for the user, so that it never uses the new month's quota unasked. */
function isLeftFromFullMonth(batch: Batch, { posting: { capture }, match }: Evaluation): boolean {
  if (hasPro(batch.data, batch.now) || !consumesQuota(batch, capture, match)) return false;
  const month = getCalendarMonth(capture.receivedAt, batch.data.ledger.timeZone);
  return month < batch.month && countQuotaUsage(batch.data, month) >= FREE_CAPTURE_LIMIT;
}

function canAutoPost(batch: Batch, evaluation: Evaluation): boolean {
  const { posting, match, isConfident, isOverLimit } = evaluation;
  const isBlocked = [posting.capture, ...posting.mergedCaptures].some(({ isAutoPostBlocked }) => isAutoPostBlocked);
  if (isBlocked || !isConfident) return false;
  // A text for a payment that the ledger already has adds no transaction, so it needs neither auto-post nor quota.
  if (match?.kind === 'recorded') return true;
  return batch.data.profile.autoPost && !isOverLimit && !isLeftFromFullMonth(batch, evaluation);
}

/** A text can reveal that the transaction of its notification is one side of an own transfer. */
function pairRevisedTransaction(batch: Batch, duplicateId: string, transactionId: string | undefined): void {
  const transaction = findLiveTransaction(batch, transactionId);
  if (!transaction || !batch.captures.findById(duplicateId)?.previousMovement) return;
  const counterpart = findTransferCounterpart(batch, transaction);
  if (counterpart?.verdict === 'same') joinTransactions(batch, transaction, counterpart.transaction);
}

function processPendingCapture(batch: Batch, captureId: string): void {
  const capture = findPendingCapture(batch, captureId);
  if (!capture || capture.channel === 'import') return;

  // Another device's transaction can sync before its capture does, and the user may have edited it since.
  const syncedTransaction = batch.transactions.findById(getTransactionId(capture));
  if (syncedTransaction && !capture.isAutoPostBlocked) {
    const { id: transactionId, walletId, deleted } = syncedTransaction;
    if (!deleted) markPosted(batch, { ...capture, transactionId, walletId });
    return;
  }

  const evaluation = evaluateCapture(batch, capture);
  const { posting, match, isFromUnknownSender } = evaluation;
  // Merging a misread AI reading would hide a payment that the user never saw.
  const needsReview = isFromUnknownSender || (capture.isAutoPostBlocked && capture.confidence < AUTO_POST_CONFIDENCE);
  if (match?.kind === 'duplicate' && !needsReview) {
    stagePosting(batch, posting, match);
    pairRevisedTransaction(batch, capture.id, match.capture.transactionId);
    // The duplicate may state the wallet that the original lacked.
    processPendingCapture(batch, match.capture.id);
  } else if (canAutoPost(batch, evaluation)) {
    stagePosting(batch, posting, match);
    replaceAssumedRepayment(batch, capture);
  }
}

/** Does what needs no user action: reads taught formats, merges duplicates and auto-posts, oldest capture first. */
export function processCaptures(batch: Batch, captures: readonly Draft<Capture>[]): void {
  for (const { id } of [...new Set(captures)].sort(compareArrival)) {
    const capture = batch.captures.findById(id);
    const parsedCapture = capture?.state === 'failed' && applySenderFormats(capture, batch.data.senderFormats);
    if (parsedCapture) stageCapture(batch, parsedCapture);
    processPendingCapture(batch, id);
  }
}
