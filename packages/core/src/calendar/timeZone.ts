import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

import { DAY_MS, MINUTE_MS, type LocalDate } from './localDate';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

const dayOffsetsByZone = new Map<string, Map<number, number>>();
const dateByDayIndex = new Map<number, LocalDate>();

function getOrCompute<Key, Value>(cache: Map<Key, Value>, key: Key, computeValue: () => Value): Value {
  const cachedValue = cache.get(key);
  if (cachedValue !== undefined) return cachedValue;
  const value = computeValue();
  cache.set(key, value);
  return value;
}

function lookUpOffsetMs(instant: Instant, timeZone: string): number {
  try {
    return -Date.parse(`1970-01-01T00:00:00${formatInTimeZone(instant, timeZone, 'xxx')}`);
  } catch (error) {
    // Hermes rejects some valid zone names; the device's own offset is the nearest substitute.
    if (error instanceof RangeError) return -new Date(instant).getTimezoneOffset() * MINUTE_MS;
    throw error;
  }
}

function getDayStartOffsetMs(dayIndex: number, timeZone: string): number {
  const offsetByDayIndex = getOrCompute(dayOffsetsByZone, timeZone, () => new Map<number, number>());
  return getOrCompute(offsetByDayIndex, dayIndex, () => lookUpOffsetMs(dayIndex * DAY_MS, timeZone));
}

/** `Intl` is slow on Hermes, so it is asked once per day, and per instant only on a day when the offset changes. */
function getOffsetMs(instant: Instant, timeZone: string): number {
  const dayIndex = Math.floor(instant / DAY_MS);
  const offsetMs = getDayStartOffsetMs(dayIndex, timeZone);
  return offsetMs === getDayStartOffsetMs(dayIndex + 1, timeZone) ? offsetMs : lookUpOffsetMs(instant, timeZone);
}

function formatLocalDateTime(instant: Instant, timeZone: string): string {
  return new Date(instant + getOffsetMs(instant, timeZone)).toISOString();
}

export function getLocalDate(instant: Instant, timeZone: string): LocalDate {
  const dayIndex = Math.floor((instant + getOffsetMs(instant, timeZone)) / DAY_MS);
  return getOrCompute(dateByDayIndex, dayIndex, () => formatLocalDateTime(instant, timeZone).slice(0, 10));
}

/** Returns `HH:mm`. */
export function getLocalTime(instant: Instant, timeZone: string): string {
  return formatLocalDateTime(instant, timeZone).slice(11, 16);
}

/**
 * Returns the instant of `time` (`HH:mm` or `HH:mm:ss`) on `date` in `timeZone`.
 * A time that daylight saving skips moves forward; a time that it repeats is the first one.
 */
export function getInstant(date: LocalDate, time: string, timeZone: string): Instant {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const offsetBeforeMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const offsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (candidateMs) => getOffsetMs(wallClockMs - candidateMs, timeZone) === candidateMs,
  );
  return wallClockMs - (offsetMs ?? offsetBeforeMs);
}
