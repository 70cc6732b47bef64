import { calculateTotals, getWalletBalance } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import { importTestExport } from '@safi/core/testing';

import { readCsv } from '../statementFiles/reading/readCsv';
import { findExportTable, readAppExport } from './readAppExport';

const listRecords = (data: AccountData) => data.transactions.flatMap(({ records }) => records);
const getBalances = (data: AccountData) =>
  Object.fromEntries(
    data.wallets.map((wallet) => [`${wallet.name} ${wallet.currency}`, getWalletBalance(data, wallet)]),
  );

const IVY_HEADER =
  'Date,Title,Category,Account,Amount,Currency,Type,Transfer Amount,Transfer Currency,To Account,Receive Amount,Receive Currency,Description,Due Date,ID';
const WALLET_HEADER =
  'account;category;currency;amount;ref_currency_amount;type;payment_type;note;date;transfer;payee;labels';
const CASHEW_HEADER = 'account,amount,currency,title,note,date,income,type,category name,subcategory name';
const MONEFY_HEADER = 'date,account,category,amount,currency,converted amount,currency,description';
const MONEY_MANAGER_HEADER =
  'Period,Accounts,Category,Subcategory,Note,EGP,Income/Expense,Description,Amount,Currency,Accounts';
const YNAB_HEADER =
  'Account,Flag,Date,Payee,Category Group/Category,Category Group,Category,Memo,Outflow,Inflow,Cleared';

/** Each has a salary of 4,000 into Bank, a transfer of 300 to Pocket, and 45.50 of groceries from Pocket. */
const EXPORTS = {
  Wallet: `${WALLET_HEADER}
Bank;Wage, invoices;EGP;4000;4000;Income;Transfer;;2026-03-13T08:00:00.000Z;false;;
Bank;Transfer, withdraw;EGP;300;300;Expense;Cash;;2026-03-14T08:00:00.000Z;true;;
Pocket;Transfer, withdraw;EGP;300;300;Income;Cash;;2026-03-14T08:00:00.000Z;true;;
Pocket;Groceries;EGP;45.5;45.5;Expense;Cash;;2026-03-15T08:00:00.000Z;false;Abu Ali;`,
  Cashew: `${CASHEW_HEADER}
Bank,4000.0,EGP,,,2026-03-13 08:00:00.000,true,null,Salary,
Bank,-300.0,EGP,,,2026-03-14 08:00:30.000,false,null,Balance Correction,
Pocket,299.99999999999994,EGP,,,2026-03-14 08:00:31.000,true,null,Balance Correction,
Pocket,-45.5,EGP,Abu Ali,,2026-03-15 08:00:00.000,false,null,Groceries,`,
  Ivy: `${IVY_HEADER}
2026-03-13T08:00:00.000,,Salary,Bank,"4,000.00",EGP,INCOME,,,,,,,,1
2026-03-14T08:00:00.000,,,Bank,0,EGP,TRANSFER,300.00,EGP,Pocket,300.00,EGP,,,2
2026-03-15T08:00:00.000,Abu Ali,Groceries,Pocket,45.50,EGP,EXPENSE,,,,,,,,3
,Planned rent,,Bank,900.00,EGP,EXPENSE,,,,,,,2026-04-01T08:00:00.000,4`,
  Monefy: `${MONEFY_HEADER}
13/03/2026,Bank,Salary,"4,000",EGP,"4,000",EGP,
14/03/2026,Bank,To 'Pocket',-300,EGP,-300,EGP,
14/03/2026,Pocket,From 'Bank',300,EGP,300,EGP,
15/03/2026,Pocket,Groceries,-45.5,EGP,-45.5,EGP,Abu Ali`,
  'Money Manager': `${MONEY_MANAGER_HEADER}
03/13/2026 08:00:00,Bank,💰 Salary,,,4000,Income,,4000,EGP,4000
03/14/2026 08:00:00,Bank,Pocket,,,300,Transfer-Out,,300,EGP,300
03/15/2026 08:00:00,Pocket,🍜 Food,Groceries,Abu Ali,45.5,Exp.,,45.5,EGP,45.5`,
  YNAB: `${YNAB_HEADER}
Bank,,03/13/2026,Employer,Inflow: Ready to Assign,Inflow,Ready to Assign,,0.00,4000.00,Cleared
Bank,,03/14/2026,Transfer : Pocket,,,,,300.00,0.00,Cleared
Pocket,,03/14/2026,Transfer : Bank,,,,,0.00,300.00,Cleared
Pocket,,03/15/2026,Abu Ali,Needs: Groceries,Needs,Groceries,,45.50,0.00,Uncleared`,
  QIF: `!Account|NBank|^|!Type:Bank|D3/13'26|T4,000.00|LSalary|^|D3/14'26|T-300.00|L[Pocket]|^
!Account|NPocket|^|!Type:Cash|D3/14'26|T300.00|L[Bank]|^|D3/15'26|T-45.50|PAbu Ali|LFood:Groceries|^`.replaceAll(
    '|',
    '\n',
  ),
  'a spreadsheet': `Date,Account,Payee,Category,Amount,Currency
2026-03-13,Bank,Employer,Salary,4000,EGP
2026-03-14,Bank,,Transfer,-300,EGP
2026-03-14,Pocket,,Transfer,300,EGP
2026-03-15,Pocket,Abu Ali,Groceries,-45.50,EGP`,
};

