import { isDateInRange, type LocalDate } from '@safi/core/calendar';
import {
  createExclusionTest,
  getExclusionKey,
  getPartitionsInRange,
  getTransactionEffect,
  sumTransactionEffects,
  type Totals,
} from '@safi/core/ledger';
import { groupBy, sumBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type AccountData,
  type MonthPartition,
  type MonthPartitions,
  type Transaction,
} from '@safi/core/records';

import { createFilterPredicates, type TransactionFilter } from './filter';
import type { SearchData } from './search';

export type FilteredTotals = Omit<Totals, 'spentByCategory'>;

export interface TransactionDay extends FilteredTotals {
  date: LocalDate;
  /** Newest first. */
  transactions: Transaction[];
}

export interface FilterResult {
  transactionCount: number;
  /** Returns the newest whole days that hold at least `rowCount` transactions, or every day. */
  listDays: (rowCount: number) => TransactionDay[];
  /** Newest first. */
  listTransactions: () => Transaction[];
  /** Visits every match, so on a long history it costs more than the rows do. */
  getTotals: () => FilteredTotals;
  /** Returns the part of the totals' `spentMinor` that is excluded from the budget. */
  getExcludedAmount: () => number;
}

/** Sums the parts of `transactions` that belong to the category and the wallet of `filter`. */
export function calculateFilteredTotals(
  transactions: readonly Transaction[],
  { categoryId, walletId }: TransactionFilter,
  ledgerCurrency: string,
): FilteredTotals {
  // The counterpart wallet of a movement does not pay its fee.
  const walletTransactions =
    walletId === undefined ? transactions : transactions.filter((transaction) => transaction.walletId === walletId);
  if (categoryId === undefined) return sumTransactionEffects(walletTransactions, ledgerCurrency);

  const totals = { spentMinor: 0, incomeMinor: 0, missingRateCount: 0 };
  for (const transaction of walletTransactions) {
    const { spending, incomeMinor, isRateMissing } = getTransactionEffect(transaction, ledgerCurrency);
    for (const part of spending) if (part.categoryId === categoryId) totals.spentMinor += part.amountMinor;
    if (transaction.categoryId === categoryId) totals.incomeMinor += incomeMinor;
    if (isRateMissing) totals.missingRateCount += 1;
  }
  return totals;
}

/** Returns a function that applies `filter`. It caches per month, so after an edit it filters one month again. */
export function createTransactionSelector(
  data: SearchData & Pick<AccountData, 'trips'>,
  filter: TransactionFilter,
): (transactions: MonthPartitions<Transaction>) => FilterResult {
  const { range } = filter;
  const { currency } = data.ledger;
  const predicates = createFilterPredicates(data, filter);
  if (range) predicates.push(({ localDate }) => isDateInRange(localDate, range));

  const getMatches = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
    predicates.reduce((matches, predicate) => matches.filter(predicate), records),
  );
  const filterByExclusion = memoizeByPartition((matches: readonly Transaction[], exclusionKey: string) => {
    const isExcluded = createExclusionTest(exclusionKey);
    if (filter.isExcludedFromBudget) return matches.filter(isExcluded);
    return filter.scope === 'budget' ? matches.filter((transaction) => !isExcluded(transaction)) : matches;
  });
  const getMonthTotals = memoizeByPartition((matches: readonly Transaction[]) =>
    calculateFilteredTotals(matches, filter, currency),
  );
  const getMonthExcludedAmount = memoizeByPartition((matches: readonly Transaction[], exclusionKey: string) => {
    const excludedMatches = matches.filter(createExclusionTest(exclusionKey));
    return calculateFilteredTotals(excludedMatches, filter, currency).spentMinor;
  });
  const getMonthDays = memoizeByPartition((matches: readonly Transaction[]): TransactionDay[] =>
    [...groupBy(matches, ({ localDate }) => localDate)].map(([date, transactions]) => ({
      date,
      transactions,
      ...calculateFilteredTotals(transactions, filter, currency),
    })),
  );

  function listDays(months: (readonly Transaction[])[], rowCount: number): TransactionDay[] {
    const days: TransactionDay[] = [];
    let listedCount = 0;
    for (const matches of months) {
      for (const day of getMonthDays(matches)) {
        days.push(day);
        listedCount += day.transactions.length;
        if (listedCount >= rowCount) return days;
      }
    }
    return days;
  }

  function getTotals(months: (readonly Transaction[])[]): FilteredTotals {
    const monthTotals = months.map((matches) => getMonthTotals(matches));
    return {
      spentMinor: sumBy(monthTotals, ({ spentMinor }) => spentMinor),
      incomeMinor: sumBy(monthTotals, ({ incomeMinor }) => incomeMinor),
      missingRateCount: sumBy(monthTotals, ({ missingRateCount }) => missingRateCount),
    };
  }

  return (transactions) => {
    const partitions = range ? getPartitionsInRange({ transactions }, range) : transactions;
    const exclusionKey = getExclusionKey({ trips: data.trips, transactions });
    const months = partitions.map((partition) => filterByExclusion(getMatches(partition), exclusionKey));
    return {
      transactionCount: sumBy(months, (matches) => matches.length),
      listDays: (rowCount) => listDays(months, rowCount),
      listTransactions: () => months.flat(),
      getTotals: () => getTotals(months),
      getExcludedAmount: () => sumBy(months, (matches) => getMonthExcludedAmount(matches, exclusionKey)),
    };
  };
}
