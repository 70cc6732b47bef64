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

/** Unnamed payments share one key. So do salaries, because only some of a bank's texts name the employer. */
export function getPayeeKey({ direction, currency, merchant, categoryId }: Transaction): string {
  return `${direction} ${currency} ${categoryId === 'salary' ? categoryId : getNameKey(merchant)}`;
}

const groupByPayee = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  groupBy(records.filter(canRepeat), getPayeeKey),
);

export function listPaymentsByPayee(data: AccountData, today: LocalDate): PaymentsByPayee {
  const paymentsByPayee = new Map<string, Transaction[]>();
  const range = { startDate: addMonths(today, -HISTORY_MONTH_COUNT), endDate: today };
  for (const partition of getPartitionsInRange(data, range)) {
    groupByPayee(partition).forEach((monthPayments, payeeKey) => {
      const payments = paymentsByPayee.get(payeeKey) ?? [];
      if (payments.length < MAX_PAYEE_PAYMENT_COUNT) paymentsByPayee.set(payeeKey, payments.concat(monthPayments));
    });
  }
  return paymentsByPayee;
}
