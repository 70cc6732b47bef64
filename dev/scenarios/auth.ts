import type { AppDriver } from '../automation/appDriver';
import type { Scenario } from '../automation/scenario';

async function openPasswordReset({ fill, press, t }: AppDriver): Promise<void> {
  await fill(t('auth.email'), 'mona@example.com');
  await press(t('auth.forgotPassword'));
}

async function submitPassword({ fill, press, t }: AppDriver): Promise<void> {
  await fill(t('auth.email'), 'mona@example.com');
  await fill(t('auth.password'), 'password');
  await press(t('auth.signIn'));
}

export const scenarios: Scenario[] = [
  { name: 'signIn', account: 'signedOut' },
  {
    name: 'offline',
    account: 'signedOut',
    prepare: () => window.safi.services.connectivity.setOnline(false),
    steps: submitPassword,
  },
  {
    name: 'wrongPassword',
    account: 'signedOut',
    steps: submitPassword,
  },
  {
    name: 'signUp',
    account: 'signedOut',
    platform: 'android',
    steps: ({ press, t }) => press(t('auth.switchToSignUp')),
  },
  { name: 'reset', account: 'signedOut', steps: openPasswordReset },
  {
    name: 'resetSent',
    account: 'signedOut',
    async steps(driver) {
      await openPasswordReset(driver);
      await driver.press(driver.t('auth.reset.send'));
    },
  },
];
