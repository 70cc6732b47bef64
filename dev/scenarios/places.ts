import type { RequestOf } from '@safi/core/api';
import { TEST_PRO_ENTITLEMENT } from '@safi/core/testing';

import type { Scenario } from '../automation/scenario';
import { SAMPLE_BARCODES } from '../catalogs/sampleCatalogs';
import { buildInboxRecords, buildTestAlert, UNREADABLE_CAPTURE } from '../fixtures/inboxRecords';

const MILK_ROUTE: Scenario['route'] = ['ProductPrices', { barcode: SAMPLE_BARCODES.milk }];
const WITHDRAWAL_ALERT = buildTestAlert('ATM withdrawal of EGP 2,000.00 with your card 2046', -30);
const inboxRecords = buildInboxRecords({
  waiting: [WITHDRAWAL_ALERT, buildTestAlert('Your card 2046 was charged EGP 640.00 at CARREFOUR', -60)],
});
const INBOX = {
  account: 'empty',
  route: 'ReviewInbox',
  records: {
    ...inboxRecords,
    captures: [...(inboxRecords.captures ?? []), UNREADABLE_CAPTURE],
    entitlements: [TEST_PRO_ENTITLEMENT],
  },
} satisfies Partial<Scenario>;

const denyLocation = (): void => window.safi.services.location.setPermission('denied');
const setOffline = (): void => window.safi.services.connectivity.setOnline(false);

function addShopperPrice(): void {
  const { serverFunctions } = window.safi.services;
  const { callFunction } = serverFunctions;
  const quote = {
    store: 'Kiosk El Nour',
    amountMinor: 47_50,
    currency: 'EGP',
    observedOn: '2027-01-14',
    distanceKm: 2,
  };
  Object.assign(serverFunctions, {
    callFunction: async (_name: string, request: RequestOf<'findPrices'>) => {
      const response = await callFunction('findPrices', request);
      return { ...response, quotes: [...response.quotes, { ...quote, source: 'shopper', reportKey: 'key' }] };
    },
  });
}

export const scenarios: Scenario[] = [
  { name: 'inboxLinks', ...INBOX, height: 1000 },
  { name: 'atmSheet', ...INBOX, runSteps: ({ pressText, t }) => pressText(t('atms.title')) },
  { name: 'atms', route: 'NearbyAtms', runSteps: ({ pressText, t }) => pressText(t('atms.ownBankOnly')) },
  { name: 'atmsAndroid', route: 'NearbyAtms', platform: 'android' },
  {
    name: 'atmsOffline',
    route: 'NearbyAtms',
    runSteps: async ({ page, pressText, t }) => {
      await page.evaluate(setOffline);
      await pressText(t('places.nearYou'));
      await pressText(/Giza|الجيزة/);
    },
  },
  {
    name: 'atmsLoading',
    route: 'NearbyAtms',
    prepareFakes: () => {
      window.safi.services.location.getCurrentPosition = () => new Promise(() => undefined);
    },
  },
  {
    name: 'cityPicker',
    ...INBOX,
    prepareFakes: denyLocation,
    runSteps: ({ pressText, t }) => pressText(t('atms.title')),
  },
  {
    name: 'locationDenied',
    route: 'NearbyAtms',
    prepareFakes: denyLocation,
    runSteps: ({ pressText, t }) => pressText(t('common.actions.close')),
  },
  {
    name: 'atmsEmpty',
    route: 'NearbyAtms',
    prepareFakes: denyLocation,
    runSteps: ({ pressText }) => pressText(/Suez|السويس/),
  },
  {
    name: 'transaction',
    height: 1100,
    route: ({ data }) => {
      const withdrawal = data.transactions.flatMap(({ records }) => records).find(({ type }) => type === 'atm');
      return ['TransactionDetail', { transactionId: withdrawal?.id ?? '' }];
    },
  },
  { name: 'privacy', route: 'Privacy', height: 1750 },
  { name: 'scanner', route: 'PriceCompare' },
  {
    name: 'cameraDenied',
    route: 'PriceCompare',
    prepareFakes: () => window.safi.services.barcodeScanner.setPermission('denied'),
    runSteps: async ({ fillField, pressText, t }) => {
      await fillField(t('prices.barcode.label'), '2000000000016');
      await pressText(t('prices.barcode.submit'));
    },
  },
  {
    name: 'prices',
    route: MILK_ROUTE,
    height: 1000,
    runSteps: async ({ fillField, pressText, waitForText, t }) => {
      await pressText(t('prices.report.title'));
      await fillField(t('prices.report.price'), '49.25');
      await fillField(t('prices.report.store'), 'Abou El Kheir Family Supermarket, Zamalek branch');
      await pressText(t('prices.report.submit'));
      await waitForText(t('prices.report.added'));
    },
  },
  { name: 'shopperPrice', route: MILK_ROUTE, height: 1000, prepareFakes: addShopperPrice },
  {
    name: 'flagPrice',
    route: MILK_ROUTE,
    prepareFakes: addShopperPrice,
    runSteps: ({ page, t }) => page.getByLabel(t('prices.flag.open', { name: 'Kiosk El Nour' })).click(),
  },
  { name: 'pricesEmpty', route: ['ProductPrices', { barcode: SAMPLE_BARCODES.unlisted }] },
  { name: 'pricesError', route: ['ProductPrices', { barcode: '2000000000016' }] },
  { name: 'reportPrice', route: MILK_ROUTE, runSteps: ({ pressText, t }) => pressText(t('prices.report.title')) },
];
