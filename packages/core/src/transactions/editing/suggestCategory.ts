import { getCategory } from '../../ledger';
import { findCategoryId } from '../../merchants';
import type { AccountData, Category } from '../../records';
import type { EntryKind } from './entry';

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
