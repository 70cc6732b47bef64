import type { Budget } from '@safi/core/records';
import { buildTestBudget, buildTestData, buildTestTransaction } from '@safi/core/testing';

import { getBudgetOverview } from './budgetOverview';
import { planBudget } from './limits';

const TODAY = '2027-01-15';

const buildLimit = (startDate: string, fields: Partial<Budget> = {}) =>
  buildTestBudget({ categoryId: 'food', monthlyLimitMinor: 1_000_00, hasCarryOver: true, startDate, ...fields });

function getFood(budgets: ReturnType<typeof buildLimit>[], decemberMinor: number) {
  const transactions = [buildTestTransaction({ localDate: '2026-12-10', amountMinor: decemberMinor })];
  return getBudgetOverview(buildTestData({ budgets, transactions }), TODAY).categories[0];
}

test('adds what was left to the next limit', () => {
  expect(getFood([buildLimit('2026-12-01')], 880_00)).toMatchObject({ carriedMinor: 120_00, limitMinor: 1_120_00 });
});

test('takes overspending from the next limit', () => {
  expect(getFood([buildLimit('2026-12-01')], 1_300_00)).toMatchObject({ carriedMinor: -300_00, limitMinor: 700_00 });
});

test('starts over the limit when the overspending exceeds it', () => {
  expect(getFood([buildLimit('2026-12-01')], 2_500_00)).toMatchObject({
    limitMinor: 0,
    remainingMinor: -500_00,
    state: 'over',
  });
});

test('builds up over periods', () => {
  expect(getFood([buildLimit('2026-11-01')], 880_00)?.carriedMinor).toBe(1_120_00);
});

test('carries nothing from before it was turned on', () => {
  expect(
    getFood([buildLimit('2026-12-01', { hasCarryOver: undefined }), buildLimit(TODAY)], 880_00)?.carriedMinor,
  ).toBe(0);
});

test('carries nothing once it is turned off', () => {
  expect(
    getFood([buildLimit('2026-12-01'), buildLimit(TODAY, { hasCarryOver: undefined })], 880_00)?.carriedMinor,
  ).toBe(0);
});

test('stays on when only the amount changes', () => {
  const data = buildTestData({ budgets: [buildLimit('2026-12-01')] });

  expect(planBudget(data, { categoryId: 'food', limitMinor: 900_00 }, TODAY)).toMatchObject([
    { record: { hasCarryOver: true } },
  ]);
});
