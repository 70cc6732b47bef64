import { groupBy } from '@safi/core/primitives';
import { deriveId, MAX_NAME_LENGTH, tintSchema, type AccountData, type Category } from '@safi/core/records';
import {
  findCategoryId,
  findCategoryIdByName,
  getCategory,
  getCategoryNameKey,
  type CategoryDefinition,
} from '@safi/core/reference';

import type { AppEntry } from '../appExport';
import { buildExportRecordId } from '../importIds';
import { NEW_RECORD, type ExportChoices } from './choices';

/** One category of the file and the category that its rows get. */
export interface CategoryMapping {
  key: string;
  name: string;
  category: CategoryDefinition;
  isNew: boolean;
  entries: AppEntry[];
}

/** A file with more has descriptions in its category column. The least used are categorized by title. */
const MAX_CATEGORY_COUNT = 200;
const MISSING_CATEGORY = /^(?:uncategori[sz]ed|unspecified|no category|missing|unknown(?: expense| income)?)?$/i;
const TINTS = tintSchema.exclude(['neutral']).options;

/** Returns undefined for an entry that is neither spending nor income. */
export function getCategoryKind({ kind, amountMinor }: AppEntry): Category['kind'] | undefined {
  if (kind === 'payment') return amountMinor < 0 ? 'expense' : 'income';
  return kind === 'purchase' ? 'expense' : undefined;
}

/** Safi has no subcategories, so one replaces its parent only where it is a category here. */
function getCategoryName(data: AccountData, entry: AppEntry, kind: Category['kind']): string {
  const [category = '', subcategory = entry.subcategory] = entry.category.split(/: ?/);
  return subcategory && findCategoryIdByName(data, subcategory, kind) ? subcategory : category;
}

/** A new category looks like the built-in one that its name suggests. */
function buildCategory(
  data: AccountData,
  { id, name, kind }: Pick<Category, 'id' | 'name' | 'kind'>,
  index: number,
): CategoryDefinition {
  const similarId = findCategoryId(name);
  const { icon, tint } = getCategory(data, similarId ?? (kind === 'income' ? 'otherIncome' : 'other'));
  return { id, name, nameAr: name, kind, icon, tint: similarId ? tint : (TINTS[index % TINTS.length] ?? tint) };
}

/** A category goes to the one that the user chose, else to one with its name or a synonym, else to a new one. */
export function mapCategories(
  data: AccountData,
  allEntries: readonly AppEntry[],
  importId: string,
  categoryIds: ExportChoices['categoryIds'],
): CategoryMapping[] {
  const namedEntries = allEntries.flatMap((entry) => {
    const kind = getCategoryKind(entry);
    const name = kind ? getCategoryName(data, entry, kind).slice(0, MAX_NAME_LENGTH) : '';
    return kind && !MISSING_CATEGORY.test(name) ? { entry, kind, name } : [];
  });
  return [...groupBy(namedEntries, ({ kind, name }) => `${kind} ${getCategoryNameKey(name)}`)]
    .sort((first, second) => second[1].length - first[1].length)
    .slice(0, MAX_CATEGORY_COUNT)
    .map(([key, group], index) => {
      const { kind = 'expense', name = '' } = group[0] ?? {};
      const id = buildExportRecordId(importId, deriveId(key));
      const chosenId = categoryIds[key] ?? findCategoryIdByName(data, name, kind) ?? NEW_RECORD;
      const isNew = chosenId === NEW_RECORD;
      const category = isNew ? buildCategory(data, { id, name, kind }, index) : getCategory(data, chosenId);
      return { key, name, category, isNew, entries: group.map(({ entry }) => entry) };
    });
}
