import type { Instant } from '@safi/core/calendar';
import { planActiveDay } from '@safi/core/ledger';
import type { AccountData, Capture, Draft, RecordChange, Transaction } from '@safi/core/records';

import { applyAnswers, planCaptureAnswers } from '../answers/captureAnswers';
import {
  addChanges,
  createBatch,
  findLiveTransaction,
  findPendingCapture,
  hasRemainingQuota,
  listChanges,
  listEqualPendingCaptures,
  stageTransaction,
  type Batch,
} from '../batch/batch';
import { compareArrival, isWaitingCapture, type ParsedCapture } from '../captureFields';
import { learnFromEdits } from '../learning/planLearnCorrection';
import type { CaptureMatch } from '../matching/match';
import type { MatchResult } from '../matching/matchCapture';
import { CLEARING_WINDOW_MS } from '../matching/transferSides';
import { findShareRepayment } from '../occurrences/shareRepayments';
import type { Posting } from '../posting/preparePosting';
import { applyEdits, type CaptureEdits } from '../posting/captureEdits';
import { CaptureError } from '../posting/captureError';
import { evaluateCapture } from '../posting/evaluateCapture';
import { postAndReconcile } from '../posting/processCaptures';
import { consumesQuota } from '../posting/stagePosting';
import { listWaitingCaptures } from './waitingCaptures';

/** The user's labels outrank those of a matched transaction. */
function applyLabels(batch: Batch, transaction: Draft<Transaction>, edits: CaptureEdits): void {
  const { merchant = transaction.merchant, categoryId = transaction.categoryId, note = transaction.note } = edits;
  if (merchant === transaction.merchant && categoryId === transaction.categoryId && note === transaction.note) return;
  stageTransaction(batch, { ...transaction, merchant, categoryId, note });
}

/** Posts the waiting other side, and the waiting statement row or text, of the same transaction. The nearest wins. */
function postRelatedCaptures(batch: Batch, capture: ParsedCapture, transactionId: string): void {
  const getGapMs = ({ receivedAt }: ParsedCapture): number => Math.abs(receivedAt - capture.receivedAt);
  const relatedCaptures = listEqualPendingCaptures(batch, capture, CLEARING_WINDOW_MS);
  for (const related of relatedCaptures.sort((first, second) => getGapMs(first) - getGapMs(second))) {
    const { posting, match, isFromUnknownSender } = evaluateCapture(batch, related);
    const isSameMovement = match?.kind === 'counterpart' || match?.kind === 'recorded';
    if (isSameMovement && match.transaction.id === transactionId && !isFromUnknownSender)
      postAndReconcile(batch, { posting, match });
  }
}

function selectMatch({ match, suggestion }: MatchResult, { matchDecision }: CaptureEdits): CaptureMatch | undefined {
  if (matchDecision === 'reject') return undefined;
  return matchDecision === 'confirm' ? (suggestion ?? match) : match;
}

/** Friends send equal shares at the same time, so a text that is rejected as a double can still be a certain share. */
function findCertainShare(batch: Batch, { transaction }: Posting): CaptureMatch | undefined {
  const match = transaction && findShareRepayment(batch, transaction);
  return match?.verdict === 'same' ? match : undefined;
}

function acceptCapture(batch: Batch, capture: ParsedCapture, edits: CaptureEdits): void {
  const evaluation = evaluateCapture(batch, capture, edits);
  const match = selectMatch(evaluation, edits) ?? findCertainShare(batch, evaluation.posting);
  if (consumesQuota(batch, capture, match) && !hasRemainingQuota(batch))
    throw new CaptureError('overLimit', capture.id);
  addChanges(batch, planCaptureAnswers(batch, evaluation, edits));
  postAndReconcile(batch, { posting: evaluation.posting, match });

  const pendingOriginal =
    match?.kind === 'duplicate' && match.verdict === 'same' && findPendingCapture(batch, match.capture.id);
  if (pendingOriginal) return acceptCapture(batch, pendingOriginal, edits);
  const transaction = findLiveTransaction(batch, batch.captures.findById(capture.id)?.transactionId);
  if (!transaction) return;
  applyLabels(batch, transaction, edits);
  if (edits.matchDecision !== 'reject') postRelatedCaptures(batch, capture, transaction.id);
}

function acceptWaitingCapture(batch: Batch, captureId: string, edits: CaptureEdits): void {
  const stored = batch.captures.findById(captureId);
  if (!stored || stored.deleted || !isWaitingCapture(stored)) return;
  const parsed = stored.parsed ?? applyEdits(undefined, edits);
  if (!parsed) throw new CaptureError('missingAmount', captureId);

  const capture = { ...stored, parsed, isMatchRejected: edits.matchDecision === 'reject' || stored.isMatchRejected };
  learnFromEdits(batch, capture, edits);
  acceptCapture(batch, capture, edits);
}

/** Gives one answer to several captures. Those that the quota or a missing wallet refuses keep waiting, unless all do. */
export function planAcceptCaptures(
  data: AccountData,
  captureIds: readonly string[],
  now: Instant,
  edits: CaptureEdits = {},
): RecordChange[] {
  const batch = createBatch(data, now);
  let refusal: CaptureError | undefined;
  for (const captureId of captureIds) {
    try {
      acceptWaitingCapture(batch, captureId, edits);
    } catch (error) {
      if (!(error instanceof CaptureError)) throw error;
      refusal ??= error;
    }
  }
  applyAnswers(batch);
  if (batch.changedCaptures.size > 0) return [...listChanges(batch), ...planActiveDay(data, now)];
  if (refusal) throw refusal;
  return [];
}

/**
 * Posts one waiting capture and learns a merchant rule from `edits`. Returns no change when it no longer waits.
 * Throws a `CaptureError` when it lacks an amount, a wallet or remaining quota.
 */
export function planAcceptCapture(
  data: AccountData,
  captureId: string,
  now: Instant,
  edits: CaptureEdits = {},
): RecordChange[] {
  return planAcceptCaptures(data, [captureId], now, edits);
}

/** Posts each of `captures` that is confident, oldest first, while quota remains. Returns how many it posted. */
export function postConfidentCaptures(batch: Batch, captures: readonly Draft<Capture>[]): number {
  let postedCount = 0;
  for (const { id } of [...captures].sort(compareArrival)) {
    const capture = findPendingCapture(batch, id);
    if (!capture) continue;
    const { posting, match, isConfident, isOverLimit } = evaluateCapture(batch, capture);
    if (isConfident && !isOverLimit) {
      postAndReconcile(batch, { posting, match });
      postedCount += 1;
    }
  }
  return postedCount;
}

/** "Add all that look right". */
export function planAcceptAll(data: AccountData, now: Instant): RecordChange[] {
  const batch = createBatch(data, now);
  if (postConfidentCaptures(batch, listWaitingCaptures(data)) > 0) addChanges(batch, planActiveDay(data, now));
  return listChanges(batch);
}
