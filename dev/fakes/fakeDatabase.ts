import { COLLECTIONS, getRecordPath, type StoredRecord } from '@safi/core/records';
import { Mutex } from 'async-mutex';

import type {
  Database,
  DatabaseTransaction,
  DocumentData,
  DocumentFilter,
  GroupDocument,
  GroupQuery,
} from '../../functions/src/shared/database';
import type { FakeRemoteServer } from './fakeRemoteServer';

function getStoredRecordPath(storedRecord: StoredRecord): string {
  return getRecordPath(storedRecord, storedRecord.record.createdBy);
}

function matchesFilter(data: DocumentData, { field, operator, value }: DocumentFilter): boolean {
  const fieldValue = field
    .split('.')
    .reduce<unknown>((parent, name) => (parent as DocumentData | undefined)?.[name], data);
  return operator === '==' ? fieldValue === value : Array.isArray(fieldValue) && fieldValue.includes(value);
}

function selectGroupPage(documents: GroupDocument[], query: GroupQuery): GroupDocument[] {
  const { collectionId, filters, orderField, maxValue, startAfter, limit } = query;
  const getSortKey = ({ path, data }: GroupDocument): string => `${String(data[orderField])} ${path}`;
  return documents
    .filter(({ path, data }) => path.split('/').at(-2) === collectionId && String(data[orderField]) <= maxValue)
    .filter(({ data }) => filters.every((filter) => matchesFilter(data, filter)))
    .filter((document) => !startAfter || getSortKey(document) > getSortKey(startAfter))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
    .slice(0, limit);
}

/** The functions' view of `server`, plus the documents that no client can read. */
export function createFakeDatabase(server: FakeRemoteServer): Database {
  const serverOnlyDocuments = server.otherDocuments;
  const transactionMutex = new Mutex();

  function getDocumentsByPath(): Map<string, DocumentData> {
    const recordEntries = server.getRecords().map((stored) => [getStoredRecordPath(stored), stored.record] as const);
    return new Map<string, DocumentData>([...serverOnlyDocuments, ...recordEntries]);
  }

  function getDocument(path: string): Promise<DocumentData | undefined> {
    return Promise.resolve(getDocumentsByPath().get(path));
  }

  function writeDocument(path: string, data: DocumentData): void {
    const collection = path.split('/').at(-2) ?? '';
    if (collection in COLLECTIONS) server.writeRecords([{ collection, record: data } as StoredRecord]);
    else serverOnlyDocuments.set(path, data);
  }

  function removeDocuments(isRemoved: (path: string) => boolean): void {
    for (const path of [...serverOnlyDocuments.keys()].filter(isRemoved)) serverOnlyDocuments.delete(path);
    server.removeRecords((storedRecord) => isRemoved(getStoredRecordPath(storedRecord)));
  }

  async function runTransaction<Result>(
    update: (transaction: DatabaseTransaction) => Promise<Result>,
  ): Promise<Result> {
    const pendingWrites: (() => void)[] = [];
    const result = await update({
      getDocument(path) {
        if (pendingWrites.length > 0) throw new Error(`transaction read "${path}" after a write`);
        return getDocument(path);
      },
      setDocument: (path, data) => pendingWrites.push(() => writeDocument(path, data)),
      deleteDocument: (path) => pendingWrites.push(() => removeDocuments((otherPath) => otherPath === path)),
    });
    for (const applyWrite of pendingWrites) applyWrite();
    return result;
  }

  return {
    getDocument,
    listDocuments(collectionPath, filter) {
      const documents = [...getDocumentsByPath()]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === collectionPath)
        .map(([path, data]) => ({ id: path.slice(collectionPath.length + 1), data }));
      return Promise.resolve(documents.filter(({ data }) => !filter || matchesFilter(data, filter)));
    },
    listGroupPage(query) {
      const documents = [...getDocumentsByPath()].map(([path, data]) => ({ path, data }));
      return Promise.resolve(selectGroupPage(documents, query));
    },
    setDocument: (path, data) => Promise.resolve(writeDocument(path, data)),
    createDocument(path, data) {
      const isAbsent = !getDocumentsByPath().has(path);
      if (isAbsent) writeDocument(path, data);
      return Promise.resolve(isAbsent);
    },
    incrementField(path, counterField, data) {
      const existingData = getDocumentsByPath().get(path);
      const count = Number(existingData?.[counterField] ?? 0) + 1;
      return Promise.resolve(writeDocument(path, { ...existingData, ...data, [counterField]: count }));
    },
    deleteRecursively: (path) =>
      Promise.resolve(removeDocuments((otherPath) => `${otherPath}/`.startsWith(`${path}/`))),
    runTransaction: (update) => transactionMutex.runExclusive(() => runTransaction(update)),
  };
}
