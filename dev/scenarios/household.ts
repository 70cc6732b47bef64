import { DAY_MS, MINUTE_MS } from '@safi/core/calendar';
import type { Draft, Transaction } from '@safi/core/records';
import { buildTestRule, buildTestTransaction, type TestRecords } from '@safi/core/testing';

import type { Scenario, ScenarioContext } from '../automation/scenario';
import type { AppRoute } from '../preview/appRoute';
import { HOUSEHOLD_LEDGER_ID } from '../seed/data/household';
import { WALLET_IDS } from '../seed/data/wallets';

const SPENDING_QUESTIONS = { en: 'How much did we spend?', ar: 'كم صرفنا هذا الشهر؟' };
const DETAIL: AppRoute = ['SharedLedgerDetail', { ledgerId: HOUSEHOLD_LEDGER_ID }];

/** The bank account is shared for two weeks, with a transfer to a member and a bill that both need an answer. */
function buildRecords({ data, now, language }: ScenarioContext): TestRecords {
  const buildPayment = (fields: Partial<Transaction>, minutesAgo: number): Draft<Transaction> =>
    buildTestTransaction({
      ledgerId: data.ledger.id,
      walletId: WALLET_IDS.bank,
      source: 'sms',
      occurredAt: now - minutesAgo * MINUTE_MS,
      ...fields,
    });
  const transfer = { type: 'transfer', categoryId: 'other' } as const;
  const rule = { id: 'nursery', ledgerId: HOUSEHOLD_LEDGER_ID, startDate: '2027-01-14', waitsForBank: true };
  return {
    sharingChoices: [
      {
        id: 'sharedBank',
        sharedLedgerId: HOUSEHOLD_LEDGER_ID,
        kind: 'spending',
        targetId: WALLET_IDS.bank,
        steps: [{ startAt: now - 14 * DAY_MS, isShared: true }],
      },
    ],
    transactions: [
      buildPayment({ id: 'shopping', merchant: 'Seoudi', categoryId: 'groceries', amountMinor: 212_40 }, 1),
      buildPayment({ ...transfer, id: 'toOmar', merchant: 'Omar Said', amountMinor: 3000_00 }, 2),
      buildPayment({ ...transfer, id: 'fees', merchant: 'Hoda Fathy', amountMinor: 1260_00 }, 900),
    ],
    recurringRules: [
      buildTestRule(
        { ...rule, name: { en: 'Nursery', ar: 'الحضانة' }[language] },
        { walletId: 'sharedCash', categoryId: 'education', amountMinor: 1250_00 },
      ),
    ],
    exclusions: [{ id: 'household_0_3', ledgerId: HOUSEHOLD_LEDGER_ID }],
  };
}

function buildSharedScreen(name: string, route: AppRoute): Scenario {
  return {
    name,
    route: DETAIL,
    height: 1200,
    async runSteps({ openRoute, pressText, t }) {
      await pressText(t('sharedLedger.detail.open'));
      await openRoute(route);
    },
  };
}

const SCREENS: Scenario[] = [
  { name: 'question', route: DETAIL },
  {
    name: 'ledger',
    route: DETAIL,
    height: 2000,
    runSteps: ({ pressText, t }) => pressText(t('household.answers.yes')),
  },
  {
    name: 'wallet',
    route: DETAIL,
    runSteps: ({ page }) => page.getByRole('switch', { checked: false }).first().click(),
  },
  { name: 'stop', route: DETAIL, runSteps: ({ page }) => page.getByRole('switch', { checked: true }).click() },
  {
    name: 'home',
    route: DETAIL,
    height: 1200,
    runSteps: ({ pressText, t }) => pressText(t('sharedLedger.detail.open')),
  },
  buildSharedScreen('budgets', ['Tabs', { screen: 'Budgets' }]),
  buildSharedScreen('insights', 'Insights'),
  buildSharedScreen('widgets', 'Widgets'),
  {
    name: 'merge',
    route: ['WalletDetail', { walletId: WALLET_IDS.bank }],
    async runSteps({ page, pressText, t }) {
      await pressText(t('common.actions.more'));
      await pressText(t('wallets.merge.title'));
      await page.getByRole('radio').last().click();
    },
  },
  { name: 'details', route: ['TransactionDetail', { transactionId: 'fees' }] },
  { name: 'projection', route: DETAIL, runSteps: ({ pressText }) => pressText('Seoudi') },
  {
    name: 'selection',
    route: ['Tabs', { screen: 'Activity' }],
    async runSteps({ pressText, t }) {
      await pressText(t('common.actions.more'));
      await pressText(t('transactions.selection.start'));
      await pressText('Omar Said');
    },
  },
  {
    name: 'review',
    route: 'ReviewInbox',
    runSteps: ({ page }) => page.getByRole('button', { name: /Seoudi/ }).click({ position: { x: 180, y: 10 } }),
  },
  {
    name: 'prompt',
    records: {},
    route: DETAIL,
    runSteps: ({ pressText, t }) => pressText(t('sharedLedger.detail.open')),
  },
  {
    name: 'ask',
    route: DETAIL,
    runSteps: async ({ fillField, openRoute, pressText, t }, { language }) => {
      await pressText(t('sharedLedger.detail.open'));
      await openRoute('Ask');
      await fillField(t('ask.field'), SPENDING_QUESTIONS[language]);
      await pressText(t('ask.send'));
    },
  },
];

export const scenarios: Scenario[] = SCREENS.map((scenario) => ({ records: buildRecords, ...scenario }));
