import { readFileSync } from 'node:fs';

import { COLLECTIONS } from '@safi/core/records';
import { z } from 'zod';

import { generateRules, RULES_FILE_PATH } from './generateRules';

test('firestore.rules is current: run `npm run build:rules` after changing a record schema or rules/', () => {
  expect(readFileSync(RULES_FILE_PATH, 'utf8')).toBe(generateRules(COLLECTIONS));
});

test.each([
  ['an unbounded string', z.string(), 'isValidNotesBody: a string needs max() or regex()'],
  ['an unbounded array', z.array(z.boolean()), 'isValidNotesBody: an array needs max()'],
  ['a map with open keys', z.record(z.string(), z.boolean()), 'isValidNotesBody: an object needs fixed keys'],
  ['a union', z.union([z.boolean(), z.int()]), 'isValidNotesBody: rules cannot be generated'],
])('refuses %s and names the field', (_, body, expectedMessage) => {
  expect(() => generateRules({ notes: { scope: 'user', schema: z.object({ body }) } })).toThrow(expectedMessage);
});

describe('a record with more values than the rules can check', () => {
  const largeMap = z.object(
    Object.fromEntries(Array.from({ length: 80 }, (_, index) => [`flag${index}`, z.boolean()])),
  );
  const schema = z.object({ largeMap, smallMap: z.object({ isPinned: z.boolean() }) });
  const rules = generateRules({ notes: { scope: 'user', schema } });

  test('loses the nested checks of its largest map', () => {
    expect(rules).not.toContain('value.flag0 is bool');
  });

  test('keeps the nested checks that fit', () => {
    expect(rules).toContain('value.isPinned is bool');
  });
});
