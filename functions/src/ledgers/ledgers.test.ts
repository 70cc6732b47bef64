import { MAX_OWNED_LEDGER_COUNT } from '@safi/core/api';
import { MAX_MEMBER_NAME_COUNT } from '@safi/core/records';
import { buildTestData, TEST_LEDGER_ID, TEST_NOW, TEST_USER_ID } from '@safi/core/testing';

import { createFakeBackend } from '~/dev/fakes/fakeBackend';
import { createSharedLedger, LEDGER_REQUEST } from '~/dev/fixtures/sharedLedger';
import { ACCOUNT_RECORDS } from '~/test/sync/testPhone';
import { DELETION_STEPS } from '../account/deletionSteps';
import { addMember } from './membership';

async function setUpLedger() {
  const backend = createFakeBackend({ clock: { getNow: () => TEST_NOW } });
  const fixture = await createSharedLedger(backend, 'owner');
  const { database } = backend.serverServices;
  await fixture.addMember('member');
  return {
    ...fixture,
    backend,
    database,
    readLedger: () => database.getDocument(`ledgers/${fixture.ledgerId}`),
    async deleteAccount(userId: string) {
      for (const runStep of DELETION_STEPS) await runStep(backend.serverServices, userId);
    },
  };
}

describe('createLedger', () => {
  test('creates a first wallet', async () => {
    const { database, ledgerId } = await setUpLedger();

    expect(await database.listDocuments(`ledgers/${ledgerId}/wallets`)).toMatchObject([
      { data: { name: 'Kitty', currency: 'EGP', createdBy: 'owner' } },
    ]);
  });

  test('requires Pro', async () => {
    const { callAs } = await setUpLedger();

    await expect(callAs('member', 'createLedger', LEDGER_REQUEST)).rejects.toMatchObject({ code: 'proRequired' });
  });

  test('changes nothing for a repeated requestId', async () => {
    const { callAs, ledgerId, readLedger } = await setUpLedger();

    expect(await callAs('owner', 'createLedger', LEDGER_REQUEST)).toEqual({ ledgerId });
    expect(await readLedger()).toMatchObject({ memberIds: ['owner', 'member'] });
  });

  test('refuses a ledger past MAX_OWNED_LEDGER_COUNT', async () => {
    const { callAs } = await setUpLedger();
    const createLedger = (index: number) =>
      callAs('owner', 'createLedger', { ...LEDGER_REQUEST, requestId: `other${index}` });
    for (let index = 1; index < MAX_OWNED_LEDGER_COUNT; index += 1) await createLedger(index);

    await expect(createLedger(0)).rejects.toMatchObject({ code: 'tooManyLedgers' });
  });
});

describe.each(['deleteLedger', 'createInvite', 'listInvites', 'revokeInvite', 'removeMember'] as const)(
  '%s',
  (name) => {
    test.each([
      ['member', 'notLedgerOwner'],
      ['otherUser', 'ledgerNotFound'],
    ])('refuses %s with %s', async (userId, code) => {
      const { callAs, ledgerId } = await setUpLedger();
      const request = { ledgerId, language: 'en', inviteId: 'invite1', memberId: 'member' } as const;

      await expect(callAs(userId, name, request)).rejects.toMatchObject({ code });
    });
  },
);

describe('members', () => {
  test('keeps the name of a member who leaves', async () => {
    const { callAs, ledgerId, readLedger } = await setUpLedger();

    await callAs('member', 'leaveLedger', { ledgerId });

    expect(await readLedger()).toMatchObject({
      memberIds: ['owner'],
      memberNames: [{ displayName: 'Salma' }, { displayName: 'Omar' }],
    });
  });

  test('removes a member after Pro has expired', async () => {
    const { callAs, ledgerId, readLedger, expirePro } = await setUpLedger();
    expirePro();

    await callAs('owner', 'removeMember', { ledgerId, memberId: 'member' });

    expect(await readLedger()).toMatchObject({ memberIds: ['owner'] });
  });

  test('does not let the owner leave', async () => {
    const { callAs, ledgerId } = await setUpLedger();

    await expect(callAs('owner', 'leaveLedger', { ledgerId })).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  test('renames only the caller', async () => {
    const { callAs, ledgerId, readLedger } = await setUpLedger();

    await callAs('owner', 'renameMember', { ledgerId, displayName: ' Mum ' });

    expect(await readLedger()).toMatchObject({ memberNames: [{ displayName: 'Mum' }, { displayName: 'Omar' }] });
  });

  test("evicts the earliest former member's name from a full list", () => {
    const memberNames = Array.from({ length: MAX_MEMBER_NAME_COUNT }, (_, index) => ({
      userId: `user${index}`,
      displayName: 'Name',
    }));

    const ledger = addMember({ ...buildTestData().ledger, memberIds: ['user0'], memberNames }, 'newUser', 'Nour');

    expect(ledger.memberNames).toEqual([
      memberNames[0],
      ...memberNames.slice(2),
      { userId: 'newUser', displayName: 'Nour' },
    ]);
  });
});

describe('deleteLedger', () => {
  test('deletes the records and the invites', async () => {
    const { callAs, ledgerId, backend, database } = await setUpLedger();

    await callAs('owner', 'deleteLedger', { ledgerId });

    expect(backend.server.getRecords()).toMatchObject([{ collection: 'entitlements' }]);
    expect(await database.listDocuments('invites')).toEqual([]);
  });

  test('refuses a personal ledger', async () => {
    const { callAs, backend } = await setUpLedger();
    backend.server.writeRecords(ACCOUNT_RECORDS);

    await expect(callAs(TEST_USER_ID, 'deleteLedger', { ledgerId: TEST_LEDGER_ID })).rejects.toMatchObject({
      code: 'ledgerNotFound',
    });
  });
});

describe('account deletion', () => {
  test('removes the name from a ledger that the user left earlier', async () => {
    const { callAs, ledgerId, readLedger, deleteAccount } = await setUpLedger();
    await callAs('member', 'leaveLedger', { ledgerId });

    await deleteAccount('member');

    expect(await readLedger()).toMatchObject({ memberNames: [{ userId: 'owner' }] });
  });

  test.each(['owner', 'member'])('deletes the invites of the %s', async (userId) => {
    const { database, deleteAccount } = await setUpLedger();

    await deleteAccount(userId);

    expect(await database.listDocuments('invites')).toEqual([]);
  });
});
