import { readFileSync } from 'node:fs';

import type { AppDriver } from '../automation/appDriver';
import { chooseStatement } from '../automation/importSteps';
import type { Scenario } from '../automation/scenario';

const STATEMENT = `Date,Description,Debit,Credit,Balance
01/01/2027,Opening balance,,,"48,000.00"
03/01/2027,GOURMET EGYPT ZAMALEK,"1,284.35",,"46,715.65"
05/01/2027,CERTIFICATE INTEREST,,"2,125.00","48,840.65"
07/01/2027,صيدلية العزبي,318.25,,"48,522.40"
09/01/2027,STATEMENT FEE,75.10,,"48,447.30"
13/01/2027,DIWAN BOOKSTORE,642.00,,"47,805.30"
15/01/2027,UBER,140.00,,"47,665.30"
,Total,"2,459.70","2,125.00",`;

const STATEMENT_WITH_INVALID_ROWS = `Date,Description,Amount,Currency,Balance
2026-11-03,INTERNATIONAL SCHOOL OF NEW CAIRO TUITION SECOND TERM,-1284350.35,EGP,4715.65
2026-11-05,SPOTIFY,-9.99,USD,
2026-11-07,BAKERY,12..5,EGP,4703.15
2026-11-09,SALE OF APARTMENT,12500000.00,EGP,12504000.00`;

const MULTI_MONTH_STATEMENT = [
  'Date,Description,Amount',
  ...['2026-09', '2026-10', '2026-11', '2026-12'].flatMap((month) => [
    `${month}-20,ZAMALEK ROWING CLUB,-950.00`,
    `${month}-22,CERTIFICATE INTEREST,2125.00`,
  ]),
].join('\n');

const ENCRYPTED_PDF = readFileSync('packages/core/src/capture/statementFiles/fixtures/encrypted.pdf');

function buildScenario(
  name: string,
  content: string | Uint8Array,
  steps?: (driver: AppDriver) => Promise<void>,
): Scenario {
  return {
    name,
    route: 'Import',
    runSteps: async (driver, { data }) => {
      await chooseStatement(driver, `CIB statement January.${typeof content === 'string' ? 'csv' : 'pdf'}`, content);
      await driver.pressText(data.wallets.find(({ type }) => type === 'bank')?.name ?? '');
      await steps?.(driver);
    },
  };
}

function waitForPreview({ waitForText, t }: AppDriver): Promise<void> {
  return waitForText(t('statementImport.preview.title'));
}

export const scenarios: Scenario[] = [
  { name: 'start', route: 'Import' },
  {
    name: 'wallet',
    route: 'Import',
    runSteps: (driver) => chooseStatement(driver, 'CIB statement January.csv', STATEMENT),
  },
  {
    name: 'progress',
    route: 'Import',
    runSteps: (driver) => chooseStatement(driver, 'CIB statement January.csv', STATEMENT),
    prepareFakes: () => {
      window.safi.services.files.readBytes = () => new Promise(() => {});
    },
  },
  buildScenario('preview', STATEMENT, waitForPreview),
  buildScenario('multiMonthPreview', MULTI_MONTH_STATEMENT, waitForPreview),
  buildScenario('summary', MULTI_MONTH_STATEMENT, async ({ pressText, waitForText, t }) => {
    await pressText(t('common.actions.continue'));
    await waitForText(t('moneySetup.title'));
  }),
  buildScenario('mapping', STATEMENT, ({ pressText, t }) => pressText(t('statementImport.mapping.title'))),
  {
    ...buildScenario('warnings', STATEMENT_WITH_INVALID_ROWS, ({ pressText, t }) =>
      pressText(t('statementImport.preview.show')),
    ),
    height: 1100,
  },
  buildScenario('dateQuestion', 'Date,Description,Amount\n03/04/2026,BAKERY,-12.50'),
  buildScenario('signQuestion', 'Date,Description,Amount\n14/04/2026,DIWAN BOOKSTORE,642.00'),
  buildScenario('columnsQuestion', '14/04/2026,DIWAN BOOKSTORE,-642.00,12.00,A1'),
  buildScenario('password', ENCRYPTED_PDF, async ({ fillField, pressText, waitForText, t }) => {
    await fillField(t('statementImport.password.label'), '0000');
    await pressText(t('statementImport.password.submit'));
    await waitForText(t('statementImport.password.incorrect'));
  }),
  buildScenario('doubtful', STATEMENT.replace('318.25', '381.25'), waitForPreview),
  buildScenario('unsupported', ':20:JANUARY\n:25:10004417'),
  buildScenario('refusal', 'Dear customer'),
  buildScenario('history', STATEMENT_WITH_INVALID_ROWS, async ({ pressText, waitForText, t }) => {
    await pressText(t('statementImport.preview.send', { count: 2 }));
    await waitForText(t('inbox.title'));
    await pressText(t('common.actions.back'));
    await waitForText(t('statementImport.history.title'));
  }),
];
