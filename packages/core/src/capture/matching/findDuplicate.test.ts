import { buildTestAlert, createTestInbox, replayTestAlerts } from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import { planAcceptCapture } from '../review/planAcceptCapture';
import { planDiscardCaptures } from '../review/planUndoCaptures';

const DAY_MINUTES = 24 * 60;
const PURCHASE = 'Your card 7713 was charged EGP 120.00 at GOURMET';
const TIMED_PURCHASE = `${PURCHASE} on 15/01/2027 at 12:00`;
const ONE_PURCHASE = { spent: 120, bank: -120 };
const TWO_PURCHASES = { spent: 240, bank: -240 };

function buildNotification(minute: number, text = 'Card payment\nYou spent EGP 120.00 at Gourmet') {
  return buildTestAlert(text, minute, 'com.example.pay', 'notification');
}

test.each([
  ['a redelivery', [buildTestAlert(PURCHASE), buildTestAlert(PURCHASE)]],
  ['a late copy that states its time', [buildTestAlert(TIMED_PURCHASE), buildTestAlert(TIMED_PURCHASE, 300)]],
  [
    'one reference in two wordings',
    [
      buildTestAlert(`${PURCHASE}. Ref 884120`),
      buildTestAlert('EGP 120.00 was debited from your account 2046. Ref 884120', 200),
    ],
  ],
  ['a text, then its notification', [buildTestAlert(PURCHASE), buildNotification(0.1)]],
  ['a notification with no wallet, then its text', [buildNotification(0), buildTestAlert(PURCHASE, 0.1)]],
  ['a notification, then its delayed text', [buildNotification(0), buildTestAlert(PURCHASE, 40)]],
  [
    'a text pasted days later',
    [buildTestAlert(TIMED_PURCHASE), buildTestAlert(TIMED_PURCHASE, 9 * DAY_MINUTES, '', 'share')],
  ],
])('%s is one transaction with nothing to review', (_name, alerts) => {
  const inbox = replayTestAlerts(alerts);

  expect(inbox.getTotals()).toEqual(ONE_PURCHASE);
  expect(inbox.listReviews()).toEqual([]);
});

test.each([
  ['an equal text within two minutes', [buildTestAlert(PURCHASE), buildTestAlert(PURCHASE, 1.5)]],
  [
    'an equal amount, card and sender within two minutes',
    [buildTestAlert(PURCHASE), buildTestAlert('Your card 7713 was charged EGP 120.00 at UBER', 1)],
  ],
  [
    'a pasted copy of a text that states no time',
    [buildTestAlert(PURCHASE), buildTestAlert(PURCHASE, 2 * DAY_MINUTES, '', 'share')],
  ],
  [
    'a copy that arrives the day after its date',
    [buildTestAlert(`${PURCHASE} on 15/01/2027`), buildTestAlert(`${PURCHASE} on 15/01/2027`, DAY_MINUTES)],
  ],
])('%s is flagged and not posted', (_name, alerts) => {
  const inbox = replayTestAlerts(alerts);

  expect(inbox.getTotals()).toEqual(ONE_PURCHASE);
  expect(inbox.listReviews()).toMatchObject([{ isPossibleDuplicate: true, isConfident: false }]);
});

test.each([
  ['equal texts three minutes apart', [buildTestAlert(PURCHASE), buildTestAlert(PURCHASE, 3)]],
  [
    'equal dated texts on one day',
    [buildTestAlert(`${PURCHASE} on 15/01/2027`), buildTestAlert(`${PURCHASE} on 15/01/2027`, 240)],
  ],
  [
    'monthly payments with one reference',
    [buildTestAlert(`${PURCHASE}. Ref 884120`), buildTestAlert(`${PURCHASE}. Ref 884120`, 31 * DAY_MINUTES)],
  ],
  [
    'a text and a notification from different shops',
    [buildTestAlert(PURCHASE), buildNotification(1, 'Card 7713\nYou spent EGP 120.00 at Uber')],
  ],
  [
    'two texts, each with its notification',
    [buildTestAlert(PURCHASE), buildNotification(0.1), buildTestAlert(PURCHASE, 5), buildNotification(5.1)],
  ],
])('%s are two payments', (_name, alerts) => {
  expect(replayTestAlerts(alerts).getTotals()).toEqual(TWO_PURCHASES);
});

