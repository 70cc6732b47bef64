import { DAY_MS } from '@safi/core/calendar';
import { buildTestAlert, createTestInbox, replayTestAlerts, TEST_NOW, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';

import { UNREADABLE_CAPTURE } from '~/dev/fixtures/inboxRecords';
import { deriveCaptureId } from './intake/createCapture';
import { planAutoPost } from './intake/planIngestAlerts';
import { FREE_CAPTURE_LIMIT, getQuotaUsage } from './quota';
import { planAcceptAll, planAcceptCapture } from './review/planAcceptCapture';
import { planUndoCaptures } from './review/planUndoCaptures';

const NEXT_MONTH = TEST_NOW + 20 * DAY_MS;

function buildPurchase(index: number) {
  return buildTestAlert(`Your card 7713 was charged EGP ${index + 1}.00 at GOURMET`, index * 10);
}

const OVER_LIMIT_ID = deriveCaptureId(buildPurchase(FREE_CAPTURE_LIMIT));

function createOverLimitInbox(autoPost = true) {
  const alerts = Array.from({ length: FREE_CAPTURE_LIMIT + 1 }, (_, index) => buildPurchase(index));
  return replayTestAlerts(alerts, { isPro: false, autoPost });
}

test('the 26th capture of a month waits as over limit', () => {
  const inbox = createOverLimitInbox();

  expect(inbox.listReviews()).toMatchObject([{ isOverLimit: true }]);
  expect(inbox.listTransactions()).toHaveLength(FREE_CAPTURE_LIMIT);
});

test('an over-limit capture cannot be accepted', () => {
  expect(() => planAcceptCapture(createOverLimitInbox().getData(), OVER_LIMIT_ID, TEST_NOW)).toThrow('overLimit');
});

test('an unreadable text can be entered by hand over the limit', () => {
  const inbox = createOverLimitInbox();
  inbox.commitPlan(() => [{ collection: 'captures', record: UNREADABLE_CAPTURE }]);
  const edits = { amountMinor: 75_50, currency: 'EGP', type: 'expense', direction: 'debit', walletId: 'bank' } as const;

  inbox.commitPlan((data, now) => planAcceptCapture(data, UNREADABLE_CAPTURE.id, now, edits));

  expect(inbox.listTransactions()).toHaveLength(FREE_CAPTURE_LIMIT + 1);
});

test("an over-limit capture accepted next month uses that month's quota", () => {
  const inbox = createOverLimitInbox();

  inbox.commitPlan((data, now) => planAcceptCapture(data, OVER_LIMIT_ID, now), NEXT_MONTH);

  expect(getQuotaUsage(inbox.getData(), NEXT_MONTH)).toEqual({ usedCount: 1, remainingCount: 24 });
});

test("an over-limit capture does not take next month's quota automatically", () => {
  expect(planAutoPost(createOverLimitInbox().getData(), NEXT_MONTH)).toEqual([]);
});

test('Pro lets an over-limit capture post', () => {
  const inbox = createOverLimitInbox();
  inbox.commitPlan(() => [{ collection: 'entitlements', record: TEST_PRO_ENTITLEMENT }]);

  inbox.commitPlan(planAutoPost);

  expect(inbox.listReviews()).toEqual([]);
});

test('"Add all" stops at the limit', () => {
  const inbox = createOverLimitInbox(false);

  inbox.commitPlan(planAcceptAll);

  expect(inbox.listTransactions()).toHaveLength(FREE_CAPTURE_LIMIT);
});

test('Undo restores the quota', () => {
  const inbox = createOverLimitInbox();

  inbox.commitPlan((data, now) => planUndoCaptures(data, [deriveCaptureId(buildPurchase(0))], now));

  expect(getQuotaUsage(inbox.getData(), TEST_NOW).remainingCount).toBe(1);
});

test('both sides of a transfer and a notification count once toward the quota', () => {
  const inbox = replayTestAlerts([
    buildTestAlert('Transfer of EGP 900.00 was sent from your account 2046'),
    buildTestAlert('Transfer sent\nYou sent EGP 900.00', 0.5, 'CIB', 'notification'),
    buildTestAlert('You received EGP 900.00 in your wallet', 1, 'VF-Cash'),
  ]);

  expect(getQuotaUsage(inbox.getData(), TEST_NOW).usedCount).toBe(1);
});

test("of the texts in the phone's history, only those newer than the account count toward the quota", () => {
  const inbox = createTestInbox({ isPro: false });
  inbox.commitPlan(({ profile }) => [{ collection: 'users', record: { ...profile, createdAt: TEST_NOW + 1 } }]);

  inbox.receiveAlerts([buildPurchase(0), buildPurchase(1)], { deviceSource: 'history' });

  expect(inbox.listTransactions().length).toBe(2);
  expect(getQuotaUsage(inbox.getData(), TEST_NOW).usedCount).toBe(1);
});

test("the month starts at midnight in the ledger's time zone", () => {
  const alert = { ...buildPurchase(0), receivedAt: Date.parse('2027-01-31T22:30:00Z') };

  expect(getQuotaUsage(replayTestAlerts([alert]).getData(), NEXT_MONTH).usedCount).toBe(1);
});

test('a text from the iPhone shortcut uses no quota, even if it is newer than the account', () => {
  const inbox = createTestInbox({ isPro: false });

  inbox.receiveAlerts([{ ...buildPurchase(1), sender: '' }], { deviceSource: 'history' });

  expect(inbox.getData().captures[0]?.records).toMatchObject([{ state: 'posted', countsTowardQuota: false }]);
});
