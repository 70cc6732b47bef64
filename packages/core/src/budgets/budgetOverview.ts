import { isDateInRange, type DateRange, type LocalDate } from '@safi/core/calendar';
import { previewWaitingTexts } from '@safi/core/capture';
import { getExcludedAmount, getPayPeriod, getRangeTotals, type CategoryAmount } from '@safi/core/ledger';
import { listUnpaidBills } from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';

import { listBudgetProgress, type BudgetProgress } from './budgetProgress';
import { getPace, type Pace } from './pace';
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

interface CurrentPeriodFigures extends Pace {
  safeToSpend: SafeToSpend;
  /** The share of the target that spending, waiting texts and unpaid bills take together. */
  committedRatio: number;
}

function getCurrentFigures(data: AccountData, today: LocalDate, limits: CategoryProgress[]): CurrentPeriodFigures {
  const preview = previewWaitingTexts(data, today);
  const bills = listUnpaidBills(preview, getPayPeriod(data, today), today);
  const safeToSpend = getSafeToSpend(data, today, bills, preview);
  const { hasTarget, targetMinor, availableMinor } = safeToSpend;
  const committedRatio = hasTarget ? 1 - availableMinor / targetMinor : 0;
  return { safeToSpend, committedRatio, ...getPace(preview, safeToSpend, bills, limits) };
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
    current: isDateInRange(today, period) ? getCurrentFigures(data, today, categories) : undefined,
  };
}
