import { buildTestWallet, TEST_NOW } from '@safi/core/testing';

import { TINTS } from '@/theme/tokens';
import { createAccount, openPhone, waitUntil, type Phone } from '../browser';

/** Returns the fill of the progress bar with the accessibility label `label`, as `#RRGGBB`. */
async function readBarColor({ page }: Phone, label: string) {
  const fill = page.getByLabel(label, { exact: true }).last().locator(':scope > div > div > div');
  const channels = (await fill.evaluate((element) => getComputedStyle(element).backgroundColor)).match(/\d+/g) ?? [];
  return `#${Buffer.from(channels.map(Number)).toString('hex').toUpperCase()}`;
}

test('a food budget of 1000 warns at 800 and is over at 1050, with one notification for each state', async () => {
  const account = await createAccount({ records: { wallets: [buildTestWallet()] } });
  const phone = await openPhone(account, { route: ['Tabs', { screen: 'Budgets' }], now: TEST_NOW });

  async function spendOnFood(amount: string) {
    await phone.openRoute('TransactionForm');
    await phone.fillField('Amount', amount);
    await phone.fillField(/Merchant/, 'Talabat');
    await phone.pressText('Save');
  }
  const getNotificationTitles = () =>
    phone.page.evaluate(() => window.safi.services.push.shownNotifications.map(({ title }) => title));

  await phone.pressText('Add a limit');
  await phone.pressText('Food');
  await phone.fillField('Monthly limit', '1000');
  await phone.pressText('Save');
  await phone.waitForText('1,000 left');

  await spendOnFood('800');
  await phone.waitForText('Only 200 left');
  expect(await readBarColor(phone, '80%')).toBe(TINTS.light.amber.fill);
  await spendOnFood('250');
  await phone.waitForText('50 over');
  expect(await readBarColor(phone, '105%')).toBe(TINTS.light.red.fill);
  await spendOnFood('10');
  await phone.waitForText('60 over');

  await waitUntil(async () =>
    expect(await getNotificationTitles()).toEqual(['Food: almost used up', 'Food: you’ve gone over']),
  );
});
