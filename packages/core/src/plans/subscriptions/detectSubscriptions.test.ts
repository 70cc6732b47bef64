import { addDays } from '@safi/core/calendar';
import type { Draft, Transaction } from '@safi/core/records';
import {
  buildMonthlyCharges,
  buildTestData,
  buildTestRule,
  buildTestTransaction,
  createTestAccount,
  TEST_NOW,
} from '@safi/core/testing';

import { detectSubscriptions } from './detectRepeatingPayments';
import { listPriceChanges, planSetDismissed, sumSubscriptions } from './subscriptionSummary';

const TODAY = '2027-01-15';

function buildCharge(localDate: string, amountMinor = 50_00) {
  return buildTestTransaction({ merchant: 'Shahid', localDate, amountMinor });
}

function detectIn(transactions: Draft<Transaction>[], today = TODAY) {
  return detectSubscriptions(buildTestData({ transactions }), today);
}

test('charges of 50, 50 and 60 are a subscription with a price rise and a yearly cost of 720', () => {
  expect(detectIn(buildMonthlyCharges([50_00, 50_00, 60_00]))).toMatchObject([
    { merchant: 'Shahid', status: 'active', hasPriceRise: true, yearlyCostMinor: 720_00, nextChargeDate: '2027-02-10' },
  ]);
});

test.each([
  ['an older rise', [50_00, 60_00, 60_00]],
  ['a price cut', [60_00, 60_00, 50_00]],
])('%s sets no flag', (_, amounts) => {
  expect(detectIn(buildMonthlyCharges(amounts))).toMatchObject([{ hasPriceRise: false }]);
});

test('a moving exchange rate is no price rise', () => {
  const charges = buildMonthlyCharges([9_99, 9_99, 9_99], { currency: 'USD', billedCurrency: 'EGP' }).map(
    (charge, index) => ({ ...charge, billedMinor: 480_00 + index * 10_00 }),
  );

  expect(detectIn(charges)).toMatchObject([
    { hasPriceRise: false, yearlyCostMinor: 119_88, yearlyLedgerMinor: 6_000_00 },
  ]);
});

test.each([
  ['2027-01-05', 1],
  ['2027-01-15', 1],
  ['2027-01-04', 0],
  ['2027-01-16', 0],
])('a third charge on %s gives %i subscriptions', (date, expectedCount) => {
  expect(
    detectIn(
      ['2026-11-10', '2026-12-10', date].map((localDate) => buildCharge(localDate)),
      '2027-01-20',
    ),
  ).toHaveLength(expectedCount);
});

test.each([
  ['two charges', buildMonthlyCharges([50_00, 50_00])],
  [
    'daily purchases',
    Array.from({ length: 120 }, (_, index) => buildCharge(addDays(TODAY, -index), 40_00 + (index % 30))),
  ],
  ['irregular purchases', [buildCharge('2026-11-01', 12_00), ...buildMonthlyCharges([310_00, 95_50, 742_00])]],
  ['installments', buildMonthlyCharges([50_00, 50_00, 50_00], { link: { kind: 'installment', id: 'plan' } })],
  ['the payments of a rule', buildMonthlyCharges([50_00, 50_00, 50_00], { link: { kind: 'rule', id: 'rent' } })],
  ['transfers', buildMonthlyCharges([50_00, 50_00, 50_00], { type: 'transfer' })],
])('%s are no subscription', (_, transactions) => {
  expect(detectIn(transactions)).toEqual([]);
});

test.each([
  ['a double charge', buildCharge('2026-12-10')],
  ['a single purchase', buildCharge('2026-12-22', 199_00)],
])('%s does not hide a subscription', (_, extraCharge) => {
  expect(detectIn([...buildMonthlyCharges([50_00, 50_00, 50_00]), extraCharge])).toMatchObject([
    { amountMinor: 50_00 },
  ]);
});

describe('with other charges in between', () => {
  const purchase = buildCharge('2026-12-22', 199_00);

  test('flags a price rise', () => {
    expect(detectIn([...buildMonthlyCharges([50_00, 50_00, 60_00]), purchase])).toMatchObject([
      { status: 'active', hasPriceRise: true, yearlyCostMinor: 720_00 },
    ]);
  });

  test('keeps one subscription across its prices', () => {
    const subscriptions = detectIn([
      ...buildMonthlyCharges([40_00, 40_00, 40_00, 50_00, 50_00, 50_00, 60_00]),
      purchase,
    ]);

    expect(subscriptions.map(({ charges }) => charges.length)).toEqual([7]);
  });

  test('flags only the plan whose price rose', () => {
    const secondSeries = ['2026-11-12', '2026-12-12', '2027-01-12'].map((date) => buildCharge(date, 45_00));

    expect(detectIn([...buildMonthlyCharges([50_00, 50_00, 60_00]), ...secondSeries])).toMatchObject([
      { amountMinor: 60_00, previousAmountMinor: 50_00 },
      { amountMinor: 45_00, hasPriceRise: false },
    ]);
  });

  test('fares that repeat once by chance are no subscription', () => {
    const otherFares = [buildCharge('2026-11-21', 30_00), buildCharge('2026-12-29', 65_00)];

    expect(detectIn([...buildMonthlyCharges([75_00, 75_00, 80_00]), ...otherFares])).toEqual([]);
  });

  test('a much larger purchase on the next charge date is no price rise', () => {
    const charges = [...buildMonthlyCharges([50_00, 50_00, 50_00, 400_00]), purchase];

    expect(detectIn(charges)).toMatchObject([{ amountMinor: 50_00, hasPriceRise: false }]);
  });
});

test('finds two subscriptions from one merchant', () => {
  const secondSeries = ['2026-10-25', '2026-11-25', '2026-12-25'].map((date) => buildCharge(date, 15_00));

  expect(detectIn([...buildMonthlyCharges([50_00, 50_00, 50_00]), ...secondSeries])).toMatchObject([
    { amountMinor: 15_00 },
    { amountMinor: 50_00 },
  ]);
});

test.each([
  ['2027-02-15', 'active'],
  ['2027-02-16', 'lapsed'],
])('on %s a subscription that was last charged on 10 January is %s', (today, status) => {
  expect(detectIn(buildMonthlyCharges([50_00, 50_00, 50_00]), today)).toMatchObject([{ status }]);
});

test('a dismissal outlasts the next charge', () => {
  const account = createTestAccount({ transactions: buildMonthlyCharges([50_00, 50_00, 50_00]) });
  const [subscription] = detectSubscriptions(account.getData(), TODAY);
  account.commitChanges(planSetDismissed(account.getData(), subscription!.id, true, TEST_NOW), TEST_NOW);

  account.commitChanges([{ collection: 'transactions', record: buildCharge('2027-02-10', 55_00) }], TEST_NOW);

  expect(sumSubscriptions(detectSubscriptions(account.getData(), '2027-02-11')).yearlyMinor).toBe(0);
});

test('names the rule that covers the merchant', () => {
  const data = buildTestData({
    transactions: buildMonthlyCharges([50_00, 50_00, 50_00]),
    recurringRules: [buildTestRule({ id: 'tv' }, { merchant: 'SHAHID' })],
  });

  expect(detectSubscriptions(data, TODAY)).toMatchObject([{ ruleId: 'tv' }]);
});

test('lists the price changes newest first', () => {
  const [subscription] = detectIn(buildMonthlyCharges([40_00, 50_00, 50_00, 25_00]));

  expect(listPriceChanges(subscription!)).toMatchObject([
    { date: '2027-01-10', changeRatio: -0.5 },
    { date: '2026-11-10', changeRatio: 0.25 },
  ]);
});
