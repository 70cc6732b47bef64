import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { DAY_MS } from '@safi/core/calendar';
import { COLLECTIONS, getRecordPath, SCHEMA_VERSION, type CollectionName } from '@safi/core/records';
import { doc, serverTimestamp, setDoc, setLogLevel, type Firestore } from 'firebase/firestore';

import { RULES_FILE_PATH } from '../../scripts/rules/generateRules';
import { buildLargestRecord, type Fields } from './largestRecord';

export const ACTORS = ['owner', 'member', 'removedMember', 'otherUser', 'signedOut'] as const;
export type Actor = (typeof ACTORS)[number];

const SHARED_LEDGER_ID = 'household';

/** The overrides that give the only ledger that `owner` can create. */
export const PERSONAL_LEDGER = { id: 'personal_owner', memberIds: ['owner'], isShared: false };

export interface TestDocument {
  path: string;
  record: Fields;
}

/** Returns the largest record of `collection`, created by `owner` in the owner's account or the shared ledger. */
export function buildDocument(collection: CollectionName, overrides: Fields = {}, itemCount?: number): TestDocument {
  const { scope } = COLLECTIONS[collection];
  const fields = {
    ...buildLargestRecord(collection, itemCount),
    id: scope === 'user' || scope === 'ledger' ? 'record1' : 'owner',
    createdBy: 'owner',
    updatedAt: 1000,
    deviceId: 'phoneB',
    schemaVersion: SCHEMA_VERSION,
    ...(scope === 'ledger' && { ledgerId: SHARED_LEDGER_ID }),
    ...(collection === 'ledgers' && {
      id: SHARED_LEDGER_ID,
      ownerId: 'owner',
      memberIds: ['owner', 'member'],
      isShared: true,
    }),
    ...overrides,
  };
  // The JSON round trip removes the fields that `overrides` sets to undefined.
  return { path: getRecordPath({ collection, record: fields }, 'owner'), record: JSON.parse(JSON.stringify(fields)) };
}

export function buildEntitlement(userId: Actor, remainingDayCount: number): TestDocument {
  return buildDocument('entitlements', {
    id: userId,
    plan: 'pro',
    proExpiresAt: Date.now() + remainingDayCount * DAY_MS,
  });
}

/** Resolves to false for a request that the rules deny. Any other failure rejects. */
export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}

/** Registers the hooks that give each test an empty database with the shared ledger of a Pro `owner`. */
export function setUpRulesEnvironment(projectId: string, rules = readFileSync(RULES_FILE_PATH, 'utf8')) {
  const clients = new Map<Actor, Firestore>();
  let environment: RulesTestEnvironment;

  function getClient(actor: Actor): Firestore {
    if (!clients.has(actor)) {
      const context =
        actor === 'signedOut' ? environment.unauthenticatedContext() : environment.authenticatedContext(actor);
      // The modular SDK accepts the compat instance that the test context returns.
      clients.set(actor, context.firestore() as unknown as Firestore);
    }
    return clients.get(actor)!;
  }

  function seedDocuments(...documents: TestDocument[]) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      await Promise.all(
        documents.map(({ path, record }) => firestore.doc(path).set({ ...record, syncedAt: new Date(0) })),
      );
    });
  }

  function canWrite(actor: Actor, { path, record }: TestDocument) {
    return isAllowed(setDoc(doc(getClient(actor), path), { syncedAt: serverTimestamp(), ...record }));
  }

  async function resetDatabase(...documents: TestDocument[]) {
    await environment.clearFirestore();
    await seedDocuments(buildDocument('ledgers'), buildEntitlement('owner', 30), ...documents);
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  });
  beforeEach(() => resetDatabase());
  afterAll(() => environment.cleanup());

  return { getClient, seedDocuments, resetDatabase, canWrite };
}
