import { buildTestData, buildTestTransaction } from '@safi/core/testing';

import { getRangeTotals } from './totals';

const PERIOD = { startDate: '2026-12-25', endDate: '2027-01-24' };

test('counts both ends of a range that spans two months, and nothing outside it', () => {
  const dates = ['2026-12-24', '2026-12-25', '2027-01-24', '2027-01-25'];
  const data = buildTestData({ transactions: dates.map((localDate) => buildTestTransaction({ localDate })) });

  expect(getRangeTotals(data, PERIOD).spentMinor).toBe(20_000);
});

test('leaves out a deleted transaction', () => {
  const data = buildTestData({ transactions: [buildTestTransaction({ deleted: true })] });

  expect(getRangeTotals(data, PERIOD).spentMinor).toBe(0);
});

test.each([
  ['all', 10_000],
  ['budget', 0],
] as const)('scope %s counts %d of a transaction excluded from budgets', (scope, expectedMinor) => {
  const data = buildTestData({ transactions: [buildTestTransaction({ isExcludedFromBudget: true })] });

  expect(getRangeTotals(data, PERIOD, scope).spentMinor).toBe(expectedMinor);
});
