import { calculateSafeToSpend, listBudgetProgress, type BudgetProgress } from '@safi/core/budgets';
import { clampDate, countDaysBetween, type DateRange, type LocalDate } from '@safi/core/calendar';
import { getHomeFigures } from '@safi/core/home';
import { getPayPeriod, getRangeTotals } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';

import type { Query } from '../query';
import { createPeriod } from '../reading/periodRanges';
import type { Answer } from './answer';

function findProgress(
  data: AccountData,
  period: DateRange,
  categoryId: string | undefined,
): BudgetProgress | undefined {
  return listBudgetProgress(data, period).find((progress) => progress.categoryId === categoryId);
}

function getBudgetSource(
  data: AccountData,
  range: DateRange,
  categoryId?: string,
): Pick<Answer, 'filter' | 'isRateMissing'> {
  return {
    filter: { range, categoryId, scope: 'budget' },
    isRateMissing: getRangeTotals(data, range, 'budget').missingRateCount > 0,
  };
}

export function answerBudget(data: AccountData, query: Query, today: LocalDate): Answer {
  const { categoryId } = query;
  // Limits belong to pay periods, also where the question says "month" and the pay is weekly.
  const range = getPayPeriod(data, query.range ? clampDate(today, query.range) : today);
  const progress = findProgress(data, range, categoryId);
  if (!progress) return { outcome: categoryId === undefined ? 'noTarget' : 'noLimit' };
  return {
    ...getBudgetSource(data, range, categoryId),
    outcome: progress.state === 'over' ? 'overLimit' : 'withinLimit',
    amountMinor: Math.abs(progress.remainingMinor),
    detailMinor: progress.limitMinor,
    progress,
  };
}

export function answerSafeToSpend(data: AccountData, _query: Query, today: LocalDate): Answer {
  const { hasTarget, amountMinor, period, remainingMinor } = getHomeFigures(data, today).safeToSpend;
  if (!hasTarget) return { outcome: 'noTarget' };
  return {
    ...getBudgetSource(data, period),
    outcome: 'safeToSpend',
    amountMinor,
    detailMinor: Math.max(0, remainingMinor),
  };
}

/** Sums the daily figure from `today` to the end of the week or of the pay period, whichever is earlier. */
export function answerWeekAllowance(data: AccountData, query: Query, today: LocalDate): Answer {
  const { hasTarget, amountMinor: dailyMinor, period } = getHomeFigures(data, today).safeToSpend;
  if (!hasTarget) return { outcome: 'noTarget' };
  const date = clampDate((query.range ?? createPeriod(today, 'week').range).endDate, period);
  const amountMinor = dailyMinor * (countDaysBetween(today, date) + 1);
  return { ...getBudgetSource(data, period), outcome: 'weekAllowance', amountMinor, detailMinor: dailyMinor, date };
}

/** Weighs the price against what the target leaves after unpaid bills, then against the category's limit. */
export function answerAffordability(
  data: AccountData,
  { amountMinor = 0, categoryId }: Query,
  today: LocalDate,
): Answer {
  const { safeToSpend } = getHomeFigures(data, today);
  const { hasTarget, period, availableMinor, spentMinor } = safeToSpend;
  if (!hasTarget) return { outcome: 'noTarget' };
  const source = getBudgetSource(data, period, categoryId);

  const shortfallMinor = amountMinor - availableMinor;
  if (shortfallMinor > 0) return { ...source, outcome: 'unaffordable', detailMinor: shortfallMinor };

  const limit = categoryId === undefined ? undefined : findProgress(data, period, categoryId);
  if (limit && amountMinor > limit.remainingMinor) {
    return { ...source, outcome: 'exceedsLimit', detailMinor: amountMinor - limit.remainingMinor };
  }
  return {
    ...source,
    outcome: amountMinor <= safeToSpend.amountMinor ? 'affordableToday' : 'affordableThisMonth',
    detailMinor: calculateSafeToSpend({ ...safeToSpend, spentMinor: spentMinor + amountMinor }),
  };
}
