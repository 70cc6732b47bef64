import { buildTestBudget, buildTestTransaction, buildTestWallet, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';

import type { Scenario } from '../automation/scenario';

const openShortcuts: Scenario['runSteps'] = ({ pressText, t }) => pressText(t('widgets.tabs.shortcuts'));
const entitlements = [TEST_PRO_ENTITLEMENT];

export const scenarios: Scenario[] = [
  { name: 'pro', route: 'Widgets', height: 1560 },
  { name: 'free-android', route: 'Widgets', account: 'free', platform: 'android', height: 1400 },
  { name: 'empty', route: 'Widgets', account: 'empty', records: { entitlements } },
  {
    name: 'large-amounts',
    route: 'Widgets',
    account: 'empty',
    platform: 'android',
    records: {
      entitlements,
      wallets: [buildTestWallet()],
      budgets: [buildTestBudget({ monthlyLimitMinor: 900_000_000_00 }), buildTestBudget({ categoryId: 'food' })],
      transactions: [buildTestTransaction({ amountMinor: 12_345_678_90 })],
    },
  },
  { name: 'shortcuts-ios', route: 'Widgets', height: 1300, runSteps: openShortcuts },
  { name: 'shortcuts-android', route: 'Widgets', platform: 'android', runSteps: openShortcuts },
];
