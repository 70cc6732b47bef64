import { addDays, DAY_MS, type DateRange } from '@safi/core/calendar';
import { getMovementKind, getPartitionsInRange, getTransactionsInRange } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import { memoizeByPartition, type AccountData, type MonthPartition, type Transaction } from '@safi/core/records';
import { getMerchantKey } from '@safi/core/reference';

import { isNormalMerchant } from './normalMerchants';
import { getUnrefundedAmount } from './refunds';

const DOUBLE_CHARGE_WINDOW_MS = DAY_MS;
/** 24 hours reach back two dates across a day that daylight saving shortens. */
const LOOKBACK_DAY_COUNT = 2;

type TransactionData = Pick<AccountData, 'transactions' | 'normalMerchants'>;

export interface DoubleCharge {
  original: Transaction;
  duplicate: Transaction;
}

export const groupByAmount = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  groupBy(records, ({ amountMinor }) => amountMinor),
);

/** False when either charge is a statement row, which has a date and no time. */
export function hasChargeTimes({ original, duplicate }: DoubleCharge): boolean {
  return original.source !== 'import' && duplicate.source !== 'import';
}

/** Of two transactions at one instant, the one with the greater id is the earlier, as in a partition. */
function occursWithinWindow({ original, duplicate }: DoubleCharge): boolean {
  if (!hasChargeTimes({ original, duplicate }) && original.localDate !== duplicate.localDate) return false;
  const gapMs = duplicate.occurredAt - original.occurredAt;
  return gapMs === 0 ? original.id > duplicate.id : gapMs > 0 && gapMs <= DOUBLE_CHARGE_WINDOW_MS;
}

/** Returns undefined for a transaction that is not a payment to a named merchant. */
export function getChargeKey(transaction: Transaction): string | undefined {
  const merchantKey = getMerchantKey(transaction.merchant ?? '');
  if (merchantKey === '' || getMovementKind(transaction) !== 'spending') return undefined;
  return `${transaction.currency} ${merchantKey}`;
}

/**
 * Returns the pair in which `duplicate` repeats the merchant and amount of a charge from the 24 hours before it.
 * Charges with no time must have the same date.
 * A pair is left out once it is dismissed, its merchant is marked as normal or either charge is refunded,
 * and when both settle a plan or rule.
 */
export function findDoubleCharge(data: TransactionData, duplicate: Transaction): DoubleCharge | undefined {
  if (duplicate.isDoubleChargeDismissed || isNormalMerchant(data, duplicate.merchant)) return undefined;
  const range = { startDate: addDays(duplicate.localDate, -LOOKBACK_DAY_COUNT), endDate: duplicate.localDate };
  const original = getPartitionsInRange(data, range)
    .flatMap((partition) => groupByAmount(partition).get(duplicate.amountMinor) ?? [])
    .filter((candidate) => occursWithinWindow({ original: candidate, duplicate }))
    .filter((candidate) => getChargeKey(candidate) !== undefined && getChargeKey(candidate) === getChargeKey(duplicate))
    .find((candidate) => !(candidate.link && duplicate.link) && getUnrefundedAmount(data, candidate) > 0);
  return original && getUnrefundedAmount(data, duplicate) > 0 ? { original, duplicate } : undefined;
}

/** Returns the pairs whose `duplicate` is in `range`, newest first. */
export function listDoubleCharges(data: TransactionData, range: DateRange): DoubleCharge[] {
  const candidates = getTransactionsInRange(data, {
    ...range,
    startDate: addDays(range.startDate, -LOOKBACK_DAY_COUNT),
  });
  const candidatesByAmount = groupBy(candidates, ({ amountMinor }) => amountMinor);
  // The oldest transaction of each amount repeats nothing, which spares most of the searches.
  return candidates
    .filter(
      (candidate) =>
        candidate.localDate >= range.startDate && candidatesByAmount.get(candidate.amountMinor)?.at(-1) !== candidate,
    )
    .flatMap((candidate) => findDoubleCharge(data, candidate) ?? []);
}
