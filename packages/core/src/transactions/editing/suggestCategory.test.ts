import { getCategory } from '@safi/core/reference';
import { buildTestData, buildTestTransaction, TEST_LEDGER_ID } from '@safi/core/testing';

import { listFrequentCategories, suggestCategoryId } from './suggestCategory';

test('does not suggest an expense category for income', () => {
  expect(suggestCategoryId(buildTestData(), 'income', 'Uber')).toBe('otherIncome');
});

test('does not suggest an archived category', () => {
  const archivedCategory = { ...getCategory(buildTestData(), 'transport'), ledgerId: TEST_LEDGER_ID, archived: true };

  expect(suggestCategoryId(buildTestData({ categories: [archivedCategory] }), 'expense', 'Uber')).toBe('other');
});

test('lists the most used category first', () => {
  const transactions = ['fuel', 'gifts', 'gifts'].map((categoryId) => buildTestTransaction({ categoryId }));

  const categories = listFrequentCategories(buildTestData({ transactions }), 'expense');

  expect(categories.slice(0, 3).map(({ id }) => id)).toEqual(['gifts', 'fuel', 'food']);
});