describe.each(Object.entries(EXPORTS))('%s', (_app, content) => {
  test('counts the transfer as neither spending nor income', async () => {
    const totals = calculateTotals(listRecords(await importTestExport(content)), 'EGP');

    expect(totals).toMatchObject({ spentMinor: 45_50, incomeMinor: 4000_00 });
  });

  test('makes one transfer between two new wallets', async () => {
    const data = await importTestExport(content);
    const [bank, pocket] = data.wallets;

    expect(listRecords(data).filter(({ type }) => type === 'transfer')).toMatchObject([
      { walletId: bank?.id, counterpartWalletId: pocket?.id, direction: 'debit', counterpartAmountMinor: 300_00 },
    ]);
  });

  test('keeps the title and the category', async () => {
    expect(listRecords(await importTestExport(content))[0]).toMatchObject({
      localDate: '2026-03-15',
      merchant: 'Abu Ali',
      categoryId: 'groceries',
    });
  });
});

test.each([
  {
    name: 'the rate of a foreign account',
    content: `${WALLET_HEADER}\nBank;Taxi;EGP;70;70;Expense;;;2026-03-13;false\nAbroad;Wage;USD;700;35000;Income;;;2026-03-14;false`,
    expected: { amountMinor: 700_00, currency: 'USD', fxRate: '50' },
  },
  {
    name: 'a UTC time in the time zone of the ledger',
    content: `${WALLET_HEADER}\nBank;Taxi;EGP;-70;-70;Expenses;;;2026-03-13T23:30:00.000Z;false`,
    expected: { localDate: '2026-03-14', direction: 'debit' },
  },
  {
    name: 'both amounts of an exchange',
    content: `${IVY_HEADER}\n2026-03-14T08:00,,,Abroad,0,USD,TRANSFER,10.00,USD,Bank,505.00,EGP,,,1`,
    expected: { amountMinor: 10_00, currency: 'USD', counterpartAmountMinor: 505_00, counterpartCurrency: 'EGP' },
  },
  {
    name: 'a note',
    content: `${CASHEW_HEADER}\nBank,-5,EGP,Train,Cairo → Tanta,2026-03-15,false,null,Transport,`,
    expected: { type: 'expense', note: 'Cairo → Tanta' },
  },
  {
    name: 'a balance correction as neutral',
    content: `${CASHEW_HEADER}\nBank,800,EGP,,,2026-03-15,true,null,Balance Correction,`,
    expected: { isOwnTransfer: true },
  },
  {
    name: 'a foreign purchase with its billed amount',
    content: `${EXPORTS['Money Manager']}\n03/16/2026,Bank,Other,,Domain,600,Exp.,,12,USD,600`,
    expected: { amountMinor: 12_00, currency: 'USD', billedMinor: 600_00, billedCurrency: 'EGP' },
  },
  {
    name: 'a negative expense as a refund',
    content: `${MONEY_MANAGER_HEADER}\n03/16/2026,Bank,Apparel,,,-80,Exp.,,-80,EGP,-80`,
    expected: { direction: 'credit', isRefund: true, categoryId: 'shopping' },
  },
  {
    name: 'an inflow to a spending category as a refund',
    content: `${YNAB_HEADER}\nBank,,03/15/2026,Lidl,Needs: Groceries,Needs,Groceries,,$0.00,$4.00,Cleared`,
    expected: { currency: 'USD', isRefund: true, categoryId: 'groceries' },
  },
  {
    name: 'money in under a spending category of a spreadsheet as a refund',
    content: 'Date,Payee,Category,Amount\n2026-03-14,Lidl,Groceries,-30\n2026-03-15,Lidl,Groceries,4',
    expected: { isRefund: true, categoryId: 'groceries' },
  },
  {
    name: 'a transfer to another person as spending',
    content: 'Date,Payee,Category,Amount\n2026-03-14,Omar,Transfer,-300',
    expected: { type: 'expense', merchant: 'Omar' },
  },
])('reads $name', async ({ content, expected }) => {
  expect(listRecords(await importTestExport(content))[0]).toMatchObject(expected);
});

test('counts a transfer once when Money Manager lists both sides', async () => {
  const content = `${EXPORTS['Money Manager']}\n03/14/2026 08:00:00,Pocket,Bank,,,300,Transfer-In,,300,EGP,300`;

  expect(listRecords(await importTestExport(content))).toHaveLength(3);
});

test('leaves out an unsigned row of an unknown type', async () => {
  const content = `${EXPORTS['Money Manager']}\n03/16/2026,Bank,Other,,,9,Gasto,,9,EGP,9`;

  expect(listRecords(await importTestExport(content))).toHaveLength(3);
});

test('starts a wallet at its initial balance', async () => {
  const data = await importTestExport(`${EXPORTS.Monefy}\n01/03/2026,Bank,Initial balance 'Bank',100,EGP,100,EGP,`);

  expect(getBalances(data)).toEqual({ 'Bank EGP': 3800_00, 'Pocket EGP': 254_50 });
});

test('leaves the balance unknown where the export omits starting balances', async () => {
  const { wallets } = await importTestExport(EXPORTS.Wallet);

  expect(wallets[0]?.openingBalanceMinor).toBeUndefined();
});

test.each([
  { reason: 'unreadableAmount', line: '2026-03-16T08:00,,,Bank,0,EGP,TRANSFER,,EGP,Pocket,300.00,EGP,,,5' },
  { reason: 'unknownCurrency', line: '2026-03-16T08:00,,,Coins,0.01,BTC,INCOME,,,,,,,,5' },
])('reports a row with $reason', async ({ reason, line }) => {
  const table = findExportTable([await readCsv(`${EXPORTS.Ivy}\n${line}`)]);

  const { skippedRows } = await readAppExport(
    table,
    { ledgerCurrency: 'EGP', timeZone: 'UTC', today: '2027-01-15' },
    {},
  );

  expect(skippedRows.at(-1)?.reason).toBe(reason);
});
