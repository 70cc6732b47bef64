import { addMonths, type LocalDate } from '@safi/core/calendar';
import { getMovementKind, getPartitionsInRange } from '@safi/core/ledger';
import { memoizeByPartition, type AccountData, type MonthPartition, type Transaction } from '@safi/core/records';
import { getMerchantKey } from '@safi/core/reference';

const HISTORY_MONTH_COUNT = 36;
/** Bounds the work for a shop that the user visits daily: its older months are not read. */
const MAX_PAYEE_PAYMENT_COUNT = 200;

type PayeePayments = [Transaction, ...Transaction[]];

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

/** Equals `groupBy(records, getPayeeName)`. This visits every transaction, so it derives the name once per spelling. */
const groupByName = memoizeByPartition(({ records }: MonthPartition<Transaction>) => {
  const groupsByName = new Map<string, Transaction[]>();
  const groupsBySpelling = new Map<string | undefined, Transaction[]>();
  for (let index = 0; index < records.length; index += 1) {
    const transaction = records[index] as Transaction;
    const spelling = transaction.categoryId === 'salary' ? 'salary' : transaction.merchant;
    let group = groupsBySpelling.get(spelling);
    if (!group) {
      const name = getPayeeName(transaction);
      group = groupsByName.get(name) ?? [];
      groupsByName.set(name, group);
      groupsBySpelling.set(spelling, group);
    }
    group.push(transaction);
  }
  return groupsByName;
});

/** Appends `payment` to the one of `groups` that has its direction and currency. */
function addPayment(groups: PayeePayments[], payment: Transaction): void {
  for (let index = 0; index < groups.length; index += 1) {
    const group = groups[index] as PayeePayments;
    if (group[0].direction === payment.direction && group[0].currency === payment.currency) {
      group.push(payment);
      return;
    }
  }
  groups.push([payment]);
}

function isFull(payments: PayeePayments): boolean {
  return payments.length >= MAX_PAYEE_PAYMENT_COUNT;
}

export function listPaymentsByPayee(data: AccountData, today: LocalDate): PaymentsByPayee {
  const groupsByName = new Map<string, PayeePayments[]>();
  const range = { startDate: addMonths(today, -HISTORY_MONTH_COUNT), endDate: today };
  for (const partition of getPartitionsInRange(data, range)) {
    groupByName(partition).forEach((transactions, name) => {
      const groups = groupsByName.get(name) ?? [];
      if (groups.some(isFull)) return;
      groupsByName.set(name, groups);
      for (const transaction of transactions) if (canRepeat(transaction)) addPayment(groups, transaction);
    });
  }
  return new Map([...groupsByName.values()].flat().map((payments) => [getPayeeKey(payments[0]), payments]));
}
