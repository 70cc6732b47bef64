import { addDays, getInstant, type DateRange, type Instant, type LocalDate } from '@safi/core/calendar';
import type { AccountData, RecordChange } from '@safi/core/records';

export const SEED_TIME_ZONE = 'Africa/Cairo';

const LAST_EVENT_TIME_TODAY = '09:30';

export interface SeedContext {
  /** The account after all earlier steps. */
  data: AccountData;
  isPro: boolean;
  now: Instant;
  today: LocalDate;
  /** The budget periods of the history, oldest first. The last one holds `today`. */
  periods: readonly DateRange[];
}

export type SeedStep = (context: SeedContext) => RecordChange[];

/** Today's `time` must be 09:30 at the latest. An earlier `now` scales today's times, which keeps their order. */
export function getPastInstant({ now, today }: SeedContext, daysAgo: number, time: string): Instant {
  const instant = getInstant(addDays(today, -daysAgo), time, SEED_TIME_ZONE);
  if (daysAgo > 0) return instant;
  const dayStartAt = getInstant(today, '00:00', SEED_TIME_ZONE);
  const lastEventAt = getInstant(today, LAST_EVENT_TIME_TODAY, SEED_TIME_ZONE);
  const scale = Math.min(1, (now - dayStartAt) / (lastEventAt - dayStartAt));
  return dayStartAt + Math.floor((instant - dayStartAt) * scale);
}

/** Returns every date of the history up to and including today, oldest first. */
export function listHistoryDates({ periods, today }: SeedContext): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = periods[0]?.startDate ?? today; date <= today; date = addDays(date, 1)) dates.push(date);
  return dates;
}
