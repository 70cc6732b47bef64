import { normalizeForSearch } from '@safi/core/language';
import { memoizeByText } from '@safi/core/primitives';

import { GENERIC_NAME_WORDS } from './genericNameWords';

const WORD = /\p{L}{2,}/gu;
const MIN_PREFIX_LENGTH = 4;

const splitName = memoizeByText((name) =>
  (normalizeForSearch(name).match(WORD) ?? []).filter((word) => !GENERIC_NAME_WORDS.has(word)),
);

/** Returns the normalized words that identify a merchant, a person or a wallet. */
export function listNameWords(name: string | undefined): readonly string[] {
  return splitName(name ?? '');
}

/** Similar names have the same prefix, so it serves as an index key. */
export function getNamePrefix(name: string | undefined): string {
  return listNameWords(name)[0]?.slice(0, MIN_PREFIX_LENGTH) ?? '';
}

/** Compares the first words, because banks truncate a name and append a branch, a city or a domain. */
export function areNamesSimilar(first: string | undefined, second: string | undefined): boolean {
  if (first === undefined || second === undefined) return false;
  const [firstWord = first] = listNameWords(first);
  const [secondWord = second] = listNameWords(second);
  if (Math.min(firstWord.length, secondWord.length) < MIN_PREFIX_LENGTH) return firstWord === secondWord;
  return firstWord.startsWith(secondWord) || secondWord.startsWith(firstWord);
}

/** True when `text` has every word of `name`. */
export function includesName(text: string | undefined, name: string | undefined): boolean {
  const textWords = listNameWords(text);
  const nameWords = listNameWords(name);
  if (nameWords.length === 0) return false;
  return nameWords.every((word) => textWords.includes(word)) || textWords.includes(nameWords.join(''));
}

/** An absent name conflicts with nothing. */
export function hasNameConflict(first: string | undefined, second: string | undefined): boolean {
  if (first === undefined || second === undefined) return false;
  return !areNamesSimilar(first, second) && !includesName(first, second) && !includesName(second, first);
}
