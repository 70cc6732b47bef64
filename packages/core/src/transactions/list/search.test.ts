import { buildTestData, buildTestTransaction, buildTestWallet } from '@safi/core/testing';

import type { TransactionFilter } from './filter';
import { createTransactionSelector } from './selectTransactions';

const splits = [
  { categoryId: 'groceries', amountMinor: 700_00 },
  { categoryId: 'shopping', amountMinor: 300_00 },
];
const data = buildTestData({
  wallets: [buildTestWallet(), buildTestWallet({ id: 'card', name: 'Platinum Card' })],
  transactions: [
    buildTestTransaction({ id: 'split', merchant: 'Spinneys', amountMinor: 1_000_00, categoryId: 'groceries', splits }),
    buildTestTransaction({
      id: 'transfer',
      type: 'transfer',
      amountMinor: 500_00,
      feeMinor: 5_00,
      counterpartWalletId: 'card',
    }),
    buildTestTransaction({ id: 'adjustment', type: 'adjustment' }),
  ],
});

const selectTransactions = (filter: TransactionFilter) => createTransactionSelector(data, filter)(data.transactions);

test.each([
  ['groceries', 700_00],
  ['spinneys groceries', 700_00],
  ['spinneys', 1_000_00],
  ['fees', 5_00],
])('"%s" totals %d', (query, expectedMinor) => {
  expect(selectTransactions({ query }).getTotals().spentMinor).toBe(expectedMinor);
});

test.each(['platinum', 'Platinum Card', 'transfer', 'تحويل'])('"%s" finds the transfer', (query) => {
  expect(selectTransactions({ query }).listTransactions()).toMatchObject([{ id: 'transfer' }]);
});

test('a part of a word does not find a wallet', () => {
  expect(selectTransactions({ query: 'plat' }).transactionCount).toBe(0);
});

test('the moved amount leaves out fees and adjustments', () => {
  expect(selectTransactions({ kind: 'neutral' }).getMovedAmount()).toBe(500_00);
});
