import { getLocalDate } from '@safi/core/calendar';
import { listWaitingCaptures } from '@safi/core/captures';
import { detectSubscriptions } from '@safi/core/subscriptions';
import { TEST_NOW } from '@safi/core/testing';
import { screen } from '@testing-library/react-native';

import { loadAccount } from '../../dev/automation/testRecords';
import { SAMPLE_BARCODES } from '../../dev/catalogs/sampleCatalogs';
import type { AppRoute } from '../../dev/preview/appRoute';
import { buildSeedRecords, SEED_ACCOUNTS } from '../../dev/seed';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootStackParamList } from '../../src/navigation/routes';
import { SCREENS } from '../../src/navigation/screens';
import { renderApp } from './renderApp';

type RequiredParams = {
  [
    Name in keyof RootStackParamList as undefined extends RootStackParamList[Name] ? never : Name
  ]: RootStackParamList[Name];
};

const data = loadAccount(SEED_ACCOUNTS.pro.userId, buildSeedRecords('pro', TEST_NOW), TEST_NOW).getData();
const transactionId = data.transactions[0]!.records[0]!.id;
const captureId = listWaitingCaptures(data)[0]!.id;

// The type requires an entry for every route that has required parameters.
const PARAMS_BY_ROUTE: Record<string, object> = {
  CaptureEdit: { captureId },
  CircleDetail: { circleId: data.circles[0]!.id },
  DebtDetail: { debtId: data.debts[0]!.id },
  GoalDetail: { goalId: data.goals[0]!.id },
  InstallmentDetail: { planId: data.installmentPlans[0]!.id },
  Merchants: { period: 'quarter' },
  ProductPrices: { barcode: SAMPLE_BARCODES.milk },
  RateHistory: { asset: 'USD', currency: 'EGP' },
  Receipt: { transactionId },
  RuleDetail: { ruleId: data.recurringRules[0]!.id },
  SharedLedgerDetail: { ledgerId: data.ledgers.find(({ isShared }) => isShared)!.id },
  SubscriptionDetail: {
    subscriptionId: detectSubscriptions(data, getLocalDate(TEST_NOW, data.ledger.timeZone))[0]!.id,
  },
  TeachFormat: { captureId },
  TransactionDetail: { transactionId },
  TransactionList: { transactionIds: [transactionId] },
  TripDetail: { tripId: data.trips[0]!.id },
  WalletDetail: { walletId: data.wallets[0]!.id },
} satisfies RequiredParams;

const TAB_NAMES = ['Activity', 'Budgets', 'Wallets', 'Home'] as const;
const STACK_NAMES = Object.keys(SCREENS).filter((name) => name !== 'Tabs');

/** Returns the name of each screen that rendered. A screen that throws unmounts the navigator. */
async function visitRoutes(routes: AppRoute[]) {
  // One app serves every route, because starting it costs more than rendering a screen.
  const { navigate, t } = await renderApp({ account: 'pro' });
  const renderedNames = [];
  for (const route of routes) {
    await navigate(route);
    if (screen.queryByText(t('common.states.errorTitle'))) break;
    renderedNames.push(navigationRef.getCurrentRoute()?.name);
    await navigate('Tabs');
  }
  return renderedNames;
}

test('every tab renders', async () => {
  expect(await visitRoutes(TAB_NAMES.map((name) => ['Tabs', { screen: name }]))).toEqual(TAB_NAMES);
});

test('every stack screen renders', async () => {
  const routes = STACK_NAMES.map((name) => [name, PARAMS_BY_ROUTE[name]] as AppRoute);

  expect(await visitRoutes(routes)).toEqual(STACK_NAMES);
}, 300_000);
