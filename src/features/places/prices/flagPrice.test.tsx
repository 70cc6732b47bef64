import { screen } from '@testing-library/react-native';

import { SAMPLE_BARCODES } from '~/dev/catalogs/sampleCatalogs';
import { runCallable } from '~/functions/src/runCallable';
import { renderApp } from '~/test/components/renderApp';
import { pressControl } from '~/test/components/userActions';

test.each(['prices.flag.hide', 'prices.flag.report'] as const)(
  "%s removes another shopper's price",
  async (labelKey) => {
    const { backend, openRoute, t } = await renderApp();
    const barcode = SAMPLE_BARCODES.unlisted;
    const price = { store: 'Kiosk', amountMinor: 20_00, currency: 'EGP', observedOn: '2027-01-15' };
    const report = { ...price, barcode, position: { latitude: 30.044, longitude: 31.236 }, isCityCenter: false };
    await runCallable(
      'reportPrice',
      report,
      { userId: 'other', email: '', authenticatedAt: 0 },
      backend.serverServices,
    );
    await openRoute(['ProductPrices', { barcode }]);
    await pressControl(t('prices.flag.open', { name: 'Kiosk' }));

    await pressControl(t(labelKey));

    expect(await screen.findByText(t('prices.empty.title'))).toBeOnTheScreen();
  },
);
