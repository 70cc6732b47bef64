import { buildTransactionChange, getData, listTransactionIds, openTestStore } from '~/test/sync/testPhone';

const coffee = buildTransactionChange({ id: 'coffee' });

test('a commit resolves to its changes and the data that they were planned on', async () => {
  const { store } = await openTestStore();
  const previousData = getData(store);

  expect(await store.commitChanges(() => [coffee])).toEqual({ changes: [coffee], previousData });
});

test('a commit resolves to the other results of its planner', async () => {
  const { store } = await openTestStore();

  const { addedCount } = await store.commitPersonalChanges(() => ({ changes: [coffee], addedCount: 1 }));

  expect(addedCount).toBe(1);
});

test('a commit that the guard does not approve changes nothing', async () => {
  const { store } = await openTestStore();
  store.setCommitGuard({ needsApproval: () => true, requestApproval: () => Promise.reject(new Error('declined')) });

  await expect(store.commitChanges([coffee])).rejects.toThrow('declined');

  expect(listTransactionIds(store)).toEqual([]);
});
