import { countDaysBetween, type LocalDate } from '@safi/core/calendar';
import { isOwnMovement } from '@safi/core/ledger';
import { memoizeByPartition, type AccountData, type MonthPartition, type Transaction } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';

const ENDING_SOON_DAY_COUNT = 30;
const MEAN_DAYS_PER_MONTH = 365.25 / 12;

export interface Warranty {
  transaction: Transaction;
  /** The last covered day. */
  endDate: LocalDate;
  /** 0 on `endDate`, negative after it. */
  remainingDayCount: number;
  /** Rounded to the nearest month. */
  remainingMonthCount: number;
  remainingRatio: number;
  status: 'active' | 'endingSoon' | 'expired';
}

export function canHaveWarranty(transaction: Transaction): boolean {
  return transaction.direction === 'debit' && transaction.type !== 'adjustment' && !isOwnMovement(transaction);
}

/** The note usually names the product, and the merchant only the shop. */
export function getPurchaseName(data: AccountData, purchase: Transaction): { name: string; nameAr?: string } {
  const name = purchase.note?.split('\n')[0] || purchase.merchant;
  return name ? { name } : getCategory(data, purchase.categoryId);
}

function getStatus(remainingDayCount: number): Warranty['status'] {
  if (remainingDayCount < 0) return 'expired';
  return remainingDayCount <= ENDING_SOON_DAY_COUNT ? 'endingSoon' : 'active';
}

export function findWarranty(transaction: Transaction, today: LocalDate): Warranty | undefined {
  const endDate = transaction.warrantyUntil;
  if (endDate === undefined) return undefined;
  const remainingDayCount = countDaysBetween(today, endDate);
  const totalDayCount = Math.max(countDaysBetween(transaction.localDate, endDate), remainingDayCount, 1);
  const remainingRatio = Math.max(remainingDayCount, 0) / totalDayCount;
  const remainingMonthCount = Math.round(remainingDayCount / MEAN_DAYS_PER_MONTH);
  return {
    transaction,
    endDate,
    remainingDayCount,
    remainingMonthCount,
    remainingRatio,
    status: getStatus(remainingDayCount),
  };
}

const listCoveredPurchases = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  records.filter(({ warrantyUntil }) => warrantyUntil !== undefined),
);

/** Returns the running warranties, earliest end first, then the expired ones, latest end first. */
export function listWarranties(data: Pick<AccountData, 'transactions'>, today: LocalDate): Warranty[] {
  const warranties = data.transactions
    .flatMap((partition) => listCoveredPurchases(partition))
    .flatMap((transaction) => findWarranty(transaction, today) ?? [])
    .sort((first, second) => Math.abs(first.remainingDayCount) - Math.abs(second.remainingDayCount));
  return [
    ...warranties.filter(({ status }) => status !== 'expired'),
    ...warranties.filter(({ status }) => status === 'expired'),
  ];
}
