import type { LocalDate } from '@safi/core/calendar';
import { groupBy } from '@safi/core/primitives';

import { formatDateParts, type DateParts } from '../cells/dateCell';
import { AmbiguityError } from '../errors';
import { getDayOrdinal } from './decideDateOrder';

type FullDate = Required<DateParts>;

interface YearEvidence {
  /** The dates that the file prints with a year: its period, its issue date, other rows. */
  fullDates: readonly DateParts[];
  answer?: number;
  today: LocalDate;
}

const MAX_DISTANCE_DAY_COUNT = 62;
const OFFERED_YEAR_COUNT = 6;

/** Numbers the years from 0 at the first date. A jump of more than six months between neighbours crosses a new year. */
function assignRelativeYears<Value extends DateParts>(dates: readonly Value[]): (Value & FullDate)[] {
  let year = 0;
  return dates.map((date, index) => {
    const monthDifference = date.month - (dates[index - 1] ?? date).month;
    if (Math.abs(monthDifference) > 6) year -= Math.sign(monthDifference);
    return { ...date, year };
  });
}

/** Returns the year of `latest` that puts the most `fullDates` nearest to the rows, or undefined on a tie. */
function findLatestYear(earliest: FullDate, latest: FullDate, fullDates: readonly DateParts[]): number | undefined {
  const spannedDayCount = getDayOrdinal(latest) - getDayOrdinal(earliest);
  const nearestYears = fullDates.flatMap((date) => {
    function getDistance(year: number): number {
      const daysAfterLatest = getDayOrdinal(date) - getDayOrdinal({ ...latest, year });
      return Math.max(0, daysAfterLatest, -daysAfterLatest - spannedDayCount);
    }
    return [0, 1, -1]
      .map((offset) => (date.year ?? 0) + offset)
      .filter((year) => getDistance(year) <= MAX_DISTANCE_DAY_COUNT)
      .sort((first, second) => getDistance(first) - getDistance(second))
      .slice(0, 1);
  });
  const [largestGroup = [], secondLargestGroup = []] = [...groupBy(nearestYears, (year) => year).values()].sort(
    (first, second) => second.length - first.length,
  );
  return largestGroup.length > secondLargestGroup.length ? largestGroup[0] : undefined;
}

/** Gives a year to each of `dates`, which have none and are in the order of the file. */
export function assignYears<Value extends DateParts & { dateText: string }>(
  dates: readonly Value[],
  { fullDates, answer, today }: YearEvidence,
): (Value & FullDate)[] {
  const relativeDates = assignRelativeYears(dates);
  const sortedDates = [...relativeDates].sort((first, second) => getDayOrdinal(first) - getDayOrdinal(second));
  const [earliest] = sortedDates;
  const latest = sortedDates.at(-1);
  if (!earliest || !latest) return [];

  const latestYear = answer ?? findLatestYear(earliest, latest, fullDates);
  if (latestYear) return relativeDates.map((date) => ({ ...date, year: date.year - latest.year + latestYear }));

  const years = Array.from({ length: OFFERED_YEAR_COUNT }, (_, index) => parseInt(today, 10) - index);
  const options = years.flatMap((year) => {
    const reading = formatDateParts({ ...latest, year });
    return reading && reading <= today ? [{ answer: { year }, reading }] : [];
  });
  throw new AmbiguityError({ setting: 'year', example: latest.dateText, options });
}
