import { buildTestTransaction, buildTestWallet, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';

import type { Scenario } from '../automation/scenario';

const merchant = 'The International Furniture and Appliances Company';
const purchase = { merchant, amountMinor: 1_234_567_89, categoryId: 'shopping' };
const records = {
  entitlements: [TEST_PRO_ENTITLEMENT],
  wallets: [buildTestWallet()],
  transactions: [
    buildTestTransaction({ ...purchase, localDate: '2027-01-10' }),
    buildTestTransaction({ ...purchase, type: 'income', direction: 'credit', categoryId: 'otherIncome' }),
  ],
};

export const scenarios: Scenario[] = [
  { name: 'pro', route: 'Insights', height: 2900 },
  { name: 'halfYear', route: 'Insights', runSteps: ({ pressText, t }) => pressText(t('insights.periods.halfYear')) },
  { name: 'free', account: 'free', route: 'Insights', height: 1800 },
  { name: 'doubleCharge', route: 'Insights', runSteps: ({ pressText }) => pressText(/twice|مرتين/) },
  { name: 'shortHistory', account: 'empty', route: 'Insights', records },
  { name: 'firstUse', account: 'empty', route: 'Insights' },
  { name: 'merchants', route: ['Merchants', { period: 'quarter' }] },
  { name: 'merchantsLocked', account: 'free', route: ['Merchants', { period: 'quarter' }] },
  { name: 'coach', route: 'Coach' },
  { name: 'coachLocked', account: 'free', route: 'Coach' },
];
