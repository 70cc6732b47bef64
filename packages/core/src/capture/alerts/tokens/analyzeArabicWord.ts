import {
  ARABIC_OWN_SUFFIXES,
  ARABIC_PREFIXES,
  ARABIC_SUFFIXES,
  ARABIC_TO_PREFIX,
  FUNCTION_WORDS,
} from '../vocabulary/functionWords';

export interface ArabicWord {
  /** The vocabulary's form of the word. */
  stem: string;
  /** The word starts with the preposition ل. */
  hasToPrefix: boolean;
  /** The word ends with "your". */
  hasOwnSuffix: boolean;
}

const MIN_STEM_LENGTH = 2;
const MIN_SUFFIXED_STEM_LENGTH = 4;

function findStem(base: string, suffix: string, knownWords: ReadonlySet<string>): string | undefined {
  if (suffix === '') return base.length >= MIN_STEM_LENGTH && knownWords.has(base) ? base : undefined;
  const stem = base.slice(0, -suffix.length);
  if (stem.length < MIN_SUFFIXED_STEM_LENGTH) return undefined;
  // ة is written ت before a suffix, and is normalized to ه.
  const feminineStem = stem.endsWith('ت') ? `${stem.slice(0, -1)}ه` : undefined;
  if (feminineStem && knownWords.has(feminineStem)) return feminineStem;
  // A final ه is otherwise the feminine ending of another word: مدينة is not مدين.
  return suffix !== 'ه' && knownWords.has(stem) ? stem : undefined;
}

/** Removes clitics from the normalized `word` until it is in `knownWords`. */
export function analyzeArabicWord(word: string, knownWords: ReadonlySet<string>): ArabicWord | undefined {
  for (const prefix of ARABIC_PREFIXES.filter((candidate) => word.startsWith(candidate))) {
    for (const suffix of ARABIC_SUFFIXES.filter((candidate) => word.endsWith(candidate))) {
      const stem = findStem(word.slice(prefix.length), suffix, knownWords);
      if (stem)
        return { stem, hasToPrefix: ARABIC_TO_PREFIX.test(prefix), hasOwnSuffix: ARABIC_OWN_SUFFIXES.includes(suffix) };
    }
  }
  return undefined;
}

const MIN_PART_LENGTH = 4;
const MAX_COMPOUND_LENGTH = 20;

/** Reads two words that lack the space between them, such as الرصيدالمتاح and تمخصم. */
export function splitArabicCompound(word: string, knownWords: ReadonlySet<string>): ArabicWord[] {
  if (word.length > MAX_COMPOUND_LENGTH) return [];
  const minLength = word.startsWith(FUNCTION_WORDS.wasDone) ? MIN_STEM_LENGTH : MIN_PART_LENGTH;
  for (let index = minLength; index <= word.length - minLength; index++) {
    const first = analyzeArabicWord(word.slice(0, index), knownWords);
    const second = first && analyzeArabicWord(word.slice(index), knownWords);
    if (first && second) return [first, second];
  }
  return [];
}
