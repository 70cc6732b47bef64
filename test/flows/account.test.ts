import { buildTestWallet } from '@safi/core/testing';

import { createAccount, openPhone, waitUntil } from '../browser';

const records = { wallets: [buildTestWallet({ name: 'Salary account' })] };

test('a new phone restores a free account and takes over from the old one', async () => {
  const account = await createAccount({ records });
  const oldPhone = await openPhone(account);
  await waitUntil(async () => expect(await account.readRecords('entitlements')).toHaveLength(1));

  const newPhone = await openPhone(account);

  await newPhone.waitForText('Salary account');
  await oldPhone.waitForText(oldPhone.t('account.replaced.activate'));
  expect(await newPhone.locateText(newPhone.t('account.replaced.activate')).count()).toBe(0);
});

test('deleting the account signs out and erases the backup', async () => {
  const account = await createAccount({ records });
  const { t, fillField, pressText, waitForText } = await openPhone(account, { route: 'DeleteAccount' });

  await pressText(t('account.deletion.start'));
  await fillField(t('auth.password'), account.password);
  await pressText(t('account.deletion.confirm'));

  await waitForText(t('account.deletion.done'));
  await waitUntil(async () => expect(await account.readRecords('wallets')).toEqual([]));
});
