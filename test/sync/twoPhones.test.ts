import { planRestore, selectBackupRecords } from '@safi/core/backup';
import { getPersonalLedgerId } from '@safi/core/records';
import { buildTestWallet } from '@safi/core/testing';
import { disableNetwork } from 'firebase/firestore';

import { writeEmulatorRecords } from '../../dev/emulators/emulatorAdmin';
import { buildSeedRecords, SEED_ACCOUNTS } from '../../dev/seed';
import { waitUntil } from '../browser/waitUntil';
import {
  buildAccountRecords,
  buildEntry,
  buildProEntitlement,
  createAccount,
  createProAccount,
  setUpEmulatorPhones,
  signInPhone,
  startPhone,
} from './emulatorPhone';
import {
  buildServerRecord,
  buildSharedLedger,
  buildTransactionChanges,
  getData,
  listTransactionIds,
  listTransactions,
} from './testPhone';

setUpEmulatorPhones();

test('a transaction added offline appears on a second Pro phone after reconnecting', async () => {
  const login = await createProAccount();
  const [first, second] = await Promise.all([startPhone(login), startPhone(login)]);
  await first.setOnline(false);
  await first.store.commitChanges([buildEntry(login, { id: 'coffee', note: undefined })]);

  await first.setOnline(true);

  await waitUntil(() => expect(listTransactionIds(second.store)).toEqual(['coffee']));
});

test('a stale offline edit gives way to the newer one', async () => {
  const login = await createProAccount();
  const [first, second] = await Promise.all([startPhone(login), startPhone(login)]);
  await first.setOnline(false);
  await first.store.commitChanges([{ ...buildEntry(login, { id: 'rent', amountMinor: 100 }), isGenerated: true }]);
  await second.store.commitChanges([buildEntry(login, { id: 'rent', amountMinor: 200 })]);
  await waitUntil(() => expect(second.store.state.getState().unsyncedCount).toBe(0));

  await first.setOnline(true);

  await waitUntil(() => expect(first.store.state.getState().unsyncedCount).toBe(0));
  expect(listTransactions(first.store)).toMatchObject([{ amountMinor: 200 }]);
});

test('a new phone restores an import that spans several batches and pages', async () => {
  const login = await createAccount();
  const first = await startPhone(login);
  await first.store.commitChanges(buildTransactionChanges(600, { ledgerId: getPersonalLedgerId(login.userId) }));
  await waitUntil(() => expect(first.store.state.getState().unsyncedCount).toBe(0), 50_000);

  const second = await startPhone(login);

  expect(listTransactions(second.store)).toHaveLength(600);
});

test('onboarding on one phone reaches another phone that found the account empty', async () => {
  const login = await createAccount(() => []);
  const [first, second] = await Promise.all([startPhone(login), startPhone(login)]);
  expect(second.store.state.getState()).toMatchObject({ hasCompletedFirstPull: true, data: undefined });

  await first.store.commitChanges(buildAccountRecords(login));

  await waitUntil(() => expect(getData(second.store).profile.id).toBe(login.userId));
});

test('the phone that onboards follows its new ledger', async () => {
  const login = await createAccount(() => []);
  const phone = await startPhone(login);
  await phone.store.commitChanges(buildAccountRecords(login));
  await phone.waitUntilListening('transactions');

  await writeEmulatorRecords(login.userId, [buildServerRecord(buildEntry(login, { id: 'rent' }))]);

  await waitUntil(() => expect(listTransactionIds(phone.store)).toEqual(['rent']));
});

test('an unreachable server does not look like an empty account', async () => {
  const phone = await signInPhone(await createAccount());
  await disableNetwork(phone.firestore);

  await phone.startSync();

  expect(phone.store.state.getState().hasCompletedFirstPull).toBe(false);
});

test('a Pro-only record is refused alone, and is sent once the entitlement arrives', async () => {
  const login = await createAccount();
  const phone = await startPhone(login);
  const gold = buildTestWallet({ id: 'gold', type: 'gold', ledgerId: getPersonalLedgerId(login.userId) });
  await phone.store.commitChanges([buildEntry(login, {}), { collection: 'wallets', record: gold }]);
  await waitUntil(() => expect(phone.getStatus().refusedRecords).toMatchObject([{ record: { id: 'gold' } }]));
  expect(phone.store.state.getState().unsyncedCount).toBe(1);

  await writeEmulatorRecords(login.userId, [buildProEntitlement(login)]);

  await waitUntil(() => expect(phone.store.state.getState().unsyncedCount).toBe(0));
});

test('an expense with a trip syncs without Pro, with its trip deferred', async () => {
  const login = await createAccount();
  const phone = await startPhone(login);

  await phone.store.commitChanges([buildEntry(login, { id: 'hotel', tripId: 'dubai' })]);
  await waitUntil(() => expect(phone.store.state.getState().unsyncedCount).toBe(0));

  expect(listTransactions((await startPhone(login)).store)).toMatchObject([{ deferredProFields: { tripId: 'dubai' } }]);
});

test('a shared ledger arrives when the user joins and is erased on removal', async () => {
  const login = await createAccount();
  const phone = await startPhone(login);
  await writeEmulatorRecords('owner', [buildSharedLedger(['owner', login.userId], 1)]);
  await waitUntil(() => expect(getData(phone.store).ledgers).toHaveLength(2));
  await phone.waitUntilListening('ledgers');

  await writeEmulatorRecords('owner', [buildSharedLedger(['owner'], 2)]);

  await waitUntil(() => expect(getData(phone.store).ledgers).toHaveLength(1));
});

test('a lost sign-in is reported and keeps the outbox', async () => {
  const login = await createAccount();
  const phone = await startPhone(login);
  await phone.auth.signOut();

  await phone.store.commitChanges([buildEntry(login, {})]);

  await waitUntil(() => expect(phone.getStatus()).toMatchObject({ phase: 'signInExpired', refusedRecords: [] }));
  expect(phone.store.state.getState().unsyncedCount).toBe(1);
});

test('a signed-in user may query the bank patterns', async () => {
  const phone = await startPhone(await createAccount());

  expect(await phone.remoteStore.readBankPatterns('AQ')).toEqual([]);
});

test.each([
  ['Pro', createProAccount],
  ['free', createAccount],
])('the rules accept every record that a backup restores into a %s account', async (_plan, createLogin) => {
  const { userId } = SEED_ACCOUNTS.pro;
  const now = Date.now();
  const records = selectBackupRecords(buildSeedRecords('pro', now), userId);
  const backup = { createdAt: now, userId, records, photosByFileName: new Map() };
  const { store, getStatus } = await startPhone(await createLogin());
  const context = { data: getData(store), records: store.listRecords(), now, restoresDeleted: false };

  await store.commitPersonalChanges(() => planRestore(backup, context).changes);

  expect(listTransactions(store)).not.toHaveLength(0);
  await waitUntil(() => expect(store.state.getState().unsyncedCount).toBe(getStatus().refusedRecords.length), 50_000);
  expect(getStatus().refusedRecords).toEqual([]);
});
