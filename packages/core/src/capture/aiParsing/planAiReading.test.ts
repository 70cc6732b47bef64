import { findInPartitions } from '@safi/core/records';
import { buildTestWallet, createTestAccount, TEST_NOW } from '@safi/core/testing';

import { buildInboxRecords, buildTestAlert, UNREADABLE_CAPTURE } from '~/dev/fixtures/inboxRecords';
import { planAutoPost } from '../intake/planIngestAlerts';
import { planAcceptAll } from '../review/planAcceptCapture';
import type { AiReading } from './aiReading';
import { planAiReading } from './planAiReading';

const READING: AiReading = {
  type: 'expense',
  direction: 'debit',
  amountSpan: { start: 8, end: 13 },
  merchantSpan: { start: 18, end: 29 },
};

function applyReading(capture = UNREADABLE_CAPTURE) {
  const account = createTestAccount({ captures: [capture], wallets: [buildTestWallet({ senderPatterns: ['NBE'] })] });
  account.commitChanges(planAiReading(account.getData(), capture.id, READING), TEST_NOW);
  return account.getData();
}

test('takes the amount and merchant from the text, and an unstated currency from the ledger', () => {
  expect(findInPartitions(applyReading().captures, UNREADABLE_CAPTURE.id)).toMatchObject({
    state: 'pending',
    parsed: { amountMinor: 75_50, currency: 'EGP', merchant: 'Corner Shop' },
  });
});

test.each([planAutoPost, planAcceptAll])('%p leaves the result waiting for review', (planChanges) => {
  const data = applyReading();

  const changes = planChanges({ ...data, profile: { ...data.profile, autoPost: true } }, TEST_NOW);

  expect(changes.filter(({ collection }) => collection === 'transactions')).toEqual([]);
});

test('a reading that matches a posted notification is not merged before review', () => {
  const notification = {
    ...buildTestAlert('Purchase of EGP 75.50 at CORNER SHOP with card 7713'),
    channel: 'notification',
  } as const;
  const capture = { ...UNREADABLE_CAPTURE, sender: notification.sender, receivedAt: notification.receivedAt + 1 };
  const records = buildInboxRecords({ posted: [notification] });
  const account = createTestAccount({ ...records, captures: [...records.captures!, capture] });
  account.commitChanges(planAiReading(account.getData(), capture.id, READING), TEST_NOW);

  expect(planAutoPost(account.getData(), TEST_NOW)).toEqual([]);
});

test('a text that was discarded during the request stays discarded', () => {
  const data = applyReading({ ...UNREADABLE_CAPTURE, state: 'discarded' });

  expect(findInPartitions(data.captures, UNREADABLE_CAPTURE.id)?.state).toBe('discarded');
});
