import { buildTestBudget, buildTestRule, buildTestTransaction, buildTestWallet } from '@safi/core/testing';

import type { Scenario } from '../automation/scenario';
import { buildWeeklyRecords } from '../fixtures/budgetRecords';

const route: Scenario['route'] = ['Tabs', { screen: 'Budgets' }];

export const scenarios: Scenario[] = [
  { name: 'filled', route },
  { name: 'periods', route, runSteps: ({ pressText }) => pressText(/25 .+ – 24/) },
  {
    name: 'earlierPeriod',
    route,
    runSteps: async ({ pressText, page }) => {
      await pressText(/25 .+ – 24/);
      await page.getByRole('radio').nth(1).click();
    },
  },
  {
    name: 'weekly',
    account: 'empty',
    route,
    records: ({ data }) => buildWeeklyRecords(data.ledger),
    runSteps: ({ page }) => page.getByRole('button', { name: /350/, expanded: false }).first().click(),
  },
  {
    name: 'carryOver',
    account: 'empty',
    route: 'BudgetLimits',
    records: ({ data }) => buildWeeklyRecords(data.ledger),
    runSteps: ({ page }) => page.getByRole('button', { name: /480/ }).first().click(),
  },
  { name: 'firstUse', account: 'empty', route },
  {
    name: 'largeAmounts',
    account: 'empty',
    route,
    records: {
      wallets: [buildTestWallet()],
      budgets: [
        buildTestBudget({ monthlyLimitMinor: 95_000_000_00 }),
        buildTestBudget({ categoryId: 'entertainment', monthlyLimitMinor: 20_000_000_00 }),
      ],
      transactions: [buildTestTransaction({ categoryId: 'entertainment', amountMinor: 123_456_789_50 })],
    },
  },
  {
    name: 'shortForBills',
    account: 'empty',
    route,
    height: 1050,
    records: {
      wallets: [buildTestWallet()],
      budgets: [buildTestBudget({ monthlyLimitMinor: 6_000_00 })],
      recurringRules: [buildTestRule({ startDate: '2027-01-28' })],
      transactions: [
        buildTestTransaction({ amountMinor: 1_840_00 }),
        buildTestTransaction({ amountMinor: 2_500_00, categoryId: 'travel', isExcludedFromBudget: true }),
        buildTestTransaction({ currency: 'USD', billedCurrency: 'EGP' }),
      ],
    },
  },
  { name: 'limits', route: 'BudgetLimits' },
  { name: 'editTarget', route: 'BudgetLimits', runSteps: ({ pressText, t }) => pressText(t('budgets.target')) },
  {
    name: 'invalidTarget',
    account: 'empty',
    route: 'BudgetLimits',
    runSteps: async ({ pressText, t }) => {
      await pressText(t('budgets.setTarget'));
      await pressText(t('common.actions.save'));
    },
  },
];
