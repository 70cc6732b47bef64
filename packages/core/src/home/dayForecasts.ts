import { getSafeToSpend, type SafeToSpend } from '@safi/core/budgets';
import { addDays, type DateRange, type LocalDate } from '@safi/core/calendar';
import { previewWaitingTexts } from '@safi/core/capture';
import { getPayMonth, getPayPeriod } from '@safi/core/ledger';
import { filterBillsByDueDate, listUnpaidBills, type Bill } from '@safi/core/plans';
import type { AccountData } from '@safi/core/records';

const DUE_SOON_DAY_COUNT = 7;

export interface DayForecast {
  safeToSpend: SafeToSpend;
  /** The unpaid bills in `getDueRange` of the day, earliest first. */
  dueBills: Bill[];
}

/** Returns the due dates that Home and the brief list on `date`: overdue since the previous month, or due soon. */
export function getDueRange(data: AccountData, date: LocalDate): DateRange {
  const { startDate } = getPayMonth(data, date, -1);
  return { startDate, endDate: addDays(date, DUE_SOON_DAY_COUNT) };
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
    startDate: getDueRange(data, startDate).startDate,
    endDate: getPayPeriod(data, addDays(startDate, dayCount + DUE_SOON_DAY_COUNT)).endDate,
  };
  const bills = listUnpaidBills(preview, range, today);
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addDays(startDate, dayIndex);
    return {
      safeToSpend: getSafeToSpend(data, date, bills, preview),
      dueBills: filterBillsByDueDate(bills, getDueRange(data, date)).filter((bill) => isUnpaidOn(bill, date)),
    };
  });
}
