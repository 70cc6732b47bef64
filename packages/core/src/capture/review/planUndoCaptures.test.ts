import { buildTestAlert, replayTestAlerts } from '@safi/core/testing';

import type { Alert } from '../alerts/alert';
import { deriveCaptureId } from '../intake/createCapture';
import { planAutoPost } from '../intake/planIngestAlerts';
import { planAcceptCapture } from './planAcceptCapture';
import { planDiscardCaptures, planUndoCaptures } from './planUndoCaptures';

const PURCHASE = buildTestAlert('Your card 7713 was charged EGP 120.00 at GOURMET');
const NOTIFICATION = buildTestAlert(
  'Card 7713\nYou spent EGP 120.00 at Gourmet',
  0.1,
  'com.example.pay',
  'notification',
);
const RECEIVED = buildTestAlert('You received EGP 900.00 in your wallet', 0, 'VF-Cash');
const SENT = buildTestAlert('Transfer of EGP 900.00 was sent from your account 2046. Fee EGP 3.00', 1);

function replayAndUndo(alerts: Alert[], undoneAlert: Alert) {
  const inbox = replayTestAlerts(alerts);
  inbox.commitPlan((data, now) => planUndoCaptures(data, [deriveCaptureId(undoneAlert)], now));
  return inbox;
}

test('an undone capture never auto-posts again', () => {
  const inbox = replayAndUndo([PURCHASE], PURCHASE);

  inbox.commitPlan(planAutoPost);

  expect(inbox.getTotals()).toEqual({});
  expect(inbox.listReviews().length).toBe(1);
});

test('a notification for an undone text does not post it', () => {
  const inbox = replayAndUndo([PURCHASE], PURCHASE);

  inbox.receiveAlerts([NOTIFICATION]);

  expect(inbox.getTotals()).toEqual({});
});

test('a text and its notification return as one card', () => {
  const inbox = replayAndUndo([PURCHASE, NOTIFICATION], PURCHASE);

  expect(inbox.getTotals()).toEqual({});
  expect(inbox.listReviews().length).toBe(1);
});

test('an undone capture can be accepted', () => {
  const inbox = replayAndUndo([PURCHASE], PURCHASE);

  inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(PURCHASE), now));

  expect(inbox.getTotals()).toEqual({ spent: 120, bank: -120 });
});

test.each([
  ['second', SENT, { income: 900, mobile: 900 }],
  ['first', RECEIVED, { spent: 903, bank: -903 }],
])('undoing the %s side of a pair leaves the other posted', (_name, undoneAlert, expected) => {
  expect(replayAndUndo([RECEIVED, SENT], undoneAlert).getTotals()).toEqual(expected);
});

test('a discarded capture returns to the inbox', () => {
  const inbox = replayTestAlerts([PURCHASE], { autoPost: false });
  const captureIds = [deriveCaptureId(PURCHASE)];
  inbox.commitPlan((data, now) => planDiscardCaptures(data, captureIds, now));

  inbox.commitPlan((data, now) => planUndoCaptures(data, captureIds, now));

  expect(inbox.listReviews()).toHaveLength(1);
});

test('undoing a confirmed duplicate returns only the duplicate', () => {
  const duplicate = buildTestAlert(PURCHASE.text, 1);
  const duplicateId = deriveCaptureId(duplicate);
  const inbox = replayTestAlerts([PURCHASE, duplicate]);
  inbox.commitPlan((data, now) => planAcceptCapture(data, duplicateId, now, { matchDecision: 'confirm' }));

  inbox.commitPlan((data, now) => planUndoCaptures(data, [duplicateId], now));

  expect(inbox.listReviews()).toMatchObject([{ isPossibleDuplicate: true }]);
  expect(inbox.getTotals()).toEqual({ spent: 120, bank: -120 });
});
