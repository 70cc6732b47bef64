import { addDays, addMonths, getDayOfMonth, type DateRange, type LocalDate } from './localDate';

/** Returns the budget period that holds `date`. A `monthStartDay` of 1 gives the calendar month. */
export function getPeriod(date: LocalDate, monthStartDay: number): DateRange {
  const startDate = addMonths(date, getDayOfMonth(date) < monthStartDay ? -1 : 0, monthStartDay);
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}

/** Returns the period `periodCount` periods after `period`; a negative count goes back. */
export function shiftPeriod(period: DateRange, periodCount: number): DateRange {
  return getPeriod(addMonths(period.startDate, periodCount), getDayOfMonth(period.startDate));
}
