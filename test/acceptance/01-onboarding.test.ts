import { signUpAndOnboard } from '../browser/signUpAndOnboard';

test('after onboarding, Home shows the wallet, a safe-to-spend of 0 and the target prompt', async () => {
  const { t, page, pressText, waitForText } = await signUpAndOnboard();

  await pressText(t('captureSetup.later'));

  await waitForText('Set a monthly target');
  expect(await page.getByTestId('safeToSpend').getAttribute('aria-label')).toBe('0.00 EGP');
  expect(await page.getByTestId('home').innerText()).toMatch(/CIB.*12,500\.00/s);
});
