import {
  buildTestAlert,
  buildTestTransaction,
  buildTestWallet,
  createTestInbox,
  replayTestAlerts,
  TEST_NOW,
  type TestInbox,
} from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import { planAutoPost } from '../intake/planIngestAlerts';
import { getQuotaUsage } from '../quota';
import { planAcceptAll, planAcceptCapture } from '../review/planAcceptCapture';
import type { ImportRow } from './parseStatementRow';
import { planImportRows } from './planImportRows';
import { planUndoImport } from './planUndoImport';

const FARE_TEXT = buildTestAlert('Your card 7713 was charged EGP 60.00 at UBER');
const FOREIGN_TEXT = buildTestAlert('Your card 7713 was charged USD 10.00 at STEAM');

function buildRow(overrides: Partial<ImportRow> = {}): ImportRow {
  return { date: '2027-01-15', direction: 'debit', amountMinor: 6000, description: 'UBER TRIP', ...overrides };
}

function importRows(inbox: TestInbox, rows: ImportRow[], walletId = 'bank') {
  const plan = planImportRows(inbox.getData(), walletId, rows, TEST_NOW);
  inbox.commitPlan(() => plan.changes);
  return plan;
}

function importAndAccept(inbox: TestInbox, rows: ImportRow[], walletId = 'bank') {
  const plan = importRows(inbox, rows, walletId);
  inbox.commitPlan(planAcceptAll);
  return plan;
}

test('rows are never auto-posted', () => {
  const inbox = createTestInbox();
  importRows(inbox, [buildRow()]);

  inbox.commitPlan(planAutoPost);

  expect(inbox.listReviews()).toMatchObject([{ isConfident: true }]);
});

test('equal rows in one file all stay, and use no quota', () => {
  const inbox = createTestInbox({ isPro: false });

  importAndAccept(
    inbox,
    Array.from({ length: 30 }, () => buildRow()),
  );

  expect(inbox.listTransactions().length).toBe(30);
  expect(getQuotaUsage(inbox.getData(), TEST_NOW).usedCount).toBe(0);
});

test('the same file twice adds nothing', () => {
  const inbox = replayTestAlerts([FARE_TEXT]);
  const rows = [buildRow(), buildRow()];
  importRows(inbox, rows);

  expect(importRows(inbox, rows).changes).toEqual([]);
});

test('an overlapping file adds only its further rows', () => {
  const inbox = createTestInbox();
  importAndAccept(inbox, [buildRow()]);

  expect(importRows(inbox, [buildRow(), buildRow(), buildRow({ date: '2027-01-16' })]).rowStatuses).toEqual([
    'imported',
    'new',
    'new',
  ]);
});

test('a text matches the one row that is closest in date', () => {
  const rows = ['2027-01-14', '2027-01-15', '2027-01-16'].map((date) => buildRow({ date }));

  expect(importRows(replayTestAlerts([FARE_TEXT]), rows).rowStatuses).toEqual(['new', 'matched', 'new']);
});

test('a week of equal fares booked two days late all match', () => {
  const days = [0, 1, 2, 3, 4, 5, 6];
  const inbox = replayTestAlerts(days.map((day) => buildTestAlert(FARE_TEXT.text, day * 24 * 60)));

  const { rowStatuses } = importRows(
    inbox,
    days.map((day) => buildRow({ date: `2027-01-${17 + day}` })),
  );

  expect(rowStatuses).toEqual(days.map(() => 'matched'));
});

test.each([
  ['2027-01-19', 'matched'],
  ['2027-01-20', 'new'],
])('a row of %s against a typed entry of 15 January is %s', (date, expected) => {
  const inbox = createTestInbox({
    transactions: [buildTestTransaction({ amountMinor: 6000, categoryId: 'transport' })],
  });

  expect(importRows(inbox, [buildRow({ date })]).rowStatuses).toEqual([expected]);
});

test('a row of another wallet does not match', () => {
  expect(importRows(replayTestAlerts([FARE_TEXT]), [buildRow()], 'card').rowStatuses).toEqual(['new']);
});

test('a waiting text and its row become one transaction', () => {
  const inbox = replayTestAlerts([buildTestAlert(FARE_TEXT.text, 120)], { autoPost: false });

  importAndAccept(inbox, [buildRow()]);

  expect(inbox.getTotals()).toEqual({ spent: 60, bank: -60 });
  expect(inbox.listReviews()).toEqual([]);
});

