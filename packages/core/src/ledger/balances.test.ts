import { DAY_MS } from '@safi/core/calendar';
import type { Transaction } from '@safi/core/records';
import { buildTestData, buildTestTransaction, buildTestWallet, TEST_NOW } from '@safi/core/testing';

import { getWalletBalance } from './balances';

const wallet = buildTestWallet({ openingBalanceMinor: 100_000, openingBalanceAt: TEST_NOW });

test.each<[string, number, Partial<Transaction>]>([
  ['a debit with a fee', 89_500, { feeMinor: 500 }],
  ['a credit', 110_000, { direction: 'credit' }],
  ['a billed foreign purchase', 50_000, { currency: 'USD', billedCurrency: 'EGP', billedMinor: 50_000 }],
  [
    'a transfer from another wallet',
    107_000,
    { walletId: 'cash', counterpartWalletId: 'bank', counterpartAmountMinor: 7000 },
  ],
  ['a purchase converted to installments', 100_000, { installmentPlanId: 'plan1' }],
  ['a debit before the opening balance', 100_000, { occurredAt: TEST_NOW - 1 }],
])('%s leaves a balance of %d', (_description, expectedMinor, overrides) => {
  const data = buildTestData({ transactions: [buildTestTransaction(overrides)] });

  expect(getWalletBalance(data, wallet)).toBe(expectedMinor);
});

test('a balance before the opening balance adds back the debits between them', () => {
  const data = buildTestData({ transactions: [buildTestTransaction({ occurredAt: TEST_NOW - 40 * DAY_MS })] });

  expect(getWalletBalance(data, wallet, TEST_NOW - 50 * DAY_MS)).toBe(110_000);
});

test('a balance at an instant includes that instant and nothing later', () => {
  const transactions = [5, 6].map((offsetMs) => buildTestTransaction({ occurredAt: TEST_NOW + offsetMs }));

  expect(getWalletBalance(buildTestData({ transactions }), wallet, TEST_NOW + 5)).toBe(90_000);
});
