import {
  DAY_MS,
  getInstant,
  getLocalDate,
  getLocalTime,
  HOUR_MS,
  type Instant,
  type LocalDate,
} from '@safi/core/calendar';
import { MONTH_NAMES, type TextSpan } from '@safi/core/language';
import { padNumber } from '@safi/core/primitives';

import { findLabel, hasTag, type AlertToken } from '../tokens/token';

interface ResolvedTime extends TextSpan {
  occurredAt: Instant;
}

type DateParts = readonly [year: number, month: number, day: number];

const COMPACT_DATE = /^\d{8}$/;
const YEARLESS_DATE = /^\d+[-/]\d+$/;
const MONTH_PATTERNS = MONTH_NAMES.map((names) => new RegExp(names));
/** The bank's clock or zone can be ahead of the phone's. */
const MAX_CLOCK_SKEW_MS = 3 * HOUR_MS;
const MAX_AGE_MS = 2 * 366 * DAY_MS;
const ZERO_CHARACTER_CODE = '0'.charCodeAt(0);
const MIN_MONTH_LENGTH = 28;
const MAX_TIME_DISTANCE = 4;

function listNumbers(text: string): number[] {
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

/** Returns each order in which the numbers of `text` can be read. */
function listDateParts(text: string, currentYear: number): DateParts[] {
  if (COMPACT_DATE.test(text)) {
    const separated = [text.replace(/(....)(..)(..)/, '$1-$2-$3'), text.replace(/(..)(..)(....)/, '$1-$2-$3')];
    return separated.flatMap((date) => listDateParts(date, currentYear));
  }
  const [first = 0, second, third] = listNumbers(text);
  const recentYears = [currentYear, currentYear - 1];
  const namedMonth = /[^\d\s/.\\-]/.test(text) ? MONTH_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1 : 0;
  if (namedMonth > 0 || second === undefined) {
    return (second === undefined ? recentYears : [second]).map((year) => [year, namedMonth, first]);
  }
  if (third === undefined)
    return [
      [currentYear, second, first],
      [currentYear, first, second],
      [currentYear - 1, second, first],
      [currentYear - 1, first, second],
    ];
  return [
    [third, second, first],
    [third, first, second],
    [first, second, third],
  ];
}

function formatDate([year, month, day]: DateParts): LocalDate | undefined {
  const fullYear = year < 100 ? 2000 + year : year;
  if (fullYear < 2000 || month < 1 || month > 12 || day < 1) return undefined;
  const isValid = day <= MIN_MONTH_LENGTH || new Date(Date.UTC(fullYear, month - 1, day)).getUTCDate() === day;
  return isValid ? `${fullYear}-${padNumber(month)}-${padNumber(day)}` : undefined;
}

/** Returns the `HH:mm:ss` readings of `text`: two for a 12-hour clock with no AM or PM. */
function listTimes(text: string): string[] {
  const [hour = 0, minute = 0, second = 0] = listNumbers(text);
  const formatTime = (fullHour: number): string => `${padNumber(fullHour)}:${padNumber(minute)}:${padNumber(second)}`;
  if (hour > 23) return [];
  if (hour > 12 || hour === 0) return [formatTime(hour)];
  if (/am|ص/.test(text)) return [formatTime(hour % 12)];
  if (/pm|م/.test(text)) return [formatTime((hour % 12) + 12)];
  return [formatTime(hour), formatTime((hour + 12) % 24)];
}

function isDateToken(token: AlertToken, index: number, tokens: readonly AlertToken[]): boolean {
  if (token.kind !== 'date' && !(token.kind === 'number' && COMPACT_DATE.test(token.text))) return false;
  if (tokens.slice(Math.max(0, index - 3), index).some((previous) => hasTag(previous, 'reminder'))) return false;
  if (token.kind === 'date' && !YEARLESS_DATE.test(token.text)) return true;
  // "24/7" and "20261204" are dates only after a word such as "on" or beside a time.
  return (
    hasTag(findLabel(tokens, index), 'dateLabel') ||
    tokens[index + 1]?.kind === 'time' ||
    tokens[index - 1]?.kind === 'time'
  );
}

function resolveInstant(date: LocalDate, times: readonly string[], receivedAt: Instant, timeZone: string): Instant {
  const [statedTime = getLocalTime(receivedAt, timeZone), otherTime] = times;
  const statedInstant = getInstant(date, statedTime, timeZone);
  // The other half of the day is taken only when it is the time of arrival.
  const isHalfDayOff = Math.abs(Math.abs(receivedAt - statedInstant) - DAY_MS / 2) <= HOUR_MS;
  if (otherTime === undefined || !isHalfDayOff) return statedInstant;
  const otherInstant = getInstant(date, otherTime, timeZone);
  return Math.abs(receivedAt - otherInstant) <= HOUR_MS ? otherInstant : statedInstant;
}

/** Reads the first date of the text as the instant nearest before `receivedAt`. The result is never after it. */
export function resolveTime(
  tokens: readonly AlertToken[],
  receivedAt: Instant,
  timeZone: string,
): ResolvedTime | undefined {
  const dateIndex = tokens.findIndex(isDateToken);
  const dateToken = tokens[dateIndex];
  if (!dateToken) return undefined;
  const latestDate = getLocalDate(receivedAt + MAX_CLOCK_SKEW_MS, timeZone);
  const date = listDateParts(dateToken.text, Number(latestDate.slice(0, 4)))
    .map(formatDate)
    .filter((candidate) => candidate !== undefined && candidate <= latestDate)
    .sort()
    .at(-1);
  if (!date) return undefined;

  const timeToken = tokens
    .slice(Math.max(0, dateIndex - MAX_TIME_DISTANCE), dateIndex + MAX_TIME_DISTANCE + 1)
    .find(({ kind }) => kind === 'time');
  const instant = resolveInstant(date, timeToken ? listTimes(timeToken.text) : [], receivedAt, timeZone);
  if (receivedAt - instant > MAX_AGE_MS) return undefined;
  const { start, end } = timeToken ?? dateToken;
  return {
    occurredAt: Math.min(instant, receivedAt),
    start: Math.min(start, dateToken.start),
    end: Math.max(end, dateToken.end),
  };
}
