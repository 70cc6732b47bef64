import { getMovementKind } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import type { AccountData, Category } from '@safi/core/records';
import { findCategoryId, getCategory, listCategories, type CategoryDefinition } from '@safi/core/reference';

import type { EntryKind } from './entry';

const RECENT_MONTH_COUNT = 3;

export function getEntryCategoryKind(kind: EntryKind): Category['kind'] {
  return kind === 'income' ? 'income' : 'expense';
}

/** Returns the category that `merchant` implies if it fits `kind` and is in use, else the kind's fallback. */
export function suggestCategoryId(data: Pick<AccountData, 'categories'>, kind: EntryKind, merchant: string): string {
  const fallbackId = kind === 'income' ? 'otherIncome' : 'other';
  if (merchant === '') return fallbackId;
  const category = getCategory(data, findCategoryId(merchant) ?? fallbackId);
  return category.kind === getEntryCategoryKind(kind) && !category.archived ? category.id : fallbackId;
}

/** Returns the unarchived categories of `kind`, ordered by their count of recent transactions. */
export function listFrequentCategories(
  data: Pick<AccountData, 'categories' | 'transactions'>,
  kind: Category['kind'],
): CategoryDefinition[] {
  const recentTransactions = data.transactions
    .slice(0, RECENT_MONTH_COUNT)
    .flatMap(({ records }) => records.filter((transaction) => getMovementKind(transaction) !== 'neutral'));
  const transactionsByCategory = groupBy(recentTransactions, ({ categoryId }) => categoryId);
  const countUses = ({ id }: CategoryDefinition): number => transactionsByCategory.get(id)?.length ?? 0;
  return listCategories(data)
    .filter((category) => category.kind === kind && !category.archived)
    .sort((first, second) => countUses(second) - countUses(first));
}
