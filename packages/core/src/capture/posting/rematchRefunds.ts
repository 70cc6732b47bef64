import { getMovementKind, isOwnMovement } from '@safi/core/ledger';
import type { Draft, Transaction } from '@safi/core/records';

import { findLiveTransaction, stageTransaction, type Batch } from '../batch/batch';
import { getCreditKey, getLinkedRefundKey, getRefundKey, listTransactionAmounts } from '../batch/indexKeys';
import { isParsedCapture } from '../captureFields';
import {
  canRefund,
  findRefundedPurchase,
  fitsUnrefundedAmount,
  getRefundMatchCost,
  listLaterRefunds,
} from '../matching/findRefundedPurchase';
import { isSameMovement, linkRefund, rebuildTransaction } from './combineTransactions';
import { preparePosting } from './preparePosting';
import { billRefund } from './stageBilledAmount';

/** Returns what the capture of `credit` states before any match, or undefined when matching must not change `credit`. */
function findStatedCredit(batch: Batch, credit: Draft<Transaction>): Draft<Transaction> | undefined {
  const capture = batch.captures.findById(credit.captureId);
  if (!isParsedCapture(capture) || (capture.isMatchRejected && credit.refundOfId === undefined)) return undefined;
  const isPlainIncome = getMovementKind(credit) === 'income' && !credit.link && !credit.splits;
  return credit.isRefund || isPlainIncome ? preparePosting(batch, capture).transaction : undefined;
}

/** Resets the fields that `credit` took from its payment to those of `stated`. */
function unlinkRefund(batch: Batch, credit: Draft<Transaction>, stated: Draft<Transaction>): Draft<Transaction> {
  if (credit.refundOfId === undefined) return credit;
  return rebuildTransaction(batch.data, {
    ...credit,
    type: stated.type,
    categoryId: stated.categoryId,
    isRefund: stated.isRefund,
    isOwnTransfer: stated.isOwnTransfer,
    counterpartWalletId: stated.counterpartWalletId,
    counterpartAmountMinor: undefined,
    refundOfId: undefined,
    splits: undefined,
    isExcludedFromBudget: undefined,
  });
}

function needsRematch(batch: Batch, credit: Draft<Transaction>, payment: Draft<Transaction>): boolean {
  if (credit.refundOfId !== payment.id) {
    const linked = findLiveTransaction(batch, credit.refundOfId);
    const isWorse = linked !== undefined && getRefundMatchCost(credit, payment) > getRefundMatchCost(credit, linked);
    return !isWorse && canRefund(batch, credit, payment);
  }
  if (payment.deleted || isOwnMovement(payment) || isOwnMovement(credit)) return true;
  // Names are not compared again, since the user may have set the link or renamed the merchant.
  return !fitsUnrefundedAmount(batch, credit, payment);
}

/** Returns the version of `credit` that the change to `payment` calls for, or undefined when it has no effect. */
function rematchCredit(
  batch: Batch,
  credit: Draft<Transaction>,
  payment: Draft<Transaction>,
): Draft<Transaction> | undefined {
  if (!needsRematch(batch, credit, payment)) return undefined;
  const stated = findStatedCredit(batch, credit);
  if (!stated) return undefined;

  const unlinked = unlinkRefund(batch, credit, stated);
  const purchase = findRefundedPurchase(batch, unlinked)?.transaction;
  if (credit.refundOfId !== payment.id && purchase?.id !== payment.id) return undefined;
  const rematched = purchase ? linkRefund(batch.data, billRefund(batch, unlinked, purchase), purchase) : unlinked;
  if (isSameMovement(credit, rematched)) return undefined;

  const { categoryId } = credit;
  const isCategoryEdited = categoryId !== (batch.transactions.findById(credit.refundOfId) ?? stated).categoryId;
  return isCategoryEdited && credit.isRefund && rematched.isRefund ? { ...rematched, categoryId } : rematched;
}

/**
 * Call this after creating, changing or deleting `paymentId`. It links the captured credits that return it and
 * unlinks those that no longer do, so that totals do not depend on the order of posting and undoing.
 */
export function rematchRefunds(batch: Batch, paymentId: string): void {
  const payment = batch.transactions.findById(paymentId);
  if (!payment) return;
  const keys = [
    getLinkedRefundKey(payment.id),
    getRefundKey(payment.merchant),
    ...listTransactionAmounts(payment).map(getCreditKey),
  ];
  const affectedPaymentIds = new Set<string | undefined>();
  for (const credit of listLaterRefunds(batch, payment, keys)) {
    const rematched = rematchCredit(batch, credit, payment);
    if (!rematched) continue;
    stageTransaction(batch, rematched);
    affectedPaymentIds.add(credit.refundOfId).add(rematched.refundOfId);
  }
  // A payment that lost a refund can take another, and one that gained a refund can lose a weaker match.
  for (const id of affectedPaymentIds) rematchLivePayment(batch, id);
}

/** Skips a payment that the user deleted, whose links must hold when it is restored. */
export function rematchLivePayment(batch: Batch, paymentId: string | undefined): void {
  const payment = findLiveTransaction(batch, paymentId);
  if (payment) rematchRefunds(batch, payment.id);
}
