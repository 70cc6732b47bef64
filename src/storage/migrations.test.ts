import { parseRecord, type Transaction } from '@safi/core/records';

import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import { buildServerRecord, buildTransactionChange, reopenStore } from '~/test/sync/testPhone';
import formatVersion1 from './fixtures/formatVersion1.json';

jest.mock('~/packages/core/src/records/versioning/migrations', () => ({
  MIGRATIONS: {
    transactions: [{ version: 2, migrate: (record: Transaction) => ({ ...record, note: 'migrated', updatedAt: 1 }) }],
  },
}));

const pulled = buildServerRecord(buildTransactionChange({ id: 'pulled' }));

test.each([
  ['a partition', 'taxi'],
  ['the journal', 'pulled'],
])('a record of %s is migrated on reading', async (_, id) => {
  const storage = createFakeStorage({ ...formatVersion1, 'account/user1/v1/journal/9/0': JSON.stringify([pulled]) });

  const store = await reopenStore(storage);

  expect(store.listRecords().find(({ record }) => record.id === id)?.record).toMatchObject({ note: 'migrated' });
});

test('a record of the outbox is migrated on reading', async () => {
  const { replica } = await reopenStore(createFakeStorage(formatVersion1));

  expect(replica.listUnsyncedRecords()).toMatchObject([{ record: { note: 'migrated' } }]);
});

test('a pulled document is migrated and keeps its updatedAt', () => {
  expect(parseRecord('transactions', pulled.record)).toEqual({ ...pulled.record, note: 'migrated' });
});

test('a document that has the version of a migration is left alone', () => {
  expect(parseRecord('transactions', { ...pulled.record, schemaVersion: 2 })).not.toHaveProperty('note');
});
