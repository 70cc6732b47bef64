import { addDays, addMonths } from '@safi/core/calendar';
import type { Draft, Transaction } from '@safi/core/records';
import {
  buildMonthlyCharges,
  buildTestData,
  buildTestRule,
  buildTestTransaction,
  createTestAccount,
  TEST_NOW,
} from '@safi/core/testing';

import { createRandom } from '~/dev/seed/random';
import { detectRepeatingPayments } from './detectRepeatingPayments';
import { planTrackPayment, proposeRepeatingRule, proposeRuleFromHistory } from './planTrackPayment';

const TODAY = '2027-01-15';
const UNNAMED_TRANSFER = { type: 'transfer', source: 'sms', merchant: undefined, categoryId: 'other' } as const;

function buildPayments(dates: string[], overrides: Partial<Transaction> = {}) {
  return dates.map((localDate) =>
    buildTestTransaction({ merchant: 'Iron Gym', categoryId: 'health', amountMinor: 150_00, localDate, ...overrides }),
  );
}

function listDates(count: number, stepDayCount: number) {
  return Array.from({ length: count }, (_, index) => addDays(TODAY, -index * stepDayCount));
}

function detectIn(transactions: Draft<Transaction>[]) {
  return detectRepeatingPayments(buildTestData({ transactions }), TODAY);
}

test.each([
  [4, 7, 'weekly', 1, 7_800_00],
  [4, 14, 'weekly', 2, 3_900_00],
  [3, 91, 'monthly', 3, 600_00],
  [2, 365, 'yearly', 1, 150_00],
])(
  '%i payments %i days apart repeat %s with interval %i',
  (count, stepDayCount, frequency, interval, yearlyCostMinor) => {
    expect(detectIn(buildPayments(listDates(count, stepDayCount)))).toMatchObject([
      { kind: 'subscription', frequency, interval, yearlyCostMinor },
    ]);
  },
);

test('finds an unnamed transfer around the 2nd among other unnamed transfers', () => {
  const rent = buildPayments(['2026-10-02', '2026-11-03', '2026-12-02', '2027-01-02'], {
    ...UNNAMED_TRANSFER,
    amountMinor: 6_500_00,
  });
  const others = listDates(25, 4).flatMap((date, index) =>
    buildPayments([date], { ...UNNAMED_TRANSFER, amountMinor: 100_00 + index * 35_00 }),
  );

  expect(detectIn([...rent, ...others])).toMatchObject([
    { kind: 'bill', merchant: '', amountMinor: 6_500_00, nextChargeDate: '2027-02-02' },
  ]);
});

test('electricity is a varying bill with no price rise', () => {
  const charges = buildMonthlyCharges([410_00, 290_00, 520_00], { merchant: 'North Electricity', categoryId: 'bills' });

  expect(detectIn(charges)).toMatchObject([
    { kind: 'bill', hasVaryingAmount: true, hasPriceRise: false, expectedAmountMinor: 410_00 },
  ]);
});

test('finds a varying wage among small unnamed credits', () => {
  const credit = { ...UNNAMED_TRANSFER, direction: 'credit' } as const;
  const wages = buildMonthlyCharges([9_100_00, 9_450_00, 8_900_00, 9_700_00, 9_300_00], credit);
  const others = buildPayments(['2026-10-20', '2026-12-01', '2026-12-28'], credit);

  expect(detectIn([...wages, ...others])).toMatchObject([{ kind: 'income', expectedAmountMinor: 9_300_00 }]);
});

test('one missing text does not end a series', () => {
  const dates = [0, 1, 3, 4, 5].map((monthCount) => addMonths(TODAY, -monthCount));

  expect(detectIn(buildPayments(dates))[0]?.charges).toHaveLength(5);
});

test.each([
  ['Office Gam’eya', 'circle'],
  ['جمعية أم أحمد', 'circle'],
  ['valU', 'installment'],
  ['Hany Samir', 'bill'],
])('monthly transfers to %s are of kind %s', (merchant, kind) => {
  const charges = buildMonthlyCharges([900_00, 900_00, 900_00], { type: 'transfer', categoryId: 'other', merchant });

  expect(detectIn(charges)).toMatchObject([{ kind }]);
});

test.each([
  ['an own transfer', { type: 'transfer', counterpartWalletId: 'savings' }],
  ['a card repayment', { type: 'transfer', isOwnTransfer: true }],
  ['a cash withdrawal', { type: 'atm' }],
] as const)('%s is not listed', (_, overrides) => {
  expect(detectIn(buildMonthlyCharges([900_00, 900_00, 900_00], overrides))).toEqual([]);
});

test('weekly groceries are a habit and are not listed', () => {
  const purchases = listDates(8, 7).flatMap((date, index) =>
    buildPayments([date], { categoryId: 'groceries', amountMinor: 800_00 + index * 7_31 }),
  );

  expect(detectIn(purchases)).toEqual([]);
});

