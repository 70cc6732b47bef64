import { listSharedSources, planSharingStep } from '@safi/core/account';
import { planAcceptCaptures, planUndoImport } from '@safi/core/capture';
import {
  buildTestAlert,
  buildTestRows,
  buildTestTransaction,
  buildTestWallet,
  createTestInbox,
  importTestExport,
  importTestRows,
  replayTestAlerts,
  TEST_NOW,
  TEST_USER_ID,
  type TestInbox,
} from '@safi/core/testing';

import { planRestore } from './planRestore';
import { selectBackupRecords } from './selectRecords';

const RESTORED_AT = TEST_NOW + 9000;
const FARE_ROWS = buildTestRows('2027-01-16 -60 UBER');

function restoreFrom(source: TestInbox, inbox: TestInbox) {
  const records = selectBackupRecords(source.getRecords(), TEST_USER_ID);
  const backup = { createdAt: TEST_NOW, userId: TEST_USER_ID, records, photosByFileName: new Map() };
  inbox.commitPlan((data, now) => planRestore(backup, { data, records: inbox.getRecords(), now }).changes, RESTORED_AT);
}

function createInboxWithEntries(ids: string[], merchant = 'Uber', categoryId = 'transport') {
  return createTestInbox({
    transactions: ids.map((id) => buildTestTransaction({ id, amountMinor: 60_00, merchant, categoryId })),
  });
}

function createInboxWithRows(rows = FARE_ROWS) {
  const inbox = createTestInbox();
  importTestRows(inbox, rows);
  return inbox;
}

const FARE_SOURCES = {
  entry: (id: string) => createInboxWithEntries([id]),
  row: () => createInboxWithRows(),
  text: () => replayTestAlerts([buildTestAlert('Your card 7713 was charged EGP 60.00 at UBER')]),
};

describe.each([
  ['entry', 'entry'],
  ['entry', 'row'],
  ['entry', 'text'],
  ['row', 'entry'],
  ['row', 'text'],
  ['text', 'entry'],
  ['text', 'row'],
] as const)("a backup's %s and the account's %s", (restoredKind, ownKind) => {
  test.each([1, 2])('count once after %d restores', (restoreCount) => {
    const [source, inbox] = [FARE_SOURCES[restoredKind]('restored'), FARE_SOURCES[ownKind]('own')];

    for (let index = 0; index < restoreCount; index += 1) restoreFrom(source, inbox);

    expect(inbox.getTotals()).toEqual({ spent: 60, bank: -60 });
  });
});

test("a restored wallet's history stays private when it merges with a shared copy", () => {
  const createInboxWithWallet = (walletId: string, amountMinor: number) =>
    createTestInbox({
      wallets: [buildTestWallet({ id: walletId, last4: ['9184'], senderPatterns: ['CIB'] })],
      transactions: [buildTestTransaction({ walletId, amountMinor })],
    });
  const inbox = createInboxWithWallet('own', 60_00);
  const key = { sharedLedgerId: 'household', kind: 'spending', targetId: 'own' } as const;
  inbox.commitPlan((data) => [planSharingStep(data, key, { startAt: 0, isShared: true })]);

  restoreFrom(createInboxWithWallet('restored', 900_00), inbox);

  expect(listSharedSources(inbox.getData(), 'household', '2027-01')).toMatchObject([
    { amountMinor: 60_00, walletId: 'restored' },
  ]);
});

test('one own entry accounts for only one of two equal restored entries', () => {
  const inbox = createInboxWithEntries(['own']);

  restoreFrom(createInboxWithEntries(['first', 'second']), inbox);

  expect(inbox.getTotals().spent).toBe(120);
});

test('equal amounts that were typed for different shops both count', () => {
  const inbox = createInboxWithEntries(['own'], 'Kazyon', 'groceries');

  restoreFrom(createInboxWithEntries(['restored']), inbox);

  expect(inbox.getTotals().spent).toBe(120);
});

test('a restored entry outlives the undo of the statement that it joined', () => {
  const inbox = createTestInbox();
  const { importId } = importTestRows(inbox, FARE_ROWS);
  restoreFrom(createInboxWithEntries(['restored']), inbox);

  inbox.commitPlan((data, now) => planUndoImport(data, importId, now), RESTORED_AT + 1);

  expect(inbox.getTotals().spent).toBe(60);
});

test("an app's earlier and later exports count their common entries once", async () => {
  const earlierExport = `date,account,category,amount,currency,converted amount,currency,description
14/01/2027,Main,Eating out,-100,EGP,-100,EGP,Zooba`;
  const [source, inbox] = [createTestInbox(), createTestInbox()];
  await importTestExport(earlierExport, source);
  await importTestExport(`${earlierExport}\n15/01/2027,Main,Taxi,-30,EGP,-30,EGP,`, inbox);

  restoreFrom(source, inbox);

  expect(inbox.getTotals().spent).toBe(130);
});

describe.each([
  ['row', () => createInboxWithRows(buildTestRows('2027-01-15 -60 NILE FOODS'))],
  ['entry', () => createInboxWithEntries(['own'])],
])("a restored row that may repeat the account's %s", (_name, createInbox) => {
  test.each([
    ['confirm', 60],
    ['reject', 120],
  ] as const)('gives, after the answer "%s", spending of %d', (matchDecision, expectedSpent) => {
    const inbox = createInbox();
    restoreFrom(createInboxWithRows(buildTestRows('2027-01-15 -60 CARREFOUR')), inbox);
    const captureIds = inbox
      .getData()
      .captures.flatMap(({ records }) => records.filter(({ state }) => state === 'pending').map(({ id }) => id));

    inbox.commitPlan((data, now) => planAcceptCaptures(data, captureIds, now, { matchDecision }), RESTORED_AT + 1);

    expect(inbox.getTotals().spent).toBe(expectedSpent);
  });
});
