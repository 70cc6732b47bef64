import { getPersonalLedgerId } from '@safi/core/records';
import { buildTestWallet, createTestAccount } from '@safi/core/testing';

import { DELETION_JOBS_PATH } from '../../functions/src/account/deletionJob';
import { waitUntil } from '../browser/waitUntil';
import { buildServerRecord, buildSharedLedger } from '../sync/testPhone';
import { createEmulatorClient, createEmulatorDatabase, deleteApps, generateEmail, PASSWORD } from './emulatorClient';

async function createOnboardedUser() {
  const client = createEmulatorClient();
  const { id: userId, email } = await client.auth.signUp(generateEmail(), PASSWORD);
  const wallets = [buildTestWallet({ ledgerId: getPersonalLedgerId(userId) })];
  const account = createTestAccount({ wallets, activeDays: [{ id: '2027-01-15' }] }, { userId, email });
  // The rules refuse an `updatedAt` that is ahead of the emulator's clock.
  const records = account.getRecords().map((stored) => buildServerRecord(stored, Date.now()));
  await client.remoteStore.writeRecords(records, userId);
  return { ...client, userId, email, database: createEmulatorDatabase() };
}

async function deleteWithFirstPass({
  serverFunctions,
  database,
  userId,
}: Awaited<ReturnType<typeof createOnboardedUser>>) {
  await serverFunctions.callFunction('deleteAccount', {});
  await waitUntil(async () =>
    expect(await database.getDocument(`${DELETION_JOBS_PATH}/${userId}`)).toHaveProperty('firstPassEndedAt'),
  );
}

afterEach(deleteApps);

test('claimDevice writes an entitlement that the user can pull', async () => {
  const { serverFunctions, remoteStore, userId } = await createOnboardedUser();

  await serverFunctions.callFunction('claimDevice', { deviceId: 'phoneA' });

  const documents = await remoteStore.readDocuments({ collection: 'entitlements', userId }, 1);
  expect(documents).toMatchObject([{ data: { plan: 'free', activeDeviceId: 'phoneA' } }]);
});

test('deleteAccount deletes the sign-in', async () => {
  const user = await createOnboardedUser();

  await deleteWithFirstPass(user);

  const signIn = user.auth.signIn({ provider: 'password', email: user.email, password: PASSWORD });
  await expect(signIn).rejects.toMatchObject({ reason: 'wrongCredentials' });
});

test('deleteAccount deletes the profile and the owned ledgers with everything below them', async () => {
  const user = await createOnboardedUser();
  const { database, userId } = user;
  const sharedLedger = { ...buildSharedLedger([userId, 'member']).record, id: `shared_${userId}` };
  await database.setDocument(`ledgers/${sharedLedger.id}`, sharedLedger);
  await database.setDocument(`ledgers/${sharedLedger.id}/transactions/rent`, { createdBy: 'member' });
  const paths = [
    `users/${userId}`,
    `users/${userId}/activeDays/2027-01-15`,
    `ledgers/${getPersonalLedgerId(userId)}`,
    `ledgers/${getPersonalLedgerId(userId)}/wallets/bank`,
    `ledgers/${sharedLedger.id}`,
    `ledgers/${sharedLedger.id}/transactions/rent`,
  ];
  const countDocuments = async () => (await Promise.all(paths.map(database.getDocument))).filter(Boolean).length;
  expect(await countDocuments()).toBe(paths.length);

  await deleteWithFirstPass(user);

  expect(await countDocuments()).toBe(0);
});
