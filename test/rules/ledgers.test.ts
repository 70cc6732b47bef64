import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

import { buildDocument, isAllowed, PERSONAL_LEDGER, setUpRulesEnvironment } from './rulesEnvironment';

const { getClient, seedDocuments, canWrite } = setUpRulesEnvironment('demo-rules-ledgers');

describe('creating a ledger', () => {
  test("allows the user's personal ledger", async () => {
    expect(await canWrite('owner', buildDocument('ledgers', PERSONAL_LEDGER))).toBe(true);
  });

  test.each([
    { id: 'personal_otherUser' },
    { id: 'secondLedger' },
    { isShared: true },
    { memberIds: ['owner', 'otherUser'] },
    { ownerId: 'otherUser' },
    { createdBy: 'otherUser' },
  ])('denies %j', async (overrides) => {
    expect(await canWrite('owner', buildDocument('ledgers', { ...PERSONAL_LEDGER, ...overrides }))).toBe(false);
  });
});

describe('updating a ledger', () => {
  const WEEKLY_PAY = { schedule: { kind: 'weekly', weekCount: 2, anchorDate: '2027-01-08' }, startDate: '2027-01-01' };

  test.each([
    ['owner', true],
    ['member', false],
  ] as const)('a pay schedule from the %s is allowed: %s', async (actor, expected) => {
    const document = buildDocument('ledgers', { updatedAt: 2000, paySchedules: [WEEKLY_PAY] });

    expect(await canWrite(actor, document)).toBe(expected);
  });

  test.each([
    ['a stale version', { updatedAt: 999 }],
    ['an invalid field', { updatedAt: 2000, monthStartDay: 29 }],
    ['too many pay schedules', { updatedAt: 2000, paySchedules: Array(51).fill(WEEKLY_PAY) }],
  ])('denies %s', async (_, overrides) => {
    expect(await canWrite('owner', buildDocument('ledgers', overrides))).toBe(false);
  });

  test('denies a creator who is not the owner', async () => {
    await seedDocuments(buildDocument('ledgers', { createdBy: 'member' }));

    expect(await canWrite('member', buildDocument('ledgers', { createdBy: 'member', updatedAt: 2000 }))).toBe(false);
  });
});

describe.each(['member', 'otherUser', 'signedOut'] as const)("in the owner's personal ledger, %s", (actor) => {
  const transaction = buildDocument('transactions', { ledgerId: PERSONAL_LEDGER.id, createdBy: actor });
  const ledger = buildDocument('ledgers', PERSONAL_LEDGER);

  beforeEach(() => seedDocuments(ledger));

  test.each([ledger.path, transaction.path])('cannot read %s', async (path) => {
    expect(await isAllowed(getDoc(doc(getClient(actor), path)))).toBe(false);
  });

  test('cannot create a transaction', async () => {
    expect(await canWrite(actor, transaction)).toBe(false);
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

  test("another user cannot list a member's ledgers", async () => {
    const ledgers = collection(getClient('otherUser'), 'ledgers');

    expect(await isAllowed(getDocs(query(ledgers, where('memberIds', 'array-contains', 'member'))))).toBe(false);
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

describe('a budget of a shared ledger', () => {
  test.each([
    ['member', 'target_2027-01-15_member', true],
    ['member', 'target_2027-01-15', false],
    ['member', 'target_2027-01-15_owner', false],
    ['removedMember', 'target_2027-01-15_removedMember', false],
  ] as const)('by %s with the id %s is allowed: %s', async (actor, id, expected) => {
    expect(await canWrite(actor, buildDocument('budgets', { id, createdBy: actor }))).toBe(expected);
  });
});
