import { TEST_NOW } from '@safi/core/testing';

import type { FakeStorage } from '~/dev/fakes/fakeStorage';
import {
  buildServerRecord,
  buildTransactionChange,
  findStorageKeys,
  listTransactionIds,
  listTransactions,
  openTestStore,
  reopenStore,
} from '~/test/sync/testPhone';

const TRUNCATED_JSON = '[{"id":"cof';
const coffee = buildTransactionChange({ id: 'coffee' });
const rent = buildTransactionChange({ id: 'rent', localDate: '2026-12-01' });

async function corruptValue(storage: FakeStorage, keySubstring: string, value = TRUNCATED_JSON) {
  const key = findStorageKeys(storage, keySubstring)[0]!;
  await storage.setItem(key, value);
  return key;
}

test.each([TRUNCATED_JSON, '', 'null', '{}', '[null]', '[7]'])('the value %p is reported', async (value) => {
  const { storage } = await openTestStore([buildServerRecord(coffee)]);
  await corruptValue(storage, 'transactions:2027-01', value);

  expect((await reopenStore(storage)).state.getState().hasUnreadableValues).toBe(true);
});

test('a corrupt value hides no other value', async () => {
  const { storage } = await openTestStore([buildServerRecord(coffee), buildServerRecord(rent)]);
  await corruptValue(storage, 'transactions:2027-01');

  expect(listTransactionIds(await reopenStore(storage))).toEqual(['rent']);
});

test('a commit to the same partition does not overwrite a corrupt value', async () => {
  const { storage } = await openTestStore([buildServerRecord(coffee)]);
  const key = await corruptValue(storage, 'transactions:2027-01');

  await (await reopenStore(storage)).commitChanges([buildTransactionChange({ id: 'taxi' })]);

  expect(storage.getEntries()[key]).toBe(TRUNCATED_JSON);
});

test('the outbox restores an unsynced record whose partition is corrupt', async () => {
  const { storage, store } = await openTestStore();
  await store.commitChanges([coffee]);
  await corruptValue(storage, 'transactions:2027-01');

  expect(listTransactionIds(await reopenStore(storage))).toEqual(['coffee']);
});

test('a record whose outbox entry is corrupt is queued again', async () => {
  const { storage, store } = await openTestStore();
  await store.commitChanges([coffee]);
  await corruptValue(storage, '/outbox/');

  expect((await reopenStore(storage)).isRecordUnsynced(coffee)).toBe(true);
});

test('a value that becomes readable again doubles no record', async () => {
  const { storage } = await openTestStore([buildServerRecord(coffee)]);
  storage.failReads(findStorageKeys(storage, 'transactions:2027-01')[0]!);
  const movedCoffee = buildTransactionChange({ id: 'coffee', localDate: '2026-12-31' });
  await (await reopenStore(storage)).replica.applyRemoteRecords([buildServerRecord(movedCoffee, TEST_NOW + 1)]);

  storage.clearFailures();

  expect(listTransactions(await reopenStore(storage))).toMatchObject([{ localDate: '2026-12-31' }]);
});

test('a corrupt profile does not look like a new account', async () => {
  const { storage } = await openTestStore();
  await corruptValue(storage, 'records/users:');

  const { state } = await reopenStore(storage);

  expect(state.getState()).toMatchObject({ data: undefined, hasCompletedFirstPull: false });
});

test('corrupt metadata leaves the account usable offline', async () => {
  const { storage } = await openTestStore();
  await corruptValue(storage, 'metadata');

  expect((await reopenStore(storage)).state.getState().hasCompletedFirstPull).toBe(true);
});

test('a corrupt deviceId blocks no commit', async () => {
  const { storage } = await openTestStore();
  await corruptValue(storage, 'deviceId', 'not/an/id');
  const store = await reopenStore(storage);

  await store.commitChanges([coffee]);

  expect(listTransactionIds(store)).toEqual(['coffee']);
});
