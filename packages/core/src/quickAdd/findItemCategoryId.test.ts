import { parseTermList } from '@safi/core/language';
import { findCategoryId } from '@safi/core/reference';

import { findItemCategoryId } from './findItemCategoryId';
import { ARABIC_ITEMS } from './vocabulary/items/arabic';
import { ENGLISH_ITEMS } from './vocabulary/items/english';
import { GENERIC_ITEMS } from './vocabulary/items/generic';

test.each([
  ['an item', 'toothpaste', 'personal'],
  ['a merchant term', 'Carrefour', 'groceries'],
  ['an item that starts with a brand', 'subway pass', 'transport'],
  ['the first term of either list', 'taxi to the wedding', 'transport'],
  ['a specific term before a generic item', 'birthday cake', 'food'],
  ['a brand that starts with a keyword, with another trade word', 'metro supermarket', 'groceries'],
  ['a keyword before a destination', 'metro to the supermarket', 'transport'],
  ['a keyword that starts no brand', 'taxi supermarket', 'transport'],
  ['an English plural', 'peaches', 'groceries'],
  ['an Arabic dual', 'فستانين', 'shopping'],
  ['an Arabic plural', 'مخدات', 'shopping'],
  ['an Arabic accusative', 'معطفاً', 'shopping'],
  ['an attached preposition', 'بميكروباص', 'transport'],
])('categorizes %s', (_description, text, expected) => {
  expect(findItemCategoryId(text)).toBe(expected);
});

test('an item does not categorize a merchant', () => {
  expect(findCategoryId('RING ROAD BRANCH')).toBeUndefined();
});

test('lists no item under two categories', () => {
  const shadowedItems = [ENGLISH_ITEMS, ARABIC_ITEMS, GENERIC_ITEMS]
    .flatMap((items) => Object.entries(items))
    .flatMap(([categoryId, items]) => parseTermList(items).filter((item) => findItemCategoryId(item) !== categoryId));

  expect(shadowedItems).toEqual([]);
});
