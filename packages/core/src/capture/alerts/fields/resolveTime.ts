import {
  DAY_MS,
  getInstant,
  getLocalDate,
  getLocalTime,
  HOUR_MS,
  type Instant,
  type LocalDate,
} from '@safi/core/calendar';
import type { TextSpan } from '@safi/core/language';
import { padNumber } from '@safi/core/primitives';

import type { Alert, DayMonthOrder } from '../alert';
import type { SenderIdentity } from '../classification/identifySender';
import { findLabel, hasTag, type AlertToken } from '../tokens/token';
import { AFTERNOON_MARK, MORNING_MARK } from '../vocabulary/functionWords';
import {
  COMPACT_DATE,
  getCountryDateOrder,
  listDateCandidates,
  listNumbers,
  selectDates,
  type DateCandidate,
} from './dateCandidates';

interface ResolvedTime extends TextSpan {
  occurredAt: Instant;
}

type Arrival = Pick<Alert, 'channel' | 'receivedAt' | 'dateOrder'>;
type Locale = Pick<SenderIdentity, 'userCountry' | 'timeZone'>;

const YEARLESS_DATE = /^\d+[-/]\d+$/;
/** The bank's clock or zone can be ahead of the phone's. */
const MAX_CLOCK_SKEW_MS = 3 * HOUR_MS;
const MAX_AGE_YEAR_COUNT = 2;
const MAX_TIME_DISTANCE = 4;

/** Returns the `HH:mm:ss` readings of `text`: two for a 12-hour clock with no AM or PM. */
function listTimes(text: string): string[] {
  const [hour = 0, minute = 0, second = 0] = listNumbers(text);
  const formatTime = (fullHour: number): string => `${padNumber(fullHour)}:${padNumber(minute)}:${padNumber(second)}`;
  if (hour > 23) return [];
  if (hour > 12 || hour === 0) return [formatTime(hour)];
  if (MORNING_MARK.test(text)) return [formatTime(hour % 12)];
  if (AFTERNOON_MARK.test(text)) return [formatTime((hour % 12) + 12)];
  return [formatTime(hour), formatTime((hour + 12) % 24)];
}

export function isDateToken(token: AlertToken, index: number, tokens: readonly AlertToken[]): boolean {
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

/** The time of a paste says nothing about an older text, so its date follows the other texts or else the country. */
function getDateOrder(
  { channel, dateOrder, receivedAt }: Arrival,
  { userCountry, timeZone }: Locale,
  candidates: readonly DateCandidate[],
): DayMonthOrder | undefined {
  if (channel !== 'share' || dateOrder) return dateOrder;
  const pasteDate = getLocalDate(receivedAt, timeZone);
  return candidates.some(({ date }) => date === pasteDate) ? undefined : getCountryDateOrder(userCountry);
}

/** Reads the date at `dateIndex` as the instant nearest before `alert.receivedAt`. The result is never after it. */
export function resolveTime(
  tokens: readonly AlertToken[],
  alert: Arrival,
  locale: Locale,
  dateIndex = tokens.findIndex(isDateToken),
): ResolvedTime | undefined {
  const dateToken = tokens[dateIndex];
  if (!dateToken) return undefined;
  const { receivedAt } = alert;
  const { timeZone } = locale;
  const latestDate = getLocalDate(receivedAt + MAX_CLOCK_SKEW_MS, timeZone);
  const year = Number(latestDate.slice(0, 4));
  const earliestDate = `${year - MAX_AGE_YEAR_COUNT}${latestDate.slice(4)}`;
  const candidates = listDateCandidates(dateToken.text, [year, year - 1]).filter(
    ({ date }) => date >= earliestDate && date <= latestDate,
  );
  const date = selectDates(candidates, getDateOrder(alert, locale, candidates)).at(-1);
  if (!date) return undefined;

  const timeToken = tokens
    .slice(Math.max(0, dateIndex - MAX_TIME_DISTANCE), dateIndex + MAX_TIME_DISTANCE + 1)
    .find(({ kind }) => kind === 'time');
  const instant = resolveInstant(date, timeToken ? listTimes(timeToken.text) : [], receivedAt, timeZone);
  const { start, end } = timeToken ?? dateToken;
  return {
    occurredAt: Math.min(instant, receivedAt),
    start: Math.min(start, dateToken.start),
    end: Math.max(end, dateToken.end),
  };
}
