import { detectSubscriptions } from '@safi/core/plans';
import { buildMonthlyCharges, buildTestRule, buildTestTransaction, buildTestWallet } from '@safi/core/testing';

import type { Scenario } from '../automation/scenario';
import { buildInboxRecords, buildTestAlert } from '../fixtures/inboxRecords';
import { WALLET_IDS } from '../seed/data/wallets';

const SUBSCRIPTIONS_TAB: Scenario['route'] = ['Recurring', { tab: 'subscriptions' }];
const RENT_DETAIL: Scenario['route'] = ['RuleDetail', { ruleId: 'rentRule' }];
const EMPTY_ACCOUNT = { account: 'empty', records: { wallets: [buildTestWallet()] } } as const;
const walletId = WALLET_IDS.bank;

const installmentCharges = buildMonthlyCharges([740_00, 740_00, 740_00], {
  merchant: 'Souhoola',
  categoryId: 'other',
  walletId,
});

const recurringRules = [
  buildTestRule(
    {
      id: 'topUp',
      name: 'Pocket money',
      frequency: 'weekly',
      interval: 2,
      startDate: '2027-01-18',
      skippedDates: ['2027-02-01'],
    },
    { kind: 'transfer', walletId, counterpartWalletId: WALLET_IDS.mobile, amountMinor: 500_00 },
  ),
  buildTestRule(
    { id: 'school', name: 'International school fees for Laila and Youssef', frequency: 'yearly', status: 'paused' },
    { walletId, categoryId: 'education', amountMinor: 1_248_500_00 },
  ),
];
const lapsedCharges = buildMonthlyCharges([69_00, 69_00, 69_00, 69_00, 69_00], {
  walletId,
  categoryId: 'entertainment',
}).slice(0, 3);
const typedRent = buildTestTransaction({
  id: 'typed',
  merchant: 'Flat rent',
  categoryId: 'housing',
  amountMinor: 5_400_00,
});

export const scenarios: Scenario[] = [
  { name: 'list', route: 'Recurring', records: { recurringRules }, height: 1100 },
  { name: 'empty', route: 'Recurring', ...EMPTY_ACCOUNT },
  { name: 'detail', route: RENT_DETAIL, height: 1100 },
  { name: 'payment', route: RENT_DETAIL, runSteps: ({ pressText }) => pressText(/^1 (March|مارس)$/) },
  { name: 'transfer', route: ['RuleDetail', { ruleId: 'topUp' }], records: { recurringRules } },
  { name: 'paused', route: ['RuleDetail', { ruleId: 'school' }], records: { recurringRules } },
  {
    name: 'formErrors',
    route: 'RuleForm',
    height: 1100,
    runSteps: ({ pressText, t }) => pressText(t('common.actions.save')),
  },
  {
    name: 'formOverlap',
    height: 1200,
    route: 'RuleForm',
    runSteps: async ({ fillField, t }, { language }) => {
      await fillField(t('recurring.form.name'), { en: 'Rent', ar: 'إيجار' }[language]);
      await fillField(t('recurring.form.amount'), '4800');
    },
  },
  { name: 'missing', route: ['RuleDetail', { ruleId: 'removed' }] },
  { name: 'formEdit', route: ['RuleForm', { ruleId: 'topUp' }], records: { recurringRules }, height: 1100 },
  { name: 'subscriptions', route: SUBSCRIPTIONS_TAB, records: { transactions: lapsedCharges } },
  { name: 'noticedBills', route: SUBSCRIPTIONS_TAB, records: { transactions: installmentCharges }, height: 1000 },
  {
    name: 'noticedInstallments',
    route: SUBSCRIPTIONS_TAB,
    records: { transactions: installmentCharges },
    runSteps: ({ pressText }) => pressText('Souhoola'),
    height: 1000,
  },
  { name: 'subscriptionsEmpty', route: SUBSCRIPTIONS_TAB, ...EMPTY_ACCOUNT },
  {
    name: 'subscription',
    route: ({ data }) => [
      'SubscriptionDetail',
      { subscriptionId: detectSubscriptions(data, '2027-01-15').find(({ hasPriceRise }) => hasPriceRise)?.id ?? '' },
    ],
    height: 1100,
  },
  { name: 'linkedPayment', route: ['TransactionDetail', { transactionId: 'rent_2027-01-01' }] },
  {
    name: 'linkSuggestion',
    route: ['TransactionDetail', { transactionId: 'typed' }],
    account: 'empty',
    records: {
      wallets: [buildTestWallet()],
      transactions: [typedRent],
      recurringRules: [buildTestRule({ startDate: '2027-01-17' })],
    },
    height: 1100,
  },
  {
    name: 'inboxMatch',
    route: 'ReviewInbox',
    account: 'empty',
    records: {
      ...buildInboxRecords({
        waiting: [buildTestAlert('Transfer of EGP 4,500.00 was sent from your account 2046 to SAMIR FAHMY', -5)],
      }),
      recurringRules: [buildTestRule({ startDate: '2027-01-17' })],
    },
  },
];
