import { addDays, countDaysBetween, type LocalDate } from '@safi/core/calendar';
import { createExclusionTest, getExclusionKey, getTransactionsInRange, sumTransactionEffects } from '@safi/core/ledger';
import { listNoticeBills } from '@safi/core/plans';
import { groupBy, sumBy } from '@safi/core/primitives';
import type { AccountData, Transaction } from '@safi/core/records';
import { getMerchantKey } from '@safi/core/reference';

import type { ScheduledPayment } from './scheduledFlows';

const MIN_HISTORY_DAY_COUNT = 14;
const MAX_HISTORY_DAY_COUNT = 84;
const MAX_BILL_DEVIATION = 0.5;
/** A payment is a one-off when it exceeds both of these. */
const ONE_OFF_TOTAL_RATIO = 0.25;
const ONE_OFF_MEDIAN_MULTIPLE = 10;

interface Expense extends Pick<Transaction, 'walletId' | 'localDate'> {
  spentMinor: number;
}

/** A bill's payments from before its rule or plan was made have no link. */
function resemblesBill(transaction: Transaction, bill: ScheduledPayment): boolean {
  const { amountMinor, currency, merchant, categoryId, type } = transaction;
  if (currency !== bill.currency || Math.abs(amountMinor - bill.amountMinor) > bill.amountMinor * MAX_BILL_DEVIATION)
    return false;
  if (amountMinor === bill.amountMinor && (categoryId === bill.categoryId || type === 'transfer')) return true;
  return merchant !== undefined && getMerchantKey(merchant) === getMerchantKey(bill.merchant ?? bill.name);
}

/** Returns the spending before `today` that is budgeted and pays no bill, newest first. */
function listEverydayExpenses(data: AccountData, today: LocalDate, payments: readonly ScheduledPayment[]): Expense[] {
  const range = { startDate: addDays(today, -MAX_HISTORY_DAY_COUNT), endDate: addDays(today, -1) };
  const debits = payments.filter(({ direction, isOwnTransfer }) => direction === 'debit' && !isOwnTransfer);
  const bills = [...new Map(debits.map((bill) => [bill.sourceId, bill])).values()];
  const noticePaymentIds = new Set(listNoticeBills(data, range).map(({ payment }) => payment?.id));
  const isExcluded = createExclusionTest(getExclusionKey(data));
  return getTransactionsInRange(data, range)
    .filter((transaction) => !transaction.link && !isExcluded(transaction) && !noticePaymentIds.has(transaction.id))
    .filter((transaction) => !bills.some((bill) => resemblesBill(transaction, bill)))
    .map((transaction) => ({
      walletId: transaction.walletId,
      localDate: transaction.localDate,
      spentMinor: sumTransactionEffects([transaction], data.ledger.currency).spentMinor,
    }))
    .filter(({ spentMinor }) => spentMinor !== 0);
}

/** A large refund is a one-off too. */
function omitOneOffs(expenses: readonly Expense[]): Expense[] {
  const amounts = Float64Array.from(expenses, ({ spentMinor }) => Math.abs(spentMinor)).sort();
  const medianMinor = amounts[Math.floor(amounts.length / 2)] ?? 0;
  const totalMinor = sumBy(expenses, ({ spentMinor }) => Math.max(0, spentMinor));
  const maxMinor = Math.max(totalMinor * ONE_OFF_TOTAL_RATIO, medianMinor * ONE_OFF_MEDIAN_MULTIPLE);
  return expenses.filter(({ spentMinor }) => Math.abs(spentMinor) <= maxMinor);
}

/**
 * Returns the mean daily spending by wallet id, in the ledger's currency, without the bills in `payments`.
 * Undefined when the history is too short.
 */
export function estimateDailySpending(
  data: AccountData,
  today: LocalDate,
  payments: readonly ScheduledPayment[],
): Map<string | undefined, number> | undefined {
  const expenses = listEverydayExpenses(data, today, payments);
  const dayCount = countDaysBetween(expenses.at(-1)?.localDate ?? today, today);
  if (dayCount < MIN_HISTORY_DAY_COUNT) return undefined;
  return new Map(
    [...groupBy(omitOneOffs(expenses), ({ walletId }) => walletId)].map(([walletId, walletExpenses]) => {
      const totalMinor = sumBy(walletExpenses, ({ spentMinor }) => spentMinor);
      return [walletId, Math.max(0, Math.round(totalMinor / dayCount))];
    }),
  );
}
