import { findFirstTransactionDate } from '@safi/core/budgets';
import { addDays, addMonths, getPeriod, shiftPeriod, type DateRange, type LocalDate } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';

export const REPORT_PERIODS = ['thisMonth', 'lastMonth', 'quarter', 'halfYear', 'year'] as const;
export type ReportPeriod = (typeof REPORT_PERIODS)[number];

export const MONTH_COUNTS: Record<ReportPeriod, number> = {
  thisMonth: 1,
  lastMonth: 1,
  quarter: 3,
  halfYear: 6,
  year: 12,
};
const MAX_UNRECORDED_DAY_COUNT = 7;

/** Returns the latest `monthCount` budget periods, that of `date` included. */
export function getRecentMonthsRange(date: LocalDate, monthStartDay: number, monthCount: number): DateRange {
  const period = getPeriod(date, monthStartDay);
  return { startDate: shiftPeriod(period, 1 - monthCount).startDate, endDate: period.endDate };
}

export function getReportRange(period: ReportPeriod, today: LocalDate, monthStartDay: number): DateRange {
  const range = getRecentMonthsRange(today, monthStartDay, MONTH_COUNTS[period]);
  return period === 'lastMonth' ? shiftPeriod(range, -1) : range;
}

export function getElapsedRange(range: DateRange, today: LocalDate): DateRange {
  return range.endDate > today ? { ...range, endDate: today } : range;
}

/** Moves `range` back by `monthCount`. While `range` is in progress, the result ends on the same day of the month. */
export function getComparableRange(range: DateRange, monthCount: number, today: LocalDate): DateRange {
  const wholeEndDate = addDays(addMonths(addDays(range.endDate, 1), -monthCount), -1);
  return {
    startDate: addMonths(range.startDate, -monthCount),
    endDate: range.endDate > today ? addMonths(today, -monthCount) : wholeEndDate,
  };
}

export function getPreviousReportRange(period: ReportPeriod, today: LocalDate, monthStartDay: number): DateRange {
  return getComparableRange(getReportRange(period, today, monthStartDay), MONTH_COUNTS[period], today);
}

/** False when the records begin too late for the totals of `range` to be compared. */
export function hasHistoryFor(data: AccountData, range: DateRange): boolean {
  const firstDate = findFirstTransactionDate(data);
  if (firstDate === undefined || firstDate > range.endDate) return false;
  return firstDate <= addDays(range.startDate, MAX_UNRECORDED_DAY_COUNT);
}
