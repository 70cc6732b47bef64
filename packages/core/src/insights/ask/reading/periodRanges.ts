import { addDays, addMonths, getPeriod, getWeekday, type DateRange, type LocalDate } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';

import { getComparableRange, getElapsedRange, getRecentMonthsRange } from '../../reportRange';
import type { TimeUnit } from '../query';
import { FIRST_WEEKDAY_BY_COUNTRY, FRIDAY_WEEKEND_COUNTRIES } from '../vocabulary/grammar';
import type { Period } from './term';

const MONDAY = 1;
const FRIDAY = 5;
const SATURDAY = 6;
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

function getUnitStart({ data, today }: QuestionContext, unit: TimeUnit): LocalDate {
  if (unit === 'day') return today;
  if (unit === 'month') return getPeriod(today, data.ledger.monthStartDay).startDate;
  if (unit === 'year') return `${today.slice(0, 4)}-01-01`;
  return getLatestWeekdayDate(today, FIRST_WEEKDAY_BY_COUNTRY[data.profile.country] ?? MONDAY);
}

export function createPeriod(startDate: LocalDate, unit: TimeUnit, count = 1): Period {
  return { range: { startDate, endDate: addDays(addUnits(startDate, unit, count), -1) }, length: { unit, count } };
}

/** An `offset` of 0 is the current unit and -1 the one before. A month is a budget period. */
export function getUnitPeriod(context: QuestionContext, unit: TimeUnit, offset = 0): Period {
  return createPeriod(addUnits(getUnitStart(context, unit), unit, offset), unit);
}

/** Several months are budget periods, as in Insights and Activity. Other lengths end today. */
export function getRecentPeriod({ data, today }: QuestionContext, unit: TimeUnit, count: number): Period {
  const startDate =
    unit === 'month' && count > 1
      ? getRecentMonthsRange(today, data.ledger.monthStartDay, count).startDate
      : addDays(addUnits(today, unit, -count), 1);
  const period = createPeriod(startDate, unit, count);
  return unit === 'month' && count > 1 ? period : { ...period, range: { startDate, endDate: today } };
}

/** Returns the latest weekend that has begun by `latestDate`. */
export function getWeekendPeriod({ profile }: AccountData, latestDate: LocalDate): Period {
  const startDate = getLatestWeekdayDate(
    latestDate,
    FRIDAY_WEEKEND_COUNTRIES.includes(profile.country) ? FRIDAY : SATURDAY,
  );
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
export function findPrecedingRange({ range, length }: Period, today: LocalDate): DateRange | undefined {
  if (!length) return undefined;
  const { unit, count } = length;
  if (unit === 'month') return getComparableRange(range, count, today);
  const { startDate, endDate } = getElapsedRange(range, today);
  return { startDate: addUnits(startDate, unit, -count), endDate: addUnits(endDate, unit, -count) };
}
