import type { Instant } from '@safi/core/calendar';
import { groupBy, sumBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type AccountData,
  type Draft,
  type MonthPartition,
  type Transaction,
} from '@safi/core/records';

import { getWalletAmount } from './spending';

/** The instants after `startAt`, up to and including `endAt`. */
export interface Interval {
  startAt: Instant;
  endAt: Instant;
}

type TransactionData = Pick<AccountData, 'transactions'>;

export const POSTED_GAP_ID_PREFIX = 'gap_';

export function isInInterval(instant: Instant, { startAt, endAt }: Interval): boolean {
  return instant > startAt && instant <= endAt;
}

/** True for a transaction that posts a gap, until a capture is matched to it. */
export function isPostedGap({ id, matchedCaptureIds }: Draft<Transaction>): boolean {
  return id.startsWith(POSTED_GAP_ID_PREFIX) && matchedCaptureIds === undefined;
}

/** Returns the signed change of one wallet's balance, fee included, in that wallet's currency. */
export function getBalanceChange(transaction: Draft<Transaction>, walletId: string): number {
  const sign = transaction.direction === 'credit' ? 1 : -1;
  let changeMinor = 0;
  if (transaction.walletId === walletId) {
    // The payments of an installment plan debit the wallet, and the purchase does not.
    const amountMinor = transaction.installmentPlanId === undefined ? (getWalletAmount(transaction) ?? 0) : 0;
    changeMinor += sign * amountMinor - (transaction.feeMinor ?? 0);
  }
  if (transaction.counterpartWalletId === walletId) changeMinor -= sign * (transaction.counterpartAmountMinor ?? 0);
  return changeMinor;
}

const groupBySide = memoizeByPartition(({ records }: MonthPartition<Transaction>) => {
  const transfers = records.filter(({ walletId, counterpartWalletId = walletId }) => counterpartWalletId !== walletId);
  return [
    groupBy<Transaction, string | undefined>(records, ({ walletId }) => walletId),
    groupBy(transfers, ({ counterpartWalletId }) => counterpartWalletId),
  ];
});

/** Returns one month's transactions on either side of which the wallet stands, and the sum of their changes. */
const selectWalletMonth = memoizeByPartition((partition: MonthPartition<Transaction>, walletId: string) => {
  const transactions = groupBySide(partition).flatMap((groups) => groups.get(walletId) ?? []);
  return { transactions, changeMinor: sumBy(transactions, (transaction) => getBalanceChange(transaction, walletId)) };
});

function listOverlappingPartitions(data: TransactionData, { startAt, endAt }: Interval): MonthPartition<Transaction>[] {
  return data.transactions.filter(
    ({ records }) => (records[0]?.occurredAt ?? startAt) > startAt && (records.at(-1)?.occurredAt ?? 0) <= endAt,
  );
}

/** In no particular order. */
export function listWalletTransactions(data: TransactionData, walletId: string, interval: Interval): Transaction[] {
  return listOverlappingPartitions(data, interval).flatMap((partition) =>
    selectWalletMonth(partition, walletId).transactions.filter(({ occurredAt }) => isInInterval(occurredAt, interval)),
  );
}

/** Sums the changes of the transactions whose `occurredAt` is in `interval`. */
export function sumBalanceChanges(data: TransactionData, walletId: string, interval: Interval): number {
  const isIncluded = (transaction: Transaction | undefined): boolean =>
    transaction !== undefined && isInInterval(transaction.occurredAt, interval);
  return sumBy(listOverlappingPartitions(data, interval), (partition) => {
    const { transactions, changeMinor } = selectWalletMonth(partition, walletId);
    if (isIncluded(partition.records[0]) && isIncluded(partition.records.at(-1))) return changeMinor;
    return sumBy(transactions.filter(isIncluded), (transaction) => getBalanceChange(transaction, walletId));
  });
}
