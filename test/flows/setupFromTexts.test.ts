import { formatDecimal, formatMoney } from '@safi/core/money';

import { fillSmsInbox, findInBankTexts } from '../../dev/automation/setupSteps';
import { openStartStep } from '../../dev/automation/onboardingSteps';
import { buildBankHistory, HISTORY_CREDIT_LIMIT_MINOR } from '../../dev/fixtures/bankHistory';
import { openPhone, waitUntil } from '../browser';
import { signUp } from '../browser/signUpAndOnboard';

/** Android's own "Allow" prompt, which the preview does not draw. */
const SYSTEM_TAP_COUNT = 1;

test('a new user gets from sign-up to a true Home in at most 12 taps', async () => {
  const phone = await openPhone(undefined, { platform: 'android' });
  const { t, page } = phone;
  const { alerts, balances } = buildBankHistory(Date.now());
  await fillSmsInbox(phone, alerts);
  let tapCount = SYSTEM_TAP_COUNT;
  const driver: typeof phone = {
    ...phone,
    pressText: (text) => {
      tapCount += 1;
      return phone.pressText(text);
    },
    fillField: (label, value) => {
      tapCount += 1;
      return phone.fillField(label, value);
    },
  };

  await signUp(driver);
  await openStartStep(driver);
  await findInBankTexts(driver);
  await driver.pressText(t('moneySetup.accounts.questions.creditLimit'));
  await page.locator('input:focus').pressSequentially(formatDecimal(HISTORY_CREDIT_LIMIT_MINOR, 'EGP'));
  await driver.pressText(t('common.actions.save'));
  await driver.pressText(t('moneySetup.confirm'));
  await page.getByTestId('safeToSpend').waitFor();

  expect(tapCount).toBeLessThanOrEqual(12);
  await waitUntil(async () => {
    const homeText = await page.getByTestId('home').innerText();
    expect(homeText).toContain(formatMoney(balances.account, 'EGP', { fraction: 'always' }));
    expect(homeText).toContain(formatMoney(Math.abs(balances.card), 'EGP', { fraction: 'always' }));
    expect(homeText).toContain('Iron Gym');
    expect(homeText).not.toContain('Set a monthly target');
  });
});
