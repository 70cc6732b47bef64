import { getCurrencyName } from '@safi/core/countries';

import type { Scenario } from '../automation/scenario';

export const scenarios: Scenario[] = [
  { name: 'all', route: 'Settings', height: 2600 },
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
  { name: 'name', route: 'Settings', steps: ({ press }) => press('pro@example.com') },
  { name: 'month-start', route: 'Settings', steps: ({ press, t }) => press(t('settings.money.monthStart')) },
  {
    name: 'currency',
    route: 'Settings',
    account: 'free',
    steps: async ({ press, page, t }, { language }) => {
      await press(t('settings.currency.title'));
      await page.getByRole('dialog').locator('input').fill('USD');
      await press(getCurrencyName('USD', language));
      await page.getByPlaceholder('0').fill('48.5');
    },
  },
  {
    name: 'time-zone',
    route: 'Settings',
    records: ({ data }) => ({ ledgers: [{ ...data.ledger, timeZone: 'Asia/Dubai' }] }),
    steps: ({ press, t }) => press(t('settings.timeZone.title')),
  },
];
