import { DAY_MS } from '@safi/core/calendar';
import { planAcceptCapture, planDiscardCaptures } from '@safi/core/capture';
import {
  buildCharge,
  buildTestRule,
  buildTestTransaction,
  getLatestCaptureId,
  GYM_RULE,
  replayTestAlerts,
  TEST_NOW,
  type TestInbox,
  type TestRecords,
} from '@safi/core/testing';

import type { AppDriver } from '../automation/appDriver';
import type { Scenario, ScenarioContext } from '../automation/scenario';
import type { AppRoute } from '../preview/appRoute';
import { WALLET_IDS } from '../seed/data/wallets';

const walletId = WALLET_IDS.bank;
const CHARGE = buildCharge('800.00', 0, 'ZORBEX on 15/01/2027 11:20. Ref 558812');
const SHAHID_RULE = buildTestRule(
  { id: 'shahid', name: 'Shahid', startDate: '2027-01-12', waitsForBank: true },
  { amountMinor: 165_00, categoryId: 'entertainment', walletId },
);
const JOINED_TRANSACTIONS = [
  buildTestTransaction({ id: 'kept', merchant: 'Zooba', walletId }),
  buildTestTransaction({ id: 'copy', merchant: 'Team lunch', walletId, occurredAt: TEST_NOW - DAY_MS }),
];

function getPurchaseRoute(name: 'LinkTransaction' | 'TransactionForm'): (context: ScenarioContext) => AppRoute {
  return ({ data }) => {
    const purchase = data.transactions[0]!.records.find(({ captureId, type }) => captureId && type === 'expense')!;
    return [name, { transactionId: purchase.id }];
  };
}

function buildRecordsAfter(plan: (captureId: string) => Parameters<TestInbox['commitPlan']>[0]): TestRecords {
  const inbox = replayTestAlerts([CHARGE], { recurringRules: [GYM_RULE] });
  inbox.commitPlan(plan(getLatestCaptureId(inbox)));
  const { captures, matchAnswers } = inbox.getData();
  return { captures: [...captures[0]!.records], matchAnswers: [...matchAnswers] };
}

async function pasteCharge({ pressText, fillField, waitForText, t }: AppDriver): Promise<void> {
  await pressText(t('inbox.paste.title'));
  await fillField(t('inbox.paste.label'), CHARGE.text);
  await pressText(t('inbox.paste.submit'));
  await waitForText(t('inbox.paste.known.discarded'));
}

export const scenarios: Scenario[] = [
  { name: 'picker', route: getPurchaseRoute('LinkTransaction') },
  {
    name: 'pickerPayments',
    route: getPurchaseRoute('LinkTransaction'),
    runSteps: ({ pressText, t }) => pressText(t('transactions.linking.kinds.payment')),
  },
  {
    name: 'pickerEmpty',
    route: getPurchaseRoute('LinkTransaction'),
    runSteps: ({ fillField, t }) => fillField(t('transactions.linking.search'), 'qqq'),
  },
  {
    name: 'joined',
    route: ['LinkTransaction', { transactionId: 'kept' }],
    records: { transactions: JOINED_TRANSACTIONS },
    runSteps: ({ pressText }) => pressText('Team lunch'),
  },
  {
    name: 'entryQuestion',
    route: 'TransactionForm',
    records: { recurringRules: [SHAHID_RULE] },
    runSteps: async ({ fillField, pressText, waitForText, t }) => {
      await fillField(t('transactions.form.amount'), '240');
      await fillField(t('transactions.form.merchant'), 'Shahid');
      await pressText(t('common.actions.save'));
      await waitForText(t('transactions.linking.questions.same'));
    },
  },
  {
    name: 'nameOffer',
    route: getPurchaseRoute('TransactionForm'),
    runSteps: async ({ fillField, pressText, waitForText, t }, { language }) => {
      await fillField(t('transactions.form.merchant'), language === 'ar' ? 'هدية سارة' : 'Gift for Sara');
      await pressText(t('common.actions.save'));
      await waitForText(t('transactions.learning.once'));
    },
  },
  { name: 'waitingRule', route: ['RuleDetail', { ruleId: 'shahid' }], records: { recurringRules: [SHAHID_RULE] } },
  {
    name: 'waitingRuleForm',
    route: ['RuleForm', { ruleId: 'shahid' }],
    records: { recurringRules: [SHAHID_RULE] },
    height: 1250,
  },
  {
    name: 'pastedDiscarded',
    route: 'ReviewInbox',
    records: () => buildRecordsAfter((captureId) => (data, now) => planDiscardCaptures(data, [captureId], now)),
    runSteps: pasteCharge,
  },
  {
    name: 'answers',
    route: 'LearnedRules',
    records: () =>
      buildRecordsAfter(
        (captureId) => (data, now) => planAcceptCapture(data, captureId, now, { matchDecision: 'confirm' }),
      ),
  },
];
