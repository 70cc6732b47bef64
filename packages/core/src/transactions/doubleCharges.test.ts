import { DAY_MS, HOUR_MS } from '@safi/core/calendar';
import type { Transaction } from '@safi/core/records';
import { buildTestData, buildTestTransaction, TEST_NOW } from '@safi/core/testing';

import { listDoubleCharges } from './doubleCharges';

function listPairs(...charges: Partial<Transaction>[]) {
  const transactions = charges.map((charge, index) =>
    buildTestTransaction({ id: `charge${index}`, merchant: 'Talabat', ...charge }),
  );
  return listDoubleCharges(buildTestData({ transactions }), { startDate: '2026-01-01', endDate: '2027-12-31' }).map(
    ({ original, duplicate }) => [original.id, duplicate.id],
  );
}

const ONE_HOUR_LATER = { occurredAt: TEST_NOW + HOUR_MS };

test('marks the later of two equal charges exactly 24 hours apart', () => {
  expect(listPairs({}, { occurredAt: TEST_NOW + DAY_MS })).toEqual([['charge0', 'charge1']]);
});

test('marks only one of two charges at the same instant', () => {
  expect(listPairs({}, {})).toHaveLength(1);
});

test('pairs charges across a month boundary', () => {
  expect(listPairs({ localDate: '2026-12-31' }, { localDate: '2027-01-01' })).toHaveLength(1);
});

test('pairs two spellings of one merchant', () => {
  expect(listPairs({}, { ...ONE_HOUR_LATER, merchant: 'TALABAT CAIRO EG' })).toHaveLength(1);
});

test.each<[string, Partial<Transaction>]>([
  ['is more than 24 hours later', { occurredAt: TEST_NOW + DAY_MS + 1 }],
  ['has another amount', { amountMinor: 10_001 }],
  ['has another currency', { currency: 'USD' }],
  ['has another merchant', { merchant: 'Uber' }],
  ['is a refund', { type: 'income', direction: 'credit', isRefund: true }],
  ['is an own movement', { type: 'topup' }],
  ['was dismissed', { isDoubleChargeDismissed: true }],
])('ignores a second transaction that %s', (_, overrides) => {
  expect(listPairs({}, { ...ONE_HOUR_LATER, ...overrides })).toEqual([]);
});

test('ignores charges without a merchant', () => {
  expect(listPairs({ merchant: undefined }, { ...ONE_HOUR_LATER, merchant: undefined })).toEqual([]);
});

test('ignores two payments of a plan', () => {
  const link = { kind: 'installment', id: 'plan' } as const;

  expect(listPairs({ link }, { ...ONE_HOUR_LATER, link })).toEqual([]);
});

test.each(['charge0', 'charge1'])('ignores a pair after %s is refunded', (refundOfId) => {
  expect(listPairs({}, ONE_HOUR_LATER, { direction: 'credit', isRefund: true, refundOfId })).toEqual([]);
});
