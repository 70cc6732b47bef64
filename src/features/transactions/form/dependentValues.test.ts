import { buildTestData, buildTestWallet, TEST_NOW } from '@safi/core/testing';

import { getDependentValues } from './dependentValues';
import { getBlankFormValues, type TransactionFormValues } from './formValues';

const data = buildTestData({
  wallets: [buildTestWallet(), buildTestWallet({ id: 'cash' }), buildTestWallet({ id: 'dollars', currency: 'USD' })],
});
const BLANK = getBlankFormValues(data, TEST_NOW);
const SAVED = { ...BLANK, amount: '10', categoryId: 'gifts' };
const SAVED_FOREIGN = { ...SAVED, currency: 'EUR', billedAmount: '550' };

function applyEdits(initial: TransactionFormValues, ...edits: Partial<TransactionFormValues>[]) {
  return edits.reduce<TransactionFormValues>((previous, edit) => {
    const current = { ...previous, ...edit };
    return { ...current, ...getDependentValues(data, { initial, previous, current }) };
  }, initial);
}

test('takes the currency of the chosen wallet on a blank form', () => {
  expect(applyEdits(BLANK, { walletId: 'dollars' }).currency).toBe('USD');
});

test('keeps the currency of a saved transaction that moves to another wallet', () => {
  expect(applyEdits(SAVED, { walletId: 'dollars' }).currency).toBe('EGP');
});

test('suggests the category of the typed merchant', () => {
  expect(applyEdits(BLANK, { merchant: 'Ub' }, { merchant: 'Uber' }).categoryId).toBe('transport');
});

test('keeps a chosen category when the merchant changes', () => {
  expect(applyEdits(BLANK, { categoryId: 'travel' }, { merchant: 'Uber' }).categoryId).toBe('travel');
});

test('replaces an expense category when the kind becomes income', () => {
  expect(applyEdits(SAVED, { kind: 'income' }).categoryId).toBe('otherIncome');
});

test('restores the saved category when the kind changes back', () => {
  expect(applyEdits(SAVED, { kind: 'income' }, { kind: 'expense' }).categoryId).toBe('gifts');
});

test.each([{ amount: '20' }, { currency: 'GBP' }, { walletId: 'dollars' }])(
  'clears a saved billed amount after %j',
  (edit) => {
    expect(applyEdits(SAVED_FOREIGN, edit).billedAmount).toBe('');
  },
);

test.each([{ walletId: 'cash' }, { date: '2027-01-01' }])('keeps a saved billed amount after %j', (edit) => {
  expect(applyEdits(SAVED_FOREIGN, edit).billedAmount).toBe('550');
});

test('keeps a typed billed amount when the amount changes', () => {
  expect(applyEdits(SAVED_FOREIGN, { billedAmount: '1100' }, { amount: '20' }).billedAmount).toBe('1100');
});
