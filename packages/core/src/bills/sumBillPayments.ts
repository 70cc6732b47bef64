import { isDateInRange, type DateRange } from '../calendar';
import { calculateTotals, getPartitionsInRange } from '../ledger';
import { memoizeByPartition, type AccountData, type MonthPartition, type Transaction } from '../records';
import { BILL_KINDS } from './bill';

function isBudgetedBillPayment({ link, isExcludedFromBudget }: Transaction): boolean {
  return link !== undefined && !isExcludedFromBudget && BILL_KINDS.some((kind) => kind === link.kind);
}

const listBillPayments = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  records.filter(isBudgetedBillPayment),
);

/** Returns the part of the budgeted spending in `range` that paid bills, in the ledger's currency. */
export function sumBillPayments(data: AccountData, range: DateRange): number {
  const payments = getPartitionsInRange(data, range)
    .flatMap((partition) => listBillPayments(partition))
    .filter(({ localDate }) => isDateInRange(localDate, range));
  return calculateTotals(payments, data.ledger.currency).spentMinor;
}
