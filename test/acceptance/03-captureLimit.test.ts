import { FREE_CAPTURE_LIMIT } from '@safi/core/capture';

import { buildQuotaCaptures, INBOX_WALLETS } from '../../dev/fixtures/inboxRecords';
import { createAccount, openPhone } from '../browser';
import { enableAutoPost } from './enableAutoPost';

test('a bank text past the free limit stays pending as "over limit" and creates no transaction', async () => {
  const captures = buildQuotaCaptures(FREE_CAPTURE_LIMIT, Date.now());
  const account = await createAccount({ records: { wallets: INBOX_WALLETS, captures } });
  const phone = await openPhone(account, { route: 'ReviewInbox' });
  await enableAutoPost(phone, account);

  await account.sendAlert({ sender: 'CIB', text: 'Your card 2046 was charged EGP 140.00 at UBER' });

  await phone.waitForText(phone.t('inbox.status.overLimit'));
  const pendingCaptures = (await account.readRecords('captures')).filter(({ state }) => state === 'pending');
  expect(pendingCaptures).toMatchObject([{ parsed: { amountMinor: 140_00 } }]);
  expect(await account.readRecords('transactions')).toEqual([]);
});
