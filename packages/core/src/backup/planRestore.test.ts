import { findSenderDecision, planAcceptAll, planUndoImport } from '@safi/core/capture';
import { listRules } from '@safi/core/plans';
import { runTaskSync } from '@safi/core/primitives';
import { findInPartitions, getRecordPath, hasSameContent, type Transaction } from '@safi/core/records';
import {
  buildTestAlert,
  buildTestRows,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  createTestInbox,
  getTestTotals,
  importTestRows,
  replayTestAlerts,
  TEST_LEDGER_ID,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
  TEST_USER_ID,
  type TestInbox,
} from '@safi/core/testing';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Backup } from './format';
import { planRestore, type RestoreOptions } from './planRestore';
import { readBackup } from './readBackup';
import { planUndoRestore } from './restoreEffects';
import { selectBackupRecords } from './selectRecords';
import { summarizeRestore } from './summarizeRestore';

const EDITED_AT = TEST_NOW + 1000;
const RESTORED_AT = TEST_NOW + 9000;
const RECEIPT_PATH = 'user1/receipts/a.jpg';
const FARE_TEXT = buildTestAlert('Your card 7713 was charged EGP 60.00 at UBER');
const lunch = buildTestTransaction({ id: 'lunch', amountMinor: 12_000, receiptPath: RECEIPT_PATH });

function createBackup(inbox: TestInbox): Backup {
  const records = selectBackupRecords(inbox.getRecords(), TEST_USER_ID);
  return {
    createdAt: TEST_NOW,
    userId: TEST_USER_ID,
    records,
    photosByFileName: new Map([['a.jpg', Uint8Array.of(1)]]),
  };
}

function restoreBackup(inbox: TestInbox, backup: Backup, options: RestoreOptions = {}) {
  const plan = planRestore(backup, {
    ...options,
    data: inbox.getData(),
    records: inbox.getRecords(),
    now: RESTORED_AT,
  });
  inbox.commitPlan(() => plan.changes, RESTORED_AT);
  return plan;
}

function editAfterBackup(fields: Partial<Transaction>) {
  const inbox = createTestInbox({ transactions: [lunch] });
  const backup = createBackup(inbox);
  inbox.commitPlan(() => [{ collection: 'transactions', record: { ...lunch, ...fields } }], EDITED_AT);
  return { inbox, backup };
}

function restoreFixture(
  fileName: string,
  account = createTestAccount({ entitlements: [TEST_PRO_ENTITLEMENT] }),
  options: RestoreOptions = {},
) {
  const backup = runTaskSync(readBackup(new Uint8Array(readFileSync(join(__dirname, 'fixtures', fileName)))));
  const plan = planRestore(backup, {
    ...options,
    data: account.getData(),
    records: account.getRecords(),
    now: RESTORED_AT,
  });
  account.commitChanges(plan.changes, RESTORED_AT);
  return { account, backup, plan };
}

describe('after an amount was edited and its receipt removed', () => {
  const edits = { amountMinor: 700, receiptPath: undefined };

  test.each([
    ['merge', 700],
    ['replace', 12_000],
  ] as const)('%s restores the receipt and gives the amount %d', (mode, amountMinor) => {
    const { inbox, backup } = editAfterBackup(edits);

    const { photos } = restoreBackup(inbox, backup, { mode });

    expect(inbox.listTransactions()).toMatchObject([{ amountMinor, receiptPath: RECEIPT_PATH }]);
    expect(photos).toMatchObject([{ path: RECEIPT_PATH }]);
  });

  test('the preview lists only that transaction', () => {
    const { inbox, backup } = editAfterBackup(edits);

    expect(summarizeRestore(restoreBackup(inbox, backup, { mode: 'replace' }).effects)).toMatchObject([
      { kind: 'changed', entries: [{ transaction: { amountMinor: 12_000 }, previous: { amountMinor: 700 } }] },
    ]);
  });
});

