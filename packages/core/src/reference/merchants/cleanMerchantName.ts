import { parseTermList } from '@safi/core/language';
import { createLazyGetter, memoizeByText } from '@safi/core/primitives';
import { MAX_NAME_LENGTH } from '@safi/core/records';

import { ACRONYMS, LOWERCASE_WORDS, TITLE_CASE_ABBREVIATIONS } from './data/descriptorWords';
import { findLeadingBrand } from './findLeadingBrand';
import { stripDescriptor } from './stripDescriptor';

// Includes a possessive ending, so that its "s" stays lowercase.
const LATIN_WORD = /[a-zà-öø-ÿ]+(?:['’]s\b)?/g;
const CONSONANT_ACRONYM = /^[b-df-hj-np-tv-xz]{2,4}$/;
const ORDINAL_OR_ADDRESS = /^\d+(?:st|nd|rd|th)$|@/;

const getFixedSpellings = createLazyGetter(() => {
  const spellings = [ACRONYMS, TITLE_CASE_ABBREVIATIONS, LOWERCASE_WORDS].flatMap(parseTermList);
  return new Map(spellings.map((spelling) => [spelling.toLowerCase(), spelling]));
});

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function convertToTitleCase(word: string, index: number): string {
  const lowercaseWord = word.toLowerCase();
  if (ORDINAL_OR_ADDRESS.test(lowercaseWord)) return lowercaseWord;
  const titleCaseWord = lowercaseWord.replace(
    LATIN_WORD,
    (part) =>
      getFixedSpellings().get(part) ?? (CONSONANT_ACRONYM.test(part) ? part.toUpperCase() : capitalizeWord(part)),
  );
  return index === 0 ? capitalizeWord(titleCaseWord) : titleCaseWord;
}

/**
 * Returns the display name in a card descriptor: "SQ *BLUE DOOR CAFE 0042 LONDON GB" gives "Blue Door Cafe".
 * A name is never translated, and one in mixed case keeps its case. Returns '' when `descriptor` holds no name.
 */
export const cleanMerchantName = memoizeByText((descriptor): string => {
  const words = stripDescriptor(descriptor);
  const name = words.join(' ');
  const isMixedCase = name !== name.toUpperCase() && name !== name.toLowerCase();
  const casedWords = isMixedCase ? words : words.map(convertToTitleCase);
  const brand = findLeadingBrand(words);
  const displayWords = brand ? [brand.brandName, ...casedWords.slice(brand.wordCount)] : casedWords;
  return displayWords.join(' ').slice(0, MAX_NAME_LENGTH).trim();
});
