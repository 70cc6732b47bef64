import type { Transaction } from '@safi/core/records';
import {
  buildTestData,
  buildTestGoal,
  buildTestPlanEntry,
  buildTestTransaction,
  buildTestWallet,
  TEST_NOW,
  TEST_TIME_ZONE,
} from '@safi/core/testing';
import { getEntryChanges, toTransactionEntry, type EntrySubject } from '@safi/core/transactions';

import { getBlankFormValues, toFormValues, UNTRACKED_WALLET_ID, type TransactionFormValues } from './formValues';
import { createTransactionSchema } from './transactionSchema';

const data = buildTestData({ wallets: [buildTestWallet(), buildTestWallet({ id: 'dinars', currency: 'KWD' })] });

function parseValues(overrides: Partial<TransactionFormValues>) {
  const values = { ...getBlankFormValues(data, TEST_NOW), amount: '100', ...overrides };
  return createTransactionSchema(data, values).safeParse(values);
}

test.each<[Partial<TransactionFormValues>, string]>([
  [{ amount: '0' }, 'amount'],
  [{ amount: '1.255' }, 'amount'],
  [{ fee: '-5' }, 'fee'],
  [{ walletId: '' }, 'walletId'],
  [{ kind: 'transfer' }, 'counterpartWalletId'],
  [{ kind: 'transfer', counterpartWalletId: 'bank' }, 'counterpartWalletId'],
  [{ currency: 'USD', billedAmount: 'abc' }, 'billedAmount'],
])('rejects %j at %s', (overrides, expectedField) => {
  expect(parseValues(overrides).error?.issues.map(({ path }) => path)).toEqual([[expectedField]]);
});

test('reads each amount in the currency of its field', () => {
  const result = parseValues({ kind: 'transfer', counterpartWalletId: 'dinars', counterpartAmount: '٠٫٦١٥', fee: '2' });

  expect(result.data).toMatchObject({ amountMinor: 10_000, counterpartAmountMinor: 615, feeMinor: 200 });
});

test('ignores the transfer fields of an expense', () => {
  const result = parseValues({ counterpartWalletId: 'dinars', counterpartAmount: 'abc' });

  expect(result.data).toMatchObject({ counterpartWalletId: undefined, counterpartAmountMinor: undefined });
});

test('accepts a transfer to an account that has no wallet', () => {
  const result = parseValues({ kind: 'transfer', counterpartWalletId: UNTRACKED_WALLET_ID });

  expect(result.data).toMatchObject({ kind: 'transfer', counterpartWalletId: undefined });
});

test.each<Partial<Transaction>>([
  { walletId: 'dinars', currency: 'KWD', amountMinor: 1_250, feeMinor: 5 },
  { currency: 'JPY', billedCurrency: 'EGP', billedMinor: 331_050, merchant: 'Lawson', note: 'Tokyo' },
  { type: 'transfer', counterpartWalletId: 'dinars', counterpartAmountMinor: 615 },
  { type: 'topup', direction: 'credit' },
])('submits no change for the untouched form of %j', (overrides) => {
  const transaction = buildTestTransaction(overrides);

  const entry = parseValues(toFormValues(data, transaction)).data!;

  expect(getEntryChanges(toTransactionEntry(transaction, TEST_TIME_ZONE), entry)).toStrictEqual({});
});

describe('amounts that linked records limit', () => {
  const purchase = buildTestTransaction({ id: 'purchase', amountMinor: 500_00 });
  const refund = buildTestTransaction({ direction: 'credit', isRefund: true, refundOfId: 'purchase' });
  const withdrawal = buildTestTransaction({ link: { kind: 'goal', id: 'goal', isWithdrawal: true } });
  const linkedData = buildTestData({
    wallets: [buildTestWallet(), buildTestWallet({ id: 'savings' })],
    transactions: [purchase, refund, withdrawal],
    goals: [buildTestGoal()],
    planEntries: [buildTestPlanEntry({ planId: 'goal', amountMinor: 300_00 })],
  });
  const transfer = { kind: 'transfer', walletId: 'bank', counterpartWalletId: 'savings' } as const;

  function listErrors(overrides: Partial<TransactionFormValues>, subject: EntrySubject) {
    const values = { ...getBlankFormValues(linkedData, TEST_NOW), amount: '100', ...overrides };
    return createTransactionSchema(linkedData, values, subject).safeParse(values).error?.issues ?? [];
  }

  test.each<[Partial<TransactionFormValues>, string, EntrySubject]>([
    [{ kind: 'refund', amount: '5000' }, 'abovePurchase', { refundOfId: 'purchase' }],
    [{ kind: 'refund', amount: '401' }, 'abovePurchase', { refundOfId: 'purchase' }],
    [{ kind: 'refund', amount: '501' }, 'abovePurchase', refund],
    [{ amount: '99' }, 'belowRefunds', purchase],
    [{ ...transfer, amount: '301' }, 'aboveSavings', withdrawal],
    [{ ...transfer, counterpartAmount: '1000' }, 'aboveSent', {}],
    [{ ...transfer, transferDirection: 'credit', counterpartAmount: '10' }, 'aboveSent', {}],
  ])('rejects %j as %s', (overrides, expectedError, subject) => {
    expect(listErrors(overrides, subject)).toMatchObject([{ message: expect.stringContaining(expectedError) }]);
  });

  test.each<[Partial<TransactionFormValues>, EntrySubject]>([
    [{ kind: 'refund', amount: '400' }, { refundOfId: 'purchase' }],
    [{ kind: 'refund', amount: '500' }, refund],
    [{ ...transfer, amount: '300' }, withdrawal],
    [{ ...transfer, counterpartAmount: '95' }, {}],
  ])('accepts %j', (overrides, subject) => {
    expect(listErrors(overrides, subject)).toEqual([]);
  });
});