test('equal amounts on two cards are two payments', () => {
  const alerts = [buildTestAlert(PURCHASE), buildTestAlert('Your card 5590 was charged EGP 120.00 at GOURMET', 1)];

  expect(replayTestAlerts(alerts).getTotals()).toEqual({ spent: 240, bank: -120, card: -120 });
});

test('a purchase repeated after its reversal is a new payment', () => {
  const reversal = buildTestAlert('Reversal of EGP 120.00 at GOURMET on your card 7713', 0.5);

  expect(replayTestAlerts([buildTestAlert(PURCHASE), reversal, buildTestAlert(PURCHASE, 1)]).getTotals()).toEqual(
    ONE_PURCHASE,
  );
});

test('one text from both the intake URL and the phone is a duplicate', () => {
  const inbox = replayTestAlerts([buildTestAlert(PURCHASE, 0.2, '')]);

  expect(inbox.receiveAlerts([buildTestAlert(PURCHASE)], { deviceSource: 'queue' })).toEqual(['duplicate']);
});

test('a double charge that arrives by both routes leaves one capture to review', () => {
  const inbox = createTestInbox();
  for (const minute of [0, 1]) {
    inbox.receiveAlerts([buildTestAlert(PURCHASE, minute)], { deviceSource: 'queue' });
    inbox.receiveAlerts([buildTestAlert(PURCHASE, minute + 0.1)]);
  }

  expect(inbox.listReviews()).toMatchObject([{ isPossibleDuplicate: true }]);
});

test('a later text adds the fee that its notification left out', () => {
  const notification = buildNotification(0, 'Transfer\nYou sent EGP 500.00 to Karim Aziz from account 2046');
  const text = buildTestAlert('Transfer of EGP 500.00 sent from your account 2046 to KARIM AZIZ. Fee EGP 2.00', 0.2);

  expect(replayTestAlerts([notification, text]).getTotals()).toEqual({ spent: 502, bank: -502 });
});

test('a later text turns a bare debit into a cash withdrawal', () => {
  const notification = buildNotification(0, 'Account activity\nEGP 800.00 was debited from your account 2046');
  const text = buildTestAlert('ATM withdrawal of EGP 800.00 with your card 7713', 0.2);

  expect(replayTestAlerts([notification, text]).getTotals()).toEqual({ bank: -800, cash_EGP: 800 });
});

test('a discarded text stays discarded when a copy arrives', () => {
  const alert = buildTestAlert(TIMED_PURCHASE);
  const inbox = replayTestAlerts([alert], { autoPost: false });
  inbox.commitPlan((data, now) => planDiscardCaptures(data, [deriveCaptureId(alert)], now));

  inbox.receiveAlerts([alert, buildTestAlert(TIMED_PURCHASE, 90)]);

  expect(inbox.listReviews()).toEqual([]);
});

test.each([
  ['confirm', ONE_PURCHASE],
  [undefined, TWO_PURCHASES],
] as const)('accepting a flagged duplicate with the decision %s', (matchDecision, expected) => {
  const duplicate = buildTestAlert(PURCHASE, 1);
  const inbox = replayTestAlerts([buildTestAlert(PURCHASE), duplicate]);

  inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(duplicate), now, { matchDecision }));

  expect(inbox.getTotals()).toEqual(expected);
  expect(inbox.listReviews()).toEqual([]);
});

test('a simultaneous notification with another name for the shop is a possible duplicate', () => {
  const alerts = [buildTestAlert(PURCHASE), buildNotification(0.1, 'Card 7713\nYou spent EGP 120.00 at GFS Retail')];

  expect(replayTestAlerts(alerts).listReviews()).toMatchObject([{ isPossibleDuplicate: true }]);
});
