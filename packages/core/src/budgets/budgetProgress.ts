import type { DateRange } from '@safi/core/calendar';
import { getRangeTotals, type Totals } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';

import { listLimits, type Limit } from './limits';

export type BudgetState = 'ok' | 'warning' | 'over';

export interface BudgetProgress extends Limit {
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
  return listLimits(data, period).map(({ categoryId, limitMinor }) => {
    const spentMinor = getSpentAmount(totals, categoryId);
    return {
      categoryId,
      limitMinor,
      spentMinor,
      remainingMinor: limitMinor - spentMinor,
      spentRatio: spentMinor / limitMinor,
      state: getBudgetState(spentMinor, limitMinor),
    };
  });
}
