import { SAMPLE_BARCODES } from '../../dev/catalogs/sampleCatalogs';
import { createAccount, openPhone } from '../browser';

test('a reported price is stored by the server and joins the comparison', async () => {
  const phone = await openPhone(await createAccount(), { route: ['ProductPrices', { barcode: SAMPLE_BARCODES.rice }] });

  await phone.pressText(phone.t('prices.report.title'));
  await phone.fillField(phone.t('prices.report.price'), '33.25');
  await phone.fillField(phone.t('prices.report.store'), 'Station Kiosk');
  await phone.pressText(phone.t('prices.report.submit'));

  await phone.waitForText(phone.t('prices.priceCount', { count: 4 }));
  expect(await phone.locateText('Station Kiosk').isVisible()).toBe(true);
});
