import { buildTestTransaction, buildTestWallet } from '@safi/core/testing';

import { createAccount, openPhone, waitUntil } from '../browser';

test('a target of 3000 with 1000 spent and 10 days left gives a safe-to-spend of 200', async () => {
  const transactions = [buildTestTransaction({ amountMinor: 1_000_00, localDate: '2026-12-05' })];
  const account = await createAccount({ records: { wallets: [buildTestWallet()], transactions } });
  const phone = await openPhone(account, { now: Date.parse('2026-12-22T10:00:00Z') });

  await phone.pressText('Set a monthly target');
  await phone.fillField(phone.t('budgets.editor.target.field'), '3000');
  await phone.pressText('Save');

  const figure = phone.page.getByTestId('safeToSpend');
  await waitUntil(async () => expect(await figure.textContent()).toBe('EGP\u00a0200.00'));
});
