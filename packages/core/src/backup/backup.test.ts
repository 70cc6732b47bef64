import type { MemoryAccount } from '@safi/core/ledger';
import { runTaskSync } from '@safi/core/primitives';
import { findInPartitions, type StoredRecord } from '@safi/core/records';
import {
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  TEST_LEDGER_ID,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
  TEST_USER_ID,
} from '@safi/core/testing';
import { buf as calculateCrc32 } from 'crc-32';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { assertBackupSize, BackupError } from './format';
import { planRestore } from './planRestore';
import { readBackup } from './readBackup';
import { countBackupContents } from './selectRecords';
import { writeBackup } from './writeBackup';

const RESTORED_AT = TEST_NOW + 9000;
const lunch = buildTestTransaction({ id: 'lunch' });
const entitlements = [TEST_PRO_ENTITLEMENT];
const proRecords = {
  entitlements,
  wallets: [buildTestWallet({ id: 'gold', type: 'gold' })],
  trips: [
    {
      id: 'trip',
      ledgerId: TEST_LEDGER_ID,
      name: 'Siwa',
      startDate: '2027-01-01',
      endDate: '2027-01-05',
      currency: 'EGP',
    },
  ],
  transactions: [{ ...lunch, tripId: 'trip', receiptPath: 'user1/receipts/a.jpg' }],
};
const fixture = new Uint8Array(readFileSync(join(__dirname, 'fixtures/formatVersion1.zip')));

function writeFile(records: StoredRecord[]) {
  const photosByFileName = new Map([['a.jpg', Uint8Array.of(1, 2, 3)]]);
  return runTaskSync(writeBackup({ createdAt: TEST_NOW, userId: TEST_USER_ID, records, photosByFileName }));
}

function restoreAccount(source: MemoryAccount, target: MemoryAccount, restoresDeleted = false) {
  const context = { data: target.getData(), records: target.getRecords(), now: RESTORED_AT, restoresDeleted };
  const plan = planRestore(runTaskSync(readBackup(writeFile(source.getRecords()))), context);
  target.commitChanges(plan.changes, RESTORED_AT);
  return plan;
}

function createEditedAccount(fields: Partial<typeof lunch>) {
  const account = createTestAccount();
  account.commitChanges([{ collection: 'transactions', record: { ...lunch, ...fields } }], TEST_NOW + 1000);
  return account;
}

const createOriginalAccount = () => createTestAccount({ transactions: [lunch] });
const findLunch = (account: MemoryAccount) => findInPartitions(account.getData().transactions, 'lunch');

