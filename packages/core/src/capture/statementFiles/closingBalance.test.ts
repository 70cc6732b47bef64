import { planAcceptAll, planImportRows, type ImportRow } from '@safi/core/capture';
import { getWalletBalance } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import { buildTestRows, buildTestWallet, createTestAccount, TEST_NOW } from '@safi/core/testing';

import { planUndoImport } from '../statementRows/planUndoImport';
import { planPreviewedImport, previewImport } from './previewImport';
import { readStatementFile } from './reading/readStatementFile';
import { findTable } from './table/findTable';

const HEADER = 'Date,Description,Debit,Credit,Balance';
const ROWS = ['2027-01-03,Bakery,40.00,,960.00', '2027-01-05,Pharmacy,60.00,,900.00', '2027-01-09,Fuel,150.00,,750.00'];
const CARD_ROWS = ['2027-01-03,Bakery,40.00,,540.00', '2027-01-05,Pharmacy,60.00,,600.00'];

async function importRows(rows: string[], type: Wallet['type'] = 'bank', earlierRows: ImportRow[] = []) {
  const account = createTestAccount({ wallets: [buildTestWallet({ type, openingBalanceMinor: undefined })] });
  account.commitChanges(planImportRows(account.getData(), 'bank', earlierRows, TEST_NOW).changes, TEST_NOW);
  account.commitChanges(planAcceptAll(account.getData(), TEST_NOW), TEST_NOW);
  const data = account.getData();
  const wallet = data.wallets[0]!;
  const table = findTable(await readStatementFile(new TextEncoder().encode([HEADER, ...rows].join('\n')), {}));
  const preview = await previewImport(table, { data, wallet, now: TEST_NOW }, {});
  account.commitChanges(planPreviewedImport(data, preview, TEST_NOW), TEST_NOW);
  return { ...account, importId: preview.plan.importId, getBalance: () => getWalletBalance(account.getData(), wallet) };
}

test.each<[string, number | undefined, string[], Wallet['type']]>([
  ['oldest first', 750_00, ROWS, 'bank'],
  ['newest first', 750_00, ROWS.toReversed(), 'bank'],
  ["that prints a card's debt as positive", -600_00, CARD_ROWS, 'card'],
  ["that prints a credit card's available credit", undefined, ROWS, 'card'],
  ['that disagrees with its balances', undefined, [...ROWS, '2027-01-10,Taxi,10.00,,700.00'], 'bank'],
])('a statement %s gives the balance %s', async (_description, expectedMinor, rows, type) => {
  expect((await importRows(rows, type)).getBalance()).toBe(expectedMinor);
});

test('the balance has a row once that an earlier file dates after the closing day', async () => {
  const postedRows = buildTestRows('2027-01-04 -40 Bakery', '2027-01-06 -60 Pharmacy', '2027-01-11 -150 Fuel');

  expect((await importRows(ROWS, 'bank', postedRows)).getBalance()).toBe(750_00);
});

test('undoing the import takes its balance back', async () => {
  const { commitChanges, getData, importId, getBalance } = await importRows(ROWS);

  commitChanges(planUndoImport(getData(), importId, TEST_NOW), TEST_NOW);

  expect(getBalance()).toBeUndefined();
});
