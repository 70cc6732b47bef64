import type { Instant } from '@safi/core/calendar';
import { getAccountTombstonePath, getCollectionPath, getRecordPath, type StoredRecord } from '@safi/core/records';
import {
  collection,
  doc,
  documentId,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type DocumentChange,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';

import {
  isPagedCollection,
  MICROSECONDS_PER_MILLISECOND,
  RemoteStoreError,
  type RemoteChanges,
  type RemoteDocument,
  type RemoteListener,
  type RemoteQuery,
  type RemoteStore,
  type RemoteStoreErrorCode,
} from '../remoteStore';

const MICROSECONDS_PER_SECOND = 1_000_000;
const NANOSECONDS_PER_MICROSECOND = 1000;

/** Every other code is transient. */
const ERROR_CODES: Partial<Record<FirestoreError['code'], RemoteStoreErrorCode>> = {
  'permission-denied': 'denied',
  'invalid-argument': 'denied',
  unauthenticated: 'unauthenticated',
  'failed-precondition': 'unexpected',
  unimplemented: 'unexpected',
};

function convertError(error: unknown): RemoteStoreError {
  const { code } = error as Partial<FirestoreError>;
  return new RemoteStoreError(code ? (ERROR_CODES[code] ?? 'unavailable') : 'unexpected', { cause: error });
}

export function throwConvertedError(error: unknown): never {
  throw convertError(error);
}

function convertToTimestamp(microseconds: number): Timestamp {
  const seconds = Math.floor(microseconds / MICROSECONDS_PER_SECOND);
  return new Timestamp(seconds, (microseconds % MICROSECONDS_PER_SECOND) * NANOSECONDS_PER_MICROSECOND);
}

function convertToMicroseconds({ seconds, nanoseconds }: Timestamp): number {
  return seconds * MICROSECONDS_PER_SECOND + Math.floor(nanoseconds / NANOSECONDS_PER_MICROSECOND);
}

function convertSnapshot(snapshot: DocumentSnapshot): RemoteDocument {
  // The SDK overlays its unacknowledged writes even on a read from the server.
  if (snapshot.metadata.hasPendingWrites) throw new RemoteStoreError('unavailable');
  const { syncedAt, ...data }: Record<string, unknown> = snapshot.data() ?? {};
  return { id: snapshot.id, syncedAt: syncedAt instanceof Timestamp ? convertToMicroseconds(syncedAt) : 0, data };
}

function convertChanges(changes: DocumentChange[]): RemoteChanges {
  const storedChanges = changes.filter((change) => change.type !== 'removed' && !change.doc.metadata.hasPendingWrites);
  return {
    documents: storedChanges.map((change) => convertSnapshot(change.doc)),
    removedIds: changes.filter((change) => change.type === 'removed').map((change) => change.doc.id),
  };
}

/** Rules are not filters, so each query mirrors the list rule of its collection. */
function buildQuery(firestore: Firestore, { collection: name, userId, ledgerId, after }: RemoteQuery): Query {
  const reference = collection(firestore, getCollectionPath(name, userId, ledgerId));
  if (name === 'ledgers') return query(reference, where('memberIds', 'array-contains', userId));
  if (!isPagedCollection(name)) return query(reference, where('id', '==', userId));
  const orderedQuery = query(reference, orderBy('syncedAt'), orderBy(documentId()));
  return after ? query(orderedQuery, startAfter(convertToTimestamp(after.syncedAt), after.id)) : orderedQuery;
}

export function createFirestoreRemoteStore(getFirestore: () => Firestore): RemoteStore {
  async function writeRecords(records: readonly StoredRecord[], userId: string): Promise<void> {
    const batch = writeBatch(getFirestore());
    for (const storedRecord of records) {
      // The JSON round trip drops `undefined` fields, which Firestore refuses.
      const fields = JSON.parse(JSON.stringify(storedRecord.record)) as DocumentData;
      batch.set(doc(getFirestore(), getRecordPath(storedRecord, userId)), { ...fields, syncedAt: serverTimestamp() });
    }
    await batch.commit();
  }

  async function readDocument(path: string): Promise<RemoteDocument | undefined> {
    const snapshot = await getDocFromServer(doc(getFirestore(), path));
    return snapshot.exists() ? convertSnapshot(snapshot) : undefined;
  }

  async function readDocuments(remoteQuery: RemoteQuery, pageSize: number): Promise<RemoteDocument[]> {
    const fullQuery = buildQuery(getFirestore(), remoteQuery);
    const pageQuery = isPagedCollection(remoteQuery.collection) ? query(fullQuery, limit(pageSize)) : fullQuery;
    return (await getDocsFromServer(pageQuery)).docs.map(convertSnapshot);
  }

  async function countDocuments(remoteQuery: RemoteQuery): Promise<number> {
    return (await getCountFromServer(buildQuery(getFirestore(), remoteQuery))).data().count;
  }

  async function readServerTime(userId: string): Promise<Instant> {
    const reference = doc(getFirestore(), `users/${userId}/serverTime/latest`);
    await setDoc(reference, { syncedAt: serverTimestamp() });
    return Math.floor(convertSnapshot(await getDocFromServer(reference)).syncedAt / MICROSECONDS_PER_MILLISECOND);
  }

  async function readBankPatterns(country: string): Promise<unknown[]> {
    const patternQuery = query(collection(getFirestore(), 'bankPatterns'), where('country', '==', country));
    return (await getDocsFromServer(patternQuery)).docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
  }

  function subscribeToQuery(remoteQuery: RemoteQuery, listener: RemoteListener): () => void {
    return onSnapshot(
      buildQuery(getFirestore(), remoteQuery),
      (snapshot) => listener.onChange(convertChanges(snapshot.docChanges())),
      (error) => listener.onError(convertError(error)),
    );
  }

  return {
    writeRecords: (records, userId) => writeRecords(records, userId).catch(throwConvertedError),
    readDocument: (address, userId) => readDocument(getRecordPath(address, userId)).catch(throwConvertedError),
    readDocuments: (remoteQuery, pageSize) => readDocuments(remoteQuery, pageSize).catch(throwConvertedError),
    countDocuments: (remoteQuery) => countDocuments(remoteQuery).catch(throwConvertedError),
    readServerTime: (userId) => readServerTime(userId).catch(throwConvertedError),
    isAccountDeleted: (userId) => readDocument(getAccountTombstonePath(userId)).then(Boolean, throwConvertedError),
    readBankPatterns: (country) => readBankPatterns(country).catch(throwConvertedError),
    subscribeToQuery,
  };
}
