import type { DateRange, LocalDate } from '@safi/core/calendar';
import { convertOnDate, getRangeTotals } from '@safi/core/ledger';
import { scaleAmount } from '@safi/core/money';
import { estimateMonthlyIncome } from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';

import { getSplitSettings, SHARE_NAMES, type ShareName, type SplitSettings } from './splitSettings';

/** Amounts are in the ledger's currency. */
export interface ShareComparison {
  name: ShareName;
  plannedMinor: number;
  /** For `savings`, the income that spending left; negative when spending exceeded it. */
  actualMinor: number;
  /** `actualMinor ÷ plannedMinor`. */
  ratio: number;
  /** The spending above the plan, or for `savings` the amount below it. 0 when the plan is met. */
  deviationMinor: number;
}

/** Returns the typed monthly income in the ledger's currency, or else the estimate from the ledger. */
export function getSplitIncome(data: AccountData, today: LocalDate): number {
  const { monthlyIncome } = getSplitSettings(data);
  const typedMinor = monthlyIncome && convertOnDate(data, monthlyIncome, data.ledger.currency, today);
  return typedMinor ?? estimateMonthlyIncome(data, today);
}

/** Rounds the running total, so the amounts are never negative and add up to `incomeMinor`. */
export function allocateIncome(incomeMinor: number, percents: SplitSettings['percents']): Record<ShareName, number> {
  const needs = scaleAmount(incomeMinor, percents.needs, 100);
  const spendingMinor = scaleAmount(incomeMinor, percents.needs + percents.wants, 100);
  return { needs, wants: spendingMinor - needs, savings: incomeMinor - spendingMinor };
}

export function compareShares(
  data: AccountData,
  incomeMinor: number,
  period: DateRange,
): { shares: ShareComparison[]; missingRateCount: number } {
  const { percents, needsCategoryIds } = getSplitSettings(data);
  const { spentMinor, spentByCategory, missingRateCount } = getRangeTotals(data, period);
  const needs = sumBy(needsCategoryIds, (categoryId) => spentByCategory.get(categoryId) ?? 0);
  const actualAmounts = { needs, wants: spentMinor - needs, savings: incomeMinor - spentMinor };
  const plannedAmounts = allocateIncome(incomeMinor, percents);

  const shares = SHARE_NAMES.map((name) => {
    const plannedMinor = plannedAmounts[name];
    const actualMinor = actualAmounts[name];
    const deviationMinor = Math.max(0, name === 'savings' ? plannedMinor - actualMinor : actualMinor - plannedMinor);
    return { name, plannedMinor, actualMinor, deviationMinor, ratio: actualMinor / Math.max(1, plannedMinor) };
  });
  return { shares, missingRateCount };
}
