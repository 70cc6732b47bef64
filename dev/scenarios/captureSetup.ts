import { buildTestWallet } from '@safi/core/testing';

import type { AppDriver } from '../automation/appDriver';
import type { Scenario } from '../automation/scenario';

const IPHONE = { account: 'empty', route: 'CaptureSetup' } as const;
const ANDROID = { ...IPHONE, platform: 'android' } as const;

async function createToken({ pressText, t, waitForText }: AppDriver): Promise<void> {
  await pressText(t('captureSetup.methods.url'));
  await pressText(t('captureSetup.intake.create'));
  await waitForText(t('captureSetup.intake.replaceToken'));
}

async function agreeToSmsCapture({ pressText, t }: AppDriver): Promise<void> {
  await pressText(t('captureSetup.sms.allow'));
  await pressText(t('captureSetup.disclosure.agree'));
}

function installApps(): void {
  window.safi.services.bankCapture.installedApps.push(
    { packageName: 'com.cibeg.ddc1.digitalbanking.live', label: 'CIB Mobile Banking' },
    { packageName: 'com.emeint.android.myservices', label: 'Ana Vodafone' },
    { packageName: 'com.example.notes', label: 'Notes' },
  );
}

/** NBE texts for five days, and then only CIB does. */
function stopOneBank(): void {
  const { bankCapture, clock } = window.safi.services;
  for (const [index, sender] of [...Array<string>(5).fill('NBE'), ...Array<string>(6).fill('CIB')].entries()) {
    clock.setNow(clock.getNow() + 24 * 60 * 60 * 1000);
    bankCapture.receiveMessage({ sender, text: `Purchase of EGP ${40 + index}.00 at UBER` });
  }
}

export const scenarios: Scenario[] = [
  { ...IPHONE, name: 'ios', runSteps: ({ pressText, t }) => pressText(t('common.actions.next')) },
  {
    name: 'ios-27-tested',
    route: 'CaptureSetup',
    osVersion: '27.1',
    height: 1150,
    runSteps: async ({ pressText, t }) => {
      await pressText(t('captureSetup.test.send'));
      await pressText(t('captureSetup.steps.passMessage.title'));
    },
  },
  {
    ...IPHONE,
    name: 'ios-url',
    height: 1260,
    runSteps: async (driver) => {
      await createToken(driver);
      await driver.pressText(driver.t('captureSetup.steps.addUrlAction.title'));
    },
  },
  { ...IPHONE, name: 'ios-notifications', route: 'NotificationCapture', osVersion: '27.1' },
  {
    ...IPHONE,
    name: 'apple-pay',
    height: 1050,
    runSteps: async ({ pressText, t }) => {
      await pressText(t('captureSetup.methods.applePay'));
      await pressText(t('captureSetup.steps.passPayment.title'));
    },
  },
  {
    ...IPHONE,
    name: 'apple-pay-review',
    route: 'ReviewInbox',
    records: { wallets: [buildTestWallet()] },
    runSteps: ({ page }) =>
      page.evaluate(() =>
        window.safi.services.bankCapture.receiveMessage({
          channel: 'applePay',
          sender: 'Platinum Visa',
          text: 'Gourmet',
          amount: 'EGP 120.00',
        }),
      ),
  },
  {
    ...IPHONE,
    name: 'empty-run',
    height: 1250,
    runSteps: async ({ page, pressText, t }) => {
      await page.evaluate(() => window.safi.services.bankCapture.receiveMessage({ sender: '', text: '' }));
      await pressText(t('common.actions.next'));
      await pressText(t('captureSetup.test.send'));
    },
  },
  { ...IPHONE, name: 'past-text-shortcut', route: 'PastTextShortcut' },
  {
    name: 'silent-source',
    account: 'empty',
    records: { wallets: [buildTestWallet()] },
    runSteps: ({ page }) => page.evaluate(stopOneBank),
  },
  {
    ...ANDROID,
    name: 'listener-unbound',
    route: 'NotificationCapture',
    prepareFakes: () =>
      void Object.assign(window.safi.services.bankCapture, { hasNotificationAccess: true, canConnectListener: false }),
  },
  { ...ANDROID, name: 'android', height: 950 },
  {
    ...ANDROID,
    name: 'android-push-country',
    records: ({ data }) => ({ users: [{ ...data.profile, country: 'GB' }] }),
  },
  { ...ANDROID, name: 'android-disclosure', runSteps: ({ pressText, t }) => pressText(t('captureSetup.sms.allow')) },
  { ...ANDROID, name: 'android-banner', runSteps: agreeToSmsCapture },
  {
    ...ANDROID,
    name: 'android-denied',
    prepareFakes: () => window.safi.services.bankCapture.smsPermission.setPromptAnswer('denied'),
    runSteps: agreeToSmsCapture,
  },
  {
    ...ANDROID,
    name: 'android-url-offline',
    runSteps: async ({ page, pressText, t }) => {
      await page.evaluate(() => window.safi.services.connectivity.setOnline(false));
      await pressText(t('captureSetup.methods.url'));
      await pressText(t('captureSetup.test.send'));
    },
  },
  {
    ...ANDROID,
    name: 'android-url-words',
    height: 1260,
    runSteps: async ({ pressText, t }) => {
      await pressText(t('captureSetup.methods.url'));
      await pressText(t('captureSetup.steps.chooseSmsTrigger.title'));
    },
  },
  { ...ANDROID, name: 'bank-apps', route: 'NotificationCapture', prepareFakes: installApps },
  { ...ANDROID, name: 'bank-apps-empty', route: 'NotificationCapture' },
  { name: 'home-hint', account: 'empty', records: { wallets: [buildTestWallet()] } },
];
