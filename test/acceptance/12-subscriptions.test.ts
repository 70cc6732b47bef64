import { buildMonthlyCharges, buildTestWallet, TEST_NOW } from '@safi/core/testing';

import { createAccount, openPhone } from '../browser';

test('monthly charges of 50, 50 and 60 are listed with a price rise and a yearly cost of 720', async () => {
  const transactions = buildMonthlyCharges([50_00, 50_00, 60_00]);
  const account = await createAccount({ records: { wallets: [buildTestWallet()], transactions } });
  const phone = await openPhone(account, { now: TEST_NOW });
  const { t, page } = phone;

  // The hint loads after Home's first render and moves the tools down.
  await phone.waitForText(t('captureSetup.hints.notSetUp.title'));
  await phone.pressText(t('recurring.title'));
  await phone.pressText(t('recurring.subscriptions.title'));

  const rowText = await page.getByRole('button', { name: /^Shahid Next/ }).textContent();
  expect(rowText).toContain(t('recurring.subscriptions.priceRise', { amount: '50' }));
  expect(rowText).toContain(t('recurring.subscriptions.yearlyCost', { amount: '720' }));
});
