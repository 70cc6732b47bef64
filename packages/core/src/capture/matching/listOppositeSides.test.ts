import { buildTestAlert, buildTestWallet, replayTestAlerts, TEST_WALLETS } from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import { planUndoCaptures } from '../review/planUndoCaptures';

const DAY_MINUTES = 24 * 60;
const WALLETS = [...TEST_WALLETS, buildTestWallet({ id: 'usd', currency: 'USD', last4: ['6021'] })];
const DEBIT_WITH_FEE = buildTestAlert('Transfer of EGP 903.00 was sent from your account 2046 to account 3308');
const SAVINGS_CREDIT = buildTestAlert('EGP 900.00 was credited to your account 3308', 1, 'NBE');
const LATE_CARD_CREDIT = buildTestAlert(
  'We received your payment of EGP 900.00 to your credit card 5590',
  4 * DAY_MINUTES,
);

describe.each([
  ['a transfer whose debit includes its fee', DEBIT_WITH_FEE, SAVINGS_CREDIT, { spent: 3, bank: -903, savings: 900 }],
  [
    'a top-up whose charge includes its fee',
    buildTestAlert('Your card 7713 was charged EGP 909.00 at VODAFONE CASH'),
    buildTestAlert('Wallet top-up of EGP 900.00 with card 7713', 1, 'VF-Cash'),
    { spent: 9, bank: -909, mobile: 900 },
  ],
  [
    'an exchange whose texts each state one currency',
    buildTestAlert('Transfer of EGP 5,000.00 was sent from your account 2046 to account 6021'),
    buildTestAlert('USD 100.00 was credited to your account 6021', 1),
    { bank: -5000, usd: 100 },
  ],
  [
    "a payment to the card's bank that clears in four days",
    buildTestAlert('Transfer of EGP 900.00 was sent from your account 3308 to CIB CARDS', 0, 'NBE'),
    LATE_CARD_CREDIT,
    { savings: -900, card: 900 },
  ],
])('%s', (_name, debit, credit, expected) => {
  test.each([
    ['debit', [debit, credit]],
    ['credit', [credit, debit]],
  ])('is one movement when the %s arrives first', (_side, alerts) => {
    expect(replayTestAlerts(alerts, { wallets: WALLETS }).getTotals()).toEqual(expected);
  });
});

test('a clearly smaller credit is no side of the transfer', () => {
  const credit = buildTestAlert('EGP 500.00 was credited to your account 3308', 1, 'NBE');

  expect(replayTestAlerts([DEBIT_WITH_FEE, credit]).getTotals()).toEqual({ income: 500, bank: -903, savings: 1403 });
});

test('unequal sides with no account or reference in common stay apart', () => {
  const debit = buildTestAlert('Transfer of EGP 903.00 was sent from your account 2046');

  expect(replayTestAlerts([debit, SAVINGS_CREDIT]).listTransactions()).toHaveLength(2);
});

test("an unexplained transfer does not pair with a card's credit four days later", () => {
  const debit = buildTestAlert('Transfer of EGP 900.00 was sent from your account 2046');

  expect(replayTestAlerts([debit, LATE_CARD_CREDIT]).getTotals().spent).toBe(900);
});

test('undoing the credit removes the fee that it implied', () => {
  const inbox = replayTestAlerts([DEBIT_WITH_FEE, SAVINGS_CREDIT]);

  inbox.commitPlan((data, now) => planUndoCaptures(data, [deriveCaptureId(SAVINGS_CREDIT)], now));

  expect(inbox.getTotals()).toEqual({ bank: -903, savings: 903 });
});

test('a receiving fee that a text and its notification both state counts once', () => {
  const alerts = [
    buildTestAlert('Transfer of EGP 900.00 was sent from your account 2046'),
    buildTestAlert('You received EGP 900.00 in your wallet. Fee EGP 1.00', 1, 'VF-Cash'),
    buildTestAlert('Money in\nYou received EGP 900.00. Fee EGP 1.00', 1.2, 'VF-Cash', 'notification'),
  ];

  expect(replayTestAlerts(alerts).getTotals()).toEqual({ spent: 1, bank: -900, mobile: 899 });
});
