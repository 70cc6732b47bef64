import { normalizeForSearch } from '@safi/core/language';
import type { AccountData, Category, Language, RecordChange } from '@safi/core/records';
import { getCategory, listCategories, type BuiltInCategoryId, type CategoryDefinition } from '@safi/core/reference';

type CategoryData = Pick<AccountData, 'ledger' | 'categories'>;

/** `name` is in the user's language. */
export type CategoryInput = Pick<Category, 'id' | 'name' | 'icon' | 'tint' | 'kind'>;

/** Transactions fall back to these categories, so they stay available. */
const FALLBACK_CATEGORY_IDS: readonly string[] = ['other', 'otherIncome', 'fees'] satisfies BuiltInCategoryId[];

export function canArchiveCategory(categoryId: string): boolean {
  return !FALLBACK_CATEGORY_IDS.includes(categoryId);
}

export function findCategory(data: CategoryData, categoryId: string | undefined): CategoryDefinition | undefined {
  return listCategories(data).find(({ id }) => id === categoryId);
}

/** Returns another category of the same kind that has the name in either language. It may be archived. */
export function findDuplicateCategory(
  data: CategoryData,
  input: Pick<CategoryInput, 'id' | 'name' | 'kind'>,
): CategoryDefinition | undefined {
  const normalizedName = normalizeForSearch(input.name);
  return listCategories(data)
    .filter(({ id, kind }) => id !== input.id && kind === input.kind)
    .find(({ name, nameAr }) => [name, nameAr].map(normalizeForSearch).includes(normalizedName));
}

/** A category with a name per language keeps the other language's name. An existing category keeps its kind. */
export function planSaveCategory(data: CategoryData, input: CategoryInput, language: Language): RecordChange[] {
  const existing = findCategory(data, input.id);
  const isTranslated = existing !== undefined && existing.name !== existing.nameAr;
  const record = {
    ...existing,
    ...input,
    ledgerId: data.ledger.id,
    kind: existing?.kind ?? input.kind,
    name: isTranslated && language !== 'en' ? existing.name : input.name,
    nameAr: isTranslated && language !== 'ar' ? existing.nameAr : input.name,
  };
  return [{ collection: 'categories', record }];
}

export function planArchiveCategory(data: CategoryData, categoryId: string, archived: boolean): RecordChange[] {
  const category = getCategory(data, categoryId);
  if (archived && !canArchiveCategory(category.id)) {
    throw new RangeError(`categoryId "${categoryId}" is unknown or a fallback category`);
  }
  return [{ collection: 'categories', record: { ...category, ledgerId: data.ledger.id, archived } }];
}
