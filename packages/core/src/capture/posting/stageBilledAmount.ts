import { planRate } from '@safi/core/ledger';
import { calculateRate, scaleAmount } from '@safi/core/money';
import type { AccountData, Draft, RecordChange, Transaction } from '@safi/core/records';

import { addChanges, createBatch, listChanges, stageTransaction, type Batch } from '../batch/batch';
import { getLinkedRefundKey } from '../batch/indexKeys';
import { isParsedCapture } from '../captureFields';
import { listLaterRefunds } from '../matching/findRefundedPurchase';
import { rebuildTransaction } from './combineTransactions';
import { preparePosting } from './preparePosting';

/** Stores the rate that the billed amount of `payment` implies. */
export function stageBilledRate(batch: Batch, payment: Draft<Transaction>): void {
  const { currency: asset, billedCurrency: currency, billedMinor, localDate: date } = payment;
  if (currency === undefined || !billedMinor) return;
  const price = calculateRate(payment, { amountMinor: billedMinor, currency });
  const source = payment.isBilledByUser ? 'user' : 'alert';
  addChanges(batch, [planRate(batch.data.ledger.id, { asset, currency, price, date, source })]);
}

/** Bills a foreign refund at the rate of its purchase, unless the bank or the user gave its amount. */
export function billRefund(batch: Batch, refund: Draft<Transaction>, purchase: Draft<Transaction>): Draft<Transaction> {
  if (refund.currency !== purchase.currency || refund.isBilledByUser) return refund;
  if (refund.billedCurrency === undefined && refund.currency === batch.data.ledger.currency) return refund;
  const capture = batch.captures.findById(refund.captureId);
  if (isParsedCapture(capture) && preparePosting(batch, capture).parsed.billed) return refund;
  const { billedCurrency, billedMinor, amountMinor, fxRate, fxCurrency } = purchase;
  if (billedCurrency !== refund.billedCurrency) return refund;
  const refundedMinor = billedMinor && scaleAmount(billedMinor, refund.amountMinor, amountMinor);
  return rebuildTransaction(batch.data, { ...refund, billedMinor: refundedMinor, fxRate, fxCurrency });
}

/** Stores the rate of `payment` and passes it on to its refunds. */
function propagateBilledAmount(batch: Batch, payment: Draft<Transaction>): void {
  stageBilledRate(batch, payment);
  for (const refund of listLaterRefunds(batch, payment, [getLinkedRefundKey(payment.id)])) {
    const billed = billRefund(batch, refund, payment);
    if (billed.billedMinor !== refund.billedMinor) stageTransaction(batch, billed);
  }
}

export function stageBilledAmount(batch: Batch, payment: Draft<Transaction>, billedMinor: number): void {
  const billed = rebuildTransaction(batch.data, { ...payment, billedMinor, fxRate: undefined });
  stageTransaction(batch, billed);
  propagateBilledAmount(batch, billed);
}

/** Returns what follows from a billed amount that the user typed: its rate, and the amounts of its refunds. */
export function planBilledRate(data: AccountData, payment: Draft<Transaction>): RecordChange[] {
  const batch = createBatch(data, payment.occurredAt);
  propagateBilledAmount(batch, payment);
  return listChanges(batch);
}
