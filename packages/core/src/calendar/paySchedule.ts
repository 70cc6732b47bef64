import { addDays, addMonths, countDaysBetween, getWeekday, type DateRange, type LocalDate } from './localDate';

/** As a day of the month, it stands for the last day of a shorter month too. */
export const LAST_DAY_OF_MONTH = 31;
/** The least number of days from the first to the second payday of a month. */
export const MIN_PAYDAY_GAP = 10;
/** Employers pay up to this early before Eid and Christmas. */
export const MAX_EARLY_SALARY_DAY_COUNT = 10;
export const PAY_WEEK_COUNTS = [1, 2, 4] as const;

export type PaySchedule = (
  | { kind: 'monthly'; day: number }
  /** `weekendDays` holds 0 for Sunday to 6 for Saturday. */
  | { kind: 'lastWorkingDay'; weekendDays: number[] }
  /** `day` is before `secondDay`. */
  | { kind: 'twiceMonthly'; day: number; secondDay: number }
  /** `anchorDate` is any one payday. */
  | { kind: 'weekly'; weekCount: (typeof PAY_WEEK_COUNTS)[number]; anchorDate: LocalDate }
) & {
  /** A salary credit near a payday starts the period in its place. */
  followsSalary?: boolean;
};

export const CALENDAR_MONTHS: PaySchedule = { kind: 'monthly', day: 1 };

/** The month of payday 0 in the schedules that follow the calendar. */
const EPOCH_DATE = '2000-01-01';
const YEAR_DAY_COUNT = 365.2425;

export function countPeriodsPerYear(schedule: PaySchedule): number {
  if (schedule.kind === 'weekly') return 52 / schedule.weekCount;
  return schedule.kind === 'twiceMonthly' ? 24 : 12;
}

/** What the app calls one period. */
export type PeriodUnit = 'month' | 'week' | 'period';

export function getPeriodUnit(schedule: PaySchedule): PeriodUnit {
  const periodCount = countPeriodsPerYear(schedule);
  if (periodCount === 12) return 'month';
  return periodCount === 52 ? 'week' : 'period';
}

/** False for plain calendar months, which are also the schedule of someone who named no payday. */
export function hasPayday(schedule: PaySchedule): boolean {
  return schedule.kind !== 'monthly' || schedule.day !== 1 || schedule.followsSalary === true;
}

/** Consecutive paydays have consecutive values of `index`, which can be negative. */
export function getPayday(schedule: PaySchedule, index: number): LocalDate {
  switch (schedule.kind) {
    case 'monthly':
      return addMonths(EPOCH_DATE, index, schedule.day);
    case 'twiceMonthly':
      return addMonths(EPOCH_DATE, Math.floor(index / 2), index % 2 === 0 ? schedule.day : schedule.secondDay);
    case 'weekly':
      return addDays(schedule.anchorDate, index * schedule.weekCount * 7);
    case 'lastWorkingDay': {
      let date = addMonths(EPOCH_DATE, index, LAST_DAY_OF_MONTH);
      while (schedule.weekendDays.includes(getWeekday(date))) date = addDays(date, -1);
      return date;
    }
  }
}

/** Returns the index of the latest payday on or before `date`. */
export function getPaydayIndex(schedule: PaySchedule, date: LocalDate): number {
  if (schedule.kind === 'weekly')
    return Math.floor(countDaysBetween(schedule.anchorDate, date) / (schedule.weekCount * 7));
  const yearCount = countDaysBetween(EPOCH_DATE, date) / YEAR_DAY_COUNT;
  let index = Math.ceil(yearCount * countPeriodsPerYear(schedule)) + 1;
  while (getPayday(schedule, index) > date) index -= 1;
  return index;
}

/** Returns the days from one payday of `schedule` up to the next. A ledger's periods come from `getPayPeriod`. */
export function getScheduledPeriod(schedule: PaySchedule, date: LocalDate): DateRange {
  const index = getPaydayIndex(schedule, date);
  return { startDate: getPayday(schedule, index), endDate: addDays(getPayday(schedule, index + 1), -1) };
}
