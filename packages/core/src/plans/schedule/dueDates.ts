import {
  addDays,
  addMonths,
  countDaysBetween,
  getDayOfMonth,
  type DateRange,
  type LocalDate,
} from '@safi/core/calendar';
import type { Frequency } from '@safi/core/records';

export interface Schedule {
  frequency: Frequency;
  /** The count of weeks, months or years between two due dates. */
  interval: number;
  /** The first due date. */
  startDate: LocalDate;
  /** The day of the month; a shorter month uses its last day. Defaults to the day of `startDate`. */
  anchorDay?: number;
}

const MAX_DAY_COUNTS: Record<Frequency, number> = { weekly: 7, monthly: 31, yearly: 366 };

/** Returns `anchorDay` where it gives `date`, as 31 gives 28 February, and otherwise the day of `date`. */
export function resolveAnchorDay(date: LocalDate, anchorDay = getDayOfMonth(date)): number {
  return addMonths(date, 0, anchorDay) === date ? anchorDay : getDayOfMonth(date);
}

/** `index` 0 is `startDate`. Each date is computed from `startDate`, so a short month does not shift later ones. */
export function getDueDate({ frequency, interval, startDate, anchorDay }: Schedule, index: number): LocalDate {
  if (frequency === 'weekly') return addDays(startDate, 7 * interval * index);
  return addMonths(startDate, (frequency === 'yearly' ? 12 : 1) * interval * index, anchorDay);
}

function getFirstIndex(schedule: Schedule, minDate: LocalDate): number {
  const maxStepDayCount = MAX_DAY_COUNTS[schedule.frequency] * schedule.interval;
  let index = Math.max(0, Math.floor(countDaysBetween(schedule.startDate, minDate) / maxStepDayCount));
  while (getDueDate(schedule, index) < minDate) index += 1;
  return index;
}

/** Returns the first due date on or after `minDate`. */
export function getNextDueDate(schedule: Schedule, minDate: LocalDate): LocalDate {
  return getDueDate(schedule, getFirstIndex(schedule, minDate));
}

/** Returns the last due date before `date`, or `startDate` when none is. */
export function getPreviousDueDate(schedule: Schedule, date: LocalDate): LocalDate {
  return getDueDate(schedule, Math.max(0, getFirstIndex(schedule, date) - 1));
}

/** Returns the first `dateCount` due dates on or after `minDate`. */
export function listNextDueDates(schedule: Schedule, minDate: LocalDate, dateCount: number): LocalDate[] {
  const firstIndex = getFirstIndex(schedule, minDate);
  return Array.from({ length: dateCount }, (_, offset) => getDueDate(schedule, firstIndex + offset));
}

export function listDueDates(schedule: Schedule, { startDate, endDate }: DateRange): LocalDate[] {
  const dueDates: LocalDate[] = [];
  for (let index = getFirstIndex(schedule, startDate); ; index += 1) {
    const dueDate = getDueDate(schedule, index);
    if (dueDate > endDate) return dueDates;
    dueDates.push(dueDate);
  }
}
