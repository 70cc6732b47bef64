import { planRestore, readBackup } from '@safi/core/backup';
import { createMemoryAccount, type MemoryAccount } from '@safi/core/ledger';
import { runTaskSync } from '@safi/core/primitives';
import type { StoredRecord } from '@safi/core/records';
import {
  buildTestAlert,
  buildTestInstallmentPlan,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  createTwoPhones,
  TEST_LEDGER_ID,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
  TEST_USER_ID,
} from '@safi/core/testing';
import { planEditTransaction } from '@safi/core/transactions';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { planBackupRepairs, planRepairs } from './planRepairs';

const TEXT = buildTestAlert('Your card 7713 was charged EGP 500 at GOURMET');
const NOTIFICATION = buildTestAlert('Card 7713\nYou spent EGP 500 at Gourmet', 0.1, 'CIB', 'notification');
const EQUAL_DIGIT_WALLETS = ['first', 'second'].map((id) =>
  buildTestWallet({ id, last4: ['9184'], senderPatterns: ['CIB'] }),
);

function planAccountRepairs({ getData, findRecord }: MemoryAccount) {
  return planRepairs(getData(TEST_LEDGER_ID), { now: TEST_NOW, findRecord });
}

function loadAccount(records: StoredRecord[], userId = TEST_USER_ID) {
  const account = createMemoryAccount(userId);
  account.mergeRecords(records);
  return account;
}

function overrideFields({ collection, record }: StoredRecord, fields: object) {
  return { collection, record: { ...record, ...fields } } as StoredRecord;
}

function postOnTwoPhones() {
  const phones = createTwoPhones();
  phones.first.receiveAlerts([TEXT]);
  phones.second.receiveAlerts([NOTIFICATION]);
  return { ...phones, records: [...phones.first.getRecords(), ...phones.second.getRecords()] };
}

test('plans the same changes whatever the order in which records arrived', () => {
  const { records } = postOnTwoPhones();

  const changes = planAccountRepairs(loadAccount(records));

  expect(changes).not.toEqual([]);
  expect(planAccountRepairs(loadAccount(records.toReversed()))).toEqual(changes);
});

test('plans nothing a second time', () => {
  const account = loadAccount(postOnTwoPhones().records);

  account.commitChanges(planAccountRepairs(account), TEST_NOW);

  expect(planAccountRepairs(account)).toEqual([]);
});

test('an offline edit wins over a repair that was made after it', () => {
  const { first, second, syncPhones } = postOnTwoPhones();
  second.pushRecords();
  const { id } = second.listTransactions()[0]!;
  second.commitPlan((data, now) => planEditTransaction(data, id, { amountMinor: 450_00 }, now));

  first.pullRecords();
  syncPhones();

  expect(first.getTotals()).toEqual({ spent: 450, bank: -450 });
});

test.each(['captures', 'transactions', 'wallets'])('waits for %s that have not arrived', (missingCollection) => {
  const records = postOnTwoPhones().first.getRecords();

  const account = loadAccount(records.filter(({ collection }) => collection !== missingCollection));

  expect(planAccountRepairs(account)).toEqual([]);
});

test('keeps two wallets with equal digits that one phone added', () => {
  expect(planAccountRepairs(createTestAccount({ wallets: EQUAL_DIGIT_WALLETS }))).toEqual([]);
});

test('keeps two wallets with equal digits when another phone renames one', () => {
  const { first, second, syncPhones } = createTwoPhones({ wallets: [] });
  first.commitPlan(() => EQUAL_DIGIT_WALLETS.map((record) => ({ collection: 'wallets', record })));
  syncPhones();

  second.commitPlan(({ wallets }) => [{ collection: 'wallets', record: { ...wallets[0]!, name: 'Savings' } }]);
  syncPhones();

  expect(first.getData().wallets).toHaveLength(2);
});

