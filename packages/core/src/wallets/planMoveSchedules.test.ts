import { findWallet } from '@safi/core/ledger';
import { planSetRuleStatus } from '@safi/core/plans';
import {
  buildTestRule,
  buildTestWallet,
  createTestAccount,
  listTransactions,
  runCatchUp,
  SAVINGS_TRANSFER,
  TEST_NOW,
} from '@safi/core/testing';

import { planMoveSchedules } from './planMoveSchedules';
import { planSetArchived } from './planWallet';

function archiveBank(targetId: string | undefined, rule = buildTestRule()) {
  const account = createTestAccount({
    wallets: [buildTestWallet(), buildTestWallet({ id: 'savings' })],
    recurringRules: [rule],
  });
  account.commitChanges(planMoveSchedules(account.getData(), { sourceId: 'bank', targetId }, TEST_NOW), TEST_NOW);
  account.commitChanges(planSetArchived(account.getData(), 'bank', true), TEST_NOW);
  runCatchUp(account, '2027-02-02');
  return account;
}

test('a moved rule posts into its new wallet', () => {
  expect(listTransactions(archiveBank('savings'))).toMatchObject([{ walletId: 'savings', localDate: '2027-02-01' }]);
});

test('a rule with no target posts nothing', () => {
  expect(listTransactions(archiveBank(undefined))).toEqual([]);
});

test('a transfer to the target posts nothing', () => {
  expect(listTransactions(archiveBank('savings', buildTestRule({}, SAVINGS_TRANSFER)))).toEqual([]);
});

test('resuming a paused rule restores its wallet', () => {
  const account = archiveBank(undefined);

  account.commitChanges(planSetRuleStatus(account.getData(), 'rent', 'active', TEST_NOW), TEST_NOW);

  expect(findWallet(account.getData(), 'bank')?.archived).toBe(false);
});
