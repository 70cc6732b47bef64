import { assignTrip } from '@safi/core/account';
import { listPaymentWallets, planCashWallet, planRate } from '@safi/core/ledger';
import { calculateRate } from '@safi/core/money';
import type { Draft, Movement, Transaction } from '@safi/core/records';

import {
  addChanges,
  findLiveTransaction,
  getStatedAt,
  listMergedCaptures,
  stageCapture,
  stageTransaction,
  type Batch,
} from '../batch/batch';
import type { ParsedCapture } from '../captureFields';
import { AUTO_POST_CONFIDENCE } from '../confidence';
import { hasSameText } from '../matching/alertSources';
import { isOpenHold } from '../matching/findHold';
import { isFeeRow, isRoundedEntry } from '../matching/findRecordedTransaction';
import { createsTransaction, type CaptureMatch } from '../matching/match';
import { isQuotaExempt } from '../quota';
import { CaptureError } from './captureError';
import {
  completeTransaction,
  confirmPayment,
  isSameMovement,
  joinSides,
  linkRefund,
  pickMovement,
  rebuildTransaction,
} from './combineTransactions';
import { preparePosting, type Posting } from './preparePosting';
import { rematchLivePayment } from './rematchRefunds';
import { billRefund, stageBilledRate } from './stageBilledAmount';

/** Leaves room in `matchedCaptureIds` for the other side's text and for the statement rows of both sides. */
const MAX_IDS_WITH_DUPLICATES = 6;

function addMatchedIds(transaction: Draft<Transaction>, captures: readonly ParsedCapture[]): Draft<Transaction> {
  const ids = new Set(transaction.matchedCaptureIds);
  for (const { id, state } of captures) if (state !== 'merged' || ids.size < MAX_IDS_WITH_DUPLICATES) ids.add(id);
  return ids.size === 0 ? transaction : { ...transaction, matchedCaptureIds: [...ids] };
}

/** Creates the Cash wallet on first use, and keeps the exchange rate of a payment whose billed amount is known. */
function addSupportingRecords(batch: Batch, { parsed, transaction }: Posting): void {
  if (!transaction) return;
  const { counterpartWalletId, localDate: date } = transaction;
  if (
    counterpartWalletId !== undefined &&
    !listPaymentWallets(batch.data).some(({ id }) => id === counterpartWalletId)
  ) {
    addChanges(batch, planCashWallet(batch.data, parsed.currency).changes);
  }
  const { billed, currency: asset } = parsed;
  if (transaction.isBilledByUser) {
    stageBilledRate(batch, transaction);
  } else if (billed && billed.amountMinor > 0 && billed.currency !== asset) {
    const price = calculateRate(parsed, billed);
    addChanges(batch, [
      planRate(batch.data.ledger.id, { asset, currency: billed.currency, price, date, source: 'alert' }),
    ]);
  }
}

function combineWithRecorded(batch: Batch, recorded: Draft<Transaction>, posting: Posting): Draft<Transaction> {
  const stated = posting.transaction;
  if (!stated || isFeeRow(posting.capture, recorded)) return recorded;
  if (stated.direction !== recorded.direction) {
    return stated.walletId === recorded.walletId ? recorded : joinSides(batch.data, recorded, stated);
  }
  if (posting.parsed.isHold && recorded.captureId !== undefined) return recorded;
  const isUnconfirmedPayment =
    recorded.link?.dueDate !== undefined && !recorded.captureId && !recorded.matchedCaptureIds;
  const isProvisional = isUnconfirmedPayment || isOpenHold(batch, recorded) || isRoundedEntry(stated, recorded);
  if (isProvisional) return confirmPayment(batch.data, recorded, stated);
  return completeTransaction(batch.data, recorded, stated, posting);
}

/** A payment has the time of its first report, also where a later copy was filed first. */
function applyFirstArrival(batch: Batch, recorded: Draft<Transaction>, copy: ParsedCapture): Draft<Transaction> {
  const original = batch.captures.findById(copy.duplicateOfId);
  if (!original || copy.receivedAt >= original.receivedAt || recorded.occurredAt !== getStatedAt(batch, original))
    return recorded;
  return rebuildTransaction(batch.data, { ...recorded, occurredAt: getStatedAt(batch, copy) });
}

/** Adds the capture of `posting` to `recorded`. Returns the fields to restore on Undo, where it changed any. */
function addToTransaction(batch: Batch, recorded: Draft<Transaction>, posting: Posting): Movement | undefined {
  addSupportingRecords(batch, posting);
  const combined = combineWithRecorded(batch, applyFirstArrival(batch, recorded, posting.capture), posting);
  stageTransaction(batch, addMatchedIds(combined, [posting.capture, ...posting.mergedCaptures]));
  return isSameMovement(recorded, combined) ? undefined : pickMovement(recorded);
}

/** Merges `capture` and its own copies into `original`. */
export function stageMerge(batch: Batch, capture: ParsedCapture, original: ParsedCapture): void {
  for (const duplicate of [capture, ...listMergedCaptures(batch, capture)]) {
    const merged: ParsedCapture = {
      ...duplicate,
      state: 'merged',
      duplicateOfId: original.id,
      walletId: original.walletId ?? duplicate.walletId,
    };
    const recorded = findLiveTransaction(batch, original.transactionId);
    const posting = { ...preparePosting(batch, merged, { walletId: original.walletId }), mergedCaptures: [] };
    // Neither a copy of the same text nor a low-confidence reading may change what is posted.
    if (hasSameText(merged, original) || merged.confidence < AUTO_POST_CONFIDENCE) posting.transaction = undefined;
    stageCapture(batch, { ...merged, previousMovement: recorded && addToTransaction(batch, recorded, posting) });
  }
  rematchLivePayment(batch, original.transactionId);
}

/** Only a capture that creates a transaction counts toward the quota. */
export function consumesQuota(batch: Batch, capture: ParsedCapture, match: CaptureMatch | undefined): boolean {
  return createsTransaction(match) && !isQuotaExempt(batch.data, capture);
}

export function markPosted(batch: Batch, capture: ParsedCapture, match?: CaptureMatch): void {
  const countsTowardQuota = consumesQuota(batch, capture, match);
  stageCapture(batch, {
    ...capture,
    state: 'posted',
    countsTowardQuota,
    quotaMonth: countsTowardQuota ? batch.month : undefined,
  });
}

/** Adds to `batch` the changes that post one capture: as a new transaction, or as part of what `match` names. */
export function stagePosting(batch: Batch, posting: Posting, match: CaptureMatch | undefined): void {
  if (match?.kind === 'duplicate') return stageMerge(batch, posting.capture, match.capture);
  const { capture, transaction: stated } = posting;
  if (!stated) throw new CaptureError('missingWallet', capture.id);
  const { walletId } = stated;

  if (match?.kind === 'recorded' || match?.kind === 'counterpart') {
    const previousMovement = addToTransaction(batch, match.transaction, posting);
    markPosted(batch, { ...capture, walletId, transactionId: match.transaction.id, previousMovement }, match);
    return rematchLivePayment(batch, match.transaction.id);
  }
  addSupportingRecords(batch, posting);
  const transaction =
    match?.kind === 'refund'
      ? linkRefund(batch.data, billRefund(batch, stated, match.transaction), match.transaction)
      : assignTrip(batch.data, match?.transaction ?? stated, batch.now);
  stageTransaction(batch, addMatchedIds(transaction, posting.mergedCaptures));
  markPosted(batch, { ...capture, walletId, transactionId: transaction.id });
  rematchLivePayment(batch, transaction.direction === 'debit' ? transaction.id : transaction.refundOfId);
}
