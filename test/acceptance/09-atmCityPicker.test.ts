import { INBOX_WALLETS } from '../../dev/fixtures/inboxRecords';
import { createAccount, openPhone } from '../browser';

test('Nearby ATMs on an ATM capture shows the city picker when location is denied', async () => {
  const account = await createAccount({ records: { wallets: INBOX_WALLETS } });
  await account.sendAlert({ sender: 'CIB', text: 'ATM withdrawal of EGP 2,000.00 with your card 2046' });
  const phone = await openPhone(account, { route: 'ReviewInbox' });
  await phone.page.evaluate(() => window.safi.services.location.setPermission('denied'));

  await phone.pressText(phone.t('atms.title'));

  await phone.waitForText(phone.t('places.cityCredit'));
  await phone.pressText('Alexandria');
  await phone.waitForText(phone.t('atms.nearestToCenter'));
  expect(await phone.page.getByRole('button', { name: /^Directions to/ }).count()).toBe(8);
});
