import type { RecordChange } from '@safi/core/records';
import { buildTestBudget, buildTestRate, buildTestWallet, TEST_USER_ID } from '@safi/core/testing';

import { buildServerRecord, buildSharedLedger, buildTransactionChange, openTestStore } from '~/test/sync/testPhone';

const ledgerId = 'household';
const JOINED_LEDGER = buildSharedLedger(['user2', TEST_USER_ID]);
const OWNED_LEDGER = buildSharedLedger([TEST_USER_ID, 'user2']);
const OWN_TRANSACTION = buildTransactionChange({ ledgerId });
const OTHER_TRANSACTION = buildServerRecord(buildTransactionChange({ ledgerId, createdBy: 'user2' }));
const WALLET: RecordChange = { collection: 'wallets', record: buildTestWallet({ ledgerId }) };
const CORRECTION: RecordChange = {
  collection: 'observations',
  record: { id: 'count', ledgerId, walletId: 'bank', kind: 'user', amountMinor: 500_00, observedAt: 0 },
};

test.each<[string, RecordChange]>([
  ['a wallet', WALLET],
  ['an exclusion', { collection: 'exclusions', record: { id: 'dinner', ledgerId } }],
  ['a rate', { collection: 'rates', record: buildTestRate({ ledgerId }) }],
  ['the ledger', JOINED_LEDGER],
  ["another's transaction", OTHER_TRANSACTION],
  ['a captured transaction', buildTransactionChange({ ledgerId, captureId: 'capture1' })],
  ['a transaction of an unknown ledger', buildTransactionChange({ ledgerId: 'unknown' })],
])('queues nothing of a commit in which a member writes %s', async (_description, change) => {
  const { store } = await openTestStore([JOINED_LEDGER, OTHER_TRANSACTION]);

  await expect(store.commitChanges([OWN_TRANSACTION, change])).rejects.toThrow(`collection "${change.collection}"`);

  expect(store.state.getState().unsyncedCount).toBe(0);
});

test("refuses the owner's change to a member's transaction", async () => {
  const { store } = await openTestStore([OWNED_LEDGER, OTHER_TRANSACTION]);

  await expect(store.commitChanges([OTHER_TRANSACTION])).rejects.toThrow('creator');
});

test.each([
  ["a member's own transaction", JOINED_LEDGER, OWN_TRANSACTION],
  ["a member's correction of a balance", JOINED_LEDGER, CORRECTION],
  ["a member's budget", JOINED_LEDGER, { collection: 'budgets', record: buildTestBudget({ ledgerId }) } as const],
  ["the owner's wallet", OWNED_LEDGER, WALLET],
])('queues %s', async (_description, ledger, change) => {
  const { store } = await openTestStore([ledger]);

  await store.commitChanges([change]);

  expect(store.hasUnsyncedRecords(ledgerId)).toBe(true);
});
