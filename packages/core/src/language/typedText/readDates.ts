import { addDays, addMonths, getWeekday, type LocalDate } from '@safi/core/calendar';
import { padNumber } from '@safi/core/primitives';
import { z } from 'zod';

import { DAY_OF_MONTH_WORD } from '../vocabulary/dates';
import { hasRole, isNumber, mergeTokens, readCount, type Token, type TokenMatch } from './token';

const WEEK_LENGTH = 7;
const MAX_DAY_OF_MONTH = 31;
const MAX_PERIOD_COUNT = 90;
const ORDINAL_SUFFIX = /^(st|nd|rd|th)$/;
const calendarDateSchema = z.iso.date().startsWith('20');

export interface DateContext {
  today: LocalDate;
  isMonthFirst: boolean;
}

function createDateMatch(date: LocalDate | undefined, tokenCount: number): TokenMatch | undefined {
  return date === undefined ? undefined : { role: 'date', text: date, tokenCount };
}

/** Returns the latest such date up to `today`, or undefined when there is none. */
function findPastDate(today: LocalDate, day = 0, month = 0, year?: number): LocalDate | undefined {
  const currentYear = Number(today.slice(0, 4));
  return (year === undefined ? [currentYear, currentYear - 1] : [year < 100 ? 2000 + year : year])
    .map((candidateYear) => `${candidateYear}-${padNumber(month)}-${padNumber(day)}`)
    .find((date) => date <= today && calendarDateSchema.safeParse(date).success);
}

function readNumericDate(text: string, { today, isMonthFirst }: DateContext): LocalDate | undefined {
  const [first, second, third] = text.split(/[-/]/).map(Number);
  if (text.includes('-')) return findPastDate(today, third, second, first);
  return isMonthFirst ? findPastDate(today, second, first, third) : findPastDate(today, first, second, third);
}

/** A weekday is its latest occurrence. With "last", today does not count. */
function matchWeekday([token, nextToken]: readonly Token[], today: LocalDate): TokenMatch | undefined {
  const weekday = hasRole(token, 'past', 'period') ? nextToken : token;
  if (weekday?.role !== 'weekday') return undefined;
  const dayCount = (getWeekday(today) - (weekday.value ?? 0) + WEEK_LENGTH) % WEEK_LENGTH;
  const isPast = hasRole(token, 'past') || hasRole(nextToken, 'past');
  const date = addDays(today, isPast && dayCount === 0 ? -WEEK_LENGTH : -dayCount);
  return createDateMatch(date, isPast || weekday === nextToken ? 2 : 1);
}

/** "3 days ago", "قبل ٣ أيام" and "من ٣ أيام". */
function matchElapsedDays([first, second, third]: readonly Token[], today: LocalDate): TokenMatch | undefined {
  const isMarkerFirst = hasRole(first, 'ago', 'origin');
  if (!isMarkerFirst && !hasRole(third, 'ago')) return undefined;
  const [number, period] = isMarkerFirst ? [second, third] : [first, second];
  const count = readCount(number, MAX_PERIOD_COUNT);
  if (count === undefined || period?.role !== 'period') return undefined;
  return createDateMatch(addDays(today, -count * (period.value ?? 1)), 3);
}

/** "5 Jan", "5th of January", "Jan 5th", "the 5th" and "يوم ٥". */
function matchDayOfMonth(tokens: readonly Token[], today: LocalDate): TokenMatch | undefined {
  const [first] = tokens;
  const hasDayWord = first?.text === DAY_OF_MONTH_WORD;
  const dayIndex = hasRole(first, 'month') || first?.text === 'the' || hasDayWord ? 1 : 0;
  const day = readCount(tokens[dayIndex], MAX_DAY_OF_MONTH);
  if (day === undefined) return undefined;
  const isOrdinal = ORDINAL_SUFFIX.test(tokens[dayIndex + 1]?.text ?? '');
  const dayEndIndex = dayIndex + (isOrdinal ? 2 : 1);
  if (first?.role === 'month') return createDateMatch(findPastDate(today, day, first.value), dayEndIndex);

  const monthIndex = tokens[dayEndIndex]?.text === 'of' ? dayEndIndex + 1 : dayEndIndex;
  const month = tokens[monthIndex];
  if (month?.role === 'month') return createDateMatch(findPastDate(today, day, month.value), monthIndex + 1);
  const isStandaloneOrdinal = dayIndex > 0 && isOrdinal && !hasRole(tokens[dayEndIndex], 'word', 'label');
  if (!isStandaloneOrdinal && !hasDayWord) return undefined;
  const dates = [addMonths(today, 0, day), addMonths(today, -1, day)];
  return createDateMatch(
    dates.find((date) => date <= today),
    dayEndIndex,
  );
}

/** "11pm", "18:30" and "الساعة ٥ العصر". */
function matchTime(tokens: readonly Token[], hasOtherNumber: boolean): TokenMatch | undefined {
  const hourIndex = hasRole(tokens[0], 'hourMarker') ? 1 : 0;
  const [clock, nextToken] = tokens.slice(hourIndex);
  const meridiem = nextToken?.role === 'meridiem' ? nextToken : undefined;
  const isHour = readCount(clock, 12) !== undefined && (meridiem !== undefined || hourIndex > 0);
  if (!clock || !(clock.role === 'clockTime' || (isHour && (hasOtherNumber || clock.end === meridiem?.start))))
    return undefined;
  const [statedHour = 0, minute = 0] = clock.text.split(':').map(Number);
  const hour = meridiem ? (statedHour % 12) + (meridiem.value ?? 0) : statedHour;
  if (hour > 23 || minute > 59) return undefined;
  return { role: 'time', text: `${padNumber(hour)}:${padNumber(minute)}`, tokenCount: hourIndex + (meridiem ? 2 : 1) };
}

function matchDate(tokens: readonly Token[], context: DateContext, allowsDayOfMonth: boolean): TokenMatch | undefined {
  const [token, nextToken] = tokens;
  const { today } = context;
  if (token?.role === 'relativeDay')
    return createDateMatch(addDays(today, -(token.value ?? 0)), hasRole(nextToken, 'meridiem') ? 2 : 1);
  // Before a unit, "1/2" is a fraction.
  if (token?.role === 'numericDate' && !hasRole(nextToken, 'unit'))
    return createDateMatch(readNumericDate(token.text, context), 1);
  return (
    matchWeekday(tokens, today) ??
    matchElapsedDays(tokens, today) ??
    (allowsDayOfMonth ? matchDayOfMonth(tokens, today) : undefined)
  );
}

/**
 * Produces the `date` and `time` tokens of one clause.
 * With `needsAmount`, its only number stays an amount: "Netflix March 15".
 */
export function readDates(clause: readonly Token[], context: DateContext, needsAmount = true): Token[] {
  const hasOtherNumber = !needsAmount || clause.filter(isNumber).length > 1;
  return mergeTokens(clause, (index) => {
    const tokens = clause.slice(index, index + 5);
    // "باقة ٣٠ يوم ٢٥" is a duration and a price.
    const endsDuration = hasRole(tokens[0], 'period') && readCount(clause[index - 1], MAX_DAY_OF_MONTH) !== undefined;
    const date = matchDate(tokens, context, hasOtherNumber && !endsDuration);
    // After "to", a date is the name of a district or street: "taxi to 6 October".
    if (date && isNumber(tokens[0]) && hasRole(clause[index - 1], 'destination')) return { ...date, role: 'word' };
    return date ?? matchTime(tokens, hasOtherNumber);
  });
}
