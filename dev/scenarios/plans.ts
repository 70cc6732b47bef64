import type { Draft, Transaction } from '@safi/core/records';
import {
  buildTestCircle,
  buildTestDebt,
  buildTestGoal,
  buildTestPlanEntry,
  buildTestTransaction,
  buildTestWallet,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
} from '@safi/core/testing';

import type { Scenario } from '../automation/scenario';
import { WALLET_IDS } from '../seed/data/wallets';
import { PLAN_IDS } from '../seed/steps/plans';

const LONG_NAME = 'The down payment on the apartment in New Cairo';
const TRANSFER = buildTestTransaction({
  id: 'transfer',
  walletId: WALLET_IDS.bank,
  type: 'transfer',
  categoryId: 'other',
  merchant: 'Omar Said',
});

function buildCirclePayment(): Draft<Transaction> {
  return buildTestTransaction({
    walletId: WALLET_IDS.bank,
    merchant: 'Family',
    categoryId: 'other',
    amountMinor: 1_500_00,
    link: { kind: 'circle', id: 'circle', dueDate: '2027-01-15' },
  });
}

/** One plan in each state that the seed lacks. */
const VARIED_RECORDS = {
  goals: [
    buildTestGoal({
      id: 'overdue',
      name: LONG_NAME,
      targetMinor: 98_765_432_10,
      dueDate: '2026-12-01',
      icon: 'house',
      tint: 'blue',
    }),
    buildTestGoal({ id: 'reached', name: 'Laptop', icon: 'laptop', tint: 'purple' }),
  ],
  debts: [
    buildTestDebt({ id: 'late', name: 'Abdelrahman Mohamed Abdelaziz', dueDate: '2027-01-02' }),
    buildTestDebt({ id: 'settled', name: 'Nadia' }),
  ],
  planEntries: [
    buildTestPlanEntry({ planId: 'overdue', amountMinor: 12_345_678_90 }),
    buildTestPlanEntry({ planId: 'reached', amountMinor: 40_000_00 }),
    buildTestPlanEntry({ planId: 'late', amountMinor: 12_345_678_90 }),
    buildTestPlanEntry({ planId: 'settled', amountMinor: 500_00 }),
    buildTestPlanEntry({ planId: 'settled', amountMinor: -500_00, isWriteOff: true }),
  ],
  circles: [
    buildTestCircle({
      name: LONG_NAME,
      memberCount: 24,
      contributionMinor: 125_000_00,
      startDate: '2026-08-01',
      priorPaymentCount: 5,
      payoutMonth: 2,
      hasPriorPayout: true,
    }),
  ],
};

export const scenarios: Scenario[] = [
  {
    name: 'goalWithdrawn',
    route: ['GoalDetail', { goalId: 'goal' }],
    records: {
      goals: [buildTestGoal()],
      planEntries: [
        buildTestPlanEntry({ planId: 'goal', amountMinor: 40_000_00, occurredAt: TEST_NOW - 1 }),
        buildTestPlanEntry({ planId: 'goal', amountMinor: -36_800_00 }),
      ],
    },
  },
  { name: 'overview', route: 'Plans' },
  { name: 'overview-empty', route: 'Plans', account: 'empty' },
  { name: 'overview-varied', route: 'Plans', records: VARIED_RECORDS, height: 1400 },
  { name: 'goals', route: 'Goals', records: VARIED_RECORDS },
  { name: 'goals-empty', route: 'Goals', account: 'empty' },
  { name: 'goal', route: ['GoalDetail', { goalId: PLAN_IDS.goal }] },
  { name: 'goal-overdue', route: ['GoalDetail', { goalId: 'overdue' }], records: VARIED_RECORDS },
  { name: 'goal-reached', route: ['GoalDetail', { goalId: 'reached' }], records: VARIED_RECORDS },
  {
    name: 'goal-spent',
    route: ['GoalDetail', { goalId: 'goal' }],
    records: {
      goals: [buildTestGoal()],
      planEntries: [
        buildTestPlanEntry({ planId: 'goal', amountMinor: 40_000_00, occurredAt: TEST_NOW - 1 }),
        buildTestPlanEntry({ planId: 'goal', amountMinor: -40_000_00 }),
      ],
    },
  },
  {
    name: 'goal-contribution',
    route: ['GoalDetail', { goalId: PLAN_IDS.goal }],
    runSteps: ({ pressText, t }) => pressText(t('goals.contribute')),
  },
  { name: 'goal-form', route: 'GoalForm' },
  { name: 'goal-edit', route: ['GoalForm', { goalId: PLAN_IDS.goal }] },
  { name: 'debts', route: 'Debts', records: VARIED_RECORDS },
  { name: 'debts-empty', route: 'Debts', account: 'empty' },
  { name: 'debt', route: ['DebtDetail', { debtId: PLAN_IDS.lent }] },
  { name: 'debt-settled', route: ['DebtDetail', { debtId: 'settled' }], records: VARIED_RECORDS },
  { name: 'debt-form', route: 'DebtForm' },
  {
    name: 'debt-from-transaction',
    route: ['DebtForm', { transactionId: TRANSFER.id }],
    records: { transactions: [TRANSFER] },
  },
  { name: 'circles', route: 'Circles', records: VARIED_RECORDS },
  { name: 'circles-empty', route: 'Circles', account: 'empty' },
  { name: 'circle', route: ['CircleDetail', { circleId: PLAN_IDS.circle }], height: 1400 },
  { name: 'circle-collected', route: ['CircleDetail', { circleId: 'circle' }], records: VARIED_RECORDS },
  {
    name: 'circle-extra-payment',
    route: ['CircleDetail', { circleId: 'circle' }],
    records: { circles: [buildTestCircle()], transactions: [buildCirclePayment(), buildCirclePayment()] },
  },
  { name: 'circle-no-wallet', route: 'CircleForm', account: 'empty' },
  { name: 'circle-form', route: 'CircleForm' },
  { name: 'circle-edit', route: ['CircleForm', { circleId: PLAN_IDS.circle }], height: 1400 },
  { name: 'zakat', route: 'Zakat', height: 1400 },
  {
    name: 'zakat-due',
    route: 'Zakat',
    records: { wallets: [buildTestWallet({ id: 'deposit', openingBalanceMinor: 12_000_000_00 })] },
  },
  { name: 'zakat-no-price', route: 'Zakat', account: 'free' },
  { name: 'zakat-override', route: 'Zakat', runSteps: ({ pressText, t }) => pressText(t('zakat.lines.cash.title')) },
  { name: 'split', route: 'IncomeSplit', height: 1400 },
  { name: 'split-locked', route: 'IncomeSplit', account: 'free' },
  { name: 'split-empty', route: 'IncomeSplit', account: 'empty', records: { entitlements: [TEST_PRO_ENTITLEMENT] } },
  { name: 'split-form', route: 'IncomeSplitForm' },
  {
    name: 'link',
    route: ['TransactionDetail', { transactionId: TRANSFER.id }],
    records: { transactions: [TRANSFER] },
    runSteps: ({ pressText, t }) => pressText(t('plans.link.title')),
  },
];
