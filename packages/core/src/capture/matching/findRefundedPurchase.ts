import { DAY_MS, MINUTE_MS } from '@safi/core/calendar';
import { isOwnMovement } from '@safi/core/ledger';
import { sumBy } from '@safi/core/primitives';
import type { Draft, Transaction } from '@safi/core/records';

import type { Batch } from '../batch/batch';
import { getLinkedRefundKey, getPurchaseKey, getSideKey } from '../batch/indexKeys';
import type { IndexKey } from '../batch/recordIndex';
import { areNamesSimilar, hasNameConflict, includesName } from '../names/compareNames';
import { getGapMs, hasEqualAmount, hasSameReference, type TransactionMatch } from './match';
import { isConfirmedMovement } from './transferSides';

export const REFUND_WINDOW_MS = 120 * DAY_MS;
/** A bank returns a failed withdrawal or transfer within this window. */
const REVERSAL_WINDOW_MS = 21 * DAY_MS;
/** The text of an instant reversal can arrive before that of its purchase. */
export const REORDER_TOLERANCE_MS = 10 * MINUTE_MS;

/** How many of a shop's latest purchases a refund can return. */
const MAX_CANDIDATE_COUNT = 12;

/** Returns the transactions with one of `keys` in the period in which `purchase` can be refunded. */
export function listLaterRefunds(
  batch: Batch,
  { occurredAt }: Draft<Transaction>,
  keys: readonly IndexKey[],
): Draft<Transaction>[] {
  const range = { startAt: occurredAt - REORDER_TOLERANCE_MS, endAt: occurredAt + REFUND_WINDOW_MS };
  return batch.transactions.listNearest(keys, occurredAt, range, MAX_CANDIDATE_COUNT);
}

function getAmountIn(transaction: Draft<Transaction>, currency: string): number {
  if (transaction.currency === currency) return transaction.amountMinor;
  return transaction.billedCurrency === currency ? (transaction.billedMinor ?? 0) : 0;
}

/** A typed refund, or one that matches `purchase` better, has precedence whichever was posted first. */
function hasPrecedence(other: Draft<Transaction>, refund: Draft<Transaction>, purchase: Draft<Transaction>): boolean {
  if (other.captureId === undefined) return true;
  const costDifference = getRefundMatchCost(other, purchase) - getRefundMatchCost(refund, purchase);
  return costDifference === 0 ? other.id < refund.id : costDifference < 0;
}

/** True when `refund` fits in what the refunds with precedence leave of `purchase`. */
export function fitsUnrefundedAmount(batch: Batch, refund: Draft<Transaction>, purchase: Draft<Transaction>): boolean {
  const otherRefunds = listLaterRefunds(batch, purchase, [getLinkedRefundKey(purchase.id)]).filter(
    (other) => other.id !== refund.id && hasPrecedence(other, refund, purchase),
  );
  const refundedMinor = sumBy(otherRefunds, (otherRefund) => getAmountIn(otherRefund, refund.currency));
  return refundedMinor + refund.amountMinor <= getAmountIn(purchase, refund.currency);
}

/** Withdrawals and transfers have round amounts, so an equal amount alone does not make a shop's refund their reversal. */
function canReverseOwnMovement(batch: Batch, refund: Draft<Transaction>, movement: Draft<Transaction>): boolean {
  if (hasSameReference(refund, movement) || areNamesSimilar(refund.merchant, movement.merchant)) return true;
  const windowMs = refund.merchant === undefined ? REVERSAL_WINDOW_MS : REORDER_TOLERANCE_MS;
  return getGapMs(refund, movement) <= windowMs && !isConfirmedMovement(batch, movement);
}

export function canRefund(batch: Batch, credit: Draft<Transaction>, purchase: Draft<Transaction>): boolean {
  if (purchase.direction !== 'debit' || purchase.type === 'adjustment') return false;
  if (purchase.occurredAt > credit.occurredAt + REORDER_TOLERANCE_MS) return false;
  if (!credit.isRefund) {
    // Income that is not worded as a refund must repeat both the amount and the merchant of a purchase.
    const isSameMerchant =
      includesName(credit.merchant, purchase.merchant) || includesName(purchase.merchant, credit.merchant);
    return purchase.type === 'expense' && isSameMerchant && hasEqualAmount(credit, purchase);
  }
  if (isOwnMovement(purchase) && !canReverseOwnMovement(batch, credit, purchase)) return false;
  if (areNamesSimilar(credit.merchant, purchase.merchant)) return true;
  return (
    credit.walletId === purchase.walletId &&
    hasEqualAmount(credit, purchase) &&
    !hasNameConflict(credit.merchant, purchase.merchant)
  );
}

/** Orders by reference, then name, then wallet, then amount, then time. */
export function getRefundMatchCost(credit: Draft<Transaction>, purchase: Draft<Transaction>): number {
  const referenceCost = credit.reference !== undefined && credit.reference === purchase.reference ? 0 : 8;
  const nameCost = areNamesSimilar(credit.merchant, purchase.merchant) ? 0 : 4;
  const walletCost = credit.walletId === purchase.walletId ? 0 : 2;
  const amountCost = hasEqualAmount(credit, purchase) ? 0 : 1;
  return referenceCost + nameCost + walletCost + amountCost + getGapMs(credit, purchase) / REFUND_WINDOW_MS;
}

/** Returns the payment that `credit` returns in whole or in part, from the ledger or from `pendingPurchases`. */
export function findRefundedPurchase(
  batch: Batch,
  credit: Draft<Transaction>,
  pendingPurchases: readonly Draft<Transaction>[] = [],
): TransactionMatch | undefined {
  if (credit.direction !== 'credit' || credit.categoryId === 'salary' || credit.type === 'topup') return undefined;
  const range = { startAt: credit.occurredAt - REFUND_WINDOW_MS, endAt: credit.occurredAt + REORDER_TOLERANCE_MS };
  const amountKey = getSideKey('debit', credit.amountMinor);
  const keys = credit.isRefund ? [amountKey, getPurchaseKey(credit.merchant)] : [amountKey];
  const purchases = batch.transactions.listNearest(keys, credit.occurredAt, range, MAX_CANDIDATE_COUNT);
  const best = [...purchases, ...pendingPurchases]
    .filter((purchase) => canRefund(batch, credit, purchase))
    .map((purchase) => ({ purchase, cost: getRefundMatchCost(credit, purchase) }))
    .sort((first, second) => first.cost - second.cost || (first.purchase.id < second.purchase.id ? -1 : 1))
    .find(({ purchase }) => fitsUnrefundedAmount(batch, credit, purchase));
  return best && { kind: 'refund', verdict: 'same', transaction: best.purchase };
}
