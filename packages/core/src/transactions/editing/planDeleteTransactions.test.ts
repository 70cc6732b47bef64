import { MINUTE_MS } from '@safi/core/calendar';
import { buildTestTransaction, createTestInbox, TEST_NOW } from '@safi/core/testing';

import { planDeleteTransactions, planRestoreTransactions } from './planDeleteTransactions';

const REFUND = { type: 'income', direction: 'credit', isRefund: true, refundOfId: 'purchase' } as const;

/** A purchase of 500 with a deleted refund of `refundMinor`. */
function createInbox(refundMinor: number) {
  const inbox = createTestInbox({
    transactions: [
      buildTestTransaction({ id: 'purchase', amountMinor: 500_00 }),
      buildTestTransaction({ ...REFUND, id: 'refund', amountMinor: refundMinor }),
    ],
  });
  inbox.commitPlan((data) => planDeleteTransactions(data, ['refund']));
  return inbox;
}

test('does not restore a refund that a newer one replaced', () => {
  const inbox = createInbox(500_00);
  const record = buildTestTransaction({ ...REFUND, amountMinor: 500_00 });

  inbox.commitChanges([{ collection: 'transactions', record }], TEST_NOW + MINUTE_MS);

  expect(planRestoreTransactions(inbox.getData(), ['refund'])).toEqual([]);
});

test('restores a refund that exceeded its purchase before the deletion', () => {
  expect(planRestoreTransactions(createInbox(5_000_00).getData(), ['refund'])).toHaveLength(1);
});
