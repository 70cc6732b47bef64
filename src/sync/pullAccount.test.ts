import { MINUTE_MS } from '@safi/core/calendar';
import { getRangeTotals } from '@safi/core/ledger';
import { buildTestData, TEST_NOW } from '@safi/core/testing';

import { createFakeRemoteServer } from '~/dev/fakes/fakeRemoteServer';
import {
  ACCOUNT_RECORDS,
  buildServerRecord,
  buildSharedLedger,
  buildTransactionChange,
  buildTransactionChanges,
  createTestPhone,
  createTestServer,
  findStorageKeys,
  flushPromises,
  listTransactionIds,
  listTransactions,
  startTestPhone,
  type TestPhone,
} from '~/test/sync/testPhone';
import { OVERLAP_MS } from './advanceCursor';

const SPLIT = { categoryId: 'food', amountMinor: 1 };
const coffee = buildServerRecord(buildTransactionChange({ id: 'coffee' }));
const taxi = buildServerRecord(buildTransactionChange({ id: 'taxi' }));

async function settleCursors(phone: TestPhone) {
  await jest.advanceTimersByTimeAsync(OVERLAP_MS);
  await phone.engine.syncNow();
}

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

describe('a restore', () => {
  const records = buildTransactionChanges(1200).map((change) => buildServerRecord(change));

  test('reads every page of records that share one syncedAt', async () => {
    const server = createTestServer(buildTransactionChanges(5700).map((change) => buildServerRecord(change)));

    const phone = await startTestPhone(server);

    expect(listTransactions(phone.store)).toHaveLength(5700);
  });

  test('reports its progress after each page', async () => {
    const phone = await createTestPhone(createTestServer(records));
    const reports = new Set<string>();
    phone.engine.status.subscribe(({ restoreProgress }) => {
      if (restoreProgress) reports.add(`${restoreProgress.pulledCount}/${restoreProgress.totalCount}`);
    });

    await phone.startSync();

    expect([...reports]).toEqual(['0/1201', '1/1201', '501/1201', '1001/1201', '1201/1201']);
  });

  test('never exposes a partial ledger', async () => {
    const phone = await createTestPhone(createTestServer(records));
    const transactionCounts = new Set<number>();
    phone.store.state.subscribe(({ data }) => data && transactionCounts.add(listTransactions(phone.store).length));

    await phone.startSync();

    expect([...transactionCounts]).toEqual([1200]);
  });

  test.each([0, 2, 4, 6, 8, 10, 12, 14])('completes after a kill at write %i', async (writeCount) => {
    const phone = await createTestPhone(createTestServer(records));
    phone.storage.killAfterWrites(writeCount);
    await phone.startSync();

    await phone.restartApp();

    expect(listTransactions(phone.store)).toHaveLength(1200);
  });
});

describe('hasCompletedFirstPull', () => {
  test('becomes true for an account that the server confirms to be empty', async () => {
    const phone = await startTestPhone(createFakeRemoteServer());

    expect(phone.getState()).toMatchObject({ hasCompletedFirstPull: true, data: undefined });
  });

  test('stays false while the server is unreachable', async () => {
    const phone = await createTestPhone(createTestServer());
    phone.remoteStore.setConnection({ isOnline: false });

    await phone.startSync();

    expect(phone.getState().hasCompletedFirstPull).toBe(false);
  });

  test('stays false when the profile on the server is invalid', async () => {
    const profile = { ...buildTestData().profile, country: 'Egypt' };

    const phone = await startTestPhone(createTestServer([{ collection: 'users', record: profile }]));

    expect(phone.getState().hasCompletedFirstPull).toBe(false);
  });
});

describe('the cursor', () => {
  test('does not skip a write that commits after a later one was pulled', async () => {
    const server = createTestServer([coffee]);
    const phone = await startTestPhone(server);
    await phone.engine.syncNow();
    server.writeRecords([taxi], { commitDelayMs: MINUTE_MS });

    await settleCursors(phone);

    expect(listTransactionIds(phone.store)).toEqual(['coffee', 'taxi']);
  });

  test('stops reading the overlap once a pull has begun after it closed', async () => {
    const phone = await startTestPhone(createTestServer([coffee]));
    await settleCursors(phone);
    const readDocuments = jest.spyOn(phone.remoteStore, 'readDocuments');

    await phone.restartApp();

    const pages = await Promise.all(readDocuments.mock.results.map(({ value }) => value));
    expect(pages.flat().map(({ id }) => id)).toEqual(['user1', 'personal_user1']);
  });

  test('is reset by a corrupt value, whose records are fetched again', async () => {
    const phone = await startTestPhone(createTestServer([coffee]));
    await settleCursors(phone);
    await phone.storage.setItem(findStorageKeys(phone.storage, 'transactions:')[0]!, '[{');

    await phone.restartApp();

    expect(listTransactionIds(phone.store)).toEqual(['coffee']);
    expect(phone.getState().hasUnreadableValues).toBe(false);
  });
});