describe('going back', () => {
  const laterChanges = [
    ['an edit', { amountMinor: 700 }],
    ['a deletion', { deleted: true }],
    ['a new transaction', { id: 'dinner' }],
  ] as const;

  test.each(laterChanges)('reverts %s', (_name, fields) => {
    const { inbox, backup } = editAfterBackup(fields);

    restoreBackup(inbox, backup, { mode: 'replace' });

    expect(inbox.getTotals().spent).toBe(120);
  });

  test.each(laterChanges)('Undo brings back %s', (_name, fields) => {
    const { inbox, backup } = editAfterBackup(fields);
    const expectedTotals = inbox.getTotals();
    const { effects } = restoreBackup(inbox, backup, { mode: 'replace' });

    inbox.commitPlan(() => planUndoRestore(effects), RESTORED_AT);

    expect(inbox.getTotals()).toEqual(expectedTotals);
  });

  test('changes nothing the second time', () => {
    const { inbox, backup } = editAfterBackup({ amountMinor: 700 });
    inbox.receiveAlerts([FARE_TEXT]);
    restoreBackup(inbox, backup, { mode: 'replace' });

    expect(restoreBackup(inbox, backup, { mode: 'replace' }).changes).toEqual([]);
  });

  test('leaves a later bank text in the inbox, from where it can be added again', () => {
    const { inbox, backup } = editAfterBackup({});
    inbox.receiveAlerts([FARE_TEXT]);

    restoreBackup(inbox, backup, { mode: 'replace' });
    expect(inbox.getTotals().spent).toBe(120);

    inbox.commitPlan(planAcceptAll, RESTORED_AT);
    expect(inbox.getTotals().spent).toBe(180);
  });

  test('keeps a sender muted', () => {
    const { inbox, backup } = editAfterBackup({});
    inbox.commitPlan(() => [{ collection: 'senderDecisions', record: { id: 'hash', status: 'muted' } }], EDITED_AT);

    restoreBackup(inbox, backup, { mode: 'replace' });

    expect(inbox.getData().senderDecisions).toHaveLength(1);
  });
});

describe('bringing back deleted records', () => {
  const rows = buildTestRows(
    '2027-01-10 -300 KAZYON',
    '2027-01-12 -20 GAD',
    '2027-01-12 -20 GAD',
    '2027-01-15 -60 UBER',
  );
  const otherRows = [...rows.slice(1), ...buildTestRows('2027-01-15 -5 METRO')];

  function importAgain(isAccepted = true) {
    const inbox = replayTestAlerts([FARE_TEXT]);
    const { importId } = importTestRows(inbox, rows);
    const backup = createBackup(inbox);
    inbox.commitPlan((data, now) => planUndoImport(data, importId, now), EDITED_AT);
    importTestRows(inbox, otherRows, { isAccepted });
    return { inbox, backup };
  }

  test.each([true, false])('counts a period that was imported again once (accepted: %s)', (isAccepted) => {
    const { inbox, backup } = importAgain(isAccepted);

    restoreBackup(inbox, backup, { restoresDeleted: true });
    inbox.commitPlan(planAcceptAll, RESTORED_AT);

    expect(inbox.getTotals().spent).toBe(405);
  });

  test('counts that period once after a second restore', () => {
    const { inbox, backup } = importAgain();
    restoreBackup(inbox, backup, { restoresDeleted: true });

    restoreBackup(inbox, backup, { restoresDeleted: true });

    expect(inbox.getTotals().spent).toBe(405);
  });

  test('leaves a transaction deleted that was joined to another', () => {
    const { inbox, backup } = editAfterBackup({ id: 'copy', joinedEntryIds: ['lunch'] });
    inbox.commitPlan(
      () => [{ collection: 'transactions', record: { ...lunch, joinedToId: 'copy', deleted: true } }],
      EDITED_AT,
    );

    restoreBackup(inbox, backup, { restoresDeleted: true });

    expect(findInPartitions(inbox.getData().transactions, 'lunch')).toBeUndefined();
  });
});

