import { addDays, type LocalDate } from '@safi/core/calendar';
import { memoizeByPartition, type ActiveDay } from '@safi/core/records';

/** Counts the consecutive active days up to `today`. An inactive `today` is not missed until it ends. */
export const countStreakDays = memoizeByPartition((activeDays: readonly ActiveDay[], today: LocalDate): number => {
  const activeDates = new Set(activeDays.map(({ id }) => id));
  const lastDate = activeDates.has(today) ? today : addDays(today, -1);
  let dayCount = 0;
  while (activeDates.has(addDays(lastDate, -dayCount))) dayCount += 1;
  return dayCount;
});
