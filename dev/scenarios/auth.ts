import type { AppDriver } from '../automation/appDriver';
import type { Scenario } from '../automation/scenario';

async function openPasswordReset({ fill, press, t }: AppDriver): Promise<void> {
  await fill(t('auth.email'), 'mona@example.com');
  await press(t('auth.forgotPassword'));
}

export const scenarios: Scenario[] = [
  {
    name: 'wrongPassword',
    account: 'signedOut',
    async steps({ fill, press, waitForText, t }) {
      await fill(t('auth.email'), 'mona@example.com');
      await fill(t('auth.password'), 'password');
      await press(t('auth.signIn'));
      await waitForText(t('auth.errors.wrongCredentials'));
    },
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
