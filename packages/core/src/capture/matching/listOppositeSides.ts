import { DAY_MS, MINUTE_MS } from '@safi/core/calendar';
import { convertOnDate } from '@safi/core/ledger';
import type { AccountData, Draft, Transaction } from '@safi/core/records';

import type { Batch } from '../batch/batch';
import { getHourKey, listTransactionAmounts } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import { getGapMs, hasEqualAmount, hasSameReference } from './match';
import { namesOtherWallet } from './namesOtherWallet';
import { findSharedInstant, hasExactTime, isConfirmedMovement, isStatedRepayment, orderSides } from './transferSides';

export const PAIR_WINDOW_MS = 10 * MINUTE_MS;
/** A card repayment pairs within this window. Any other pair is only suggested. */
const LATE_PAIR_WINDOW_MS = 3 * DAY_MS;
/** A payment to another bank's card can take a weekend and a holiday to clear. */
export const CLEARING_WINDOW_MS = 5 * DAY_MS;
const MAX_UNSTATED_FEE_RATIO = 0.02;
/** The stored rate can be months old, or the official one of a country with a parallel market. */
const MAX_RATE_FACTOR = 2;

/** A side may already name the wallet of `otherSide`, as long as no capture of that wallet has confirmed it. */
function isOpenSide(batch: Batch, side: Draft<Transaction>, otherSide: Draft<Transaction>): boolean {
  const { counterpartWalletId, captureId, link, splits, installmentPlanId, isRefund, type, categoryId } = side;
  if (link || splits || installmentPlanId || isRefund || type === 'adjustment' || categoryId === 'salary') return false;
  if (counterpartWalletId === undefined) return true;
  return counterpartWalletId === otherSide.walletId && captureId !== undefined && !isConfirmedMovement(batch, side);
}

/** True when each side is in its wallet's currency, and the amounts agree with the rate where one is known. */
function isPlausibleExchange(data: AccountData, debit: Draft<Transaction>, credit: Draft<Transaction>): boolean {
  if (debit.billedCurrency !== undefined || credit.billedCurrency !== undefined) return false;
  const expectedMinor = convertOnDate(data, debit, credit.currency, debit.localDate) ?? credit.amountMinor;
  return Math.max(expectedMinor, credit.amountMinor) <= Math.min(expectedMinor, credit.amountMinor) * MAX_RATE_FACTOR;
}

/** Two texts that name an account or share a reference can differ by an exchange, or by a fee within the debit. */
function hasCompatibleAmount(data: AccountData, debit: Draft<Transaction>, credit: Draft<Transaction>): boolean {
  if (hasEqualAmount(debit, credit)) return true;
  if (![debit, credit].every(hasExactTime) || getGapMs(debit, credit) > PAIR_WINDOW_MS) return false;
  const namesAccount = debit.counterpartWalletId === credit.walletId || credit.counterpartWalletId === debit.walletId;
  if (!namesAccount && !hasSameReference(debit, credit)) return false;
  if (debit.currency !== credit.currency) return isPlausibleExchange(data, debit, credit);
  const feeMinor = debit.amountMinor - credit.amountMinor;
  return feeMinor > 0 && feeMinor <= credit.amountMinor * MAX_UNSTATED_FEE_RATIO;
}

function getMaxGapMs(batch: Batch, debit: Draft<Transaction>, credit: Draft<Transaction>): number {
  const isCardPaid =
    isStatedRepayment(batch, credit) &&
    (isStatedRepayment(batch, debit) || namesOtherWallet(batch.data, debit, credit));
  return isCardPaid ? CLEARING_WINDOW_MS : LATE_PAIR_WINDOW_MS;
}

function listPostedCandidates({ transactions }: Batch, stated: Draft<Transaction>): Draft<Transaction>[] {
  const equalSides = transactions.listByKeys(
    listTransactionAmounts(stated),
    getRangeAround(stated.occurredAt, CLEARING_WINDOW_MS),
  );
  if (!hasExactTime(stated)) return equalSides;
  const range = getRangeAround(stated.occurredAt, PAIR_WINDOW_MS);
  const simultaneousSides = transactions.listByKeys([getHourKey(range.startAt), getHourKey(range.endAt)], range);
  return [...new Set([...equalSides, ...simultaneousSides])];
}

/** Returns the transactions in other wallets whose direction, amount and time fit the other side of `stated`. */
export function listOppositeSides(
  batch: Batch,
  stated: Draft<Transaction>,
  candidates = listPostedCandidates(batch, stated),
): Draft<Transaction>[] {
  return candidates.filter((candidate) => {
    if (candidate.direction === stated.direction || candidate.walletId === stated.walletId) return false;
    const [debit, credit] = orderSides(stated, candidate);
    return (
      hasCompatibleAmount(batch.data, debit, credit) &&
      getGapMs(debit, credit) <= getMaxGapMs(batch, debit, credit) &&
      isOpenSide(batch, debit, credit) &&
      isOpenSide(batch, credit, debit) &&
      findSharedInstant(batch.data, [debit, credit]) !== undefined
    );
  });
}
