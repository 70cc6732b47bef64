import { getMerchantKey } from './getMerchantKey';

test.each([
  ['NETFLIX.COM AMSTERDAM NL', 'Netflix'],
  ['MCDONALDS 4410', "McDonald's"],
  ['CARREFOUR CITY STARS', 'كارفور'],
  ['AMZN Mktp US*2K41X9', 'Amazon'],
  ['UBER *TRIP', 'Uber'],
  ['مخبز النور فرع الهرم', 'مخبز النور'],
  ['صيدليه الامل', 'صيدلية الأمل'],
])('gives %s the key of %s', (name, otherName) => {
  expect(getMerchantKey(name)).toBe(getMerchantKey(otherName));
});

test.each([
  ['Uber', 'Uber Eats'],
  ['Costco', 'Costco Pharmacy'],
  ['Vodafone Red', 'Vodafone DSL'],
  ['Zara', 'Zara Haddad'],
  ['Karim A', 'Karim B'],
  ['0100 555 0199', '0100 555 0142'],
])('gives %s and %s different keys', (name, otherName) => {
  expect(getMerchantKey(name)).not.toBe(getMerchantKey(otherName));
});
