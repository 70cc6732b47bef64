import { createTestInbox, TEST_NOW } from '@safi/core/testing';

import { planAutoPost } from '../intake/planIngestAlerts';
import { listWaitingCaptures } from '../review/waitingCaptures';
import { planTeachFormat } from './planTeachFormat';

const SAMPLE_TEXT = 'Mvt out 75.50 ctp CORNER SHOP seq 12';

function getSpan(part: string) {
  return { start: SAMPLE_TEXT.indexOf(part), end: SAMPLE_TEXT.indexOf(part) + part.length };
}

const SAMPLE = {
  amountSpan: getSpan('75.50'),
  merchantSpan: getSpan('CORNER SHOP'),
  type: 'expense',
  direction: 'debit',
  currency: 'EGP',
} as const;

function buildFailedCapture(id: string, rawText: string, sender = 'NBE') {
  return {
    id,
    rawText,
    sender,
    channel: 'sms',
    receivedAt: TEST_NOW,
    confidence: 0,
    state: 'failed',
    countsTowardQuota: false,
  } as const;
}

function readAfterTeaching(text: string, sender?: string) {
  const inbox = createTestInbox({ captures: [buildFailedCapture('sample', SAMPLE_TEXT)], autoPost: false });
  inbox.commitPlan((data, now) => planTeachFormat(data, 'sample', SAMPLE, now));
  inbox.commitPlan(() => [{ collection: 'captures', record: buildFailedCapture('later', text, sender) }]);
  inbox.commitPlan(planAutoPost);
  return listWaitingCaptures(inbox.getData()).find(({ id }) => id === 'later');
}

test('the sample itself posts', () => {
  const inbox = createTestInbox({ captures: [buildFailedCapture('sample', SAMPLE_TEXT)] });

  inbox.commitPlan((data, now) => planTeachFormat(data, 'sample', SAMPLE, now));

  expect(inbox.getTotals()).toEqual({ spent: 75.5, savings: -75.5 });
});

test('a later text of the sender is read', () => {
  expect(readAfterTeaching('Mvt out ١,٢٠٠ ctp ABU ALI GRILL seq 13')).toMatchObject({
    confidence: 0.9,
    parsed: { amountMinor: 120_000, merchant: 'Abu Ali Grill' },
  });
});

test('other wording around the same prefix needs review', () => {
  expect(readAfterTeaching('Cancelled Mvt out 20 ctp KIOSK seq 14')?.confidence).toBe(0.6);
});

test('the format does not apply to another sender', () => {
  expect(readAfterTeaching('Mvt out 20 ctp KIOSK seq 14', 'CIB')?.state).toBe('failed');
});

test('refuses a word as the amount', () => {
  const data = createTestInbox({ captures: [buildFailedCapture('sample', SAMPLE_TEXT)] }).getData();

  expect(() => planTeachFormat(data, 'sample', { ...SAMPLE, amountSpan: getSpan('out') }, TEST_NOW)).toThrow(
    'missingAmount',
  );
});
