import { getLocalizedCurrencyName } from '@safi/core/reference';

import type { Scenario } from '../automation/scenario';

export const scenarios: Scenario[] = [
  { name: 'all', route: 'Settings', height: 2800 },
  {
    name: 'long-name',
    route: 'Settings',
    account: 'empty',
    records: ({ data }) => ({
      users: [
        {
          ...data.profile,
          displayName: 'Abdelrahman Mohamed El-Sharkawy',
          email: 'abdelrahman.mohamed.elsharkawy@example.com',
        },
      ],
    }),
  },
  { name: 'diagnostics', route: 'Diagnostics', height: 960 },
  {
    name: 'diagnostics-errors',
    route: 'Diagnostics',
    height: 1120,
    async runSteps({ page, pressText }) {
      await page.evaluate(() => {
        const { remoteStore, connectivity } = window.safi.services;
        // A malformed response makes the app's own code throw, so the error has stack frames.
        remoteStore.readDocuments = () => Promise.resolve(undefined as never);
        connectivity.setOnline(false);
        connectivity.setOnline(true);
      });
      await pressText('runSync');
    },
  },
  { name: 'name', route: 'Settings', runSteps: ({ pressText }) => pressText('pro@example.com') },
  { name: 'month-start', route: 'Settings', runSteps: ({ pressText, t }) => pressText(t('budgets.payPeriod.title')) },
  {
    name: 'currency',
    route: 'Settings',
    account: 'free',
    runSteps: async ({ pressText, page, t }, { language }) => {
      await pressText(t('settings.currency.title'));
      await page.getByRole('dialog').locator('input').fill('USD');
      await pressText(getLocalizedCurrencyName('USD', language));
      await page.getByPlaceholder('0').fill('48.5');
    },
  },
  {
    name: 'time-zone',
    route: 'Settings',
    records: ({ data }) => ({ ledgers: [{ ...data.ledger, timeZone: 'Asia/Dubai' }] }),
    runSteps: ({ pressText, t }) => pressText(t('settings.timeZone.title')),
  },
];
