import { collection, getDocs, query, where } from 'firebase/firestore';

import { buildDocument, setUpRulesEnvironment } from './rulesEnvironment';

const { getClient, seedDocuments, canWrite } = setUpRulesEnvironment('demo-rules-ledgers');

describe('creating a ledger', () => {
  const personalLedger = { id: 'personal_owner', memberIds: ['owner'], isShared: false };

  test("allows the user's personal ledger", async () => {
    expect(await canWrite('owner', buildDocument('ledgers', personalLedger))).toBe(true);
  });

  test.each([
    { id: 'personal_otherUser' },
    { id: 'secondLedger' },
    { isShared: true },
    { memberIds: ['owner', 'otherUser'] },
    { ownerId: 'otherUser' },
  ])('denies %j', async (overrides) => {
    expect(await canWrite('owner', buildDocument('ledgers', { ...personalLedger, ...overrides }))).toBe(false);
  });
});

describe('membership', () => {
  test.each([
    { memberIds: ['owner', 'member', 'otherUser'] },
    { memberIds: ['owner'] },
    { memberNames: [{ userId: 'member', displayName: 'Omar' }] },
    { ownerId: 'member' },
    { isShared: false },
    { deleted: true },
  ])('the owner cannot set %j', async (overrides) => {
    expect(await canWrite('owner', buildDocument('ledgers', { updatedAt: 2000, ...overrides }))).toBe(false);
  });

  test('another user cannot join a ledger', async () => {
    const ledger = buildDocument('ledgers', { updatedAt: 2000, memberIds: ['owner', 'member', 'otherUser'] });

    expect(await canWrite('otherUser', ledger)).toBe(false);
  });

  test('a member lists ledgers by memberIds', async () => {
    const ledgers = collection(getClient('member'), 'ledgers');

    const { docs } = await getDocs(query(ledgers, where('memberIds', 'array-contains', 'member')));

    expect(docs.map(({ id }) => id)).toEqual(['household']);
  });
});

describe('transactions of a shared ledger', () => {
  test.each([
    { actor: 'member', createdBy: 'member', expected: true },
    { actor: 'owner', createdBy: 'member', expected: false },
    { actor: 'removedMember', createdBy: 'removedMember', expected: false },
  ] as const)('$actor edits a transaction of $createdBy: $expected', async ({ actor, createdBy, expected }) => {
    await seedDocuments(buildDocument('transactions', { createdBy }));

    expect(await canWrite(actor, buildDocument('transactions', { createdBy, updatedAt: 2000 }))).toBe(expected);
  });

  test("a member cannot create one in the owner's name", async () => {
    expect(await canWrite('member', buildDocument('transactions', { createdBy: 'owner' }))).toBe(false);
  });

  test.each(['owner', 'member'] as const)('%s cannot change createdBy', async (actor) => {
    await seedDocuments(buildDocument('transactions', { createdBy: 'owner' }));

    expect(await canWrite(actor, buildDocument('transactions', { createdBy: 'member', updatedAt: 2000 }))).toBe(false);
  });
});
