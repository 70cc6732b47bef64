import { planBudget } from '@safi/core/budgets';
import { countDaysBetween, getPeriod, type LocalDate } from '@safi/core/calendar';
import { getRangeTotals } from '@safi/core/ledger';
import { listUnpaidBills, sumBills } from '@safi/core/plans';
import type { AccountData, RecordChange } from '@safi/core/records';

import { PAYDAY } from '../data/monthlyTransactions';
import { roundDown, roundUp } from '../rounding';
import type { SeedContext } from '../seedContext';

/** Limits by category id. `target` is the monthly target. */
type Limits = Record<string, number>;

const INITIAL_LIMITS = { target: 18_000_00, food: 2_500_00, transport: 1_800_00, groceries: 5_000_00 };
const MIN_SAFE_TO_SPEND_MINOR = 480_00;
const WARNING_RATIO = 0.82;
const OK_RATIO = 0.75;

function planLimits(data: AccountData, startDate: LocalDate, limits: Limits): RecordChange[] {
  return Object.entries(limits).flatMap(([key, limitMinor]) =>
    planBudget(data, { categoryId: key === 'target' ? undefined : key, limitMinor }, startDate),
  );
}

/** The current limits follow the spending so far, so that on any day food is over, transport warns and groceries is ok. */
export function seedBudgets({ data, periods, today }: SeedContext): RecordChange[] {
  const period = getPeriod(today, PAYDAY);
  const { spentMinor, spentByCategory } = getRangeTotals(data, period, 'budget');
  const futureDayCount = countDaysBetween(today, period.endDate);
  const remainingMinor = sumBills(listUnpaidBills(data, period)) + (futureDayCount + 1) * MIN_SAFE_TO_SPEND_MINOR;
  return [
    ...planLimits(data, periods[0]?.startDate ?? today, INITIAL_LIMITS),
    ...planLimits(data, period.startDate, {
      target: roundUp(spentMinor + remainingMinor, 500_00),
      food: roundDown((spentByCategory.get('food') ?? 0) - 50_00, 100_00),
      transport: roundDown((spentByCategory.get('transport') ?? 0) / WARNING_RATIO, 50_00),
      groceries: Math.max(
        INITIAL_LIMITS.groceries,
        roundUp((spentByCategory.get('groceries') ?? 0) / OK_RATIO, 500_00),
      ),
    }),
  ];
}
