import { calculateTotals, getLedgerAmount, getMovementKind, type CategoryAmount } from '../ledger';
import { groupBy } from '../lists';
import { getMerchantKey } from '../merchants';
import type { AccountData, Transaction } from '../records';
import { calculateFilteredTotals, type TransactionFilter } from '../transactions';

/** `ratio` compares the amount with the largest one, from 0 to 1. */
export type Ranked<Entry> = Entry & { ratio: number };

export interface MerchantSpending {
  merchantKey: string;
  /** `name` and `categoryId` are those of the latest transaction. */
  name: string;
  categoryId: string;
  amountMinor: number;
  paymentCount: number;
}

export interface Expense {
  transaction: Transaction;
  /** In the ledger's currency. */
  amountMinor: number;
}

function rankByAmount<Entry extends { amountMinor: number }>(entries: readonly Entry[]): Ranked<Entry>[] {
  const sorted = entries
    .filter(({ amountMinor }) => amountMinor !== 0)
    .sort((first, second) => second.amountMinor - first.amountMinor);
  const largestMinor = Math.max(1, sorted[0]?.amountMinor ?? 0);
  return sorted.map((entry) => ({ ...entry, ratio: Math.max(0, entry.amountMinor) / largestMinor }));
}

export function listPayments(transactions: readonly Transaction[]): Transaction[] {
  return transactions.filter((transaction) => getMovementKind(transaction) === 'spending');
}

/** A category whose refunds exceed its spending is kept, so that the ranking sums to the total. */
export function rankCategories(spentByCategory: ReadonlyMap<string, number>): Ranked<CategoryAmount>[] {
  return rankByAmount([...spentByCategory].map(([categoryId, amountMinor]) => ({ categoryId, amountMinor })));
}

/** `transactions` are the matches of `filter`, newest first. */
export function rankMerchants(
  data: AccountData,
  transactions: readonly Transaction[],
  filter: TransactionFilter = {},
): Ranked<MerchantSpending>[] {
  const groups = groupBy(transactions, ({ merchant = '' }) => getMerchantKey(merchant));
  groups.delete('');
  return rankByAmount(
    [...groups].map(([merchantKey, group]) => ({
      merchantKey,
      name: group[0]?.merchant ?? merchantKey,
      categoryId: group[0]?.categoryId ?? 'other',
      amountMinor: calculateFilteredTotals(group, filter, data.ledger.currency).spentMinor,
      paymentCount: listPayments(group).length,
    })),
  );
}

/** Returns up to `count` payments, largest first. With `categoryId`, each counts with its part in that category. */
export function listLargestExpenses(
  data: AccountData,
  transactions: readonly Transaction[],
  count: number,
  categoryId?: string,
): Expense[] {
  const { currency } = data.ledger;
  let largest: Expense[] = [];
  for (const transaction of listPayments(transactions)) {
    const amountMinor =
      categoryId === undefined
        ? getLedgerAmount(transaction, currency)
        : calculateTotals([transaction], currency).spentByCategory.get(categoryId);
    if (amountMinor === undefined || amountMinor <= (largest[count - 1]?.amountMinor ?? 0)) continue;
    largest = [...largest, { transaction, amountMinor }]
      .sort((first, second) => second.amountMinor - first.amountMinor)
      .slice(0, count);
  }
  return largest;
}
