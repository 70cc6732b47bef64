import { buildTestData, TEST_LEDGER_ID } from '@safi/core/testing';

import { findDuplicateCategory, planArchiveCategory, planSaveCategory } from './planCategory';

const GYM = { id: 'gym', name: 'Gym', icon: 'dumbbell', tint: 'teal', kind: 'expense' } as const;
const data = buildTestData({ categories: [{ ...GYM, nameAr: 'Gym', ledgerId: TEST_LEDGER_ID }] });

test('renames a category of the user in both languages', () => {
  expect(planSaveCategory(data, { ...GYM, name: 'النادي' }, 'ar')).toMatchObject([
    { record: { name: 'النادي', nameAr: 'النادي' } },
  ]);
});

test('keeps the Arabic name of a built-in category that is renamed in English', () => {
  expect(planSaveCategory(data, { ...GYM, id: 'food', name: 'Eating out' }, 'en')).toMatchObject([
    { record: { name: 'Eating out', nameAr: 'طعام' } },
  ]);
});

test('keeps the kind of an existing category', () => {
  expect(planSaveCategory(data, { ...GYM, kind: 'income' }, 'en')).toMatchObject([{ record: { kind: 'expense' } }]);
});

test.each(['GROCERIES', 'بقاله'])('finds the category that already has the name "%s"', (name) => {
  expect(findDuplicateCategory(data, { ...GYM, name })?.id).toBe('groceries');
});

test('does not report a category as its own duplicate', () => {
  expect(findDuplicateCategory(data, GYM)).toBeUndefined();
});

test('archives a built-in category under its own id', () => {
  expect(planArchiveCategory(data, 'fuel', true)).toMatchObject([{ record: { id: 'fuel', archived: true } }]);
});

test('rejects archiving a fallback category', () => {
  expect(() => planArchiveCategory(data, 'other', true)).toThrow(RangeError);
});
