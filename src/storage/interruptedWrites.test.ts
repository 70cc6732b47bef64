import { TEST_NOW } from '@safi/core/testing';

import { createFakeStorage, type FakeStorage } from '~/dev/fakes/fakeStorage';
import {
  buildServerRecord,
  buildTransactionChange,
  buildTransactionChanges,
  findStorageKeys,
  getData,
  listTransactionIds,
  listTransactions,
  openTestStore,
  reopenStore,
} from '~/test/sync/testPhone';
import type { RecordStore } from './recordStore';

type Operation = (store: RecordStore) => Promise<unknown>;
type Fault = keyof Pick<FakeStorage, 'killAfterWrites' | 'failAfterWrites'>;

const LONG_NOTE = 'x'.repeat(1000);

/** January spans three values. */
const INITIAL_RECORDS = [
  ...buildTransactionChanges(120, { note: LONG_NOTE }),
  buildTransactionChange({ id: 'december', localDate: '2026-12-10' }),
].map((change) => buildServerRecord(change));

const CHANGE_SETS = Object.entries({
  'an addition': [buildTransactionChange({ id: 'coffee' })],
  'a swap of two records between months': [
    buildTransactionChange({ id: 'row0', localDate: '2026-12-20' }),
    buildTransactionChange({ id: 'december', localDate: '2027-01-05' }),
  ],
  'an edit of every value of a partition': buildTransactionChanges(150, { note: LONG_NOTE, merchant: 'Carrefour' }),
});

/** Runs `operation` once for each of its writes, with `fault` injected at that write, and restarts each time. */
async function interruptEachWrite(fault: Fault, operation: Operation) {
  const reference = await openTestStore(INITIAL_RECORDS);
  const initialEntries = reference.storage.getEntries();
  const initialWriteCount = reference.storage.getUsage().writeCount;
  const dataBefore = getData(reference.store);
  await operation(reference.store);

  const runs = [];
  for (let writeCount = 0; writeCount < reference.storage.getUsage().writeCount - initialWriteCount; writeCount += 1) {
    const storage = createFakeStorage(initialEntries);
    const store = await reopenStore(storage);
    storage[fault](writeCount);
    const [{ status }] = await Promise.allSettled([operation(store)]);
    storage.clearFailures();
    runs.push({ isResolved: status === 'fulfilled', store, restartedStore: await reopenStore(storage) });
  }
  expect(runs.length).toBeGreaterThan(0);
  return { runs, dataBefore, dataAfter: getData(reference.store) };
}

describe.each<Fault>(['killAfterWrites', 'failAfterWrites'])('%s at each write', (fault) => {
  test.each(CHANGE_SETS)('%s is whole when its commit resolves and absent when it rejects', async (_, changes) => {
    const { runs, dataBefore, dataAfter } = await interruptEachWrite(fault, (store) => store.commitChanges(changes));

    for (const { isResolved, store, restartedStore } of runs) {
      const expectedData = isResolved ? dataAfter : dataBefore;
      expect(getData(store)).toEqual(expectedData);
      expect(getData(restartedStore)).toEqual(expectedData);
      expect(restartedStore.state.getState().unsyncedCount).toBe(isResolved ? changes.length : 0);
    }
  });

  test.each(CHANGE_SETS)('pulling %s loses and doubles no record', async (_, changes) => {
    const records = changes.map((change) => buildServerRecord(change, TEST_NOW + 1));

    const { runs } = await interruptEachWrite(fault, (store) => store.replica.applyRemoteRecords(records));

    for (const { restartedStore } of runs) {
      const ids = listTransactionIds(restartedStore);
      expect(ids).toEqual(expect.arrayContaining(INITIAL_RECORDS.map(({ record }) => record.id)));
      expect(ids).toEqual([...new Set(ids)]);
    }
  });

  test('a reverted edit is either still queued or replaced by the server copy', async () => {
    const [serverCopy] = INITIAL_RECORDS;

    const { runs } = await interruptEachWrite(fault, async (store) => {
      await store.commitChanges([buildTransactionChange({ id: 'row0', localDate: '2026-12-20' })]);
      await store.replica.revertRecord(store.replica.listUnsyncedRecords()[0]!, serverCopy);
    });

    for (const { restartedStore } of runs) {
      const [expected = serverCopy] = restartedStore.replica.listUnsyncedRecords();
      expect(listTransactions(restartedStore).filter(({ id }) => id === 'row0')).toEqual([expected?.record]);
    }
  });
});

