import { SPELLINGS_BY_CONSONANT } from './consonantSpellings';

/** A shorter key is shared by too many unrelated words. */
const MIN_KEY_LENGTH = 3;

const CONSONANT_BY_SPELLING = new Map(
  Object.entries(SPELLINGS_BY_CONSONANT).flatMap(([consonant, spellings]) =>
    spellings.map((spelling) => [spelling, consonant] as const),
  ),
);
const LONGEST_SPELLINGS_FIRST = [...CONSONANT_BY_SPELLING.keys()].sort((first, second) => second.length - first.length);
const CONSONANT_SPELLING = new RegExp(LONGEST_SPELLINGS_FIRST.join('|'), 'g');
const LEADING_VOWEL = /^[aeiouاع]/;
const REPEATED_LETTER = /(.)\1+/g;
const LATIN_WORD = /[a-z'’]+/g;
const ARABIC_WORD = /[\u0620-\u06d3]+/g;

/** Returns the consonants of `word`, after an "a" for a leading vowel: "abr" for both "uber" and "اوبر". */
export function getPhoneticKey(word: string): string {
  const consonants = (word.match(CONSONANT_SPELLING) ?? []).map((spelling) => CONSONANT_BY_SPELLING.get(spelling));
  return (LEADING_VOWEL.test(word) ? 'a' : '') + consonants.join('').replace(REPEATED_LETTER, '$1');
}

/** Returns a predicate for a text that has `term` as a word in the other script. Both must be normalized for search. */
export function createTransliterationPredicate(term: string, minKeyLength = MIN_KEY_LENGTH): (text: string) => boolean {
  const termKey = getPhoneticKey(term);
  if (termKey.length < minKeyLength) return () => false;
  const otherScriptWord = term.match(ARABIC_WORD) ? LATIN_WORD : ARABIC_WORD;
  return (text) => text.match(otherScriptWord)?.some((word) => getPhoneticKey(word) === termKey) ?? false;
}
