import { getMonth, isDateInRange, type DateRange, type LocalDate } from '@safi/core/calendar';
import { memoizeByPartition, type AccountData, type MonthPartition, type Transaction } from '@safi/core/records';

import { createExclusionTest, getExclusionKey } from './budgetExclusion';
import { getTransactionEffect } from './spending';

/** In the ledger's currency. */
export interface Totals {
  spentMinor: number;
  incomeMinor: number;
  spentByCategory: Map<string, number>;
  /** The count of transactions with an amount that is left out for lack of an exchange rate. */
  missingRateCount: number;
}

/** `budget` leaves out the transactions and trips that the user excluded from budgets. */
export type TotalsScope = 'all' | 'budget';

type LedgerTransactions = Pick<AccountData, 'ledger' | 'transactions' | 'trips'>;

function createTotals(): Totals {
  return { spentMinor: 0, incomeMinor: 0, spentByCategory: new Map(), missingRateCount: 0 };
}

function addSpending(totals: Totals, categoryId: string, amountMinor: number): void {
  totals.spentMinor += amountMinor;
  totals.spentByCategory.set(categoryId, (totals.spentByCategory.get(categoryId) ?? 0) + amountMinor);
}

export function calculateTotals(transactions: readonly Transaction[], ledgerCurrency: string): Totals {
  const totals = createTotals();
  for (const transaction of transactions) {
    const { spending, incomeMinor, isRateMissing } = getTransactionEffect(transaction, ledgerCurrency);
    for (const { categoryId, amountMinor } of spending) addSpending(totals, categoryId, amountMinor);
    totals.incomeMinor += incomeMinor;
    if (isRateMissing) totals.missingRateCount += 1;
  }
  return totals;
}

const getPartitionTotals = memoizeByPartition(
  (
    { records }: MonthPartition<Transaction>,
    currency: string,
    scope: TotalsScope,
    exclusionKey: string,
    startDate: LocalDate,
    endDate: LocalDate,
  ) => {
    const range = { startDate, endDate };
    const isExcluded = createExclusionTest(exclusionKey);
    const transactions = records.filter(
      (transaction) => isDateInRange(transaction.localDate, range) && (scope === 'all' || !isExcluded(transaction)),
    );
    return calculateTotals(transactions, currency);
  },
);

export function getPartitionsInRange(
  data: Pick<AccountData, 'transactions'>,
  range: DateRange,
): MonthPartition<Transaction>[] {
  const startMonth = getMonth(range.startDate);
  const endMonth = getMonth(range.endDate);
  return data.transactions.filter(({ month }) => month >= startMonth && month <= endMonth);
}

/** Newest first. */
export function getTransactionsInRange(data: Pick<AccountData, 'transactions'>, range: DateRange): Transaction[] {
  const edgeMonths = [getMonth(range.startDate), getMonth(range.endDate)];
  const months = getPartitionsInRange(data, range).map(({ month, records }) =>
    edgeMonths.includes(month) ? records.filter(({ localDate }) => isDateInRange(localDate, range)) : records,
  );
  return months.flat();
}

export function sumTotals(parts: readonly Totals[]): Totals {
  const totals = createTotals();
  for (const part of parts) {
    part.spentByCategory.forEach((amountMinor, categoryId) => addSpending(totals, categoryId, amountMinor));
    totals.incomeMinor += part.incomeMinor;
    totals.missingRateCount += part.missingRateCount;
  }
  return totals;
}

export function getRangeTotals(data: LedgerTransactions, range: DateRange, scope: TotalsScope = 'all'): Totals {
  const exclusionKey = scope === 'budget' ? getExclusionKey(data) : '';
  return sumTotals(
    getPartitionsInRange(data, range).map((partition) => {
      // Clipping the range to the month gives every range that covers the month the same cache key.
      const startDate = getMonth(range.startDate) === partition.month ? range.startDate : `${partition.month}-01`;
      const endDate = getMonth(range.endDate) === partition.month ? range.endDate : `${partition.month}-31`;
      return getPartitionTotals(partition, data.ledger.currency, scope, exclusionKey, startDate, endDate);
    }),
  );
}

/** Returns the spending in `range` that the `budget` scope leaves out. */
export function getExcludedAmount(data: LedgerTransactions, range: DateRange): number {
  return getRangeTotals(data, range).spentMinor - getRangeTotals(data, range, 'budget').spentMinor;
}
