import { DAY_MS } from '@safi/core/calendar';
import { findInPartitions, planUndoChanges } from '@safi/core/records';
import {
  buildTestCircle,
  buildTestData,
  buildTestInstallmentPlan,
  buildTestRule,
  buildTestTexts,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  TEST_NOW,
  type TestRecords,
} from '@safi/core/testing';

import { getNetWorth } from './netWorth/netWorth';
import { planMergeWallets } from './planMergeWallets';

const IDS = { sourceId: 'debitCard', targetId: 'bank' };
const bank = buildTestWallet({ last4: ['4417'], openingBalanceMinor: 10_000_00, openingBalanceAt: TEST_NOW - DAY_MS });
const debitCard = buildTestWallet({ id: 'debitCard', last4: ['5566'], senderPatterns: ['CIB'] });
const purchase = buildTestTexts([{ hour: -1, change: -100, balance: 9_900, capture: { walletId: 'debitCard' } }]);

function mergeWallets(records: TestRecords) {
  const account = createTestAccount({ wallets: [bank, debitCard], ...records });
  const previousData = account.getData();
  const changes = planMergeWallets(previousData, IDS);
  account.commitChanges(changes, TEST_NOW);
  return { ...account, undoChanges: planUndoChanges(previousData, changes) };
}

test('counts the account once, at its later balance', () => {
  expect(getNetWorth(mergeWallets(purchase).getData(), TEST_NOW).totalMinor).toBe(9_900_00);
});

test("keeps the source's starting balance when it is the later one", () => {
  const source = { ...debitCard, openingBalanceMinor: 9_000_00, openingBalanceAt: TEST_NOW };

  expect(getNetWorth(mergeWallets({ wallets: [bank, source] }).getData(), TEST_NOW).totalMinor).toBe(9_000_00);
});

test("gives the target the source's digits and senders", () => {
  expect(mergeWallets({}).getData().wallets).toMatchObject([{ last4: ['4417', '5566'], senderPatterns: ['CIB'] }]);
});

test('leaves no reference to the source', () => {
  const { getData } = mergeWallets({
    captures: purchase.captures,
    transactions: [
      ...purchase.transactions,
      buildTestTransaction({ walletId: 'cash', counterpartWalletId: 'debitCard' }),
    ],
    recurringRules: [buildTestRule({}, { walletId: 'debitCard' })],
    installmentPlans: [buildTestInstallmentPlan({ walletId: 'debitCard' })],
    circles: [buildTestCircle({ walletId: 'debitCard' })],
  });

  expect(JSON.stringify({ ...getData(), wallets: [] })).not.toContain('debitCard');
});

test('Undo restores both balances', () => {
  const { commitChanges, getData, undoChanges } = mergeWallets(purchase);

  commitChanges(undoChanges, TEST_NOW);

  expect(getNetWorth(getData(), TEST_NOW).totalMinor).toBe(19_900_00);
});

test('refuses wallets in different currencies', () => {
  const data = buildTestData({ wallets: [bank, { ...debitCard, currency: 'USD' }] });

  expect(() => planMergeWallets(data, IDS)).toThrow('cannot be merged');
});

describe('a transfer between the two wallets', () => {
  const transfer = buildTestTransaction({
    type: 'transfer',
    counterpartWalletId: 'debitCard',
    counterpartCurrency: 'EGP',
    counterpartAmountMinor: 100_00,
  });

  test('is deleted', () => {
    const { getData } = mergeWallets({ transactions: [transfer] });

    expect(findInPartitions(getData().transactions, transfer.id)).toBeUndefined();
  });

  test('is restored by Undo', () => {
    const { commitChanges, getData, undoChanges } = mergeWallets({ transactions: [transfer] });

    commitChanges(undoChanges, TEST_NOW);

    expect(findInPartitions(getData().transactions, transfer.id)?.counterpartWalletId).toBe('debitCard');
  });

  test('keeps its fee', () => {
    const { getData } = mergeWallets({ transactions: [{ ...transfer, feeMinor: 2_00 }] });

    expect(findInPartitions(getData().transactions, transfer.id)?.feeMinor).toBe(2_00);
  });
});
