import { getAccountTombstonePath } from '@safi/core/records';
import { collection, doc, getDoc, getDocs } from 'firebase/firestore';

import { ACTORS, isAllowed, setUpRulesEnvironment } from './rulesEnvironment';

const { getClient, canWrite } = setUpRulesEnvironment('demo-rules-deleted-accounts');
const path = getAccountTombstonePath('owner');

test("a signed-out phone reads its account's tombstone", async () => {
  expect(await isAllowed(getDoc(doc(getClient('signedOut'), path)))).toBe(true);
});

test.each(ACTORS)('%s cannot list the tombstones', async (actor) => {
  expect(await isAllowed(getDocs(collection(getClient(actor), 'deletedAccounts')))).toBe(false);
});

test.each(ACTORS)('%s cannot write a tombstone', async (actor) => {
  expect(await canWrite(actor, { path, record: {} })).toBe(false);
});
