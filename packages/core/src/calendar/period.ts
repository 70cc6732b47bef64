import { addDays, addMonths, countDaysBetween, getDayOfMonth, type DateRange, type LocalDate } from './localDate';

/** Returns the month from `monthStartDay` that holds `date`. A ledger's periods come from `getPayPeriod`. */
export function getPeriod(date: LocalDate, monthStartDay: number): DateRange {
  const startDate = addMonths(date, getDayOfMonth(date) < monthStartDay ? -1 : 0, monthStartDay);
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}

/** Moves a range of `getPeriod` by `periodCount` months; a negative count goes back. */
export function shiftPeriod(period: DateRange, periodCount: number): DateRange {
  return getPeriod(addMonths(period.startDate, periodCount), getDayOfMonth(period.startDate));
}

/** Both ends count. */
export function countDaysInRange({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}
