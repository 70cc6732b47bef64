import { DAY_MS, HOUR_MS } from '@safi/core/calendar';
import { buildTestTexts, buildTestTransaction, buildTestWallet, TEST_NOW } from '@safi/core/testing';

import type { Scenario } from '../automation/scenario';
import { BALANCE_RECORDS } from '../fixtures/balanceRecords';

const ALL_STATES = { account: 'empty', records: BALANCE_RECORDS } as const;
const getDetailRoute = (walletId: string): Scenario['route'] => ['WalletDetail', { walletId }];

const dayOneRecords = {
  wallets: [
    buildTestWallet({ name: 'CIB Current', openingBalanceMinor: 9_700_00, openingBalanceAt: TEST_NOW - HOUR_MS }),
  ],
  transactions: [
    buildTestTransaction({ id: 'earlier', merchant: 'B.Tech', amountMinor: 6_000_00, occurredAt: TEST_NOW - DAY_MS }),
  ],
};
const archivedCardRecords = {
  wallets: [
    buildTestWallet({ name: 'CIB Current', senderPatterns: ['CIB'] }),
    buildTestWallet({ id: 'oldCard', name: 'Student card', type: 'card', last4: ['5566'], archived: true }),
  ],
  ...buildTestTexts([
    {
      hour: -1,
      change: -165,
      parsed: { last4: '5566', merchant: 'Netflix' },
      capture: { state: 'pending', walletId: undefined, rawText: 'Your card 5566 was charged EGP 165.00 at NETFLIX' },
    },
  ]),
};

export const scenarios: Scenario[] = [
  { name: 'overview', ...ALL_STATES, route: ['Tabs', { screen: 'Wallets' }], height: 1120 },
  ...['matching', 'unknown', 'gap', 'noLimit', 'limitRise'].map((walletId) => ({
    name: walletId,
    ...ALL_STATES,
    route: getDetailRoute(walletId),
  })),
  {
    name: 'limitSheet',
    ...ALL_STATES,
    route: getDetailRoute('withLimit'),
    runSteps: async ({ pressText, t }) => {
      await pressText(t('common.actions.more'));
      await pressText(t('wallets.limit.title'));
    },
  },
  {
    name: 'merge',
    ...ALL_STATES,
    route: getDetailRoute('unknown'),
    runSteps: async ({ pressText, t }) => {
      await pressText(t('common.actions.more'));
      await pressText(t('wallets.merge.title'));
      await pressText('CIB Current');
    },
  },
  { name: 'zakat', ...ALL_STATES, route: 'Zakat' },
  {
    name: 'earlierEntry',
    account: 'empty',
    records: dayOneRecords,
    route: ['TransactionForm', { transactionId: 'earlier' }],
  },
  {
    name: 'conversion',
    account: 'empty',
    records: dayOneRecords,
    route: ['TransactionDetail', { transactionId: 'earlier' }],
    height: 1400,
  },
  { name: 'archivedCardText', account: 'empty', records: archivedCardRecords, route: 'ReviewInbox' },
];
