import { addDays, type LocalDate } from '@safi/core/calendar';
import { MONTH_NAMES, normalizeForSearch } from '@safi/core/language';

import type { DateOrder } from '../settings';
import type { Cell } from '../statement';

export interface DateParts {
  year?: number;
  month: number;
  day: number;
}

/** The valid readings of a cell. A date that has one reading whatever the order has it under every order. */
export type DateReadings = Partial<Record<DateOrder, DateParts>>;

const MIN_YEAR = 1970;
const MAX_YEAR = 2069;
const LEAP_YEAR = 2000;
const MAX_DATE_LENGTH = 48;
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_NUMBER = /^[3-5]\d{4}(?:[.,]\d+)?$/;

const MONTH = `(${MONTH_NAMES.join('|')})`;
const DAY = '(\\d{1,2})(?:st|nd|rd|th|er)?';
const YEAR = "'?(\\d{4}|\\d{2})";
const GAP = '[-/.,، ]*';
const CLOCK = '\\d{1,2}[:h]\\d{2}(?::\\d{2}(?:[.,]\\d+)?)? ?(?:[ap]\\.?m\\.?|ص|م)?';
const ZONE = '(?: ?(?:z|utc|[a-z]{2,3}t))?(?: ?[-+]\\d{1,2}(?::?\\d{2})?)?';
const TIME = new RegExp(`(?:t|,? (?:at |- )?|:)${CLOCK}${ZONE}$|^${CLOCK} `);
const WEEKDAY = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?:lun|mar|mercre|jeu|vendre|same)di|dimanche)[,. ]+/;
const FOOTNOTE_MARK = / ?[*†‡]+$/;
const NUMERIC_DATE = /^(\d{1,4})(?:[-/.] ?| )(\d{1,2})(?:[-/.'] ?| )(\d{1,4})\.?$/;
const NUMERIC_DAY_AND_MONTH = /^(\d{1,2})[-/](\d{1,2})$/;
const DOTTED_DAY_AND_MONTH = /^(\d{2})\.(\d{2})\.?$/;
/** The optional time and zone are OFX's, which some banks also write in a CSV file. */
const COMPACT_YEAR_FIRST = /^(\d{4})(\d{2})(\d{2})(?:\d{6}(?:\.\d{3})?\[.+\])?$/;
const COMPACT_YEAR_LAST = /^(\d{2})(\d{2})(\d{4}|\d{2})$/;
const DAY_THEN_MONTH = new RegExp(`^${DAY}${GAP}${MONTH}${GAP}(?:${YEAR})?$`);
const MONTH_THEN_DAY = new RegExp(`^${MONTH}${GAP}${DAY}(?:[-/., ]+${YEAR})?$`);
const YEAR_THEN_MONTH = new RegExp(`^(\\d{4})${GAP}${MONTH}${GAP}${DAY}$`);
const MONTH_AND_YEAR = new RegExp(`(?<![a-z])${MONTH} (\\d{4})(?!\\d)`, 'g');
const FULL_DATE_FORMS = [
  '\\d{4}[-/.]\\d{1,2}[-/.]\\d{1,2}',
  '\\d{1,2}[-/.]\\d{1,2}[-/.]\\d{4}',
  // Two-digit parts joined by hyphens may be a sort code.
  '\\d{1,2}/\\d{1,2}/\\d{2}',
  `${DAY}${GAP}${MONTH}${GAP}\\d{4}`,
  `${MONTH}${GAP}${DAY},? \\d{4}`,
  `${DAY}[- ]${MONTH}[- ]\\d{2}(?![.,:]\\d|,? \\d{4})`,
];
const FULL_DATE = new RegExp(`(?<!\\d)(?:${FULL_DATE_FORMS.join('|')})(?!\\d)`, 'g');

function expandYear(text: string): number {
  if (text.length !== 2) return Number(text);
  return Number(text) + (Number(text) + 2000 > MAX_YEAR ? 1900 : 2000);
}

function isExistingDate({ year = LEAP_YEAR, month, day }: DateParts): boolean {
  const isInRange = year >= MIN_YEAR && year <= MAX_YEAR && month >= 1 && month <= 12;
  return isInRange && new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day;
}

function buildParts(dayText = '', monthText = '', yearText?: string): DateParts | undefined {
  const month = Number(monthText) || MONTH_NAMES.findIndex((names) => names.split('|').includes(monthText)) + 1;
  const parts = { year: yearText ? expandYear(yearText) : undefined, month, day: Number(dayText) };
  return isExistingDate(parts) ? parts : undefined;
}

function readFixedOrder(day?: string, month?: string, year?: string): DateReadings | undefined {
  const parts = buildParts(day, month, year);
  return parts && { DMY: parts, MDY: parts, YMD: parts };
}

function readNumbers([, first = '', second, third]: RegExpExecArray): DateReadings | undefined {
  if (first.length === 4) return readFixedOrder(third, second, first);
  const readings = {
    DMY: buildParts(first, second, third),
    MDY: buildParts(second, first, third),
    YMD: buildParts(third, second, first),
  };
  return readings.DMY || readings.MDY || readings.YMD ? readings : undefined;
}

/** Ignores a footnote mark, a weekday and a time: the date stays as the bank wrote it. */
export function parseDateCell(cell: Cell | undefined): DateReadings | undefined {
  if (!cell || String(cell).length > MAX_DATE_LENGTH) return undefined;
  const text = normalizeForSearch(String(cell)).replace(FOOTNOTE_MARK, '').replace(WEEKDAY, '').replace(TIME, '');
  const numbers = NUMERIC_DATE.exec(text) ?? NUMERIC_DAY_AND_MONTH.exec(text) ?? COMPACT_YEAR_FIRST.exec(text);
  if (numbers) return readNumbers(numbers);
  const dayFirst = DAY_THEN_MONTH.exec(text);
  if (dayFirst) return readFixedOrder(dayFirst[1], dayFirst[2], dayFirst[3]);
  const monthFirst = MONTH_THEN_DAY.exec(text);
  if (monthFirst) return readFixedOrder(monthFirst[2], monthFirst[1], monthFirst[3]);
  const yearFirst = YEAR_THEN_MONTH.exec(text);
  return yearFirst ? readFixedOrder(yearFirst[3], yearFirst[2], yearFirst[1]) : undefined;
}

/** Also reads the forms that look like amounts outside a date column: 46023, 14032026 and 14.03. */
export function parseDateColumnCell(cell: Cell | undefined): DateReadings | undefined {
  const text = String(cell ?? '');
  if (SERIAL_NUMBER.test(text)) return parseDateCell(addDays(SERIAL_EPOCH, parseInt(text, 10)));
  const numbers = COMPACT_YEAR_LAST.exec(text) ?? DOTTED_DAY_AND_MONTH.exec(text);
  return parseDateCell(cell) ?? (numbers ? readNumbers(numbers) : undefined);
}

/** Finds the dates with a year in running text. Without any, "May 2026" counts as the middle of that month. */
export function findFullDates(text: string): DateReadings[] {
  const normalizedText = normalizeForSearch(text);
  const dateTexts =
    normalizedText.match(FULL_DATE) ?? normalizedText.match(MONTH_AND_YEAR)?.map((month) => `15 ${month}`);
  return (dateTexts ?? []).flatMap((dateText) => parseDateCell(dateText) ?? []);
}

/** Splits `normalizedText` into its dates with a year and the text around them. */
export function splitAtFullDates(normalizedText: string): { text: string; isDate: boolean }[] {
  const parts = normalizedText.replace(FULL_DATE, (date) => `\n${date}\n`).split('\n');
  return parts.map((text, index) => ({ text, isDate: index % 2 === 1 }));
}

/** Returns undefined for 29 February outside a leap year. */
export function formatDateParts(parts: Required<DateParts>): LocalDate | undefined {
  if (!isExistingDate(parts)) return undefined;
  return [parts.year, parts.month, parts.day].map((part) => String(part).padStart(2, '0')).join('-');
}
