import type { DateRange } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';

import { listBudgetedBills, sumBills, type Bill } from './bill';
import { sumBillPayments } from './sumBillPayments';

/** The budgeted bills of one period, in the ledger's currency. */
interface PeriodBills {
  paidMinor: number;
  unpaidMinor: number;
  totalMinor: number;
  paidRatio: number;
}

/** `unpaidBills` must include every unpaid bill of `period`; others are ignored. */
export function summarizePeriodBills(data: AccountData, period: DateRange, unpaidBills: readonly Bill[]): PeriodBills {
  const paidMinor = sumBillPayments(data, period);
  const unpaidMinor = sumBills(listBudgetedBills(unpaidBills, period));
  const totalMinor = paidMinor + unpaidMinor;
  return { paidMinor, unpaidMinor, totalMinor, paidRatio: totalMinor > 0 ? paidMinor / totalMinor : 0 };
}
