import { HOUR_MS, type Instant } from '@safi/core/calendar';
import { getWalletAmount } from '@safi/core/ledger';
import { getLinkKey } from '@safi/core/plans';
import type { Capture, Draft, Transaction } from '@safi/core/records';

import { getNamePrefix } from '../names/compareNames';
import type { IndexKey } from './recordIndex';

/** Lists the captured transactions of one clock hour, whatever their amounts. */
export function getHourKey(instant: Instant): IndexKey {
  return `hour ${Math.floor(instant / HOUR_MS)}`;
}

export function getRefundKey(merchant: string | undefined): IndexKey {
  return `refund ${getNamePrefix(merchant)}`;
}

export function getLinkedRefundKey(purchaseId: string): IndexKey {
  return `refundOf ${purchaseId}`;
}

/** Lists the transactions that are linked to one rule, plan, circle or debt. */
export function getPlanKey(planId: string): IndexKey {
  return `plan ${planId}`;
}

export function getCreditKey(amountMinor: number): IndexKey {
  return `credit ${amountMinor}`;
}

export function getMergedCaptureKey(originalId: string): IndexKey {
  return `duplicateOf ${originalId}`;
}

export function getPurchaseKey(merchant: string | undefined): IndexKey {
  return `purchase ${getNamePrefix(merchant)}`;
}

export function getForeignPaymentKey(merchant: string | undefined): IndexKey {
  return `foreign ${getNamePrefix(merchant)}`;
}

export function listCaptureAmounts({ parsed }: Pick<Capture, 'parsed'>): number[] {
  return [parsed?.amountMinor, parsed?.billed?.amountMinor].filter((amountMinor) => amountMinor !== undefined);
}

export function listCaptureKeys(capture: Draft<Capture>): IndexKey[] {
  const keys: IndexKey[] = listCaptureAmounts(capture);
  if (capture.duplicateOfId) keys.push(getMergedCaptureKey(capture.duplicateOfId));
  return keys;
}

/** Returns every amount that a text or a statement row could state for `transaction`. */
export function listTransactionAmounts(transaction: Draft<Transaction>): number[] {
  const { amountMinor, billedMinor, counterpartAmountMinor, feeMinor } = transaction;
  const amounts = [amountMinor];
  if (billedMinor) amounts.push(billedMinor);
  if (counterpartAmountMinor) amounts.push(counterpartAmountMinor);
  if (feeMinor) amounts.push(feeMinor, (getWalletAmount(transaction) ?? 0) + feeMinor);
  return amounts;
}

export function listTransactionKeys(transaction: Draft<Transaction>): IndexKey[] {
  const keys: IndexKey[] = listTransactionAmounts(transaction);
  if (transaction.billedCurrency !== undefined) keys.push(getForeignPaymentKey(transaction.merchant));
  if (transaction.captureId) keys.push(getHourKey(transaction.occurredAt));
  if (transaction.link) keys.push(getLinkKey(transaction.link), getPlanKey(transaction.link.id));
  if (transaction.refundOfId) keys.push(getLinkedRefundKey(transaction.refundOfId));
  if (transaction.isRefund && transaction.merchant) keys.push(getRefundKey(transaction.merchant));
  if (transaction.direction === 'credit' && (transaction.isRefund || transaction.merchant))
    keys.push(...listTransactionAmounts(transaction).map(getCreditKey));
  if (transaction.direction === 'debit' && transaction.merchant) keys.push(getPurchaseKey(transaction.merchant));
  return keys;
}
