import { DAY_MS, HOUR_MS } from '@safi/core/calendar';
import { planUndoChanges } from '@safi/core/records';
import { buildTestTransaction, buildTestWallet, createTestInbox, TEST_NOW, type TestInbox } from '@safi/core/testing';

import { listDueCashCounts, planCashCount } from './cashCount';
import { planReplacePostedGaps } from './planPostGap';

function createCashAccount(withdrawalAgesMs = [20 * DAY_MS, 10 * DAY_MS, HOUR_MS]) {
  const transactions = withdrawalAgesMs.map((ageMs) =>
    buildTestTransaction({
      type: 'atm',
      amountMinor: 3_000_00,
      counterpartWalletId: 'cash',
      counterpartAmountMinor: 3_000_00,
      occurredAt: TEST_NOW - ageMs,
    }),
  );
  return createTestInbox({ wallets: [buildTestWallet(), buildTestWallet({ id: 'cash', type: 'cash' })], transactions });
}

function countCash(account: TestInbox, countedMinor: number, overrides = {}) {
  return account.commitPlan((data, now) =>
    planCashCount(data, { ...listDueCashCounts(data, now)[0]!, countedMinor, kind: 'entry', ...overrides }, now),
  );
}

describe('A cash count', () => {
  test('posts what was missing before the withdrawal as spending', () => {
    const account = createCashAccount();
    countCash(account, 200_00);

    expect(account.getTotals()).toEqual({ spent: 5800, cash: 3200, bank: -9000 });
  });

  test('with no withdrawal counts the present cash', () => {
    const account = createCashAccount();
    countCash(account, 200_00, { withdrawal: undefined });

    expect(account.getTotals()).toEqual({ spent: 8800, cash: 200, bank: -9000 });
  });

  test('does not turn a surplus into income', () => {
    const account = createCashAccount();
    countCash(account, 6_500_00);

    expect(account.getTotals()).toEqual({ cash: 9500, bank: -9000 });
  });

  test('counts a cash purchase once when it is entered afterwards', () => {
    const account = createCashAccount();
    countCash(account, 200_00);
    const record = buildTestTransaction({ walletId: 'cash', amountMinor: 800_00, occurredAt: TEST_NOW - DAY_MS });
    account.commitPlan(() => [{ collection: 'transactions', record }]);
    account.commitPlan(planReplacePostedGaps);

    expect(account.getTotals().spent).toBe(5800);
  });

  test('is reversed by Undo', () => {
    const account = createCashAccount();
    const previousData = account.getData();
    const changes = countCash(account, 0);
    account.commitPlan(() => planUndoChanges(previousData, changes));

    expect(account.getTotals()).toEqual({ cash: 9000, bank: -9000 });
  });

  test('is asked for once', () => {
    const account = createCashAccount();
    countCash(account, 200_00);

    expect(listDueCashCounts(account.getData(), TEST_NOW)).toEqual([]);
  });

  test.each([
    ['the wallet was empty', [HOUR_MS]],
    ['the withdrawal is over a week old', [20 * DAY_MS, 8 * DAY_MS]],
  ])('is not asked for when %s', (_, withdrawalAgesMs) => {
    expect(listDueCashCounts(createCashAccount(withdrawalAgesMs).getData(), TEST_NOW)).toEqual([]);
  });
});
