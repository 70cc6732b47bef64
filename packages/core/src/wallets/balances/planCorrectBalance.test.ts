import { DAY_MS, HOUR_MS } from '@safi/core/calendar';
import { getWalletBalance, listGaps, type MemoryAccount } from '@safi/core/ledger';
import { buildTestTransaction, buildTestWallet, createTestAccount, TEST_NOW } from '@safi/core/testing';

import { planCorrectBalance } from './planCorrectBalance';

const bank = buildTestWallet({ openingBalanceMinor: 10_000_00 });
const planCorrection = (account: MemoryAccount, balanceMinor: number, now = TEST_NOW) =>
  planCorrectBalance(account.getData(), { walletId: 'bank', balanceMinor }, now);

test.each([1_250_00, 0, -40_00])('brings the balance to %i, also with an entry dated later today', (balanceMinor) => {
  const transactions = [buildTestTransaction({ occurredAt: TEST_NOW + HOUR_MS })];
  const account = createTestAccount({ wallets: [bank], transactions });

  account.commitChanges(planCorrection(account, balanceMinor), TEST_NOW);

  expect(getWalletBalance(account.getData(), bank)).toBe(balanceMinor);
});

describe('a correction to 9,700, then a forgotten expense of 300 from yesterday', () => {
  const account = createTestAccount({ wallets: [bank] });
  account.commitChanges(planCorrection(account, 9_700_00), TEST_NOW);
  const record = buildTestTransaction({ amountMinor: 300_00, occurredAt: TEST_NOW - DAY_MS });
  account.commitChanges([{ collection: 'transactions', record }], TEST_NOW);

  test('leaves 9,700', () => {
    expect(getWalletBalance(account.getData(), bank)).toBe(9_700_00);
  });

  test('leaves no gap', () => {
    expect(listGaps(account.getData(), bank, TEST_NOW)).toEqual([]);
  });
});

test('two phones that both set a balance to 500 agree', () => {
  const account = createTestAccount({ wallets: [bank] });
  const otherPhoneChanges = planCorrection(account, 500_00, TEST_NOW + HOUR_MS);

  account.commitChanges(planCorrection(account, 500_00), TEST_NOW);
  account.commitChanges(otherPhoneChanges, TEST_NOW + HOUR_MS);

  expect(getWalletBalance(account.getData(), bank)).toBe(500_00);
});
