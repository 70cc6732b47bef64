import { addMonths, type LocalDate } from '@safi/core/calendar';
import { getMovementKind, getPartitionsInRange } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import { memoizeByPartition, type AccountData, type MonthPartition, type Transaction } from '@safi/core/records';
import { getMerchantKey } from '@safi/core/reference';

const HISTORY_MONTH_COUNT = 36;
/** Bounds the work for a shop that the user visits daily: its older months are not read. */
const MAX_PAYEE_PAYMENT_COUNT = 200;

/** The payments of each payee, newest first. */
export type PaymentsByPayee = ReadonlyMap<string, Transaction[]>;

/** False for an own transfer, a card repayment, a refund, a plan's payment and an unnamed entry that was typed. */
export function canRepeat(transaction: Transaction): boolean {
  const { link, merchant, source, categoryId } = transaction;
  if (link && link.kind !== 'rule') return false;
  if (merchant === undefined && categoryId !== 'salary' && (source === 'manual' || source === 'voice')) return false;
  const kind = getMovementKind(transaction);
  return kind === 'spending' || kind === 'income';
}

/** A name that has no merchant key, such as a number, is its own key. */
export function getNameKey(name = ''): string {
  return getMerchantKey(name) || name;
}

/** Unnamed payments share one name. So do salaries, because only some of a bank's texts name the employer. */
function getPayeeName({ merchant, categoryId }: Transaction): string {
  return categoryId === 'salary' ? categoryId : getNameKey(merchant);
}

export function getPayeeKey(transaction: Transaction): string {
  return `${transaction.direction} ${transaction.currency} ${getPayeeName(transaction)}`;
}

const groupByName = memoizeByPartition(({ records }: MonthPartition<Transaction>) => groupBy(records, getPayeeName));
const groupByPayee = memoizeByPartition((sameName: readonly Transaction[]) =>
  groupBy(sameName.filter(canRepeat), getPayeeKey),
);

export function listPaymentsByPayee(data: AccountData, today: LocalDate): PaymentsByPayee {
  const paymentsByPayee = new Map<string, Transaction[]>();
  const countByName = new Map<string, number>();
  const range = { startDate: addMonths(today, -HISTORY_MONTH_COUNT), endDate: today };
  for (const partition of getPartitionsInRange(data, range)) {
    groupByName(partition).forEach((transactions, name) => {
      const readCount = countByName.get(name) ?? 0;
      if (readCount >= MAX_PAYEE_PAYMENT_COUNT) return;
      groupByPayee(transactions).forEach((payments, payeeKey) => {
        const allPayments = paymentsByPayee.get(payeeKey)?.concat(payments) ?? payments;
        paymentsByPayee.set(payeeKey, allPayments);
        countByName.set(name, Math.max(countByName.get(name) ?? 0, allPayments.length));
      });
    });
  }
  return paymentsByPayee;
}
