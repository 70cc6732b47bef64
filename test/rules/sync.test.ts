import { DAY_MS, MINUTE_MS } from '@safi/core/calendar';
import { MAX_CLOCK_SKEW_MS } from '@safi/core/records';
import { doc, getDoc, serverTimestamp, writeBatch } from 'firebase/firestore';

import { ACTORS, buildDocument, buildEntitlement, isAllowed, setUpRulesEnvironment } from './rulesEnvironment';

const { getClient, seedDocuments, canWrite } = setUpRulesEnvironment('demo-rules-sync');

describe('a write over updatedAt 1000 from phoneB', () => {
  beforeEach(() => seedDocuments(buildDocument('transactions', { updatedAt: 1000, deviceId: 'phoneB' })));

  test.each([
    ['a newer edit', { updatedAt: 1001, deviceId: 'phoneA', note: 'edited' }],
    ['a newer tombstone', { updatedAt: 1001, deleted: true }],
    ['a tie with a greater deviceId', { deviceId: 'phoneC', note: 'edited' }],
    ['an identical retry', {}],
  ])('allows %s', async (_, overrides) => {
    expect(await canWrite('owner', buildDocument('transactions', overrides))).toBe(true);
  });

  test.each([
    ['an older edit', { updatedAt: 999, deviceId: 'phoneC' }],
    ['a tie with a lesser deviceId', { deviceId: 'phoneA' }],
    ['other content under the same version', { note: 'edited' }],
  ])('denies %s', async (_, overrides) => {
    expect(await canWrite('owner', buildDocument('transactions', overrides))).toBe(false);
  });
});

test.each(['users', 'captures', 'wallets'] as const)('denies an older edit in %s', async (name) => {
  await seedDocuments(buildDocument(name, { updatedAt: 1000 }));

  expect(await canWrite('owner', buildDocument(name, { updatedAt: 999 }))).toBe(false);
});

test('allows a record that was deleted before its first upload', async () => {
  expect(await canWrite('owner', buildDocument('transactions', { deleted: true }))).toBe(true);
});

test('allows a record of a personal ledger that is not uploaded yet', async () => {
  expect(await canWrite('owner', buildDocument('wallets', { ledgerId: 'personal_owner' }))).toBe(true);
});

test.each([{ syncedAt: new Date(0) }, { id: 'otherId' }, { ledgerId: 'personal_owner' }])(
  'denies a record whose %j differs from the request',
  async (overrides) => {
    const { path, record } = buildDocument('transactions');

    expect(await canWrite('owner', { path, record: { ...record, ...overrides } })).toBe(false);
  },
);

test("a member's batch of 25 transactions with every field stays within the limit of 20 lookups", async () => {
  const batch = writeBatch(getClient('member'));
  for (let index = 0; index < 25; index += 1) {
    const { path, record } = buildDocument('transactions', { id: `record${index}`, createdBy: 'member' });
    batch.set(doc(getClient('member'), path), { ...record, syncedAt: serverTimestamp() });
  }

  expect(await isAllowed(batch.commit())).toBe(true);
});

test.each([
  [undefined, undefined, true],
  [undefined, 2, true],
  [2, 2, true],
  [2, undefined, false],
  [3, 2, false],
])(
  'over schemaVersion %s, a write of schemaVersion %s is allowed: %s',
  async (storedVersion, schemaVersion, expected) => {
    await seedDocuments(buildDocument('transactions', { schemaVersion: storedVersion }));

    expect(await canWrite('owner', buildDocument('transactions', { schemaVersion, updatedAt: 2000 }))).toBe(expected);
  },
);

describe('updatedAt in the future', () => {
  const buildFutureWallet = (leadMs: number) => buildDocument('wallets', { updatedAt: Date.now() + leadMs });

  test('is allowed within the clock skew', async () => {
    expect(await canWrite('owner', buildFutureWallet(MAX_CLOCK_SKEW_MS - MINUTE_MS))).toBe(true);
  });

  test('is denied in a new record', async () => {
    expect(await canWrite('owner', buildFutureWallet(MAX_CLOCK_SKEW_MS + MINUTE_MS))).toBe(false);
  });

  test('is denied in an edit', async () => {
    await seedDocuments(buildDocument('wallets'));

    expect(await canWrite('owner', buildFutureWallet(MAX_CLOCK_SKEW_MS + MINUTE_MS))).toBe(false);
  });

  test('is allowed in an edit of a record that is already in the future', async () => {
    await seedDocuments(buildFutureWallet(DAY_MS));

    expect(await canWrite('owner', buildFutureWallet(DAY_MS + 1))).toBe(true);
  });
});

test("the costliest write, a member's tied edit that adds a trip under the owner's Pro, stays within the limit", async () => {
  await seedDocuments(
    buildEntitlement('member', -1),
    buildDocument('transactions', { createdBy: 'member', tripId: undefined }),
  );

  expect(await canWrite('member', buildDocument('transactions', { createdBy: 'member', deviceId: 'phoneC' }))).toBe(
    true,
  );
});

describe('the server time document', () => {
  const serverTime = { path: 'users/owner/serverTime/latest', record: {} };

  test.each(ACTORS)('is written only by its owner: %s', async (actor) => {
    expect(await canWrite(actor, serverTime)).toBe(actor === 'owner');
  });

  test.each(ACTORS)('is read only by its owner: %s', async (actor) => {
    expect(await isAllowed(getDoc(doc(getClient(actor), serverTime.path)))).toBe(actor === 'owner');
  });

  test.each([{ syncedAt: new Date(0) }, { note: 'text' }])('refuses %j', async (record) => {
    expect(await canWrite('owner', { ...serverTime, record })).toBe(false);
  });
});
