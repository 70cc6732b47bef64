import { DAY_MS, MINUTE_MS } from '@safi/core/calendar';
import type { RecordChange } from '@safi/core/records';
import { TEST_NOW, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';

import { createFakeRemoteServer } from '~/dev/fakes/fakeRemoteServer';
import {
  ACCOUNT_RECORDS,
  buildServerRecord,
  buildSharedLedger,
  buildTransactionChange,
  buildTransactionChanges,
  createTestServer,
  findStorageKeys,
  flushPromises,
  listServerTransactions,
  listTransactions,
  startTestPhone,
} from '~/test/sync/testPhone';

const coffee = buildTransactionChange({ id: 'coffee' });
const taxi = buildTransactionChange({ id: 'taxi' });

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

test('a commit reaches the server and leaves the outbox', async () => {
  const server = createTestServer();
  const phone = await startTestPhone(server);

  await phone.commitChanges([coffee]);

  expect(listServerTransactions(server)).toMatchObject([{ id: 'coffee' }]);
  expect(findStorageKeys(phone.storage, '/outbox/')).toEqual([]);
});

test('a new ledger is written before its records', async () => {
  const server = createFakeRemoteServer();
  const phone = await startTestPhone(server);

  await phone.commitChanges([coffee, ...ACCOUNT_RECORDS]);

  expect(phone.getState().unsyncedCount).toBe(0);
});

test('a batch holds at most 400 records of one ledger', async () => {
  const phone = await startTestPhone(createTestServer([buildSharedLedger(['user2', 'user1'])]));
  const writeRecords = jest.spyOn(phone.remoteStore, 'writeRecords');

  await phone.commitChanges([...buildTransactionChanges(450), buildTransactionChange({ ledgerId: 'household' })]);

  expect(writeRecords.mock.calls.map(([records]) => records.length)).toEqual([400, 50, 1]);
});

test('the entries of 30 days offline, with a restart each day, all reach the server', async () => {
  const server = createTestServer();
  const phone = await startTestPhone(server);
  await phone.setOnline(false);
  for (const change of buildTransactionChanges(30)) {
    await phone.commitChanges([change]);
    await jest.advanceTimersByTimeAsync(DAY_MS);
    await phone.restartApp();
  }

  await phone.setOnline(true);

  expect(listServerTransactions(server)).toHaveLength(30);
});

test('an edit made while the earlier version is in flight is pushed too', async () => {
  const server = createTestServer();
  const phone = await startTestPhone(server);
  jest.spyOn(phone.remoteStore, 'writeRecords').mockImplementationOnce(async (records, userId) => {
    await phone.store.commitChanges([buildTransactionChange({ id: 'coffee', amountMinor: 4500 })]);
    server.writeRecordsAsUser(records, userId);
  });

  await phone.commitChanges([coffee]);

  expect(listServerTransactions(server)).toMatchObject([{ amountMinor: 4500 }]);
});

test('a write that lost to a newer one adopts the server copy', async () => {
  const server = createTestServer();
  const phone = await startTestPhone(server);
  await phone.setOnline(false);
  await phone.commitChanges([coffee]);
  server.writeRecords([buildServerRecord(buildTransactionChange({ id: 'coffee', amountMinor: 4500 }), TEST_NOW + 1)]);
  jest.spyOn(phone.remoteStore, 'readDocuments').mockRejectedValue(new Error('only the push may read'));

  await phone.setOnline(true);

  expect(listTransactions(phone.store)).toMatchObject([{ amountMinor: 4500 }]);
  expect(phone.getState().unsyncedCount).toBe(0);
});

test('an offline rename of a ledger is kept when a member joined in the meantime', async () => {
  const { collection, record } = buildSharedLedger(['user1']);
  const server = createTestServer([buildSharedLedger(['user1'])]);
  const phone = await startTestPhone(server);
  await phone.setOnline(false);
  server.writeRecords([buildSharedLedger(['user1', 'user2'], TEST_NOW + 1)]);
  phone.clock.advanceTime(MINUTE_MS);
  await phone.commitChanges([{ collection, record: { ...record, name: 'Flat' } } as RecordChange]);

  await phone.setOnline(true);

  const serverCopy = server.getRecords().find((storedRecord) => storedRecord.record.id === 'household');
  expect(serverCopy?.record).toMatchObject({ name: 'Flat', memberIds: ['user1', 'user2'] });
});

describe('a refused record', () => {
  async function startWithRefusedCoffee() {
    const server = createTestServer();
    server.setRefusal(({ record }) => record.id === 'coffee');
    const phone = await startTestPhone(server);
    await phone.commitChanges([coffee, taxi]);
    return { server, phone };
  }

  test('stays queued and is reported', async () => {
    const { phone } = await startWithRefusedCoffee();

    await phone.restartApp();

    expect(phone.getState().unsyncedCount).toBe(1);
    expect(phone.getStatus()).toMatchObject({ phase: 'idle', refusedRecords: [{ record: { id: 'coffee' } }] });
  });

  test('does not block the rest of its batch', async () => {
    const { server } = await startWithRefusedCoffee();

    expect(listServerTransactions(server)).toMatchObject([{ id: 'taxi' }]);
  });

  test('is not sent again with the next commit', async () => {
    const { phone } = await startWithRefusedCoffee();
    const writeRecords = jest.spyOn(phone.remoteStore, 'writeRecords');

    await phone.commitChanges([taxi]);

    expect(writeRecords.mock.calls.map(([records]) => records)).toMatchObject([[{ record: { id: 'taxi' } }]]);
  });

  test('is sent again by syncNow', async () => {
    const { server, phone } = await startWithRefusedCoffee();
    server.setRefusal(() => false);

    await phone.engine.syncNow();

    expect(phone.getState().unsyncedCount).toBe(0);
  });

  test('is sent again when the account becomes Pro', async () => {
    const { server, phone } = await startWithRefusedCoffee();
    server.setRefusal(() => false);

    server.writeRecords([buildServerRecord({ collection: 'entitlements', record: TEST_PRO_ENTITLEMENT })]);
    await flushPromises();

    expect(phone.getState().unsyncedCount).toBe(0);
  });

  test('is no longer reported once a newer version arrives', async () => {
    const { server, phone } = await startWithRefusedCoffee();

    server.writeRecords([buildServerRecord(coffee, TEST_NOW + 1)]);
    await flushPromises();

    expect(phone.getStatus().refusedRecords).toEqual([]);
  });
});
