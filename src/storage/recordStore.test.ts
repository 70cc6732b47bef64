import { DAY_MS } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';
import { TEST_LEDGER_ID, TEST_NOW, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';

import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import {
  buildServerRecord,
  buildSharedLedger,
  buildTransactionChange,
  buildTransactionChanges,
  findStorageKeys,
  getData,
  listTransactionIds,
  listTransactions,
  openTestStore,
  reopenStore,
} from '~/test/sync/testPhone';
import { loadDeviceId } from './deviceId';
import { eraseStoredAccount } from './eraseStoredAccount';

const coffee = buildTransactionChange({ id: 'coffee' });

describe('commitChanges', () => {
  test('a committed record survives a restart', async () => {
    const { storage, store } = await openTestStore();

    await store.commitChanges([coffee]);

    expect(listTransactionIds(await reopenStore(storage))).toEqual(['coffee']);
  });

  test('a committed record is still unsynced after a restart', async () => {
    const { storage, store } = await openTestStore();

    await store.commitChanges([coffee]);

    expect((await reopenStore(storage)).isRecordUnsynced(coffee)).toBe(true);
  });

  test('a function sees the result of the commit queued before it', async () => {
    const { store } = await openTestStore();
    const planFirstEntry = (data: AccountData) => (data.transactions.length > 0 ? [] : [buildTransactionChange({})]);

    await Promise.all([store.commitChanges(planFirstEntry), store.commitChanges(planFirstEntry)]);

    expect(listTransactions(store)).toHaveLength(1);
  });

  test('the last change of a record within one commit wins', async () => {
    const { store } = await openTestStore();

    await store.commitChanges([coffee, buildTransactionChange({ id: 'coffee', localDate: '2026-12-01' })]);

    expect(listTransactions(store)).toMatchObject([{ localDate: '2026-12-01' }]);
  });

  test('one invalid change rejects the whole commit', async () => {
    const { store } = await openTestStore();

    await expect(store.commitChanges([coffee, buildTransactionChange({ amountMinor: 0.5 })])).rejects.toThrow();

    expect(listTransactions(store)).toEqual([]);
  });

  test('a change to a server-written collection is refused', async () => {
    const { store } = await openTestStore();

    const commit = store.commitChanges([{ collection: 'entitlements', record: TEST_PRO_ENTITLEMENT }]);

    await expect(commit).rejects.toThrow('only by the server');
  });

  test('a generated change does not restore a record deleted before a restart', async () => {
    const { storage, store } = await openTestStore();
    await store.commitChanges([buildTransactionChange({ id: 'coffee', deleted: true })]);
    const reopenedStore = await reopenStore(storage);

    await reopenedStore.commitChanges([{ ...coffee, isGenerated: true }]);

    expect(listTransactions(reopenedStore)).toEqual([]);
  });

  test('an edit made after the clock was set back survives a restart', async () => {
    const { storage, store } = await openTestStore();
    await store.commitChanges([coffee]);
    const earlierStore = await reopenStore(storage, { now: TEST_NOW - 400 * DAY_MS });

    await earlierStore.commitChanges([buildTransactionChange({ id: 'coffee', amountMinor: 4500 })]);

    expect(listTransactions(await reopenStore(storage))).toMatchObject([{ amountMinor: 4500 }]);
  });

  test('repeated offline edits of one record keep one outbox entry', async () => {
    const { storage, store } = await openTestStore();

    for (let editIndex = 0; editIndex < 5; editIndex += 1) await store.commitChanges([coffee]);

    expect(findStorageKeys(storage, '/outbox/')).toHaveLength(1);
  });
});

describe('stored values', () => {
  test('no value reaches 256 KB, even with three-byte characters', async () => {
    const { storage, store } = await openTestStore();

    await store.commitChanges(buildTransactionChanges(1000, { note: '€'.repeat(1000) }));

    const byteCounts = Object.values(storage.getEntries()).map((value) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(256 * 1024);
  });

  test('an edit in a month of 5,000 transactions writes less than 150 KB', async () => {
    const { storage, store } = await openTestStore(buildTransactionChanges(5000).map((row) => buildServerRecord(row)));
    const { writtenBytes } = storage.getUsage();

    await store.commitChanges([buildTransactionChange({ id: 'row2500', amountMinor: 1 })]);

    expect(storage.getUsage().writtenBytes - writtenBytes).toBeLessThan(150_000);
  });

  test('opening an intact store writes nothing', async () => {
    const { storage, store } = await openTestStore();
    await store.commitChanges([coffee]);
    const { writeCount } = storage.getUsage();

    await reopenStore(storage);

    expect(storage.getUsage().writeCount).toBe(writeCount);
  });
});

describe('snapshots', () => {
  test('a commit keeps the identity of the months and lists that it does not change', async () => {
    const { store } = await openTestStore([buildServerRecord(buildTransactionChange({ localDate: '2026-12-01' }))]);
    const previousData = getData(store);

    await store.commitChanges([coffee]);

    expect(getData(store).transactions[1]).toBe(previousData.transactions[0]);
    expect(getData(store).wallets).toBe(previousData.wallets);
    expect(getData(store).captures).toBe(previousData.captures);
  });

  test('an acknowledgement keeps the identity of the snapshot', async () => {
    const { store } = await openTestStore();
    await store.commitChanges([coffee]);
    const previousData = getData(store);

    await store.replica.applyRemoteRecords(store.replica.listUnsyncedRecords());

    expect(getData(store)).toBe(previousData);
  });

  test('a month disappears when its last transaction moves out', async () => {
    const { store } = await openTestStore([buildServerRecord(coffee)]);

    await store.commitChanges([buildTransactionChange({ id: 'coffee', localDate: '2026-11-30' })]);

    expect(getData(store).transactions.map(({ month }) => month)).toEqual(['2026-11']);
  });
});

describe('ledgers', () => {
  const rent = buildTransactionChange({ id: 'rent', ledgerId: 'household' });

  async function openSharedLedger() {
    const { storage, store } = await openTestStore([buildSharedLedger(['user2', 'user1'])]);
    await store.commitChanges([coffee, rent]);
    await store.setActiveLedger('household');
    return { storage, store };
  }

  test('the active ledger survives a restart', async () => {
    const { storage } = await openSharedLedger();

    expect(listTransactionIds(await reopenStore(storage))).toEqual(['rent']);
  });

  test('commitPersonalChanges plans on the personal ledger while another one is active', async () => {
    const { store } = await openSharedLedger();
    const planChanges = jest.fn().mockReturnValue([]);

    await store.commitPersonalChanges(planChanges);

    expect(planChanges.mock.calls).toMatchObject([[{ ledger: { id: TEST_LEDGER_ID } }]]);
  });

  test('erasing the active ledger activates the personal one', async () => {
    const { store } = await openSharedLedger();

    await store.eraseLedger('household');

    expect(listTransactionIds(store)).toEqual(['coffee']);
  });

  test('erasing a ledger leaves no trace of it in storage', async () => {
    const { storage, store } = await openSharedLedger();

    await store.eraseLedger('household');

    expect(JSON.stringify(storage.getEntries())).not.toContain('household');
  });
});

describe('accounts', () => {
  test('another account on the same phone sees no data', async () => {
    const { storage, store } = await openTestStore();
    await store.commitChanges([coffee]);

    const otherStore = await reopenStore(storage, { userId: 'user10' });

    expect(otherStore.state.getState()).toMatchObject({ data: undefined, unsyncedCount: 0 });
  });

  test('erasing an account keeps only the device id and the other accounts', async () => {
    const { storage, store } = await openTestStore();
    await (await reopenStore(storage, { userId: 'user10' })).replica.markPullComplete();

    await Promise.all([
      store.commitChanges([coffee]),
      store.closeStore().then(() => eraseStoredAccount(storage, store.userId)),
    ]);

    expect(Object.keys(storage.getEntries())).toEqual(['deviceId', 'account/user10/v1/metadata']);
  });

  test('a closed store accepts no commit', async () => {
    const { store } = await openTestStore();
    await store.closeStore();

    await expect(store.commitChanges([coffee])).rejects.toThrow('closed');
  });

  test('the device id is created once', async () => {
    const storage = createFakeStorage();
    await loadDeviceId(storage, { createId: () => 'first' });

    expect(await loadDeviceId(storage, { createId: () => 'second' })).toBe('first');
  });
});
