import { DAY_MS, HOUR_MS } from '@safi/core/calendar';
import type { Wallet } from '@safi/core/records';
import {
  buildPounds,
  buildTestData,
  buildTestTexts,
  buildTestTransaction,
  buildTestWallet,
  TEST_LEDGER_ID,
  TEST_NOW,
  type TestRecords,
  type TestText,
} from '@safi/core/testing';

import { getWalletBalance } from '../balances';

/** Returns the balance in pounds of a wallet that by default has no starting balance. */
function getBalance(fields: Partial<Wallet>, texts: TestText[], records: TestRecords = {}, instant?: number) {
  const wallet = buildTestWallet({ openingBalanceMinor: undefined, openingBalanceAt: TEST_NOW, ...fields });
  const { captures, transactions } = buildTestTexts(texts);
  const data = buildTestData({
    ...records,
    captures,
    transactions: [...transactions, ...(records.transactions ?? [])],
  });
  const balanceMinor = getWalletBalance(data, wallet, instant);
  return balanceMinor === undefined ? undefined : balanceMinor / 100;
}

const pastText = { hour: -48, change: -100, balance: 26_049.25 };

describe('a bank account', () => {
  test('is unknown without an observation', () => {
    expect(getBalance({}, [{ hour: 1, change: -100 }])).toBeUndefined();
  });

  test.each([undefined, 0])('with a starting balance of %s takes the balance of a past text', (openingBalanceMinor) => {
    expect(getBalance({ openingBalanceMinor }, [pastText])).toBe(26_049.25);
  });

  test('keeps a starting balance that is later than its texts', () => {
    expect(getBalance({ openingBalanceMinor: 500_00 }, [pastText])).toBe(500);
  });

  test('adds the transactions after the latest observation', () => {
    expect(getBalance({}, [pastText], { transactions: [buildTestTransaction()] })).toBe(25_949.25);
  });

  test('follows the first observation back in time', () => {
    expect(getBalance({}, [pastText], {}, TEST_NOW - 5 * DAY_MS)).toBe(26_149.25);
  });

  test.each<[string, TestText]>([
    ['a waiting text', { hour: 1, change: -500, balance: 9_550, capture: { state: 'pending' } }],
    ['a balance-only text', { hour: 1, balance: 9_550 }],
    ['a text whose transaction was deleted', { hour: 1, change: -500, balance: 9_550, transaction: false }],
    [
      'a text whose transaction was moved to a later day',
      { hour: 1, change: -500, balance: 9_550, transaction: { occurredAt: TEST_NOW + 3 * DAY_MS } },
    ],
  ])('takes the balance of %s', (_description, text) => {
    expect(getBalance({}, [pastText, text])).toBe(9_550);
  });

  test.each<[string, TestText['capture']]>([
    ['a discarded text', { state: 'discarded' }],
    ['an unconfirmed sender', { state: 'pending', isSenderUnconfirmed: true }],
    ['an undated paste', { state: 'pending', channel: 'share' }],
    ['a text of no certain wallet', { state: 'pending', walletId: undefined }],
  ])('ignores the balance of %s', (_description, capture) => {
    expect(getBalance({}, [pastText, { hour: 1, change: -3, balance: 11.2, capture }])).toBe(26_049.25);
  });

  test.each([
    ['two accounts follows its transactions', [900, 4_900, 800, 4_800], 5_600],
    ['an account and its debit card follows their texts', [900, 800, 700, 600], 600],
  ])('with the digits of %s', (_description, balances, expected) => {
    const last4 = ['4417', '5566'];
    const texts = balances.map((balance, hour) => ({
      hour: hour * 48,
      change: -100,
      balance,
      parsed: { last4: last4[hour % 2] },
    }));

    expect(getBalance({ last4, openingBalanceMinor: 6_000_00 }, texts)).toBe(expected);
  });

  test('subtracts an overdraft from the stated balance', () => {
    const creditLimits = [{ amountMinor: 5_000_00, startAt: 0 }];

    expect(getBalance({ creditLimits }, [{ hour: 1, balance: 4_200 }])).toBe(-800);
  });

  test('counts a transfer at the time of its own text', () => {
    const transfer = { walletId: 'other', counterpartWalletId: 'bank', counterpartAmountMinor: 2_000_00 };
    const texts: TestText[] = [
      { hour: 2, balance: 1_000 },
      { hour: 30, change: 2_000, transaction: { ...transfer, direction: 'debit', occurredAt: TEST_NOW } },
    ];

    expect(getBalance({}, texts)).toBe(3_000);
  });

  test('reads a version 1 adjustment as the balance that the user typed', () => {
    const adjustment = buildTestTransaction({ type: 'adjustment', direction: 'credit', amountMinor: 26_000_00 });

    expect(getBalance({ openingBalanceMinor: 0 }, [pastText], { transactions: [adjustment] })).toBe(26_000);
  });

  test.each([
    ['an earlier day', -48, 7_000],
    ['its closing date', 1, 6_500],
  ])("weighs a statement's balance against a text of %s", (_description, hour, expected) => {
    const observedAt = TEST_NOW + 12 * HOUR_MS - 1;
    const closing = { id: 'closing', ledgerId: TEST_LEDGER_ID, walletId: 'bank', amountMinor: 7_000_00, observedAt };

    expect(getBalance({}, [{ hour, balance: 6_500 }], { observations: [{ ...closing, kind: 'statement' }] })).toBe(
      expected,
    );
  });
});

