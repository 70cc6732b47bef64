import { buildTestWallet } from '@safi/core/testing';

import { createAccount, openPhone, type Phone } from '.';

function canReachServer({ page }: Phone) {
  return page.evaluate(() =>
    window.safi.services.serverFunctions.callFunction('createIntakeToken', {}).then(
      () => true,
      () => false,
    ),
  );
}

test('an offline phone cannot reach the server after a restart, until it is online again', async () => {
  const phone = await openPhone(await createAccount({ records: { wallets: [buildTestWallet()] } }));

  await phone.setOnline(false);
  await phone.restartApp();
  await phone.openRoute('Tabs');
  expect(await canReachServer(phone)).toBe(false);

  await phone.setOnline(true);
  expect(await canReachServer(phone)).toBe(true);
});
