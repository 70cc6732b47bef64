import { buildTestAlert, buildTestTransaction, replayTestAlerts, TEST_NOW, TEST_WALLETS } from '@safi/core/testing';

import { planAcceptCapture } from '../review/planAcceptCapture';
import { listWaitingCaptures } from '../review/waitingCaptures';
import { buildApplePayAlert } from './applePay';
import { parseAlert } from './parseAlert';

const ONE_WALLET = { wallets: TEST_WALLETS.slice(0, 1) };

function buildTap(overrides = {}) {
  return buildApplePayAlert({
    card: 'Platinum Visa',
    merchant: 'Gourmet',
    amount: 'EGP 120.00',
    receivedAt: TEST_NOW,
    ...overrides,
  });
}

test.each([
  ['GB', '£4.20', 4_20, 'GBP'],
  ['GB', '1.234,50\u00a0€', 1234_50, 'EUR'],
  ['FR', '1\u202f234,50\u00a0€', 1234_50, 'EUR'],
  ['NZ', '$1,250.00', 1250_00, 'NZD'],
  ['NZ', 'US$9.99', 9_99, 'USD'],
  ['KW', 'KWD\u00a02.750', 2_750, 'KWD'],
  ['SA', '\u200f٤٥٫٥٠\u00a0ر.س.\u200f', 45_50, 'SAR'],
])('in %s, reads the amount %j', (country, amount, amountMinor, currency) => {
  expect(parseAlert(buildTap({ amount }), { country })).toMatchObject({ parsed: { amountMinor, currency } });
});

test("takes no word of the merchant's name for a status", () => {
  expect(parseAlert(buildTap({ merchant: 'OTP Refund Cafe 7' }), { country: 'EG' })).toMatchObject({
    parsed: { direction: 'debit', merchant: 'OTP Refund Cafe 7' },
  });
});

test.each(['', 'EGP 0.00', '-EGP 20.00'])('keeps a tap with the amount %j for the user to complete', (amount) => {
  expect(listWaitingCaptures(replayTestAlerts([buildTap({ amount })]).getData())).toMatchObject([{ state: 'failed' }]);
});

test('a tap alone does not post with auto-post on', () => {
  expect(replayTestAlerts([buildTap()], ONE_WALLET).listTransactions()).toEqual([]);
});

describe.each([
  [
    'a minute later, with another name',
    [buildTap(), buildTestAlert('Your card 5590 was charged EGP 120.00 at GFS RETAIL', 1)],
  ],
  ['five hours later', [buildTap(), buildTestAlert('Your card 5590 was charged EGP 120.00 at GOURMET', 300)]],
  ['before the tap', [buildTestAlert('Your card 5590 was charged EGP 120.00 at GFS RETAIL', -1), buildTap()]],
])("with the bank's text %s", (_name, alerts) => {
  test("the payment counts once, in the text's wallet", () => {
    expect(replayTestAlerts(alerts).getTotals()).toEqual({ spent: 120, card: -120 });
  });

  test('nothing waits', () => {
    expect(replayTestAlerts(alerts).listReviews()).toEqual([]);
  });
});

test("a statement's transaction settles a tap", () => {
  const transactions = [
    buildTestTransaction({
      amountMinor: 120_00,
      merchant: 'Gourmet',
      source: 'import',
      captureId: 'row',
      localDate: '2027-01-17',
    }),
  ];

  expect(replayTestAlerts([], { ...ONE_WALLET, transactions }).receiveAlerts([buildTap()])).toEqual(['matched']);
});

test('remembers the wallet of a card', () => {
  const inbox = replayTestAlerts([buildTap()]);
  inbox.commitPlan((data, now) => planAcceptCapture(data, listWaitingCaptures(data)[0]!.id, now, { walletId: 'card' }));

  inbox.receiveAlerts([buildTap({ merchant: 'Uber', amount: 'EGP 45.00' })]);

  expect(inbox.listReviews()).toMatchObject([{ wallet: { id: 'card' } }]);
});
