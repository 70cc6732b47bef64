import { findMerchantRule } from '@safi/core/capture';
import { padTokens } from '@safi/core/language';
import { memoizeByPartition, type AccountData, type Category } from '@safi/core/records';
import { getCategory, listCategories, type CategoryDefinition } from '@safi/core/reference';
import { getEntryCategoryKind, suggestCategoryId, type TransactionEntry } from '@safi/core/transactions';

import { findItemCategoryId } from '../findItemCategoryId';
import type { QuickAddItem } from '../parsing/parseQuickAdd';
import { listPastEntries } from './pastChoices';

const listCategoryNames = memoizeByPartition((categories: readonly Category[]) =>
  listCategories({ categories })
    .flatMap(({ id, name, nameAr }) => [name, nameAr].map((text) => ({ id, words: padTokens(text) })))
    .filter(({ words }) => words.trim() !== '')
    .sort((first, second) => second.words.length - first.words.length),
);

/** Returns the categories that fit `description`, from the user's own choices down to the built-in words. */
function listCandidates(data: AccountData, description: string): CategoryDefinition[] {
  const words = padTokens(description);
  const namedIds = listCategoryNames(data.categories).flatMap((name) => (words.includes(name.words) ? name.id : []));
  return [
    listPastEntries(data, description).find(({ categoryId }) => categoryId !== 'other')?.categoryId,
    findMerchantRule(data, description)?.categoryId,
    ...namedIds.filter((id) => data.categories.some((category) => category.id === id)),
    findItemCategoryId(description),
    ...namedIds,
    suggestCategoryId(data, 'expense', description),
  ]
    .flatMap((id) => (id === undefined ? [] : getCategory(data, id)))
    .filter(({ id, archived }) => !archived && id !== 'other');
}

/** Where the wording states no kind, an income category such as Salary makes the item income. */
export function selectCategory(data: AccountData, item: QuickAddItem): Pick<TransactionEntry, 'kind' | 'categoryId'> {
  const candidates = item.kind === 'transfer' ? [] : listCandidates(data, item.description);
  const kind = item.kind ?? candidates[0]?.kind ?? 'expense';
  const category = candidates.find((candidate) => candidate.kind === getEntryCategoryKind(kind));
  return { kind, categoryId: category?.id ?? suggestCategoryId(data, kind, '') };
}
