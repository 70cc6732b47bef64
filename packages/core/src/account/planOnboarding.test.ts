import { planIngestAlerts } from '@safi/core/capture';
import { createMemoryAccount, getWalletBalance } from '@safi/core/ledger';
import { buildTestAlert, buildTestWallet, TEST_NOW, TEST_TIME_ZONE, TEST_USER_ID } from '@safi/core/testing';

import { planOnboarding } from './planOnboarding';

const ACCOUNT = {
  userId: TEST_USER_ID,
  email: '',
  displayName: 'Mona',
  language: 'en',
  country: 'EG',
  currency: 'EGP',
  timeZone: TEST_TIME_ZONE,
  monthStartDay: 1,
} as const;
const PURCHASE = buildTestAlert('Your card 7301 was charged EGP 187.60 at SEOUDI. Available balance EGP 18,312.40', 20);

test.each([
  ['blank', undefined],
  ['typed', 18_500_00],
])("the first bank wallet, with its balance %s, follows a card text's balance", (_name, openingBalanceMinor) => {
  const account = createMemoryAccount(TEST_USER_ID);
  const wallet = buildTestWallet({ last4: ['7301'], openingBalanceMinor, openingBalanceAt: TEST_NOW });
  account.commitChanges(planOnboarding(ACCOUNT, { wallet }, TEST_NOW), TEST_NOW);

  const { changes } = planIngestAlerts(account.getData(), [PURCHASE], PURCHASE.receivedAt);
  account.commitChanges(changes, PURCHASE.receivedAt);

  const data = account.getData();
  expect(getWalletBalance(data, data.wallets[0]!)).toBe(18_312_40);
});
