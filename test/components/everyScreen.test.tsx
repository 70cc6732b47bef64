import { getLocalDate } from '@safi/core/calendar';
import { listWaitingCaptures } from '@safi/core/capture';
import { detectSubscriptions } from '@safi/core/plans';
import { TEST_NOW } from '@safi/core/testing';
import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList, StandaloneScreenName, TabParamList } from '@/navigation/routes';
import { SCREENS } from '@/shell/screens';
import { loadAccount } from '../../dev/automation/testRecords';
import { SAMPLE_BARCODES } from '../../dev/catalogs/sampleCatalogs';
import type { AppRoute } from '../../dev/preview/appRoute';
import { buildSeedRecords, SEED_ACCOUNTS } from '../../dev/seed';
import { renderApp, type RenderAppOptions } from './renderApp';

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
  DueNotice: { noticeId: 'unknown' },
  GoalDetail: { goalId: data.goals[0]!.id },
  ImportPreview: {
    file: { uri: 'file:///missing.csv', name: 'missing.csv', sizeBytes: 1 },
    walletId: data.wallets[0]!.id,
  },
  InstallmentDetail: { planId: data.installmentPlans[0]!.id },
  LinkTransaction: { transactionId },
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

// These types require an entry for every tab and for every screen that comes before the navigator.
const ROUTE_BY_TAB: Record<keyof TabParamList, AppRoute> = {
  Activity: ['Tabs', { screen: 'Activity' }],
  Budgets: ['Tabs', { screen: 'Budgets' }],
  Wallets: ['Tabs', { screen: 'Wallets' }],
  Home: ['Tabs', { screen: 'Home' }],
};
const OPTIONS_BY_STANDALONE_SCREEN: Record<StandaloneScreenName, RenderAppOptions> = {
  SignIn: { isSignedIn: false },
  Restore: { isOnline: false },
  Onboarding: { account: 'new' },
  StorageError: { prepareFakes: ({ services }) => services.storage.failReads('deviceId') },
};

const STACK_NAMES = Object.keys(SCREENS).filter((name) => name !== 'Tabs');

/** Returns the name of each screen that rendered. A screen that throws unmounts the navigator. */
async function visitRoutes(routes: AppRoute[]) {
  // One app serves every route, because starting it costs more than rendering a screen.
  const { openRoute, t } = await renderApp({ account: 'pro' });
  const renderedNames = [];
  for (const route of routes) {
    await openRoute(route);
    if (screen.queryByText(t('common.states.errorTitle'))) break;
    renderedNames.push(navigationRef.getCurrentRoute()?.name);
    await openRoute('Tabs');
  }
  return renderedNames;
}

test.each(Object.entries(OPTIONS_BY_STANDALONE_SCREEN))('%s renders', async (name, options) => {
  const { services } = await renderApp(options);

  // A screen is tracked by an effect, which runs only after a successful render.
  expect(services.analytics.screenViews.at(-1)).toBe(name);
});

test('this file visits every route of the mounted navigators', async () => {
  await renderApp();

  const { routeNames, routes } = navigationRef.getRootState()!;
  const mountedNames = [...routeNames, ...routes.flatMap(({ state }) => state?.routeNames ?? [])];
  expect(new Set(mountedNames)).toEqual(new Set(['Tabs', ...STACK_NAMES, ...Object.keys(ROUTE_BY_TAB)]));
});

test('every tab renders', async () => {
  expect(await visitRoutes(Object.values(ROUTE_BY_TAB))).toEqual(Object.keys(ROUTE_BY_TAB));
});

test('every stack screen renders', async () => {
  const routes = STACK_NAMES.map((name) => [name, PARAMS_BY_ROUTE[name]] as AppRoute);

  expect(await visitRoutes(routes)).toEqual(STACK_NAMES);
}, 300_000);
