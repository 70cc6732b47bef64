import { ApiError } from '@safi/core/api';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_BARCODES } from '~/dev/catalogs/sampleCatalogs';
import { buildInboxRecords, buildTestAlert } from '~/dev/fixtures/inboxRecords';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressControl } from '~/test/components/userActions';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

const denyLocation: RenderOptions['prepareFakes'] = ({ services }) => services.location.setPermission('denied');

describe('nearby ATMs', () => {
  test('sends a rounded position and nothing else', async () => {
    const { services, openRoute, t } = await renderApp();
    const callFunction = jest.spyOn(services.serverFunctions, 'callFunction');

    await openRoute('NearbyAtms');
    await screen.findByText(t('atms.nearest'));

    expect(callFunction.mock.calls).toEqual([['findAtms', { position: { latitude: 30.044, longitude: 31.236 } }]]);
  });

  test("hands directions to the phone's maps app", async () => {
    const { services } = await renderApp({ route: 'NearbyAtms' });

    await pressControl(/^Directions to NBE/);

    expect(services.links.openedDestinations).toEqual([{ latitude: expect.closeTo(30.0468, 4), longitude: 31.2357 }]);
  });

  test('remembers the chosen city after a restart', async () => {
    const { restartApp, openRoute, t } = await renderApp({ route: 'NearbyAtms', prepareFakes: denyLocation });
    fireEvent.press(await screen.findByText('Alexandria'));
    await flushUpdates();

    await restartApp();
    await openRoute('NearbyAtms');

    expect(await screen.findByText(t('atms.nearestToCenter'))).toBeOnTheScreen();
  });

  test('says so when the area has no data', async () => {
    const { t } = await renderApp({ route: 'NearbyAtms', prepareFakes: denyLocation });

    fireEvent.press(await screen.findByText('Suez'));

    expect(await screen.findByText(t('atms.empty.title'))).toBeOnTheScreen();
  });

  test('a server failure does not blame the connection', async () => {
    const { services, openRoute, t } = await renderApp();
    jest.spyOn(services.serverFunctions, 'callFunction').mockRejectedValue(new ApiError('network'));

    await openRoute('NearbyAtms');

    expect(await screen.findByText(t('places.failed'))).toBeOnTheScreen();
  });

  test('needs a connection, and loads when it returns', async () => {
    const { setOnline, openRoute, t } = await renderApp();
    await setOnline(false);
    await openRoute('NearbyAtms');
    await screen.findByText(t('common.states.needsConnectionTitle'));

    await setOnline(true);

    expect(await screen.findByText(t('atms.nearest'))).toBeOnTheScreen();
  });
});

describe('price comparison', () => {
  test('a grocery text leads to the scanner', async () => {
    const records = buildInboxRecords({
      waiting: [buildTestAlert('Your card 2046 was charged EGP 90.00 at CARREFOUR')],
    });
    const { t } = await renderApp({ records, route: 'ReviewInbox' });

    await pressControl(t('prices.title'));

    expect(screen.getByText(t('prices.scan.hint'))).toBeOnTheScreen();
  });

  test('a scanned barcode opens its prices', async () => {
    const { services, t } = await renderApp({ route: 'PriceCompare' });

    act(() => services.barcodeScanner.scanBarcode(SAMPLE_BARCODES.milk));

    expect(await screen.findByText(t('prices.priceCount', { count: 4 }))).toBeOnTheScreen();
  });

  test.each([
    [SAMPLE_BARCODES.milk, 'prices.lowest'],
    ['2000000000016', 'prices.barcode.errors.checkDigit'],
  ] as const)('with the camera denied, typing %s shows %s', async (barcode, messageKey) => {
    const { t } = await renderApp({
      route: 'PriceCompare',
      prepareFakes: ({ services }) => services.barcodeScanner.setPermission('denied'),
    });

    fireEvent.changeText(screen.getByLabelText(t('prices.barcode.label')), barcode);
    await pressControl(t('prices.barcode.submit'));

    expect(await screen.findByText(t(messageKey))).toBeOnTheScreen();
  });

  test('a report that fails offline keeps what was typed', async () => {
    const { setOnline, t } = await renderApp({ route: ['ProductPrices', { barcode: SAMPLE_BARCODES.unlisted }] });
    await pressControl(t('prices.report.title'));
    fireEvent.changeText(screen.getByLabelText(t('prices.report.price')), '12.50');
    fireEvent.changeText(screen.getByLabelText(t('prices.report.store')), 'Kiosk');
    await setOnline(false);

    await pressControl(t('prices.report.submit'));

    expect(await screen.findByText(t('prices.report.errors.network'))).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Kiosk')).toBeOnTheScreen();
  });
});
