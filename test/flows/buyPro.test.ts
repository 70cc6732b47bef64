import { FREE_CAPTURE_LIMIT } from '@safi/core/capture';

import { buildQuotaCaptures, INBOX_WALLETS } from '../../dev/fixtures/inboxRecords';
import { createAccount, openPhone, waitUntil } from '../browser';

test('buying Pro unlocks a bank text that is over the free limit', async () => {
  const records = { wallets: INBOX_WALLETS, captures: buildQuotaCaptures(FREE_CAPTURE_LIMIT, Date.now()) };
  const account = await createAccount({ records });
  await account.sendAlert({ sender: 'CIB', text: 'Your card 2046 was charged EGP 140.00 at UBER' });
  const { pressText, waitForText, t } = await openPhone(account, { route: 'ReviewInbox' });
  await waitForText(t('inbox.status.overLimit'));

  await pressText(t('common.actions.seePro'));
  await pressText(/Subscribe for EGP\s799\.00 a year/);
  await pressText(t('pro.welcome.continue'));
  await pressText(t('inbox.accept'));

  await waitUntil(async () =>
    expect(await account.readRecords('transactions')).toMatchObject([{ amountMinor: 140_00 }]),
  );
});