test('an acknowledged record stays in the outbox until its partition is saved', async () => {
  const { storage, store } = await openTestStore();
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    key.includes('/records/') ? Promise.reject(new Error('I/O')) : setItem(key, value);
  await store.commitChanges([buildTransactionChange({ id: 'coffee' })]);

  await store.replica.applyRemoteRecords(store.replica.listUnsyncedRecords());

  expect(listTransactionIds(await reopenStore(storage))).toEqual(['coffee']);
});

describe('an import of 50,000 rows', () => {
  async function importUntilKilled(writeCount: number) {
    const { storage, store } = await openTestStore();
    storage.killAfterWrites(writeCount);
    await Promise.allSettled([store.commitChanges(buildTransactionChanges(50_000))]);
    storage.clearFailures();
    return { storage, killedStore: store, restartedStore: await reopenStore(storage) };
  }

  test('leaves nothing when it is killed between two outbox entries', async () => {
    const { storage, restartedStore } = await importUntilKilled(100);

    expect(listTransactions(restartedStore)).toHaveLength(0);
    expect(findStorageKeys(storage, '/outbox/')).toEqual([]);
  });

  test('is completed when it is killed between two partition values', async () => {
    const { killedStore, restartedStore } = await importUntilKilled(400);

    expect(killedStore.state.getState().hasWriteError).toBe(true);
    expect(listTransactions(restartedStore)).toHaveLength(50_000);
  });
});

describe('a full disk', () => {
  const coffee = buildTransactionChange({ id: 'coffee', note: LONG_NOTE });

  async function openWithFreeBytes(freeByteCount: number) {
    const { storage, store } = await openTestStore();
    storage.setCapacityBytes(storage.getUsage().storedBytes + freeByteCount);
    return { storage, store };
  }

  test('rejects the commit and keeps the snapshot', async () => {
    const { store } = await openWithFreeBytes(0);
    const previousData = getData(store);

    await expect(store.commitChanges([coffee])).rejects.toThrow('disk is full');

    expect(getData(store)).toBe(previousData);
  });

  test('gets back the space of a rejected import', async () => {
    const { storage, store } = await openWithFreeBytes(200_000);
    const { storedBytes } = storage.getUsage();

    await expect(store.commitChanges(buildTransactionChanges(2000))).rejects.toThrow('disk is full');

    expect(storage.getUsage().storedBytes).toBe(storedBytes);
  });

  test('is reported when only the outbox entry fits, until a later save succeeds', async () => {
    const { storage, store } = await openWithFreeBytes(2000);
    await store.commitChanges([coffee]);
    expect(store.state.getState().hasWriteError).toBe(true);

    storage.setCapacityBytes(Infinity);
    await store.commitChanges([buildTransactionChange({ id: 'taxi' })]);

    expect(store.state.getState().hasWriteError).toBe(false);
  });

  test('keeps the cursor before pulled records that are not saved', async () => {
    const { store } = await openWithFreeBytes(500);
    const position = { syncedAt: 1, id: 'coffee' };
    await store.replica.applyRemoteRecords([buildServerRecord(coffee)]);

    const save = store.replica.saveCursor('path', { settled: position, newest: position, newestReadAt: 0 });

    await expect(save).rejects.toThrow('disk is full');
    expect(store.replica.getCursor('path')).toBeUndefined();
  });
});
