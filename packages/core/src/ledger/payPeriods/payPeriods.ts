import {
  addDays,
  CALENDAR_MONTHS,
  countDaysBetween,
  countPeriodsPerYear,
  getPaydayIndex,
  getScheduledPeriod,
  type DateRange,
  type LocalDate,
  type PaySchedule,
} from '@safi/core/calendar';
import type { DatedSchedule, Ledger } from '@safi/core/records';

import { getPeriodStart, type PeriodData } from './salaryDates';

export type ScheduleFields = Pick<Ledger, 'monthStartDay' | 'paySchedules'>;

/** Without `date`, returns the latest schedule. `monthStartDay` applies before the first of `paySchedules`. */
function findDatedSchedule({ monthStartDay, paySchedules = [] }: ScheduleFields, date?: LocalDate): DatedSchedule {
  const started = paySchedules.filter(({ startDate = '' }) => date === undefined || startDate <= date);
  return started.at(-1) ?? { schedule: { kind: 'monthly', day: monthStartDay } };
}

/** Returns the schedule in force on `date`, or the present one. */
export function getPaySchedule(ledger: ScheduleFields, date?: LocalDate): PaySchedule {
  return findDatedSchedule(ledger, date).schedule;
}

function findPeriod(data: PeriodData, date: LocalDate, today: LocalDate): DateRange {
  const { schedule, startDate: scheduleStart = '' } = findDatedSchedule(data.ledger, date);
  const nextScheduleStart = data.ledger.paySchedules?.find(({ startDate = '' }) => startDate > date)?.startDate;

  let index = getPaydayIndex(schedule, date) + 1;
  while (getPeriodStart(data, schedule, index, today) > date) index -= 1;
  const start = getPeriodStart(data, schedule, index, today);
  const nextStart = getPeriodStart(data, schedule, index + 1, today);
  return {
    startDate: start > scheduleStart ? start : scheduleStart,
    endDate: addDays(nextScheduleStart && nextScheduleStart < nextStart ? nextScheduleStart : nextStart, -1),
  };
}

/**
 * Returns the ledger's period that holds `date`, or the one `offset` periods from it, as known on `date`.
 * The day after its `endDate` is the next payday.
 */
export function getPayPeriod(data: PeriodData, date: LocalDate, offset = 0): DateRange {
  let period = findPeriod(data, date, date);
  for (let step = 0; step < Math.abs(offset); step += 1)
    period = findPeriod(data, offset < 0 ? addDays(period.startDate, -1) : addDays(period.endDate, 1), date);
  return period;
}

/** Like `getPayPeriod`, for figures that are per month. Calendar months replace periods that are shorter than a month. */
export function getPayMonth(data: PeriodData, date: LocalDate, offset = 0): DateRange {
  const paySchedules = data.ledger.paySchedules?.map((dated) =>
    countPeriodsPerYear(dated.schedule) === 12 ? dated : { ...dated, schedule: CALENDAR_MONTHS },
  );
  return getPayPeriod({ ...data, ledger: { ...data.ledger, paySchedules } }, date, offset);
}

/** Returns the periods before `period`, newest first, back to the one that holds `firstDate`. */
export function listEarlierPeriods(data: PeriodData, period: DateRange, firstDate: LocalDate): DateRange[] {
  const periods: DateRange[] = [];
  let earliest = period;
  while (earliest.startDate > firstDate) {
    earliest = findPeriod(data, addDays(earliest.startDate, -1), period.endDate);
    periods.push(earliest);
  }
  return periods;
}

/** Returns how many of a whole period's days `period` has. Only a change of schedule makes the two counts differ. */
export function getPeriodCoverage(
  ledger: ScheduleFields,
  { startDate, endDate }: DateRange,
): { dayCount: number; wholeDayCount: number } {
  const { schedule, startDate: scheduleStart } = findDatedSchedule(ledger, startDate);
  const whole = getScheduledPeriod(schedule, addDays(startDate, Math.floor(countDaysBetween(startDate, endDate) / 2)));
  const wholeDayCount = countDaysBetween(whole.startDate, whole.endDate) + 1;
  const missingDayCount = startDate === scheduleStart ? Math.max(0, countDaysBetween(whole.startDate, startDate)) : 0;
  return { dayCount: wholeDayCount - missingDayCount, wholeDayCount };
}
