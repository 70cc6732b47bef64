import type { LocalDate } from '@safi/core/calendar';
import { MONTH_NAMES } from '@safi/core/language';
import { padNumber } from '@safi/core/primitives';

import type { DayMonthOrder } from '../alert';

export interface DateCandidate {
  date: LocalDate;
  /** Undefined when the year comes first or the month is named. */
  order: DayMonthOrder | undefined;
}

type DateParts = readonly [year: number, month: number, day: number, order?: DayMonthOrder];

export const COMPACT_DATE = /^\d{8}$/;
const MONTH_PATTERNS = MONTH_NAMES.map((names) => new RegExp(names));
const MONTH_FIRST_COUNTRIES = ['US', 'CA', 'PH'];
const ZERO_CHARACTER_CODE = '0'.charCodeAt(0);
const MIN_MONTH_LENGTH = 28;

export function getCountryDateOrder(country: string): DayMonthOrder {
  return MONTH_FIRST_COUNTRIES.includes(country) ? 'monthFirst' : 'dayFirst';
}

export function listNumbers(text: string): number[] {
  const numbers: number[] = [];
  let value: number | undefined;
  for (let index = 0; index < text.length; index++) {
    const digit = text.charCodeAt(index) - ZERO_CHARACTER_CODE;
    if (digit >= 0 && digit <= 9) {
      value = (value ?? 0) * 10 + digit;
    } else if (value !== undefined) {
      numbers.push(value);
      value = undefined;
    }
  }
  if (value !== undefined) numbers.push(value);
  return numbers;
}

function listDateParts(text: string, years: readonly number[]): DateParts[] {
  if (COMPACT_DATE.test(text)) {
    const separated = [text.replace(/(....)(..)(..)/, '$1-$2-$3'), text.replace(/(..)(..)(....)/, '$1-$2-$3')];
    return separated.flatMap((date) => listDateParts(date, years));
  }
  const [first = 0, second, third] = listNumbers(text);
  const namedMonth = /[^\d\s/.\\-]/.test(text) ? MONTH_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1 : 0;
  if (namedMonth > 0 || second === undefined)
    return (second === undefined ? years : [second]).map((year) => [year, namedMonth, first]);
  const parts: DateParts[] = third === undefined ? [] : [[first, second, third]];
  for (const year of third === undefined ? years : [third])
    parts.push([year, second, first, 'dayFirst'], [year, first, second, 'monthFirst']);
  return parts;
}

function formatDate([year, month, day]: DateParts): LocalDate | undefined {
  const fullYear = year < 100 ? 2000 + year : year;
  if (fullYear < 2000 || month < 1 || month > 12 || day < 1) return undefined;
  const isValid = day <= MIN_MONTH_LENGTH || new Date(Date.UTC(fullYear, month - 1, day)).getUTCDate() === day;
  return isValid ? `${fullYear}-${padNumber(month)}-${padNumber(day)}` : undefined;
}

/** Returns each valid date that `text` can mean. A date without a year is tried in each of `years`. */
export function listDateCandidates(text: string, years: readonly number[]): DateCandidate[] {
  const candidates: DateCandidate[] = [];
  for (const parts of listDateParts(text, years)) {
    const date = formatDate(parts);
    if (date) candidates.push({ date, order: parts[3] });
  }
  return candidates;
}

/** Returns the dates in ascending order, without those that contradict `order` unless all do. */
export function selectDates(candidates: readonly DateCandidate[], order: DayMonthOrder | undefined): LocalDate[] {
  const consistent = order ? candidates.filter((candidate) => (candidate.order ?? order) === order) : [];
  return (consistent.length > 0 ? consistent : candidates).map(({ date }) => date).sort();
}
