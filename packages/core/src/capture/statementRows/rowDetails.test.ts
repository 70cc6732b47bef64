import { buildTestWallet, createTestAccount, TEST_NOW } from '@safi/core/testing';

import { reviewCapture } from '../review/reviewCapture';
import type { ImportRow } from './parseStatementRow';
import { planImportRows } from './planImportRows';

function reviewRow(details: Partial<ImportRow>) {
  const account = createTestAccount({ wallets: [buildTestWallet()] });
  const row: ImportRow = {
    date: '2027-01-10',
    direction: 'debit',
    amountMinor: 50_00,
    description: 'Abu Ali',
    ...details,
  };
  account.commitChanges(planImportRows(account.getData(), 'bank', [row], TEST_NOW).changes, TEST_NOW);
  const data = account.getData();
  return data.captures[0]?.records.map((capture) => reviewCapture(data, capture, TEST_NOW))[0];
}

test('takes the category and the note from the file', () => {
  expect(reviewRow({ categoryName: 'Health & Wellness', note: 'Vitamins' })?.transaction).toMatchObject({
    categoryId: 'health',
    note: 'Vitamins',
  });
});

test.each([
  ['debit', 'SEVERN WATER DD', { merchant: 'Severn Water' }],
  ['debit', 'STANDING ORDER TO J HART REF RENT', { categoryId: 'housing' }],
  ['credit', 'FASTER PAYMENT FROM TOM REID REF PIZZA', { merchant: 'Tom Reid', note: 'PIZZA' }],
] as const)('reads the British %s "%s"', (direction, description, expected) => {
  expect(reviewRow({ direction, description })?.transaction).toMatchObject(expected);
});

test('never lets a doubtful row look right', () => {
  expect(reviewRow({ isDoubtful: true })?.isConfident).toBe(false);
});
