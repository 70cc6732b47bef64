import { isCurrencyCode } from '@safi/core/money';

import { COUNTRIES, getCountry } from './countries';

test('returns the names, currency and time zone of a country', () => {
  expect(getCountry('EG')).toEqual({
    code: 'EG',
    name: 'Egypt',
    nameAr: 'مصر',
    currency: 'EGP',
    timeZone: 'Africa/Cairo',
  });
});

test('selects the most populous zone of a country with several', () => {
  expect(getCountry('US')?.timeZone).toBe('America/New_York');
});

test('returns undefined for an unknown code', () => {
  expect(getCountry('ZZ')).toBeUndefined();
});

test('gives every country a currency that records accept', () => {
  expect(COUNTRIES.filter(({ currency }) => !isCurrencyCode(currency))).toEqual([]);
});

test('gives every country a valid time zone', () => {
  expect(() => COUNTRIES.map(({ timeZone }) => new Intl.DateTimeFormat('en', { timeZone }))).not.toThrow();
});
