import type { StoredRecord } from '@safi/core/records';
import {
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
  TEST_USER_ID,
} from '@safi/core/testing';

import { createFakeBackend } from '~/dev/fakes/fakeBackend';
import { createFakeClock } from '~/dev/fakes/fakeClock';
import { buildServerRecord, buildSharedLedger, buildTransactionChange } from '~/test/sync/testPhone';
import { createIntakeToken } from '../intake/createIntakeToken';
import { findTokenOwner } from '../intake/intakeTokens';
import { deleteAccount, MAX_SIGN_IN_AGE_MS } from './deleteAccount';
import { DELETION_JOBS_PATH, FINAL_PASS_DELAY_MS, resumeDeletionJobs, runDeletionPass } from './deletionJob';

const LOGIN = { email: 'mona@example.com', password: 'test-password' };
const CALLER = { userId: TEST_USER_ID, email: LOGIN.email, authenticatedAt: TEST_NOW };
const OWN_RECORDS = createTestAccount({
  entitlements: [TEST_PRO_ENTITLEMENT],
  wallets: [buildTestWallet()],
  transactions: [buildTestTransaction()],
  activeDays: [{ id: '2027-01-15' }],
}).getRecords();
const SHARED_TRANSACTION = buildServerRecord(buildTransactionChange({ id: 'groceries', ledgerId: 'household' }));

function createBackend(otherRecords: StoredRecord[] = []) {
  const clock = createFakeClock(() => TEST_NOW);
  const accounts = [{ userId: TEST_USER_ID, ...LOGIN, records: OWN_RECORDS }];
  const { server, serverServices, createClient } = createFakeBackend({ accounts, clock });
  server.writeRecords(otherRecords);
  return { clock, server, createClient, services: { ...serverServices, logFailure: jest.fn() } };
}

async function deleteWithFirstPass(otherRecords?: StoredRecord[]) {
  const backend = createBackend(otherRecords);
  await deleteAccount({}, CALLER, backend.services);
  await runDeletionPass(backend.services, TEST_USER_ID);
  return backend;
}

describe('deleteAccount', () => {
  test('refuses an old sign-in and starts no job', async () => {
    const { clock, services } = createBackend();
    clock.advanceTime(MAX_SIGN_IN_AGE_MS + 1);

    await expect(deleteAccount({}, CALLER, services)).rejects.toMatchObject({ code: 'recentSignInRequired' });
    expect(await services.database.listDocuments(DELETION_JOBS_PATH)).toEqual([]);
  });

  test('revokes the intake token at once', async () => {
    const { services } = createBackend();
    const { token } = await createIntakeToken({}, CALLER, services);

    await deleteAccount({}, CALLER, services);

    expect(await findTokenOwner(services.database, token)).toBeUndefined();
  });

  test('deletes the sign-in at once', async () => {
    const { services, createClient } = createBackend();

    await deleteAccount({}, CALLER, services);

    const signIn = createClient().auth.signIn({ provider: 'password', ...LOGIN });
    await expect(signIn).rejects.toMatchObject({ reason: 'wrongCredentials' });
  });

  test('starts the job even when Apple refuses the revocation', async () => {
    const { services } = createBackend();
    const revokeAuthorization = jest.fn().mockRejectedValue(new Error('status 400'));

    await deleteAccount({ appleAuthorizationCode: 'code1' }, CALLER, {
      ...services,
      appleSignIn: { revokeAuthorization },
    });

    expect(revokeAuthorization).toHaveBeenCalledWith('code1');
    expect(await services.database.listDocuments(DELETION_JOBS_PATH)).toHaveLength(1);
  });
});

describe('the deletion job', () => {
  test('deletes every record of the user and none of another user', async () => {
    const otherRecords = createTestAccount({}, { userId: 'user2' }).getRecords();

    const { server } = await deleteWithFirstPass(otherRecords);

    expect(server.getRecords()).toEqual(otherRecords);
  });

  test('deletes a shared ledger that the user owns', async () => {
    const { server } = await deleteWithFirstPass([buildSharedLedger([TEST_USER_ID, 'user2']), SHARED_TRANSACTION]);

    expect(server.getRecords()).toEqual([]);
  });

  test('leaves the shared ledger of another owner, which keeps its transactions', async () => {
    const { server } = await deleteWithFirstPass([buildSharedLedger(['user2', TEST_USER_ID]), SHARED_TRANSACTION]);

    expect(server.getRecords()).toMatchObject([{ record: { memberIds: ['user2'] } }, SHARED_TRANSACTION]);
  });

  test('also deletes the sign-in when the operator starts the job', async () => {
    const { services, createClient } = createBackend();
    await services.database.setDocument(`${DELETION_JOBS_PATH}/${TEST_USER_ID}`, { requestedAt: TEST_NOW });

    await runDeletionPass(services, TEST_USER_ID);

    const signIn = createClient().auth.signIn({ provider: 'password', ...LOGIN });
    await expect(signIn).rejects.toMatchObject({ reason: 'wrongCredentials' });
  });

  test('deletes nothing without a request', async () => {
    const { server, services } = createBackend();

    await runDeletionPass(services, TEST_USER_ID);

    expect(server.getRecords()).toHaveLength(OWN_RECORDS.length);
  });

  test.each(['intakeTokens/', 'ledgers/personal_', 'ledgers/household/transactions', 'users/', 'entitlements/'])(
    'resumes after a failure at %s',
    async (failingPathPrefix) => {
      const { server, services } = createBackend([buildSharedLedger([TEST_USER_ID, 'user2']), SHARED_TRANSACTION]);
      const deleteRecursively = (path: string) =>
        path.startsWith(failingPathPrefix)
          ? Promise.reject(new Error('unavailable'))
          : services.database.deleteRecursively(path);
      await deleteAccount({}, CALLER, services);
      await resumeDeletionJobs({ ...services, database: { ...services.database, deleteRecursively } });
      expect(server.getRecords()).not.toEqual([]);

      await resumeDeletionJobs(services);

      expect(server.getRecords()).toEqual([]);
    },
  );

  test('stays open while a token can still be valid', async () => {
    const { clock, services } = await deleteWithFirstPass();
    clock.advanceTime(FINAL_PASS_DELAY_MS - 1);

    await resumeDeletionJobs(services);

    expect(await services.database.listDocuments(DELETION_JOBS_PATH)).toHaveLength(1);
  });

  test('ends with a pass that deletes what another phone wrote in the meantime', async () => {
    const { clock, server, services } = await deleteWithFirstPass();
    server.writeRecords([buildServerRecord(buildTransactionChange({ id: 'late' }))]);
    clock.advanceTime(FINAL_PASS_DELAY_MS);

    await resumeDeletionJobs(services);

    expect(server.getRecords()).toEqual([]);
    expect(await services.database.listDocuments(DELETION_JOBS_PATH)).toEqual([]);
  });
});
