import { convertOnDate } from '@safi/core/ledger';
import type { AccountData, Draft, Transaction } from '@safi/core/records';

import type { Batch } from '../batch/batch';
import { getCapturedSideKey, getSideKey, listTransactionAmounts } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import { getOppositeDirection } from '../captureFields';
import { getGapMs, hasEqualAmount, hasSameReference } from './match';
import {
  CLEARING_WINDOW_MS,
  getStatedCounterpartId,
  hasExactTime,
  INSTANT_WINDOW_MS,
  isConfirmedMovement,
  namesOtherAccount,
  orderSides,
} from './transferSides';

const MAX_UNSTATED_FEE_RATIO = 0.02;
/** The stored rate can be months old, or the official one of a country with a parallel market. */
const MAX_RATE_FACTOR = 2;

/** A bill that was found from texts can take an unnamed debit just before its credit arrives. */
function hasFirmLink(
  { recurringRules }: AccountData,
  side: Draft<Transaction>,
  otherSide: Draft<Transaction>,
): boolean {
  const { link } = side;
  if (!link) return false;
  const waitsForBank = recurringRules.some((rule) => rule.id === link.id && rule.waitsForBank);
  return !waitsForBank || side.counterpartWalletId !== undefined || getGapMs(side, otherSide) > INSTANT_WINDOW_MS;
}

/** A side may already name the wallet of `otherSide`, as long as no capture of that wallet has confirmed it. */
function isOpenSide(batch: Batch, side: Draft<Transaction>, otherSide: Draft<Transaction>): boolean {
  const { captureId, splits, installmentPlanId, isRefund, type, categoryId } = side;
  if (splits || installmentPlanId || isRefund || type === 'adjustment' || categoryId === 'salary') return false;
  if (hasFirmLink(batch.data, side, otherSide) || isConfirmedMovement(batch, side)) return false;
  const counterpartId = getStatedCounterpartId(side);
  return counterpartId === undefined || (counterpartId === otherSide.walletId && captureId !== undefined);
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
  if (![debit, credit].every(hasExactTime) || getGapMs(debit, credit) > INSTANT_WINDOW_MS) return false;
  if (!namesOtherAccount(debit, credit) && !hasSameReference(debit, credit)) return false;
  if (debit.currency !== credit.currency) return isPlausibleExchange(data, debit, credit);
  const feeMinor = debit.amountMinor - credit.amountMinor;
  return feeMinor > 0 && feeMinor <= credit.amountMinor * MAX_UNSTATED_FEE_RATIO;
}

/** Returns the nearest transactions with an opposite side, joined transfers included. */
export function listSideCandidates(
  { transactions }: Pick<Batch, 'transactions'>,
  stated: Draft<Transaction>,
): Draft<Transaction>[] {
  const { occurredAt } = stated;
  const direction = getOppositeDirection(stated.direction);
  const keys = listTransactionAmounts(stated).map((amountMinor) => getSideKey(direction, amountMinor));
  const equalSides = transactions.listNearest(keys, occurredAt, getRangeAround(occurredAt, CLEARING_WINDOW_MS));
  if (!hasExactTime(stated)) return equalSides;
  const instantRange = getRangeAround(occurredAt, INSTANT_WINDOW_MS);
  const instantSides = transactions.listNearest([getCapturedSideKey(direction)], occurredAt, instantRange);
  return [...new Set([...equalSides, ...instantSides])];
}

/** Returns the transactions in other wallets whose direction, amount and time fit the other side of `stated`. */
export function listOppositeSides(
  batch: Batch,
  stated: Draft<Transaction>,
  candidates = listSideCandidates(batch, stated),
): Draft<Transaction>[] {
  return candidates.filter((candidate) => {
    if (candidate.direction === stated.direction || candidate.walletId === stated.walletId) return false;
    const [debit, credit] = orderSides(stated, candidate);
    return (
      getGapMs(debit, credit) <= CLEARING_WINDOW_MS &&
      hasCompatibleAmount(batch.data, debit, credit) &&
      isOpenSide(batch, debit, credit) &&
      isOpenSide(batch, credit, debit)
    );
  });
}
