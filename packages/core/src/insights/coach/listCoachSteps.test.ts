import {
  buildMonthlyCharges,
  buildTestBudget,
  buildTestData,
  buildTestTransaction,
  TEST_NOW,
} from '@safi/core/testing';

import { listCoachSteps } from './listCoachSteps';

const target = buildTestBudget({ monthlyLimitMinor: 10_000_00 });

test('a double charge ranks above a larger overspend', () => {
  const data = buildTestData({
    budgets: [target, buildTestBudget({ categoryId: 'food', monthlyLimitMinor: 50_00 })],
    transactions: [buildTestTransaction({ merchant: 'Talabat' }), buildTestTransaction({ merchant: 'Talabat' })],
  });
  expect(listCoachSteps(data, TEST_NOW)).toMatchObject([
    { kind: 'doubleCharge', amountMinor: 100_00 },
    { kind: 'overLimit', amountMinor: 150_00 },
  ]);
});

test('an account within its budget has no step', () => {
  const data = buildTestData({ budgets: [target], transactions: [buildTestTransaction()] });
  expect(listCoachSteps(data, TEST_NOW)).toEqual([]);
});

test('a member of a shared ledger is asked to set its target', () => {
  const data = buildTestData();
  expect(listCoachSteps({ ...data, ledger: { ...data.ledger, ownerId: 'other' } }, TEST_NOW)).toMatchObject([
    { kind: 'missingTarget' },
  ]);
});

test.each([
  ['Shahid', 'entertainment', 'priceRise'],
  ['North Electricity', 'bills', 'untrackedSubscription'],
])('a higher charge from %s, in %s, gives the step %s', (merchant, categoryId, kind) => {
  const transactions = buildMonthlyCharges([50_00, 50_00, 60_00], { merchant, categoryId });

  expect(listCoachSteps(buildTestData({ budgets: [target], transactions }), TEST_NOW)[0]?.kind).toBe(kind);
});
