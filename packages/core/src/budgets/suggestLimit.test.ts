import { buildTestBudget, buildTestData, buildTestTransaction } from '@safi/core/testing';

import { planSuggestedLimits } from './categoryLimits';
import { suggestLimit } from './suggestLimit';

const TODAY = '2027-01-15';

test.each([
  [
    'averages the last three periods',
    { '2026-09-02': 9_000_00, '2026-10-02': 100_00, '2026-11-02': 200_00, '2026-12-02': 600_00 },
    300_00,
  ],
  ['rounds up to two significant digits', { '2026-12-02': 2_140_50 }, 2_200_00],
  ['rounds a small amount up to a whole unit', { '2026-12-02': 4_20 }, 5_00],
  ['skips a first period that was recorded only in part', { '2026-11-25': 50_00, '2026-12-02': 900_00 }, 900_00],
  ['skips a period with no records', { '2026-10-02': 900_00, '2026-12-02': 700_00 }, 800_00],
  ['suggests nothing from the current period alone', { '2027-01-02': 900_00 }, undefined],
])('%s', (_name, amountByDate, expectedMinor) => {
  const transactions = Object.entries<number>(amountByDate).map(([localDate, amountMinor]) =>
    buildTestTransaction({ localDate, amountMinor }),
  );

  expect(suggestLimit(buildTestData({ transactions }), TODAY, 'food')?.limitMinor).toBe(expectedMinor);
});

test('planSuggestedLimits keeps a limit that the user set', () => {
  const data = buildTestData({
    budgets: [buildTestBudget({ categoryId: 'food' })],
    transactions: ['food', 'fuel'].map((categoryId) => buildTestTransaction({ categoryId, localDate: '2026-12-02' })),
  });

  expect(planSuggestedLimits(data, TODAY)).toMatchObject([
    { record: { categoryId: 'fuel', monthlyLimitMinor: 100_00 } },
  ]);
});
