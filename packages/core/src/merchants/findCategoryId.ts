import type { BuiltInCategoryId } from '../ledger';
import { splitIntoTokens } from './splitIntoTokens';
import { stripDescriptor } from './stripDescriptor';
import { getTermIndex, MAX_TERM_TOKEN_COUNT, type Term } from './termIndex';

/** A Latin plural ending, or the Arabic conjunction و, on a stem of three letters or more. */
const INFLECTED_KEY = /^(.{3,})s$|^و(.{3,})$/;

interface TermMatch {
  term: Term;
  endIndex: number;
}

/** Brands are not inflected. */
function findInflectedKeyword(key: string): Term | undefined {
  if (!key.endsWith('s') && !key.startsWith('و')) return undefined;
  const term = getTermIndex().get(key.replace(INFLECTED_KEY, '$1$2'));
  return term?.scope === 'anywhere' && term.brandName === undefined ? term : undefined;
}

function findLongestMatch(tokens: readonly string[], startIndex: number): TermMatch | undefined {
  const maxEndIndex = Math.min(tokens.length, startIndex + MAX_TERM_TOKEN_COUNT);
  let match: TermMatch | undefined;
  let key = '';
  for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex += 1) {
    key += tokens[endIndex - 1];
    const term = getTermIndex().get(key) ?? findInflectedKeyword(key);
    if (!term || (term.scope !== 'anywhere' && startIndex > 0)) continue;
    if (term.scope !== 'standalone' || endIndex === tokens.length) match = { term, endIndex };
  }
  return match;
}

/** Returns the first specific term, else the first generic one. */
function findBestTerm(tokens: readonly string[]): Term | undefined {
  let genericTerm: Term | undefined;
  let index = 0;
  while (index < tokens.length) {
    const match = findLongestMatch(tokens, index);
    if (match?.term.isGeneric) genericTerm ??= match.term;
    else if (match?.term.categoryId) return match.term;
    index = match?.endIndex ?? index + 1;
  }
  return genericTerm;
}

/**
 * Returns the category that a merchant name or a short description implies, from whole words only.
 * The result may be an income category, so a caller that knows the direction must check its kind.
 */
export function findCategoryId(text: string): BuiltInCategoryId | undefined {
  const name = stripDescriptor(text).join(' ');
  const term = findBestTerm(splitIntoTokens(name));
  if (name === text || (term && !term.isGeneric)) return term?.categoryId;
  return (findBestTerm(splitIntoTokens(text)) ?? term)?.categoryId;
}
