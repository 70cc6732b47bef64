import { DAY_MS } from '@safi/core/calendar';
import { getWalletBalance } from '@safi/core/ledger';
import {
  buildTestData,
  buildTestInstallmentPlan,
  buildTestTexts,
  buildTestTransaction,
  buildTestWallet,
  TEST_NOW,
  type TestText,
} from '@safi/core/testing';

import { listUnknownWallets } from '../walletGroups';
import { getNetWorth } from './netWorth';

const bank = buildTestWallet({ openingBalanceMinor: 10_000_00 });

describe.each(['bank', 'cash'] as const)('a new %s wallet with no balance', (type) => {
  const added = buildTestWallet({ id: 'added', type, openingBalanceMinor: undefined, openingBalanceAt: TEST_NOW });
  const transfer = buildTestTransaction({
    type: 'transfer',
    amountMinor: 2_000_00,
    counterpartWalletId: 'added',
    counterpartAmountMinor: 2_000_00,
    occurredAt: TEST_NOW - DAY_MS,
  });
  const data = buildTestData({ wallets: [bank, added], transactions: [transfer] });

  test('leaves net worth unchanged by a transfer to it dated yesterday', () => {
    expect(getNetWorth(data, TEST_NOW).totalMinor).toBe(10_000_00);
  });

  test.each(['2027-01-15', '2027-01-13'])(
    "leaves net worth on %s unchanged by a transfer before its source's starting balance",
    (date) => {
      const wallets = [{ ...bank, openingBalanceAt: TEST_NOW }, added];
      const firstDayData = {
        ...buildTestData({ wallets, transactions: [transfer] }),
        profile: { ...data.profile, createdAt: TEST_NOW },
      };

      expect(getNetWorth(firstDayData, TEST_NOW, date).totalMinor).toBe(10_000_00);
    },
  );

  test.each(['2027-01-15', '2027-01-13'])(
    "leaves net worth on %s unchanged by a transfer between the bank's last text and set-up",
    (date) => {
      const { captures } = buildTestTexts([{ hour: -96, balance: 10_000 }]);
      const wallets = [{ ...bank, openingBalanceMinor: undefined }, added];
      const firstDayData = {
        ...buildTestData({ wallets, captures, transactions: [transfer] }),
        profile: { ...data.profile, createdAt: TEST_NOW },
      };

      expect(getNetWorth(firstDayData, TEST_NOW, date).totalMinor).toBe(10_000_00);
    },
  );

  test('is unknown unless it is cash', () => {
    expect(listUnknownWallets(data)).toHaveLength(type === 'cash' ? 0 : 1);
  });
});

describe('a purchase of 1,200 that was converted to installments', () => {
  const purchase: TestText = {
    hour: -96,
    change: -1_200,
    balance: 8_800,
    transaction: { installmentPlanId: 'phonePlan' },
  };
  const link = { kind: 'installment', id: 'phonePlan', dueDate: '2027-02-01' } as const;
  const payment = buildTestTransaction({ link, source: 'recurring' });

  describe.each([
    ['debited in full', [purchase], [], 8_800],
    ['debited in full, with one payment marked as paid', [purchase], [payment], 8_800],
    ['given back by the bank', [purchase, { hour: -48, balance: 10_000 }], [], 10_000],
    ['given back, with one payment', [purchase, { hour: -48, balance: 10_000 }], [payment], 9_900],
  ])('and %s', (_description, texts, payments, balance) => {
    const { captures, transactions } = buildTestTexts(texts);
    const data = buildTestData({
      wallets: [bank],
      captures,
      transactions: [...transactions, ...payments],
      installmentPlans: [buildTestInstallmentPlan({ purchaseId: 'capture_text0' })],
    });

    test('lowers net worth once', () => {
      expect(getNetWorth(data, TEST_NOW).totalMinor).toBe(8_800_00);
    });

    test(`leaves ${balance} in the wallet`, () => {
      expect(getWalletBalance(data, bank)).toBe(balance * 100);
    });
  });
});
