import { buildTestWallet, TEST_USER_ID } from '@safi/core/testing';

import type { AppDriver } from '../automation/appDriver';
import { fillOnboarding } from '../automation/onboardingSteps';
import type { Scenario } from '../automation/scenario';

const setOffline = (): void => window.safi.services.connectivity.setOnline(false);

function expireSignIn({ page }: AppDriver): Promise<void> {
  return page.evaluate(() => window.safi.services.auth.signOut());
}

async function replacePhone({ page, waitForText, t }: AppDriver): Promise<void> {
  await page.waitForFunction(() =>
    window.safi
      .getMemoryFakes()
      .backend.server.getRecords()
      .some(({ collection }) => collection === 'entitlements'),
  );
  await page.evaluate(() =>
    window.safi.services.serverFunctions.callFunction('claimDevice', { deviceId: 'otherPhone' }),
  );
  await waitForText(t('account.replaced.title'));
}

function refuseWallets(): void {
  window.safi.getMemoryFakes().backend.server.setRefusal(({ collection }) => collection === 'wallets');
}

async function openRefusedRecords(driver: AppDriver): Promise<void> {
  await fillOnboarding(driver);
  await driver.pressText(driver.t('onboarding.wallet.finish'));
  await driver.openRoute('SyncStatus');
}

function stopSync(): void {
  const { remoteStore, connectivity } = window.safi.services;
  remoteStore.readDocuments = () => Promise.reject(new TypeError('documents is undefined'));
  connectivity.setOnline(false);
  connectivity.setOnline(true);
}

export const scenarios: Scenario[] = [
  { name: 'unconfigured', gallery: 'unconfigured' },
  {
    name: 'restoring',
    prepareFakes() {
      const { remoteStore } = window.safi.services;
      const { readDocuments } = remoteStore;
      remoteStore.readDocuments = (query, pageSize) =>
        query.collection === 'captures' ? new Promise(() => undefined) : readDocuments(query, pageSize);
    },
  },
  { name: 'restoreOffline', account: 'empty', prepareFakes: setOffline },
  {
    name: 'storageError',
    account: 'empty',
    prepareFakes: () => window.safi.getMemoryFakes().storage.failReads('deviceId'),
  },
  { name: 'synced', account: 'empty', route: 'SyncStatus' },
  { name: 'syncOffline', route: 'SyncStatus', runSteps: ({ page }) => page.evaluate(setOffline) },
  { name: 'restoreStopped', prepareFakes: stopSync },
  { name: 'syncStopped', route: 'SyncStatus', runSteps: ({ page }) => page.evaluate(stopSync) },
  { name: 'refused', account: 'new', prepareFakes: refuseWallets, runSteps: openRefusedRecords },
  {
    name: 'discardRefused',
    account: 'new',
    prepareFakes: refuseWallets,
    async runSteps(driver) {
      await openRefusedRecords(driver);
      await driver.page.getByTestId('discardRefusedRecord').click();
    },
  },
  {
    name: 'notices',
    account: 'empty',
    records: { wallets: [buildTestWallet()] },
    route: 'Tabs',
    async runSteps(driver) {
      await replacePhone(driver);
      await expireSignIn(driver);
    },
  },
  {
    name: 'takeover',
    account: 'empty',
    route: 'Tabs',
    async runSteps(driver) {
      await replacePhone(driver);
      await driver.openRoute('Settings');
      await driver.pressText(driver.t('inbox.options.autoPost'));
    },
  },
  {
    name: 'signOutWarnings',
    account: 'empty',
    route: 'Settings',
    records: ({ now }) => ({
      captures: [
        {
          id: 'text',
          channel: 'sms',
          sender: 'MOM',
          rawText: 'I paid EGP 200',
          receivedAt: now,
          confidence: 0,
          state: 'failed',
          countsTowardQuota: false,
          isSenderUnconfirmed: true,
        },
      ],
    }),
    prepareFakes: () => window.safi.services.secureStorage.setItem('intakeToken.user1', 'token'),
    runSteps: ({ pressText, t }) => pressText(t('account.signOut.action')),
  },
  {
    name: 'signInAgain',
    account: 'empty',
    route: 'SyncStatus',
    async runSteps(driver) {
      await expireSignIn(driver);
      await driver.pressText(driver.t('account.signInAgain.action'));
    },
  },
  { name: 'privacy', account: 'empty', route: 'Privacy', height: 1720 },
  {
    name: 'deletion',
    account: 'empty',
    route: 'DeleteAccount',
    records: ({ data: { ledger }, language }) => ({
      ledgers: [
        { ...ledger, id: 'home', isShared: true, name: language === 'ar' ? 'البيت' : 'Home' },
        {
          ...ledger,
          id: 'office',
          isShared: true,
          name: language === 'ar' ? 'المكتب' : 'Office',
          ownerId: 'user2',
          memberIds: ['user2', TEST_USER_ID],
        },
      ],
    }),
  },
  {
    name: 'deletionConfirm',
    account: 'empty',
    route: 'DeleteAccount',
    runSteps: ({ pressText, t }) => pressText(t('account.deletion.start')),
  },
];
