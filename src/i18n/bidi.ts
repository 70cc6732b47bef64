import type { Language } from '@safi/core/records';

export type Direction = 'ltr' | 'rtl';

export const LEFT_TO_RIGHT_ISOLATE = '\u2066';
export const POP_ISOLATE = '\u2069';
const FIRST_STRONG_ISOLATE = '\u2068';
const RIGHT_TO_LEFT_MARK = '\u200f';

const ARABIC_LETTER = /[\u0620-\u064a\u066e-\u06d3\ufb50-\ufdff\ufe70-\ufefc]/;
const LATIN_LETTER = /[a-z]/i;
const DIRECTION_SAMPLE_LENGTH = 24;

export function getLanguageDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

function hasArabicLetter(text: string): boolean {
  return ARABIC_LETTER.test(text);
}

/** Keeps the sign, digits and symbol of `number` in order inside right-to-left text. */
export function isolateNumber(number: string, language: Language): string {
  return language === 'ar' ? LEFT_TO_RIGHT_ISOLATE + number + POP_ISOLATE : number;
}

/** Stops `text` from reordering its neighbours when it has letters of the direction opposite to `language`. */
export function isolateText(text: string, language: Language): string {
  const oppositeLetter = language === 'ar' ? LATIN_LETTER : ARABIC_LETTER;
  return oppositeLetter.test(text) ? FIRST_STRONG_ISOLATE + text + POP_ISOLATE : text;
}

/** Joins `parts` so that they read in the direction of `language`, whatever their scripts. */
export function joinIsolatedParts(parts: readonly string[], separator: string, language: Language): string {
  const text = parts.map((part) => isolateText(part, language)).join(separator);
  // Android takes a paragraph's direction from its first letter outside an isolate, and defaults to left to right.
  const hasUnisolatedArabic = parts.some((part) => getScriptDirection(part) === 'rtl');
  return language === 'ar' && parts.length > 1 && !hasUnisolatedArabic ? RIGHT_TO_LEFT_MARK + text : text;
}

/** Returns the direction of a name or sentence in one script, and undefined for mixed or composed `text`. */
export function getScriptDirection(text: string): Direction | undefined {
  const hasArabic = hasArabicLetter(text);
  if (hasArabic === LATIN_LETTER.test(text) || text.includes(POP_ISOLATE)) return undefined;
  return hasArabic ? 'rtl' : 'ltr';
}

/** Returns the direction of a bank text. An Arabic one may open with a Latin bank name, so its first letter is not enough. */
export function detectTextDirection(text: string): Direction {
  return hasArabicLetter(text.slice(0, DIRECTION_SAMPLE_LENGTH)) ? 'rtl' : 'ltr';
}
