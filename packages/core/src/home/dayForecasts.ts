import { getSafeToSpend, type SafeToSpend } from '@safi/core/budgets';
import { addDays, type LocalDate } from '@safi/core/calendar';
import { previewWaitingTexts } from '@safi/core/capture';
import { getPayMonth, getPayPeriod } from '@safi/core/ledger';
import { listOutstandingBills, type Bill } from '@safi/core/plans';
import type { AccountData } from '@safi/core/records';

const DUE_SOON_DAY_COUNT = 7;

export interface DayForecast {
  safeToSpend: SafeToSpend;
  /** The day's `listDueBills`, earliest first. */
  dueBills: Bill[];
}

/** Returns the bills that Home and the brief list on `date`: overdue, or due soon. */
export function listDueBills(bills: readonly Bill[], date: LocalDate): Bill[] {
  const endDate = addDays(date, DUE_SOON_DAY_COUNT);
  return bills.filter(({ dueDate }) => dueDate <= endDate);
}

/** A rule posts its payment on the due date. Any other bill stays unpaid until the user records it. */
function isUnpaidOn({ kind, dueDate }: Bill, date: LocalDate): boolean {
  return kind !== 'rule' || dueDate >= date;
}

/** Returns the figures of `dayCount` days from `startDate`, each computed for its own day and period. */
export function listDayForecasts(
  data: AccountData,
  startDate: LocalDate,
  dayCount: number,
  today: LocalDate = startDate,
): DayForecast[] {
  const preview = previewWaitingTexts(data, today);
  const range = {
    startDate: getPayMonth(data, startDate, -1).startDate,
    endDate: getPayPeriod(data, addDays(startDate, dayCount + DUE_SOON_DAY_COUNT)).endDate,
  };
  const bills = listOutstandingBills(preview, range, today);
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addDays(startDate, dayIndex);
    return {
      safeToSpend: getSafeToSpend(data, date, bills, preview),
      dueBills: listDueBills(bills, date).filter((bill) => isUnpaidOn(bill, date)),
    };
  });
}
