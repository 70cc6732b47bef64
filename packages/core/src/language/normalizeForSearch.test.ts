import { normalizeForSearch } from './normalizeForSearch';

test.each([
  ['case', 'UBER', 'uber'],
  ['accents', 'Café', 'cafe'],
  ['hamza', 'إستلام', 'استلام'],
  ['ta marbuta', 'قهوة', 'قهوه'],
  ['alef maksura', 'فى', 'في'],
  ['vowel marks and tatweel', 'مَطـعم', 'مطعم'],
  ['digit script', '٤٥', '45'],
  ['bidi marks', '\u200eCIB', 'cib'],
])('ignores %s', (_difference, text, expected) => {
  expect(normalizeForSearch(text)).toBe(expected);
});
