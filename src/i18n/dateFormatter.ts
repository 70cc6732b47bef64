import {
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  getMonth,
  type DateRange,
  type Instant,
  type LocalDate,
  type Month,
} from '@safi/core/calendar';
import type { Language } from '@safi/core/records';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { parseISO } from 'date-fns/parseISO';

import { createTranslator } from './translator';

const DATE_PATTERNS = { short: 'd MMM', long: 'd MMMM', full: 'EEEE d MMMM' };
const MONTH_PATTERNS = { short: 'MMM', long: 'MMMM', full: 'MMMM yyyy' };
const MAX_YEARLESS_DAY_COUNT = 360;
/** A longer range, such as "2 Feb – 15 Jan", would seem to run backwards. */
const MAX_YEARLESS_DAY_COUNT_ACROSS_YEARS = 100;
const RELATIVE_DAY_BY_OFFSET = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

export interface DateFormatter {
  /** "6 Jan" (`short`), "6 January" (`long`, the default) or "Wednesday 6 January". Any other year is stated. */
  formatDate: (date: LocalDate, length?: keyof typeof DATE_PATTERNS) => string;
  /** `formatDate` with the year, even the current one. */
  formatDateWithYear: (date: LocalDate, length?: keyof typeof DATE_PATTERNS) => string;
  /** "Yesterday", "Today", "Tomorrow", or else `formatDate` with `length` (default: `full`). */
  formatDay: (date: LocalDate, length?: keyof typeof DATE_PATTERNS) => string;
  /** "Sunday", or "Sun" when `short`. */
  formatWeekday: (date: LocalDate, length?: 'short' | 'long') => string;
  /** "25 Dec – 24 Jan". The years are stated unless the range is short and touches this year. */
  formatDateRange: (range: DateRange) => string;
  /** "Aug" (`short`), "August" (`long`) or "August 2027" (`full`, the default). */
  formatMonth: (month: Month, length?: keyof typeof MONTH_PATTERNS) => string;
  /** "09:12". */
  formatTime: (instant: Instant) => string;
  /** "today at 09:12", "6 Jan at 09:12". */
  formatInstant: (instant: Instant) => string;
}

export function createDateFormatter(language: Language, timeZone: string, getNow: () => Instant): DateFormatter {
  const t = createTranslator(language);
  const getToday = (): LocalDate => getLocalDate(getNow(), timeZone);
  const isInCurrentYear = (date: LocalDate): boolean => date.slice(0, 4) === getToday().slice(0, 4);
  const applyPattern = (date: LocalDate, pattern: string): string =>
    format(parseISO(date), pattern, { locale: language === 'ar' ? ar : undefined });
  const formatDateWithYear: DateFormatter['formatDate'] = (date, length = 'long') =>
    applyPattern(date, `${DATE_PATTERNS[length]} yyyy`);
  const formatDate: DateFormatter['formatDate'] = (date, length = 'long') =>
    isInCurrentYear(date) ? applyPattern(date, DATE_PATTERNS[length]) : formatDateWithYear(date, length);

  return {
    formatDate,
    formatDateWithYear,
    formatDay: (date, length = 'full') => {
      const relativeDay = RELATIVE_DAY_BY_OFFSET.get(countDaysBetween(getToday(), date));
      return relativeDay ? t(`common.dates.${relativeDay}`) : formatDate(date, length);
    },
    formatWeekday: (date, length = 'long') => applyPattern(date, length === 'short' ? 'EEE' : 'EEEE'),
    formatDateRange: ({ startDate, endDate }) => {
      const dates = startDate === endDate ? [startDate] : [startDate, endDate];
      const isWithinOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
      const maxDayCount = isWithinOneYear ? MAX_YEARLESS_DAY_COUNT : MAX_YEARLESS_DAY_COUNT_ACROSS_YEARS;
      const isYearImplied = dates.some(isInCurrentYear) && countDaysBetween(startDate, endDate) < maxDayCount;
      const pattern = isYearImplied ? DATE_PATTERNS.short : `${DATE_PATTERNS.short} yyyy`;
      return dates.map((date) => applyPattern(date, pattern)).join(' – ');
    },
    formatMonth: (month, length = 'full') => applyPattern(`${getMonth(month)}-01`, MONTH_PATTERNS[length]),
    formatTime: (instant) => getLocalTime(instant, timeZone),
    formatInstant: (instant) => {
      const date = getLocalDate(instant, timeZone);
      const relativeDay = RELATIVE_DAY_BY_OFFSET.get(countDaysBetween(getToday(), date));
      const day = relativeDay ? t(`common.dates.${relativeDay}`).toLowerCase() : formatDate(date, 'short');
      return t('common.dates.dayAtTime', { day, time: getLocalTime(instant, timeZone) });
    },
  };
}
