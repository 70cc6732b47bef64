import type { Transaction } from '@safi/core/records';
import { buildTestData, buildTestTransaction } from '@safi/core/testing';
import { createTransactionSelector } from '@safi/core/transactions';

import { rankMerchants } from './rankings';

const SPELLINGS = [
  { merchant: 'Awlad Abdo', amountMinor: 40_00 },
  { merchant: 'Awlad Abdou Market', amountMinor: 90_00 },
  { merchant: 'Awlad Abdo Supermarket', amountMinor: 20_00 },
];

function rankPayments(payments: Partial<Transaction>[]) {
  const transactions = payments.map((payment) => buildTestTransaction(payment));
  const data = buildTestData({ transactions });
  return {
    data,
    merchants: rankMerchants(
      data,
      data.transactions.flatMap(({ records }) => records),
    ),
  };
}

test('ranks the spellings of an unknown shop as one merchant', () => {
  expect(rankPayments(SPELLINGS).merchants).toMatchObject([
    { name: 'Awlad Abdou Market', amountMinor: 150_00, paymentCount: 3 },
  ]);
});

test('the keys of a merchant select the payments of every spelling', () => {
  const { data, merchants } = rankPayments(SPELLINGS);

  const selection = createTransactionSelector(data, { merchantKeys: merchants[0]?.merchantKeys })(data.transactions);

  expect(selection.getTotals().spentMinor).toBe(150_00);
});

test.each([
  ['Nozha Pharmacy', 'Nozha Hospital'],
  ['Faculty of Computer Science', 'Faculty of Dentistry'],
  ['Uber', 'Uber Eats'],
])('keeps %s and %s separate', (name, otherName) => {
  expect(rankPayments([{ merchant: name }, { merchant: otherName }]).merchants).toHaveLength(2);
});

test('keeps the payees of transfers separate', () => {
  expect(rankPayments(SPELLINGS.map((payment) => ({ ...payment, type: 'transfer' }))).merchants).toHaveLength(3);
});
