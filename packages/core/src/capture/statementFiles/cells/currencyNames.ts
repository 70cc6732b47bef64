import { CURRENCY_BY_UPPERCASE_NAME, CURRENCY_NAMES, normalizeForSearch } from '@safi/core/language';
import { isCurrencyCode } from '@safi/core/money';
import { createLazyGetter } from '@safi/core/primitives';

const WORD_SEPARATORS = /[\s()[\]:,/_-]+/;

function getNameKey(name: string): string {
  return normalizeForSearch(name)
    .replace(/(^|\s)ال/g, '')
    .replace(/[\s.]/g, '');
}

const getCodesByName = createLazyGetter(
  () =>
    new Map([
      ...[...CURRENCY_BY_UPPERCASE_NAME].map(([name, code]): [string, string[]] => [getNameKey(name), [code]]),
      ...CURRENCY_NAMES.flatMap(([codes, names]) =>
        names.split(',').map((name): [string, string[]] => [getNameKey(name.replace(/\|.*/, '')), codes.split(' ')]),
      ),
    ]),
);

/** Returns the ISO codes that a code, name or symbol can denote. */
export function parseCurrencyName(name: string): readonly string[] | undefined {
  const code = name.toUpperCase();
  return isCurrencyCode(code) ? [code] : getCodesByName().get(getNameKey(name));
}

/** Finds the currency in a header such as "Amount (GBP)". */
export function findHeaderCurrencies(header: string): readonly string[] | undefined {
  const words = header.replace(' بال', ' ال').split(WORD_SEPARATORS).filter(Boolean);
  const names = [words.find(isCurrencyCode), words.slice(-2).join(' '), words.at(-1)];
  return names.map((name = '') => parseCurrencyName(name)).find(Boolean);
}
