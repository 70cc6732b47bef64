import {
  containsPhrase,
  createPhraseSet,
  findLongestPhrase,
  normalizeForSearch,
  parseTermList,
  type TermList,
} from '@safi/core/language';
import { createLazyGetter } from '@safi/core/primitives';

const NON_LETTERS = /[^a-z\u0621-\u064a]+/g;
const ARABIC_ARTICLE = /(^| )ال(?=\S\S)/g;

/** Returns the words of `text` in the form that the matchers take. */
export function normalizeWords(text: string): string {
  return normalizeForSearch(text).replace(NON_LETTERS, ' ').trim().replace(ARABIC_ARTICLE, '$1');
}

function listPhrases(phrases: TermList): string[] {
  return parseTermList(phrases).map(normalizeWords);
}

export function createContainsMatcher(phrases: TermList): (words: string) => boolean {
  const getPhraseSet = createLazyGetter(() => createPhraseSet(listPhrases(phrases)));
  return (words) => containsPhrase(getPhraseSet(), words.split(' '));
}

/** With `suffixes`, the phrase may also continue with one of them and any further words. */
export function createEqualsMatcher(phrases: TermList, suffixes?: TermList): (words: string) => boolean {
  const getWholePhrases = createLazyGetter(() => new Set(listPhrases(phrases)));
  if (!suffixes) return (words) => getWholePhrases().has(words);

  const getSuffixedPhrases = createLazyGetter(() =>
    createPhraseSet(
      listPhrases(suffixes).flatMap((suffix) => [...getWholePhrases()].map((phrase) => `${phrase} ${suffix}`)),
    ),
  );
  return (words) =>
    getWholePhrases().has(words) || findLongestPhrase(getSuffixedPhrases(), words.split(' ')) !== undefined;
}
