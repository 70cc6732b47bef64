import { redactMerchant } from './redactMerchant';

test.each([
  ['Forever 21', 'Forever 21'],
  ['7-Eleven', '7-Eleven'],
  ['H & M 0412', 'H & M'],
  ['SEOUDI1204 MAADI', 'SEOUDI MAADI'],
  ['KARIM FOUAD 01098765432', 'KARIM FOUAD'],
  ['Karim +20 10 98 76 54 32', 'Karim'],
  ['كريم ٠١٠٩٨٧٦٥٤٣٢', 'كريم'],
  ['Card **46', 'Card'],
  ['Account XXXX7713', 'Account'],
  ['KW81CBKU0000000000001234560101', undefined],
  ['karim.f@instapay', undefined],
])('redacts %s to %s', (merchant, expected) => {
  expect(redactMerchant(merchant)).toBe(expected);
});
