import { DAY_MS, HOUR_MS } from '@safi/core/calendar';
import type { Transaction } from '@safi/core/records';
import { buildTestAlert, buildTestTransaction, replayTestAlerts, TEST_NOW } from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import { planAcceptCapture } from '../review/planAcceptCapture';
import { findCapturedDuplicate } from './findCapturedDuplicate';

const PURCHASE = buildTestAlert('Your card 7713 was charged EGP 100.00 at STARBUCKS');

function buildEntries(overrides: Partial<Transaction> = {}) {
  return { transactions: [buildTestTransaction({ note: 'coffee', occurredAt: TEST_NOW - HOUR_MS, ...overrides })] };
}

test.each([true, false])('a text for a typed entry is not counted twice (autoPost: %s)', (autoPost) => {
  const inbox = replayTestAlerts([PURCHASE], { ...buildEntries(), autoPost });

  expect(inbox.listTransactions()).toMatchObject([{ note: 'coffee', matchedCaptureIds: [deriveCaptureId(PURCHASE)] }]);
});

test('a typed entry takes only one text', () => {
  const inbox = replayTestAlerts([PURCHASE, buildTestAlert(PURCHASE.text, 60)], buildEntries());

  expect(inbox.getTotals()).toEqual({ spent: 200, bank: -200 });
});

test.each([
  ['another category', { categoryId: 'fuel' }],
  ['another wallet', { walletId: 'mobile' }],
  ['another payee', { merchant: 'Hani', note: undefined, categoryId: 'other' }],
  ['a rounded amount', { note: 'starbucks', amountMinor: 98_00 }],
  ['the day before', { occurredAt: TEST_NOW - DAY_MS }],
])('a typed entry of %s is only suggested', (_name, overrides) => {
  expect(replayTestAlerts([PURCHASE], buildEntries(overrides)).listReviews()).toMatchObject([
    { question: { kind: 'possibleDuplicate' }, suggestion: { kind: 'recorded' } },
  ]);
});

test("confirming gives a rounded entry the bank's amount", () => {
  const inbox = replayTestAlerts([PURCHASE], buildEntries({ note: 'starbucks', amountMinor: 98_00 }));

  inbox.commitPlan((data, now) =>
    planAcceptCapture(data, deriveCaptureId(PURCHASE), now, { matchDecision: 'confirm' }),
  );

  expect(inbox.getTotals().spent).toBe(100);
});

test('a typed card repayment takes the texts of both sides', () => {
  const entries = buildEntries({
    type: 'transfer',
    categoryId: 'other',
    counterpartWalletId: 'card',
    counterpartAmountMinor: 100_00,
  });
  const alerts = [
    buildTestAlert('We received your payment of EGP 100.00 to your credit card 5590'),
    buildTestAlert('EGP 100.00 was debited from your account 2046 for your credit card payment', 1),
  ];

  expect(replayTestAlerts(alerts, entries).getTotals()).toEqual({ bank: -100, card: 100 });
});

test("confirming moves a typed entry to the text's wallet", () => {
  const inbox = replayTestAlerts([PURCHASE], buildEntries({ walletId: 'mobile' }));

  inbox.commitPlan((data, now) =>
    planAcceptCapture(data, deriveCaptureId(PURCHASE), now, { matchDecision: 'confirm' }),
  );

  expect(inbox.getTotals()).toEqual({ spent: 100, bank: -100 });
});

test('a typed transfer takes the texts of both sides', () => {
  const alerts = [
    buildTestAlert('You received EGP 100.00 in your wallet', 0, 'VF-Cash'),
    buildTestAlert('Transfer of EGP 100.00 was sent from your account 2046. Fee EGP 1.00', 1),
  ];
  const entries = buildEntries({ type: 'transfer', counterpartWalletId: 'mobile', counterpartAmountMinor: 10_000 });

  expect(replayTestAlerts(alerts, entries).getTotals()).toEqual({ spent: 1, bank: -101, mobile: 100 });
});

test('a typed amount that includes the fee gets no second fee', () => {
  const alert = buildTestAlert('Transfer of EGP 99.00 sent from your account 2046 to KARIM AZIZ. Fee EGP 1.00');

  expect(replayTestAlerts([alert], buildEntries()).getTotals()).toEqual({ spent: 100, bank: -100 });
});

test.each([
  ['on the same day repeats it', TEST_NOW + HOUR_MS, deriveCaptureId(PURCHASE)],
  ['on the next day repeats it', TEST_NOW + DAY_MS, deriveCaptureId(PURCHASE)],
  ['two days later does not', TEST_NOW + 2 * DAY_MS, undefined],
])('an entry typed after a text %s', (_name, occurredAt, expectedCaptureId) => {
  const data = replayTestAlerts([PURCHASE]).getData();

  expect(findCapturedDuplicate(data, buildTestTransaction({ occurredAt }))?.captureId).toBe(expectedCaptureId);
});
