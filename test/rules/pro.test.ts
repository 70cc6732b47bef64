import { isAssetWallet } from '@safi/core/ledger';
import { walletSchema } from '@safi/core/records';
import { doc, getDoc } from 'firebase/firestore';

import { buildDocument, buildEntitlement, isAllowed, setUpRulesEnvironment } from './rulesEnvironment';

const { getClient, seedDocuments, canWrite } = setUpRulesEnvironment('demo-rules-pro');

const NO_PRO_FIELDS = { receiptPath: undefined, tripId: undefined };

describe('a free user', () => {
  const ownFields = { createdBy: 'otherUser', ledgerId: 'personal_otherUser' };

  test('cannot write a Pro entitlement', async () => {
    const { path, record } = buildEntitlement('otherUser', 30);

    expect(await canWrite('otherUser', { path, record: { ...record, createdBy: 'otherUser' } })).toBe(false);
  });

  test('cannot put a plan on the profile', async () => {
    const profile = buildDocument('users', { id: 'otherUser', createdBy: 'otherUser', plan: 'pro' });

    expect(await canWrite('otherUser', profile)).toBe(false);
  });

  test.each(walletSchema.shape.type.options)(
    'creates a %s wallet in USD unless it is an asset wallet',
    async (type) => {
      const wallet = buildDocument('wallets', { ...ownFields, type, currency: 'USD' });

      expect(await canWrite('otherUser', wallet)).toBe(!isAssetWallet({ type }));
    },
  );

  test('cannot turn a bank wallet into an asset wallet', async () => {
    await seedDocuments(buildDocument('wallets', { ...ownFields, type: 'bank' }));
    const wallet = buildDocument('wallets', { ...ownFields, type: 'gold', updatedAt: 2000 });

    expect(await canWrite('otherUser', wallet)).toBe(false);
  });

  test('creates a transaction without Pro fields', async () => {
    expect(await canWrite('otherUser', buildDocument('transactions', { ...ownFields, ...NO_PRO_FIELDS }))).toBe(true);
  });

  test.each(['receiptPath', 'tripId'])('cannot create a transaction with %s', async (field) => {
    const transaction = buildDocument('transactions', { ...ownFields, ...NO_PRO_FIELDS, [field]: 'value' });

    expect(await canWrite('otherUser', transaction)).toBe(false);
  });
});

test.each([
  ['the free plan and a future expiry', { plan: 'free' }],
  ['no expiry', { plan: 'pro', proExpiresAt: undefined }],
])('an entitlement with %s grants no Pro feature', async (_, overrides) => {
  await seedDocuments(buildDocument('entitlements', overrides));

  expect(await canWrite('owner', buildDocument('wallets', { type: 'gold' }))).toBe(false);
});

describe("after the owner's Pro lapses", () => {
  beforeEach(() => seedDocuments(buildEntitlement('owner', -1)));

  test('the owner cannot create an asset wallet', async () => {
    expect(await canWrite('owner', buildDocument('wallets', { type: 'gold' }))).toBe(false);
  });

  test('the owner edits an existing asset wallet', async () => {
    await seedDocuments(buildDocument('wallets', { type: 'gold' }));

    expect(await canWrite('owner', buildDocument('wallets', { type: 'gold', units: '5', updatedAt: 2000 }))).toBe(true);
  });

  test('the owner edits a transaction that has a receipt and a trip', async () => {
    await seedDocuments(buildDocument('transactions'));

    expect(await canWrite('owner', buildDocument('transactions', { note: 'edited', updatedAt: 2000 }))).toBe(true);
  });

  test('the owner cannot add a receipt to an existing transaction', async () => {
    await seedDocuments(buildDocument('transactions', { receiptPath: undefined }));

    expect(await canWrite('owner', buildDocument('transactions', { updatedAt: 2000 }))).toBe(false);
  });

  describe.each(['owner', 'member'] as const)('a receipt that the %s moves from another transaction', (createdBy) => {
    const source = { id: 'source', createdBy, receiptPath: 'receipt.jpg' };
    const target = { createdBy, receiptPath: 'receipt.jpg', receiptSourceId: 'source', tripId: undefined };

    test.each([false, true])('is allowed on a new transaction when the source has deleted: %s', async (deleted) => {
      await seedDocuments(buildDocument('transactions', { ...source, deleted }));

      expect(await canWrite(createdBy, buildDocument('transactions', target))).toBe(true);
    });

    test('is allowed on the largest existing transaction', async () => {
      await seedDocuments(
        buildEntitlement('member', -1),
        buildDocument('transactions', source),
        buildDocument('transactions', { createdBy, receiptPath: undefined }),
      );
      const transaction = buildDocument('transactions', { ...target, tripId: 'trip1', deviceId: 'phoneC' });

      expect(await canWrite(createdBy, transaction)).toBe(true);
    });

    test.each([
      ['another path', { receiptPath: 'other.jpg' }],
      ['a missing source', { receiptSourceId: 'missing' }],
      ['no source', { receiptSourceId: undefined }],
      ['a new trip', { tripId: 'trip1' }],
    ])('is denied with %s', async (_, overrides) => {
      await seedDocuments(buildDocument('transactions', source));

      expect(await canWrite(createdBy, buildDocument('transactions', { ...target, ...overrides }))).toBe(false);
    });
  });

  test('a member still reads the shared ledger', async () => {
    expect(await isAllowed(getDoc(doc(getClient('member'), buildDocument('wallets').path)))).toBe(true);
  });

  test('a member with Pro of their own attaches a receipt', async () => {
    await seedDocuments(buildEntitlement('member', 30));

    expect(await canWrite('member', buildDocument('transactions', { createdBy: 'member' }))).toBe(true);
  });
});

describe("the owner's Pro", () => {
  test('lets a free member add Pro fields to the largest transaction', async () => {
    await seedDocuments(buildDocument('transactions', { createdBy: 'member', tripId: undefined }));
    await seedDocuments(buildEntitlement('member', -1));

    expect(await canWrite('member', buildDocument('transactions', { createdBy: 'member', deviceId: 'phoneC' }))).toBe(
      true,
    );
  });

  test("does not cover a member's personal ledger", async () => {
    const transaction = buildDocument('transactions', { createdBy: 'member', ledgerId: 'personal_member' });

    expect(await canWrite('member', transaction)).toBe(false);
  });
});
