import { buildTestBudget, buildTestInstallmentPlan, buildTestTexts, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';

import type { Scenario } from '../automation/scenario';
import {
  AHEAD_RECORDS,
  DINNER_RECORDS,
  SHORTFALL_RECORDS,
  SPLIT_DINNER_RECORDS,
  UNKNOWN_BALANCE_RECORDS,
  UNSCHEDULED_SALARY_RECORDS,
  WITHDRAWAL_RECORDS,
} from '../fixtures/aheadRecords';

const PAYDAY_QUESTIONS = { en: 'Will I make it to payday?', ar: 'هل سيكفيني المال حتى الراتب؟' };
const proRecords = { ...AHEAD_RECORDS, entitlements: [TEST_PRO_ENTITLEMENT] };
const planRecords = {
  ...AHEAD_RECORDS,
  installmentPlans: [buildTestInstallmentPlan({ principalMinor: 36_000_00, feeMinor: 3_600_00 })],
};
const dinnerRoute: Scenario['route'] = ['TransactionDetail', { transactionId: 'dinner' }];
const { captures } = buildTestTexts([
  {
    hour: 0,
    change: 310,
    parsed: { type: 'transfer', last4: '2046', merchant: 'Nadia Fouad' },
    capture: { state: 'pending', rawText: 'You received EGP 310.00 from NADIA FOUAD in your account 2046' },
  },
]);

const states: Scenario[] = [
  { name: 'pro', route: 'Ahead', records: proRecords, height: 980 },
  { name: 'shortfall', route: 'Ahead', records: SHORTFALL_RECORDS, height: 980 },
  { name: 'incomplete', route: 'Ahead', records: { ...UNKNOWN_BALANCE_RECORDS, transactions: [] }, height: 980 },
  { name: 'noIncome', route: 'Ahead', records: UNSCHEDULED_SALARY_RECORDS },
  { name: 'noBalance', route: 'Ahead' },
  { name: 'home', records: { ...SHORTFALL_RECORDS, budgets: [buildTestBudget({ monthlyLimitMinor: 25_000_00 })] } },
  {
    name: 'ask',
    route: 'Ask',
    records: proRecords,
    runSteps: async ({ fillField, pressText, t }, { language }) => {
      await fillField(t('ask.field'), PAYDAY_QUESTIONS[language]);
      await pressText(t('ask.send'));
    },
  },
  { name: 'commitment', route: 'Installments', records: planRecords },
  { name: 'yearlyRate', route: ['InstallmentDetail', { planId: 'phonePlan' }], records: planRecords },
  { name: 'shares', route: dinnerRoute, records: SPLIT_DINNER_RECORDS, height: 1100 },
  {
    name: 'shareQuestion',
    route: 'ReviewInbox',
    records: { ...SPLIT_DINNER_RECORDS, transactions: SPLIT_DINNER_RECORDS.transactions?.slice(0, 1), captures },
  },
  {
    name: 'splitEqually',
    route: dinnerRoute,
    records: SPLIT_DINNER_RECORDS,
    runSteps: ({ pressText, t }) => pressText(t('common.actions.edit')),
  },
  {
    name: 'splitByAmount',
    route: dinnerRoute,
    records: SPLIT_DINNER_RECORDS,
    runSteps: async ({ pressText, t }) => {
      await pressText(t('common.actions.edit'));
      await pressText(t('shares.modes.amounts'));
    },
  },
  {
    name: 'addPerson',
    route: dinnerRoute,
    records: { ...DINNER_RECORDS, debts: SPLIT_DINNER_RECORDS.debts },
    runSteps: async ({ pressText, t }) => {
      await pressText(t('shares.title'));
      await pressText(t('shares.addPerson'));
    },
  },
  {
    name: 'cashCount',
    route: ['WalletDetail', { walletId: 'cash' }],
    records: WITHDRAWAL_RECORDS,
    runSteps: async ({ page, pressText, t }) => {
      await pressText(t('cashCount.action'));
      await page.getByRole('textbox').fill('200');
    },
  },
];

export const scenarios: Scenario[] = states.map((scenario) => ({ ...scenario, account: 'empty' }));
