import { countPeriodsPerYear, type DateRange, type LocalDate } from '@safi/core/calendar';
import { convertOnDate, getPayPeriod, getPaySchedule, getPeriodCoverage, isLedgerOwner } from '@safi/core/ledger';
import { getCurrencyExponent, scaleAmount } from '@safi/core/money';
import type { AccountData, Budget, RecordChange } from '@safi/core/records';

export interface Limit {
  /** Undefined for the target. */
  categoryId?: string;
  /** In the ledger's currency. */
  limitMinor: number;
  hasCarryOver?: boolean;
}

export function getBudgetKey(categoryId: string | undefined): string {
  return categoryId ?? 'target';
}

/** Returns the latest record of the target and of each category that starts in or before `period`. */
function listEffectiveBudgets(data: AccountData, period: DateRange): Budget[] {
  const budgetByCategory = new Map<string | undefined, Budget>();
  for (const budget of data.budgets) {
    const latestStartDate = budgetByCategory.get(budget.categoryId)?.startDate ?? '';
    if (budget.startDate <= period.endDate && budget.startDate > latestStartDate)
      budgetByCategory.set(budget.categoryId, budget);
  }
  return [...budgetByCategory.values()];
}

/** Rounds to whole units, and never to 0, which means no limit. */
function scaleLimit(limitMinor: number, numerator: number, denominator: number, currency: string): number {
  if (numerator === denominator || limitMinor === 0) return limitMinor;
  const unitMinor = 10 ** getCurrencyExponent(currency);
  return Math.max(1, scaleAmount(limitMinor, numerator, denominator * unitMinor)) * unitMinor;
}

/** Returns the limit in the ledger's currency. One that was set under another schedule keeps its yearly total. */
function convertLimit(data: AccountData, budget: Budget, period: DateRange): number | undefined {
  const { ledger } = data;
  const { monthlyLimitMinor: amountMinor, currency, startDate, periodsPerYear = 12 } = budget;
  const limitMinor = amountMinor && convertOnDate(data, { amountMinor, currency }, ledger.currency, startDate);
  const schedule = getPaySchedule(ledger, period.startDate);
  return limitMinor && scaleLimit(limitMinor, periodsPerYear, countPeriodsPerYear(schedule), ledger.currency);
}

/** Returns the limits of `period`. A limit in another currency is left out while its exchange rate is missing. */
export function listLimits(data: AccountData, period: DateRange): Limit[] {
  return listEffectiveBudgets(data, period).flatMap((budget) => {
    const limitMinor = convertLimit(data, budget, period);
    return limitMinor ? [{ categoryId: budget.categoryId, limitMinor, hasCarryOver: budget.hasCarryOver }] : [];
  });
}

/** Returns the limit of `categoryId` in `period`, or the target when `categoryId` is undefined. */
export function findLimit(data: AccountData, period: DateRange, categoryId?: string): number | undefined {
  return listLimits(data, period).find((limit) => limit.categoryId === categoryId)?.limitMinor;
}

/** Returns the part of `limitMinor` that `period` gets: all of it, unless a change of schedule shortened the period. */
export function prorateLimit({ ledger }: AccountData, period: DateRange, limitMinor: number): number {
  const { dayCount, wholeDayCount } = getPeriodCoverage(ledger, period);
  return scaleLimit(limitMinor, dayCount, wholeDayCount, ledger.currency);
}

/** Returns the currency of a limit that `listLimits` leaves out. */
export function findUnconvertedLimitCurrency(data: AccountData, period: DateRange): string | undefined {
  return listEffectiveBudgets(data, period).find((budget) => convertLimit(data, budget, period) === undefined)
    ?.currency;
}

/**
 * Sets a limit from the period of `today` onward; a `limitMinor` of 0 removes it. Earlier periods keep their limits.
 * The record is dated `today`, not at the start of the period, so it stays in order when the pay schedule changes.
 */
export function planBudget(data: AccountData, limit: Limit, today: LocalDate): RecordChange[] {
  const { categoryId, limitMinor } = limit;
  const period = getPayPeriod(data, today);
  const currentBudget = listEffectiveBudgets(data, period).find((budget) => budget.categoryId === categoryId);
  const currentMinor = currentBudget ? convertLimit(data, currentBudget, period) : 0;
  const hasCarryOver = (limitMinor > 0 && (limit.hasCarryOver ?? currentBudget?.hasCarryOver)) || undefined;
  if (limitMinor === currentMinor && hasCarryOver === currentBudget?.hasCarryOver) return [];

  // A device whose clock is ahead can have written a later date, which would outrank `today`.
  const startDate = currentBudget && currentBudget.startDate > today ? currentBudget.startDate : today;
  const record = {
    // Each member writes a record of their own, and the latest holds.
    id: `${getBudgetKey(categoryId)}_${startDate}${isLedgerOwner(data) ? '' : `_${data.profile.id}`}`,
    ledgerId: data.ledger.id,
    categoryId,
    monthlyLimitMinor: limitMinor,
    currency: data.ledger.currency,
    startDate,
    periodsPerYear: countPeriodsPerYear(getPaySchedule(data.ledger, today)),
    hasCarryOver,
  };
  return [{ collection: 'budgets', record }];
}
