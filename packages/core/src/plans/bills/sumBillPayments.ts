import { isDateInRange, type DateRange } from '@safi/core/calendar';
import { calculateTotals, getPartitionsInRange } from '@safi/core/ledger';
import { memoizeByPartition, type AccountData, type MonthPartition, type Transaction } from '@safi/core/records';

import { listNoticeBills } from '../dueNotices/noticeBills';
import { BILL_KINDS } from './bill';

function isBudgetedBillPayment({ link, isExcludedFromBudget }: Transaction): boolean {
  return link !== undefined && !isExcludedFromBudget && BILL_KINDS.some((kind) => kind === link.kind);
}

const listBillPayments = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  records.filter(isBudgetedBillPayment),
);

/**
 * Returns the part of the budgeted spending in `range` that paid bills due in `period`, in the ledger's currency.
 * `period` set nothing aside for the bill of another period, so its payment is ordinary spending.
 */
export function sumBillPayments(data: AccountData, period: DateRange, range: DateRange = period): number {
  const payments = getPartitionsInRange(data, range)
    .flatMap((partition) => listBillPayments(partition))
    .filter(({ link, localDate }) => isDateInRange(link?.dueDate ?? localDate, period))
    .concat(
      listNoticeBills(data, period).flatMap(({ payment }) => (payment && !payment.isExcludedFromBudget ? payment : [])),
    )
    .filter(({ localDate }) => isDateInRange(localDate, range));
  return calculateTotals(payments, data.ledger.currency).spentMinor;
}
