import { findFirstTransactionDate } from '@safi/core/budgets';
import { addDays, countDaysInRange, type DateRange, type LocalDate } from '@safi/core/calendar';
import { getPayMonth, getRangeTotals, type Totals } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import { createTransactionSelector } from '@safi/core/transactions';

export interface CashFlow {
  range: DateRange;
  incomeMinor: number;
  spentMinor: number;
  /** Negative when spending exceeds income. */
  netMinor: number;
}

export interface CumulativePoint {
  date: LocalDate;
  spentMinor: number;
}

export interface CategoryChange {
  categoryId: string;
  amountMinor: number;
  previousMinor: number;
  changeMinor: number;
}

export function createCashFlow(range: DateRange, { incomeMinor, spentMinor }: Totals): CashFlow {
  return { range, incomeMinor, spentMinor, netMinor: incomeMinor - spentMinor };
}

export function getCashFlow(data: AccountData, range: DateRange): CashFlow {
  return createCashFlow(range, getRangeTotals(data, range));
}

/** Returns up to `count` months that end with that of `date`, without those before the first transaction. */
export function listRecordedPeriods(data: AccountData, date: LocalDate, count: number): DateRange[] {
  const firstDate = findFirstTransactionDate(data) ?? date;
  return Array.from({ length: count }, (_, index) => getPayMonth(data, date, index + 1 - count)).filter(
    ({ endDate }) => endDate >= firstDate,
  );
}

/** Returns the spending from the start of `range` to each of its days. */
export function listCumulativeSpending(data: AccountData, range: DateRange): CumulativePoint[] {
  const days = createTransactionSelector(data, { range })(data.transactions).listDays(Infinity);
  const spentByDate = new Map(days.map(({ date, spentMinor }) => [date, spentMinor]));
  let spentMinor = 0;
  return Array.from({ length: countDaysInRange(range) }, (_, index) => {
    const date = addDays(range.startDate, index);
    spentMinor += spentByDate.get(date) ?? 0;
    return { date, spentMinor };
  });
}

/** Largest change first, whether a rise or a fall. */
export function listCategoryChanges(totals: Totals, previousTotals: Totals): CategoryChange[] {
  return [...new Set([...totals.spentByCategory.keys(), ...previousTotals.spentByCategory.keys()])]
    .map((categoryId) => {
      const amountMinor = totals.spentByCategory.get(categoryId) ?? 0;
      const previousMinor = previousTotals.spentByCategory.get(categoryId) ?? 0;
      return { categoryId, amountMinor, previousMinor, changeMinor: amountMinor - previousMinor };
    })
    .filter(({ changeMinor }) => changeMinor !== 0)
    .sort((first, second) => Math.abs(second.changeMinor) - Math.abs(first.changeMinor));
}
