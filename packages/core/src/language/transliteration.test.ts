import { createTransliterationPredicate } from './transliteration';

test.each([
  ['طلبات', 'talabat'],
  ['اوبر', 'uber trip'],
  ['كارفور', 'carrefour maadi'],
  ['نتفليكس', 'netflix.com'],
  ['فودافون', 'vodafone'],
  ['ماكدونالدز', "mcdonald's"],
  ['ستاربكس', 'starbucks'],
  ['amazon', 'متجر امازون'],
])('matches the term "%s" in "%s"', (term, text) => {
  expect(createTransliterationPredicate(term)(text)).toBe(true);
});

test.each([
  ['a word without the leading vowel', 'اوبر', 'bar'],
  ['a word in the same script', 'careem', 'ice cream'],
  ['a key of two consonants', 'بن', 'bean'],
])('does not match %s', (_, term, text) => {
  expect(createTransliterationPredicate(term)(text)).toBe(false);
});
