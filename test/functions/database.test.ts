import { randomUUID } from 'node:crypto';

import { createFakeBackend } from '../../dev/fakes/fakeBackend';
import { commitServerChanges, getRecord } from '../../functions/src/shared/serverRecords';
import { createEmulatorDatabase, deleteApps } from './emulatorClient';

afterAll(deleteApps);

describe.each([
  ['Firestore', createEmulatorDatabase()],
  ['the fake', createFakeBackend().serverServices.database],
])('Database on %s', (_, database) => {
  let collectionPath: string;
  let path: string;

  beforeEach(async () => {
    collectionPath = randomUUID();
    path = `${collectionPath}/first`;
    await database.setDocument(path, { memberIds: ['a'] });
  });

  test('createDocument leaves an existing document alone', async () => {
    expect(await database.createDocument(path, { memberIds: [] })).toBe(false);
    expect(await database.getDocument(path)).toEqual({ memberIds: ['a'] });
  });

  test('incrementField loses no concurrent increment', async () => {
    await Promise.all(Array.from({ length: 20 }, () => database.incrementField(path, 'count', { isMerged: true })));

    expect(await database.getDocument(path)).toEqual({ memberIds: ['a'], count: 20, isMerged: true });
  });

  test('listDocuments applies the filter', async () => {
    await database.setDocument(`${collectionPath}/second`, { memberIds: ['b'] });

    const documents = await database.listDocuments(collectionPath, {
      field: 'memberIds',
      operator: 'array-contains',
      value: 'b',
    });

    expect(documents).toEqual([{ id: 'second', data: { memberIds: ['b'] } }]);
  });

  test('listDocuments filters by a nested field', async () => {
    await database.setDocument(`${collectionPath}/second`, { link: { id: 'rent' } });

    const documents = await database.listDocuments(collectionPath, { field: 'link.id', operator: '==', value: 'rent' });

    expect(documents.map(({ id }) => id)).toEqual(['second']);
  });

  test('listGroupPage continues after an equal value and stops at maxValue', async () => {
    const getPath = (parentId: string) => `parents/${parentId}/${collectionPath}-group/child`;
    for (const [parentId, day] of Object.entries({ a: '2', b: '1', c: '2', d: '3' }))
      await database.setDocument(getPath(parentId), { day });
    const query = { collectionId: `${collectionPath}-group`, filters: [], orderField: 'day', maxValue: '2', limit: 2 };

    const firstPage = await database.listGroupPage(query);
    const secondPage = await database.listGroupPage({ ...query, startAfter: firstPage.at(-1) });

    expect([...firstPage, ...secondPage].map((document) => document.path)).toEqual(['b', 'a', 'c'].map(getPath));
  });

  test('deleteRecursively deletes subcollections', async () => {
    await database.setDocument(`${path}/children/child`, {});

    await database.deleteRecursively(path);

    expect(await database.getDocument(`${path}/children/child`)).toBeUndefined();
  });

  test('a transaction that throws writes nothing', async () => {
    const result = database.runTransaction(async (transaction) => {
      transaction.deleteDocument(path);
      throw new Error('refused');
    });

    await expect(result).rejects.toThrow('refused');
    expect(await database.getDocument(path)).toEqual({ memberIds: ['a'] });
  });

  test('a server change raises updatedAt past a stored value from the future', async () => {
    const userId = randomUUID();
    const commitPlan = (plan: 'free' | 'pro', now: number) =>
      database.runTransaction((transaction) =>
        commitServerChanges(transaction, [{ collection: 'entitlements', record: { id: userId, plan } }], {
          userId,
          now,
        }),
      );

    await commitPlan('free', 5000);
    await commitPlan('pro', 1000);

    expect(await getRecord(database, 'entitlements', { id: userId }, userId)).toMatchObject({
      plan: 'pro',
      updatedAt: 5001,
    });
  });
});
