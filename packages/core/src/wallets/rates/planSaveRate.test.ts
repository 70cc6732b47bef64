import { getRangeTotals, getWalletBalance } from '@safi/core/ledger';
import { planUndoChanges } from '@safi/core/records';
import {
  buildTestData,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
  type TestRecords,
} from '@safi/core/testing';

import { listMissingRates } from './missingRates';
import { planSaveRate } from './planSaveRate';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const dollarRate = { asset: 'USD', currency: 'EGP', price: '50', date: '2027-01-15' };
const bank = buildTestWallet();
const dollars = buildTestWallet({ id: 'dollars', name: 'Dollars', currency: 'USD' });
const wallets = [bank, dollars];
const dollarExpense = buildTestTransaction({
  walletId: 'dollars',
  currency: 'USD',
  amountMinor: 10_00,
  localDate: '2027-01-03',
});
const transfer = buildTestTransaction({ type: 'transfer', amountMinor: 500_00, counterpartWalletId: 'dollars' });

function saveRate(transactions: TestRecords['transactions'], entry = dollarRate) {
  const account = createTestAccount({ wallets, transactions });
  account.commitChanges(planSaveRate(account.getData(), entry), TEST_NOW);
  return account.getData();
}

test('counts an earlier expense that lacked the rate', () => {
  expect(getRangeTotals(saveRate([dollarExpense]), JANUARY)).toMatchObject({ spentMinor: 500_00, missingRateCount: 0 });
});

test('debits the wallet of a foreign purchase that had no billed amount', () => {
  expect(getWalletBalance(saveRate([{ ...dollarExpense, walletId: 'bank', billedCurrency: 'EGP' }]), bank)).toBe(
    -500_00,
  );
});

test('credits the counterpart of a transfer that had no received amount', () => {
  expect(getWalletBalance(saveRate([transfer]), dollars)).toBe(10_00);
});

test('leaves counted spending unchanged, even for a rate on the same date', () => {
  const data = saveRate([{ ...dollarExpense, fxRate: '48', fxCurrency: 'EGP' }], { ...dollarRate, date: '2027-01-03' });

  expect(getRangeTotals(data, JANUARY).spentMinor).toBe(480_00);
});

test('derives a missing billed amount from the rate that was already counted', () => {
  const data = saveRate([
    { ...dollarExpense, walletId: 'bank', billedCurrency: 'EGP', fxRate: '48', fxCurrency: 'EGP' },
  ]);

  expect(getWalletBalance(data, bank)).toBe(-480_00);
});

test('leaves a transaction in another currency uncounted', () => {
  expect(getRangeTotals(saveRate([dollarExpense], { ...dollarRate, asset: 'EUR' }), JANUARY)).toMatchObject({
    spentMinor: 0,
    missingRateCount: 1,
  });
});

test('does not change the transaction of another member', () => {
  const data = buildTestData({ wallets, transactions: [dollarExpense] });

  expect(planSaveRate({ ...data, profile: { ...data.profile, id: 'user2' } }, dollarRate)).toMatchObject([
    { collection: 'rates' },
  ]);
});

test('refuses a price of zero', () => {
  expect(() => saveRate([], { ...dollarRate, price: '0' })).toThrow(RangeError);
});

test('undo removes the rate and the amounts that it completed', () => {
  const account = createTestAccount({ wallets, transactions: [dollarExpense] });
  const previousData = account.getData();
  const changes = planSaveRate(previousData, dollarRate);

  account.commitChanges([...changes, ...planUndoChanges(previousData, changes)], TEST_NOW);

  expect(account.getData().rates).toEqual([]);
  expect(getRangeTotals(account.getData(), JANUARY).missingRateCount).toBe(1);
});

test('lists both directions of a missing pair as one entry, quoted in the ledger currency', () => {
  const data = buildTestData({
    entitlements: [TEST_PRO_ENTITLEMENT],
    wallets,
    transactions: [transfer, dollarExpense],
  });

  expect(listMissingRates(data, TEST_NOW)).toEqual([
    { asset: 'USD', currency: 'EGP', transactionCount: 2, affectsNetWorth: true },
  ]);
});
