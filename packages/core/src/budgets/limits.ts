import type { DateRange, LocalDate } from '@safi/core/calendar';
import { convertOnDate, getPayPeriod, isLedgerOwner } from '@safi/core/ledger';
import type { AccountData, Budget, RecordChange } from '@safi/core/records';

export interface Limit {
  /** Undefined for the monthly target. */
  categoryId?: string;
  /** In the ledger's currency. */
  limitMinor: number;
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

function convertLimit(data: AccountData, { monthlyLimitMinor, currency, startDate }: Budget): number | undefined {
  if (monthlyLimitMinor === 0) return 0;
  return convertOnDate(data, { amountMinor: monthlyLimitMinor, currency }, data.ledger.currency, startDate);
}

/** Returns the limits of `period`. A limit in another currency is left out while its exchange rate is missing. */
export function listLimits(data: AccountData, period: DateRange): Limit[] {
  return listEffectiveBudgets(data, period).flatMap((budget) => {
    const limitMinor = convertLimit(data, budget);
    return limitMinor ? [{ categoryId: budget.categoryId, limitMinor }] : [];
  });
}

/** Returns the limit of `categoryId` in `period`, or the monthly target when `categoryId` is undefined. */
export function findLimit(data: AccountData, period: DateRange, categoryId?: string): number | undefined {
  return listLimits(data, period).find((limit) => limit.categoryId === categoryId)?.limitMinor;
}

/** Returns the currency of a limit that `listLimits` leaves out. */
export function findUnconvertedLimitCurrency(data: AccountData, period: DateRange): string | undefined {
  return listEffectiveBudgets(data, period).find((budget) => convertLimit(data, budget) === undefined)?.currency;
}

/**
 * Sets a limit from the period of `today` onward; a `limitMinor` of 0 removes it. Earlier periods keep their limits.
 * The record is dated `today`, not at the start of the period, so it stays in order when the pay schedule changes.
 */
export function planBudget(data: AccountData, { categoryId, limitMinor }: Limit, today: LocalDate): RecordChange[] {
  const { id: ledgerId, currency } = data.ledger;
  const budgets = listEffectiveBudgets(data, getPayPeriod(data, today));
  const currentBudget = budgets.find((budget) => budget.categoryId === categoryId);
  if (limitMinor === (currentBudget ? convertLimit(data, currentBudget) : 0)) return [];

  // A device whose clock is ahead can have written a later date, which would outrank `today`.
  const startDate = currentBudget && currentBudget.startDate > today ? currentBudget.startDate : today;
  // Each member writes a record of their own, and the latest holds.
  const id = `${getBudgetKey(categoryId)}_${startDate}${isLedgerOwner(data) ? '' : `_${data.profile.id}`}`;
  return [
    { collection: 'budgets', record: { id, ledgerId, categoryId, monthlyLimitMinor: limitMinor, currency, startDate } },
  ];
}
