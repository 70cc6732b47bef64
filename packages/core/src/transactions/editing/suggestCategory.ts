import { findMerchantRule } from '@safi/core/capture';
import { getMovementKind } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import type { AccountData, Category } from '@safi/core/records';
import {
  categorizeMerchant,
  findCategoryId,
  getCategory,
  listCategories,
  type CategoryDefinition,
} from '@safi/core/reference';

import type { EntryKind } from './entry';

const RECENT_MONTH_COUNT = 3;

export function getEntryCategoryKind(kind: EntryKind): Category['kind'] {
  return kind === 'income' ? 'income' : 'expense';
}

type SuggestionData = Pick<AccountData, 'categories' | 'merchantRules' | 'profile'>;

/** A typed name may be a person's or a description, so the model's guess is not used. */
function findNamedCategoryId({ profile }: SuggestionData, name: string): string | undefined {
  const { categoryId, isGuess } = categorizeMerchant(name, profile.country);
  return findCategoryId(name) ?? (isGuess ? undefined : categoryId);
}

/** Returns the user's category for `merchant` or the one that it implies, if that fits `kind` and is in use. */
export function suggestCategoryId(data: SuggestionData, kind: EntryKind, merchant: string): string {
  const fallbackId = kind === 'income' ? 'otherIncome' : 'other';
  if (merchant === '') return fallbackId;
  const categoryId = findMerchantRule(data, merchant)?.categoryId ?? findNamedCategoryId(data, merchant);
  const category = getCategory(data, categoryId ?? fallbackId);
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
