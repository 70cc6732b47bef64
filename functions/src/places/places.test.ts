import { DAY_MS, getLocalDate } from '@safi/core/calendar';
import { TEST_NOW } from '@safi/core/testing';
import { join } from 'node:path';

import { SAMPLE_BARCODES } from '~/dev/catalogs/sampleCatalogs';
import { createFakeBackend } from '~/dev/fakes/fakeBackend';
import { createDeletionJob, runDeletionPass } from '../account/deletionJob';
import { createFileCatalogLoaders } from '../platform/fileCatalogLoaders';
import { runCallable } from '../runCallable';
import { createCatalogs } from './catalogs';
import { PRICE_FLAGS_PATH } from './priceFlags';
import { PRICE_REPORTS_PATH, REPORT_RETENTION_DAY_COUNT } from './priceReports';
import { REPORT_RATE_LIMIT } from './reportPrice';

const CAIRO = { latitude: 30.044, longitude: 31.236 };
const SUEZ = { latitude: 29.974, longitude: 32.526 };
const TODAY = getLocalDate(TEST_NOW, 'UTC');
const PRICE = { store: 'Kiosk', amountMinor: 20_00, currency: 'EGP', observedOn: TODAY };
const REPORT = { ...PRICE, barcode: SAMPLE_BARCODES.unlisted, position: CAIRO, isCityCenter: false };
const LOOKUP = { barcode: REPORT.barcode, position: CAIRO };

function createServer() {
  const clock = { now: TEST_NOW, getNow: () => clock.now };
  const services = createFakeBackend({ clock }).serverServices;
  const buildCaller = (userId: string) => ({ userId, email: '', authenticatedAt: TEST_NOW });
  return {
    clock,
    services,
    reportPrice: (fields = {}, userId = 'reporter') =>
      runCallable('reportPrice', { ...REPORT, ...fields }, buildCaller(userId), services),
    findPrices: (userId: string) => runCallable('findPrices', LOOKUP, buildCaller(userId), services),
    async flagFirstPrice(userId: string, isAbusive: boolean) {
      const reportKey = (await this.findPrices(userId)).quotes[0]!.reportKey;
      await runCallable('flagPrice', { ...LOOKUP, reportKey, isAbusive }, buildCaller(userId), services);
    },
    findQuotes: async (position = CAIRO, barcode = REPORT.barcode) =>
      (await runCallable('findPrices', { barcode, position }, buildCaller('shopper'), services)).quotes,
  };
}

describe('catalogues', () => {
  test('lists the ATMs of one area, nearest first', () => {
    const { atms } = createServer().services.catalogs.findAtms(CAIRO);

    const distances = atms.map(({ distanceKm }) => distanceKm);
    expect(distances).toHaveLength(8);
    expect(distances).toEqual([...distances].sort((first, second) => first - second));
  });

  test('quotes only the stores that have the product', async () => {
    const quotes = await createServer().findQuotes(CAIRO, SAMPLE_BARCODES.rice);

    expect(quotes.map(({ store }) => store)).toEqual(['Corner Grocer', 'Nile Market', 'Garden City Foods']);
  });

  test('leaves out a price older than the earliest date', () => {
    expect(createServer().services.catalogs.findPrices(SAMPLE_BARCODES.milk, CAIRO, TODAY).quotes).toHaveLength(1);
  });

  test('a deployment with no import serves nothing', () => {
    const catalogs = createCatalogs(createFileCatalogLoaders(join(__dirname, 'missing')));

    expect(catalogs.findAtms(CAIRO)).toEqual({ atms: [] });
    expect(catalogs.findPrices(REPORT.barcode, CAIRO, TODAY)).toEqual({ quotes: [] });
  });

  test('loads only the catalogue that is used, once', () => {
    const loaders = { loadAtmCatalog: jest.fn(), loadPriceCatalog: jest.fn() };
    const catalogs = createCatalogs(loaders);

    catalogs.findAtms(CAIRO);
    catalogs.findAtms(SUEZ);

    expect(loaders.loadAtmCatalog).toHaveBeenCalledTimes(1);
    expect(loaders.loadPriceCatalog).not.toHaveBeenCalled();
  });
});

