import { DAY_MS } from '@safi/core/calendar';
import { getWalletAmount } from '@safi/core/ledger';
import type { Draft, Transaction } from '@safi/core/records';

import { getStatedAt, listSourceCaptures, type Batch } from '../batch/batch';
import { getHoldKey, getLinkedRefundKey, getPurchaseKey, getSideKey } from '../batch/indexKeys';
import { isParsedCapture, type ParsedCapture } from '../captureFields';
import { areNamesSimilar, hasNameConflict } from '../names/compareNames';
import { listLaterRefunds, REORDER_TOLERANCE_MS } from './findRefundedPurchase';
import { getGapMs, hasEqualAmount, selectBestMatch, type TransactionMatch, type Verdict } from './match';

/** Card networks let a hotel or a car hire keep a hold for this long. */
const HOLD_WINDOW_MS = 31 * DAY_MS;
/** Beyond this factor the charge may be another purchase from the same business. */
const MAX_AMOUNT_FACTOR = 2;

function isHoldCapture({ parsed }: ParsedCapture): boolean {
  return parsed.isHold === true && parsed.direction === 'debit';
}

/** True while `transaction` has only the text of a hold. */
export function isOpenHold(batch: Batch, transaction: Draft<Transaction>): boolean {
  const captures = listSourceCaptures(batch, transaction).filter(({ state }) => state === 'posted');
  return captures.length > 0 && captures.every(isHoldCapture);
}

function isReleased(batch: Batch, hold: Draft<Transaction>): boolean {
  return listLaterRefunds(batch, hold, [getLinkedRefundKey(hold.id), getSideKey('credit', hold.amountMinor)]).some(
    (credit) =>
      credit.isRefund &&
      (credit.refundOfId ?? hold.id) === hold.id &&
      hasEqualAmount(credit, hold) &&
      !hasNameConflict(credit.merchant, hold.merchant),
  );
}

function compareCharge(batch: Batch, hold: Draft<Transaction>, charge: Draft<Transaction>): Verdict {
  if (charge.type !== 'expense' || charge.walletId !== hold.walletId || isReleased(batch, hold)) return 'separate';
  const isSameMerchant = areNamesSimilar(hold.merchant, charge.merchant);
  if (!isSameMerchant && hasNameConflict(hold.merchant, charge.merchant)) return 'separate';
  if (hasEqualAmount(hold, charge)) return 'same';
  if (!isSameMerchant) return 'separate';
  const amounts = [hold, charge].map((side) =>
    hold.currency === charge.currency ? side.amountMinor : (getWalletAmount(side) ?? 0),
  );
  return Math.max(...amounts) <= Math.min(...amounts) * MAX_AMOUNT_FACTOR ? 'same' : 'ask';
}

function buildMatch(verdict: Verdict, transaction: Draft<Transaction>): TransactionMatch | undefined {
  return verdict === 'separate' ? undefined : { kind: 'recorded', verdict, transaction };
}

/** A charge replaces the latest hold before it, so `hold` takes it from an earlier one. */
function matchCharge(batch: Batch, hold: Draft<Transaction>, charge: Draft<Transaction>): TransactionMatch | undefined {
  if (charge.captureId === undefined || isOpenHold(batch, charge)) return undefined;
  const match = buildMatch(compareCharge(batch, hold, charge), charge);
  const captures = listSourceCaptures(batch, charge).filter(({ state }) => state === 'posted');
  const otherHold = captures.find(isHoldCapture);
  if (!otherHold) return match;
  const canDisplace =
    match?.verdict === 'same' &&
    captures.length === 2 &&
    getStatedAt(batch, otherHold) < hold.occurredAt &&
    hold.occurredAt <= charge.occurredAt;
  return canDisplace ? { ...match, displacedCapture: captures[1] } : undefined;
}

function listChargeMatches(batch: Batch, hold: Draft<Transaction>): (TransactionMatch | undefined)[] {
  const { occurredAt } = hold;
  const keys = [getPurchaseKey(hold.merchant), getSideKey('debit', hold.amountMinor)];
  return batch.transactions
    .listNearest(keys, occurredAt, { startAt: occurredAt - REORDER_TOLERANCE_MS, endAt: occurredAt + HOLD_WINDOW_MS })
    .map((charge) => matchCharge(batch, hold, charge));
}

/** A refund of the held amount releases a hold that its charge has replaced, unless it can return that charge. */
function isLateRelease({ parsed }: ParsedCapture, hold: ParsedCapture, charge: Draft<Transaction>): boolean {
  return (
    parsed.amountMinor === hold.parsed.amountMinor &&
    !hasNameConflict(parsed.merchant, hold.parsed.merchant) &&
    (parsed.isHold === true || parsed.amountMinor !== charge.amountMinor)
  );
}

function listHoldMatches(
  batch: Batch,
  capture: ParsedCapture,
  stated: Draft<Transaction>,
): (TransactionMatch | undefined)[] {
  const { occurredAt } = stated;
  const range = { startAt: occurredAt - HOLD_WINDOW_MS, endAt: occurredAt + REORDER_TOLERANCE_MS };
  const holds = batch.texts.listNearest([getHoldKey(stated.walletId)], occurredAt, range).filter(isParsedCapture);
  return holds.map((hold) => {
    const transaction = batch.transactions.findById(hold.transactionId);
    if (!transaction || transaction.deleted) return undefined;
    const isOpen = isOpenHold(batch, transaction);
    if (!stated.isRefund)
      return isOpen ? buildMatch(compareCharge(batch, transaction, stated), transaction) : undefined;
    return !isOpen && isLateRelease(capture, hold, transaction) ? buildMatch('same', transaction) : undefined;
  });
}

/** Returns the transaction that `capture` shares with a hold, its final charge or its late release. */
export function findHold(
  batch: Batch,
  capture: ParsedCapture,
  stated: Draft<Transaction>,
): TransactionMatch | undefined {
  const matches = isHoldCapture(capture) ? listChargeMatches(batch, stated) : listHoldMatches(batch, capture, stated);
  return selectBestMatch(matches, (transaction) => getGapMs(stated, transaction));
}

/** Returns the posted charge that replaces `hold`, a posted transaction. */
export function findFinalCharge(batch: Batch, hold: Draft<Transaction>): TransactionMatch | undefined {
  return selectBestMatch(isOpenHold(batch, hold) ? listChargeMatches(batch, hold) : [], (charge) =>
    getGapMs(hold, charge),
  );
}
