import {
  buildTestCircle,
  buildTestGoal,
  buildTestInstallmentPlan,
  buildTestRule,
  TEST_PRO_ENTITLEMENT,
} from '@safi/core/testing';

import type { AppDriver } from '../automation/appDriver';
import type { Scenario } from '../automation/scenario';
import type { AppRoute } from '../preview/appRoute';
import { HOUSEHOLD_LEDGER_ID, HOUSEHOLD_MEMBERS, HOUSEHOLD_NAME } from '../seed/data/household';

const DETAIL: AppRoute = ['SharedLedgerDetail', { ledgerId: HOUSEHOLD_LEDGER_ID }];

/** Switches to the shared ledger, and waits until the toast has gone. */
async function activateHousehold({ pressText, waitForText, page, t }: AppDriver): Promise<void> {
  await pressText(t('sharedLedger.detail.open'));
  await waitForText(t('sharedLedger.switcher.shared'));
  await page.getByTestId('toast').waitFor({ state: 'hidden' });
}

function defineActiveScenario(
  name: string,
  steps?: Scenario['runSteps'],
  prepareFakes?: Scenario['prepareFakes'],
): Scenario {
  return {
    name,
    prepareFakes,
    route: DETAIL,
    async runSteps(driver, context) {
      await activateHousehold(driver);
      await steps?.(driver, context);
    },
  };
}

/** Runs in the page. */
async function transferOwnership(): Promise<void> {
  const { database } = window.safi.getMemoryFakes().backend.serverServices;
  const ledger = await database.getDocument('ledgers/shared_household');
  await database.setDocument('ledgers/shared_household', { ...ledger, ownerId: 'seedOmar', createdBy: 'seedOmar' });
}

/** Runs in the page. Gives the ledger to another owner, removes the user, and returns an open invite's code. */
async function removeUser(): Promise<string> {
  const { backend, serverFunctions } = window.safi.getMemoryFakes();
  const { database } = backend.serverServices;
  const { code } = await serverFunctions.callFunction('createInvite', { ledgerId: 'shared_household', language: 'en' });
  const ledger = await database.getDocument('ledgers/shared_household');
  const entitlement = await database.getDocument('entitlements/seedPro');
  await database.setDocument('entitlements/seedOmar', { ...entitlement, id: 'seedOmar' });
  await database.setDocument('ledgers/shared_household', {
    ...ledger,
    ownerId: 'seedOmar',
    memberIds: ['seedOmar', 'seedLaila'],
  });
  return code;
}

/** Runs in the page. */
async function setLongNames(): Promise<void> {
  const { backend, serverFunctions } = window.safi.getMemoryFakes();
  const { database } = backend.serverServices;
  const ledger = await database.getDocument('ledgers/shared_household');
  await database.setDocument('ledgers/shared_household', {
    ...ledger,
    name: 'North Coast summer house with the cousins',
    memberIds: ['seedPro', 'seedOmar'],
    memberNames: [
      { userId: 'seedPro', displayName: 'Mona' },
      { userId: 'seedOmar', displayName: 'Abdelrahman Mohamed El-Sharkawy' },
      { userId: 'seedLaila', displayName: 'ليلى عبد الرحمن الشرقاوي' },
    ],
  });
  const email = 'nour.abdelrahman.elsharkawy@example.com';
  await serverFunctions.callFunction('createInvite', { ledgerId: 'shared_household', language: 'en', email });
}

/** Shows `route` to a member, who can read the owner's plans and cannot change them. */
function defineMemberPlanScenario(name: string, route: AppRoute): Scenario {
  const ledgerId = HOUSEHOLD_LEDGER_ID;
  const walletId = 'sharedCash';
  return {
    ...defineActiveScenario(name, ({ openRoute }) => openRoute(route), transferOwnership),
    records: {
      goals: [buildTestGoal({ id: 'sharedGoal', ledgerId })],
      circles: [buildTestCircle({ id: 'sharedCircle', ledgerId, walletId })],
      installmentPlans: [buildTestInstallmentPlan({ id: 'sharedPlan', ledgerId, walletId })],
      recurringRules: [buildTestRule({ id: 'sharedRule', ledgerId }, { walletId })],
    },
  };
}

