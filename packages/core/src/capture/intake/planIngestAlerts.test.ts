import { GENERATED_UPDATED_AT } from '@safi/core/records';
import { buildTestAlert, buildTestWallet, createTestInbox, replayTestAlerts, TEST_NOW } from '@safi/core/testing';

import type { Alert } from '../alerts/alert';
import { createCapture } from './createCapture';
import { planAutoPost, planIngestAlerts } from './planIngestAlerts';

const PURCHASE = buildTestAlert('Your card 7713 was charged EGP 120.00 at GOURMET');
const SENT = buildTestAlert('Transfer of EGP 900.00 was sent from your account 2046');
const RECEIVED = buildTestAlert('You received EGP 900.00 in your wallet', 1, 'VF-Cash');

function createIntakeCaptures(alerts: Alert[]) {
  return alerts
    .map((alert) => createCapture(alert, { country: 'EG' }))
    .flatMap((result) => (result.isKept ? [result.capture] : []));
}

test('reports one outcome per alert', () => {
  const alerts = [
    SENT,
    RECEIVED,
    SENT,
    buildTestAlert('Your OTP is 551209'),
    buildTestAlert('Purchase of EGP 90.00 at UBER'),
  ];

  const { outcomes } = planIngestAlerts(createTestInbox().getData(), alerts, TEST_NOW);

  expect(outcomes.map(({ status }) => status)).toEqual(['posted', 'matched', 'duplicate', 'ignored', 'pending']);
});

test('posts nothing with auto-post off', () => {
  expect(createTestInbox({ autoPost: false }).receiveAlerts([PURCHASE])).toEqual(['pending']);
});

test('an auto-posted transaction loses to every edit', () => {
  expect(replayTestAlerts([PURCHASE]).listTransactions()).toMatchObject([{ updatedAt: GENERATED_UPDATED_AT }]);
});

test('two devices derive the same transaction and version from the captures of the intake function', () => {
  const inbox = createTestInbox({ captures: createIntakeCaptures([RECEIVED, SENT]) });

  inbox.commitPlan(planAutoPost);

  expect(inbox.listTransactions()).toEqual(replayTestAlerts([SENT, RECEIVED]).listTransactions());
});

test('auto-post leaves an edited transaction alone when it syncs before its capture', () => {
  const transactions = replayTestAlerts([PURCHASE])
    .listTransactions()
    .map((posted) => ({ ...posted, amountMinor: 5000 }));
  const inbox = createTestInbox({ captures: createIntakeCaptures([PURCHASE]), transactions });

  inbox.commitPlan(planAutoPost);

  expect(inbox.getTotals()).toEqual({ spent: 50, bank: -50 });
  expect(inbox.listReviews()).toEqual([]);
});

test.each([
  ['in the minute', `${PURCHASE.text} on 15/01/2027 at 12:00`, -120],
  ['on the date', `${PURCHASE.text} on 15/01/2027`, -120],
  ['an hour before the time', `${PURCHASE.text} on 15/01/2027 at 10:55`, undefined],
])('the balance after a payment stated %s of the opening balance', (_name, text, expected) => {
  const wallets = [buildTestWallet({ openingBalanceAt: TEST_NOW + 20_000 })];

  expect(replayTestAlerts([buildTestAlert(text, 0.5)], { wallets }).getTotals()).toEqual({
    spent: 120,
    bank: expected,
  });
});

test('learns the rate of a text that states both amounts', () => {
  const inbox = replayTestAlerts([buildTestAlert('Your card 7713 was charged USD 10.00 (EGP 510.00) at STEAM')]);

  expect(inbox.getData().rates).toMatchObject([{ asset: 'USD', currency: 'EGP', price: '51', source: 'alert' }]);
});

describe('a deleted transaction', () => {
  const referencedDebit = buildTestAlert(`${SENT.text}. Ref 550912`);

  function createInboxWithDeletedPair() {
    const inbox = replayTestAlerts([referencedDebit, RECEIVED]);
    const transaction = inbox.listTransactions()[0]!;
    inbox.commitPlan(() => [{ collection: 'transactions', record: { ...transaction, deleted: true } }]);
    return { inbox, transaction };
  }

  test('stays deleted when its text arrives again', () => {
    const { inbox } = createInboxWithDeletedPair();

    inbox.receiveAlerts([referencedDebit, buildTestAlert(referencedDebit.text, 30)]);

    expect(inbox.getTotals()).toEqual({});
    expect(inbox.listReviews()).toEqual([]);
  });

  test('returns with both of its sides', () => {
    const { inbox, transaction } = createInboxWithDeletedPair();

    inbox.commitPlan(() => [{ collection: 'transactions', record: transaction }]);
    inbox.commitPlan(planAutoPost);

    expect(inbox.getTotals()).toEqual({ bank: -900, mobile: 900 });
  });
});
