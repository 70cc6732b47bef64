import {
  calculateTotals,
  getLedgerAmount,
  getMovementKind,
  getTransactionEffect,
  type CategoryAmount,
} from '@safi/core/ledger';
import { sumBy } from '@safi/core/primitives';
import type { AccountData, Transaction } from '@safi/core/records';
import { getMerchantKey } from '@safi/core/reference';
import { groupShopSpellings, type TransactionFilter } from '@safi/core/transactions';

/** `ratio` compares the amount with the largest one, from 0 to 1. */
export type Ranked<Entry> = Entry & { ratio: number };

export interface MerchantSpending {
  /** The key of the main spelling, which has the largest total. */
  merchantKey: string;
  /** The keys of all spellings. */
  merchantKeys: string[];
  /** `name` and `categoryId` are those of the main spelling's latest transaction. */
  name: string;
  categoryId: string;
  amountMinor: number;
  paymentCount: number;
}

interface SpellingTotal extends Pick<MerchantSpending, 'amountMinor' | 'paymentCount'> {
  merchantKey: string;
  latest: Transaction;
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

/** A category whose refunds exceed its spending is kept, so that the ranking sums to the total. */
export function rankCategories(spentByCategory: ReadonlyMap<string, number>): Ranked<CategoryAmount>[] {
  return rankByAmount([...spentByCategory].map(([categoryId, amountMinor]) => ({ categoryId, amountMinor })));
}

function mergeSpellings(totals: readonly SpellingTotal[]): MerchantSpending[] {
  const sortedTotals = [...totals].sort((first, second) => second.amountMinor - first.amountMinor);
  return groupShopSpellings(sortedTotals).map((spellings) => {
    const [main] = spellings;
    const { merchant: name = '', categoryId } = main.latest;
    return {
      merchantKey: main.merchantKey,
      merchantKeys: spellings.map(({ merchantKey }) => merchantKey),
      name,
      categoryId,
      amountMinor: sumBy(spellings, ({ amountMinor }) => amountMinor),
      paymentCount: sumBy(spellings, ({ paymentCount }) => paymentCount),
    };
  });
}

/** `transactions` are the matches of `filter`, newest first. */
export function rankMerchants(
  data: AccountData,
  transactions: readonly Transaction[],
  filter: TransactionFilter = {},
): Ranked<MerchantSpending>[] {
  const totals = new Map<string, SpellingTotal>();
  for (const transaction of transactions) {
    const { merchant: name = '', walletId } = transaction;
    const merchantKey = getMerchantKey(name);
    if (merchantKey === '' || (filter.walletId !== undefined && walletId !== filter.walletId)) continue;

    let amountMinor = 0;
    for (const part of getTransactionEffect(transaction, data.ledger.currency).spending) {
      if (filter.categoryId === undefined || part.categoryId === filter.categoryId) amountMinor += part.amountMinor;
    }
    const total = totals.get(merchantKey) ?? { merchantKey, latest: transaction, amountMinor: 0, paymentCount: 0 };
    total.amountMinor += amountMinor;
    if (amountMinor > 0) total.paymentCount += 1;
    totals.set(merchantKey, total);
  }
  return rankByAmount(mergeSpellings([...totals.values()]));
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
  for (const transaction of transactions) {
    const amountMinor =
      categoryId === undefined
        ? getLedgerAmount(transaction, currency)
        : calculateTotals([transaction], currency).spentByCategory.get(categoryId);
    if (amountMinor === undefined || amountMinor <= (largest[count - 1]?.amountMinor ?? 0)) continue;
    if (getMovementKind(transaction) !== 'spending') continue;
    largest = [...largest, { transaction, amountMinor }]
      .sort((first, second) => second.amountMinor - first.amountMinor)
      .slice(0, count);
  }
  return largest;
}
