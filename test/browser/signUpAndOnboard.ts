import { fillOnboarding } from '../../dev/automation/onboardingSteps';
import { createLogin } from './createAccount';
import { openPhone, type Phone } from './openPhone';

export async function signUp({ t, fillField, pressText }: Phone): Promise<void> {
  const { email, password } = createLogin();
  await pressText(t('auth.switchToSignUp'));
  await fillField(t('auth.email'), email);
  await fillField(t('auth.newPassword'), password);
  await pressText(t('auth.signUp'));
}

/** Creates an account through the screens of a fresh install. Returns the phone, which shows Capture Setup. */
export async function signUpAndOnboard(): Promise<Phone> {
  const phone = await openPhone();
  await signUp(phone);
  await fillOnboarding(phone);
  await phone.pressText(phone.t('onboarding.wallet.finish'));
  return phone;
}