describe('rent that came by statement', () => {
  const rent = { amountMinor: 5_000_00, categoryId: 'other' };
  const rows = buildPayments(['2026-09-01', '2026-10-01', '2026-11-01'], {
    ...rent,
    source: 'import',
    merchant: 'Standing Order Rent',
  });

  test('stays active when it arrives by push under another name', () => {
    const pushes = buildPayments(['2026-12-01', '2027-01-01'], {
      ...rent,
      source: 'notification',
      type: 'transfer',
      merchant: 'Hany Samir',
    });

    expect(detectIn([...rows, ...pushes])).toMatchObject([{ status: 'active', merchant: 'Hany Samir' }]);
  });

  test('is not continued by another amount to another payee', () => {
    const purchase = buildPayments(['2026-12-01'], {
      ...rent,
      amountMinor: 4_800_00,
      source: 'notification',
      merchant: 'Nile Furniture',
    });

    expect(detectIn([...rows, ...purchase])).toMatchObject([{ status: 'lapsed', amountMinor: 5_000_00 }]);
  });
});

test('a typed rule with the same amount and day covers a transfer to a person', () => {
  const data = buildTestData({
    transactions: buildMonthlyCharges([900_00, 900_00, 900_00], { type: 'transfer', merchant: 'Hany Samir' }),
    recurringRules: [buildTestRule({ id: 'flat', anchorDay: 8 }, { amountMinor: 900_00 })],
  });

  expect(detectRepeatingPayments(data, TODAY)).toMatchObject([{ ruleId: 'flat' }]);
});

test.each(['first', 'second', 'third'])(
  'finds only the membership among 600 random purchases, with the %s seed',
  (seed) => {
    const { generateInteger, pickValue } = createRandom(seed);
    const purchases = Array.from({ length: 600 }, () =>
      buildTestTransaction({
        merchant: pickValue(['Amazon', 'Uber', 'Seoudi', 'Zara', 'Cilantro']),
        localDate: addDays(TODAY, -generateInteger(0, 180)),
        amountMinor: generateInteger(20, 400) * 100,
      }),
    );
    const membership = buildMonthlyCharges([29_99, 29_99, 29_99, 29_99], { merchant: 'Amazon' });

    expect(detectIn([...purchases, ...membership])).toMatchObject([{ merchant: 'Amazon', amountMinor: 29_99 }]);
  },
);

test('a rule made from a weekly charge is weekly', () => {
  const data = buildTestData({ transactions: buildPayments(listDates(4, 7)) });

  expect(proposeRuleFromHistory(data, data.transactions[0]!.records[0]!, TODAY)).toMatchObject({
    frequency: 'weekly',
    nextDate: '2027-01-22',
  });
});

test.each([
  ['Office Gameya', 'circles', { memberCount: 10, contributionMinor: 900_00, hasPriorPayout: true }],
  ['valU', 'installmentPlans', { paymentCount: 10, principalMinor: 9_000_00 }],
] as const)('%s becomes one of the %s, with the payments found so far', (merchant, collection, expected) => {
  const account = createTestAccount({
    transactions: buildMonthlyCharges([900_00, 900_00, 900_00], { merchant, categoryId: 'other' }),
  });
  const payment = detectRepeatingPayments(account.getData(), TODAY)[0]!;
  const choice = { payment, rule: proposeRepeatingRule(payment), term: { paymentCount: 10, payoutMonth: 2 } };

  account.commitChanges(planTrackPayment(account.getData(), choice, TEST_NOW), TEST_NOW);

  expect(account.getData()[collection]).toMatchObject([{ ...expected, priorPaymentCount: 3, startDate: '2026-11-10' }]);
});

test("an unnamed rent stays active once its payments take its rule's name", () => {
  const rent = { ...UNNAMED_TRANSFER, amountMinor: 6_500_00 };
  const rule = buildTestRule();
  const unnamedPayments = buildPayments(['2026-07-02', '2026-08-02', '2026-09-02', '2026-10-02'], rent);
  const linkedPayments = ['2026-11-02', '2026-12-02', '2027-01-02'].flatMap((dueDate) =>
    buildPayments([dueDate], {
      ...rent,
      merchant: 'Rent',
      captureId: dueDate,
      link: { kind: 'rule', id: rule.id, dueDate },
    }),
  );
  const data = buildTestData({
    transactions: [...unnamedPayments, ...linkedPayments],
    recurringRules: [{ ...rule, template: { ...rule.template, amountMinor: rent.amountMinor } }],
  });

  expect(detectRepeatingPayments(data, TODAY)).toMatchObject([{ merchant: 'Rent', status: 'active' }]);
});

test.each(['Office Gameya', 'Valu Financing'])('the rule for %s is in Payment plans', (merchant) => {
  const [payment] = detectIn(buildPayments(listDates(4, 30), { merchant, categoryId: 'other' }));

  expect(proposeRepeatingRule(payment!).template.categoryId).toBe('paymentPlans');
});

test('monthly shopping of unlike amounts is not predictable', () => {
  const purchases = listDates(5, 30).flatMap((date, index) =>
    buildPayments([date], { merchant: 'Zara', categoryId: 'shopping', amountMinor: 400_00 + index * 170_00 }),
  );

  expect(detectIn(purchases)).toMatchObject([{ isPredictable: false }]);
});