describe('a new account with a wallet from set-up', () => {
  function restoreIntoNewAccount(fields: Parameters<typeof buildTestWallet>[0]) {
    const wallet = buildTestWallet({
      id: 'first',
      ledgerId: 'personal_user2',
      name: 'CIB account',
      openingBalanceMinor: 500_000,
      openingBalanceAt: EDITED_AT,
      ...fields,
    });
    return restoreFixture(
      'schemaVersion2.zip',
      createTestAccount({ wallets: [wallet] }, { userId: 'user2' }),
    ).account.getData();
  }

  test.each([
    ['the same digits', { last4: ['4417'] }],
    ['the same digits and no bank', { name: 'Everyday', last4: ['4417'] }],
    ['the same bank and no digits', { name: 'CIB' }],
  ])('a wallet with %s merges, and its later balance holds', (_name, fields) => {
    expect(getTestTotals(restoreIntoNewAccount(fields))).toEqual({ spent: 365, income: 9000, bank: 5000, card: -900 });
  });

  test.each([
    ['other digits', { last4: ['8802'] }],
    ['another bank', { name: 'NBE', last4: ['4417'] }],
  ])('a wallet with %s stays', (_name, fields) => {
    expect(restoreIntoNewAccount(fields).wallets).toHaveLength(3);
  });

  test('a confirmed sender stays confirmed', () => {
    expect(findSenderDecision(restoreIntoNewAccount({}), 'NileBank')?.status).toBe('confirmed');
  });
});

describe('an account that was set up again from the same bank', () => {
  const wallets = [buildTestWallet({ id: 'again', last4: ['7713'], senderPatterns: ['CIB'] })];

  function buildRentRule(walletId: string) {
    const template = { kind: 'expense' as const, amountMinor: 400_000, currency: 'EGP', categoryId: 'bills', walletId };
    const schedule = {
      frequency: 'monthly' as const,
      interval: 1,
      anchorDay: 2,
      startDate: '2027-02-02',
      nextDate: '2027-02-02',
      skippedDates: [],
    };
    return {
      id: `rent_${walletId}`,
      ledgerId: TEST_LEDGER_ID,
      name: 'Rent',
      template,
      ...schedule,
      status: 'active' as const,
      editedAt: TEST_NOW,
    };
  }

  test.each([0, 4000])('counts a text once that the inbox scan dates %d ms later', (delayMs) => {
    const [source, inbox] = [createTestInbox(), createTestInbox({ wallets })];
    source.receiveAlerts([FARE_TEXT], { deviceSource: 'queue' });
    inbox.receiveAlerts([{ ...FARE_TEXT, receivedAt: TEST_NOW + delayMs }], { deviceSource: 'history' });
    const backup = createBackup(source);

    restoreBackup(inbox, backup);

    expect(inbox.getTotals()).toEqual({ spent: 60, bank: -60 });
  });

  test('has each bill once', () => {
    const backup = createBackup(createTestInbox({ recurringRules: [buildRentRule('bank')] }));
    const inbox = createTestInbox({ wallets, recurringRules: [buildRentRule('again')] });

    restoreBackup(inbox, backup);

    expect(listRules(inbox.getData())).toMatchObject([{ id: 'rent_again', template: { walletId: 'bank' } }]);
  });
});

// Users hold such files, so a fixture never changes. A failure here calls for a migration.
describe.each([
  ['formatVersion1.zip', { spent: 245.5, income: 0 }],
  ['schemaVersion2.zip', { spent: 365, income: 9000, bank: 4860, card: -900 }],
])('%s', (fileName, expectedTotals) => {
  test.each(['merge', 'replace'] as const)('%s gives the same spending and income', (mode) => {
    const { account } = restoreFixture(fileName, undefined, { mode });

    expect({ income: 0, ...getTestTotals(account.getData()) }).toMatchObject(expectedTotals);
  });

  test('every record is restored with every field', () => {
    const { account, backup } = restoreFixture(fileName, undefined, { mode: 'replace' });

    const differingRecords = backup.records.filter(
      (stored) => stored.collection !== 'users' && !hasSameContent(stored.record, account.findRecord(stored) ?? {}),
    );

    expect(differingRecords.map((stored) => getRecordPath(stored, TEST_USER_ID))).toEqual([]);
  });
});

test('the fixture of schema version 2 holds the collections that it added', () => {
  expect(restoreFixture('schemaVersion2.zip').backup.records.map(({ collection }) => collection)).toEqual(
    expect.arrayContaining(['observations', 'matchAnswers', 'senderDecisions', 'sharingChoices']),
  );
});
