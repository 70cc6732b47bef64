import { buildTestWallet } from '@safi/core/testing';

import { createAccount, openPhone } from '../browser';

test('a transaction added in airplane mode reaches a second Pro phone after reconnecting', async () => {
  const account = await createAccount({ plan: 'pro', records: { wallets: [buildTestWallet()] } });
  const firstPhone = await openPhone(account);
  const secondPhone = await openPhone(account);
  const { t } = firstPhone;
  await firstPhone.setOnline(false);
  await firstPhone.pressText(t('common.tabs.add'));
  await firstPhone.fillField(t('quickAdd.field'), 'koshari 65');
  await firstPhone.pressText(/^Save 1 entry/);
  await firstPhone.waitForText(/^Added 1 entry/);
  expect(await account.readRecords('transactions')).toEqual([]);

  await firstPhone.setOnline(true);

  await secondPhone.waitForText(/koshari/i);
  expect(await account.readRecords('transactions')).toMatchObject([{ amountMinor: 6500 }]);
});
