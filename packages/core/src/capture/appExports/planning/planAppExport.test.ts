import { getWalletBalance, type MemoryAccount } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import {
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  importTestExport,
  TEST_NOW,
} from '@safi/core/testing';

import { listAppImports } from '../listAppImports';
import { planUndoAppExport } from '../planUndoAppExport';
import { NEW_RECORD } from './choices';

const EXPORT = `date,account,category,amount,currency,converted amount,currency,description
13/03/2026,Bank,Salary,4000,EGP,4000,EGP,
14/03/2026,Bank,To 'Cash',-300,EGP,-300,EGP,
14/03/2026,Cash,From 'Bank',300,EGP,300,EGP,
15/03/2026,Cash,Pets,-45,EGP,-45,EGP,Cat litter
16/03/2026,Bank,Eating out,-100,EGP,-100,EGP,Zooba`;

const listRecords = (data: AccountData) => data.transactions.flatMap(({ records }) => records);
const getBalances = (data: AccountData) =>
  Object.fromEntries(
    data.wallets.map((wallet) => [`${wallet.name} ${wallet.currency}`, getWalletBalance(data, wallet)]),
  );

function createAccountWith(transaction: Parameters<typeof buildTestTransaction>[0]) {
  return createTestAccount({
    wallets: [buildTestWallet({ openingBalanceMinor: 1 })],
    transactions: [buildTestTransaction(transaction)],
  });
}

function undoImport(account: MemoryAccount) {
  const [pastImport] = listAppImports(account.getData());
  account.commitChanges(planUndoAppExport(account.getData(), pastImport?.importId ?? ''), TEST_NOW);
  return account.getData();
}

test('sends no row to Review', async () => {
  expect((await importTestExport(EXPORT)).captures).toEqual([]);
});

test('creates only the category that has no equivalent', async () => {
  expect((await importTestExport(EXPORT)).categories).toMatchObject([{ name: 'Pets', kind: 'expense' }]);
});

test('follows the choices of categories', async () => {
  const categoryIds = { 'expense pet': 'other', 'expense eatingout': NEW_RECORD };

  expect((await importTestExport(EXPORT, undefined, { categoryIds })).categories).toMatchObject([
    { name: 'Eating out' },
  ]);
});

test('follows the choice of a wallet', async () => {
  const account = createTestAccount({ wallets: [buildTestWallet({ name: 'CIB' })] });

  const data = await importTestExport(EXPORT, account, { walletIds: { 'EGP Bank': 'bank' } });

  expect(getBalances(data)).toEqual({ 'CIB EGP': 3600_00, 'Cash EGP': 255_00 });
});

test.each([
  { openingBalanceMinor: 0, expected: 255_00 },
  { openingBalanceMinor: 70_00, expected: 70_00 },
])(
  'gives cash that was set up with $openingBalanceMinor the balance $expected',
  async ({ openingBalanceMinor, expected }) => {
    const cash = buildTestWallet({ name: 'نقدي', type: 'cash', openingBalanceMinor, openingBalanceAt: TEST_NOW });

    const data = await importTestExport(EXPORT, createTestAccount({ wallets: [cash] }));

    expect(getWalletBalance(data, cash)).toBe(expected);
  },
);

test.each([
  { name: 'the same file', content: EXPORT, expected: 4 },
  {
    name: 'a later export with an equal row',
    content: `${EXPORT}\n17/03/2026,Bank,Eating out,-100,EGP,-100,EGP,Zooba`,
    expected: 5,
  },
])('adds only the new rows of $name', async ({ content, expected }) => {
  const account = createTestAccount();
  await importTestExport(EXPORT, account);

  expect(listRecords(await importTestExport(content, account))).toHaveLength(expected);
});

test.each([
  { merchant: 'Zooba Zamalek', expected: 4 },
  { merchant: 'Vodafone', expected: 5 },
])('has $expected transactions after a text from $merchant two days later', async ({ merchant, expected }) => {
  const account = createAccountWith({ localDate: '2026-03-18', merchant, source: 'sms', captureId: 'text' });

  expect(listRecords(await importTestExport(EXPORT, account))).toHaveLength(expected);
});

test('adds the other side of a transfer of which the ledger has one side', async () => {
  const account = createAccountWith({
    localDate: '2026-03-14',
    type: 'transfer',
    amountMinor: 300_00,
    isOwnTransfer: true,
  });

  expect(getBalances(await importTestExport(EXPORT, account))).toEqual({ 'Bank EGP': 3600_01, 'Cash EGP': 255_00 });
});

describe('undo', () => {
  let account: MemoryAccount;

  beforeEach(async () => {
    account = createTestAccount();
    await importTestExport(EXPORT, account);
  });

  test('removes the transactions, wallets and categories', () => {
    expect(undoImport(account)).toMatchObject({ transactions: [{ records: [] }], wallets: [], categories: [] });
  });

  test('keeps a wallet that a later entry uses', () => {
    const record = buildTestTransaction({ walletId: account.getData().wallets[1]?.id });
    account.commitChanges([{ collection: 'transactions', record }], TEST_NOW);

    expect(undoImport(account).wallets).toMatchObject([{ name: 'Cash' }]);
  });

  test('lets the file be imported again', async () => {
    undoImport(account);

    expect(getBalances(await importTestExport(EXPORT, account))).toEqual({ 'Bank EGP': 3600_00, 'Cash EGP': 255_00 });
  });
});
