import type { AppDriver } from '../automation/appDriver';
import type { Scenario } from '../automation/scenario';

async function openPasswordReset({ fillField, pressText, t }: AppDriver): Promise<void> {
  await fillField(t('auth.email'), 'mona@example.com');
  await pressText(t('auth.forgotPassword'));
}

async function submitPassword({ fillField, pressText, t }: AppDriver): Promise<void> {
  await fillField(t('auth.email'), 'mona@example.com');
  await fillField(t('auth.password'), 'password');
  await pressText(t('auth.signIn'));
}

export const scenarios: Scenario[] = [
  { name: 'signIn', account: 'signedOut' },
  {
    name: 'offline',
    account: 'signedOut',
    prepareFakes: () => window.safi.services.connectivity.setOnline(false),
    runSteps: submitPassword,
  },
  {
    name: 'wrongPassword',
    account: 'signedOut',
    runSteps: submitPassword,
  },
  {
    name: 'signUp',
    account: 'signedOut',
    platform: 'android',
    runSteps: ({ pressText, t }) => pressText(t('auth.switchToSignUp')),
  },
  { name: 'reset', account: 'signedOut', runSteps: openPasswordReset },
  {
    name: 'resetSent',
    account: 'signedOut',
    async runSteps(driver) {
      await openPasswordReset(driver);
      await driver.pressText(driver.t('auth.reset.send'));
    },
  },
];
