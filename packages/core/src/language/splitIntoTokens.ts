import { normalizeForSearch } from './normalizeForSearch';

const APOSTROPHES = /['’`]/g;
const ASCII_TOKEN = /[a-z]+|\d+/g;
const UNICODE_TOKEN = /\p{L}+|\d+/gu;
const NON_ASCII_CHARACTER = /[^ -~]/;
// The article alone or after و, ب or ل. The lookahead leaves short words, such as الف, intact.
const ARABIC_ARTICLE = /^(?:[وب]?ال|لل)(?=...)/;

/** Returns the normalized words and numbers of `text`, without the Arabic article. */
export function splitIntoTokens(text: string): string[] {
  const normalizedText = normalizeForSearch(text).replace(APOSTROPHES, '');
  if (!NON_ASCII_CHARACTER.test(normalizedText)) return normalizedText.match(ASCII_TOKEN) ?? [];
  return (normalizedText.match(UNICODE_TOKEN) ?? []).map((token) => token.replace(ARABIC_ARTICLE, ''));
}

/** The surrounding spaces make `includes` match whole words only. */
export function padTokens(text: string): string {
  return ` ${splitIntoTokens(text).join(' ')} `;
}
