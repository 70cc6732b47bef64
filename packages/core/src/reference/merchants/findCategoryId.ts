import { findLongestPhrase, splitIntoTokens, type PhraseIndex } from '@safi/core/language';
import { createLazyGetter, groupBy } from '@safi/core/primitives';

import type { BuiltInCategoryId } from '../categories';
import { stripDescriptor } from './stripDescriptor';
import { getTermIndex, MAX_TERM_TOKEN_COUNT, removeInflection, type Term } from './termIndex';

type TermLookup = (key: string) => Term | undefined;
type TermPhraseIndex = PhraseIndex<string, string, Term>;

/** Brands are not inflected. */
function findInflectedKeyword(key: string, findTerm: TermLookup): Term | undefined {
  const stem = removeInflection(key);
  const term = stem === key ? undefined : findTerm(stem);
  return term?.scope === 'anywhere' && term.brandName === undefined ? term : undefined;
}

function createPhraseIndex(findTerm: TermLookup): TermPhraseIndex {
  return {
    emptyPrefix: '',
    maxWordCount: MAX_TERM_TOKEN_COUNT,
    appendWord: (key, token) => key + token,
    findValue(key, startsText, endsText) {
      const term = findTerm(key) ?? findInflectedKeyword(key, findTerm);
      if (!term || term.scope === 'anywhere') return term;
      return startsText && (term.scope === 'leading' || endsText) ? term : undefined;
    },
  };
}

const getBrandsByFirstWord = createLazyGetter(() =>
  groupBy(
    [...getTermIndex().values()].filter(({ brandName, categoryId }) => brandName && categoryId),
    ({ brandName = '' }) => splitIntoTokens(brandName)[0],
  ),
);

/** A leading keyword names a shop when it starts a brand of the next term's category, as in "metro supermarket". */
function findBrandVariant(tokens: readonly string[], phraseIndex: TermPhraseIndex): Term | undefined {
  const nextTerm = findLongestPhrase(phraseIndex, tokens, 1)?.value;
  if (!nextTerm || nextTerm.isGeneric || nextTerm.brandName !== undefined) return undefined;
  const brands = getBrandsByFirstWord().get(tokens[0]);
  return brands?.find(({ categoryId }) => categoryId === nextTerm.categoryId);
}

/** Returns the first specific term, else the first generic one. */
function findBestTerm(tokens: readonly string[], phraseIndex: TermPhraseIndex): Term | undefined {
  let genericTerm: Term | undefined;
  let index = 0;
  while (index < tokens.length) {
    const match = findLongestPhrase(phraseIndex, tokens, index);
    if (match?.value.isGeneric) genericTerm ??= match.value;
    else if (match?.value.categoryId) {
      const isLeadingKeyword = match.endIndex === 1 && match.value.brandName === undefined;
      return (isLeadingKeyword && findBrandVariant(tokens, phraseIndex)) || match.value;
    }
    index = match?.endIndex ?? index + 1;
  }
  return genericTerm;
}

/** Like `findCategoryId`, with the terms that `findTerm` returns for a term key. */
export function findCategoryIdByLookup(text: string, findTerm: TermLookup): BuiltInCategoryId | undefined {
  const phraseIndex = createPhraseIndex(findTerm);
  const name = stripDescriptor(text).join(' ');
  const term = findBestTerm(splitIntoTokens(name), phraseIndex);
  if (name === text || (term && !term.isGeneric)) return term?.categoryId;
  return (findBestTerm(splitIntoTokens(text), phraseIndex) ?? term)?.categoryId;
}

/**
 * Returns the category that a merchant name or a short description implies, from whole words only.
 * The result may be an income category, so a caller that knows the direction must check its kind.
 */
export function findCategoryId(text: string): BuiltInCategoryId | undefined {
  const termIndex = getTermIndex();
  return findCategoryIdByLookup(text, (key) => termIndex.get(key));
}
