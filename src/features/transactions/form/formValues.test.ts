import { buildTestData, buildTestTransaction, buildTestWallet, TEST_NOW } from '@safi/core/testing';

import { getBlankFormValues, getRefundFormValues } from './formValues';

const wallets = [buildTestWallet(), buildTestWallet({ id: 'cash', name: 'Cash', type: 'cash' })];

test('a new expense takes the wallet of the latest typed one, also from an earlier month', () => {
  const transactions = [
    buildTestTransaction({ source: 'sms' }),
    buildTestTransaction({ source: 'manual', walletId: 'cash', localDate: '2026-12-31' }),
  ];

  expect(getBlankFormValues(buildTestData({ wallets, transactions }), TEST_NOW).walletId).toBe('cash');
});

test('the refund of a foreign purchase starts with its billed amount', () => {
  const purchase = buildTestTransaction({
    currency: 'USD',
    amountMinor: 10_50,
    billedCurrency: 'EGP',
    billedMinor: 530_25,
  });
  const data = buildTestData({ wallets, transactions: [purchase] });

  const values = getRefundFormValues(data, TEST_NOW, data.transactions[0]!.records[0]!);

  expect(values.billedAmount).toBe('530.25');
});
