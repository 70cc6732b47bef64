import { buildTestWallet } from '@safi/core/testing';

import type { AppDriver } from '../automation/appDriver';
import type { Scenario } from '../automation/scenario';

const IPHONE = { account: 'empty', route: 'CaptureSetup' } as const;
const ANDROID = { ...IPHONE, platform: 'android' } as const;

async function createToken({ press, t, waitForText }: AppDriver): Promise<void> {
  await press(t('captureSetup.methods.url'));
  await press(t('captureSetup.intake.create'));
  await waitForText(t('captureSetup.intake.replaceToken'));
}

async function agreeToSmsCapture({ press, t }: AppDriver): Promise<void> {
  await press(t('captureSetup.sms.allow'));
  await press(t('captureSetup.disclosure.agree'));
}

function fillSmsInbox(): void {
  const { bankCapture, clock } = window.safi.services;
  const messages = Array.from({ length: 80 }, (_, index) => {
    const amount = `EGP ${45 + index * 7}.00`;
    const receivedAt = clock.getNow() - (index + 1) * 86_400_000;
    return [
      ['CIB', `Your debit card 4417 was charged ${amount} at UBER. Available balance EGP 18,420.50`],
      ['CIB', `Your credit card 9032 was charged ${amount} at CARREFOUR`],
      ['VF-Cash', `You received ${amount} in your wallet. Your balance is EGP 1,320.00`],
    ]
      .slice(0, 1 + (index % 3))
      .map(([sender = '', text = '']) => ({ sender, text, receivedAt }));
  });
  bankCapture.addInboxMessages(messages.flat());
}

function installApps(): void {
  window.safi.services.bankCapture.installedApps.push(
    { packageName: 'com.cibeg.ddc1.digitalbanking.live', label: 'CIB Mobile Banking' },
    { packageName: 'com.emeint.android.myservices', label: 'Ana Vodafone' },
    { packageName: 'com.example.notes', label: 'Notes' },
  );
}

async function openPastTexts(driver: AppDriver): Promise<void> {
  await agreeToSmsCapture(driver);
  await driver.navigate('PastTexts');
}

async function findPastTexts(driver: AppDriver): Promise<void> {
  await openPastTexts(driver);
  await driver.press(driver.t('captureSetup.pastTexts.find'));
}

export const scenarios: Scenario[] = [
  { ...IPHONE, name: 'ios', steps: ({ press, t }) => press(t('common.actions.next')) },
  {
    name: 'ios-27-tested',
    route: 'CaptureSetup',
    osVersion: '27.1',
    height: 1150,
    steps: async ({ press, t }) => {
      await press(t('captureSetup.test.send'));
      await press(t('captureSetup.steps.passMessage.title'));
    },
  },
  {
    ...IPHONE,
    name: 'ios-url',
    height: 1260,
    steps: async (driver) => {
      await createToken(driver);
      await driver.press(driver.t('captureSetup.steps.addUrlAction.title'));
    },
  },
  { ...IPHONE, name: 'ios-notifications', route: 'NotificationCapture', osVersion: '27.1' },
  { ...ANDROID, name: 'android' },
  { ...ANDROID, name: 'android-disclosure', steps: ({ press, t }) => press(t('captureSetup.sms.allow')) },
  { ...ANDROID, name: 'android-banner', steps: agreeToSmsCapture },
  {
    ...ANDROID,
    name: 'android-denied',
    prepare: () => window.safi.services.bankCapture.smsPermission.setPromptAnswer('denied'),
    steps: agreeToSmsCapture,
  },
  {
    ...ANDROID,
    name: 'android-url-offline',
    steps: async ({ page, press, t }) => {
      await page.evaluate(() => window.safi.services.connectivity.setOnline(false));
      await press(t('captureSetup.methods.url'));
      await press(t('captureSetup.test.send'));
    },
  },
  { ...ANDROID, name: 'bank-apps', route: 'NotificationCapture', prepare: installApps },
  { ...ANDROID, name: 'bank-apps-empty', route: 'NotificationCapture' },
  { ...ANDROID, name: 'past-texts', steps: openPastTexts },
  {
    ...ANDROID,
    name: 'past-texts-reading',
    prepare: () => {
      const { sms } = window.safi.services.bankCapture;
      const firstPage = { entries: [], lastId: 200, scannedCount: 200, remainingCount: 300 };
      if (sms) sms.readPage = (_since, afterId) => new Promise((resolve) => afterId === 0 && resolve(firstPage));
    },
    steps: findPastTexts,
  },
  {
    ...ANDROID,
    name: 'past-texts-wallets',
    records: { wallets: [buildTestWallet({ name: 'Main account' })] },
    prepare: fillSmsInbox,
    steps: findPastTexts,
  },
  { name: 'home-hint', account: 'empty', records: { wallets: [buildTestWallet()] } },
];
