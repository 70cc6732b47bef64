import { filterBillsByDueDate, listUnpaidBills, type Bill } from '../bills';
import { getSafeToSpend, type SafeToSpend } from '../budgets';
import { addDays, getPeriod, type LocalDate } from '../calendar';
import type { AccountData } from '../records';

export const DUE_SOON_DAY_COUNT = 7;

export interface DayForecast {
  safeToSpend: SafeToSpend;
  /** Due on the day or in the `DUE_SOON_DAY_COUNT` days after it, earliest first. */
  dueBills: Bill[];
}

/** Returns the figures of `dayCount` days from `startDate`, each computed for its own day and period. */
export function listDayForecasts(data: AccountData, startDate: LocalDate, dayCount: number): DayForecast[] {
  const { monthStartDay } = data.ledger;
  const bills = listUnpaidBills(data, {
    startDate: getPeriod(startDate, monthStartDay).startDate,
    endDate: getPeriod(addDays(startDate, dayCount + DUE_SOON_DAY_COUNT), monthStartDay).endDate,
  });
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addDays(startDate, dayIndex);
    return {
      safeToSpend: getSafeToSpend(data, date, bills),
      dueBills: filterBillsByDueDate(bills, { startDate: date, endDate: addDays(date, DUE_SOON_DAY_COUNT) }),
    };
  });
}
