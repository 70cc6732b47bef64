import type { DateRange } from '@safi/core/calendar';
import { getRangeTotals, type Totals } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';

import { getCarriedAmounts } from './carryOver';
import { listLimits, prorateLimit, type Limit } from './limits';

export type BudgetState = 'ok' | 'warning' | 'over';

/** `limitMinor` includes `carriedMinor`, and is 0 when earlier overspending took all of it. */
export interface BudgetProgress extends Limit {
  /** What earlier periods left; negative when they overspent. */
  carriedMinor: number;
  spentMinor: number;
  /** Negative when over the limit. */
  remainingMinor: number;
  spentRatio: number;
  state: BudgetState;
}

/** `warning` from 80% up to and including 100% of `limitMinor`. */
export function getBudgetState(spentMinor: number, limitMinor: number): BudgetState {
  if (spentMinor > limitMinor) return 'over';
  return spentMinor * 5 >= limitMinor * 4 ? 'warning' : 'ok';
}

/** Returns the spending of `categoryId`, or all spending when it is undefined. */
export function getSpentAmount(totals: Totals, categoryId: string | undefined): number {
  return categoryId === undefined ? totals.spentMinor : (totals.spentByCategory.get(categoryId) ?? 0);
}

/** Returns the progress of the target and of each category limit in `period`. */
export function listBudgetProgress(data: AccountData, period: DateRange): BudgetProgress[] {
  const totals = getRangeTotals(data, period, 'budget');
  const carriedAmounts = getCarriedAmounts(data, period);
  return listLimits(data, period).map(({ categoryId, limitMinor, hasCarryOver }) => {
    const spentMinor = getSpentAmount(totals, categoryId);
    const carriedMinor = hasCarryOver ? (carriedAmounts.get(categoryId) ?? 0) : 0;
    const availableMinor = prorateLimit(data, period, limitMinor) + carriedMinor;
    return {
      categoryId,
      limitMinor: Math.max(0, availableMinor),
      hasCarryOver,
      carriedMinor,
      spentMinor,
      remainingMinor: availableMinor - spentMinor,
      spentRatio: availableMinor > 0 ? spentMinor / availableMinor : 1,
      state: getBudgetState(spentMinor, availableMinor),
    };
  });
}
