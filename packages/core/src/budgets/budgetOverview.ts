import { isDateInRange, type DateRange, type LocalDate } from '@safi/core/calendar';
import { getExcludedAmount, getPayPeriod, getRangeTotals, type CategoryAmount } from '@safi/core/ledger';
import { listUnpaidBills, sumBillPayments, type Bill } from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';

import { listBudgetProgress, type BudgetProgress } from './budgetProgress';
import { countDaysInRange } from './periods';
import { getSafeToSpend, type SafeToSpend } from './safeToSpend';

export type CategoryProgress = BudgetProgress & { categoryId: string };

/** Amounts are in the ledger's currency. */
export interface BudgetOverview {
  period: DateRange;
  spentMinor: number;
  /** The spending that is excluded from the budget, and so from `spentMinor`. */
  excludedMinor: number;
  target: BudgetProgress | undefined;
  /** Highest `spentRatio` first. */
  categories: CategoryProgress[];
  categoryLimitTotalMinor: number;
  /** The categories with spending and no limit, largest first. */
  unlimitedCategories: CategoryAmount[];
  missingRateCount: number;
  /** Undefined unless `period` holds today. */
  current: CurrentPeriodFigures | undefined;
}

interface CurrentPeriodFigures {
  safeToSpend: SafeToSpend;
  /** The share of the period's days up to and including today. */
  elapsedRatio: number;
  /** The share of the target that even spending reaches by the end of today. */
  targetPaceRatio: number;
}

/** Bills count when they are paid and only the rest is spread evenly, so rent on day 1 is on pace. */
function getCurrentFigures(data: AccountData, today: LocalDate, bills: readonly Bill[]): CurrentPeriodFigures {
  const safeToSpend = getSafeToSpend(data, today, bills);
  const { period, targetMinor, unpaidBillsMinor } = safeToSpend;
  const elapsedRatio = countDaysInRange({ ...period, endDate: today }) / countDaysInRange(period);
  if (targetMinor === 0) return { safeToSpend, elapsedRatio, targetPaceRatio: elapsedRatio };

  const paidBillsMinor = sumBillPayments(data, period);
  const discretionaryMinor = Math.max(0, targetMinor - paidBillsMinor - unpaidBillsMinor);
  const targetPaceRatio = (paidBillsMinor + discretionaryMinor * elapsedRatio) / targetMinor;
  return { safeToSpend, elapsedRatio, targetPaceRatio };
}

export function getBudgetOverview(
  data: AccountData,
  today: LocalDate,
  period: DateRange = getPayPeriod(data, today),
): BudgetOverview {
  const { spentMinor, spentByCategory, missingRateCount } = getRangeTotals(data, period, 'budget');
  const budgets = listBudgetProgress(data, period);
  const categories = budgets
    .filter((budget): budget is CategoryProgress => budget.categoryId !== undefined)
    .sort((first, second) => second.spentRatio - first.spentRatio);
  const limitedIds = new Set(categories.map(({ categoryId }) => categoryId));
  const unlimitedCategories = [...spentByCategory]
    .map(([categoryId, amountMinor]) => ({ categoryId, amountMinor }))
    .filter(({ categoryId, amountMinor }) => amountMinor !== 0 && !limitedIds.has(categoryId))
    .sort((first, second) => second.amountMinor - first.amountMinor);

  return {
    period,
    spentMinor,
    excludedMinor: getExcludedAmount(data, period),
    target: budgets.find(({ categoryId }) => categoryId === undefined),
    categories,
    categoryLimitTotalMinor: sumBy(categories, ({ limitMinor }) => limitMinor),
    unlimitedCategories,
    missingRateCount,
    current: isDateInRange(today, period) ? getCurrentFigures(data, today, listUnpaidBills(data, period)) : undefined,
  };
}
