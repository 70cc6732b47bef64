import type { DateRange } from '@safi/core/calendar';
import { getRangeTotals, listEarlierPeriods } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';

import { listLimits, prorateLimit } from './limits';

/**
 * Returns what each category carries into `period`, negative where it overspent. The amount builds up over consecutive
 * periods with carry-over, and a period without it starts again from 0.
 */
export function getCarriedAmounts(data: AccountData, period: DateRange): Map<string | undefined, number> {
  const startDates = data.budgets.filter(({ hasCarryOver }) => hasCarryOver).map(({ startDate }) => startDate);
  const [firstDate = period.startDate] = startDates.sort();

  return listEarlierPeriods(data, period, firstDate).reduceRight((carriedIn, earlier) => {
    const { spentByCategory } = getRangeTotals(data, earlier, 'budget');
    const carriedOut = new Map<string | undefined, number>();
    for (const { categoryId, limitMinor, hasCarryOver } of listLimits(data, earlier)) {
      if (!hasCarryOver || categoryId === undefined) continue;
      const availableMinor = prorateLimit(data, earlier, limitMinor) + (carriedIn.get(categoryId) ?? 0);
      carriedOut.set(categoryId, availableMinor - (spentByCategory.get(categoryId) ?? 0));
    }
    return carriedOut;
  }, new Map<string | undefined, number>());
}
