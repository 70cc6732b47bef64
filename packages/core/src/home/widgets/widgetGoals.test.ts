import { buildTestData, buildTestGoal, buildTestTransaction } from '@safi/core/testing';

import { listWidgetGoals } from './widgetGoals';

test('omits a goal that was reached and then withdrawn in full', () => {
  const link = { kind: 'goal', id: 'goal' } as const;
  const data = buildTestData({
    goals: [buildTestGoal({ targetMinor: 500_00 })],
    transactions: [
      buildTestTransaction({ amountMinor: 500_00, localDate: '2027-01-10', link }),
      buildTestTransaction({ amountMinor: 500_00, localDate: '2027-01-12', link: { ...link, isWithdrawal: true } }),
    ],
  });

  expect(listWidgetGoals(data, '2027-01-15')).toEqual([]);
});
