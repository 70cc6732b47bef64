import { buildTestBill, buildTestData, buildTestTransaction } from '@safi/core/testing';

import { summarizePeriodBills } from './periodBills';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

test('sums the paid and the unpaid bills of the period', () => {
  const rent = buildTestTransaction({ amountMinor: 1_500_00, link: { kind: 'rule', id: 'rent' } });
  const bills = [buildTestBill({ amountMinor: 500_00 }), buildTestBill({ dueDate: '2027-02-01' })];

  expect(summarizePeriodBills(buildTestData({ transactions: [rent] }), JANUARY, bills)).toEqual({
    paidMinor: 1_500_00,
    unpaidMinor: 500_00,
    totalMinor: 2_000_00,
    paidRatio: 0.75,
  });
});
