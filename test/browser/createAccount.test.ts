import { getPersonalLedgerId } from '@safi/core/records';
import { buildTestWallet } from '@safi/core/testing';

import { createAccount } from './createAccount';

test("stores test records in the account's own ledger", async () => {
  const account = await createAccount({ records: { wallets: [buildTestWallet()] } });

  expect(await account.readRecords('wallets')).toMatchObject([{ ledgerId: getPersonalLedgerId(account.userId) }]);
});

test('gives the Pro plan only to the account that asks for it', async () => {
  const [freeAccount, proAccount] = await Promise.all([createAccount(), createAccount({ plan: 'pro' })]);

  expect(await freeAccount.readRecords('entitlements')).toEqual([]);
  expect(await proAccount.readRecords('entitlements')).toMatchObject([{ plan: 'pro' }]);
});

test('sends a bank text through the intake', async () => {
  const account = await createAccount();

  await account.sendAlert({ sender: 'CIB', text: 'Your card ending 4821 was charged EGP 80.00 at CILANTRO.' });

  expect(await account.readRecords('captures')).toHaveLength(1);
});
