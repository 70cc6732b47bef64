import { previewChanges, type AccountData, type RecordChange } from '@safi/core/records';
import { buildTestAlert, createTestInbox, TEST_NOW } from '@safi/core/testing';

import type { Alert } from '../alerts/alert';
import { planIngestAlerts } from '../intake/planIngestAlerts';
import { planAddWalletForCapture } from '../newWallets/planCaptureWallet';
import { FREE_CAPTURE_LIMIT } from '../quota';
import { planAcceptCapture } from '../review/planAcceptCapture';
import { reviewCapture } from '../review/reviewCapture';
import { listWaitingCaptures } from '../review/waitingCaptures';
import { createInboxIndex } from './createInboxIndex';
import { planCaptureCategory } from './planCaptureCategory';

function buildPurchases(count: number, last4 = '2046') {
  return Array.from({ length: count }, (_, index) =>
    buildTestAlert(`Your credit card ${last4} was charged EGP ${index + 1}.00 at UBER`, -600 * index),
  );
}

function openInbox(alerts: Alert[], isPro = true) {
  const account = createTestInbox({ autoPost: false, isPro });
  account.commitPlan((data, now) => planIngestAlerts(data, alerts, now).changes);
  const data = account.getData();
  const index = createInboxIndex();
  index.getInbox(data, TEST_NOW);
  while (index.countStaleEntries() > 0) index.reviewNextChunk(TEST_NOW);
  return {
    data,
    inbox: index.getInbox(data, TEST_NOW),
    newestId: listWaitingCaptures(data)[0]!.id,
    getInboxAfter: (changes: RecordChange[]) => index.getInbox(previewChanges(data, changes, TEST_NOW), TEST_NOW),
  };
}

function listCategoryIds(data: AccountData) {
  return listWaitingCaptures(data).map((capture) => reviewCapture(data, capture, TEST_NOW).categoryId);
}

test('sums the spending of what looks right', () => {
  expect(openInbox(buildPurchases(200, '5590')).inbox.confidentSpentMinor).toBe(20_100_00);
});

test('accepting one of 200 texts leaves no more than one chunk to review', () => {
  const { data, newestId, getInboxAfter } = openInbox(buildPurchases(200, '5590'));

  expect(getInboxAfter(planAcceptCapture(data, newestId, TEST_NOW))).toMatchObject({
    isComplete: true,
    acceptableCount: 199,
  });
});

test('groups the texts of one unknown card under one question', () => {
  const { inbox } = openInbox(buildPurchases(3, '4417'));

  expect(inbox.questionGroups.map(({ captures }) => captures.length)).toEqual([3]);
});

test('a new wallet settles the questions of its texts', () => {
  const { data, newestId, getInboxAfter } = openInbox(buildPurchases(3, '4417'));

  expect(getInboxAfter(planAddWalletForCapture(data, newestId, TEST_NOW)).questionGroups).toEqual([]);
});

test('the quota limits the count of "Add all"', () => {
  expect(openInbox(buildPurchases(30, '5590'), false).inbox.acceptableCount).toBe(FREE_CAPTURE_LIMIT);
});

describe('planCaptureCategory', () => {
  test("changes the merchant's other waiting texts too", () => {
    const { data, newestId } = openInbox(buildPurchases(2, '5590'));

    const changes = planCaptureCategory(data, newestId, 'food');

    expect(listCategoryIds(previewChanges(data, changes, TEST_NOW))).toEqual(['food', 'food']);
  });

  test('changes only the text itself when it names no merchant', () => {
    const alerts = [0, -600].map((minute) => buildTestAlert('EGP 75.00 was debited from your account 2046', minute));
    const { data, newestId } = openInbox(alerts);

    const changes = planCaptureCategory(data, newestId, 'food');

    expect(listCategoryIds(previewChanges(data, changes, TEST_NOW))).toEqual(['food', 'other']);
  });
});
