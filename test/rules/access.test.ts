import { COLLECTION_NAMES, COLLECTIONS, type CollectionName } from '@safi/core/records';
import { collection, collectionGroup, deleteDoc, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

import { ACTORS, buildDocument, isAllowed, setUpRulesEnvironment, type Actor } from './rulesEnvironment';

const { getClient, seedDocuments, resetDatabase, canWrite } = setUpRulesEnvironment('demo-rules-access');

function getExpectedAccess(name: CollectionName) {
  const { scope } = COLLECTIONS[name];
  const owner = ['owner'];
  const members = ['owner', 'member'];
  if (name === 'ledgers') return { get: members, list: [], create: [], update: owner };
  if (name === 'users') return { get: owner, list: [], create: owner, update: owner };
  if (name === 'transactions' || name === 'observations')
    return { get: members, list: members, create: members, update: owner };
  if (scope === 'server') return { get: owner, list: [], create: [], update: [] };
  if (scope === 'user') return { get: owner, list: owner, create: owner, update: owner };
  return { get: members, list: members, create: owner, update: owner };
}

async function listAllowedActors(sendRequest: (actor: Actor) => Promise<boolean>) {
  const allowedActors = [];
  for (const actor of ACTORS) if (await sendRequest(actor)) allowedActors.push(actor);
  return allowedActors;
}

function listReaders(path: string) {
  return listAllowedActors((actor) => isAllowed(getDoc(doc(getClient(actor), path))));
}

describe.each(COLLECTION_NAMES)('%s', (name) => {
  const expected = getExpectedAccess(name);
  const document = buildDocument(name);

  test(`get is allowed for [${expected.get}]`, async () => {
    await seedDocuments(document);

    expect(await listReaders(document.path)).toEqual(expected.get);
  });

  test(`list is allowed for [${expected.list}]`, async () => {
    const canList = (actor: Actor) => isAllowed(getDocs(doc(getClient(actor), document.path).parent));

    expect(await listAllowedActors(canList)).toEqual(expected.list);
  });

  test(`create is allowed for [${expected.create}]`, async () => {
    const id = name === 'ledgers' ? 'newLedger' : document.record.id;
    const canCreate = async (actor: Actor) => {
      const isCreated = await canWrite(actor, buildDocument(name, { id, createdBy: actor }));
      if (isCreated) await resetDatabase();
      return isCreated;
    };

    expect(await listAllowedActors(canCreate)).toEqual(expected.create);
  });

  test(`update of the owner's record is allowed for [${expected.update}]`, async () => {
    await seedDocuments(document);
    const canUpdate = (actor: Actor) => canWrite(actor, buildDocument(name, { updatedAt: 2000 }));

    expect(await listAllowedActors(canUpdate)).toEqual(expected.update);
  });

  test('delete is denied', async () => {
    await seedDocuments(document);

    expect(await listAllowedActors((actor) => isAllowed(deleteDoc(doc(getClient(actor), document.path))))).toEqual([]);
  });
});

describe.each([
  'intakeTokens/owner',
  'rateLimits/owner',
  'invites/owner',
  'purchases/owner',
  'billingAccounts/owner',
  'priceFlags/owner',
  'priceReports/owner',
  'accountDeletions/owner',
  'users/owner/joinedLedgers/household',
  'users/owner/unknown/record1',
  'ledgers/household/unknown/record1',
])('%s', (path) => {
  test('read is denied', async () => {
    expect(await listReaders(path)).toEqual([]);
  });

  test('write is denied', async () => {
    expect(await listAllowedActors((actor) => canWrite(actor, { ...buildDocument('activeDays'), path }))).toEqual([]);
  });
});

test.each(['users', 'entitlements', 'intakeStatuses'])('only its user queries a document of %s by id', async (name) => {
  const canQuery = (actor: Actor) =>
    isAllowed(getDocs(query(collection(getClient(actor), name), where('id', '==', 'owner'))));

  expect(await listAllowedActors(canQuery)).toEqual(['owner']);
});

test('every signed-in user lists bank patterns', async () => {
  const canList = (actor: Actor) => isAllowed(getDocs(collection(getClient(actor), 'bankPatterns')));

  expect(await listAllowedActors(canList)).toEqual(['owner', 'member', 'removedMember', 'otherUser']);
});

test('nobody writes a bank pattern', async () => {
  const pattern = { path: 'bankPatterns/pattern1', record: { country: 'EG' } };

  expect(await listAllowedActors((actor) => canWrite(actor, pattern))).toEqual([]);
});

test('nobody queries the captures of all users', async () => {
  const canQuery = (actor: Actor) => isAllowed(getDocs(collectionGroup(getClient(actor), 'captures')));

  expect(await listAllowedActors(canQuery)).toEqual([]);
});

test.each(['users/otherUser', 'entitlements/otherUser', 'intakeStatuses/otherUser', 'ledgers/personal_otherUser'])(
  'a new user reads the missing document %s',
  async (path) => {
    expect(await listReaders(path)).toEqual(['otherUser']);
  },
);
