import { sumBy } from '@safi/core/primitives';

import { addDays, countDaysBetween, getDayOfMonth, getWeekday, type LocalDate } from './localDate';
import {
  countPeriodsPerYear,
  getPayday,
  getPaydayIndex,
  LAST_DAY_OF_MONTH,
  MAX_EARLY_SALARY_DAY_COUNT,
  MIN_PAYDAY_GAP,
  PAY_WEEK_COUNTS,
  type PaySchedule,
} from './paySchedule';

/** A weekend or a holiday moves a salary by up to this many days. */
const TOLERANCE_DAY_COUNT = 3;
/** Older salaries may follow an earlier job's schedule. */
const MAX_SALARY_COUNT = 8;
const SHORTEST_MONTH_DAY_COUNT = 28;
const SCORES = { exact: 2, movedByWeekend: 1, near: 0, unmatched: -2 };

/** In order of preference among schedules that fit equally well. */
function listCandidates(dates: readonly LocalDate[], weekendDays: number[]): PaySchedule[] {
  const days = [...new Set(dates.map(getDayOfMonth).filter((day) => day <= SHORTEST_MONTH_DAY_COUNT))];
  return [
    ...days.map((day): PaySchedule => ({ kind: 'monthly', day })),
    { kind: 'lastWorkingDay', weekendDays },
    { kind: 'monthly', day: LAST_DAY_OF_MONTH },
    ...PAY_WEEK_COUNTS.flatMap((weekCount) =>
      dates.map((anchorDate): PaySchedule => ({ kind: 'weekly', weekCount, anchorDate })),
    ),
    ...days.flatMap((day) =>
      [...days, LAST_DAY_OF_MONTH]
        .filter((secondDay) => secondDay - day >= MIN_PAYDAY_GAP)
        .map((secondDay): PaySchedule => ({ kind: 'twiceMonthly', day, secondDay })),
    ),
  ];
}

/** A payday with no salary counts against `schedule`, as does a salary with no payday. */
function scoreSchedule(schedule: PaySchedule, dates: readonly LocalDate[], weekendDays: number[]): number {
  const earlyDayCount = countPeriodsPerYear(schedule) === 12 ? MAX_EARLY_SALARY_DAY_COUNT : TOLERANCE_DAY_COUNT;
  const getIndex = (date: LocalDate): number => getPaydayIndex(schedule, addDays(date, earlyDayCount));
  const indexes = dates.map(getIndex);
  const unpaidCount = Math.max(...indexes) - Math.min(...indexes) + 1 - new Set(indexes).size;
  const salaryScore = sumBy(dates, (date) => {
    const payday = getPayday(schedule, getIndex(date));
    if (payday === date) return SCORES.exact;
    if (countDaysBetween(payday, date) > TOLERANCE_DAY_COUNT) return SCORES.unmatched;
    return weekendDays.includes(getWeekday(payday)) ? SCORES.movedByWeekend : SCORES.near;
  });
  return salaryScore + unpaidCount * SCORES.unmatched;
}

/** Returns the schedule that fits `salaryDates` best. It follows the salary if any of them missed its payday. */
export function inferPaySchedule(salaryDates: readonly LocalDate[], weekendDays: number[]): PaySchedule | undefined {
  const dates = [...new Set(salaryDates)].sort().reverse().slice(0, MAX_SALARY_COUNT);
  if (dates.length < 2) return undefined;
  const [best] = listCandidates(dates, weekendDays)
    .map((schedule) => ({ schedule, score: scoreSchedule(schedule, dates, weekendDays) }))
    .sort((first, second) => second.score - first.score);
  if (!best || best.score <= 0) return undefined;
  const { schedule } = best;
  const isPunctual = dates.every((date) => getPayday(schedule, getPaydayIndex(schedule, date)) === date);
  return isPunctual ? schedule : { ...schedule, followsSalary: true };
}
