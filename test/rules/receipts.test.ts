import { Bytes, collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';

import { REMOTE_FILE_LIMIT_BYTES } from '@/services/remoteMediaStore';
import { ACTORS, buildEntitlement, isAllowed, setUpRulesEnvironment, type Actor } from './rulesEnvironment';

const { getClient, seedDocuments } = setUpRulesEnvironment('demo-rules-receipts');

const getReference = (actor: Actor) => doc(getClient(actor), 'users/owner/receipts/a.jpg');
const buildContent = (byteCount = 10) => Bytes.fromUint8Array(new Uint8Array(byteCount));

function canCreate(actor: Actor, fields: object = { content: buildContent() }) {
  return isAllowed(setDoc(getReference(actor), fields));
}

describe.each(ACTORS)('as %s', (actor) => {
  test('only the owner creates a receipt', async () => {
    await seedDocuments(buildEntitlement(actor, 30));

    expect(await canCreate(actor)).toBe(actor === 'owner');
  });

  test.each([
    ['reads', () => getDoc(getReference(actor))],
    ['lists', () => getDocs(collection(getClient(actor), 'users/owner/receipts'))],
    ['deletes', () => deleteDoc(getReference(actor))],
  ])('only the owner %s it, also after Pro has lapsed', async (_, sendRequest) => {
    await canCreate('owner');
    await seedDocuments(buildEntitlement('owner', -1));

    expect(await isAllowed(sendRequest())).toBe(actor === 'owner');
  });
});

test('creating a receipt needs Pro', async () => {
  await seedDocuments(buildEntitlement('owner', -1));

  expect(await canCreate('owner')).toBe(false);
});

test('a receipt cannot be replaced', async () => {
  await canCreate('owner');

  expect(await canCreate('owner', { content: buildContent(20) })).toBe(false);
});

test('allows the largest photo', async () => {
  expect(await canCreate('owner', { content: buildContent(REMOTE_FILE_LIMIT_BYTES - 1) })).toBe(true);
});

test.each([
  ['a photo at the limit', { content: buildContent(REMOTE_FILE_LIMIT_BYTES) }],
  ['text as content', { content: 'text' }],
  ['another field', { content: buildContent(), note: 'text' }],
])('denies %s', async (_, fields) => {
  expect(await canCreate('owner', fields)).toBe(false);
});
