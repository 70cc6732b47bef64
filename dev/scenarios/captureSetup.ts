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
  await driver.openRoute('PastTexts');
}

async function findPastTexts(driver: AppDriver): Promise<void> {
  await openPastTexts(driver);
  await driver.pressText(driver.t('captureSetup.pastTexts.find'));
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
  { ...ANDROID, name: 'android' },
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
  { ...ANDROID, name: 'bank-apps', route: 'NotificationCapture', prepareFakes: installApps },
  { ...ANDROID, name: 'bank-apps-empty', route: 'NotificationCapture' },
  { ...ANDROID, name: 'past-texts', runSteps: openPastTexts },
  {
    ...ANDROID,
    name: 'past-texts-reading',
    prepareFakes: () => {
      const { sms } = window.safi.services.bankCapture;
      const firstPage = { entries: [], lastId: 200, scannedCount: 200, remainingCount: 300 };
      if (sms) sms.readPage = (_since, afterId) => new Promise((resolve) => afterId === 0 && resolve(firstPage));
    },
    runSteps: findPastTexts,
  },
  {
    ...ANDROID,
    name: 'past-texts-wallets',
    records: { wallets: [buildTestWallet({ name: 'Main account' })] },
    prepareFakes: fillSmsInbox,
    runSteps: findPastTexts,
  },
  { name: 'home-hint', account: 'empty', records: { wallets: [buildTestWallet()] } },
];
