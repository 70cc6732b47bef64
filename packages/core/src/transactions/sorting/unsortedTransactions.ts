import { addDays, isDateInRange, type DateRange } from '@safi/core/calendar';
import { findCategoryRule } from '@safi/core/capture';
import { getLedgerAmount, getMovementKind, getPartitionsInRange, getRangeTotals, isPostedGap } from '@safi/core/ledger';
import { sumBy } from '@safi/core/primitives';
import { memoizeByPartition, type AccountData, type MonthPartition, type Transaction } from '@safi/core/records';

import { canChangeTransaction } from '../editing/planUpdateTransaction';

const MAX_UNSORTED_RATIO = 0.15;
const RECENT_DAY_COUNT = 90;

interface UnsortedShare {
  amountMinor: number;
  /** The part of all spending in the range, from 0 to 1. */
  ratio: number;
}

const listUncategorized = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  records.filter(
    (transaction) =>
      transaction.categoryId === 'other' &&
      transaction.splits === undefined &&
      ['spending', 'refund'].includes(getMovementKind(transaction)) &&
      !isPostedGap(transaction),
  ),
);

/** Returns the user's payments and refunds in Other, newest first, except those of a payee that they keep in Other. */
export function listUnsortedTransactions(data: AccountData, range: DateRange): Transaction[] {
  return getPartitionsInRange(data, range)
    .flatMap((partition) => listUncategorized(partition))
    .filter(
      (transaction) =>
        isDateInRange(transaction.localDate, range) &&
        canChangeTransaction(data, transaction) &&
        findCategoryRule(data, transaction)?.categoryId !== 'other',
    );
}

/** Returns payments less refunds in the ledger's currency, without fees. An amount that has no rate counts as 0. */
export function sumNetSpending({ ledger }: AccountData, transactions: readonly Transaction[]): number {
  return sumBy(
    transactions,
    (transaction) =>
      (transaction.direction === 'debit' ? 1 : -1) * (getLedgerAmount(transaction, ledger.currency) ?? 0),
  );
}

export function getUnsortedShare(data: AccountData, range: DateRange): UnsortedShare {
  const amountMinor = sumNetSpending(data, listUnsortedTransactions(data, range));
  if (amountMinor <= 0) return { amountMinor: 0, ratio: 0 };
  return { amountMinor, ratio: amountMinor / Math.max(amountMinor, getRangeTotals(data, range).spentMinor) };
}

/** Returns the share of Other where it passes 15%: in `period`, or else in the 90 days that end with it. */
export function findSortOffer(data: AccountData, period: DateRange): UnsortedShare | undefined {
  const recentRange = { startDate: addDays(period.endDate, -RECENT_DAY_COUNT), endDate: period.endDate };
  return [period, recentRange]
    .map((range) => getUnsortedShare(data, range))
    .find(({ ratio }) => ratio > MAX_UNSORTED_RATIO);
}
