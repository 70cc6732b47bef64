import { buildTestBudget, buildTestInstallmentPlan, buildTestTransaction, buildTestWallet } from '@safi/core/testing';

import type { Scenario } from '../automation/scenario';
import { buildOverQuotaRecords } from '../fixtures/budgetRecords';

const grantNotifications = (): void => window.safi.services.push.setPermission('granted');
const wallets = [buildTestWallet({ name: 'CIB', openingBalanceMinor: 12_000_00 })];
const budgets = [buildTestBudget({ monthlyLimitMinor: 9_000_00 })];

export const scenarios: Scenario[] = [
  { name: 'filled', prepareFakes: grantNotifications },
  { name: 'full', height: 1750 },
  { name: 'breakdown', runSteps: ({ pressText, t }) => pressText(t('budgets.safeToSpend')) },
  {
    name: 'overQuota',
    account: 'empty',
    prepareFakes: grantNotifications,
    records: ({ data }) => ({ ...buildOverQuotaRecords(data.profile), budgets }),
  },
  { name: 'firstUse', account: 'empty', records: { wallets }, height: 1100 },
  {
    name: 'exhausted',
    account: 'empty',
    prepareFakes: () => window.safi.services.push.setPermission('denied'),
    records: {
      wallets,
      budgets,
      transactions: [
        buildTestTransaction({ amountMinor: 640_00 }),
        buildTestTransaction({ amountMinor: 649_00, categoryId: 'bills', link: { kind: 'rule', id: 'internet' } }),
        buildTestTransaction({ amountMinor: 1_200_00, categoryId: 'travel', isExcludedFromBudget: true }),
        buildTestTransaction({ amountMinor: 12_00, currency: 'USD', billedCurrency: 'EGP' }),
      ],
    },
  },
  {
    name: 'largeAmounts',
    account: 'empty',
    records: ({ data }) => ({
      users: [{ ...data.profile, displayName: 'Abdel Rahman El-Sharkawy' }],
      activeDays: [{ id: '2027-01-15' }],
      wallets,
      budgets: [buildTestBudget({ monthlyLimitMinor: 950_000_000_00 })],
      transactions: [buildTestTransaction({ amountMinor: 12_345_678_90 })],
    }),
  },
  {
    name: 'overdueOffline',
    account: 'empty',
    height: 1200,
    records: {
      wallets,
      budgets,
      installmentPlans: [buildTestInstallmentPlan({ startDate: '2026-12-18', principalMinor: 12_000_00 })],
      transactions: [buildTestTransaction({ type: 'income', direction: 'credit', isRefund: true })],
    },
    runSteps: ({ page }) => page.evaluate(() => window.safi.services.connectivity.setOnline(false)),
  },
  { name: 'allTools', route: 'AllTools' },
  { name: 'pinnedTools', route: 'PinnedTools', height: 1000 },
  { name: 'bills', route: 'Bills' },
  { name: 'noBills', account: 'empty', route: 'Bills' },
];
