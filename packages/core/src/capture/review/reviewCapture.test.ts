import { buildTestAlert, replayTestAlerts, TEST_NOW } from '@safi/core/testing';

import { planImportRows } from '../statementRows/planImportRows';
import { listTransactionCaptures } from './reviewCapture';
import { getWaitingSummary } from './waitingCaptures';

const FOREIGN_PURCHASE = buildTestAlert('Your card 7713 was charged USD 10.00 at STEAM');

test('money received from a personal number gets a warning and is not posted', () => {
  const alert = buildTestAlert('EGP 5,000.00 was credited to your account 2046', 0, '+20 100 555 0142');

  expect(replayTestAlerts([alert]).listReviews()).toMatchObject([{ isFromUnknownSender: true, isConfident: false }]);
});

test('flags a missing exchange rate', () => {
  expect(replayTestAlerts([FOREIGN_PURCHASE], { autoPost: false }).listReviews()).toMatchObject([
    { isRateMissing: true },
  ]);
});

test('the uncounted total is the spending that waits', () => {
  const texts = [
    'Your card 7713 was charged EGP 120.50 at GOURMET',
    'ATM withdrawal of EGP 800.00 with your card 7713',
    'Transfer of EGP 300.00 sent to KARIM AZIZ',
    'Your salary of EGP 9,000.00 was credited to your account 2046',
  ];
  const inbox = replayTestAlerts(
    texts.map((text) => buildTestAlert(text)),
    { autoPost: false },
  );

  expect(getWaitingSummary(inbox.getData(), TEST_NOW)).toEqual({
    waitingCount: 4,
    hasStatementRows: false,
    uncountedMinor: 42_050,
    isRateMissing: false,
  });
});

test('the uncounted total has a waiting text and its statement row once', () => {
  const inbox = replayTestAlerts([buildTestAlert('Your card 7713 was charged EGP 120.50 at GOURMET')], {
    autoPost: false,
  });
  const row = { date: '2027-01-15', direction: 'debit', amountMinor: 12_050, description: 'POS GOURMET' } as const;

  inbox.commitPlan((data, now) => planImportRows(data, 'bank', [row], now).changes);

  expect(getWaitingSummary(inbox.getData(), TEST_NOW)).toMatchObject({ waitingCount: 2, uncountedMinor: 12_050 });
});

test.each([
  ['next', '2027-01-31T10:00:00Z', '2027-02-02'],
  ['previous', '2027-02-01T01:00:00Z', '2027-01-31'],
] as const)('the uncounted total has a text and its statement row of the %s month once', (_name, textTime, date) => {
  const alert = buildTestAlert('Your card 7713 was charged EGP 120.50 at GOURMET');
  const inbox = replayTestAlerts([{ ...alert, receivedAt: Date.parse(textTime) }], { autoPost: false });
  const row = { date, direction: 'debit', amountMinor: 12_050, description: 'POS GOURMET' } as const;
  const now = Date.parse('2027-02-10T10:00:00Z');

  inbox.commitPlan((data) => planImportRows(data, 'bank', [row], now).changes, now);

  expect(getWaitingSummary(inbox.getData(), now)).toMatchObject({ waitingCount: 2, uncountedMinor: 12_050 });
});

test('the uncounted total never takes a missing rate as 1', () => {
  const data = replayTestAlerts([FOREIGN_PURCHASE], { autoPost: false }).getData();

  expect(getWaitingSummary(data, TEST_NOW)).toMatchObject({ waitingCount: 1, uncountedMinor: 0, isRateMissing: true });
});

test('lists the texts behind a transaction', () => {
  const inbox = replayTestAlerts([
    buildTestAlert('Transfer of EGP 900.00 was sent from your account 2046'),
    buildTestAlert('You received EGP 900.00 in your wallet', 1, 'VF-Cash'),
  ]);

  expect(listTransactionCaptures(inbox.getData(), inbox.listTransactions()[0]!)).toMatchObject([
    { sender: 'CIB' },
    { sender: 'VF-Cash' },
  ]);
});

test('offers a credit card last as the wallet of a transfer', () => {
  const inbox = replayTestAlerts([buildTestAlert('Transfer of EGP 300.00 sent to KARIM AZIZ', 0, '')]);

  expect(inbox.listReviews()).toMatchObject([
    { question: { walletOptions: [{ id: 'bank' }, { id: 'savings' }, { id: 'mobile' }, { id: 'card' }] } },
  ]);
});
