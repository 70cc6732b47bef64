import {
  buildTestData,
  buildTestRate,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
} from '@safi/core/testing';

import { getNetWorth } from './netWorth/netWorth';
import { planAssetTrade } from './planAssetTrade';
import { planCloseWallet, planDeleteWallet, planSaveWallet } from './planWallet';
import { getRecentFlows, getWalletTrend } from './walletHistory';
import { getWalletRestriction } from './walletRestriction';

const TODAY = '2027-01-15';
const bank = buildTestWallet({ openingBalanceMinor: 1_000_00 });

describe('past net worth', () => {
  const silver = buildTestWallet({ id: 'coins', type: 'silver', units: '100' });
  const records = { entitlements: [TEST_PRO_ENTITLEMENT], rates: [buildTestRate({ asset: 'silver', price: '10' })] };

  test.each([bank, silver])('is unchanged by closing a $type wallet', (wallet) => {
    const account = createTestAccount({ ...records, wallets: [wallet] });

    account.commitChanges(planCloseWallet(account.getData(), wallet.id, TEST_NOW), TEST_NOW);

    expect(getNetWorth(account.getData(), TEST_NOW, '2027-01-14').totalMinor).toBe(1_000_00);
    expect(getNetWorth(account.getData(), TEST_NOW).totalMinor).toBe(0);
  });

  test('is unchanged by buying more units', () => {
    const account = createTestAccount({ ...records, wallets: [silver] });

    account.commitChanges(
      planAssetTrade(account.getData(), { ...silver, units: '150' }, { date: '2027-01-15' }, TEST_NOW),
      TEST_NOW,
    );

    expect(getNetWorth(account.getData(), TEST_NOW, '2027-01-14').totalMinor).toBe(1_000_00);
    expect(getNetWorth(account.getData(), TEST_NOW).totalMinor).toBe(1_500_00);
  });
});

describe('restrictions', () => {
  const transfer = buildTestTransaction({ walletId: 'other', type: 'transfer', counterpartWalletId: 'bank' });
  const usedData = buildTestData({ wallets: [bank], transactions: [transfer] });

  test('deletes a wallet that nothing refers to', () => {
    expect(planDeleteWallet(buildTestData({ wallets: [bank] }), 'bank')).toMatchObject([{ record: { deleted: true } }]);
  });

  test('refuses to delete the counterpart of a transfer', () => {
    expect(() => planDeleteWallet(usedData, 'bank')).toThrow('referenced');
  });

  test('refuses to delete the automatic cash wallet', () => {
    const data = buildTestData({ wallets: [buildTestWallet({ id: 'cash_EGP', type: 'cash' })] });

    expect(() => planDeleteWallet(data, 'cash_EGP')).toThrow('automaticCash');
  });

  test('refuses to change the currency of a wallet with transactions', () => {
    expect(() => planSaveWallet(usedData, { ...bank, currency: 'USD' })).toThrow('referenced');
  });

  test('counts a merchant rule as a reference', () => {
    const data = buildTestData({
      wallets: [bank],
      merchantRules: [{ id: 'uber', merchantKey: 'uber', walletId: 'bank' }],
    });

    expect(getWalletRestriction(data, 'bank')).toBe('referenced');
  });
});

test('the flows of the last 30 days explain the change in the wallet trend', () => {
  const transactions = [
    buildTestTransaction({ localDate: '2026-12-16' }),
    buildTestTransaction({ localDate: '2026-12-17', amountMinor: 40_00, feeMinor: 2_00 }),
    buildTestTransaction({ type: 'income', direction: 'credit', amountMinor: 500_00 }),
  ];
  const data = buildTestData({ wallets: [bank], transactions });

  const points = data.wallets.flatMap((wallet) => getWalletTrend(data, wallet, TODAY));

  expect(points[0]?.amountMinor).toBe(900_00);
  expect(points.at(-1)?.amountMinor).toBe(1_358_00);
  expect(getRecentFlows(data, 'bank', TODAY)).toEqual({ inflowMinor: 500_00, outflowMinor: 42_00 });
});
