import { addMonths, countDaysInRange } from '@safi/core/calendar';
import { getRangeTotals } from '@safi/core/ledger';
import { getBillPaymentTotals, listBudgetedBills, sumBills, type Bill } from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';

import type { SafeToSpend } from './safeToSpend';

/** Spending in these is a bill, whether or not a rule expected it. */
const BILL_CATEGORY_IDS = ['housing', 'bills', 'education', 'paymentPlans'];

/** The share of each limit that even spending reaches by the end of today. */
export interface Pace {
  targetPaceRatio: number;
  /** Has no entry for a category that holds only bills. */
  paceRatioByCategory: Map<string, number>;
}

/** Bills count when they are paid and only the rest is spread evenly, so rent on day 1 is on pace. */
export function getPace(
  data: AccountData,
  { date, period, targetMinor, unpaidBillsMinor }: SafeToSpend,
  bills: readonly Bill[],
  limits: readonly { categoryId: string; limitMinor: number }[],
): Pace {
  const elapsedRatio = countDaysInRange({ ...period, endDate: date }) / countDaysInRange(period);
  const dueRange = { startDate: addMonths(period.startDate, -1), endDate: addMonths(period.endDate, 1) };
  const paidByCategory = getBillPaymentTotals(data, dueRange, period).spentByCategory;
  const { spentByCategory } = getRangeTotals(data, period, 'budget');
  for (const categoryId of BILL_CATEGORY_IDS) paidByCategory.set(categoryId, spentByCategory.get(categoryId) ?? 0);

  function calculateRatio(limitMinor: number, paidMinor: number, unpaidMinor: number): number {
    const discretionaryMinor = Math.max(0, limitMinor - paidMinor - unpaidMinor);
    return limitMinor > 0 ? (paidMinor + discretionaryMinor * elapsedRatio) / limitMinor : elapsedRatio;
  }

  const periodBills = listBudgetedBills(bills, period);
  const categoryRatios = limits
    .filter(({ categoryId }) => !BILL_CATEGORY_IDS.includes(categoryId))
    .map(({ categoryId, limitMinor }) => {
      const unpaidMinor = sumBills(periodBills.filter((bill) => bill.categoryId === categoryId));
      return [categoryId, calculateRatio(limitMinor, paidByCategory.get(categoryId) ?? 0, unpaidMinor)] as const;
    });
  const paidMinor = sumBy([...paidByCategory], ([, amountMinor]) => amountMinor);
  return {
    targetPaceRatio: calculateRatio(targetMinor, paidMinor, unpaidBillsMinor),
    paceRatioByCategory: new Map(categoryRatios),
  };
}
