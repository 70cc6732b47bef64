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

export const scenarios: Scenario[] = [
  { name: 'inboxLinks', ...INBOX, height: 1000 },
  { name: 'atmSheet', ...INBOX, steps: ({ press, t }) => press(t('atms.title')) },
  { name: 'atms', route: 'NearbyAtms', steps: ({ press, t }) => press(t('atms.ownBankOnly')) },
  {
    name: 'atmsOffline',
    route: 'NearbyAtms',
    steps: async ({ page, press, t }) => {
      await page.evaluate(setOffline);
      await press(t('places.nearYou'));
      await press(/Giza|الجيزة/);
    },
  },
  {
    name: 'atmsLoading',
    route: 'NearbyAtms',
    prepare: () => {
      window.safi.services.location.getCurrentPosition = () => new Promise(() => undefined);
    },
  },
  { name: 'cityPicker', ...INBOX, prepare: denyLocation, steps: ({ press, t }) => press(t('atms.title')) },
  {
    name: 'locationDenied',
    route: 'NearbyAtms',
    prepare: denyLocation,
    steps: ({ press, t }) => press(t('common.actions.close')),
  },
  { name: 'atmsEmpty', route: 'NearbyAtms', prepare: denyLocation, steps: ({ press }) => press(/Suez|السويس/) },
  {
    name: 'transaction',
    height: 1100,
    route: ({ data }) => {
      const withdrawal = data.transactions.flatMap(({ records }) => records).find(({ type }) => type === 'atm');
      return ['TransactionDetail', { transactionId: withdrawal?.id ?? '' }];
    },
  },
  { name: 'privacy', route: 'Privacy', height: 1400 },
  { name: 'scanner', route: 'PriceCompare' },
  {
    name: 'cameraDenied',
    route: 'PriceCompare',
    prepare: () => window.safi.services.barcodeScanner.setPermission('denied'),
    steps: async ({ fill, press, t }) => {
      await fill(t('prices.barcode.label'), '2000000000016');
      await press(t('prices.barcode.submit'));
    },
  },
  {
    name: 'prices',
    route: MILK_ROUTE,
    height: 1000,
    steps: async ({ fill, press, waitForText, t }) => {
      await press(t('prices.report.title'));
      await fill(t('prices.report.price'), '49.25');
      await fill(t('prices.report.store'), 'Abou El Kheir Family Supermarket, Zamalek branch');
      await press(t('prices.report.submit'));
      await waitForText(t('prices.report.added'));
    },
  },
  { name: 'pricesEmpty', route: ['ProductPrices', { barcode: SAMPLE_BARCODES.unlisted }] },
  { name: 'pricesError', route: ['ProductPrices', { barcode: '2000000000016' }] },
  { name: 'reportPrice', route: MILK_ROUTE, steps: ({ press, t }) => press(t('prices.report.title')) },
];
