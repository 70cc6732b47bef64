import { addDays } from '@safi/core/calendar';
import {
  buildTestCircle,
  buildTestData,
  buildTestInstallmentPlan,
  buildTestRate,
  buildTestRule,
  buildTestTransaction,
  buildTestWallet,
  TEST_NOW,
  type TestRecords,
} from '@safi/core/testing';

import { findShortfallWarning, getForecast } from './forecast';

const TODAY = '2027-01-15';
const BANK = buildTestWallet({ openingBalanceMinor: 10_000_00, openingBalanceAt: TEST_NOW });
const CARD = buildTestWallet({
  id: 'card',
  name: 'Visa',
  type: 'card',
  cardKind: 'credit',
  statementDay: 28,
  dueDay: 22,
});
const UNKNOWN = buildTestWallet({ id: 'savings', name: 'Savings', openingBalanceMinor: undefined });
const RENT = buildTestRule({ startDate: '2027-01-20' });

function buildSalary(overrides = {}) {
  return buildTestRule(
    { id: 'salary', name: 'Salary', startDate: '2027-01-25', waitsForBank: true, ...overrides },
    { kind: 'income', categoryId: 'salary', amountMinor: 30_000_00 },
  );
}

/** EGP 100 on each of the last `dayCount` days. */
function buildHistory(dayCount: number, overrides = {}) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildTestTransaction({ localDate: addDays(TODAY, -index - 1), ...overrides }),
  );
}

const buildData = (records: TestRecords) => buildTestData({ wallets: [BANK], ...records });
const buildForecast = (records: TestRecords, dayCount?: number) => getForecast(buildData(records), TODAY, dayCount);
const listEvents = (records: TestRecords, dayCount = 30) =>
  buildForecast(records, dayCount).events.map(({ date, name, changeMinor }) => `${date} ${name} ${changeMinor / 100}`);

describe('The forecast', () => {
  const records = { recurringRules: [RENT, buildSalary()], transactions: buildHistory(28) };

  test('subtracts bills and usual spending until the day before payday', () => {
    expect(buildForecast(records).beforePaydayMinor).toBe(4_600_00);
  });

  test('names the lowest day', () => {
    expect(buildForecast(records, 90).lowestDay.date).toBe('2027-01-24');
  });

  test('ends on payday by default', () => {
    expect(buildForecast(records).days.at(-1)).toMatchObject({ date: '2027-01-25', balanceMinor: 34_500_00 });
  });

  test('takes the start of the next period as payday when no salary is scheduled', () => {
    expect(buildForecast({}).payday).toBe('2027-02-01');
  });

  test("counts installments and a circle's contributions and payout", () => {
    const circles = [buildTestCircle({ startDate: '2027-01-20', payoutMonth: 1 })];
    const installmentPlans = [buildTestInstallmentPlan({ principalMinor: 1_200_00 })];

    expect(listEvents({ circles, installmentPlans })).toEqual([
      '2027-01-20 Family 15000',
      '2027-01-20 Family -1500',
      '2027-02-01 Phone -100',
    ]);
  });

  test('counts an overdue bill today', () => {
    expect(listEvents({ recurringRules: [buildTestRule({ startDate: '2027-01-10', waitsForBank: true })] }, 7)).toEqual(
      ['2027-01-15 Rent -4500'],
    );
  });

  test.each([
    ['2027-01-13', ['2027-01-16 Salary 30000']],
    ['2027-01-05', []],
  ])('expects a salary that was due on %s as %j', (startDate, expected) => {
    expect(listEvents({ recurringRules: [buildSalary({ startDate })] }, 7)).toEqual(expected);
  });

  test.each([
    ['a counted account', 'savings', []],
    ['a credit card', 'card', []],
    ['an untracked account', undefined, ['2027-02-01 Rent -4500']],
  ])('counts a scheduled transfer to %s only if the money leaves', (_, counterpartWalletId, expected) => {
    const recurringRules = [buildTestRule({}, { kind: 'transfer', counterpartWalletId })];

    expect(listEvents({ wallets: [BANK, CARD, buildTestWallet({ id: 'savings' })], recurringRules })).toEqual(expected);
  });

  test('counts every overdue installment today', () => {
    const installmentPlans = [buildTestInstallmentPlan({ principalMinor: 1_200_00, startDate: '2026-11-01' })];

    expect(buildForecast({ installmentPlans }).days[0]?.flowMinor).toBe(-300_00);
  });

  test('converts a foreign account', () => {
    const dollars = { ...BANK, id: 'dollars', currency: 'USD', openingBalanceMinor: 100_00 };

    expect(buildForecast({ wallets: [BANK, dollars], rates: [buildTestRate()] }).openingMinor).toBe(15_000_00);
  });

  test('says when an exchange rate is missing', () => {
    expect(buildForecast({ recurringRules: [buildTestRule({}, { currency: 'USD' })] }).isRateMissing).toBe(true);
  });

  test('names an account whose balance is unknown', () => {
    expect(buildForecast({ wallets: [BANK, UNKNOWN] }).unknownWallets).toMatchObject([{ name: 'Savings' }]);
  });
});