describe('readBackup', () => {
  test('opens a file of format version 1', () => {
    const { records, photosByFileName } = runTaskSync(readBackup(fixture));

    expect(records.map(({ collection }) => collection)).toEqual([
      'users',
      'ledgers',
      'wallets',
      'trips',
      'transactions',
      'transactions',
    ]);
    expect(records[4]?.record).toMatchObject({ merchant: 'مطعم الشام', amountMinor: 24_550 });
    expect([...(photosByFileName.get('dinner.jpg') ?? [])]).toEqual([255, 216, 255, 217]);
  });

  test('refuses a truncated file', () => {
    expect(() => runTaskSync(readBackup(fixture.slice(0, -40)))).toThrow('reason "damaged"');
  });

  test('never returns altered records or photos, whichever byte is corrupted', () => {
    const { records, photosByFileName } = runTaskSync(readBackup(fixture));
    const acceptedBackups = [...fixture.keys()].flatMap((corruptIndex) => {
      try {
        return runTaskSync(readBackup(fixture.map((byte, index) => (index === corruptIndex ? byte ^ 0x10 : byte))));
      } catch {
        return [];
      }
    });

    for (const backup of acceptedBackups) {
      expect(backup.records).toEqual(records);
      expect(backup.photosByFileName).toEqual(photosByFileName);
    }
  });

  test.each([new Uint8Array(), strToU8('Date,Amount'), zipSync({ 'a.txt': strToU8('a') })])(
    'refuses another kind of file (%#)',
    (bytes) => {
      expect(() => runTaskSync(readBackup(bytes))).toThrow(new BackupError('notBackup'));
    },
  );

  test('refuses a newer format version', () => {
    const entries = unzipSync(fixture);
    const manifest = strToU8(strFromU8(entries['manifest.json']!).replace('"version":1', '"version":2'));

    expect(() => runTaskSync(readBackup(zipSync({ ...entries, 'manifest.json': manifest })))).toThrow(
      new BackupError('newerVersion'),
    );
  });

  test.each([
    ['an unknown collection', 'pensions', {}, 'newerVersion'],
    ['an unknown field', 'transactions', { tipMinor: 5 }, 'newerVersion'],
    ['an invalid value', 'transactions', { amountMinor: 1.5 }, 'damaged'],
  ] as const)('refuses a record with %s', (_, collection, fields, reason) => {
    const account = createOriginalAccount();
    const stored = { collection, record: { ...findLunch(account), ...fields } } as StoredRecord;

    expect(() => runTaskSync(readBackup(writeFile([...account.getRecords(), stored])))).toThrow(
      new BackupError(reason),
    );
  });

  test.each([
    ['compressed empty objects', `[${'{},'.repeat(1_000_000)}{}]`, 1],
    ['uncompressed empty objects', `[${'{},'.repeat(1_000_000)}{}]`, 0],
    ['compressed spaces', `[${' '.repeat(3_000_000)}]`, 1],
    ['one oversized record', `[{"splits":[${'{},'.repeat(1_000_000)}{}]}]`, 0],
  ] as const)('refuses %s without parsing the whole entry', (_name, json, level) => {
    const entries = { ...unzipSync(fixture), 'records/trips.json': strToU8(json) } as Record<string, Uint8Array>;
    const manifest = JSON.parse(strFromU8(entries['manifest.json']!));
    manifest.checksums['records/trips.json'] = calculateCrc32(entries['records/trips.json']!);
    const bytes = zipSync({ ...entries, 'manifest.json': strToU8(JSON.stringify(manifest)) }, { level });
    const parse = jest.spyOn(JSON, 'parse');

    expect(() => runTaskSync(readBackup(bytes))).toThrow('reason "damaged"');
    expect(Math.max(0, ...parse.mock.calls.map(([text]) => text.length))).toBeLessThan(100_000);
    parse.mockRestore();
  });

  test('refuses a size above the limit', () => {
    expect(() => assertBackupSize(250_000_001)).toThrow(new BackupError('tooLarge'));
  });
});

