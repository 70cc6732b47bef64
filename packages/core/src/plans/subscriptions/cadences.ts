import { countDaysBetween, DAY_MS, type LocalDate } from '@safi/core/calendar';
import type { RecurringRule, Transaction } from '@safi/core/records';

import { getDueDate } from '../schedule/dueDates';

export interface Cadence extends Pick<RecurringRule, 'frequency' | 'interval'> {
  /** The average length of one period. */
  dayCount: number;
  toleranceDayCount: number;
  minPaymentCount: number;
}

export const CADENCES: readonly Cadence[] = [
  { frequency: 'weekly', interval: 1, dayCount: 7, toleranceDayCount: 1, minPaymentCount: 4 },
  { frequency: 'weekly', interval: 2, dayCount: 14, toleranceDayCount: 2, minPaymentCount: 4 },
  { frequency: 'monthly', interval: 1, dayCount: 30, toleranceDayCount: 5, minPaymentCount: 3 },
  { frequency: 'monthly', interval: 2, dayCount: 61, toleranceDayCount: 5, minPaymentCount: 3 },
  { frequency: 'monthly', interval: 3, dayCount: 91, toleranceDayCount: 7, minPaymentCount: 3 },
  { frequency: 'monthly', interval: 6, dayCount: 183, toleranceDayCount: 10, minPaymentCount: 3 },
  { frequency: 'yearly', interval: 1, dayCount: 365, toleranceDayCount: 10, minPaymentCount: 2 },
];

/** One payment in a row may be missing, as when its text was deleted. */
const MAX_PERIOD_COUNT = 2;
const MAX_ESTIMATE_ERROR_DAY_COUNT = 4;

export function isMonthly({ frequency, interval }: Pick<Cadence, 'frequency' | 'interval'>): boolean {
  return frequency === 'monthly' && interval === 1;
}

export function addPeriods(date: LocalDate, { frequency, interval }: Cadence, periodCount: number): LocalDate {
  return getDueDate({ frequency, interval, startDate: date }, periodCount);
}

export function estimatePeriodCount(earlier: Transaction, later: Transaction, { dayCount }: Cadence): number {
  return Math.round((later.occurredAt - earlier.occurredAt) / DAY_MS / dayCount);
}

/** Returns the whole periods from `earlier` to `later`, or 0 when `later` is off the schedule. */
export function countPeriodsBetween(earlier: Transaction, later: Transaction, cadence: Cadence): number {
  const elapsedDayCount = (later.occurredAt - earlier.occurredAt) / DAY_MS;
  const periodCount = Math.round(elapsedDayCount / cadence.dayCount);
  if (periodCount < 1 || periodCount > MAX_PERIOD_COUNT) return 0;
  // Rules out most pairs without date arithmetic, which is slow.
  const estimatedOffset = elapsedDayCount - periodCount * cadence.dayCount;
  if (Math.abs(estimatedOffset) > cadence.toleranceDayCount + MAX_ESTIMATE_ERROR_DAY_COUNT) return 0;
  const offsetDayCount =
    cadence.frequency === 'weekly'
      ? countDaysBetween(earlier.localDate, later.localDate) - periodCount * cadence.dayCount
      : countDaysBetween(addPeriods(earlier.localDate, cadence, periodCount), later.localDate);
  return Math.abs(offsetDayCount) <= cadence.toleranceDayCount ? periodCount : 0;
}
