import { createKeySet, getTermKey, parseTermList, splitIntoTokens } from '@safi/core/language';
import { createLazyGetter, memoizeByText } from '@safi/core/primitives';
import { MAX_NAME_LENGTH } from '@safi/core/records';

import type { BuiltInCategoryId } from '../categories';
import { BRAND_ALIASES, GIVEN_NAME_BRANDS } from './data/brandAliases';
import { BRAND_FILLER_WORDS } from './data/descriptorWords';
import { findLeadingBrand } from './findLeadingBrand';
import { stripDescriptor } from './stripDescriptor';
import { getTermIndex } from './termIndex';

/** In the other categories, the words after a brand name a product: "Vodafone Red" and "Vodafone DSL" are two bills. */
const BRANCH_CATEGORY_IDS: readonly (BuiltInCategoryId | undefined)[] = [
  'food',
  'groceries',
  'fuel',
  'shopping',
  'health',
  'personal',
];

const getVocabulary = createLazyGetter(() => ({
  brandKeyByAlias: new Map(
    Object.entries(BRAND_ALIASES).flatMap(([brandName, aliases]) =>
      parseTermList(aliases).map((alias) => [getTermKey(alias), getTermKey(brandName)] as const),
    ),
  ),
  givenNameBrands: createKeySet(GIVEN_NAME_BRANDS),
  fillerWords: createKeySet(BRAND_FILLER_WORDS),
}));

/** False for a word of another trade, as in "Costco Pharmacy". */
function canNameBranch(brandKey: string, token: string): boolean {
  const categoryId = getTermIndex().get(brandKey)?.categoryId;
  if (!BRANCH_CATEGORY_IDS.includes(categoryId)) return false;
  const term = getTermIndex().get(token);
  if (term?.scope === 'anywhere' && !term.isGeneric) return term.categoryId === categoryId;
  return getTermIndex().get(brandKey)?.scope === 'anywhere' && !getVocabulary().givenNameBrands.has(brandKey);
}

/** Returns the key of the brand that `words` name a branch of. */
function findBrandKey(words: readonly string[]): string | undefined {
  const brand = findLeadingBrand(words);
  if (!brand) return undefined;
  const { brandKeyByAlias, fillerWords } = getVocabulary();
  const brandKey = getTermKey(brand.brandName);
  const isBranch = splitIntoTokens(words.slice(brand.wordCount).join(' ')).every(
    (token) => fillerWords.has(token) || canNameBranch(brandKey, token),
  );
  return isBranch ? (brandKeyByAlias.get(brandKey) ?? brandKey) : undefined;
}

/**
 * Returns the key that every spelling, terminal and city of one merchant shares, and every branch of a known brand.
 * "Uber" and "Uber Eats" differ. Returns '' when `name` has no letter or digit.
 */
export const getMerchantKey = memoizeByText((name): string => {
  const words = stripDescriptor(name);
  return findBrandKey(words) ?? getTermKey(words.join(' ')).slice(0, MAX_NAME_LENGTH);
});
