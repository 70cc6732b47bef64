import type { AppDriver } from './appDriver';

export async function openMonthStartStep({ fill, press, t }: AppDriver): Promise<void> {
  await fill(t('onboarding.profile.name'), 'Mona');
  await press(t('common.actions.continue'));
  await press(t('common.fields.monthStartDay', { day: 25 }));
}

/** Fills in every step, with a CIB account that ends in 4417 and holds 12,500. Does not finish. */
export async function fillOnboarding(driver: AppDriver): Promise<void> {
  const { fill, press, t } = driver;
  await openMonthStartStep(driver);
  await press(t('common.actions.continue'));
  await fill(t('wallets.form.last4'), '4417');
  await fill(t('wallets.form.balance'), '12500');
  await fill(t('wallets.form.name'), 'CIB');
}
