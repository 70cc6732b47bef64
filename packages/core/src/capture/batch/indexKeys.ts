import { getWalletAmount } from '@safi/core/ledger';
import { getLinkKey } from '@safi/core/plans';
import type { Capture, Direction, Draft, Transaction } from '@safi/core/records';

import { getOppositeDirection, getStatedBalance } from '../captureFields';
import { getNamePrefix } from '../names/compareNames';
import type { IndexKey } from './recordIndex';

export const PENDING_KEY: IndexKey = 'pending';

/** Lists the debits or the credits of one amount. A movement between own wallets is both. */
export function getSideKey(direction: Direction, amountMinor: number): IndexKey {
  return `${direction} ${amountMinor}`;
}

/** Lists the captured debits or credits, whatever their amounts. */
export function getCapturedSideKey(direction: Direction): IndexKey {
  return `captured ${direction}`;
}

/** Lists the transactions of one amount that no text created. */
export function getEnteredKey(amountMinor: number): IndexKey {
  return `entered ${amountMinor}`;
}

/** Lists the transactions that move the wallet and that no text of it created. */
export function getUnstatedSideKey(walletId: string): IndexKey {
  return `unstated ${walletId}`;
}

/** Lists the texts of one wallet, or the pending ones that have none. */
export function getWalletKey(walletId: string | undefined): IndexKey {
  return `wallet ${walletId ?? ''}`;
}

export function getHoldKey(walletId: string): IndexKey {
  return `hold ${walletId}`;
}

export function getUnbilledKey(walletId: string, currency: string): IndexKey {
  return `unbilled ${walletId} ${currency}`;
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
  return `returnable ${amountMinor}`;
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

/** The keys of `batch.captures`: a pending capture by its side, and a merged one by its original. */
export function listCaptureKeys(capture: Draft<Capture>): IndexKey[] {
  const { state, parsed, duplicateOfId } = capture;
  if (duplicateOfId) return [getMergedCaptureKey(duplicateOfId)];
  if (state !== 'pending' || !parsed) return [];
  return listCaptureAmounts(capture).map((amountMinor) => getSideKey(parsed.direction, amountMinor));
}

/** Two reports of one payment share its amount. The narrower keys find them among many equal amounts. */
export function listPaymentKeys(capture: Draft<Capture>): IndexKey[] {
  const keys: IndexKey[] = listCaptureAmounts(capture);
  const { amountMinor, reference, merchant } = capture.parsed ?? {};
  for (const detail of [reference, getStatedBalance(capture)?.amountMinor, merchant])
    if (amountMinor !== undefined && detail !== undefined) keys.push(`${amountMinor} ${detail}`);
  return keys;
}

/** The keys of `batch.texts`. */
export function listTextKeys(capture: Draft<Capture>): IndexKey[] {
  const { channel, state, walletId, parsed, isSenderUnconfirmed } = capture;
  if (channel === 'import') return [];
  const keys = listPaymentKeys(capture);
  if (state === 'discarded' || isSenderUnconfirmed) return keys;
  if (state === 'pending') keys.push(PENDING_KEY);
  if (walletId !== undefined || state === 'pending') keys.push(getWalletKey(walletId));
  if (!parsed || walletId === undefined || state === 'merged') return keys;
  if (!parsed.billed) keys.push(getUnbilledKey(walletId, parsed.currency));
  if (parsed.isHold && parsed.direction === 'debit') keys.push(getHoldKey(walletId));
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
  const { direction, walletId, counterpartWalletId } = transaction;
  const amounts = listTransactionAmounts(transaction);
  const keys = amounts.map((amountMinor) => getSideKey(direction, amountMinor));
  if (counterpartWalletId !== undefined) {
    const oppositeKeys = amounts.map((amountMinor) => getSideKey(getOppositeDirection(direction), amountMinor));
    keys.push(...oppositeKeys, getUnstatedSideKey(counterpartWalletId));
  }
  if (transaction.captureId === undefined || transaction.source === 'import')
    keys.push(...amounts.map(getEnteredKey), getUnstatedSideKey(walletId));
  keys.push(...amounts);
  if (transaction.billedCurrency !== undefined) keys.push(getForeignPaymentKey(transaction.merchant));
  if (transaction.captureId) keys.push(getCapturedSideKey(direction));
  if (transaction.link) keys.push(getLinkKey(transaction.link), getPlanKey(transaction.link.id));
  if (transaction.refundOfId) keys.push(getLinkedRefundKey(transaction.refundOfId));
  if (transaction.isRefund && transaction.merchant) keys.push(getRefundKey(transaction.merchant));
  if (transaction.direction === 'credit' && (transaction.isRefund || transaction.merchant))
    keys.push(...amounts.map(getCreditKey));
  if (transaction.direction === 'debit' && transaction.merchant) keys.push(getPurchaseKey(transaction.merchant));
  return keys;
}
