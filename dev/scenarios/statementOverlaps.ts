import { planAcceptAll, planImportRows } from '@safi/core/capture';
import { previewChanges } from '@safi/core/records';
import { buildTestRows, buildTestWallet, type TestRecords } from '@safi/core/testing';

import { chooseStatement } from '../automation/importSteps';
import type { Scenario, ScenarioContext } from '../automation/scenario';

/** Two equal rows on one date, and a second file whose rows may repeat the first. */
function importTwoFiles({ data: emptyData, now }: ScenarioContext): TestRecords {
  const wallet = buildTestWallet({ name: 'CIB', ledgerId: emptyData.ledger.id });
  let data = previewChanges(emptyData, [{ collection: 'wallets', record: wallet }], now);
  for (const rows of [
    buildTestRows('2027-01-04 -780 HYPER NASR', '2027-01-09 -215 TALABAT', '2027-01-09 -215 TALABAT'),
    buildTestRows('2027-01-04 -780 NILE FOODS', '2027-01-09 -215 DELTA CATERING'),
  ]) {
    data = previewChanges(data, planImportRows(data, wallet.id, rows, now).changes, now);
    data = previewChanges(data, planAcceptAll(data, now), now);
  }
  return {
    wallets: [wallet],
    captures: data.captures.flatMap(({ records }) => records),
    transactions: data.transactions.flatMap(({ records }) => records),
  };
}

export const scenarios: Scenario[] = [
  { name: 'question', account: 'empty', records: importTwoFiles, route: 'ReviewInbox' },
  { name: 'flag', account: 'empty', records: importTwoFiles, route: 'Insights' },
  {
    name: 'nothingNew',
    account: 'empty',
    records: importTwoFiles,
    route: 'Import',
    runSteps: async (driver) => {
      await chooseStatement(driver, 'January.csv', 'Date,Description,Debit,Credit\n2027-01-04,HYPER NASR,780.00,');
      await driver.pressText('CIB');
      await driver.waitForText(driver.t('statementImport.preview.save'));
    },
  },
];
