import type { Language } from '@safi/core/records';

/** A string is a bank's wording, which is the same in both languages. A pair is text that the user typed. */
export type SeedText = string | Record<Language, string>;

export function translateText(text: SeedText, language: Language): string {
  return typeof text === 'string' ? text : text[language];
}
