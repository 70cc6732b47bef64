import { isDateInRange, type LocalDate } from '@safi/core/calendar';
import {
  createExclusionTest,
  getExclusionKey,
  getLedgerAmount,
  getMovementKind,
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
import { createMatchedPartFinder, type SearchData } from './search';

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
  /** Returns the money that the matches moved without spending or earning it, in the ledger's currency. */
  getMovedAmount: () => number;
  /** Returns the category whose part of `transaction` the totals hold, or undefined when they hold all of it. */
  findCountedCategoryId: (transaction: Transaction) => string | undefined;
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

function sumFilteredTotals(parts: readonly FilteredTotals[]): FilteredTotals {
  return {
    spentMinor: sumBy(parts, ({ spentMinor }) => spentMinor),
    incomeMinor: sumBy(parts, ({ incomeMinor }) => incomeMinor),
    missingRateCount: sumBy(parts, ({ missingRateCount }) => missingRateCount),
  };
}

/** An adjustment and a converted purchase are neutral too, but move no money. */
function sumMovedAmounts(transactions: readonly Transaction[], ledgerCurrency: string): number {
  const movements = transactions
    .filter(({ type, installmentPlanId }) => type !== 'adjustment' && installmentPlanId === undefined)
    .filter((transaction) => getMovementKind(transaction) === 'neutral');
  return sumBy(movements, (movement) => getLedgerAmount(movement, ledgerCurrency) ?? 0);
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

  const findCountedCategoryId =
    filter.query && filter.categoryId === undefined
      ? createMatchedPartFinder(data, filter.query)
      : (): string | undefined => filter.categoryId;

  function sumMatches(matches: readonly Transaction[]): FilteredTotals {
    if (!filter.query) return calculateFilteredTotals(matches, filter, currency);
    return sumFilteredTotals(
      [...groupBy(matches, findCountedCategoryId)].map(([categoryId, group]) =>
        calculateFilteredTotals(group, { ...filter, categoryId }, currency),
      ),
    );
  }

  const getMatches = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
    predicates.reduce((matches, predicate) => matches.filter(predicate), records),
  );
  const filterByExclusion = memoizeByPartition((matches: readonly Transaction[], exclusionKey: string) => {
    const isExcluded = createExclusionTest(exclusionKey);
    if (filter.isExcludedFromBudget) return matches.filter(isExcluded);
    return filter.scope === 'budget' ? matches.filter((transaction) => !isExcluded(transaction)) : matches;
  });
  const getMonthTotals = memoizeByPartition(sumMatches);
  const getMonthExcludedAmount = memoizeByPartition((matches: readonly Transaction[], exclusionKey: string) => {
    const excludedMatches = matches.filter(createExclusionTest(exclusionKey));
    return sumMatches(excludedMatches).spentMinor;
  });
  const getMonthDays = memoizeByPartition((matches: readonly Transaction[]): TransactionDay[] =>
    [...groupBy(matches, ({ localDate }) => localDate)].map(([date, transactions]) => ({
      date,
      transactions,
      ...sumMatches(transactions),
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

  return (transactions) => {
    const partitions = range ? getPartitionsInRange({ transactions }, range) : transactions;
    const exclusionKey = getExclusionKey({ trips: data.trips, transactions });
    const months = partitions.map((partition) => filterByExclusion(getMatches(partition), exclusionKey));
    return {
      transactionCount: sumBy(months, (matches) => matches.length),
      listDays: (rowCount) => listDays(months, rowCount),
      listTransactions: () => months.flat(),
      getTotals: () => sumFilteredTotals(months.map((matches) => getMonthTotals(matches))),
      getMovedAmount: () => sumBy(months, (matches) => sumMovedAmounts(matches, currency)),
      findCountedCategoryId,
      getExcludedAmount: () => sumBy(months, (matches) => getMonthExcludedAmount(matches, exclusionKey)),
    };
  };
}
