import type { Instant } from '@safi/core/calendar';
import { sumBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type AccountData,
  type Draft,
  type MonthPartition,
  type Transaction,
  type Wallet,
} from '@safi/core/records';

import { getWalletAmount } from './spending';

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

const getChangesByWallet = memoizeByPartition(({ records }: MonthPartition<Transaction>) => {
  const changesByWallet = new Map<string, number>();
  function addChange(transaction: Transaction, walletId: string): void {
    changesByWallet.set(walletId, (changesByWallet.get(walletId) ?? 0) + getBalanceChange(transaction, walletId));
  }
  for (const transaction of records) {
    const { walletId, counterpartWalletId } = transaction;
    addChange(transaction, walletId);
    if (counterpartWalletId !== undefined && counterpartWalletId !== walletId)
      addChange(transaction, counterpartWalletId);
  }
  return changesByWallet;
});

/** Sums the changes with `startAt <= occurredAt < endAt`. */
function sumChanges(
  partition: MonthPartition<Transaction>,
  walletId: string,
  startAt: Instant,
  endAt: Instant,
): number {
  const newest = partition.records[0];
  const oldest = partition.records.at(-1);
  if (!newest || !oldest || newest.occurredAt < startAt || oldest.occurredAt >= endAt) return 0;
  if (oldest.occurredAt >= startAt && newest.occurredAt < endAt)
    return getChangesByWallet(partition).get(walletId) ?? 0;
  const transactions = partition.records.filter(({ occurredAt }) => occurredAt >= startAt && occurredAt < endAt);
  return sumBy(transactions, (transaction) => getBalanceChange(transaction, walletId));
}

const listInstallmentTransactions = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  records.filter(({ installmentPlanId, link }) => installmentPlanId !== undefined || link?.kind === 'installment'),
);

/** Returns the converted purchases and installment payments of `wallet` from before its opening balance. */
function listEarlierInstallmentTransactions(
  data: Pick<AccountData, 'transactions'>,
  wallet: Draft<Wallet>,
): Transaction[] {
  return data.transactions
    .filter(({ records }) => (records.at(-1)?.occurredAt ?? Infinity) < wallet.openingBalanceAt)
    .flatMap((partition) => listInstallmentTransactions(partition))
    .filter(({ walletId, occurredAt }) => walletId === wallet.id && occurredAt < wallet.openingBalanceAt);
}

function subtractPayments(purchase: Transaction, transactions: readonly Transaction[]): number {
  const payments = transactions.filter(({ link }) => link?.id === purchase.installmentPlanId);
  return (getWalletAmount(purchase) ?? 0) - sumBy(payments, (payment) => getWalletAmount(payment) ?? 0);
}

/** Returns the amount of a converted `purchase`, less its payments from before the opening balance of `wallet`. */
export function getDeferredAmount(
  data: Pick<AccountData, 'transactions'>,
  wallet: Draft<Wallet>,
  purchase: Transaction,
): number {
  return subtractPayments(purchase, listEarlierInstallmentTransactions(data, wallet));
}

/** The stated opening balance includes the debit of every earlier purchase, also of one that is now paid in installments. */
function getOpeningBalance(data: Pick<AccountData, 'transactions'>, wallet: Draft<Wallet>): number {
  const transactions = listEarlierInstallmentTransactions(data, wallet);
  const purchases = transactions.filter(({ installmentPlanId }) => installmentPlanId !== undefined);
  return wallet.openingBalanceMinor + sumBy(purchases, (purchase) => subtractPayments(purchase, transactions));
}

/** Returns the balance in the wallet's currency, after every transaction up to and including `instant`. */
export function getWalletBalance(
  data: Pick<AccountData, 'transactions'>,
  wallet: Draft<Wallet>,
  instant: Instant = Infinity,
): number {
  const { id, openingBalanceAt } = wallet;
  const openingBalanceMinor = getOpeningBalance(data, wallet);
  const endAt = instant + 1;
  if (endAt < openingBalanceAt) {
    return (
      openingBalanceMinor - sumBy(data.transactions, (partition) => sumChanges(partition, id, endAt, openingBalanceAt))
    );
  }
  return (
    openingBalanceMinor + sumBy(data.transactions, (partition) => sumChanges(partition, id, openingBalanceAt, endAt))
  );
}
