import { MINUTE_MS } from '@safi/core/calendar';
import { SCHEMA_VERSION, type StoredRecord } from '@safi/core/records';
import { TEST_NOW } from '@safi/core/testing';

import {
  ACCOUNT_RECORDS,
  buildServerRecord,
  buildTransactionChange,
  createTestPhone,
  createTestServer,
  listServerTransactions,
  listTransactions,
  startTestPhone,
  type TestPhone,
} from '~/test/sync/testPhone';

const ACCOUNT_PREFIX = 'account/user1/v1/';
const TRANSACTIONS_PATH = 'ledgers/personal_user1/transactions';
const VERSION_2_FIELDS = { schemaVersion: 2, deferredProFields: { tripId: 'dubai' } };
const FUTURE_FIELDS = { schemaVersion: SCHEMA_VERSION + 1, futureField: 'kept' };

function buildCoffee(fields: object = {}, updatedAt = TEST_NOW - MINUTE_MS) {
  const { collection, record } = buildServerRecord(buildTransactionChange({ id: 'coffee' }), updatedAt);
  return { collection, record: { ...record, ...fields } } as StoredRecord;
}

function editAmount(phone: TestPhone) {
  return phone.commitChanges([buildTransactionChange({ ...listTransactions(phone.store)[0], amountMinor: 4500 })]);
}

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

test("an edit keeps the fields of a newer app's record", async () => {
  const server = createTestServer([buildCoffee(FUTURE_FIELDS)]);
  const phone = await startTestPhone(server);
  await phone.restartApp();

  await editAmount(phone);

  expect(listServerTransactions(server)).toMatchObject([{ amountMinor: 4500, ...FUTURE_FIELDS }]);
});

test("a write that is refused for its version is laid over the server's copy", async () => {
  const server = createTestServer([buildCoffee()]);
  const phone = await startTestPhone(server);
  await phone.setOnline(false);
  server.writeRecords([buildCoffee(FUTURE_FIELDS, TEST_NOW - 1)]);
  await editAmount(phone);

  await phone.setOnline(true);

  expect(listServerTransactions(server)).toMatchObject([{ amountMinor: 4500, ...FUTURE_FIELDS }]);
});

describe('a phone that pulled a version 2 record with version 1', () => {
  /** Returns it offline, on its first start after the upgrade. */
  async function upgradePhone(outbox: StoredRecord[] = []) {
    const server = createTestServer([buildCoffee({ note: 'latte', ...VERSION_2_FIELDS })]);
    const phone = await createTestPhone(server);
    const position = { syncedAt: (TEST_NOW + MINUTE_MS) * 1000, id: 'coffee' };
    const cursorsByPath = { [TRANSACTIONS_PATH]: { settled: position, newest: position, newestReadAt: 0 } };
    const valuesByKey = {
      'journal/1/0': [...ACCOUNT_RECORDS, buildCoffee({ note: 'latte' })],
      'outbox/1/0': outbox,
      metadata: { hasCompletedFirstPull: true, cursorsByPath, recoveredKeys: [] },
    };
    for (const [key, value] of Object.entries(valuesByKey)) {
      await phone.storage.setItem(ACCOUNT_PREFIX + key, JSON.stringify(value));
    }
    await phone.setOnline(false);
    await phone.restartApp();
    return { server, phone };
  }

  test('gets the stripped fields although its cursor is past the record', async () => {
    const { phone } = await upgradePhone();

    await phone.setOnline(true);

    expect(listTransactions(phone.store)).toMatchObject([VERSION_2_FIELDS]);
  });

  test('uploads an edit that version 1 queued, without erasing those fields', async () => {
    const { server, phone } = await upgradePhone([buildCoffee({ amountMinor: 4500, deviceId: 'phoneA' }, TEST_NOW)]);

    await phone.setOnline(true);

    expect(listServerTransactions(server)).toMatchObject([{ amountMinor: 4500, ...VERSION_2_FIELDS }]);
  });

  test('does not bring back a note that the queued edit removed', async () => {
    const { server, phone } = await upgradePhone([buildCoffee({ deviceId: 'phoneA' }, TEST_NOW)]);

    await phone.setOnline(true);

    expect(listServerTransactions(server)[0]).not.toHaveProperty('note');
  });

  test('does not erase those fields with an edit made before its first pull', async () => {
    const { server, phone } = await upgradePhone();
    await editAmount(phone);

    await phone.setOnline(true);

    expect(listServerTransactions(server)).toMatchObject([{ amountMinor: 4500, ...VERSION_2_FIELDS }]);
  });
});