describe('planRestore', () => {
  test('keeps a later edit', () => {
    const account = createEditedAccount({ amountMinor: 700 });
    restoreAccount(createOriginalAccount(), account);

    expect(findLunch(account)?.amountMinor).toBe(700);
  });

  test('lets a newer backup replace what an older backup restored', () => {
    const account = createTestAccount();
    restoreAccount(createOriginalAccount(), account);
    restoreAccount(createEditedAccount({ amountMinor: 700 }), account);

    expect(findLunch(account)?.amountMinor).toBe(700);
  });

  test('leaves a record that was deleted since deleted', () => {
    const plan = restoreAccount(createOriginalAccount(), createEditedAccount({ deleted: true }));

    expect(plan).toMatchObject({ changes: [], counts: { deletedSince: 1 } });
  });

  test('restores a deleted record on request', () => {
    const account = createEditedAccount({ deleted: true });
    restoreAccount(createOriginalAccount(), account, true);

    expect(findLunch(account)).toBeDefined();
  });

  test('applies a newer deletion from the backup', () => {
    const account = createOriginalAccount();
    restoreAccount(createEditedAccount({ deleted: true }), account);

    expect(findLunch(account)).toBeUndefined();
  });

  test('changes nothing the second time', () => {
    const account = createTestAccount({}, { userId: 'user2' });
    restoreAccount(createTestAccount(proRecords), account);

    expect(restoreAccount(createTestAccount(proRecords), account).changes).toEqual([]);
  });

  test('ignores an entitlement in the file', () => {
    const account = createTestAccount();
    restoreAccount(createTestAccount({ entitlements }), account);

    expect(account.getData().entitlement).toBeUndefined();
  });

  test('leaves out only what needs Pro on the free plan', () => {
    const account = createTestAccount();
    const { counts, photos } = restoreAccount(createTestAccount(proRecords), account);

    expect(counts.needsPro).toBe(3);
    expect(photos).toEqual([]);
    expect(account.getData()).toMatchObject({ trips: [], wallets: [] });
    expect(findLunch(account)).toMatchObject(lunch);
    expect(findLunch(account)).not.toHaveProperty('tripId');
  });

  test('completes a free restore once the account has Pro', () => {
    const account = createTestAccount();
    restoreAccount(createTestAccount(proRecords), account);
    account.commitChanges([{ collection: 'entitlements', record: TEST_PRO_ENTITLEMENT }], RESTORED_AT);
    restoreAccount(createTestAccount(proRecords), account);

    expect(findLunch(account)).toMatchObject({ tripId: 'trip', receiptPath: 'user1/receipts/a.jpg' });
  });

  test('moves records and photos to another account', () => {
    const account = createTestAccount({ entitlements }, { userId: 'user2' });
    const { photos } = restoreAccount(createTestAccount(proRecords), account);

    expect(findLunch(account)).toMatchObject({ ledgerId: 'personal_user2', createdBy: 'user2' });
    expect(photos.map(({ path }) => path)).toEqual(['user2/receipts/a.jpg']);
  });

  test('gives a new account the currency of the backup and keeps its identity', () => {
    const account = createTestAccount({}, { userId: 'user2', currency: 'USD', email: 'new@example.com' });
    restoreAccount(createOriginalAccount(), account);

    expect(account.getData()).toMatchObject({
      ledger: { currency: 'EGP', ownerId: 'user2' },
      profile: { email: 'new@example.com' },
    });
  });

  test('keeps the currency of an account that has transactions', () => {
    const transactions = [buildTestTransaction({ ledgerId: 'personal_user2' })];
    const account = createTestAccount({ transactions }, { userId: 'user2', currency: 'USD' });
    const { otherCurrency } = restoreAccount(createOriginalAccount(), account);

    expect(account.getData().ledger.currency).toBe('USD');
    expect(otherCurrency).toBe('EGP');
  });

  test('skips the records of a shared ledger that the account does not have', () => {
    const plan = restoreAccount(createEditedAccount({ ledgerId: 'shared_home' }), createTestAccount());

    expect(plan).toMatchObject({ changes: [], counts: { noLedger: 1 } });
  });

  test('does not delete a wallet', () => {
    const source = createTestAccount();
    source.commitChanges([{ collection: 'wallets', record: buildTestWallet({ deleted: true }) }], TEST_NOW + 1000);
    const account = createTestAccount({ wallets: [buildTestWallet()], transactions: [lunch] });
    restoreAccount(source, account);

    expect(account.getData().wallets).toHaveLength(1);
  });
});

test('reads back a collection that was written in several chunks', () => {
  const transactions = Array.from({ length: 1200 }, (_, index) =>
    buildTestTransaction({ id: `row${index}`, note: 'قهوة "},{\\' }),
  );
  const records = createTestAccount({ transactions }).getRecords();

  expect(runTaskSync(readBackup(writeFile(records))).records).toEqual(records);
});

test('countBackupContents omits deleted records', () => {
  const deletedTransaction = buildTestTransaction({ deleted: true, receiptPath: 'user1/receipts/b.jpg' });
  const account = createTestAccount({ ...proRecords, transactions: [...proRecords.transactions, deletedTransaction] });

  expect(countBackupContents(account.getRecords(), TEST_USER_ID)).toEqual({
    transactionCount: 1,
    walletCount: 1,
    receiptCount: 1,
  });
});
