import { createKeySet } from '@safi/core/language';
import { createLazyGetter } from '@safi/core/primitives';
import {
  BUILT_IN_CATEGORIES,
  findCategoryIdByLookup,
  getTermIndex,
  type BuiltInCategoryId,
  type Term,
} from '@safi/core/reference';

import { ARABIC_ITEMS } from './vocabulary/items/arabic';
import { ENGLISH_ITEMS } from './vocabulary/items/english';
import { GENERIC_ITEMS } from './vocabulary/items/generic';
import { INFLECTION_RULES } from './vocabulary/items/inflections';

const getItemIndex = createLazyGetter(() => {
  const index = new Map<string, Term>();
  for (const items of [GENERIC_ITEMS, ENGLISH_ITEMS, ARABIC_ITEMS]) {
    for (const { id: categoryId } of BUILT_IN_CATEGORIES) {
      const term: Term = { categoryId, scope: 'anywhere', isGeneric: items === GENERIC_ITEMS };
      for (const key of createKeySet(items[categoryId] ?? '')) index.set(key, term);
    }
  }
  return index;
});

function findExactTerm(key: string): Term | undefined {
  return getItemIndex().get(key) ?? getTermIndex().get(key);
}

/** Brands and generic terms are not inflected. */
function findInflectedTerm(key: string): Term | undefined {
  return INFLECTION_RULES.filter(([inflectedForm]) => inflectedForm.test(key))
    .map(([inflectedForm, replacement]) => findExactTerm(key.replace(inflectedForm, replacement)))
    .find((term) => term?.scope === 'anywhere' && term.brandName === undefined && !term.isGeneric);
}

/**
 * Returns the category of a typed `description`. Besides the merchant terms it reads the names of goods and services,
 * which are kept apart because words such as "ring" and "حكيم" would misfile a merchant in a bank text.
 */
export function findItemCategoryId(description: string): BuiltInCategoryId | undefined {
  return findCategoryIdByLookup(description, (key) => findExactTerm(key) ?? findInflectedTerm(key));
}
