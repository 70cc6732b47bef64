import { HOUR_MS } from '@safi/core/calendar';
import { listPastCaptures, type Alert } from '@safi/core/capture';

import type { AppDriver } from '../automation/appDriver';
import { openStartStep } from '../automation/onboardingSteps';
import type { Scenario } from '../automation/scenario';
import { fillSmsInbox, findInBankTexts } from '../automation/setupSteps';
import { buildBankHistory } from '../fixtures/bankHistory';

const NEW_ANDROID = { account: 'new', platform: 'android' } as const;

async function searchInbox(driver: AppDriver, alerts: readonly Alert[] = []): Promise<void> {
  await openStartStep(driver);
  await fillSmsInbox(driver, alerts);
  await findInBankTexts(driver);
}

function buildSummaryScenario(name: string, runSteps?: (driver: AppDriver) => Promise<void>): Scenario {
  return {
    ...NEW_ANDROID,
    name,
    runSteps: async (driver, { now }) => {
      await searchInbox(driver, buildBankHistory(now).alerts);
      await driver.waitForText(driver.t('moneySetup.title'));
      await runSteps?.(driver);
    },
  };
}

function listUnclearTexts(now: number): Alert[] {
  return [
    { sender: 'CIB', text: 'Card 6120 was charged EGP 340.00 at UBER. Balance EGP 18,420.50' },
    { sender: 'BanK-AlAhly', text: 'EGP 900.00 was transferred from your account 7788 to HANY SAMIR' },
  ].map((message) => ({ ...message, channel: 'sms', receivedAt: now - HOUR_MS }));
}

export const scenarios: Scenario[] = [
  buildSummaryScenario('summary'),
  { ...buildSummaryScenario('expanded', ({ pressText }) => pressText(/3 more|دفعات أخرى/)), height: 1150 },
  buildSummaryScenario('limit', ({ pressText, t }) => pressText(t('moneySetup.accounts.questions.creditLimit'))),
  buildSummaryScenario('circle', async ({ pressText, t }) => {
    await pressText(/Office Gameya.*1,500/);
    await pressText(t('moneySetup.plans.circle.offer'));
  }),
  buildSummaryScenario('target', ({ pressText, t }) => pressText(new RegExp(t('moneySetup.target.title')))),
  buildSummaryScenario('texts', ({ pressText, t }) => pressText(t('moneySetup.seeTexts'))),
  buildSummaryScenario('other-senders', ({ pressText }) => pressText(/other senders|مرسلين آخرين/)),
  buildSummaryScenario('home', async ({ page, pressText, t }) => {
    await pressText(t('moneySetup.confirm'));
    await page.getByTestId('safeToSpend').waitFor();
  }),
  { ...NEW_ANDROID, name: 'questions', runSteps: (driver, { now }) => searchInbox(driver, listUnclearTexts(now)) },
  { ...NEW_ANDROID, name: 'none', runSteps: (driver) => searchInbox(driver) },
  {
    ...NEW_ANDROID,
    name: 'reading',
    prepareFakes: () => {
      const { sms } = window.safi.services.bankCapture;
      const firstPage = { entries: [], lastId: 200, scannedCount: 200, remainingCount: 300 };
      if (sms) sms.readPage = (_since, afterId) => new Promise((resolve) => afterId === 0 && resolve(firstPage));
    },
    runSteps: (driver) => searchInbox(driver),
  },
  { name: 'progress', route: 'SetupProgress' },
  {
    name: 'interrupted',
    account: 'empty',
    route: 'MoneySetup',
    records: ({ now }) => ({ captures: listPastCaptures(buildBankHistory(now, 6).alerts, { country: 'EG' }) }),
    runSteps: async ({ page, pressText, waitForText, t }) => {
      await waitForText(t('moneySetup.title'));
      await page.evaluate(() => {
        const { storage } = window.safi.services;
        const { setItem } = storage;
        storage.setItem = (key, value) =>
          key.startsWith('localValues/') ? setItem(key, value) : Promise.reject(new Error('storage is full'));
      });
      await pressText(t('moneySetup.confirm'));
      await waitForText(t('moneySetup.job.failedMessage'));
      await page.getByRole('button', { name: t('common.actions.back') }).click();
      await waitForText(t('moneySetup.job.resume'));
    },
  },
  {
    name: 'review-offer',
    account: 'empty',
    route: 'ReviewInbox',
    records: ({ now }) => ({ captures: listPastCaptures(buildBankHistory(now, 6).alerts, { country: 'EG' }) }),
  },
  {
    name: 'save-failed',
    route: 'MoneySetup',
    runSteps: async ({ page, pressText, t, waitForText }) => {
      await waitForText(t('moneySetup.title'));
      await page.evaluate(() => {
        const { storage } = window.safi.services;
        const { setItem } = storage;
        storage.setItem = (key, value) =>
          key.includes('/outbox/') ? Promise.reject(new Error('storage is full')) : setItem(key, value);
      });
      await pressText(t('moneySetup.confirm'));
      await waitForText(t('moneySetup.job.failedTitle'));
    },
  },
  { name: 'sources', route: 'PastTexts', platform: 'android' },
  { name: 'stored', route: 'MoneySetup', runSteps: ({ t, waitForText }) => waitForText(t('moneySetup.title')) },
];