describe('Usual spending', () => {
  test('is unknown with under two weeks of history', () => {
    expect(buildForecast({ transactions: buildHistory(13) }).dailyMinor).toBeUndefined();
  });

  test.each([
    ['a one-off purchase', { amountMinor: 40_000_00 }],
    ['an excluded purchase', { isExcludedFromBudget: true }],
    ["a bill's payment from before its rule", { amountMinor: 610_00, merchant: 'WE Internet' }],
  ])('leaves out %s', (_, overrides) => {
    const transactions = [...buildHistory(28), ...buildHistory(1, overrides)];
    const recurringRules = [buildTestRule({ name: 'WE Internet' }, { amountMinor: 649_00 })];

    expect(buildForecast({ transactions, recurringRules }).dailyMinor).toBe(100_00);
  });
});

describe('A credit card', () => {
  const buildPurchase = (localDate: string, amountMinor: number) =>
    buildTestTransaction({ walletId: 'card', localDate, amountMinor, isExcludedFromBudget: true });

  test("takes each purchase from the account on its bill's due date", () => {
    const transactions = [buildPurchase('2026-12-20', 2_000_00), buildPurchase('2027-01-10', 700_00)];

    expect(listEvents({ wallets: [BANK, CARD], transactions }, 90)).toEqual([
      '2027-01-22 Visa -2000',
      '2027-02-22 Visa -700',
    ]);
  });

  test('bills a rule that charges it', () => {
    const recurringRules = [buildTestRule({ startDate: '2027-01-20' }, { walletId: 'card', amountMinor: 165_00 })];

    expect(listEvents({ wallets: [BANK, CARD], recurringRules }, 45)).toEqual(['2027-02-22 Visa -165']);
  });

  test('bills its usual spending up to the statement day', () => {
    const transactions = buildHistory(14, { walletId: 'card' });

    expect(listEvents({ wallets: [BANK, CARD], transactions }, 70)).toEqual([
      '2027-02-22 Visa -2700',
      '2027-03-22 Visa -3100',
    ]);
  });

  test('with no known days has its debt due on the next 25th', () => {
    const wallets = [BANK, { ...CARD, statementDay: undefined, dueDay: undefined }];

    expect(listEvents({ wallets, transactions: [buildPurchase('2027-01-10', 700_00)] })).toEqual([
      '2027-01-25 Visa -700',
    ]);
  });
});

describe('The shortfall warning', () => {
  const recurringRules = [buildTestRule({ startDate: '2027-01-20' }, { amountMinor: 11_000_00 }), buildSalary()];

  test('gives the first day below 0 and what is lacking by payday', () => {
    const data = buildData({ recurringRules, transactions: buildHistory(28) });

    expect(findShortfallWarning(data, TODAY)).toEqual({ date: '2027-01-20', amountMinor: 1_900_00 });
  });

  test('is absent when the money lasts', () => {
    expect(findShortfallWarning(buildData({ recurringRules: [RENT] }), TODAY)).toBeUndefined();
  });

  test('is absent while a balance is unknown', () => {
    expect(findShortfallWarning(buildData({ wallets: [BANK, UNKNOWN], recurringRules }), TODAY)).toBeUndefined();
  });
});

test('a shared ledger that holds no money has no balance to project', () => {
  const data = buildTestData({ wallets: [{ ...BANK, openingBalanceMinor: 0 }], recurringRules: [RENT] });

  expect(getForecast({ ...data, ledger: { ...data.ledger, isShared: true } }, TODAY).hasBalance).toBe(false);
});
