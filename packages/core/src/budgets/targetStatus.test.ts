import { getPeriod } from '@safi/core/calendar';
import { buildTestBudget, buildTestData, buildTestRule, buildTestTransaction } from '@safi/core/testing';

import { getBudgetOverview } from './budgetOverview';
import { getTargetStatus } from './targetStatus';

const TODAY = '2027-01-15';
const budgets = [buildTestBudget({ monthlyLimitMinor: 3_000_00 })];

test.each([
  [1_500_00, 'onTrack'],
  [2_000_00, 'abovePace'],
  [2_400_00, 'warning'],
  [3_000_01, 'over'],
])('%i spent by the middle of the period is %s', (amountMinor, expectedStatus) => {
  const data = buildTestData({ budgets, transactions: [buildTestTransaction({ amountMinor })] });

  expect(getTargetStatus(getBudgetOverview(data, TODAY))).toBe(expectedStatus);
});

test.each([
  ['with no rule', { categoryId: 'housing' }],
  ['that was due last month', { link: { kind: 'rule', id: 'rent', dueDate: '2026-12-31' } }],
] as const)('rent %s is on track on the day that it is paid', (_case, fields) => {
  const rent = buildTestTransaction({ localDate: '2027-01-02', amountMinor: 1_500_00, ...fields });

  expect(getTargetStatus(getBudgetOverview(buildTestData({ budgets, transactions: [rent] }), '2027-01-02'))).toBe(
    'onTrack',
  );
});

test('is not on track when the unpaid bills exceed the rest of the target', () => {
  const rent = buildTestRule({ startDate: '2027-01-28' }, { amountMinor: 4_500_00 });
  const data = buildTestData({ budgets, recurringRules: [rent] });

  expect(getTargetStatus(getBudgetOverview(data, TODAY))).toBe('overWithBills');
});

test('an earlier period at 80% is within its target', () => {
  const data = buildTestData({ budgets, transactions: [buildTestTransaction({ amountMinor: 2_400_00 })] });

  expect(getTargetStatus(getBudgetOverview(data, '2027-02-01', getPeriod(TODAY, 1)))).toBe('withinTarget');
});