describe('price reports', () => {
  let server: ReturnType<typeof createServer>;
  beforeEach(() => {
    server = createServer();
  });

  test('another shopper sees the price with no reporter and no position', async () => {
    await server.reportPrice();

    expect(await server.findQuotes()).toEqual([
      { ...PRICE, source: 'shopper', distanceKm: expect.any(Number), reportKey: expect.any(String) },
    ]);
  });

  test('the stored position is the centre of a 3 km cell', async () => {
    await server.reportPrice();

    const [report] = await server.services.database.listDocuments(PRICE_REPORTS_PATH);
    expect(report?.data.position).toEqual({ latitude: 30.03, longitude: 31.23 });
  });

  test('a report for a whole city has no distance', async () => {
    await server.reportPrice({ isCityCenter: true });

    expect(await server.findQuotes()).toEqual([{ ...PRICE, source: 'shopper', reportKey: expect.any(String) }]);
  });

  test('a report is found across a cell boundary', async () => {
    await server.reportPrice();

    expect(await server.findQuotes({ ...CAIRO, latitude: 29.96 })).toHaveLength(1);
  });

  test('a report is not found outside the search radius', async () => {
    await server.reportPrice();

    expect(await server.findQuotes(SUEZ)).toEqual([]);
  });

  test('the latest report of a store wins', async () => {
    await server.reportPrice();
    server.clock.now += 1;
    await server.reportPrice({ store: 'KIOSK', amountMinor: 21_00 }, 'other');

    expect(await server.findQuotes()).toMatchObject([{ amountMinor: 21_00 }]);
  });

  test("a future date is replaced by the server's", async () => {
    await server.reportPrice({ observedOn: '2099-01-01' });

    expect(await server.findQuotes()).toMatchObject([{ observedOn: TODAY }]);
  });

  test('an expired report is not shown', async () => {
    await server.reportPrice();
    server.clock.now += (REPORT_RETENTION_DAY_COUNT + 1) * DAY_MS;

    expect(await server.findQuotes()).toEqual([]);
  });

  test.each([
    { barcode: '2000000000016' },
    { amountMinor: 0 },
    { currency: 'ABC' },
    { store: ' ' },
    { store: 'Visit https://example.com' },
    { productName: 'Call 01001234567' },
    { position: { latitude: 91, longitude: 0 } },
  ])('refuses %j', async (fields) => {
    await expect(server.reportPrice(fields)).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  test('refuses a report past the daily limit', async () => {
    for (let count = 0; count < REPORT_RATE_LIMIT.maxRequestCount; count++) await server.reportPrice();

    await expect(server.reportPrice()).rejects.toMatchObject({ code: 'rateLimited' });
  });

  test("deleting an account removes only that user's reports", async () => {
    await server.reportPrice();
    await server.reportPrice({ store: 'Bakery' }, 'other');

    await createDeletionJob(server.services, 'reporter');
    await runDeletionPass(server.services, 'reporter');

    expect(await server.findQuotes()).toMatchObject([{ store: 'Bakery' }]);
  });
});

describe('flagged prices', () => {
  async function createFlaggedPrice(userIds: string[], isAbusive: boolean) {
    const server = createServer();
    await server.reportPrice({ productName: 'Rude name' });
    for (const userId of userIds) await server.flagFirstPrice(userId, isAbusive);
    return server;
  }

  test("hiding covers the author's later prices", async () => {
    const server = await createFlaggedPrice(['shopper'], false);

    await server.reportPrice({ store: 'Bakery' });

    expect(await server.findQuotes()).toEqual([]);
  });

  test("hiding covers the author's product name", async () => {
    const server = await createFlaggedPrice(['shopper'], false);

    expect((await server.findPrices('shopper')).productName).toBeUndefined();
  });

  test.each([
    [['first', 'second'], true, 1],
    [['first', 'second', 'third'], true, 0],
    [['first', 'second', 'third'], false, 1],
  ])('after flags by %j with isAbusive %s, others see %i prices', async (userIds, isAbusive, expectedCount) => {
    const server = await createFlaggedPrice(userIds, isAbusive);

    expect(await server.findQuotes()).toHaveLength(expectedCount);
  });

  test('the author gets no key with which to flag their own price', async () => {
    const server = await createFlaggedPrice([], false);

    expect((await server.findPrices('reporter')).quotes[0]!.reportKey).toBeUndefined();
  });

  test.each(['shopper', 'reporter'])('deleting the account of the %s deletes the flag', async (userId) => {
    const { services } = await createFlaggedPrice(['shopper'], true);

    await createDeletionJob(services, userId);
    await runDeletionPass(services, userId);

    expect(await services.database.listDocuments(PRICE_FLAGS_PATH)).toEqual([]);
  });
});
