import { findWallet } from '@safi/core/ledger';
import type { Draft, Transaction } from '@safi/core/records';

import { findLiveTransaction, listSourceCaptures, type Batch } from '../batch/batch';
import { getRangeAround } from '../batch/recordIndex';
import { getTransactionId, type ParsedCapture } from '../captureFields';
import { findTransferCounterpart } from '../matching/findTransferCounterpart';
import { CLEARING_WINDOW_MS } from '../matching/listOppositeSides';
import { hasEqualAmount } from '../matching/match';
import { joinTransactions } from './joinTransactions';
import { repostCapture, unpostCapture } from './unpostCapture';

/** A debit with the card's digits outranks one worded as a repayment, which outranks any other. */
function isWeakerDebit({ parsed }: ParsedCapture, repayment: Draft<Transaction>): boolean {
  if (parsed.direction !== 'debit' || parsed.counterpartLast4) return false;
  return !parsed.isCardRepayment || repayment.counterpartWalletId !== undefined;
}

/** Returns the capture that joined `pair`, if its debit is weaker and further from its credit than `repayment`. */
function findAssumedSide(
  batch: Batch,
  pair: Draft<Transaction>,
  repayment: Draft<Transaction>,
): ParsedCapture | undefined {
  const isSameCard = (repayment.counterpartWalletId ?? pair.counterpartWalletId) === pair.counterpartWalletId;
  if (pair.captureId === undefined || !isSameCard || !hasEqualAmount(pair, repayment)) return undefined;
  const sides = listSourceCaptures(batch, pair).filter(({ state }) => state === 'posted');
  const debit = sides.find((side) => isWeakerDebit(side, repayment));
  const credit = sides.find(({ parsed, walletId }) => parsed.isCardRepayment && walletId === pair.counterpartWalletId);
  if (sides.length !== 2 || !debit || !credit) return undefined;
  const isRepaymentNearer =
    Math.abs(repayment.occurredAt - credit.receivedAt) < Math.abs(debit.receivedAt - credit.receivedAt);
  return isRepaymentNearer ? sides[1] : undefined;
}

/**
 * A card's credit can pair with an equal debit days apart. Call this after posting `capture`: where that
 * is the stated repayment, it takes over the credit, and the other debit counts as its own text states.
 */
export function replaceAssumedRepayment(batch: Batch, capture: ParsedCapture): void {
  const { isCardRepayment, counterpartLast4 } = capture.parsed;
  if (capture.isMatchRejected || (!isCardRepayment && !counterpartLast4)) return;
  const repayment = findLiveTransaction(batch, getTransactionId(capture));
  if (repayment?.direction !== 'debit') return;
  if (!isCardRepayment && findWallet(batch.data, repayment.counterpartWalletId)?.type !== 'card') return;
  const assumedSide = batch.transactions
    .listByKeys([repayment.amountMinor], getRangeAround(repayment.occurredAt, CLEARING_WINDOW_MS))
    .map((pair) => findAssumedSide(batch, pair, repayment))
    .find((side) => side !== undefined);
  if (!assumedSide) return;

  unpostCapture(batch, assumedSide);
  const counterpart = findTransferCounterpart(batch, repayment);
  if (counterpart?.verdict === 'same') joinTransactions(batch, repayment, counterpart.transaction);
  repostCapture(batch, assumedSide);
}
