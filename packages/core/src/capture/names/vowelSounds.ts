/**
 * The sounds that a spelling between two consonants can denote: a short vowel in lower case, a long vowel in upper
 * case, and "-" for no vowel. A spelling that is not listed has the sounds of all of its letters.
 */
export const SOUNDS_BY_VOWEL_SPELLING: Readonly<Record<string, string>> = {
  ...{ a: 'aA', e: 'aiI', i: 'iI', y: 'iI', o: 'uU', u: 'uU', w: 'U' },
  ...{ ai: 'I', ee: 'I', ei: 'I', ie: 'I', oo: 'U', ou: 'U' },
  ...{ ا: 'aiuA', ع: '-aiu', و: 'U', ي: 'I', ى: 'AI', '-': '-' },
};

/** Arabic script omits short vowels. */
export const UNWRITTEN_ARABIC_SOUNDS = '-aiu';