describe('an invalid document', () => {
  const invalidRecord = buildServerRecord(buildTransactionChange({ id: 'invalid', amountMinor: -1 }));

  test('is skipped', async () => {
    const phone = await startTestPhone(createTestServer([coffee, invalidRecord, taxi]));

    expect(listTransactionIds(phone.store)).toEqual(['coffee', 'taxi']);
  });

  test('is read and reported again by later pulls', async () => {
    const phone = await startTestPhone(createTestServer([invalidRecord]));
    await settleCursors(phone);

    await phone.restartApp();

    expect(phone.getStatus().hasInvalidRecords).toBe(true);
  });
});

// The rules cannot check the items of these lists within Firestore's expression limit.
test.each([
  ['a negative second split is skipped', { splits: [SPLIT, { ...SPLIT, amountMinor: -1 }] }, 100_00],
  ['a text as a split amount is skipped', { splits: [SPLIT, { ...SPLIT, amountMinor: '1' }] }, 100_00],
  ['a null split is skipped', { splits: [SPLIT, null] }, 100_00],
  ['a share of weight 0 is skipped', { shares: [{ weight: 0 }] }, 100_00],
  ['splits above its amount counts only its amount', { splits: [SPLIT, { ...SPLIT, amountMinor: 9000_00 }] }, 200_00],
])("a member's transaction with %s", async (_name, fields, expectedMinor) => {
  const records = [{ id: 'valid' }, { id: 'malformed', ...(fields as object) }].map((overrides) =>
    buildServerRecord(buildTransactionChange({ ledgerId: 'household', createdBy: 'user2', ...overrides })),
  );

  const phone = await startTestPhone(createTestServer([buildSharedLedger(['user1', 'user2']), ...records]));

  const january = { startDate: '2027-01-01', endDate: '2027-01-31' };
  expect(getRangeTotals(phone.store.getLedgerData('household')!, january).spentMinor).toBe(expectedMinor);
});

describe('live changes', () => {
  test('a record written on the server arrives without a pull', async () => {
    const server = createTestServer();
    const phone = await startTestPhone(server);
    const readDocuments = jest.spyOn(phone.remoteStore, 'readDocuments');

    server.writeRecords([coffee]);
    await flushPromises();

    expect(listTransactionIds(phone.store)).toEqual(['coffee']);
    expect(readDocuments).not.toHaveBeenCalled();
  });

  test('the ledger created by onboarding is followed', async () => {
    const server = createFakeRemoteServer();
    const phone = await startTestPhone(server);
    await phone.commitChanges(ACCOUNT_RECORDS);

    server.writeRecords([coffee]);
    await flushPromises();

    expect(listTransactionIds(phone.store)).toEqual(['coffee']);
  });
});

describe('membership', () => {
  const rent = buildTransactionChange({ id: 'rent', ledgerId: 'household' });

  test('a ledger that the user joins arrives with its history', async () => {
    const server = createTestServer([buildSharedLedger(['user2']), buildServerRecord(rent)]);
    const phone = await startTestPhone(server);
    await phone.store.setActiveLedger('household');

    server.writeRecords([buildSharedLedger(['user2', 'user1'], TEST_NOW + 1)]);
    await flushPromises();

    expect(listTransactionIds(phone.store)).toEqual(['rent']);
  });

  test('removal erases the local copy', async () => {
    const server = createTestServer([buildSharedLedger(['user2', 'user1']), buildServerRecord(rent)]);
    const phone = await startTestPhone(server);

    server.writeRecords([buildSharedLedger(['user2'], TEST_NOW + 1)]);
    await flushPromises();

    expect(JSON.stringify(phone.storage.getEntries())).not.toContain('household');
  });

  test('removal while offline drops the writes queued for that ledger', async () => {
    const server = createTestServer([buildSharedLedger(['user2', 'user1'])]);
    const phone = await startTestPhone(server);
    await phone.setOnline(false);
    await phone.commitChanges([rent]);
    server.writeRecords([buildSharedLedger(['user2'], TEST_NOW + 1)]);

    await phone.setOnline(true);

    expect(phone.getState().unsyncedCount).toBe(0);
    expect(phone.getStatus()).toMatchObject({ phase: 'idle', refusedRecords: [] });
  });
});
