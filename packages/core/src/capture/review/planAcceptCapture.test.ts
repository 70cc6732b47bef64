import { buildTestAlert, createTestInbox, replayTestAlerts, TEST_NOW } from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import type { CaptureEdits } from '../posting/captureEdits';
import { planAcceptAll, planAcceptCapture } from './planAcceptCapture';

const PURCHASE = buildTestAlert('Your card 7713 was charged EGP 120.00 at GOURMET');
const UNROUTED_PURCHASE = buildTestAlert('Purchase of EGP 90.00 at UBER');
const FAILED_CAPTURE = {
  id: 'failed',
  channel: 'sms',
  rawText: 'Mvt 75.00',
  sender: 'NBE',
  receivedAt: TEST_NOW,
  confidence: 0,
  state: 'failed',
  countsTowardQuota: false,
} as const;

function acceptAlert(alert = PURCHASE, edits: CaptureEdits = {}) {
  const inbox = replayTestAlerts([alert], { autoPost: false });
  inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(alert), now, edits));
  return inbox;
}

test("posts the user's edits", () => {
  const edits = { amountMinor: 12_500, walletId: 'card', categoryId: 'gifts', merchant: 'Deli', note: 'for Nour' };

  expect(acceptAlert(PURCHASE, edits).listTransactions()).toMatchObject([edits]);
});

test('a purchase can be accepted as an own transfer', () => {
  expect(acceptAlert(PURCHASE, { type: 'transfer', counterpartWalletId: 'mobile' }).getTotals()).toEqual({
    bank: -120,
    mobile: 120,
  });
});

test('a second accept changes nothing', () => {
  expect(planAcceptCapture(acceptAlert().getData(), deriveCaptureId(PURCHASE), TEST_NOW)).toEqual([]);
});

test('counts the day toward the streak', () => {
  expect(acceptAlert().getData().activeDays).toMatchObject([{ id: '2027-01-15' }]);
});

test('refuses a capture with no wallet', () => {
  expect(() => acceptAlert(UNROUTED_PURCHASE)).toThrow('missingWallet');
});

test('refuses an unreadable capture with no amount', () => {
  const data = createTestInbox({ captures: [FAILED_CAPTURE] }).getData();

  expect(() => planAcceptCapture(data, 'failed', TEST_NOW)).toThrow('missingAmount');
});

test('posts an unreadable capture from typed fields', () => {
  const inbox = createTestInbox({ captures: [FAILED_CAPTURE] });
  const edits = { amountMinor: 7500, currency: 'EGP', type: 'expense', direction: 'debit' } as const;

  inbox.commitPlan((data, now) => planAcceptCapture(data, 'failed', now, edits));

  expect(inbox.getTotals()).toEqual({ spent: 75, savings: -75 });
});

test('"Add all" leaves unsure and flagged captures waiting', () => {
  const inbox = replayTestAlerts([PURCHASE, UNROUTED_PURCHASE, buildTestAlert(PURCHASE.text, 1)], { autoPost: false });

  inbox.commitPlan(planAcceptAll);

  expect(inbox.getTotals()).toEqual({ spent: 120, bank: -120 });
  expect(inbox.listReviews().length).toBe(2);
});

test('a rejected refund match stays unlinked', () => {
  const refund = buildTestAlert('A refund of EGP 120.00 from GOURMET was credited to your card 7713', 60);
  const inbox = replayTestAlerts([PURCHASE, refund], { autoPost: false });
  inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(PURCHASE), now));

  inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(refund), now, { matchDecision: 'reject' }));

  expect(inbox.listTransactions()[0]).toMatchObject({ isRefund: true });
  expect(inbox.listTransactions()[0]?.refundOfId).toBeUndefined();
});
