import { TEST_PRO_ENTITLEMENT } from '@safi/core/testing';

import type { AppDriver } from '../automation/appDriver';
import type { Scenario } from '../automation/scenario';
import { INBOX_WALLETS, UNREADABLE_CAPTURE } from '../fixtures/inboxRecords';

const RECORDS = { wallets: INBOX_WALLETS, captures: [UNREADABLE_CAPTURE], entitlements: [TEST_PRO_ENTITLEMENT] };
const INBOX = { account: 'empty', route: 'ReviewInbox', records: RECORDS } as const;

async function sendToAi({ pressText, t }: AppDriver): Promise<void> {
  await pressText(t('aiParsing.title'));
  await pressText(t('aiParsing.send'));
}

export const scenarios: Scenario[] = [
  { ...INBOX, name: 'consent', runSteps: ({ pressText, t }) => pressText(t('aiParsing.title')) },
  { ...INBOX, name: 'result', runSteps: sendToAi },
  {
    ...INBOX,
    name: 'error',
    records: { ...RECORDS, captures: [{ ...UNREADABLE_CAPTURE, rawText: 'Stmt ready seq 12' }] },
    runSteps: sendToAi,
  },
  {
    ...INBOX,
    name: 'offline',
    runSteps: async ({ page, pressText, t }) => {
      await page.evaluate(() => window.safi.services.connectivity.setOnline(false));
      await pressText(t('aiParsing.title'));
    },
  },
];
