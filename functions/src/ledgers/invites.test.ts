import { INVITE_LIFETIME_DAY_COUNT } from '@safi/core/account';
import { hashSecret } from '@safi/core/api';
import { DAY_MS } from '@safi/core/calendar';
import { MAX_MEMBER_COUNT } from '@safi/core/records';
import { createTestAccount, TEST_NOW } from '@safi/core/testing';

import { createFakeBackend } from '~/dev/fakes/fakeBackend';
import { createFakeClock } from '~/dev/fakes/fakeClock';
import { createSharedLedger } from '~/dev/fixtures/sharedLedger';
import { INVITE_LIMIT } from './manageInvites';
import { CODE_ATTEMPT_LIMIT } from './redeemInvite';

async function setUpInvite() {
  const clock = createFakeClock(() => TEST_NOW);
  const backend = createFakeBackend({ clock });
  const fixture = await createSharedLedger(backend, 'owner');
  const code = await fixture.createCode();
  const acceptAs = (userId: string) => fixture.callAs(userId, 'acceptInvite', { code, displayName: 'Omar' });
  return { ...fixture, backend, clock, code, acceptAs };
}

test('does not store the code', async () => {
  const { backend, code } = await setUpInvite();

  const invites = await backend.serverServices.database.listDocuments('invites');

  expect(invites).toMatchObject([{ id: hashSecret(code) }]);
  expect(JSON.stringify(invites)).not.toContain(code);
});

test('previews the ledger', async () => {
  const { callAs, code, ledgerId } = await setUpInvite();

  expect(await callAs('first', 'previewInvite', { code })).toEqual({
    ledgerId,
    name: 'Flat 12',
    ownerName: 'Salma',
    memberCount: 1,
    isMember: false,
  });
});

test('refuses a second user', async () => {
  const { acceptAs } = await setUpInvite();
  await acceptAs('first');

  await expect(acceptAs('second')).rejects.toMatchObject({ code: 'inviteInvalid' });
});

test('accepts a retry by the same user', async () => {
  const { acceptAs, ledgerId } = await setUpInvite();
  await acceptAs('first');

  expect(await acceptAs('first')).toEqual({ ledgerId });
});

test('stays open when a member accepts it', async () => {
  const { acceptAs, ledgerId } = await setUpInvite();
  await acceptAs('owner');

  expect(await acceptAs('first')).toEqual({ ledgerId });
});

test('does not readmit a removed member', async () => {
  const { acceptAs, callAs, ledgerId } = await setUpInvite();
  await acceptAs('first');
  await callAs('owner', 'removeMember', { ledgerId, memberId: 'first' });

  await expect(acceptAs('first')).rejects.toMatchObject({ code: 'inviteInvalid' });
});

describe('removing a member', () => {
  async function setUpRemoval() {
    const fixture = await setUpInvite();
    const { callAs, ledgerId, backend } = fixture;
    const sendInvite = (email: string) => callAs('owner', 'createInvite', { ledgerId, language: 'en', email });
    backend.server.writeRecords(createTestAccount({}, { userId: 'first', email: 'omar@example.com' }).getRecords());
    const { code } = await sendInvite('omar.work@example.com');
    await callAs('first', 'acceptInvite', { code, displayName: 'Omar' });
    for (const email of ['Omar@example.com', 'omar.work@example.com', 'nour@example.com']) await sendInvite(email);
    await callAs('owner', 'removeMember', { ledgerId, memberId: 'first' });
    return fixture;
  }

  test('withdraws the invites sent to their addresses', async () => {
    const { callAs, ledgerId } = await setUpRemoval();

    const { invites } = await callAs('owner', 'listInvites', { ledgerId });

    expect(invites.flatMap(({ email }) => email ?? [])).toEqual(['nour@example.com']);
  });

  test('refuses them a second code', async () => {
    const { acceptAs } = await setUpRemoval();

    await expect(acceptAs('first')).rejects.toMatchObject({ code: 'inviteInvalid' });
  });

  test('leaves that code valid for others', async () => {
    const { acceptAs, ledgerId } = await setUpRemoval();

    expect(await acceptAs('second')).toEqual({ ledgerId });
  });

  test('lets the owner invite them again', async () => {
    const { addMember, ledgerId } = await setUpRemoval();

    expect(await addMember('first')).toEqual({ ledgerId });
  });
});

test('expires', async () => {
  const { acceptAs, clock } = await setUpInvite();
  clock.advanceTime(INVITE_LIFETIME_DAY_COUNT * DAY_MS);

  await expect(acceptAs('first')).rejects.toMatchObject({ code: 'inviteExpired' });
});

test('is invalid once revoked', async () => {
  const { acceptAs, callAs, ledgerId, code } = await setUpInvite();
  await callAs('owner', 'revokeInvite', { ledgerId, inviteId: hashSecret(code) });

  await expect(acceptAs('first')).rejects.toMatchObject({ code: 'inviteInvalid' });
});

test("cannot be revoked by another ledger's owner", async () => {
  const { acceptAs, callAs, backend, ledgerId, code } = await setUpInvite();
  const other = await createSharedLedger(backend, 'otherOwner');
  await callAs('otherOwner', 'revokeInvite', { ledgerId: other.ledgerId, inviteId: hashSecret(code) });

  expect(await acceptAs('first')).toEqual({ ledgerId });
});

test('refuses a member past MAX_MEMBER_COUNT', async () => {
  const { acceptAs, addMember } = await setUpInvite();
  for (let index = 1; index < MAX_MEMBER_COUNT; index += 1) await addMember(`member${index}`);

  await expect(acceptAs('first')).rejects.toMatchObject({ code: 'ledgerFull' });
});

test("requires the owner's Pro", async () => {
  const { acceptAs, expirePro } = await setUpInvite();
  expirePro();

  await expect(acceptAs('first')).rejects.toMatchObject({ code: 'ownerProRequired' });
});

test('lists neither expired nor used invites', async () => {
  const { callAs, addMember, createCode, clock, ledgerId } = await setUpInvite();
  clock.advanceTime(INVITE_LIFETIME_DAY_COUNT * DAY_MS);
  await addMember('first');
  const openCode = await createCode();

  expect(await callAs('owner', 'listInvites', { ledgerId })).toMatchObject({ invites: [{ id: hashSecret(openCode) }] });
});

test('limits the rate of creation', async () => {
  const { createCode } = await setUpInvite();
  for (let count = 1; count < INVITE_LIMIT.maxRequestCount; count += 1) await createCode();

  await expect(createCode()).rejects.toMatchObject({ code: 'rateLimited' });
});

test('refuses even a valid code after too many wrong ones', async () => {
  const { acceptAs, callAs } = await setUpInvite();
  const previewWrongCode = () => callAs('first', 'previewInvite', { code: 'AAAABBBBCCCC' });
  await Promise.allSettled(Array.from({ length: CODE_ATTEMPT_LIMIT.maxRequestCount }, previewWrongCode));

  await expect(acceptAs('first')).rejects.toMatchObject({ code: 'rateLimited' });
});
