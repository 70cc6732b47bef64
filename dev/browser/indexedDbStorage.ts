import type { KeyValueStorage } from '@/services/keyValueStorage';

const STORE_NAME = 'entries';

function openDatabase(databaseName: string): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error(`Cannot open database "${databaseName}".`, { cause: request.error }));
  });
}

/** AsyncStorage's web build uses localStorage, whose 5 MB cannot hold a long ledger. */
export function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const pendingDatabase = openDatabase(databaseName);

  /** Resolves after the commit, so that a reload cannot lose an awaited write. */
  async function runRequest<Result>(
    mode: IDBTransactionMode,
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const transaction = (await pendingDatabase).transaction(STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(new Error(`A ${mode} transaction aborted.`, { cause: transaction.error }));
    });
  }

  return {
    getAllKeys: async () => (await runRequest('readonly', (store) => store.getAllKeys())) as string[],
    getItem: async (key) => {
      const value: unknown = await runRequest('readonly', (store) => store.get(key));
      return typeof value === 'string' ? value : null;
    },
    setItem: async (key, value) => {
      await runRequest('readwrite', (store) => store.put(value, key));
    },
    removeItem: (key) => runRequest('readwrite', (store) => store.delete(key)),
  };
}
