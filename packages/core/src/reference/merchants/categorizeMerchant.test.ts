import { statSync } from 'node:fs';

import { categorizeMerchant } from './categorizeMerchant';

test.each([
  ['a trade word after a keyword', 'METRO SUPERMARKET', 'groceries'],
  ['a name that looks like a plural keyword', 'EL FARES MARKET', 'groceries'],
  ['a service', 'WE Internet', 'bills'],
  ['an Arabic trade word in its construct form', 'QAHWET EL NIL', 'food'],
  ['an Arabic trade word in Latin letters', 'TAMWINAT ALRAED', 'groceries'],
  ['another Latin spelling', 'SAIDALIYAT AL WAFAA', 'health'],
  ['an abbreviated trade word', 'HASSAN RESTAU', 'food'],
  ['a trade word that the bank cut off', 'GOLDEN FALCON HYPERMAR', 'groceries'],
  ['a misspelled trade word', 'WAFAA PHARMCY', 'health'],
  ['a trade word after a brand that is an ordinary word', 'TARGET DENTAL CLINIC', 'health'],
  ['a brand before the trade word of its location', 'STARBUCKS NILE UNIVERSITY', 'food'],
  ['a bank charge', 'ACCOUNT MAINTENANCE FEE', 'fees'],
])('categorizes %s', (_description, name, expected) => {
  expect(categorizeMerchant(name, 'EG').categoryId).toBe(expected);
});

test.each([
  ["a person's name", 'محمد عبد الغني', 'EG'],
  ['an organization that is no shop', 'Falcon Systems Holding', 'SA'],
  ['a phone number', '01005550199', 'EG'],
  ['a payment method', 'Vodafone Cash', 'EG'],
  ['an unknown name in a country that the model has no names of', 'Thornbury Vale', 'NZ'],
])('gives no category to %s', (_description, name, country) => {
  expect(categorizeMerchant(name, country).categoryId).toBeUndefined();
});

test('marks a category that no word of the name stands for as a guess', () => {
  expect(categorizeMerchant('WAFAA PHARMCY', 'EG').isGuess).toBe(true);
});

test('ranks a category that the model lacks first when a word states it', () => {
  expect(categorizeMerchant('WE Internet', 'EG').rankedCategoryIds[0]).toBe('bills');
});

test('has a model under 500 KB', () => {
  expect(statSync(require.resolve('./classifier/model.generated')).size).toBeLessThan(500_000);
});
