import { addDays, type LocalDate } from '@safi/core/calendar';

/** Twelve mean synodic months. The observed Hijri date can differ by a day or two. */
const LUNAR_YEAR_DAY_COUNT = 354.367;

export function addLunarYears(date: LocalDate, yearCount: number): LocalDate {
  return addDays(date, Math.round(yearCount * LUNAR_YEAR_DAY_COUNT));
}

/** Returns the first lunar anniversary of `startDate` on or after `minDate`. */
export function getNextLunarAnniversary(startDate: LocalDate, minDate: LocalDate): LocalDate {
  let yearCount = 1;
  while (addLunarYears(startDate, yearCount) < minDate) yearCount += 1;
  return addLunarYears(startDate, yearCount);
}
