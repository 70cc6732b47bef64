import { WORD_LIKE_CURRENCY_CODES } from '@safi/core/language';

import { parseCurrencyName } from '../cells/currencyNames';
import { createContainsMatcher, createEqualsMatcher, normalizeWords } from '../cells/phrases';
import { ACCOUNT_LABELS, CURRENCY_LABELS } from '../vocabulary/rowWords';

const isCurrencyLabel = createEqualsMatcher(CURRENCY_LABELS);
const hasAccountLabel = createContainsMatcher(ACCOUNT_LABELS);
/** A longer line is a sentence of the terms and conditions, which mention other currencies. */
const MAX_TITLE_WORD_COUNT = 14;
const CODE_OR_SYMBOL = /^(?:[A-Z]{3}|[A-Z]{0,2}[$£€])$/;

function findLabelledCurrencies(words: readonly string[]): readonly string[] | undefined {
  const endsLabel = (word: string, index: number): boolean =>
    /\p{L}/u.test(word) && [word, `${words[index - 1] ?? ''} ${word}`].map(normalizeWords).some(isCurrencyLabel);
  const labelIndex = words.findLastIndex(endsLabel);
  if (labelIndex < 0) return undefined;
  // A bilingual title puts the value between its two labels.
  const [firstWord = words[labelIndex - 1] ?? '', secondWord = ''] = words.slice(labelIndex + 1);
  return parseCurrencyName(`${firstWord} ${secondWord}`) ?? parseCurrencyName(firstWord);
}

/** Reads the account's currency from a title such as "Currency: EGP" or "Closing balance 120.00 USD". */
export function findTitleCurrencies(line: string): readonly string[] | undefined {
  const words = line.split(/[\s:()]+/).filter(Boolean);
  if (words.length > MAX_TITLE_WORD_COUNT || /foreign|equivalent/i.test(line)) return undefined;
  const code = words
    .map((word) => word.replace(/[-\d.,]/g, ''))
    .find((word) => CODE_OR_SYMBOL.test(word) && !WORD_LIKE_CURRENCY_CODES.has(word) && parseCurrencyName(word));
  return (
    findLabelledCurrencies(words) ??
    (code && hasAccountLabel(normalizeWords(line)) ? parseCurrencyName(code) : undefined)
  );
}
