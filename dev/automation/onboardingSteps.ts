import type { AppDriver } from './appDriver';

export async function openStartStep({ fillField, pressText, t }: AppDriver): Promise<void> {
  await fillField(t('onboarding.profile.name'), 'Mona');
  await pressText(t('common.actions.continue'));
}

export async function openMonthStartStep(driver: AppDriver): Promise<void> {
  const { pressText, t } = driver;
  await openStartStep(driver);
  await pressText(t('onboarding.start.type'));
  await pressText(t('common.fields.monthStartDay', { day: 25 }));
}

/** Fills in every step, with a CIB account that ends in 4417 and holds 12,500. Does not finish. */
export async function fillOnboarding(driver: AppDriver): Promise<void> {
  const { fillField, pressText, t } = driver;
  await openMonthStartStep(driver);
  await pressText(t('common.actions.continue'));
  await fillField(t('wallets.form.last4'), '4417');
  await fillField(t('wallets.form.balance'), '12500');
  await fillField(t('wallets.form.name'), 'CIB');
}
