import { parseCurrencyName } from '../cells/currencyNames';
import { createContainsMatcher, createEqualsMatcher, normalizeWords } from '../cells/phrases';
import type { Table } from '../statement';
import { CARD_STATEMENT_PHRASES, CURRENCY_LABELS } from '../vocabulary/rowWords';

const hasCardStatementPhrase = createContainsMatcher(CARD_STATEMENT_PHRASES);
const isCurrencyLabel = createEqualsMatcher(CURRENCY_LABELS);
/** Later lines are terms and conditions, which mention other currencies. */
const TITLE_LINE_COUNT = 30;

export function isCardStatement({ surroundingText }: Table): boolean {
  return hasCardStatementPhrase(normalizeWords(surroundingText));
}

function findLabelledCurrencies(line: string): readonly string[] | undefined {
  const words = line.split(/[\s:]+/);
  const labelIndex = words.findLastIndex(
    (word, index) =>
      isCurrencyLabel(normalizeWords(word)) ||
      (/\p{L}/u.test(word) && isCurrencyLabel(normalizeWords(`${words[index - 1] ?? ''} ${word}`))),
  );
  if (labelIndex < 0 || /foreign/i.test(line)) return undefined;
  const [firstWord = '', secondWord = ''] = words.slice(labelIndex + 1);
  return parseCurrencyName(`${firstWord} ${secondWord}`) ?? parseCurrencyName(firstWord);
}

/** Reads titles such as "Currency: EGP". Titles that contradict each other give an empty list, which no wallet matches. */
export function findStatementCurrencies({ surroundingText }: Table): readonly string[] | undefined {
  const [firstCodes, ...otherCodes] = surroundingText
    .split('\n', TITLE_LINE_COUNT)
    .map(findLabelledCurrencies)
    .filter((codes) => codes !== undefined);
  return firstCodes?.filter((code) => otherCodes.every((codes) => codes.includes(code)));
}
