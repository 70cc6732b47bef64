import { CURRENCY_CODES } from '@safi/core/money';

import { getCurrencyLabel, getLocalizedCurrencyName } from './currencyNames';

test.each([
  ['en', 'Saudi Riyal'],
  ['ar', 'ريال سعودي'],
] as const)('names a currency in %s', (language, expected) => {
  expect(getLocalizedCurrencyName('SAR', language)).toBe(expected);
});

test.each([
  ['EGP', 'en', 'EGP'],
  ['EGP', 'ar', 'ج.م'],
  ['NZD', 'ar', 'NZD'],
] as const)('labels %s in %s as %s', (currency, language, expected) => {
  expect(getCurrencyLabel(currency, language)).toBe(expected);
});

test('gives no two currencies the same Arabic label', () => {
  const labels = new Set(CURRENCY_CODES.map((currency) => getCurrencyLabel(currency, 'ar')));

  expect(labels.size).toBe(CURRENCY_CODES.length);
});
