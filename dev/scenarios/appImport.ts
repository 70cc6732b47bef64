import type { AppDriver } from '../automation/appDriver';
import { chooseStatement } from '../automation/importSteps';
import type { Scenario } from '../automation/scenario';

const IVY_EXPORT = `Date,Title,Category,Account,Amount,Currency,Type,Transfer Amount,Transfer Currency,To Account,Receive Amount,Receive Currency,Description,Due Date,ID
2026-06-01T09:00,June pay,Salary,Banque du Caire,"24,000.00",EGP,INCOME,,,,,,,,1
2026-06-02T11:00,,,Banque du Caire,0,EGP,TRANSFER,"2,000.00",EGP,Cash,"2,000.00",EGP,,,2
2026-06-03T14:00,كشري أبو طارق,Food & Drinks,Cash,95.00,EGP,EXPENSE,,,,,,,,3
2026-06-09T20:00,Left Bank,Food & Drinks,Banque du Caire,640.00,EGP,EXPENSE,,,,,,,,4
2026-07-05T10:00,Vet,Pets,Cash,450.00,EGP,EXPENSE,,,,,,Vaccines,,5
2026-08-18T16:00,Logo design,Freelance,Dollar savings,350.00,USD,INCOME,,,,,,,,6`;

const SPREADSHEET = `Date,Account,Payee,Category,Amount
2026-06-13,Household,Seoudi,Groceries,-820.50
2026-06-14,Household,Nursery,Kids,-3000
2026-06-15,Household,Bakery,Groceries,12..5`;

const MISMATCHED_HISTORY = `Date,Account,Payee,Amount,Balance
2026-06-12,Household,Opening balance,,5000.00
2026-06-13,Household,Seoudi,-820.50,4179.50
2026-06-14,Household,Nursery,-300.00,1179.50
2026-06-15,Household,Bakery,-12.50,1167.00`;

function buildScenario(name: string, steps: (driver: AppDriver) => Promise<void>, content = IVY_EXPORT): Scenario {
  return {
    name,
    route: 'Import',
    runSteps: async (driver) => {
      await chooseStatement(driver, 'Export.csv', content);
      await steps(driver);
    },
  };
}

export const scenarios: Scenario[] = [
  buildScenario('overview', ({ waitForText, t }) => waitForText(t('appImport.overview'))),
  buildScenario('transactions', ({ pressText, t }) => pressText(t('statementImport.preview.newRows', { count: 6 }))),
  buildScenario('walletChoice', ({ pressText }) => pressText('Banque du Caire')),
  buildScenario('added', async ({ pressText, waitForText, t }) => {
    await pressText(t('appImport.add', { count: 6 }));
    await waitForText(t('appImport.added', { count: 6 }));
  }),
  buildScenario(
    'spreadsheet',
    async ({ pressText, waitForText, t }) => {
      await pressText(t('appImport.wholeHistory.title'));
      await waitForText(t('appImport.overview'));
    },
    SPREADSHEET,
  ),
  buildScenario(
    'doubtful',
    async ({ pressText, t }) => {
      await pressText(t('appImport.wholeHistory.title'));
      await pressText(t('statementImport.preview.show'));
    },
    MISMATCHED_HISTORY,
  ),
];
