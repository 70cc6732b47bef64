import { INBOX_WALLETS } from '../../dev/fixtures/inboxRecords';
import { createAccount, openPhone, waitUntil } from '../browser';
import { enableAutoPost } from './enableAutoPost';

test('a confident bank text posts on arrival, and Undo returns it to pending', async () => {
  const account = await createAccount({ records: { wallets: INBOX_WALLETS } });
  const phone = await openPhone(account, { route: 'ReviewInbox' });
  await enableAutoPost(phone, account);

  await account.sendAlert({ sender: 'CIB', text: 'Your card 2046 was charged EGP 140.00 at UBER' });

  await waitUntil(async () => expect(await account.readRecords('captures')).toMatchObject([{ state: 'posted' }]));
  await waitUntil(async () =>
    expect(await account.readRecords('transactions')).toMatchObject([{ amountMinor: 140_00 }]),
  );

  await phone.pressText(phone.t('common.actions.undo'));

  await phone.waitForText(phone.t('inbox.acceptAll', { total: 1 }));
  await waitUntil(async () => expect(await account.readRecords('captures')).toMatchObject([{ state: 'pending' }]));
  await waitUntil(async () => expect(await account.readRecords('transactions')).toEqual([]));
  expect((await account.readRecords('captures'))[0]?.confidence).toBeGreaterThanOrEqual(0.9);
});
