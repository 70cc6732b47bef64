import { buildTransaction, calculateTotals, type TransactionInput } from '@safi/core/ledger';
import {
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  listTransactions,
  TEST_NOW,
} from '@safi/core/testing';

import { planReprice } from './planReprice';
import { planSaveRate } from './planSaveRate';

const PAIR = { asset: 'USD', currency: 'EGP' };
const TYPO_DATE = '2027-01-14';
const POUNDS = buildTestWallet();
const DOLLARS = buildTestWallet({ id: 'dollars', currency: 'USD' });

/** Spends USD 10 at 520, then enters 52 for `date`. */
function getSpentAfterRate(date: string, input: Partial<TransactionInput>) {
  const account = createTestAccount({ wallets: [POUNDS, DOLLARS] });
  account.commitChanges(planSaveRate(account.getData(), { ...PAIR, price: '520', date: TYPO_DATE }), TEST_NOW);
  const expense = buildTestTransaction({ amountMinor: 10_00, currency: 'USD' });
  const record = buildTransaction(account.getData(), { ...expense, wallet: POUNDS, ...input });
  account.commitChanges([{ collection: 'transactions', record }], TEST_NOW);
  const { rates } = account.getData();

  account.commitChanges(planSaveRate(account.getData(), { ...PAIR, price: '52', date }), TEST_NOW);
  account.commitChanges(planReprice(account.getData(), PAIR, rates), TEST_NOW);

  return calculateTotals(listTransactions(account), 'EGP').spentMinor;
}

test.each([POUNDS, DOLLARS])('a corrected rate reprices an entry in a $currency wallet', (wallet) => {
  expect(getSpentAfterRate(TYPO_DATE, { wallet })).toBe(520_00);
});

test('an amount that the bank billed stays', () => {
  expect(getSpentAfterRate(TYPO_DATE, { billedMinor: 535_00 })).toBe(535_00);
});

test('a rate for a new date reprices nothing', () => {
  expect(getSpentAfterRate('2027-01-15', {})).toBe(5_200_00);
});
