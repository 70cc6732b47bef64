import type { Instant } from '@safi/core/calendar';
import type { Draft, Transaction, Wallet } from '@safi/core/records';

import { getBalanceChange, isPostedGap, isInInterval, listWalletTransactions, type Interval } from '../balanceChanges';
import { getWalletAmount } from '../spending';
import type { BankText } from './bankText';
import { indexByTransaction, listBankTexts, MAX_TEXT_DISTANCE_MS, type BalanceData } from './walletTexts';

/** A change of the bank's balance that a text or a transaction explains. */
export interface BankMovement {
  occurredAt: Instant;
  /** Undefined while an exchange rate is missing. */
  changeMinor: number | undefined;
  /** A `waiting` text may be a copy or misread, and the bank may not have made a `scheduled` payment yet. */
  status: 'recorded' | 'waiting' | 'scheduled';
}

/** Unlike `getBalanceChange`, counts a purchase that was converted to installments in full. */
function getRecordedChange(transaction: Transaction, walletId: string): number | undefined {
  const isMainSide = transaction.walletId === walletId;
  const amountMinor = isMainSide ? getWalletAmount(transaction) : transaction.counterpartAmountMinor;
  if (amountMinor === undefined) return undefined;
  return getBalanceChange(transaction, walletId) - (transaction.installmentPlanId === undefined ? 0 : amountMinor);
}

/** The amount is the bank's. The direction is the transaction's, which a balance or the user may have corrected. */
function getTextChange(text: BankText, transaction: Transaction | undefined, walletId: string): number | undefined {
  const recordedMinor = transaction && getRecordedChange(transaction, walletId);
  if (text.changeMinor === undefined) return recordedMinor;
  return recordedMinor ? Math.sign(recordedMinor) * Math.abs(text.changeMinor) : text.changeMinor;
}

/**
 * Returns the movements of `wallet` in `interval`, oldest first, without posted gaps. A text counts at the bank's own
 * amount and time, whatever became of its transaction.
 */
export function listBankMovements(data: BalanceData, wallet: Draft<Wallet>, interval: Interval): BankMovement[] {
  const startAt = interval.startAt - MAX_TEXT_DISTANCE_MS;
  const endAt = interval.endAt + MAX_TEXT_DISTANCE_MS;
  const texts = listBankTexts(data, wallet, startAt, endAt);
  const firstTexts = indexByTransaction(texts);
  const transactions = listWalletTransactions(data, wallet.id, { startAt, endAt });
  const transactionById = new Map(transactions.map((transaction) => [transaction.id, transaction]));

  const restatedChanges = new Map<string, number>();

  /** A later text of one transaction restates the first, as a final charge or a release does its hold. */
  function getChange(text: BankText): number | undefined {
    const { changeMinor, capture } = text;
    const { transactionId = '', channel, parsed } = capture;
    const firstText = firstTexts.get(transactionId) ?? text;
    if (firstText === text) return getTextChange(text, transactionById.get(transactionId), wallet.id);
    if (channel === 'import') return 0;
    if (changeMinor === undefined || firstText.changeMinor === undefined) return undefined;
    const isOpposite = Math.sign(changeMinor) !== Math.sign(firstText.changeMinor);
    if (isOpposite && !parsed?.isHold) return changeMinor;
    const previousMinor = restatedChanges.get(transactionId);
    const totalMinor = isOpposite ? (previousMinor ?? 0) : changeMinor;
    restatedChanges.set(transactionId, totalMinor);
    return totalMinor - (previousMinor ?? firstText.changeMinor);
  }

  const textMovements = texts
    .map((text): BankMovement => ({
      occurredAt: text.occurredAt,
      changeMinor: getChange(text),
      status: text.capture.state === 'pending' ? 'waiting' : 'recorded',
    }))
    .filter(({ occurredAt }) => isInInterval(occurredAt, interval));
  const recordedMovements = transactions
    .filter(({ id, occurredAt }) => isInInterval(occurredAt, interval) && !firstTexts.has(id))
    .filter((transaction) => !isPostedGap(transaction))
    .map((transaction): BankMovement => ({
      occurredAt: transaction.occurredAt,
      changeMinor: getRecordedChange(transaction, wallet.id),
      status: transaction.link?.dueDate === undefined ? 'recorded' : 'scheduled',
    }));
  return [...textMovements, ...recordedMovements].sort((first, second) => first.occurredAt - second.occurredAt);
}
