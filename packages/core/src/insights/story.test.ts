import { buildTestData, buildTestTransaction } from '@safi/core/testing';

import { getReport, getSummary } from './report';

test.each([
  ['food', true],
  ['other', false],
])('names the largest category %s: %s', (categoryId, expected) => {
  const transaction = buildTestTransaction({ categoryId });
  const data = buildTestData({
    transactions: [transaction, buildTestTransaction({ categoryId: 'fuel', amountMinor: 500 })],
  });

  const { story } = getReport(data, getSummary(data, 'thisMonth', transaction.localDate), transaction.localDate);

  expect(story.some(({ kind }) => kind === 'topCategory')).toBe(expected);
});
