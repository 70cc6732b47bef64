import { normalizeForSearch } from '@safi/core/language';
import { memoizeByText } from '@safi/core/primitives';
import { memoizeByPartition, type AccountData, type Category } from '@safi/core/records';

import { getCategory, listCategories } from '../categories';
import { CATEGORY_SYNONYMS } from './categorySynonyms';

const IGNORED_PARTS = /\band\b|[^\p{L}\p{N}]/gu;
const ARTICLE_OR_PLURAL = /^ال|s$/g;

/** Returns a key that ignores case, punctuation, emoji, "and", the Arabic article and a plural ending. */
export const getCategoryNameKey = memoizeByText(
  (name) => normalizeForSearch(name).replace(IGNORED_PARTS, '').replace(ARTICLE_OR_PLURAL, '') || name,
);

/** A category's own name comes later, and so replaces a synonym. */
const indexCategoryIds = memoizeByPartition((categories: readonly Category[]) => {
  const namedCategories = [
    ...Object.entries(CATEGORY_SYNONYMS).map(([id, names]) => ({
      ...getCategory({ categories }, id),
      names: names.split(','),
    })),
    ...listCategories({ categories }).map((category) => ({ ...category, names: [category.name, category.nameAr] })),
  ];
  return new Map(
    namedCategories.flatMap(({ id, kind, names }) => names.map((name) => [`${kind} ${getCategoryNameKey(name)}`, id])),
  );
});

/** Returns the id of the category of `kind` that has `name` or a synonym of it. */
export function findCategoryIdByName(
  data: Pick<AccountData, 'categories'>,
  name: string,
  kind: Category['kind'],
): string | undefined {
  return indexCategoryIds(data.categories).get(`${kind} ${getCategoryNameKey(name)}`);
}
