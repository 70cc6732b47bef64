import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';

import { buildDocument, isAllowed, setUpRulesEnvironment } from './rulesEnvironment';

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
