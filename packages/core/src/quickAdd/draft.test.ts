import { buildTestData, buildTestWallet, TEST_NOW, TEST_TIME_ZONE } from '@safi/core/testing';
import { toTransactionEntry, type TransactionEntry } from '@safi/core/transactions';

import {
  changeDraftText,
  editItem,
  EMPTY_DRAFT,
  joinItems,
  retainItems,
  setItemAmount,
  type QuickAddDraft,
} from './draft';
import { previewQuickAdd, type EntryRow } from './preview/previewQuickAdd';

const data = buildTestData({
  wallets: [buildTestWallet(), buildTestWallet({ id: 'card', name: 'Gold', type: 'card' })],
});

function createDraft(text: string): QuickAddDraft {
  return { ...EMPTY_DRAFT, text };
}

function getRow(draft: QuickAddDraft, index: number) {
  return previewQuickAdd(data, draft, TEST_NOW)[index] as EntryRow;
}

function editRow(text: string, index: number, changes: Partial<TransactionEntry>) {
  const draft = createDraft(text);
  const { item, transaction } = getRow(draft, index);
  const entry = toTransactionEntry(transaction, TEST_TIME_ZONE);
  return editItem(draft, item, entry, { ...entry, ...changes });
}

function listCategoryIds(draft: QuickAddDraft) {
  return previewQuickAdd(data, draft, TEST_NOW).map(({ transaction }) => transaction?.categoryId);
}

test.each([
  ['after it', 'tea 15, bus 9', ['gifts', 'transport']],
  ['before it', 'bus 9, tea 15', ['transport', 'gifts']],
  ['before it, with the same first letter', 'taxi 9, tea 15', ['transport', 'gifts']],
  ['inside it', 'tea box 15', ['gifts']],
])('an edit stays with its row when text is added %s', (_, text, expected) => {
  const draft = editRow('tea 15', 0, { categoryId: 'gifts' });

  expect(listCategoryIds(changeDraftText(draft, text))).toEqual(expected);
});

test('an edit does not pass to the next row when its own is deleted', () => {
  const draft = editRow('tea 15, taxi 90', 0, { categoryId: 'gifts' });

  expect(listCategoryIds(changeDraftText(draft, 'taxi 90'))).toEqual(['transport']);
});

test('an edit applies to only one of two equal rows', () => {
  expect(listCategoryIds(editRow('tea 15, tea 15', 1, { categoryId: 'gifts' }))).toEqual(['food', 'gifts']);
});

test('a retyped amount replaces the edited amount and keeps the edited wallet', () => {
  const draft = changeDraftText(editRow('tea 15', 0, { amountMinor: 20_00, walletId: 'card' }), 'tea 150');

  expect(getRow(draft, 0).transaction).toMatchObject({ amountMinor: 150_00, walletId: 'card' });
});

test.each([
  ['pharmacy, bus 9', 'pharmacy 120.5, bus 9'],
  ['pharmacy 0, bus 9', 'pharmacy 120.5, bus 9'],
])('setItemAmount rewrites %j', (text, expected) => {
  const draft = createDraft(text);

  expect(setItemAmount(draft, getRow(draft, 0).item, { amountMinor: 120_50, currency: 'EGP' }).text).toBe(expected);
});

test.each([
  ['salt and pepper 30', 'Salt & pepper'],
  ['ملح و فلفل ٣٠', 'ملح وفلفل'],
])('joinItems makes one row of %j', (text, merchant) => {
  const draft = createDraft(text);
  const joinedDraft = joinItems(draft, getRow(draft, 0).item, getRow(draft, 1).item);

  expect(previewQuickAdd(data, joinedDraft, TEST_NOW)).toMatchObject([
    { transaction: { merchant, amountMinor: 30_00 } },
  ]);
});

test('an edit from another ledger keeps its amount and drops its wallet and category', () => {
  const draft = editRow('tea 15', 0, { amountMinor: 20_00, walletId: 'household', categoryId: 'guests' });

  expect(getRow(draft, 0).transaction).toMatchObject({ amountMinor: 20_00, walletId: 'bank', categoryId: 'food' });
});

test('retainItems keeps the edits of the kept rows', () => {
  const draft = editRow('bus 9, tea 15', 1, { categoryId: 'gifts' });

  expect(listCategoryIds(retainItems(draft, [getRow(draft, 1).item]))).toEqual(['gifts']);
});

test('retainItems keeps a date that came from a removed row', () => {
  const draft = createDraft('yesterday tea 15, pharmacy');

  expect(retainItems(draft, [getRow(draft, 1).item]).text).toBe('pharmacy yesterday');
});
