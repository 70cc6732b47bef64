import {
  addDays,
  addMonths,
  clampDate,
  countPeriodsPerYear,
  getWeekday,
  type DateRange,
  type LocalDate,
} from '@safi/core/calendar';
import { getPayMonth, getPayPeriod, getPaySchedule } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import { getWeekendDays } from '@safi/core/reference';

import { cutRange, getElapsedRange, getRecentMonthsRange } from '../../reportRange';
import type { TimeUnit } from '../query';
import { FIRST_WEEKDAY_BY_COUNTRY } from '../vocabulary/grammar';
import type { Period } from './term';

const MONDAY = 1;
const WEEK_DAY_COUNT = 7;
export const YEAR_MONTH_COUNT = 12;

export interface QuestionContext {
  data: AccountData;
  today: LocalDate;
}

export function addUnits(date: LocalDate, unit: TimeUnit, count: number): LocalDate {
  if (unit === 'day' || unit === 'week') return addDays(date, unit === 'week' ? count * WEEK_DAY_COUNT : count);
  return addMonths(date, unit === 'year' ? count * YEAR_MONTH_COUNT : count);
}

/** Returns `date` when it falls on `weekday`, else the latest earlier date that does. */
function getLatestWeekdayDate(date: LocalDate, weekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - weekday + WEEK_DAY_COUNT) % WEEK_DAY_COUNT));
}

function getUnitStart({ data, today }: QuestionContext, unit: Exclude<TimeUnit, 'month'>): LocalDate {
  if (unit === 'day') return today;
  if (unit === 'year') return `${today.slice(0, 4)}-01-01`;
  return getLatestWeekdayDate(today, FIRST_WEEKDAY_BY_COUNTRY[data.profile.country] ?? MONDAY);
}

export function createPeriod(startDate: LocalDate, unit: TimeUnit, count = 1): Period {
  return { range: { startDate, endDate: addDays(addUnits(startDate, unit, count), -1) }, length: { unit, count } };
}

/** An `offset` of 0 is the current unit and -1 the one before. A month or week is the pay period, if that is as long. */
export function getUnitPeriod(context: QuestionContext, unit: TimeUnit, offset = 0): Period {
  const { data, today } = context;
  const length = { unit, count: 1 };
  if (unit === 'month') return { range: getPayMonth(data, today, offset), length };
  if (unit === 'week' && countPeriodsPerYear(getPaySchedule(data.ledger)) === 52)
    return { range: getPayPeriod(data, today, offset), length };
  return createPeriod(addUnits(getUnitStart(context, unit), unit, offset), unit);
}

/** Several months are budget periods, as in Insights and Activity. Other lengths end today. */
export function getRecentPeriod({ data, today }: QuestionContext, unit: TimeUnit, count: number): Period {
  const length = { unit, count };
  if (unit === 'month' && count > 1) return { range: getRecentMonthsRange(data, today, count), length };
  return { range: { startDate: addDays(addUnits(today, unit, -count), 1), endDate: today }, length };
}

/** Returns the latest weekend that has begun by `latestDate`. */
export function getWeekendPeriod({ profile }: AccountData, latestDate: LocalDate): Period {
  const startDate = getLatestWeekdayDate(latestDate, getWeekendDays(profile.country)[0]);
  return { range: { startDate, endDate: addDays(startDate, 1) } };
}

/** Returns a calendar month. Without `year`, it is the latest one that has begun by `latestDate`. */
export function getMonthPeriod(latestDate: LocalDate, month: number, year?: number): Period {
  const startDate = `${year ?? latestDate.slice(0, 4)}-${String(month).padStart(2, '0')}-01`;
  return createPeriod(
    year === undefined && startDate > latestDate ? addUnits(startDate, 'year', -1) : startDate,
    'month',
  );
}

/** Returns the range before `period`, cut at the same point while `period` is in progress. */
export function findPrecedingRange({ range, length }: Period, { data, today }: QuestionContext): DateRange | undefined {
  if (!length) return undefined;
  const { unit, count } = length;
  if (unit === 'month') {
    const isInPayMonths = getRecentMonthsRange(data, clampDate(today, range), count).startDate === range.startDate;
    const endDate = addDays(range.startDate, -1);
    const startDate = isInPayMonths
      ? getRecentMonthsRange(data, endDate, count).startDate
      : addMonths(range.startDate, -count);
    return range.endDate > today ? cutRange({ startDate, endDate }, addMonths(today, -count)) : { startDate, endDate };
  }
  const { startDate, endDate } = getElapsedRange(range, today);
  return { startDate: addUnits(startDate, unit, -count), endDate: addUnits(endDate, unit, -count) };
}
