import { addDays, countDaysInRange, type DateRange, type LocalDate } from '@safi/core/calendar';
import { getPayPeriod, listEarlierPeriods } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';

const MAX_UNRECORDED_DAY_COUNT = 7;

export function findFirstTransactionDate(data: AccountData): LocalDate | undefined {
  const oldestPartition = data.transactions.filter(({ records }) => records.length > 0).at(-1);
  return oldestPartition?.records.at(-1)?.localDate;
}

/** False when the records begin too late for the totals of `range` to be compared or averaged. */
export function hasHistoryFor(data: AccountData, range: DateRange): boolean {
  const firstDate = findFirstTransactionDate(data);
  const toleranceDayCount = Math.min(MAX_UNRECORDED_DAY_COUNT, Math.floor(countDaysInRange(range) / 4));
  return firstDate !== undefined && firstDate <= addDays(range.startDate, toleranceDayCount);
}

/** Returns the periods from that of `today` back to that of the first transaction or limit. */
export function listBudgetPeriods(data: AccountData, today: LocalDate): DateRange[] {
  const budgetDates = data.budgets.map(({ startDate }) => startDate);
  const [firstDate = today] = [today, findFirstTransactionDate(data) ?? today, ...budgetDates].sort();
  const period = getPayPeriod(data, today);
  return [period, ...listEarlierPeriods(data, period, firstDate)];
}
