import { buildTestData, buildTestInstallmentPlan, buildTestTransaction } from '@safi/core/testing';

import { estimateMonthlyIncome, getInstallmentCommitment } from './commitment';

test('the commitment is a share of the income of the last periods', () => {
  const salary = buildTestTransaction({
    type: 'income',
    direction: 'credit',
    amountMinor: 1_000_00,
    localDate: '2026-12-25',
  });
  const data = buildTestData({
    transactions: [salary],
    installmentPlans: [buildTestInstallmentPlan({ paymentCount: 4 })],
  });

  expect(getInstallmentCommitment(data, '2027-01-15').months.map(({ incomeRatio }) => incomeRatio)).toEqual([
    0.25, 0.25, 0.25, 0.25, 0, 0,
  ]);
});

test('the mean income is rounded to a major unit', () => {
  const transactions = [
    buildTestTransaction({ type: 'income', direction: 'credit', amountMinor: 1_000_00, localDate: '2026-11-25' }),
    buildTestTransaction({ type: 'income', direction: 'credit', amountMinor: 1_201_50, localDate: '2026-12-25' }),
  ];

  expect(estimateMonthlyIncome(buildTestData({ transactions }), '2027-01-15')).toBe(1_101_00);
});
