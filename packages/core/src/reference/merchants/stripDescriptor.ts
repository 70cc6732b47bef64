import { createKeySet, getTermKey, parseTermList } from '@safi/core/language';
import { createLazyGetter } from '@safi/core/primitives';
import { MAX_NAME_LENGTH } from '@safi/core/records';

import {
  BANK_PREFIXES,
  BRANCH_MARKERS,
  BRAND_SUFFIXES,
  LEGAL_SUFFIXES,
  LOCATION_CONNECTORS,
  LOCATION_SUFFIXES,
  PAYMENT_CODES,
  PROCESSORS,
  REGION_CODES,
} from './data/descriptorWords';
import { findLeadingBrand } from './findLeadingBrand';

const MAX_SUFFIX_WORD_COUNT = 3;

const BIDI_MARKS = /\p{Cf}/gu;
const PREFIX_AND_SEPARATOR = /^([\w. ]{2,12}?)\s*[*_-][\s*_-]*(?=.*[^\s\d*_-]{2})/;
// A run of asterisks masks part of a person's name, so only a single one separates words.
const WORD_SEPARATOR = /(?:[\s_,>\\|]|(?<!\*)\*(?!\*))+/;
const WEB_ADDRESS = /^(?:www\.)?([^@]+?)\.(?:com|net|org|co|io|ai|eu|ae|sa|eg|ie|fr|de|ma)(?:\.[a-z]{2})?(?:\/.*)?$/i;
const NUMERIC_CODE = /^(?:#\w+|[(+*-]*\d[\d ().:*/-]{2,})$/;
const ALPHANUMERIC_CODE = /^(?=(?:[a-z-]*\d){3}|(?:[a-z]*\d+[a-z]){2})[a-z\d-]{5,}$/i;
const ATTACHED_NUMBER = /(?<=[a-z]{3})[#-]?\d{3,}$/i;
const PUNCTUATION_ONLY = /^[-–—.:;/#،]+$/;
const TRAILING_PUNCTUATION = /(?:[-:;/،]|(?<=[^.]{3})\.)+$/;
const CARD_DIGITS_SUFFIX = /\s[sp]\d+\s+card\s+\d{4}$/i;
const DATE_OR_CARD_DIGITS = String.raw`(?:\d{1,2}[/.-]\d{1,2}(?:[/.-]\d{2,4})?|[x*#]*\d{4}|\d{6})`;
const PREFIX_SEPARATOR = String.raw`[\s:-]+`;

function createBankPrefixPattern(): RegExp {
  const wordings = parseTermList(BANK_PREFIXES).sort((first, second) => second.length - first.length);
  const separatorOrEnd = `(?:${PREFIX_SEPARATOR}|$)`;
  return new RegExp(`^(?:${wordings.join('|')})${separatorOrEnd}(?:${DATE_OR_CARD_DIGITS}${separatorOrEnd}){0,2}`, 'i');
}

const getVocabulary = createLazyGetter(() => ({
  bankPrefixPattern: createBankPrefixPattern(),
  branchMarkers: createKeySet(BRANCH_MARKERS),
  brandSuffixes: createKeySet(BRAND_SUFFIXES),
  processors: createKeySet(PROCESSORS),
  suffixes: createKeySet(`${LOCATION_SUFFIXES},${LEGAL_SUFFIXES}`),
  connectors: createKeySet(LOCATION_CONNECTORS),
  suffixCodes: new Set([REGION_CODES, PAYMENT_CODES].flatMap(parseTermList)),
}));

/** A descriptor that holds only the bank's wording is returned whole. */
function removeBankWording(descriptor: string): string {
  return descriptor.replace(getVocabulary().bankPrefixPattern, '').replace(CARD_DIGITS_SUFFIX, '') || descriptor;
}

function removeProcessorPrefix(descriptor: string): string {
  const [prefix = '', processor = ''] = PREFIX_AND_SEPARATOR.exec(descriptor) ?? [];
  return prefix && getVocabulary().processors.has(getTermKey(processor)) ? descriptor.slice(prefix.length) : descriptor;
}

/** True for a terminal code, a web address or the word that introduces a branch. */
function isNameEnd(word: string): boolean {
  return (
    getVocabulary().branchMarkers.has(word.toLowerCase()) ||
    NUMERIC_CODE.test(word) ||
    ALPHANUMERIC_CODE.test(word) ||
    WEB_ADDRESS.test(word)
  );
}

/** Returns the count of final words that form a location, a legal form or a payment code. */
function countSuffixWords(words: readonly string[]): number {
  const { suffixes, connectors, suffixCodes } = getVocabulary();
  let suffixWordCount = suffixCodes.has(words.at(-1) ?? '') ? 1 : 0;
  let key = '';
  for (let wordCount = 1; wordCount <= Math.min(words.length, MAX_SUFFIX_WORD_COUNT); wordCount += 1) {
    key = getTermKey(words.at(-wordCount) ?? '') + key;
    if (suffixes.has(key)) suffixWordCount = wordCount;
  }
  const isConnected = suffixWordCount > 0 && connectors.has(getTermKey(words.at(-suffixWordCount - 1) ?? ''));
  return isConnected ? 0 : suffixWordCount;
}

function removeSuffixes(words: string[], minWordCount: number): string[] {
  const suffixWordCount = PUNCTUATION_ONLY.test(words.at(-1) ?? '') ? 1 : countSuffixWords(words);
  if (suffixWordCount === 0 || words.length - suffixWordCount < minWordCount) return words;
  return removeSuffixes(words.slice(0, -suffixWordCount), minWordCount);
}

function removeBrandSuffix(words: string[], brandWordCount: number): string[] {
  const suffix = words.slice(brandWordCount).join('').toLowerCase();
  return brandWordCount > 0 && getVocabulary().brandSuffixes.has(suffix) ? words.slice(0, brandWordCount) : words;
}

/** Returns the words of the name in a card descriptor, which has the form `WORDING PROCESSOR*NAME TERMINAL CITY COUNTRY`. */
export function stripDescriptor(descriptor: string): string[] {
  const text = removeProcessorPrefix(
    removeBankWording(descriptor.replace(BIDI_MARKS, '').trim().slice(0, MAX_NAME_LENGTH)),
  );
  const words = text.split(WORD_SEPARATOR).filter((word) => word !== '');
  const brandWordCount = findLeadingBrand(words)?.wordCount ?? 0;
  const minWordCount = Math.max(1, brandWordCount);

  const endIndex = words.findIndex((word, index) => index >= minWordCount && isNameEnd(word));
  const isPhoneNumber = NUMERIC_CODE.test(text);
  const nameWords = endIndex < 0 || isPhoneNumber ? words : words.slice(0, endIndex);

  return removeBrandSuffix(removeSuffixes(nameWords, minWordCount), brandWordCount).map((word, index, { length }) => {
    if (index < brandWordCount) return word;
    const strippedWord = word.replace(WEB_ADDRESS, '$1');
    return index === length - 1
      ? strippedWord.replace(TRAILING_PUNCTUATION, '').replace(ATTACHED_NUMBER, '')
      : strippedWord;
  });
}
