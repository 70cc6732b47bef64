import { isDateInRange, type DateRange } from '@safi/core/calendar';
import {
  calculateTotals,
  createExclusionTest,
  getExclusionKey,
  getPartitionsInRange,
  type Totals,
} from '@safi/core/ledger';
import { memoizeByPartition, type AccountData, type MonthPartition, type Transaction } from '@safi/core/records';

import { listNoticeBills } from '../dueNotices/noticeBills';
import { BILL_KINDS } from './bill';

function isBillPayment({ link }: Transaction): boolean {
  return link !== undefined && BILL_KINDS.some((kind) => kind === link.kind);
}

const listBillPayments = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  records.filter(isBillPayment),
);

/** Returns the budgeted spending in `range` that paid bills due in `dueRange`. */
export function listBudgetedBillPayments(data: AccountData, dueRange: DateRange, range: DateRange): Transaction[] {
  const isExcluded = createExclusionTest(getExclusionKey(data));
  return getPartitionsInRange(data, range)
    .flatMap((partition) => listBillPayments(partition))
    .filter(({ link, localDate }) => isDateInRange(link?.dueDate ?? localDate, dueRange))
    .concat(listNoticeBills(data, dueRange).flatMap(({ payment }) => payment ?? []))
    .filter((payment) => isDateInRange(payment.localDate, range) && !isExcluded(payment));
}

export function getBillPaymentTotals(data: AccountData, dueRange: DateRange, range: DateRange): Totals {
  return calculateTotals(listBudgetedBillPayments(data, dueRange, range), data.ledger.currency);
}

/** `period` set nothing aside for the bill of another period, so its payment is ordinary spending. */
export function sumBillPayments(data: AccountData, period: DateRange, range: DateRange = period): number {
  return getBillPaymentTotals(data, period, range).spentMinor;
}
