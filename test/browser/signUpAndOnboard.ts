import { fillOnboarding } from '../../dev/automation/onboardingSteps';
import { createLogin } from './createAccount';
import { openPhone, type Phone } from './openPhone';

/** Creates an account through the screens of a fresh install. Returns the phone, which shows Capture Setup. */
export async function signUpAndOnboard(): Promise<Phone> {
  const { email, password } = createLogin();
  const phone = await openPhone();
  const { t, fill, press } = phone;
  await press(t('auth.switchToSignUp'));
  await fill(t('auth.email'), email);
  await fill(t('auth.newPassword'), password);
  await press(t('auth.signUp'));
  await fillOnboarding(phone);
  await press(t('onboarding.wallet.finish'));
  return phone;
}
