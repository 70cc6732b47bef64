import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getMonth,
  getPayday,
  isDateInRange,
  MAX_EARLY_SALARY_DAY_COUNT,
  type DateRange,
  type LocalDate,
  type PaySchedule,
} from '@safi/core/calendar';
import {
  memoizeByPartition,
  type AccountData,
  type Capture,
  type MonthPartition,
  type Transaction,
} from '@safi/core/records';

import { getMovementKind } from '../spending';
import { getPartitionsInRange } from '../totals';

export type PeriodData = Pick<AccountData, 'ledger' | 'transactions' | 'captures'>;

interface SalaryCredit {
  localDate: LocalDate;
  amountMinor: number;
}

const MAX_LATE_DAY_COUNT = 7;
/** A credit under this share of the previous salary is an advance or an allowance. */
const MIN_SALARY_RATIO = 0.3;

const listPostedSalaries = memoizeByPartition(({ records }: MonthPartition<Transaction>): SalaryCredit[] =>
  records.filter((transaction) => transaction.categoryId === 'salary' && getMovementKind(transaction) === 'income'),
);

/** A salary text that waits, for instance over the quota, has arrived all the same. */
const listWaitingSalaries = memoizeByPartition(({ records }: MonthPartition<Capture>, timeZone: string) =>
  records.flatMap(({ state, walletId, parsed, receivedAt }): SalaryCredit[] =>
    state === 'pending' && walletId !== undefined && parsed?.categoryId === 'salary' && parsed.direction === 'credit'
      ? [{ localDate: getLocalDate(parsed.occurredAt ?? receivedAt, timeZone), amountMinor: parsed.amountMinor }]
      : [],
  ),
);

function listSalaries(data: PeriodData, range: DateRange): SalaryCredit[] {
  const months = [getMonth(range.startDate), getMonth(range.endDate)];
  const capturePartitions = data.ledger.isShared ? [] : data.captures.filter(({ month }) => months.includes(month));
  return [
    ...getPartitionsInRange(data, range).flatMap((partition) => listPostedSalaries(partition)),
    ...capturePartitions.flatMap((partition) => listWaitingSalaries(partition, data.ledger.timeZone)),
  ].filter(({ localDate }) => isDateInRange(localDate, range));
}

/** Returns the days on which a credit belongs to payday `index`. The windows of two paydays never overlap. */
function getSalaryWindow(schedule: PaySchedule, index: number): DateRange {
  const payday = getPayday(schedule, index);
  const countHalfwayDays = (offset: number): number =>
    Math.floor((Math.abs(countDaysBetween(payday, getPayday(schedule, index + offset))) - 1) / 2);
  return {
    startDate: addDays(payday, -Math.min(MAX_EARLY_SALARY_DAY_COUNT, countHalfwayDays(-1))),
    endDate: addDays(payday, Math.min(MAX_LATE_DAY_COUNT, countHalfwayDays(1))),
  };
}

/**
 * Returns the day on which the period of payday `index` starts, as known on `today`. A late salary is expected tomorrow
 * until its window ends, unless the previous one was not recorded either.
 */
export function getPeriodStart(data: PeriodData, schedule: PaySchedule, index: number, today: LocalDate): LocalDate {
  const payday = getPayday(schedule, index);
  if (!schedule.followsSalary) return payday;
  const window = getSalaryWindow(schedule, index);
  const previousAmounts = listSalaries(data, getSalaryWindow(schedule, index - 1)).map(
    ({ amountMinor }) => amountMinor,
  );
  const minAmountMinor = previousAmounts.length > 0 ? Math.min(...previousAmounts) * MIN_SALARY_RATIO : 0;
  const [salaryDate] = listSalaries(data, window)
    .filter(({ amountMinor }) => amountMinor >= minAmountMinor)
    .map(({ localDate }) => localDate)
    .sort();
  const isLate = previousAmounts.length > 0 && today >= payday && today < window.endDate;
  return salaryDate ?? (isLate ? addDays(today, 1) : payday);
}
