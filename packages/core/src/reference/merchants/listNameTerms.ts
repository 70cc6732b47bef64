import { createKeySet, findLongestPhrase, type PhraseIndex } from '@safi/core/language';
import { createLazyGetter } from '@safi/core/primitives';

import { BUILT_IN_CATEGORIES, type BuiltInCategoryId } from '../categories';
import { ARABIC_TRADE_WORDS } from './data/trades/arabicTradeWords';
import { ARABIC_PRODUCT_WORDS } from './data/trades/arabicProductWords';
import { GIVEN_NAMES } from './data/trades/givenNames';
import { ORGANIZATION_WORDS } from './data/trades/organizationWords';
import { PRODUCT_WORDS } from './data/trades/productWords';
import { HINT_WORDS } from './data/trades/hintWords';
import { REGIONAL_CHAINS } from './data/trades/regionalChains';
import { TRADE_WORDS, TRANSLITERATED_TRADE_WORDS } from './data/trades/tradeWords';
import { foldSpelling } from './foldSpelling';
import { getTermIndex, MAX_TERM_TOKEN_COUNT, removeInflection } from './termIndex';
import type { TermsByCategory } from './termsByCategory';

const MIN_TRUNCATED_LENGTH = 5;

/**
 * - `brand`: a name that nothing else has.
 * - `trade`: a word that states the kind of business, such as "pharmacy".
 * - `ambiguousBrand`: a brand that may also be an ordinary word or a person's name.
 * - `truncatedTrade`: the start of a trade word, at the end of the name.
 * - `keyword`, `product`, `generic` and `hint`: other words of a category, from the strongest to the weakest.
 * - `givenName` and `organization`: signs that the payee is no shop.
 */
export type NameTermKind =
  | 'brand'
  | 'trade'
  | 'ambiguousBrand'
  | 'truncatedTrade'
  | 'keyword'
  | 'product'
  | 'generic'
  | 'hint'
  | 'givenName'
  | 'organization';

interface TermMeaning {
  kind: NameTermKind;
  /** Undefined for a payment method. */
  categoryId: BuiltInCategoryId | undefined;
}

export interface NameTerm extends TermMeaning {
  startIndex: number;
  endIndex: number;
}

type TermEntry = [key: string, meaning: TermMeaning];

function listEntries(kind: NameTermKind, ...termLists: TermsByCategory[]): TermEntry[] {
  return BUILT_IN_CATEGORIES.flatMap(({ id: categoryId }) => {
    const meaning = { kind, categoryId };
    const keys = createKeySet(termLists.map((terms) => terms[categoryId]).join());
    return [...keys].map((key): TermEntry => [key, meaning]);
  });
}

/** Leaves out a prefix that the words of two categories share. */
function indexPrefixes(tradeEntries: readonly TermEntry[]): Map<string, TermMeaning | undefined> {
  const index = new Map<string, TermMeaning | undefined>();
  for (const [key, { categoryId }] of tradeEntries) {
    for (let length = MIN_TRUNCATED_LENGTH; length < key.length; length += 1) {
      const prefix = key.slice(0, length);
      const isShared = index.has(prefix) && index.get(prefix)?.categoryId !== categoryId;
      index.set(prefix, isShared ? undefined : { kind: 'truncatedTrade', categoryId });
    }
  }
  return index;
}

export const getTradeVocabulary = createLazyGetter(() => {
  const transliteratedEntries = listEntries('trade', TRANSLITERATED_TRADE_WORDS);
  const tradeEntries = [...listEntries('trade', TRADE_WORDS, ARABIC_TRADE_WORDS), ...transliteratedEntries];
  return {
    trades: new Map(tradeEntries),
    foldedTrades: new Map(transliteratedEntries.map(([key, meaning]) => [foldSpelling(key), meaning])),
    tradePrefixes: indexPrefixes(tradeEntries),
    chains: new Map(listEntries('ambiguousBrand', REGIONAL_CHAINS)),
    hints: new Map([
      ...listEntries('givenName', { other: GIVEN_NAMES }),
      ...listEntries('organization', { other: ORGANIZATION_WORDS }),
      ...listEntries('hint', HINT_WORDS),
      ...listEntries('product', PRODUCT_WORDS, ARABIC_PRODUCT_WORDS),
    ]),
  };
});

function findListedMeaning(key: string, startsName: boolean, endsName: boolean): TermMeaning | undefined {
  const term = getTermIndex().get(key);
  if (!term) return undefined;
  const { categoryId, scope, brandName, isGeneric } = term;
  if (scope !== 'anywhere')
    return startsName && (scope === 'leading' || endsName) ? { kind: 'ambiguousBrand', categoryId } : undefined;
  if (brandName !== undefined) return { kind: 'brand', categoryId };
  return { kind: isGeneric ? 'generic' : 'keyword', categoryId };
}

/** Names are not inflected. */
function findInflectedMeaning(key: string): TermMeaning | undefined {
  const stem = removeInflection(key);
  if (stem === key) return undefined;
  const { trades, hints } = getTradeVocabulary();
  const meaning = trades.get(stem) ?? findListedMeaning(stem, false, false) ?? hints.get(stem);
  return meaning?.kind === 'brand' || meaning?.kind === 'givenName' ? undefined : meaning;
}

const NAME_TERM_INDEX: PhraseIndex<string, string, TermMeaning> = {
  emptyPrefix: '',
  maxWordCount: MAX_TERM_TOKEN_COUNT,
  appendWord: (key, token) => key + token,
  findValue(key, startsName, endsName) {
    const { trades, chains, hints } = getTradeVocabulary();
    return (
      trades.get(key) ??
      findListedMeaning(key, startsName, endsName) ??
      (startsName ? chains.get(key) : undefined) ??
      hints.get(key) ??
      findInflectedMeaning(key)
    );
  },
};

function findInexactTrade(token: string, isLastOfSeveral: boolean): TermMeaning | undefined {
  const { foldedTrades, tradePrefixes } = getTradeVocabulary();
  return foldedTrades.get(foldSpelling(token)) ?? (isLastOfSeveral ? tradePrefixes.get(token) : undefined);
}

/** Returns the known words and phrases among the `tokens` of a merchant's name, in order and without overlap. */
export function listNameTerms(tokens: readonly string[]): NameTerm[] {
  const terms: NameTerm[] = [];
  let startIndex = 0;
  while (startIndex < tokens.length) {
    const match = findLongestPhrase(NAME_TERM_INDEX, tokens, startIndex);
    const endIndex = match?.endIndex ?? startIndex + 1;
    const meaning =
      match?.value ?? findInexactTrade(tokens[startIndex] ?? '', startIndex > 0 && endIndex === tokens.length);
    if (meaning) terms.push({ ...meaning, startIndex, endIndex });
    startIndex = endIndex;
  }
  return terms;
}
