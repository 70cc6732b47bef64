import type { Instant } from '@safi/core/calendar';
import { findWallet } from '@safi/core/ledger';
import type { Draft, Transaction, Wallet } from '@safi/core/records';

import {
  addChanges,
  findLiveTransaction,
  listSourceCaptures,
  stageCapture,
  stageTransaction,
  type Batch,
} from '../batch/batch';
import { getSideKey, getUnstatedSideKey, getWalletKey } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import { isParsedCapture, type ParsedCapture } from '../captureFields';
import { findHold } from '../matching/findHold';
import { CLEARING_WINDOW_MS } from '../matching/transferSides';
import { rematchTransaction } from '../posting/postCapture';
import { preparePosting } from '../posting/preparePosting';
import { rematchRefunds } from '../posting/rematchRefunds';
import {
  findBalanceStep,
  hasCapture,
  isBalanced,
  isExplained,
  listBalanceSteps,
  listUnbilledTexts,
  MAX_STEP_MS,
  type BalanceStep,
} from './balanceSteps';
import {
  contradictsFormat,
  findReversedCapture,
  findTaughtDirection,
  planDirectionAnswer,
  reverseDirection,
} from './directions';
import { inferCounterpart } from './inferCounterpart';
import { reviseBilledAmount } from './reviseBilledAmount';

/** On each side of a new text. */
const REVISED_TEXT_COUNT = 3;

/** True for a transaction that consists of its own text, which the user has not corrected, split or linked. */
function isAsStated(batch: Batch, transaction: Draft<Transaction>, capture: ParsedCapture): boolean {
  const { captureId, direction, amountMinor, link, splits, installmentPlanId } = transaction;
  if (captureId !== capture.id || link || splits || installmentPlanId) return false;
  const isAlone = listSourceCaptures(batch, transaction).every(
    ({ id, state }) => id === capture.id || state === 'merged',
  );
  return isAlone && direction === capture.parsed.direction && amountMinor === capture.parsed.amountMinor;
}

/** Returns false where the capture must keep its direction. */
function stageReversal(batch: Batch, capture: ParsedCapture): boolean {
  const posted = findLiveTransaction(batch, capture.transactionId);
  const stated = preparePosting(batch, capture).transaction;
  // A final charge moves the balance only by its difference from the hold.
  if (posted ? !isAsStated(batch, posted, capture) : stated && findHold(batch, capture, stated)) return false;
  const reversed = reverseDirection(capture);
  stageCapture(batch, reversed);
  const restated = posted && preparePosting(batch, reversed).transaction;
  if (!posted || !restated) return true;
  stageTransaction(batch, { ...posted, ...restated, note: posted.note, refundOfId: undefined });
  rematchTransaction(batch, posted.id);
  rematchRefunds(batch, posted.id);
  return true;
}

/** A missing text can make a gap look like a misread direction. Once it arrives, the parser's sure reading holds again. */
function isReversalDisproved(batch: Batch, wallet: Wallet, capture: ParsedCapture): boolean {
  const { isReversed, isDirectionUnsure, direction } = capture.parsed;
  if (!isReversed || isDirectionUnsure) return false;
  const step = findBalanceStep(batch, wallet, reverseDirection(capture));
  if (!step || findReversedCapture(step)?.id === capture.id) return false;
  return isBalanced(step) || findTaughtDirection(batch.data, capture) !== direction;
}

function learnDirections(batch: Batch, { texts }: BalanceStep): void {
  for (const { capture } of texts) {
    if (!isParsedCapture(capture)) continue;
    const { isDirectionUnsure, isReversed } = capture.parsed;
    if (isDirectionUnsure || isReversed || contradictsFormat(batch.data, capture))
      addChanges(batch, planDirectionAnswer(batch.data, capture));
  }
}

function reviseCounterpart(batch: Batch, side: Draft<Transaction>): void {
  const { transaction } = inferCounterpart(batch, side);
  if (transaction.counterpartWalletId !== side.counterpartWalletId) stageTransaction(batch, transaction);
}

/** Returns the sides in other wallets that the gap can complete, and those that were inferred to be in this one. */
function listOpenSides(batch: Batch, { wallet, startAt, endAt, gapMinor }: BalanceStep): Draft<Transaction>[] {
  const keys = [getSideKey(gapMinor < 0 ? 'credit' : 'debit', Math.abs(gapMinor)), getUnstatedSideKey(wallet.id)];
  const range = {
    startAt: Math.max(startAt, endAt - MAX_STEP_MS) - CLEARING_WINDOW_MS,
    endAt: endAt + CLEARING_WINDOW_MS,
  };
  return batch.transactions.listNearest(keys, endAt, range).filter(({ walletId }) => walletId !== wallet.id);
}

function reconcileStep(batch: Batch, step: BalanceStep): void {
  for (const side of listOpenSides(batch, step)) reviseCounterpart(batch, side);
  if (isExplained(batch, step)) return learnDirections(batch, step);
  for (const { capture } of listUnbilledTexts(step)) if (isParsedCapture(capture)) reviseBilledAmount(batch, capture);
  const misread = findReversedCapture(step);
  if (misread && stageReversal(batch, misread))
    addChanges(batch, planDirectionAnswer(batch.data, reverseDirection(misread)));
}

/**
 * Draws the conclusions of the steps that a text or transaction at `instant` is part of or starts. It revises what an
 * earlier, incomplete step concluded, so that the result does not depend on the order of filing.
 */
export function reconcileWallet(
  batch: Batch,
  walletId: string | undefined,
  instant: Instant,
  captureId?: string,
): void {
  const wallet = findWallet(batch.data, walletId);
  if (!wallet) return;
  const neighbours = batch.texts.listNearest(
    [getWalletKey(wallet.id)],
    instant,
    getRangeAround(instant, MAX_STEP_MS),
    REVISED_TEXT_COUNT,
  );
  for (const capture of neighbours.filter(isParsedCapture))
    if (isReversalDisproved(batch, wallet, capture)) stageReversal(batch, capture);

  const steps = listBalanceSteps(batch, wallet, instant);
  const isAffected = (step: BalanceStep): boolean =>
    (step.startAt <= instant && step.endAt >= instant) ||
    (captureId !== undefined && (step.startText?.capture.id === captureId || hasCapture(step, captureId)));
  for (const step of steps.filter(isAffected)) reconcileStep(batch, step);
}
