import { buildTestWallet } from '@safi/core/testing';

import { createAccount, openPhone } from '../browser';

test('with the lock on, a reopened app hides its screen and its open sheet until authentication succeeds', async () => {
  const account = await createAccount({ records: { wallets: [buildTestWallet({ name: 'Payroll' })] } });
  const { page, t, pressText, fillField, locateText, waitForText, waitForNoText } = await openPhone(account);
  await pressText(t('home.openSettings'));
  await pressText(t('lock.setting'));
  await page.waitForFunction(() => window.safi.services.screenPrivacy.isAppSwitcherProtected);
  await pressText(t('common.actions.back'));
  await pressText(t('common.tabs.add'));
  await fillField(t('quickAdd.field'), 'ring 9000');

  await page.evaluate(() => {
    const { appLifecycle, biometrics } = window.safi.services;
    biometrics.setOutcome('failed');
    appLifecycle.setState('background');
    appLifecycle.setState('active');
  });

  await waitForText(t('lock.errors.failed'));
  await page.evaluate(() => window.safi.services.biometrics.setOutcome('pending'));
  await pressText(t('lock.unlock'));
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Payroll|9,?000/);
  expect(await page.locator('textarea').evaluate((field) => field.checkVisibility({ opacityProperty: true }))).toBe(
    false,
  );

  await page.evaluate(() => window.safi.services.biometrics.completePrompt('success'));

  await waitForNoText(t('lock.title'));
  expect(await page.locator('body').ariaSnapshot()).toMatch(/Payroll/);
  expect(await locateText(t('quickAdd.field')).inputValue()).toBe('ring 9000');
});
