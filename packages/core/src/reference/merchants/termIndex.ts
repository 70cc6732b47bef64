import { getTermKey, parseTermList } from '@safi/core/language';
import { createLazyGetter } from '@safi/core/primitives';

import { BUILT_IN_CATEGORIES, type BuiltInCategoryId } from '../categories';
import { ARABIC_KEYWORDS } from './data/arabicKeywords';
import { BRANDS, LEADING_ONLY_BRANDS, STANDALONE_ONLY_BRANDS } from './data/brands';
import chainStores from './data/chainStores.generated.json';
import { ENGLISH_KEYWORDS } from './data/englishKeywords';
import { FRENCH_KEYWORDS } from './data/frenchKeywords';
import { GENERIC_KEYWORDS, UNCATEGORIZED_TERMS } from './data/genericKeywords';

export const MAX_TERM_TOKEN_COUNT = 4;

const INFLECTED_KEY = /^(.{3,})s$|^و(.{3,})$/;

/** Removes a Latin plural ending, or the Arabic conjunction و, from a stem of three letters or more. */
export function removeInflection(key: string): string {
  return key.endsWith('s') || key.startsWith('و') ? key.replace(INFLECTED_KEY, '$1$2') : key;
}

export interface Term {
  categoryId: BuiltInCategoryId | undefined;
  /** Where in a text the term counts. */
  scope: 'anywhere' | 'leading' | 'standalone';
  isGeneric?: boolean;
  /** The display spelling of a brand. */
  brandName?: string;
}

/** Maps term keys to terms. The terms of the word lists are added last, so each replaces a generated one with the same key. */
export const getTermIndex = createLazyGetter(() => {
  const index = new Map<string, Term>();

  for (const { categoryId, keys } of chainStores) {
    const term: Term = { categoryId: categoryId as BuiltInCategoryId, scope: 'leading' };
    for (const key of keys.split(',')) index.set(key, term);
  }

  function addTerms(termList: string | undefined, createTerm: (text: string) => Term): void {
    for (const text of parseTermList(termList ?? '')) index.set(getTermKey(text), createTerm(text));
  }

  const scopeByBrand = new Map<string, Term['scope']>([
    ...parseTermList(LEADING_ONLY_BRANDS).map((brandName) => [brandName, 'leading'] as const),
    ...parseTermList(STANDALONE_ONLY_BRANDS).map((brandName) => [brandName, 'standalone'] as const),
  ]);
  for (const { id: categoryId } of BUILT_IN_CATEGORIES) {
    addTerms(GENERIC_KEYWORDS[categoryId], () => ({ categoryId, scope: 'anywhere', isGeneric: true }));
    for (const keywords of [ENGLISH_KEYWORDS, ARABIC_KEYWORDS, FRENCH_KEYWORDS]) {
      addTerms(keywords[categoryId], () => ({ categoryId, scope: 'anywhere' }));
    }
    addTerms(BRANDS[categoryId], (brandName) => ({
      categoryId,
      brandName,
      scope: scopeByBrand.get(brandName) ?? 'anywhere',
    }));
  }
  addTerms(UNCATEGORIZED_TERMS, (brandName) => ({ categoryId: undefined, brandName, scope: 'anywhere' }));
  return index;
});
