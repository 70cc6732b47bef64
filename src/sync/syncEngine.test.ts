import { MINUTE_MS } from '@safi/core/calendar';
import { getAccountTombstonePath, type Entitlement } from '@safi/core/records';
import { TEST_NOW, TEST_PRO_ENTITLEMENT, TEST_USER_ID } from '@safi/core/testing';

import { errorLog } from '@/diagnostics';
import { RemoteStoreError } from '@/services/remoteStore';
import {
  buildServerRecord,
  buildSharedLedger,
  buildTransactionChange,
  createTestPhone,
  createTestServer,
  flushPromises,
  listServerTransactions,
  listTransactionIds,
  startTestPhone,
} from '~/test/sync/testPhone';
import { REQUEST_TIMEOUT_MS } from './requestTimeouts';

const coffee = buildTransactionChange({ id: 'coffee' });
const taxi = buildTransactionChange({ id: 'taxi' });

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

test('the phase follows the connection', async () => {
  const phone = await startTestPhone(createTestServer());
  const phases = new Set<string>();
  phone.engine.status.subscribe(({ phase }) => phases.add(phase));

  await phone.setOnline(false);
  await phone.setOnline(true);

  expect([...phases]).toEqual(['offline', 'syncing', 'idle']);
});

test('a connected phone uploads nothing after another phone deleted the account', async () => {
  const server = createTestServer();
  const phone = await startTestPhone(server);
  server.otherDocuments.set(getAccountTombstonePath(TEST_USER_ID), {});

  await phone.commitChanges([coffee]);

  expect(listServerTransactions(server)).toEqual([]);
  expect(phone.engine.status.getState().isAccountDeleted).toBe(true);
});

test('a write that never answers times out and is sent again', async () => {
  const server = createTestServer();
  const phone = await startTestPhone(server);
  jest.spyOn(phone.remoteStore, 'writeRecords').mockReturnValueOnce(new Promise(() => undefined));
  await phone.commitChanges([coffee]);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 1000);

  expect(listServerTransactions(server)).toHaveLength(1);
});

