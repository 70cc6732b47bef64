import { buildTestData, buildTestTransaction, buildTestWallet, TEST_NOW } from '@safi/core/testing';

import { getBlankFormValues } from './formValues';

const wallets = [
  buildTestWallet({ id: 'older', name: 'QNB' }),
  buildTestWallet({ id: 'newer', name: 'Banque Misr', openingBalanceAt: TEST_NOW }),
];

describe.each(['expense', 'transfer'] as const)('a new %s', (kind) => {
  test('starts from the oldest wallet while none has a transaction', () => {
    expect(getBlankFormValues(buildTestData({ wallets }), TEST_NOW, { kind }).walletId).toBe('older');
  });

  test('starts from the most used wallet while nothing was typed', () => {
    const transactions = [buildTestTransaction({ walletId: 'newer', source: 'sms' })];

    expect(getBlankFormValues(buildTestData({ wallets, transactions }), TEST_NOW, { kind }).walletId).toBe('newer');
  });
});
