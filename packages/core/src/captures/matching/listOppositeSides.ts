import { DAY_MS, MINUTE_MS } from '../../calendar';
import { findWallet } from '../../ledger';
import type { Draft, Transaction } from '../../records';
import type { Batch } from '../batch/batch';
import { getHourKey, listTransactionAmounts } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import { namesWallet } from '../routing/walletIdentity';
import { getGapMs, hasEqualAmount, hasSameReference } from './match';
import { findSharedInstant, hasExactTime, isConfirmedMovement, isStatedRepayment, orderSides } from './transferSides';

export const PAIR_WINDOW_MS = 10 * MINUTE_MS;
/** A card repayment pairs within this window. Any other pair is only suggested. */
export const LATE_PAIR_WINDOW_MS = 3 * DAY_MS;
/** A payment to another bank's card can take a weekend and a holiday to clear. */
export const CLEARING_WINDOW_MS = 5 * DAY_MS;
const MAX_UNSTATED_FEE_RATIO = 0.02;

/** A side may already name the wallet of `otherSide`, as long as no capture of that wallet has confirmed it. */
function isOpenSide(batch: Batch, side: Draft<Transaction>, otherSide: Draft<Transaction>): boolean {
  const { counterpartWalletId, captureId, link, splits, installmentPlanId, isRefund, type, categoryId } = side;
  if (link || splits || installmentPlanId || isRefund || type === 'adjustment' || categoryId === 'salary') return false;
  if (counterpartWalletId === undefined) return true;
  return counterpartWalletId === otherSide.walletId && captureId !== undefined && !isConfirmedMovement(batch, side);
}

/** Two texts that name an account or share a reference can differ by an exchange, or by a fee within the debit. */
function hasCompatibleAmount(debit: Draft<Transaction>, credit: Draft<Transaction>): boolean {
  if (hasEqualAmount(debit, credit)) return true;
  if (![debit, credit].every(hasExactTime) || getGapMs(debit, credit) > PAIR_WINDOW_MS) return false;
  const namesAccount = debit.counterpartWalletId === credit.walletId || credit.counterpartWalletId === debit.walletId;
  if (!namesAccount && !hasSameReference(debit, credit)) return false;
  const feeMinor = debit.amountMinor - credit.amountMinor;
  return (
    debit.currency !== credit.currency || (feeMinor > 0 && feeMinor <= credit.amountMinor * MAX_UNSTATED_FEE_RATIO)
  );
}

function getMaxGapMs(batch: Batch, debit: Draft<Transaction>, credit: Draft<Transaction>): number {
  const card = isStatedRepayment(batch, credit) ? findWallet(batch.data, credit.walletId) : undefined;
  const isCardPaid =
    card && (isStatedRepayment(batch, debit) || namesWallet(debit.merchant, card, batch.data.profile.country));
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
      hasCompatibleAmount(debit, credit) &&
      getGapMs(debit, credit) <= getMaxGapMs(batch, debit, credit) &&
      isOpenSide(batch, debit, credit) &&
      isOpenSide(batch, credit, debit) &&
      findSharedInstant(batch.data, [debit, credit]) !== undefined
    );
  });
}