test('cash without a starting balance counts only the withdrawals since set-up', () => {
  const cash = buildTestWallet({
    id: 'cash',
    type: 'cash',
    openingBalanceMinor: undefined,
    openingBalanceAt: TEST_NOW,
  });
  const transactions = [-DAY_MS, DAY_MS].map((offsetMs) =>
    buildTestTransaction({
      counterpartWalletId: 'cash',
      counterpartAmountMinor: 100_00,
      occurredAt: TEST_NOW + offsetMs,
    }),
  );
  const data = buildTestData({ transactions });

  expect(getWalletBalance({ ...data, profile: { ...data.profile, createdAt: TEST_NOW } }, cash)).toBe(100_00);
});

describe('a card', () => {
  const card = { type: 'card' } as const;
  const limitedCard = { ...card, creditLimits: [{ amountMinor: 25_000_00, startAt: TEST_NOW }] };
  const purchase = { hour: -5, change: -200, balance: 22_241 };
  const statement: TestText = { hour: -24, notice: { kind: 'cardStatement', total: buildPounds(2_400) } };

  test('owes its limit less the stated balance', () => {
    expect(getBalance(limitedCard, [purchase])).toBe(-2_759);
  });

  test('uses the limit in force at the time of the text', () => {
    const creditLimits = [...limitedCard.creditLimits, { amountMinor: 40_000_00, startAt: TEST_NOW + HOUR_MS }];

    expect(getBalance({ ...card, creditLimits }, [purchase])).toBe(-2_759);
  });

  test('ignores a statement while its available credit is known', () => {
    expect(getBalance(limitedCard, [purchase, { ...statement, hour: 1 }])).toBe(-2_759);
  });

  test('follows the last statement without a limit', () => {
    expect(getBalance(card, [statement, purchase])).toBe(-2_600);
  });

  test.each([undefined, 0])('that started at %s is unknown without a limit or a statement', (openingBalanceMinor) => {
    expect(getBalance({ ...card, openingBalanceMinor }, [purchase])).toBeUndefined();
  });

  test('takes no credit above its limit for money', () => {
    expect(getBalance(limitedCard, [purchase, { hour: 30, change: -41, balance: 37_200 }])).toBe(-2_800);
  });

  test('owes a stated balance that its purchases raise', () => {
    const texts = [300, 400, 500].map((balance, hour) => ({ hour: hour * 48, change: -100, balance }));

    expect(getBalance(limitedCard, texts)).toBe(-500);
  });

  test.each<[string, Partial<Wallet>, TestText['parsed']]>([
    ['is marked as prepaid', { cardKind: 'prepaid' }, {}],
    ['opened with money on it', { openingBalanceMinor: 50_00 }, {}],
    ['is called a debit card', {}, { isDebitCard: true }],
  ])('that %s holds the stated balance', (_description, fields, parsed) => {
    expect(getBalance({ ...card, ...fields }, [{ hour: 1, change: -200, balance: 800, parsed }])).toBe(800);
  });

  test('that opened empty holds the stated balance once a text has agreed with its transactions', () => {
    const texts = [
      { hour: 1, change: 1_000, balance: 1_000 },
      { hour: 2, change: -200, balance: 750 },
    ];

    expect(getBalance({ ...card, openingBalanceMinor: 0 }, texts)).toBe(750);
  });
});
