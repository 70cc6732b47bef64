import type { Transaction } from '@safi/core/records';
import { buildTestData, buildTestTransaction, buildTestWallet } from '@safi/core/testing';

import { findMissingRate } from './missingRate';

const data = buildTestData({ wallets: [buildTestWallet(), buildTestWallet({ id: 'dollars', currency: 'USD' })] });

test.each<[string, Partial<Transaction>, string, string]>([
  ['the billed amount', { walletId: 'dollars', currency: 'EUR', billedCurrency: 'USD' }, 'EUR', 'USD'],
  ['the received amount', { type: 'transfer', counterpartWalletId: 'dollars' }, 'EGP', 'USD'],
  ['the ledger amount', { walletId: 'dollars', currency: 'USD' }, 'USD', 'EGP'],
])('returns the pair that %s lacks', (_, overrides, asset, currency) => {
  expect(findMissingRate(data, buildTestTransaction(overrides))).toEqual({ asset, currency });
});

test('returns undefined for a foreign purchase that was billed in the ledger currency', () => {
  const transaction = buildTestTransaction({ currency: 'USD', billedCurrency: 'EGP', billedMinor: 500_000 });

  expect(findMissingRate(data, transaction)).toBeUndefined();
});
