import type { DateRange } from '@safi/core/calendar';
import {
  getMovementKind,
  getSpenderId,
  getTransactionEffect,
  type MovementKind,
  type TotalsScope,
} from '@safi/core/ledger';
import { getMerchantKey } from '@safi/core/reference';

import { hasCategory } from './hasCategory';
import { createSearchPredicates, type SearchData, type TransactionPredicate } from './search';

/** A transaction must meet every field that is set. */
export interface TransactionFilter {
  range?: DateRange;
  /** Matches both sides of a movement between own wallets. */
  walletId?: string;
  /** Matches splits and fees too. Totals then hold only this category's part of each transaction. */
  categoryId?: string;
  /** Results of `getMerchantKey`, of which one must match. */
  merchantKeys?: readonly string[];
  /** A result of `getSpenderId`. */
  spenderId?: string;
  kind?: MovementKind;
  query?: string;
  transactionIds?: readonly string[];
  scope?: TotalsScope;
  isExcludedFromBudget?: true;
  isRateMissing?: true;
}

/** Returns a predicate for each field of `filter` except `range` and those about budgets, cheapest first. */
export function createFilterPredicates(data: SearchData, filter: TransactionFilter): TransactionPredicate[] {
  const { walletId, categoryId, merchantKeys, spenderId, kind, query = '', transactionIds, isRateMissing } = filter;
  const predicates: TransactionPredicate[] = [];
  if (transactionIds) {
    const ids = new Set(transactionIds);
    predicates.push(({ id }) => ids.has(id));
  }
  if (walletId !== undefined) {
    predicates.push((transaction) => transaction.walletId === walletId || transaction.counterpartWalletId === walletId);
  }
  if (spenderId !== undefined) predicates.push((transaction) => getSpenderId(transaction) === spenderId);
  if (categoryId !== undefined) {
    const categoryIds = new Set([categoryId]);
    predicates.push((transaction) => hasCategory(transaction, categoryIds));
  }
  if (merchantKeys) predicates.push(({ merchant = '' }) => merchantKeys.includes(getMerchantKey(merchant)));
  predicates.push(...createSearchPredicates(data, query));
  if (kind) predicates.push((transaction) => getMovementKind(transaction) === kind);
  if (isRateMissing) {
    predicates.push((transaction) => getTransactionEffect(transaction, data.ledger.currency).isRateMissing);
  }
  return predicates;
}
