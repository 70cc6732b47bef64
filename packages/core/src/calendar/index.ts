export { inferPaySchedule } from './inferPaySchedule';
export {
  addDays,
  addMonths,
  clampDate,
  countDaysBetween,
  DAY_MS,
  getDayOfMonth,
  getMonth,
  getWeekday,
  HOUR_MS,
  isDateInRange,
  MINUTE_MS,
  type DateRange,
  type LocalDate,
  type Month,
} from './localDate';
export {
  CALENDAR_MONTHS,
  countPeriodsPerYear,
  getPayday,
  getPaydayIndex,
  getPeriodUnit,
  getScheduledPeriod,
  hasPayday,
  LAST_DAY_OF_MONTH,
  MAX_EARLY_SALARY_DAY_COUNT,
  MIN_PAYDAY_GAP,
  PAY_WEEK_COUNTS,
  type PaySchedule,
  type PeriodUnit,
} from './paySchedule';
export { countDaysInRange, getPeriod, shiftPeriod } from './period';
export { getInstant, getLocalDate, getLocalTime, type Instant } from './timeZone';
