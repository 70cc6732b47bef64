import { TEST_PRO_ENTITLEMENT } from '@safi/core/testing';

import type { AppDriver } from '../automation/appDriver';
import type { Scenario } from '../automation/scenario';
import { INBOX_WALLETS, UNREADABLE_CAPTURE } from '../fixtures/inboxRecords';

const RECORDS = { wallets: INBOX_WALLETS, captures: [UNREADABLE_CAPTURE], entitlements: [TEST_PRO_ENTITLEMENT] };
const INBOX = { account: 'empty', route: 'ReviewInbox', records: RECORDS } as const;

async function sendToAi({ press, t }: AppDriver): Promise<void> {
  await press(t('aiParsing.title'));
  await press(t('aiParsing.send'));
}

export const scenarios: Scenario[] = [
  { ...INBOX, name: 'consent', steps: ({ press, t }) => press(t('aiParsing.title')) },
  { ...INBOX, name: 'result', steps: sendToAi },
  {
    ...INBOX,
    name: 'error',
    records: { ...RECORDS, captures: [{ ...UNREADABLE_CAPTURE, rawText: 'Stmt ready seq 12' }] },
    steps: sendToAi,
  },
  {
    ...INBOX,
    name: 'offline',
    steps: async ({ page, press, t }) => {
      await page.evaluate(() => window.safi.services.connectivity.setOnline(false));
      await press(t('aiParsing.title'));
    },
  },
];
