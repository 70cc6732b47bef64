import { DAY_MS } from '@safi/core/calendar';
import { buildTestWallet, TEST_NOW } from '@safi/core/testing';

import type { Scenario } from '../automation/scenario';

const wallet = buildTestWallet({ openingBalanceMinor: 12_500_00, openingBalanceAt: TEST_NOW + 365 * DAY_MS });
const home = { account: 'empty', records: { wallets: [wallet] }, route: 'Tabs' } as const;

export const scenarios: Scenario[] = [
  { ...home, name: 'notice' },
  { ...home, name: 'confirmation', runSteps: ({ pressText, t }) => pressText(t('dateCorrection.action')) },
  {
    ...home,
    name: 'undoOnFullDisk',
    async runSteps({ page, pressText, waitForText, t }) {
      await pressText(t('dateCorrection.action'));
      await pressText(t('dateCorrection.confirm'));
      await waitForText(t('dateCorrection.corrected'));
      await page.evaluate(() => window.safi.getMemoryFakes().storage.setCapacityBytes(0));
      await pressText(t('common.actions.undo'));
      await waitForText(t('account.diskFull.message'));
    },
  },
];
