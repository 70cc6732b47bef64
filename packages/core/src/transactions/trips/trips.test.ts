import type { Transaction } from '@safi/core/records';
import {
  buildTestRate,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  TEST_LEDGER_ID,
  TEST_NOW,
  type TestRecords,
} from '@safi/core/testing';

import { planCountAsRefund } from '../possibleRefunds';
import { planAssignTrip, planDeleteTrip } from './planTrips';
import { getDailySpending, getTripSummary } from './tripSummary';
import { findPurchaseTrip, suggestTripTransactions } from './tripTransactions';

const trips = [
  {
    id: 'trip',
    ledgerId: TEST_LEDGER_ID,
    name: 'Boston',
    startDate: '2027-01-14',
    endDate: '2027-01-20',
    currency: 'USD',
  },
];
const inDollars = { currency: 'USD', amountMinor: 1000, billedCurrency: 'EGP', billedMinor: 51_000 };
const installmentPayment = { amountMinor: 2500, link: { kind: 'installment', id: 'plan' } } as const;
const rates = [buildTestRate()];

function setUpTrip(transactions: Partial<Transaction>[], records: TestRecords = {}) {
  const account = createTestAccount({
    trips,
    wallets: [buildTestWallet()],
    transactions: transactions.map(buildTestTransaction),
    ...records,
  });
  const data = account.getData();
  return { account, data, trip: data.trips[0]! };
}

function summarizeTrip(transactions: Partial<Transaction>[], records?: TestRecords) {
  const { data, trip } = setUpTrip(
    transactions.map((fields) => ({ ...fields, tripId: 'trip' })),
    records,
  );
  return { trip, ...getTripSummary(data, trip) };
}

test('prefers the stated amounts to a stored rate', () => {
  expect(summarizeTrip([inDollars], { rates }).total).toEqual({ tripMinor: 1000, ledgerMinor: 51_000 });
});

test('converts spending in the ledger currency at the stored rate', () => {
  expect(summarizeTrip([{}], { rates }).total).toEqual({ tripMinor: 200, ledgerMinor: 10_000 });
});

test.each([
  ['trip', {}, { tripMinor: 0, ledgerMinor: 10_000 }],
  ['ledger', { ...inDollars, billedMinor: undefined }, { tripMinor: 1000, ledgerMinor: 0 }],
])('reports an amount with no rate to the %s currency', (_, fields, total) => {
  expect(summarizeTrip([fields])).toMatchObject({ total, missingRates: [{ asset: 'USD', currency: 'EGP' }] });
});

test.each([
  ['complete when only the ledger currency', { ...inDollars, billedMinor: undefined }, true],
  ['incomplete when the trip currency', {}, false],
])('the trip total is %s lacks a rate', (_, fields, expected) => {
  expect(summarizeTrip([fields]).isTripTotalComplete).toBe(expected);
});

test('subtracts a refund', () => {
  const refund = { direction: 'credit', isRefund: true, amountMinor: 2500 } as const;

  expect(summarizeTrip([{}, refund], { rates }).total).toEqual({ tripMinor: 150, ledgerMinor: 7500 });
});

test('counts a purchase in installments in full', () => {
  expect(summarizeTrip([{ installmentPlanId: 'plan' }]).total.ledgerMinor).toBe(10_000);
});

test('converts a foreign purchase in installments at the stored rate', () => {
  const purchase = { installmentPlanId: 'plan', currency: 'USD', amountMinor: 1000 };

  expect(summarizeTrip([purchase], { rates }).total).toEqual({ tripMinor: 1000, ledgerMinor: 50_000 });
});

test('does not add an installment payment to its purchase', () => {
  expect(summarizeTrip([{ installmentPlanId: 'plan' }, installmentPayment]).total.ledgerMinor).toBe(10_000);
});

test('counts an installment payment whose purchase is not in the trip', () => {
  expect(summarizeTrip([installmentPayment]).total.ledgerMinor).toBe(2500);
});

test('totals a split by category, largest first', () => {
  const splits = [
    { categoryId: 'food', amountMinor: 2500 },
    { categoryId: 'gifts', amountMinor: 7500 },
  ];

  expect(summarizeTrip([{ splits }], { rates }).categories).toMatchObject([
    { key: 'gifts', tripMinor: 150 },
    { key: 'food', tripMinor: 50 },
  ]);
});

test('averages the elapsed trip days without earlier bookings', () => {
  const summary = summarizeTrip([inDollars, { ...inDollars, localDate: '2027-01-02' }]);

  expect(getDailySpending(summary.trip, summary, '2027-01-15').averageMinor).toBe(500);
});

test.each<[string, Partial<Transaction>, boolean | undefined]>([
  ['preselects spending in the trip currency', inDollars, true],
  ['offers other spending on its dates', {}, false],
  ['offers an earlier booking', { categoryId: 'travel', localDate: '2026-12-20' }, false],
  ['offers a purchase in installments', { installmentPlanId: 'plan' }, false],
  ['omits other earlier spending', { localDate: '2027-01-13' }, undefined],
  ['omits a recurring bill', { link: { kind: 'rule', id: 'rent' } }, undefined],
  ['omits income', { type: 'income', direction: 'credit' }, undefined],
  ['omits assigned spending', { tripId: 'trip' }, undefined],
  ['offers the spending of a deleted trip', { tripId: 'deleted' }, false],
])('suggestTripTransactions %s', (_, fields, expected) => {
  const { data, trip } = setUpTrip([fields]);

  expect(suggestTripTransactions(data, trip)[0]?.isLikely).toBe(expected);
});

test('assigns a refund together with its purchase', () => {
  const { data } = setUpTrip([
    { id: 'purchase' },
    { id: 'refund', direction: 'credit', isRefund: true, refundOfId: 'purchase' },
  ]);

  expect(planAssignTrip(data, ['purchase'], 'trip').map(({ record }) => record.id)).toEqual(['purchase', 'refund']);
});

test('counts a refund that arrives after its purchase was assigned', () => {
  const refund = { direction: 'credit', isRefund: true, refundOfId: 'purchase', amountMinor: 4000 } as const;
  const { data, trip } = setUpTrip([{ id: 'purchase', tripId: 'trip' }, refund]);

  expect(getTripSummary(data, trip).total.ledgerMinor).toBe(6000);
});

test('findPurchaseTrip returns the trip of the refunded purchase', () => {
  const { data, trip } = setUpTrip([{ id: 'purchase', tripId: 'trip' }]);

  expect(findPurchaseTrip(data, { refundOfId: 'purchase' })).toBe(trip);
});

test('income counted as a refund joins the trip without a tripId, which the rules refuse after Pro lapses', () => {
  const { account, data, trip } = setUpTrip([
    { id: 'purchase', merchant: 'Hotel', tripId: 'trip' },
    { id: 'income', merchant: 'Hotel', type: 'income', direction: 'credit' },
  ]);

  const changes = planCountAsRefund(data, 'income');
  account.commitChanges(changes, TEST_NOW);

  expect(changes).toMatchObject([{ record: { tripId: undefined } }]);
  expect(getTripSummary(account.getData(), trip).total.ledgerMinor).toBe(0);
});

test('deleting a trip keeps its transactions', () => {
  const { account, data } = setUpTrip([{ tripId: 'trip' }]);
  account.commitChanges(planDeleteTrip(data, 'trip'), TEST_NOW);

  expect(account.getData()).toMatchObject({ trips: [], transactions: data.transactions });
});
