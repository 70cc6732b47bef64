export {
  addDays,
  addMonths,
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
  countPeriodsPerYear,
  getPayday,
  getPaydayIndex,
  getScheduledPeriod,
  LAST_DAY_OF_MONTH,
  PAY_WEEK_COUNTS,
  type PaySchedule,
} from './paySchedule';
export { getPeriod, shiftPeriod } from './period';
export { getInstant, getLocalDate, getLocalTime, type Instant } from './timeZone';
