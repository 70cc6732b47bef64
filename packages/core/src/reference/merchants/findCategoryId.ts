import { splitIntoTokens } from '@safi/core/language';

import type { BuiltInCategoryId } from '../categories';
import { stripDescriptor } from './stripDescriptor';
import { getTermIndex, MAX_TERM_TOKEN_COUNT, type Term } from './termIndex';

/** A Latin plural ending, or the Arabic conjunction و, on a stem of three letters or more. */
const INFLECTED_KEY = /^(.{3,})s$|^و(.{3,})$/;

interface TermMatch {
  term: Term;
  endIndex: number;
}

type TermLookup = (key: string) => Term | undefined;

/** Brands are not inflected. */
function findInflectedKeyword(key: string, findTerm: TermLookup): Term | undefined {
  if (!key.endsWith('s') && !key.startsWith('و')) return undefined;
  const term = findTerm(key.replace(INFLECTED_KEY, '$1$2'));
  return term?.scope === 'anywhere' && term.brandName === undefined ? term : undefined;
}

function findLongestMatch(tokens: readonly string[], startIndex: number, findTerm: TermLookup): TermMatch | undefined {
  const maxEndIndex = Math.min(tokens.length, startIndex + MAX_TERM_TOKEN_COUNT);
  let match: TermMatch | undefined;
  let key = '';
  for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex += 1) {
    key += tokens[endIndex - 1];
    const term = findTerm(key) ?? findInflectedKeyword(key, findTerm);
    if (!term || (term.scope !== 'anywhere' && startIndex > 0)) continue;
    if (term.scope !== 'standalone' || endIndex === tokens.length) match = { term, endIndex };
  }
  return match;
}

/** Returns the first specific term, else the first generic one. */
function findBestTerm(tokens: readonly string[], findTerm: TermLookup): Term | undefined {
  let genericTerm: Term | undefined;
  let index = 0;
  while (index < tokens.length) {
    const match = findLongestMatch(tokens, index, findTerm);
    if (match?.term.isGeneric) genericTerm ??= match.term;
    else if (match?.term.categoryId) return match.term;
    index = match?.endIndex ?? index + 1;
  }
  return genericTerm;
}

/** Like `findCategoryId`, with the terms that `findTerm` returns for a term key. */
export function findCategoryIdByLookup(text: string, findTerm: TermLookup): BuiltInCategoryId | undefined {
  const name = stripDescriptor(text).join(' ');
  const term = findBestTerm(splitIntoTokens(name), findTerm);
  if (name === text || (term && !term.isGeneric)) return term?.categoryId;
  return (findBestTerm(splitIntoTokens(text), findTerm) ?? term)?.categoryId;
}

/**
 * Returns the category that a merchant name or a short description implies, from whole words only.
 * The result may be an income category, so a caller that knows the direction must check its kind.
 */
export function findCategoryId(text: string): BuiltInCategoryId | undefined {
  return findCategoryIdByLookup(text, (key) => getTermIndex().get(key));
}
