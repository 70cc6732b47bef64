import { getIntakeUrl } from '../../dev/emulators/emulatorConfig';
import { postAlert } from '../../dev/emulators/emulatorIntake';
import { waitUntil } from '../browser';
import { signUpAndOnboard } from '../browser/signUpAndOnboard';

const BANK_TEXT =
  'Your debit card ending with#4417 was charged for EGP 340.50 at SEOUDI MARKET. Available balance is EGP 12159.50';

test('a new user turns a bank text into a transaction that survives an offline restart', async () => {
  const { t, page, pressText, setOnline, restartApp } = await signUpAndOnboard();
  const expectPurchaseOnHome = async () => {
    const homeText = await page.getByTestId('home').innerText();
    expect(homeText).toMatch(/CIB.*12,159\.50/s);
    expect(homeText).toMatch(/Seoudi.*340\.50/s);
  };

  await pressText(t('captureSetup.methods.url'));
  await pressText(t('captureSetup.intake.create'));
  const token = await page.getByTestId('intake-token').innerText();
  expect(await page.getByTestId('intake-address').innerText()).toBe(getIntakeUrl());
  expect(await postAlert(token, { sender: 'CIB', text: BANK_TEXT })).toMatchObject({ status: 200 });

  await pressText(t('common.actions.back'));
  await pressText(t('inbox.summary.waiting', { count: 1 }));
  await pressText(t('inbox.accept'));
  await pressText(t('common.actions.back'));
  await waitUntil(expectPurchaseOnHome);

  await setOnline(false);
  await restartApp();
  await waitUntil(expectPurchaseOnHome);
});