test.each([
  ['in the amount', [50_200]],
  ['as a row of its own', [50_000, 200]],
])('a fee that the statement has %s is counted once', (_name, amounts) => {
  const inbox = replayTestAlerts([
    buildTestAlert('Transfer of EGP 500.00 sent from your account 2046 to KARIM AZIZ. Fee EGP 2.00'),
  ]);

  importAndAccept(
    inbox,
    amounts.map((amountMinor) => buildRow({ amountMinor, description: 'IPN' })),
  );

  expect(inbox.getTotals()).toEqual({ spent: 502, bank: -502 });
});

test('a row supplies the billed amount of a foreign purchase', () => {
  const inbox = replayTestAlerts([FOREIGN_TEXT]);
  inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(FOREIGN_TEXT), now));

  importAndAccept(inbox, [buildRow({ amountMinor: 51_200, description: 'STEAM GAMES' })]);

  expect(inbox.listTransactions()).toMatchObject([{ currency: 'USD', billedMinor: 51_200 }]);
});

test('a foreign text that waits for its rate joins its row', () => {
  const inbox = replayTestAlerts([FOREIGN_TEXT]);
  importAndAccept(inbox, [buildRow({ amountMinor: 51_200, description: 'STEAM GAMES' })]);

  inbox.commitPlan(planAutoPost);

  expect(inbox.listTransactions()).toMatchObject([{ matchedCaptureIds: [deriveCaptureId(FOREIGN_TEXT)] }]);
});

test('the statements of both wallets match one transfer', () => {
  const inbox = replayTestAlerts([
    buildTestAlert('Transfer of EGP 60.00 was sent from your account 2046 to account 3308'),
  ]);

  importAndAccept(inbox, [buildRow({ description: 'OUTGOING TRANSFER' })]);
  importAndAccept(inbox, [buildRow({ description: 'INCOMING TRANSFER', direction: 'credit' })], 'savings');

  expect(inbox.getTotals()).toEqual({ bank: -60, savings: 60 });
  expect(inbox.listReviews()).toEqual([]);
});

test('a card repayment in two statements is one movement', () => {
  const inbox = createTestInbox();

  importAndAccept(inbox, [buildRow({ description: 'CREDIT CARD PAYMENT' })]);
  importAndAccept(
    inbox,
    [buildRow({ description: 'PAYMENT - THANK YOU', direction: 'credit', date: '2027-01-17' })],
    'card',
  );

  expect(inbox.listTransactions()).toMatchObject([{ walletId: 'bank', counterpartWalletId: 'card' }]);
});

test.each([
  ['ATM WITHDRAWAL ZAMALEK', 'debit', { bank: -60, cash_EGP: 60 }],
  ['سحب نقدي', 'debit', { bank: -60, cash_EGP: 60 }],
  ['ATM FEE', 'debit', { spent: 60, bank: -60 }],
  ['REFUND JUMIA', 'credit', { spent: -60, bank: 60 }],
] as const)('classifies the row "%s"', (description, direction, expected) => {
  const inbox = createTestInbox();

  importAndAccept(inbox, [buildRow({ description, direction })]);

  expect(inbox.getTotals()).toEqual(expected);
});

test("a row of the wallet's opening date leaves the opening balance alone", () => {
  const inbox = createTestInbox({ wallets: [buildTestWallet({ openingBalanceAt: TEST_NOW - 1000 })] });

  importAndAccept(inbox, [buildRow()]);

  expect(inbox.getTotals()).toEqual({ spent: 60 });
});

describe('undoing an import', () => {
  const rows = [buildRow(), buildRow({ amountMinor: 9900 })];

  function undoImport() {
    const inbox = replayTestAlerts([FARE_TEXT]);
    const { importId } = importAndAccept(inbox, rows);
    inbox.commitPlan((data, now) => planUndoImport(data, importId, now));
    return inbox;
  }

  test('keeps only what the texts stated', () => {
    expect(undoImport().getTotals()).toEqual({ spent: 60, bank: -60 });
  });

  test('lets the file be imported again', () => {
    expect(importRows(undoImport(), rows).rowStatuses).toEqual(['matched', 'new']);
  });
});
