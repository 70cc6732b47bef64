import { splitIntoTokens } from './splitIntoTokens';

/** Words and phrases separated by commas or line breaks. Case, accents and the Arabic article are ignored. */
export type TermList = string;

const ASCII_WORD = /^[A-Za-z\d]+$/;

export function parseTermList(termList: TermList): string[] {
  return termList
    .split(/[,\n]/)
    .map((term) => term.trim())
    .filter((term) => term !== '');
}

/** The key has no spaces, so "Uber Eats" and "UBEREATS" have the same one. */
export function getTermKey(term: string): string {
  return ASCII_WORD.test(term) ? term.toLowerCase() : splitIntoTokens(term).join('');
}

export function createKeySet(termList: TermList): Set<string> {
  return new Set(parseTermList(termList).map(getTermKey));
}
