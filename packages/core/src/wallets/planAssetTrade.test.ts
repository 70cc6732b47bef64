import { calculateTotals, type MemoryAccount } from '@safi/core/ledger';
import {
  buildTestRate,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  listTransactions,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
  type TestRecords,
} from '@safi/core/testing';

import { getNetWorthTrend } from './netWorth/netWorth';
import { planAssetTrade, type AssetTrade } from './planAssetTrade';
import { planSaveWallet } from './planWallet';

const BANK = buildTestWallet({ openingBalanceMinor: 80_000_00 });
const GOLD = buildTestWallet({ id: 'gold', type: 'gold', units: '10', karat: 24 });
const PAID_TODAY = { date: '2027-01-15', payment: { walletId: 'bank', amountMinor: 50_000_00 } };

const listNetWorth = (account: MemoryAccount) =>
  getNetWorthTrend(account.getData(), TEST_NOW).points.map(({ amountMinor }) => amountMinor);

function createAccount(records: TestRecords) {
  const rates = [buildTestRate({ asset: 'gold', price: '5000' })];
  return createTestAccount({ wallets: [BANK], rates, entitlements: [TEST_PRO_ENTITLEMENT], ...records });
}

function tradeGold(trade: AssetTrade, records: TestRecords = {}, units = '10') {
  const account = createAccount(records);
  account.commitChanges(planAssetTrade(account.getData(), { ...GOLD, units }, trade, TEST_NOW), TEST_NOW);
  return account;
}

test('gold that is bought from a wallet changes net worth in no month', () => {
  expect(listNetWorth(tradeGold(PAID_TODAY))).toEqual(Array(6).fill(80_000_00));
});

test('gold that is sold into a wallet changes net worth in no month', () => {
  expect(listNetWorth(tradeGold(PAID_TODAY, { wallets: [BANK, GOLD] }, '0'))).toEqual(Array(6).fill(130_000_00));
});

test('gold counts from the date since which it is owned', () => {
  expect(listNetWorth(tradeGold({ date: '2026-12-10' })).slice(-3)).toEqual([80_000_00, 130_000_00, 130_000_00]);
});

test('the payment is not spending', () => {
  expect(calculateTotals(listTransactions(tradeGold(PAID_TODAY)), 'EGP').spentMinor).toBe(0);
});

test('the bank text of the purchase becomes the payment', () => {
  const captured = buildTestTransaction({
    id: 'text',
    amountMinor: 50_000_00,
    merchant: 'Lazurde',
    source: 'sms',
    captureId: 'capture',
  });

  expect(listTransactions(tradeGold(PAID_TODAY, { transactions: [captured] }))).toMatchObject([
    { id: 'text', isOwnTransfer: true },
  ]);
});

test('a corrected weight shows no loss', () => {
  const account = createAccount({ wallets: [BANK, { ...GOLD, units: '100' }] });

  account.commitChanges(planSaveWallet(account.getData(), GOLD), TEST_NOW);

  expect(getNetWorthTrend(account.getData(), TEST_NOW).changeMinor).toBe(0);
});
