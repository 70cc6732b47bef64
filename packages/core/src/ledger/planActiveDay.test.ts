import { MINUTE_MS } from '@safi/core/calendar';
import { planAcceptCaptures, planDiscardCaptures, planIngestAlerts, planUndoCaptures } from '@safi/core/capture';
import { buildTestAlert, buildTestTransaction, buildTestWallet, createTestAccount, TEST_NOW } from '@safi/core/testing';

import type { MemoryAccount } from './memoryAccount';

const REVIEWED_AT = TEST_NOW + MINUTE_MS;
const UNDONE_AT = TEST_NOW + 3 * MINUTE_MS;

const listCaptureIds = (account: MemoryAccount) =>
  account.getData().captures.flatMap(({ records }) => records.map(({ id }) => id));

function reviewText(planReview: typeof planDiscardCaptures) {
  const account = createTestAccount({ wallets: [buildTestWallet({ last4: ['2046'] })] });
  const alert = buildTestAlert('Your card ending 2046 was charged EGP 85.00 at CILANTRO');
  account.commitChanges(planIngestAlerts(account.getData(), [alert], TEST_NOW).changes, TEST_NOW);
  account.commitChanges(planReview(account.getData(), listCaptureIds(account), REVIEWED_AT), REVIEWED_AT);
  expect(account.getData().activeDays).toHaveLength(1);
  return account;
}

function undoReview(account: MemoryAccount) {
  account.commitChanges(planUndoCaptures(account.getData(), listCaptureIds(account), UNDONE_AT), UNDONE_AT);
}

test.each([planAcceptCaptures, planDiscardCaptures])('undoing the only %p of a day revokes the day', (planReview) => {
  const account = reviewText(planReview);

  undoReview(account);

  expect(account.getData().activeDays).toEqual([]);
});

test('the day stays when another entry followed the undone one', () => {
  const account = reviewText(planAcceptCaptures);
  account.commitChanges([{ collection: 'transactions', record: buildTestTransaction() }], REVIEWED_AT + MINUTE_MS);

  undoReview(account);

  expect(account.getData().activeDays).toHaveLength(1);
});
