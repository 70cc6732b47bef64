/** A calendar date, `YYYY-MM-DD`. These strings sort in date order. */
export type LocalDate = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;

/** Both ends are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// The arithmetic runs in UTC, where no day is skipped or shortened, so the device's time zone cannot affect it.

function formatUtcDate(instant: number): LocalDate {
  return new Date(instant).toISOString().slice(0, 10);
}

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Moves by whole months to `anchorDay`, or to the last day of a month that is shorter. */
export function addMonths(date: LocalDate, monthCount: number, anchorDay = getDayOfMonth(date)): LocalDate {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1 + monthCount;
  return formatUtcDate(Math.min(Date.UTC(year, monthIndex, anchorDay), Date.UTC(year, monthIndex + 1, 0)));
}

/** Returns `endDate − startDate` in days: 0 for the same date. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function clampDate(date: LocalDate, { startDate, endDate }: DateRange): LocalDate {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}
