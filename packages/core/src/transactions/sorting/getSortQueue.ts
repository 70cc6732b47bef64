import type { DateRange } from '@safi/core/calendar';
import { getPaymentRuleKey } from '@safi/core/capture';
import { groupBy, sumBy } from '@safi/core/primitives';
import type { AccountData, Transaction } from '@safi/core/records';

import { groupShopSpellings } from '../groupShopSpellings';
import { getUnsortedShare, listUnsortedTransactions, sumNetSpending } from './unsortedTransactions';

const ALL_DATES: DateRange = { startDate: '0001-01-01', endDate: '9999-12-31' };

/** The unsorted payments and refunds of one payee. */
export interface SortGroup {
  key: string;
  /** The latest transaction of the payee's main spelling, which names the group. */
  latest: Transaction;
  transactions: Transaction[];
  totalMinor: number;
}

interface SortQueue {
  /** Largest total first. */
  groups: SortGroup[];
  /** The part of all spending that has a category, rounded down to a whole percent. */
  sortedRatio: number;
}

function compareTotals(first: SortGroup, second: SortGroup): number {
  return second.totalMinor - first.totalMinor;
}

/** Purchases without a payee are grouped by their note, so those without one form a single group. */
function getGroupKey(transaction: Transaction): string {
  return getPaymentRuleKey(transaction) || JSON.stringify([transaction.merchant, transaction.note ?? '']);
}

export function listSortGroups(data: AccountData): SortGroup[] {
  const transactionsByKey = groupBy(listUnsortedTransactions(data, ALL_DATES), getGroupKey);
  const groups = [...transactionsByKey]
    .flatMap(([key, transactions]): SortGroup[] => {
      const latest = transactions.find(({ direction }) => direction === 'debit');
      return latest ? [{ key, latest, transactions, totalMinor: sumNetSpending(data, transactions) }] : [];
    })
    .sort(compareTotals);
  return groupShopSpellings(groups)
    .map((spellings) => ({
      ...spellings[0],
      transactions: spellings.flatMap(({ transactions }) => transactions),
      totalMinor: sumBy(spellings, ({ totalMinor }) => totalMinor),
    }))
    .sort(compareTotals);
}

export function getSortQueue(data: AccountData): SortQueue {
  const unsortedPercent = Math.ceil(getUnsortedShare(data, ALL_DATES).ratio * 100);
  return { groups: listSortGroups(data), sortedRatio: (100 - unsortedPercent) / 100 };
}
