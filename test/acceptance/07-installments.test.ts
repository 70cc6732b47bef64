import { buildTestTransaction, buildTestWallet, TEST_NOW } from '@safi/core/testing';

import { createAccount, openPhone, waitUntil } from '../browser';

test('a purchase of 1000 in 12 installments has 11 payments of 83.33 and a last of 83.37', async () => {
  const purchase = buildTestTransaction({ id: 'purchase', merchant: 'B.TECH', amountMinor: 1_000_00 });
  const account = await createAccount({ records: { wallets: [buildTestWallet()], transactions: [purchase] } });
  const phone = await openPhone(account, {
    now: TEST_NOW,
    route: ['TransactionDetail', { transactionId: 'purchase' }],
  });
  const { t, page } = phone;

  await phone.pressText(t('installments.paymentCount', { count: 12 }));
  await phone.pressText(/^Next payment/);

  await phone.waitForText(t('installments.detail.schedule'));
  const amounts = await page.getByTestId('occurrenceAmount').allTextContents();
  expect(amounts).toEqual([...Array<string>(11).fill('83.33'), '83.37']);
  await waitUntil(async () => expect(await account.readRecords('installmentPlans')).toHaveLength(1));
});