export const scenarios: Scenario[] = [
  { name: 'list', route: 'SharedLedgers' },
  { name: 'locked', account: 'free', route: 'SharedLedgers' },
  { name: 'empty', account: 'empty', records: { entitlements: [TEST_PRO_ENTITLEMENT] }, route: 'SharedLedgers' },
  { name: 'create', route: 'SharedLedgers', runSteps: ({ pressText, t }) => pressText(t('sharedLedger.list.create')) },
  { name: 'invite', route: DETAIL, runSteps: ({ pressText, t }) => pressText(t('sharedLedger.invite.action')) },
  {
    name: 'inviteSent',
    route: DETAIL,
    async runSteps({ pressText, fillField, waitForText, t }) {
      await pressText(t('sharedLedger.invite.action'));
      await fillField(t('sharedLedger.invite.email'), 'nour@example.com');
      await pressText(t('sharedLedger.invite.send'));
      await waitForText(t('sharedLedger.invite.shownOnce'));
    },
  },
  {
    name: 'owner',
    route: DETAIL,
    height: 1200,
    async prepareFakes() {
      const request = { ledgerId: 'shared_household', language: 'en', email: 'nour@example.com' } as const;
      await window.safi.getMemoryFakes().serverFunctions.callFunction('createInvite', request);
    },
  },
  {
    name: 'lapsedOffline',
    route: DETAIL,
    height: 1200,
    records: ({ data }) => ({ entitlements: [{ id: data.profile.id, plan: 'free' }] }),
    runSteps: ({ page }) => page.evaluate(() => window.safi.services.connectivity.setOnline(false)),
  },
  { name: 'monthStart', route: DETAIL, runSteps: ({ pressText, t }) => pressText(t('budgets.payPeriod.title')) },
  { name: 'rename', route: DETAIL, runSteps: ({ pressText, t }) => pressText(t('sharedLedger.fields.name')) },
  {
    name: 'renameSelf',
    route: DETAIL,
    async runSteps({ pressText, t }) {
      await pressText(t('sharedLedger.member.you'));
      await pressText(t('sharedLedger.member.rename'));
    },
  },
  { name: 'delete', route: DETAIL, runSteps: ({ pressText, t }) => pressText(t('sharedLedger.delete.action')) },
  { name: 'missing', account: 'empty', route: DETAIL },
  { name: 'member', route: DETAIL, prepareFakes: transferOwnership },
  {
    name: 'memberMenu',
    route: DETAIL,
    runSteps: ({ pressText }, { language }) => pressText(HOUSEHOLD_MEMBERS.seedOmar[language]),
  },
  { name: 'joinInvalid', account: 'free', route: ['JoinLedger', { code: 'ABCD2345EFGH' }] },
  {
    name: 'joinPreview',
    async runSteps({ page, openRoute, waitForText, t }) {
      await openRoute(['JoinLedger', { code: await page.evaluate(removeUser) }]);
      await waitForText(t('sharedLedger.join.submit'));
    },
  },
  { name: 'longNames', route: DETAIL, prepareFakes: setLongNames, height: 1300 },
  {
    name: 'removed',
    prepareFakes: transferOwnership,
    async runSteps({ page, waitForText, t }) {
      await waitForText(t('sharedLedger.personal'));
      await page.evaluate(
        (ledgerId) => window.safi.getMemoryFakes().serverFunctions.callFunction('leaveLedger', { ledgerId }),
        HOUSEHOLD_LEDGER_ID,
      );
      await waitForText(t('sharedLedger.removal.message'));
    },
  },
  defineActiveScenario('home', undefined, transferOwnership),
  defineActiveScenario('activity', ({ openRoute }) => openRoute(['Tabs', { screen: 'Activity' }])),
  defineActiveScenario('budgets', ({ openRoute }) => openRoute(['Tabs', { screen: 'Budgets' }]), transferOwnership),
  defineActiveScenario('transaction', ({ openRoute }) =>
    openRoute(['TransactionDetail', { transactionId: 'household_0_0' }]),
  ),
  defineMemberPlanScenario('plans', 'Plans'),
  defineMemberPlanScenario('goal', ['GoalDetail', { goalId: 'sharedGoal' }]),
  defineMemberPlanScenario('circle', ['CircleDetail', { circleId: 'sharedCircle' }]),
  defineMemberPlanScenario('rule', ['RuleDetail', { ruleId: 'sharedRule' }]),
  defineMemberPlanScenario('zakat', 'Zakat'),
  defineActiveScenario('quickAdd', ({ pressText, t }) => pressText(t('common.tabs.add'))),
  defineActiveScenario('switcher', ({ pressText }, { language }) => pressText(HOUSEHOLD_NAME[language])),
];
