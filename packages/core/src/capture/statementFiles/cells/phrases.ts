import { normalizeForSearch } from '@safi/core/language';

const NON_LETTERS = /[^a-z\u0621-\u064a]+/g;
const ARABIC_ARTICLE = /(^| )ال(?=\S\S)/g;

/** Returns the words of `text` in the form that phrase patterns match. */
export function normalizeWords(text: string): string {
  return normalizeForSearch(text).replace(NON_LETTERS, ' ').trim().replace(ARABIC_ARTICLE, '$1');
}

/** Returns a regular expression group that matches any of the comma-separated `phrases`. */
function buildPhraseGroup(phrases: string): string {
  return `(?:${phrases.split(',').map(normalizeWords).join('|')})`;
}

function createMatcher(buildSource: () => string): (words: string) => boolean {
  let pattern: RegExp | undefined;
  return (words) => (pattern ??= new RegExp(buildSource())).test(words);
}

export function createContainsMatcher(phrases: string): (words: string) => boolean {
  return createMatcher(() => `(?:^| )${buildPhraseGroup(phrases)}(?: |$)`);
}

/** With `suffixes`, the phrase may also continue with one of them and any further words. */
export function createEqualsMatcher(phrases: string, suffixes?: string): (words: string) => boolean {
  return createMatcher(() => {
    const continuation = suffixes ? `(?: ${buildPhraseGroup(suffixes)}(?: .*)?)?` : '';
    return `^${buildPhraseGroup(phrases)}${continuation}$`;
  });
}
