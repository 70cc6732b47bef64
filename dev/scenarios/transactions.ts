import { HOUR_MS } from '@safi/core/calendar';
import type { Transaction } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';
import { buildTestTransaction, buildTestWallet, TEST_NOW, type TestRecords } from '@safi/core/testing';
import { findDoubleCharge } from '@safi/core/transactions';

import type { Scenario, ScenarioContext } from '../automation/scenario';
import { swipeElement } from '../automation/swipeElement';
import type { AppRoute } from '../preview/appRoute';
import { WALLET_IDS } from '../seed/data/wallets';

const ACTIVITY: AppRoute = ['Tabs', { screen: 'Activity' }];
const SWIPE_DISTANCE = 100;

const UNUSUAL_TRANSACTIONS: Partial<Transaction>[] = [
  {
    id: 'foreign',
    merchant: 'Booking.com',
    categoryId: 'travel',
    currency: 'USD',
    amountMinor: 184_50,
    billedCurrency: 'EGP',
    billedMinor: 9_317_25,
    fxRate: '50.5',
    fxCurrency: 'EGP',
    feeMinor: 279_52,
    note: 'Two nights in Aqaba. The office pays half back.',
    isExcludedFromBudget: true,
  },
  {
    id: 'unrated',
    merchant: 'Spotify',
    categoryId: 'entertainment',
    currency: 'SEK',
    amountMinor: 119_00,
    billedCurrency: 'EGP',
  },
  {
    id: 'split',
    merchant: 'Carrefour',
    categoryId: 'groceries',
    amountMinor: 1_840_00,
    splits: [
      { categoryId: 'groceries', amountMinor: 1_120_00 },
      { categoryId: 'shopping', amountMinor: 480_00 },
      { categoryId: 'personal', amountMinor: 240_00 },
    ],
  },
  {
    id: 'withdrawal',
    type: 'atm',
    amountMinor: 1_500_00,
    feeMinor: 5_00,
    counterpartWalletId: WALLET_IDS.cash,
    counterpartAmountMinor: 1_500_00,
  },
  {
    id: 'long',
    merchant: 'Madinet Nasr for Housing and Development Company',
    categoryId: 'housing',
    amountMinor: 12_345_678_90,
  },
];

const records: TestRecords = {
  transactions: UNUSUAL_TRANSACTIONS.map((overrides, index) =>
    buildTestTransaction({ walletId: WALLET_IDS.bank, occurredAt: TEST_NOW - (index * HOUR_MS) / 4, ...overrides }),
  ),
};

function getDetailRoute({ data }: ScenarioContext, isMatch: (transaction: Transaction) => unknown): AppRoute {
  const transaction = data.transactions.flatMap((partition) => partition.records).find(isMatch);
  if (!transaction) throw new Error('no seed transaction satisfies isMatch');
  return ['TransactionDetail', { transactionId: transaction.id }];
}

function getDoubleChargeRoute(context: ScenarioContext): AppRoute {
  return getDetailRoute(context, (transaction) => findDoubleCharge(context.data, transaction));
}

export const scenarios: Scenario[] = [
  { name: 'transfers', route: ['TransactionList', { kind: 'neutral' }] },
  {
    name: 'emptyFilter',
    route: ['TransactionList', { kind: 'refund', range: { startDate: '2027-01-15', endDate: '2027-01-15' } }],
  },
  { name: 'list', route: ACTIVITY },
  { name: 'listUnusual', route: ACTIVITY, records },
  {
    name: 'listSwiped',
    route: ACTIVITY,
    records,
    runSteps: async ({ locateText, t, waitForText }, { language }) => {
      await waitForText(t('transactions.list.moneyIn'));
      await swipeElement(locateText('Booking.com').last(), language === 'ar' ? SWIPE_DISTANCE : -SWIPE_DISTANCE);
      await waitForText(t('common.actions.delete'));
    },
  },
  { name: 'listEmpty', route: ACTIVITY, account: 'empty', records: { wallets: [buildTestWallet()] } },
  {
    name: 'listCategory',
    records,
    route: ['TransactionList', { categoryId: 'shopping', range: { startDate: '2026-12-25', endDate: '2027-01-24' } }],
  },
  {
    name: 'listDates',
    route: ACTIVITY,
    runSteps: ({ pressText, t }) => pressText(t('transactions.filters.presets.thisMonth')),
  },
  {
    name: 'listCustomDates',
    route: ACTIVITY,
    runSteps: async ({ pressText, t }) => {
      await pressText(t('transactions.filters.presets.thisMonth'));
      await pressText(t('transactions.filters.customRange'));
    },
  },
  ...['طلبات', 'zzz'].map((query, index): Scenario => ({
    name: index === 0 ? 'search' : 'searchEmpty',
    route: ACTIVITY,
    runSteps: async ({ fillField, pressText, t, waitForNoText }) => {
      await pressText(t('common.actions.search'));
      await fillField(t('transactions.list.searchPlaceholder'), query);
      await waitForNoText(t('transactions.list.showAllTime'));
    },
  })),
  {
    name: 'selection',
    route: ACTIVITY,
    records,
    runSteps: async ({ pressText, t }) => {
      await pressText(t('common.actions.more'));
      await pressText(t('transactions.selection.start'));
      await pressText('Booking.com');
      await pressText('Carrefour');
    },
  },
  { name: 'detailDouble', route: getDoubleChargeRoute, height: 1150 },
  { name: 'detailForeign', route: ['TransactionDetail', { transactionId: 'foreign' }], records, height: 1150 },
  { name: 'detailUnrated', route: ['TransactionDetail', { transactionId: 'unrated' }], records },
  {
    name: 'detailEnterRate',
    route: ['TransactionDetail', { transactionId: 'unrated' }],
    records,
    runSteps: ({ pressText, t }) => pressText(t('transactions.detail.enterRate')),
  },
  { name: 'detailRefund', route: (context) => getDetailRoute(context, ({ refundOfId }) => refundOfId), height: 1150 },
  { name: 'detailTransfer', route: (context) => getDetailRoute(context, ({ matchedCaptureIds }) => matchedCaptureIds) },
  { name: 'detailUnknown', route: ['TransactionDetail', { transactionId: 'unknown' }] },
  {
    name: 'detailUnsynced',
    route: ['TransactionDetail', { transactionId: 'split' }],
    records,
    height: 1150,
    runSteps: async ({ page, pressText, t }) => {
      await page.evaluate(() => window.safi.services.connectivity.setOnline(false));
      await pressText(t('transactions.detail.exclude'));
    },
  },
  {
    name: 'detailCorrection',
    route: getDoubleChargeRoute,
    runSteps: async ({ pressText, t, waitForText }, { data, language }) => {
      await pressText(t('transactions.form.category'));
      await pressText(getCategory(data, 'groceries')[language === 'ar' ? 'nameAr' : 'name']);
      await waitForText(t('transactions.learning.confirm'));
    },
  },
  {
    name: 'split',
    route: ['TransactionDetail', { transactionId: 'split' }],
    records,
    runSteps: ({ pressText, t }) => pressText(t('common.actions.edit')),
  },
  { name: 'formNew', route: 'TransactionForm' },
  { name: 'formNoWallet', route: 'TransactionForm', account: 'empty' },
  { name: 'formForeign', route: ['TransactionForm', { transactionId: 'foreign' }], records, height: 1150 },
  {
    name: 'formTransferErrors',
    route: ['TransactionForm', { type: 'transfer' }],
    runSteps: ({ pressText, t }) => pressText(t('common.actions.save')),
  },
];
