import { buildTestWallet } from '@safi/core/testing';

import { createAccount, openPhone, waitUntil } from '../browser';

test('"coffee 45, taxi 80" adds two expenses that total 125 in Transactions', async () => {
  const account = await createAccount({ records: { wallets: [buildTestWallet()] } });
  const phone = await openPhone(account, { route: ['Tabs', { screen: 'Activity' }] });

  await phone.pressText(phone.t('common.tabs.add'));
  await phone.fillField(phone.t('quickAdd.field'), 'coffee 45, taxi 80');
  await phone.pressText(/^Save 2 entries/);
  await phone.waitForNoText(phone.t('quickAdd.field'));

  await phone.waitForText('Coffee');
  await phone.waitForText('Taxi');
  await phone.waitForText('125.00');
  await waitUntil(async () =>
    expect(await account.readRecords('transactions')).toMatchObject([
      { type: 'expense', amountMinor: 45_00 },
      { type: 'expense', amountMinor: 80_00 },
    ]),
  );
});
