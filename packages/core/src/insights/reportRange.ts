import {
  addDays,
  addMonths,
  clampDate,
  countDaysBetween,
  countPeriodsPerYear,
  type DateRange,
  type LocalDate,
} from '@safi/core/calendar';
import { getPayMonth, getPayPeriod, getPaySchedule } from '@safi/core/ledger';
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

/** Returns the latest `monthCount` months, that of `date` included. */
export function getRecentMonthsRange(data: AccountData, date: LocalDate, monthCount: number): DateRange {
  return { startDate: getPayMonth(data, date, 1 - monthCount).startDate, endDate: getPayMonth(data, date).endDate };
}

/** `thisMonth` and `lastMonth` are pay periods, whatever their length. */
export function getReportRange(period: ReportPeriod, today: LocalDate, data: AccountData): DateRange {
  if (MONTH_COUNTS[period] > 1) return getRecentMonthsRange(data, today, MONTH_COUNTS[period]);
  return getPayPeriod(data, today, period === 'lastMonth' ? -1 : 0);
}

export function getElapsedRange(range: DateRange, today: LocalDate): DateRange {
  return range.endDate > today ? { ...range, endDate: today } : range;
}

/** Returns the part of `range` up to `date`, and at least its first day. */
export function cutRange(range: DateRange, date: LocalDate): DateRange {
  return { ...range, endDate: clampDate(date, range) };
}

/** Returns the range before that of `period`, cut at the same point while `period` is in progress. */
export function getPreviousReportRange(period: ReportPeriod, today: LocalDate, data: AccountData): DateRange {
  const range = getReportRange(period, today, data);
  const monthCount = MONTH_COUNTS[period];
  const endDate = addDays(range.startDate, -1);
  const { startDate } =
    monthCount > 1 ? getRecentMonthsRange(data, endDate, monthCount) : getPayPeriod(data, range.endDate, -1);
  if (range.endDate <= today) return { startDate, endDate };

  const isInMonths = monthCount > 1 || countPeriodsPerYear(getPaySchedule(data.ledger)) === 12;
  const cutDate = isInMonths
    ? addMonths(today, -monthCount)
    : addDays(startDate, countDaysBetween(range.startDate, today));
  return cutRange({ startDate, endDate }, cutDate);
}
