import { getPeriod } from '@safi/core/calendar';
import { buildTestBudget, buildTestData, buildTestTransaction } from '@safi/core/testing';

import { getBudgetOverview } from './budgetOverview';
import { getBudgetState } from './budgetProgress';
import { listBudgetPeriods } from './periods';

const TODAY = '2027-01-15';

const data = buildTestData({
  budgets: [
    buildTestBudget(),
    buildTestBudget({ categoryId: 'food', monthlyLimitMinor: 1_000_00 }),
    buildTestBudget({ categoryId: 'fuel', monthlyLimitMinor: 50_00 }),
  ],
  transactions: ['food', 'fuel', 'health'].map((categoryId) => buildTestTransaction({ categoryId })),
});

test.each([
  [799_99, 'ok'],
  [800_00, 'warning'],
  [1_000_00, 'warning'],
  [1_000_01, 'over'],
])('%i of a limit of 100000 is %s', (spentMinor, expectedState) => {
  expect(getBudgetState(spentMinor, 1_000_00)).toBe(expectedState);
});

test('lists the category with the highest share of its limit first', () => {
  expect(getBudgetOverview(data, TODAY).categories.map(({ categoryId }) => categoryId)).toEqual(['fuel', 'food']);
});

test('lists the spending that has no limit', () => {
  expect(getBudgetOverview(data, TODAY).unlimitedCategories).toEqual([{ categoryId: 'health', amountMinor: 100_00 }]);
});

test('an earlier period has no figures for today', () => {
  expect(getBudgetOverview(data, '2027-02-01', getPeriod(TODAY, 1)).current).toBeUndefined();
});

test('the pace counts a paid bill in full and spreads the rest of the target', () => {
  const rent = buildTestTransaction({
    localDate: '2027-02-01',
    amountMinor: 1_500_00,
    link: { kind: 'rule', id: 'rent' },
  });
  const overview = getBudgetOverview(
    buildTestData({ budgets: [buildTestBudget()], transactions: [rent] }),
    '2027-02-14',
  );

  expect(overview.current?.targetPaceRatio).toBe(0.75);
});

test('lists the periods back to the first record', () => {
  expect(listBudgetPeriods(data, '2027-03-02').map(({ startDate }) => startDate)).toEqual([
    '2027-03-01',
    '2027-02-01',
    '2027-01-01',
  ]);
});
