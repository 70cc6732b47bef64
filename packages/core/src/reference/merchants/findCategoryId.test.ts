import { parseTermList } from '@safi/core/language';

import { ARABIC_KEYWORDS } from './data/arabicKeywords';
import { BRANDS, LEADING_ONLY_BRANDS, STANDALONE_ONLY_BRANDS } from './data/brands';
import { ENGLISH_KEYWORDS } from './data/englishKeywords';
import { FRENCH_KEYWORDS } from './data/frenchKeywords';
import { GENERIC_KEYWORDS } from './data/genericKeywords';
import { findCategoryId } from './findCategoryId';

test.each([
  ['a brand inside a descriptor', 'MAF CARREFOUR 0231 CAIRO', 'groceries'],
  ['a generated chain store', 'WHATABURGER 1102', 'food'],
  ['an ambiguous brand between a processor and a city', 'FAWRY*ORANGE GIZA EG', 'bills'],
  ['the longest brand', 'UBER *EATS', 'food'],
  ['the first keyword', 'taxi to school', 'transport'],
  ['a specific keyword before a generic one', 'رسوم المدرسة', 'education'],
  ['a generic keyword alone', 'NOUR MARKET', 'groceries'],
  ['a keyword after a number', 'paid 4500 rent', 'housing'],
  ['a plural', 'two coffees', 'food'],
  ['an Arabic spelling variant', 'قهوه', 'food'],
  ['an Arabic word after a preposition', 'دفعت للصيدلية', 'health'],
  ['an Arabic word after a conjunction', 'وتاكسي', 'transport'],
  ['Arabic in Latin letters', '2ahwa', 'food'],
  ['French without accents', 'EPICERIE DU COIN', 'groceries'],
  ['income', 'salary', 'salary'],
])('categorizes %s', (_description, text, expected) => {
  expect(findCategoryId(text)).toBe(expected);
});

test.each([
  ['an empty text', ''],
  ['a keyword inside a word', 'PARENTS BUSINESS'],
  ["a brand in a person's name", 'ZAIN ABDULLAH'],
  ["a brand in a person's Arabic name", 'كريم محمود'],
  ['a brand as an ordinary word', 'TOTAL SOLUTIONS'],
  ['a leading-only brand later in the text', 'paid at noon'],
  ['a payment method', 'Vodafone Cash'],
])('returns undefined for %s', (_description, text) => {
  expect(findCategoryId(text)).toBeUndefined();
});

test('lists no term under two categories', () => {
  const shadowedTerms = [BRANDS, ENGLISH_KEYWORDS, ARABIC_KEYWORDS, FRENCH_KEYWORDS, GENERIC_KEYWORDS]
    .flatMap((termsByCategory) => Object.entries(termsByCategory))
    .flatMap(([categoryId, termList]) => parseTermList(termList).filter((term) => findCategoryId(term) !== categoryId));

  expect(shadowedTerms).toEqual([]);
});

test('restricts the scope of listed brands only', () => {
  const brands = Object.values(BRANDS).flatMap(parseTermList);
  const restrictedBrands = [LEADING_ONLY_BRANDS, STANDALONE_ONLY_BRANDS].flatMap(parseTermList);

  expect(restrictedBrands.filter((brand) => !brands.includes(brand))).toEqual([]);
});
