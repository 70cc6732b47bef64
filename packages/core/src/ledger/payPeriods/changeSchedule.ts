import type { LocalDate, PaySchedule } from '@safi/core/calendar';
import { MAX_MONTH_START_DAY, MAX_PAY_SCHEDULE_COUNT, payScheduleSchema, type Ledger } from '@safi/core/records';

import { getPayPeriod, getPaySchedule, type ScheduleFields } from './payPeriods';
import type { PeriodData } from './salaryDates';

function isSameSchedule(first: PaySchedule, second: PaySchedule): boolean {
  const serializeSchedule = (schedule: PaySchedule): string =>
    JSON.stringify(payScheduleSchema.parse({ ...schedule, followsSalary: schedule.followsSalary === true }));
  return serializeSchedule(first) === serializeSchedule(second);
}

/** Returns the fields of a ledger to which `schedule` has always applied. */
export function buildScheduleFields(schedule: PaySchedule): ScheduleFields {
  if (schedule.kind !== 'monthly' || schedule.day > MAX_MONTH_START_DAY)
    return { monthStartDay: 1, paySchedules: [{ schedule }] };
  return { monthStartDay: schedule.day, paySchedules: schedule.followsSalary ? [{ schedule }] : undefined };
}

/** Returns the ledger with `schedule` applying from the period of `today` on. Earlier periods keep their dates. */
export function changeSchedule(data: PeriodData, schedule: PaySchedule, today: LocalDate): Ledger {
  if (isSameSchedule(schedule, getPaySchedule(data.ledger))) return data.ledger;
  const paySchedules = (data.ledger.paySchedules ?? []).filter(({ changeDate = '' }) => changeDate < today);
  const ledger = { ...data.ledger, paySchedules };
  if (isSameSchedule(schedule, getPaySchedule(ledger))) return ledger;

  const { startDate } = getPayPeriod({ ...data, ledger }, today);
  const hasEarlierRecords = data.transactions.some(({ records }) => (records.at(-1)?.localDate ?? today) < startDate);
  if (!hasEarlierRecords) return { ...ledger, ...buildScheduleFields(schedule) };

  const earlier = paySchedules.filter((dated) => (dated.startDate ?? '') < startDate);
  return {
    ...ledger,
    paySchedules: [...earlier, { schedule, startDate, changeDate: today }].slice(-MAX_PAY_SCHEDULE_COUNT),
  };
}