test('the retry delay doubles up to one minute', async () => {
  const phone = await startTestPhone(createTestServer());
  const attemptSeconds: number[] = [];
  jest.spyOn(phone.remoteStore, 'writeRecords').mockImplementation(() => {
    attemptSeconds.push((Date.now() - TEST_NOW) / 1000);
    return Promise.reject(new RemoteStoreError('unavailable'));
  });

  await phone.commitChanges([coffee]);
  await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

describe('a programming error', () => {
  async function failPushOnce() {
    const server = createTestServer();
    const phone = await startTestPhone(server);
    const writeRecords = jest.spyOn(phone.remoteStore, 'writeRecords').mockRejectedValueOnce(new TypeError());
    await phone.commitChanges([coffee]);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    return { server, phone, writeRecords };
  }

  test('is not retried', async () => {
    const { phone, writeRecords } = await failPushOnce();

    expect(writeRecords).toHaveBeenCalledTimes(1);
    expect(phone.engine.status.getState().phase).toBe('stopped');
  });

  test('is reported', async () => {
    await failPushOnce();

    expect(errorLog.getState().entries[0]).toMatchObject({ operation: 'runSync', chain: [{ type: 'TypeError' }] });
  });

  test('keeps the outbox for the next requested sync', async () => {
    const { server, phone } = await failPushOnce();

    await phone.engine.syncNow();

    expect(listServerTransactions(server)).toMatchObject([{ id: 'coffee' }]);
  });
});

test('a record whose acknowledgement was lost leaves the outbox on the retry', async () => {
  const phone = await createTestPhone(createTestServer());
  phone.remoteStore.setConnection({ dropsAcknowledgements: true });
  await phone.commitChanges([coffee]);
  await phone.startSync();
  expect(phone.getState().unsyncedCount).toBe(1);

  phone.remoteStore.setConnection({ dropsAcknowledgements: false });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(phone.getState().unsyncedCount).toBe(0);
});

test('a stopped engine neither pushes nor listens', async () => {
  const server = createTestServer();
  const phone = await startTestPhone(server);
  phone.stopSync();

  server.writeRecords([buildServerRecord(taxi)]);
  await phone.commitChanges([coffee]);

  expect(listTransactionIds(phone.store)).toEqual(['coffee']);
  expect(listServerTransactions(server)).toMatchObject([{ id: 'taxi' }]);
});

describe('an expired sign-in', () => {
  async function commitWhileExpired() {
    const phone = await startTestPhone(createTestServer());
    phone.remoteStore.setConnection({ isSignedIn: false });
    await phone.commitChanges([coffee]);
    return phone;
  }

  test('is reported, and the queued record is not marked refused', async () => {
    const phone = await commitWhileExpired();

    expect(phone.getStatus()).toMatchObject({ phase: 'signInExpired', refusedRecords: [] });
    expect(phone.getState().unsyncedCount).toBe(1);
  });

  test('is reported when the outbox is empty', async () => {
    const phone = await startTestPhone(createTestServer());

    phone.remoteStore.setConnection({ isSignedIn: false });
    await jest.advanceTimersByTimeAsync(1000);

    expect(phone.getStatus().phase).toBe('signInExpired');
  });

  test('delays the outbox only until the user signs in again', async () => {
    const phone = await commitWhileExpired();

    phone.remoteStore.setConnection({ isSignedIn: true });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listServerTransactions(phone.remoteStore.server)).toMatchObject([{ id: 'coffee' }]);
  });
});

describe('a free account whose active phone is another one', () => {
  function buildEntitlement(overrides: Partial<Entitlement> = {}) {
    const record = { id: TEST_USER_ID, plan: 'free', activeDeviceId: 'phoneB', ...overrides } as const;
    return buildServerRecord({ collection: 'entitlements', record });
  }

  async function startInactivePhone() {
    const server = createTestServer([buildEntitlement(), buildServerRecord(coffee)]);
    return { server, phone: await startTestPhone(server, 'phoneA') };
  }

  test('is restored on a new phone, which then reports that it is inactive', async () => {
    const { phone } = await startInactivePhone();

    expect(listTransactionIds(phone.store)).toEqual(['coffee']);
    expect(phone.getStatus().isActiveDevice).toBe(false);
  });

  test.each<[string, [string, string], string[]]>([
    ['receives the transactions of a joined ledger', ['user2', TEST_USER_ID], ['rent']],
    ['does not receive the transactions of its own shared ledger', [TEST_USER_ID, 'user2'], []],
  ])('%s', async (_, memberIds, expectedIds) => {
    const server = createTestServer([buildEntitlement(), buildSharedLedger(memberIds)]);
    const phone = await startTestPhone(server, 'phoneA');
    await phone.store.setActiveLedger('household');

    server.writeRecords([buildServerRecord(buildTransactionChange({ id: 'rent', ledgerId: 'household' }))]);
    await flushPromises();

    expect(listTransactionIds(phone.store)).toEqual(expectedIds);
  });

  test('erases a joined ledger on removal', async () => {
    const server = createTestServer([buildEntitlement(), buildSharedLedger(['user2', TEST_USER_ID])]);
    const phone = await startTestPhone(server, 'phoneA');

    server.writeRecords([buildSharedLedger(['user2'])]);
    await flushPromises();

    expect(phone.store.replica.listLedgerIds()).not.toContain('household');
  });

  test('still uploads its outbox', async () => {
    const { server, phone } = await startInactivePhone();

    await phone.commitChanges([taxi]);

    expect(listServerTransactions(server)).toHaveLength(2);
  });

  test('pulls no records', async () => {
    const { server, phone } = await startInactivePhone();
    server.writeRecords([buildServerRecord(taxi)]);

    await phone.engine.syncNow();

    expect(listTransactionIds(phone.store)).toEqual(['coffee']);
  });

  test('stops listening on the phone that was active until then', async () => {
    const server = createTestServer([buildEntitlement({ activeDeviceId: 'phoneA' })]);
    const phone = await startTestPhone(server, 'phoneA');
    server.writeRecords([buildEntitlement()]);
    await flushPromises();

    server.writeRecords([buildServerRecord(taxi)]);
    await flushPromises();

    expect(listTransactionIds(phone.store)).toEqual([]);
  });

  test.each([
    ['this phone takes over', { activeDeviceId: 'phoneA' }],
    ['the account becomes Pro', TEST_PRO_ENTITLEMENT],
  ])('catches up when %s', async (_, overrides) => {
    const { server, phone } = await startInactivePhone();

    server.writeRecords([buildServerRecord(taxi), buildEntitlement(overrides)]);
    await flushPromises();

    expect(listTransactionIds(phone.store)).toEqual(['coffee', 'taxi']);
    expect(phone.getStatus().isActiveDevice).toBe(true);
  });
});
