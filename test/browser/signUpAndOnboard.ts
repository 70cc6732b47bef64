import { fillOnboarding } from '../../dev/automation/onboardingSteps';
import { createLogin } from './createAccount';
import { openPhone, type Phone } from './openPhone';

/** Creates an account through the screens of a fresh install. Returns the phone, which shows Capture Setup. */
export async function signUpAndOnboard(): Promise<Phone> {
  const { email, password } = createLogin();
  const phone = await openPhone();
  const { t, fillField, pressText } = phone;
  await pressText(t('auth.switchToSignUp'));
  await fillField(t('auth.email'), email);
  await fillField(t('auth.newPassword'), password);
  await pressText(t('auth.signUp'));
  await fillOnboarding(phone);
  await pressText(t('onboarding.wallet.finish'));
  return phone;
}
