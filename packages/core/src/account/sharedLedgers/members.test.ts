import { createMonthPartition, type Transaction } from '@safi/core/records';
import { buildTestData, buildTestTransaction } from '@safi/core/testing';

import { getSpendingByMember } from './members';

function getJanuarySpending(transactions: Partial<Transaction>[]) {
  const ledger = { ...buildTestData().ledger, memberIds: ['mona', 'omar'] };
  const records = transactions.map((fields) => buildTestTransaction(fields) as Transaction);
  const data = { ledger, trips: [], transactions: [createMonthPartition('2027-01', records)] };
  return getSpendingByMember(data, { startDate: '2027-01-01', endDate: '2027-01-31' });
}

test('ranks members by their spending', () => {
  const spending = getJanuarySpending([
    { createdBy: 'mona', amountMinor: 100 },
    { createdBy: 'omar', amountMinor: 300 },
  ]);

  expect(spending.members).toMatchObject([
    { userId: 'omar', spentMinor: 300, ratio: 0.75 },
    { userId: 'mona', spentMinor: 100, ratio: 0.25 },
  ]);
});

test('counts the transactions of a former member', () => {
  const spending = getJanuarySpending([{ createdBy: 'laila', amountMinor: 100 }]);

  expect(spending.members.map(({ userId }) => userId)).toEqual(['laila', 'mona', 'omar']);
});

test('keeps ratios from 0 to 1 when a member has only a refund', () => {
  const spending = getJanuarySpending([
    { createdBy: 'mona', amountMinor: 500 },
    { createdBy: 'omar', amountMinor: 200, type: 'income', direction: 'credit', isRefund: true },
  ]);

  expect(spending).toMatchObject({ spentMinor: 300, members: [{ ratio: 1 }, { spentMinor: -200, ratio: 0 }] });
});

test('reports a transaction that has no exchange rate', () => {
  expect(getJanuarySpending([{ createdBy: 'omar', currency: 'USD' }])).toMatchObject({
    spentMinor: 0,
    missingRateCount: 1,
  });
});
