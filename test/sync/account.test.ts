import { DAY_MS } from '@safi/core/calendar';

import { REMOTE_FILE_LIMIT_BYTES } from '@/services/remoteMediaStore';
import { buildEntry, createProAccount, setUpEmulatorPhones, signInPhone, startPhone } from './emulatorPhone';
import { buildServerRecord, listTransactionIds, listTransactions } from './testPhone';

setUpEmulatorPhones();

test('a write that was unacknowledged at sign-out is not sent at the next sign-in', async () => {
  const login = await createProAccount();
  const { auth, remoteStore, setOnline } = await startPhone(login);
  const writeEntry = (id: string) =>
    remoteStore.writeRecords([buildServerRecord(buildEntry(login, { id, createdBy: login.userId }), 1)], login.userId);
  await setOnline(false);
  void writeEntry('discarded');

  await auth.signOut();
  await auth.signIn({ provider: 'password', ...login });
  await writeEntry('later');

  expect(listTransactionIds((await startPhone(login)).store)).toEqual(['later']);
});

test("an entry from a clock that is a year ahead syncs with the server's time", async () => {
  const login = await createProAccount();
  const phone = await signInPhone(login, 365 * DAY_MS);
  await phone.store.commitChanges([buildEntry(login, { id: 'coffee' })]);

  await phone.startSync();

  expect(listTransactions((await startPhone(login)).store)[0]?.updatedAt).toBeLessThan(Date.now());
});

test('the largest receipt reaches a second phone', async () => {
  const login = await createProAccount();
  const [first, second] = await Promise.all([startPhone(login), startPhone(login)]);
  const path = `${login.userId}/receipts/a.jpg`;
  const bytes = new Uint8Array(REMOTE_FILE_LIMIT_BYTES - 1).map((_, index) => index);

  await first.remoteMediaStore.createFile(path, bytes);

  expect(await second.remoteMediaStore.hasFile(path)).toBe(true);
  expect(Buffer.compare((await second.remoteMediaStore.getFile(path))!, bytes)).toBe(0);
});

test('a signed-out phone revokes its intake token', async () => {
  const { auth, serverFunctions } = await startPhone(await createProAccount());
  const { token } = await serverFunctions.callFunction('createIntakeToken', {});
  await auth.signOut();

  await serverFunctions.revokeIntakeToken(token);

  expect((await serverFunctions.postToIntake(token, { text: 'EGP 75.00 debited' })).status).toBe(401);
});

test('a signed-out phone learns that its account was deleted', async () => {
  const login = await createProAccount();
  const { auth, remoteStore, serverFunctions } = await startPhone(login);

  await serverFunctions.callFunction('deleteAccount', {});
  await auth.signOut();

  expect(await remoteStore.isAccountDeleted(login.userId)).toBe(true);
});
