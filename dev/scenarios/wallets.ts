import { HOUR_MS } from '@safi/core/calendar';
import {
  buildTestRate,
  buildTestTransaction,
  buildTestWallet,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
} from '@safi/core/testing';

import type { Scenario } from '../automation/scenario';
import { WALLET_IDS } from '../seed/data/wallets';

const WALLETS_TAB: Scenario['route'] = ['Tabs', { screen: 'Wallets' }];
const getDetailRoute = (walletId: string): Scenario['route'] => ['WalletDetail', { walletId }];

const euroWallet = buildTestWallet({
  id: 'euros',
  name: 'Trip money',
  type: 'cash',
  currency: 'EUR',
  openingBalanceMinor: 340_00,
});
const euroRate = buildTestRate({ asset: 'EUR', price: '54.2' });
const archivedWallets = [
  buildTestWallet({ id: 'oldBank', name: 'NBE Savings', last4: ['2208'], openingBalanceMinor: 312_40, archived: true }),
  buildTestWallet({ id: 'oldCard', name: 'Student card', type: 'card', archived: true }),
];
const unpricedRecords = {
  wallets: [
    euroWallet,
    buildTestWallet({ id: 'shares', name: 'Telecom Egypt', type: 'shares', units: '150' }),
    ...archivedWallets,
  ],
  transactions: [
    buildTestTransaction({ walletId: 'euros', currency: 'EUR', amountMinor: 18_50, occurredAt: TEST_NOW - HOUR_MS }),
  ],
};
const pricedRecords = {
  wallets: [euroWallet],
  rates: [buildTestRate({ id: 'EUR_EGP_2027-01-15_user', asset: 'EUR', price: '542', date: '2027-01-15' })],
  transactions: [buildTestTransaction({ walletId: 'euros', currency: 'EUR', fxRate: '542', fxCurrency: 'EGP' })],
};
const LONG_NAME = 'Commercial International Bank joint savings account';

export const scenarios: Scenario[] = [
  {
    name: 'archiveSchedules',
    route: getDetailRoute(WALLET_IDS.bank),
    runSteps: async ({ pressText, t }) => {
      await pressText(t('common.actions.more'));
      await pressText(t('wallets.archive.action'));
    },
  },
  {
    name: 'goldPurchase',
    route: 'WalletForm',
    height: 1400,
    runSteps: async ({ fillField, pressText, t }) => {
      await pressText(t('common.walletTypes.gold'));
      await fillField(t('wallets.form.units.gold'), '10');
    },
  },
  {
    name: 'goldSale',
    route: ['WalletForm', { walletId: WALLET_IDS.gold }],
    height: 1400,
    runSteps: async ({ fillField, pressText, t }) => {
      await fillField(t('wallets.form.units.gold'), '2');
      await pressText(t('wallets.form.trade.reason'));
      await pressText(t('wallets.form.trade.sale.option'));
    },
  },
  {
    name: 'rateCorrection',
    records: pricedRecords,
    route: ['RateHistory', { asset: 'EUR', currency: 'EGP' }],
    runSteps: async ({ page, pressText, t }) => {
      await pressText(t('rates.update'));
      await page.getByRole('textbox').fill('54.2');
      await pressText(t('common.actions.save'));
    },
  },
  { name: 'appliedRate', records: pricedRecords, route: ['TransactionForm', { walletId: 'euros' }] },
  { name: 'overview', route: WALLETS_TAB },
  { name: 'breakdown', route: WALLETS_TAB, runSteps: ({ pressText, t }) => pressText(t('wallets.netWorth.title')) },
  { name: 'hidden', route: WALLETS_TAB, runSteps: ({ pressText, t }) => pressText(t('wallets.hideAmounts')) },
  { name: 'empty', route: WALLETS_TAB, account: 'empty' },
  {
    name: 'freePlan',
    route: WALLETS_TAB,
    account: 'free',
    records: { wallets: [euroWallet], rates: [euroRate] },
    height: 1080,
  },
  { name: 'missingRates', route: WALLETS_TAB, records: unpricedRecords, height: 1080 },
  {
    name: 'largeAmounts',
    route: WALLETS_TAB,
    account: 'empty',
    records: {
      entitlements: [TEST_PRO_ENTITLEMENT],
      wallets: [
        buildTestWallet({ name: LONG_NAME, last4: ['4417'], openingBalanceMinor: 98_765_432_100_50 }),
        { ...euroWallet, name: LONG_NAME, openingBalanceMinor: 12_345_678_90 },
      ],
      transactions: [buildTestTransaction({ amountMinor: 1_234_567_890_25 })],
      rates: [euroRate],
    },
  },
  { name: 'bank', route: getDetailRoute(WALLET_IDS.bank), height: 1080 },
  { name: 'creditCard', route: getDetailRoute(WALLET_IDS.card) },
  { name: 'gold', route: getDetailRoute(WALLET_IDS.gold) },
  { name: 'foreignCash', route: getDetailRoute(WALLET_IDS.dollars) },
  {
    name: 'correctBalance',
    route: getDetailRoute(WALLET_IDS.card),
    runSteps: ({ pressText, t }) => pressText(t('wallets.correct.title')),
  },
  {
    name: 'archiveWithBalance',
    route: getDetailRoute(WALLET_IDS.mobile),
    runSteps: async ({ pressText, t }) => {
      await pressText(t('common.actions.more'));
      await pressText(t('wallets.archive.action'));
    },
  },
  { name: 'archivedList', route: 'ArchivedWallets', account: 'empty', records: { wallets: archivedWallets } },
  { name: 'archivedWallet', route: getDetailRoute('oldBank'), account: 'empty', records: { wallets: archivedWallets } },
  {
    name: 'formCard',
    route: 'WalletForm',
    account: 'empty',
    height: 1340,
    runSteps: async ({ pressText, fillField, t }) => {
      await pressText(t('common.walletTypes.card'));
      await fillField(t('wallets.form.owed'), '3250');
      await fillField(t('wallets.form.last4'), '9');
      await pressText(t('common.actions.save'));
    },
  },
  {
    name: 'formDebitCard',
    route: 'WalletForm',
    account: 'empty',
    height: 1100,
    runSteps: async ({ pressText, t }) => {
      await pressText(t('common.walletTypes.card'));
      await pressText(t('wallets.form.prepaidCard'));
    },
  },
  { name: 'formEdit', route: ['WalletForm', { walletId: WALLET_IDS.bank }], height: 1340 },
  {
    name: 'formGold',
    route: 'WalletForm',
    height: 1080,
    runSteps: async ({ pressText, fillField, t }) => {
      await pressText(t('common.walletTypes.gold'));
      await fillField(t('wallets.form.units.gold'), '12.5');
    },
  },
  { name: 'rates', route: 'Rates', records: unpricedRecords },
  { name: 'ratesEmpty', route: 'Rates', account: 'empty' },
  {
    name: 'rateSheet',
    route: 'Rates',
    account: 'empty',
    records: unpricedRecords,
    runSteps: ({ pressText, t }) => pressText(t('rates.enter')),
  },
  { name: 'rateHistory', route: ['RateHistory', { asset: 'USD', currency: 'EGP' }] },
];
