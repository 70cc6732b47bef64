import { getMovementKind } from '@safi/core/ledger';
import type { Transaction } from '@safi/core/records';
import { buildTestData, buildTestTransaction, buildTestWallet, TEST_LEDGER_ID, TEST_NOW } from '@safi/core/testing';

import { applyEntryChanges } from './applyEntryChanges';
import type { TransactionEntry } from './entry';

const WALLETS = [
  buildTestWallet(),
  buildTestWallet({ id: 'cash' }),
  buildTestWallet({ id: 'dollars', currency: 'USD' }),
];
const CURRENT_RATE = {
  id: 'rate',
  ledgerId: TEST_LEDGER_ID,
  asset: 'USD',
  currency: 'EGP',
  price: '60',
  date: '2027-01-01',
  source: 'user',
} as const;
const DOLLAR_PURCHASE = { walletId: 'dollars', currency: 'USD', amountMinor: 1_000, fxRate: '48', fxCurrency: 'EGP' };
const BILLED_PURCHASE = {
  currency: 'USD',
  amountMinor: 300,
  billedCurrency: 'EGP',
  billedMinor: 15_100,
  fxRate: '50.3333333333',
  fxCurrency: 'EGP',
};
const SPLITS = [
  { categoryId: 'food', amountMinor: 6_667 },
  { categoryId: 'gifts', amountMinor: 3_332 },
  { categoryId: 'health', amountMinor: 1 },
];

function editTransaction(overrides: Partial<Transaction>, changes: Partial<TransactionEntry>) {
  const data = buildTestData({
    wallets: WALLETS,
    rates: [CURRENT_RATE],
    transactions: [buildTestTransaction(overrides)],
  });
  const original = data.transactions[0]!.records[0]!;
  return { original, edited: applyEntryChanges(data, original, changes, TEST_NOW) };
}

test.each<[string, Partial<Transaction>]>([
  ['a purchase with seconds in its time', { occurredAt: TEST_NOW - 12_345 }],
  ['a billed foreign purchase', BILLED_PURCHASE],
  ['a purchase from a foreign wallet', DOLLAR_PURCHASE],
  ['a split purchase', { splits: SPLITS }],
  ['a transfer to another person', { type: 'transfer' }],
  [
    'a withdrawal',
    {
      type: 'atm',
      counterpartWalletId: 'cash',
      counterpartCurrency: 'EGP',
      counterpartAmountMinor: 9_900,
      feeMinor: 500,
    },
  ],
  ['an incoming top-up', { type: 'topup', direction: 'credit' }],
  ['an adjustment', { type: 'adjustment', direction: 'credit' }],
  ['a linked refund', { type: 'income', direction: 'credit', isRefund: true, refundOfId: 'purchase' }],
])('changes only the note of %s', (_, overrides) => {
  const { original, edited } = editTransaction(overrides, { note: 'Checked' });

  expect(edited).toEqual({ ...original, note: 'Checked' });
});

test.each([{ date: '2026-12-20' }, { walletId: 'cash' }])(
  'keeps the billed amount and the rate after %j',
  (changes) => {
    expect(editTransaction(BILLED_PURCHASE, changes).edited).toMatchObject({
      billedMinor: 15_100,
      fxRate: '50.3333333333',
    });
  },
);

test('moves the local date with a new date', () => {
  expect(editTransaction({}, { date: '2026-12-31', time: '23:59' }).edited.localDate).toBe('2026-12-31');
});

test('scales the billed amount with a new amount and keeps the rate', () => {
  expect(editTransaction(BILLED_PURCHASE, { amountMinor: 100 }).edited).toMatchObject({
    billedMinor: 5_033,
    fxRate: '50.3333333333',
  });
});

test('keeps the posting rate of a foreign wallet with a new amount', () => {
  expect(editTransaction(DOLLAR_PURCHASE, { amountMinor: 2_000 }).edited.fxRate).toBe('48');
});

test('derives the rate from a billed amount that the user states', () => {
  expect(editTransaction(BILLED_PURCHASE, { billedMinor: 15_600 }).edited.fxRate).toBe('52');
});

test('drops the billed amount and the rate when the new currency has no rate', () => {
  expect(editTransaction(BILLED_PURCHASE, { currency: 'EUR' }).edited).toMatchObject({
    billedMinor: undefined,
    fxRate: undefined,
  });
});

test('converts the received amount again for a wallet in another currency', () => {
  const transfer = {
    type: 'transfer',
    amountMinor: 60_000,
    counterpartWalletId: 'cash',
    counterpartAmountMinor: 60_000,
  } as const;

  expect(editTransaction(transfer, { counterpartWalletId: 'dollars' }).edited.counterpartAmountMinor).toBe(1_000);
});

test.each([{ categoryId: 'fuel' }, { kind: 'income' }] as const)('removes the splits after %j', (changes) => {
  expect(editTransaction({ splits: SPLITS }, changes).edited.splits).toBeUndefined();
});

test('turns a withdrawal into spending', () => {
  const { edited } = editTransaction({ type: 'atm', counterpartWalletId: 'cash' }, { kind: 'expense' });

  expect(getMovementKind(edited)).toBe('spending');
});

test('keeps the direction of income that becomes a transfer', () => {
  const { edited } = editTransaction({ type: 'income', direction: 'credit' }, { kind: 'transfer' });

  expect(edited).toMatchObject({ type: 'transfer', direction: 'credit', isOwnTransfer: true });
});

test('rejects a transfer to the same wallet', () => {
  expect(() => editTransaction({}, { kind: 'transfer', counterpartWalletId: 'bank' })).toThrow('must differ');
});
