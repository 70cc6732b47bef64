import { SPELLINGS_BY_CONSONANT } from '@safi/core/language';

import { SOUNDS_BY_VOWEL_SPELLING, UNWRITTEN_ARABIC_SOUNDS } from './vowelSounds';

const CONSONANT_GROUPS = [...Object.values(SPELLINGS_BY_CONSONANT), ['h', 'ح', 'ه'], ['th', 'تح']];
const LONGEST_CONSONANTS_FIRST = CONSONANT_GROUPS.flat().sort((first, second) => second.length - first.length);
const CONSONANT = new RegExp(`(${LONGEST_CONSONANTS_FIRST.join('|')})`);
const LATIN_LETTER = /[a-z]/;

const DOUBLED_CONSONANT = /([^aeiou])\1/g;
/** As in "Sarah" and "Yasmine". */
const SILENT_FINAL_LETTER = /([aeiou])h$|(in)e$/;
/** In "Moustafa", the digraph is a short vowel. */
const FIRST_SYLLABLE_OU = /^([^aeiou]*)ou/;
const ARABIC_FINAL_H = /[حه]$/;
const ARABIC_FINAL_YA = /ي$/;

/** Returns the vowel spellings of `word` at the even indexes and its consonants at the odd ones. */
function splitWord(word: string): string[] {
  const spelling = LATIN_LETTER.test(word)
    ? word.replace(DOUBLED_CONSONANT, '$1').replace(SILENT_FINAL_LETTER, '$1$2').replace(FIRST_SYLLABLE_OU, '$1u')
    : `${word.replace(ARABIC_FINAL_H, 'ا').replace(ARABIC_FINAL_YA, 'ى')}-`;
  return spelling.split(CONSONANT);
}

function listVowelSounds(spelling: string, word: string): string[] {
  if (spelling === '') return LATIN_LETTER.test(word) ? ['-'] : [...UNWRITTEN_ARABIC_SOUNDS];
  const parts = spelling in SOUNDS_BY_VOWEL_SPELLING ? [spelling] : [...spelling];
  return parts.flatMap((part) => [...(SOUNDS_BY_VOWEL_SPELLING[part] ?? '')]);
}

/** Returns the consonants of `word`, after an empty string where it starts with a vowel. */
function listOnsets(word: string): string[] {
  const [firstVowel, ...parts] = word.replace(DOUBLED_CONSONANT, '$1').split(CONSONANT);
  const consonants = parts.filter((_part, index) => index % 2 === 0);
  return firstVowel === '' ? consonants : ['', ...consonants];
}

/** True when `prefix`, an initial or the visible letters of a masked word, can start `word` in either script. */
export function canStartWord(prefix: string, word: string): boolean {
  if (LATIN_LETTER.test(prefix) === LATIN_LETTER.test(word)) return word.startsWith(prefix) || prefix.startsWith(word);
  const wordOnsets = listOnsets(word);
  const hasOnset = (group: readonly string[], onset: string): boolean =>
    onset !== '' && group.some((spelling) => spelling.startsWith(onset));
  return listOnsets(prefix).every((onset, index) => {
    const wordOnset = wordOnsets[index] ?? onset;
    return (
      onset === wordOnset || CONSONANT_GROUPS.some((group) => hasOnset(group, onset) && hasOnset(group, wordOnset))
    );
  });
}

/**
 * Compares two words, normalized for search, in Latin or Arabic script. Vowels count, because "Mohamed" and "Mahmoud"
 * have the same consonants and are often brothers.
 */
export function areHomophones(first: string, second: string): boolean {
  if (first === second) return true;
  if (!LATIN_LETTER.test(first + second)) return false;
  const [firstParts, secondParts] = [splitWord(first), splitWord(second)];
  if (firstParts.length !== secondParts.length) return false;
  return firstParts.every((part, index) => {
    const otherPart = secondParts[index] ?? '';
    if (index % 2 === 1) return CONSONANT_GROUPS.some((group) => group.includes(part) && group.includes(otherPart));
    const otherSounds = listVowelSounds(otherPart, second);
    return listVowelSounds(part, first).some((sound) => otherSounds.includes(sound));
  });
}
