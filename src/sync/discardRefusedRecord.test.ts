import { DAY_MS } from '@safi/core/calendar';
import type { RecordChange } from '@safi/core/records';
import { TEST_NOW } from '@safi/core/testing';

import { RemoteStoreError } from '@/services/remoteStore';
import { createFakeRemoteServer } from '~/dev/fakes/fakeRemoteServer';
import {
  ACCOUNT_RECORDS,
  buildServerRecord,
  buildTransactionChange,
  createTestServer,
  listTransactionIds,
  listTransactions,
  startTestPhone,
} from '~/test/sync/testPhone';

const serverCoffee = buildServerRecord(buildTransactionChange({ id: 'coffee', amountMinor: 4500 }), TEST_NOW - DAY_MS);
const editedCoffee = buildTransactionChange({ id: 'coffee', amountMinor: 9000, localDate: '2026-12-20' });

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function startWithRefusedChanges(changes: readonly RecordChange[], server = createTestServer([serverCoffee])) {
  server.setRefusal(() => true);
  const phone = await startTestPhone(server);
  await phone.commitChanges(changes);
  return { phone, refused: phone.getStatus().refusedRecords[0]! };
}

test('empties the outbox and the list of refused records', async () => {
  const { phone, refused } = await startWithRefusedChanges([editedCoffee]);

  await phone.engine.discardRefusedRecord(refused);

  expect(phone.getState().unsyncedCount).toBe(0);
  expect(phone.getStatus().refusedRecords).toEqual([]);
});

test.each([
  ['an edit', editedCoffee],
  ['a deletion', buildTransactionChange({ id: 'coffee', deleted: true })],
])('restores the server copy after %s', async (_, change) => {
  const { phone, refused } = await startWithRefusedChanges([change]);

  await phone.engine.discardRefusedRecord(refused);

  expect(listTransactions(phone.store)).toEqual([serverCoffee.record]);
});

test('removes a record that the server never had, also after a restart', async () => {
  const { phone, refused } = await startWithRefusedChanges([buildTransactionChange({ id: 'taxi' })]);

  await phone.engine.discardRefusedRecord(refused);
  await phone.restartApp();

  expect(listTransactionIds(phone.store)).toEqual(['coffee']);
});

test('keeps an edit that was made after the refusal', async () => {
  const { phone, refused } = await startWithRefusedChanges([editedCoffee]);
  await phone.commitChanges([buildTransactionChange({ id: 'coffee', amountMinor: 100 })]);

  await phone.engine.discardRefusedRecord(refused);

  expect(listTransactions(phone.store)).toMatchObject([{ amountMinor: 100 }]);
});

test.each(['unavailable', 'denied'] as const)('changes nothing when reading the server copy is %s', async (code) => {
  const { phone, refused } = await startWithRefusedChanges([editedCoffee]);
  jest.spyOn(phone.remoteStore, 'readDocument').mockRejectedValue(new RemoteStoreError(code));

  await expect(phone.engine.discardRefusedRecord(refused)).rejects.toThrow(RemoteStoreError);

  expect(listTransactions(phone.store)).toEqual([refused.record]);
});

test('keeps the only copy of the profile', async () => {
  const { phone, refused } = await startWithRefusedChanges(ACCOUNT_RECORDS, createFakeRemoteServer());

  await expect(phone.engine.discardRefusedRecord(refused)).rejects.toThrow('cannot be discarded');

  expect(phone.getState().data).toBeDefined();
});