describe('format version 1', () => {
  test('its wallets with equal digits stay apart, whichever phones wrote them last', () => {
    const records = createTestAccount({ wallets: EQUAL_DIGIT_WALLETS })
      .getRecords()
      .map((stored) => overrideFields(stored, { schemaVersion: undefined, deviceId: stored.record.id }));

    expect(planAccountRepairs(loadAccount(records))).toEqual([]);
  });

  test('its backup needs no repair', () => {
    const bytes = new Uint8Array(readFileSync(join(__dirname, '../backup/fixtures/formatVersion1.zip')));
    const { getData, getRecords, findRecord } = createTestAccount({ entitlements: [TEST_PRO_ENTITLEMENT] });
    const context = { data: getData(), records: getRecords(), now: TEST_NOW, restoresDeleted: false };
    const { changes } = planRestore(runTaskSync(readBackup(bytes)), context);

    expect(planBackupRepairs(getData(), changes, { now: TEST_NOW, findRecord })).toEqual([]);
  });

  test('a purchase that it counted in full beside a cancelled plan still counts in full', () => {
    const account = createTestAccount({
      wallets: [buildTestWallet()],
      transactions: [buildTestTransaction({ id: 'purchase' })],
      installmentPlans: [buildTestInstallmentPlan({ purchaseId: 'purchase' })],
    });
    const records = account.getRecords().map((stored) => overrideFields(stored, { schemaVersion: undefined }));

    expect(planAccountRepairs(loadAccount(records))).toEqual([]);
  });

  test('a payment that was restored after the deletion of its plan stays', () => {
    const link = { kind: 'installment', id: 'plan', dueDate: '2027-01-15' } as const;
    const account = createTestAccount({
      wallets: [buildTestWallet()],
      transactions: [buildTestTransaction({ id: 'purchase' }), buildTestTransaction({ source: 'recurring', link })],
      installmentPlans: [buildTestInstallmentPlan({ id: 'plan', purchaseId: 'purchase', deleted: true })],
    });
    const records = account.getRecords().map((stored) => overrideFields(stored, { schemaVersion: undefined }));

    expect(planAccountRepairs(loadAccount(records))).toEqual([]);
  });

  test('the payments that it left apart stay apart', () => {
    const records = postOnTwoPhones().records.map((stored) => overrideFields(stored, { schemaVersion: undefined }));

    expect(planAccountRepairs(loadAccount(records))).toEqual([]);
  });
});

test('a restored text joins the notification that the account has posted since', () => {
  const { first, second } = postOnTwoPhones();
  const restored = first
    .getRecords()
    .filter((stored) => !second.findRecord(stored))
    .map((stored) => ({ ...stored, updatedAt: stored.record.updatedAt }));

  second.commitPlan((data, now) => [
    ...restored,
    ...planBackupRepairs(data, restored, { now, findRecord: second.findRecord }),
  ]);

  expect(second.getTotals()).toEqual({ spent: 500, bank: -500 });
});

describe("a member's entry in a shared ledger", () => {
  function loadSharedLedger(userId: string, walletFields: object) {
    const account = createTestAccount({
      wallets: [buildTestWallet(walletFields)],
      transactions: [buildTestTransaction()],
    });
    const fieldsByCollection: Record<string, object> = {
      users: { id: userId },
      ledgers: { isShared: true, memberIds: [TEST_USER_ID, 'member'] },
      transactions: { createdBy: 'member' },
    };
    const records = account
      .getRecords()
      .map((stored) => overrideFields(stored, fieldsByCollection[stored.collection] ?? {}));
    return loadAccount(records, userId);
  }

  test.each([
    ['the owner restores its deleted wallet', TEST_USER_ID, { deleted: true }, ['wallets']],
    ['the member leaves its deleted wallet to the owner', 'member', { deleted: true }, []],
    ["the member converts it to its wallet's new currency", 'member', { currency: 'USD' }, ['transactions']],
    ['the owner leaves its conversion to the member', TEST_USER_ID, { currency: 'USD' }, []],
  ])('%s', (_name, userId, walletFields, expectedCollections) => {
    const changes = planAccountRepairs(loadSharedLedger(userId, walletFields));

    expect(changes.map(({ collection }) => collection)).toEqual(expectedCollections);
  });
});
