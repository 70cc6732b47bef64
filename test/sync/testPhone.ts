import type { AccountData, RecordChange, StoredRecord, Transaction } from '@safi/core/records';
import { buildTestTransaction, buildTestWallet, createTestAccount, TEST_NOW, TEST_USER_ID } from '@safi/core/testing';

import { createConnectivityState } from '@/services/connectivity';
import { openRecordStore } from '@/storage/openRecordStore';
import type { RecordStore } from '@/storage/recordStore';
import { createSyncEngine } from '@/sync/syncEngine';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeRemoteServer, type FakeRemoteServer } from '../../dev/fakes/fakeRemoteServer';
import { createFakeRemoteStore } from '../../dev/fakes/fakeRemoteStore';
import { createFakeStorage, type FakeStorage } from '../../dev/fakes/fakeStorage';

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** The profile, the personal ledger and one wallet. */
export const ACCOUNT_RECORDS = createTestAccount({ wallets: [buildTestWallet()] }).getRecords();

export function buildTransactionChange(overrides: Partial<Transaction>): RecordChange {
  return { collection: 'transactions', record: buildTestTransaction(overrides) };
}

/** Returns `count` transactions with the ids `row0`, `row1` and so on. */
export function buildTransactionChanges(count: number, overrides: Partial<Transaction> = {}) {
  return Array.from({ length: count }, (_, index) => buildTransactionChange({ id: `row${index}`, ...overrides }));
}

/** Returns the record that `change` would be had the server written it. */
export function buildServerRecord({ collection, record }: RecordChange, updatedAt = TEST_NOW) {
  const syncFields = { createdBy: TEST_USER_ID, deviceId: 'server', deleted: false };
  return { collection, record: { ...syncFields, ...record, updatedAt } } as StoredRecord;
}

export function buildSharedLedger(memberIds: [string, ...string[]], updatedAt = TEST_NOW) {
  const [ownerId] = memberIds;
  const ledger = createTestAccount().getData().ledger;
  const record = { ...ledger, id: 'household', name: 'Home', isShared: true, ownerId, createdBy: ownerId, memberIds };
  return buildServerRecord({ collection: 'ledgers', record }, updatedAt);
}

export function getData(store: RecordStore) {
  return store.state.getState().data as AccountData;
}

export function listTransactions(store: RecordStore) {
  return getData(store).transactions.flatMap(({ records }) => records);
}

export function listTransactionIds(store: RecordStore) {
  const ids = listTransactions(store).map(({ id }) => id);
  return ids.sort();
}

export function findStorageKeys(storage: FakeStorage, substring: string) {
  return Object.keys(storage.getEntries()).filter((key) => key.includes(substring));
}

/** Opens the store as a new process would. */
export function reopenStore(storage: FakeStorage, { userId = TEST_USER_ID, now = TEST_NOW } = {}) {
  return openRecordStore({ storage, clock: { getNow: () => now }, idGenerator: { createId: () => 'phoneA' } }, userId);
}

/** Opens a store that has restored `ACCOUNT_RECORDS` and `records`. */
export async function openTestStore(records: readonly StoredRecord[] = []) {
  const storage = createFakeStorage();
  const store = await reopenStore(storage);
  await store.replica.applyRemoteRecords([...ACCOUNT_RECORDS, ...records]);
  await store.replica.markPullComplete();
  return { storage, store };
}

export function createTestServer(records: readonly StoredRecord[] = []) {
  return createFakeRemoteServer([...ACCOUNT_RECORDS, ...records]);
}

/** Runs every pending promise. Requires Jest's fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Returns a phone whose sync has not started. Its clock follows `Date.now`. */
export async function createTestPhone(server: FakeRemoteServer, deviceId = 'phoneA') {
  const services = {
    storage: createFakeStorage(),
    clock: createFakeClock(() => Date.now()),
    idGenerator: { createId: () => deviceId },
    connectivity: createConnectivityState(),
    remoteStore: createFakeRemoteStore(server),
  };
  const store = await openRecordStore(services, TEST_USER_ID);
  let stopSync: (() => void) | undefined;

  const phone = {
    ...services,
    store,
    engine: createSyncEngine(services, store),
    getStatus: () => phone.engine.status.getState(),
    getState: () => phone.store.state.getState(),
    async startSync() {
      stopSync = phone.engine.startSync();
      await flushPromises();
    },
    stopSync: () => stopSync?.(),
    async restartApp() {
      phone.stopSync();
      await phone.store.closeStore();
      services.storage.clearFailures();
      phone.store = await openRecordStore(services, TEST_USER_ID);
      phone.engine = createSyncEngine(services, phone.store);
      await phone.startSync();
    },
    async setOnline(isOnline: boolean) {
      services.remoteStore.setConnection({ isOnline });
      services.connectivity.setOnline(isOnline);
      await flushPromises();
    },
    async commitChanges(changes: readonly RecordChange[]) {
      await phone.store.commitChanges(changes);
      await flushPromises();
    },
  };
  return phone;
}

export async function startTestPhone(server: FakeRemoteServer, deviceId?: string) {
  const phone = await createTestPhone(server, deviceId);
  await phone.startSync();
  return phone;
}

export function listServerTransactions(server: FakeRemoteServer) {
  return server.getRecords().flatMap(({ collection, record }) => (collection === 'transactions' ? [record] : []));
}
