import { findWallet } from '@safi/core/ledger';
import {
  buildTestAlert,
  buildTestTransaction,
  replayTestAlerts,
  TEST_NOW,
  TEST_WALLETS,
  type TestInbox,
} from '@safi/core/testing';

import { checkBalance } from './checkBalance';
import { planBalanceFix } from './planBalanceFix';

const wallets = TEST_WALLETS.map((wallet) =>
  wallet.id === 'bank' ? { ...wallet, openingBalanceMinor: 100_000 } : wallet,
);

function buildPurchase(amount: number, balance: number, minute: number, last4 = '7713') {
  return buildTestAlert(
    `Your card ${last4} was charged EGP ${amount} at GOURMET. Available balance EGP ${balance}. Ref 9041${amount}`,
    minute,
  );
}

const MATCHING_ALERT = buildPurchase(100, 900, 0);
const FIRST_DIFFERING_ALERT = buildPurchase(50, 820, 60);
const ALERTS_WITH_GAP = [MATCHING_ALERT, FIRST_DIFFERING_ALERT, buildPurchase(20, 800, 120)];

function checkWallet(inbox: TestInbox, walletId = 'bank') {
  const data = inbox.getData();
  return checkBalance(data, findWallet(data, walletId)!);
}

test('compares at the time of the alert, so a later entry changes nothing', () => {
  const transactions = [buildTestTransaction({ amountMinor: 700, occurredAt: TEST_NOW + 1000 })];

  expect(checkWallet(replayTestAlerts([MATCHING_ALERT], { wallets, transactions }))?.status).toBe('matches');
});

test('reports the difference and when it appeared', () => {
  expect(checkWallet(replayTestAlerts(ALERTS_WITH_GAP, { wallets }))).toMatchObject({
    status: 'differs',
    differenceMinor: -3000,
    appearedAfter: MATCHING_ALERT.receivedAt,
    appearedBy: FIRST_DIFFERING_ALERT.receivedAt,
  });
});

test('a redelivered text is not the latest balance', () => {
  const alerts = [MATCHING_ALERT, buildPurchase(50, 850, 60), buildPurchase(100, 900, 120)];

  expect(checkWallet(replayTestAlerts(alerts, { wallets }))).toMatchObject({
    status: 'matches',
    bankBalanceMinor: 85_000,
  });
});

test('a waiting capture is not a missing entry', () => {
  expect(checkWallet(replayTestAlerts([MATCHING_ALERT], { wallets, autoPost: false }))?.status).toBe('waiting');
});

test("never takes a card's unused limit for its balance", () => {
  expect(checkWallet(replayTestAlerts([buildPurchase(100, 19_900, 0, '5590')], { wallets }), 'card')).toBeUndefined();
});

test('checks a prepaid card that opened empty once an alert has matched it', () => {
  const deposit = buildTestAlert('EGP 500 was credited to your card 5590. Available balance EGP 500');
  const inbox = replayTestAlerts([deposit, buildPurchase(100, 380, 60, '5590')], { wallets });

  expect(checkWallet(inbox, 'card')).toMatchObject({ status: 'differs', differenceMinor: -2000 });
});

test('a foreign payment with no rate is not a missing entry', () => {
  const purchase = buildTestAlert('Your card 7713 was charged USD 10.00 at STEAM. Available balance EGP 490');
  const inbox = replayTestAlerts([purchase], { wallets });

  expect(checkWallet(inbox)).toMatchObject({
    status: 'rateMissing',
    unconvertedTransactionId: inbox.listTransactions()[0]?.id,
  });
});

test("a text of the wallet's bank with an unsure wallet is not a missing entry", () => {
  const unroutedAlert = buildTestAlert('You spent EGP 30.00 at KIOSK', 30);

  expect(checkWallet(replayTestAlerts([...ALERTS_WITH_GAP, unroutedAlert], { wallets }))?.status).toBe('waiting');
});

describe.each([
  ['missingEntry', 200],
  ['adjustment', 170],
] as const)('the fix %s', (kind, spent) => {
  function fixBalance() {
    const inbox = replayTestAlerts(ALERTS_WITH_GAP, { wallets });
    inbox.commitPlan((data) => planBalanceFix(data, { kind, walletId: 'bank', transactionId: 'fix' }));
    return inbox;
  }

  test('makes the balances match', () => {
    expect(checkWallet(fixBalance())?.status).toBe('matches');
  });

  test(`leaves ${spent} spent`, () => {
    expect(fixBalance().getTotals()).toEqual({ spent, bank: 800 });
  });
});
