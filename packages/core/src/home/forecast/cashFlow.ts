import type { LocalDate } from '@safi/core/calendar';
import type { Bill } from '@safi/core/plans';

/** One expected change of the money in accounts and cash. */
export interface CashFlow extends Pick<Bill, 'sourceId' | 'name' | 'categoryId' | 'dueDate' | 'isEstimate'> {
  kind: Bill['kind'] | 'circlePayout';
  /** The day that it counts on, which is after `dueDate` when it is late. */
  date: LocalDate;
  /** In the ledger's currency; negative when money leaves. */
  changeMinor: number;
}

/** An older unpaid bill is taken to be paid in a way that Safi did not see. */
export const MAX_OVERDUE_DAY_COUNT = 31;
