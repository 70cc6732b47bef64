import { planTypedEntries } from '@safi/core/capture';
import type { Transaction } from '@safi/core/records';
import {
  buildTestAlert,
  buildTestData,
  buildTestRule,
  buildTestTransaction,
  createTestInbox,
  replayTestAlerts,
  TEST_LEDGER_ID,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
  type TestRecords,
} from '@safi/core/testing';

import { assignTrip } from './assignTrip';

const TRIP = {
  id: 'dubai',
  ledgerId: TEST_LEDGER_ID,
  name: 'Dubai',
  startDate: '2027-01-14',
  endDate: '2027-01-17',
  currency: 'AED',
};

function findAssignedTripId(fields: Partial<Transaction> = {}, records: TestRecords = {}) {
  const data = buildTestData({ trips: [TRIP], entitlements: [TEST_PRO_ENTITLEMENT], ...records });
  const transaction = buildTestTransaction({ localDate: '2027-01-15', currency: 'AED', ...fields });
  return assignTrip(data, transaction, TEST_NOW).tripId;
}

test("assigns spending in the trip's currency on its dates", () => {
  expect(findAssignedTripId()).toBe('dubai');
});

test.each<[string, Partial<Transaction>]>([
  ['a refund with no purchase', { type: 'income', direction: 'credit', isRefund: true }],
  ['a withdrawal with a fee', { type: 'atm', feeMinor: 70_00 }],
])('assigns %s', (_name, fields) => {
  expect(findAssignedTripId(fields)).toBe('dubai');
});

test('assigns a bank text when it posts', () => {
  const alert = buildTestAlert('Your card 7713 was charged AED 100.00 (EGP 1,400.00) at ZARA');

  const { transactions } = replayTestAlerts([alert], { trips: [TRIP] }).getData();

  expect(transactions[0]?.records[0]?.tripId).toBe('dubai');
});

test.each<[string, Partial<Transaction>, TestRecords]>([
  ['spending after the trip', { localDate: '2027-01-18' }, {}],
  ['spending in another currency', { currency: 'USD' }, {}],
  ['spending during a domestic trip', { currency: 'EGP' }, { trips: [{ ...TRIP, currency: 'EGP' }] }],
  ['a scheduled payment', { link: { kind: 'rule', id: 'rent', dueDate: '2027-01-15' } }, {}],
  ['income', { type: 'income', direction: 'credit' }, {}],
  ['income with a fee', { type: 'income', direction: 'credit', feeMinor: 70_00 }, {}],
  ['spending that matches two trips', {}, { trips: [TRIP, { ...TRIP, id: 'sharjah' }] }],
  ['spending on a free account', {}, { entitlements: [] }],
])('does not assign %s', (_name, fields, records) => {
  expect(findAssignedTripId(fields, records)).toBeUndefined();
});

test('removes the assignment from a typed entry that pays a bill', () => {
  const fields = { amountMinor: 50_00, currency: 'AED', merchant: 'Netflix' };
  const rule = buildTestRule({ name: 'Netflix', startDate: '2027-01-15', waitsForBank: true }, fields);
  const inbox = createTestInbox({ trips: [TRIP], recurringRules: [rule] });
  const entry = assignTrip(inbox.getData(), buildTestTransaction(fields), TEST_NOW);

  inbox.commitPlan((data, now) => planTypedEntries(data, [entry], now));

  expect(inbox.listTransactions().map(({ tripId }) => tripId)).toEqual([undefined]);
});
