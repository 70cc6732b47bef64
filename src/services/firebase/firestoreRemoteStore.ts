import { getCollectionPath, getRecordPath, type StoredRecord } from '@safi/core/records';
import {
  collection,
  doc,
  documentId,
  DocumentReference,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';

import {
  isPagedCollection,
  RemoteStoreError,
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
};

function convertError(error: unknown): RemoteStoreError {
  return new RemoteStoreError(ERROR_CODES[(error as FirestoreError).code] ?? 'unavailable', { cause: error });
}

function throwConvertedError(error: unknown): never {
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

function buildPagedQuery(firestore: Firestore, { collection: name, userId, ledgerId, after }: RemoteQuery): Query {
  const reference = collection(firestore, getCollectionPath(name, userId, ledgerId));
  const orderedQuery = query(reference, orderBy('syncedAt'), orderBy(documentId()));
  return after ? query(orderedQuery, startAfter(convertToTimestamp(after.syncedAt), after.id)) : orderedQuery;
}

/** Rules are not filters, so each target mirrors the read rule of its collection. */
function buildTarget(firestore: Firestore, remoteQuery: RemoteQuery): Query | DocumentReference {
  const { collection: name, userId } = remoteQuery;
  if (isPagedCollection(name)) return buildPagedQuery(firestore, remoteQuery);
  if (name === 'ledgers') return query(collection(firestore, name), where('memberIds', 'array-contains', userId));
  return doc(firestore, name, userId);
}

export function createFirestoreRemoteStore(firestore: Firestore): RemoteStore {
  async function writeRecords(records: readonly StoredRecord[], userId: string): Promise<void> {
    const batch = writeBatch(firestore);
    for (const storedRecord of records) {
      // The JSON round trip drops `undefined` fields, which Firestore refuses.
      const fields = JSON.parse(JSON.stringify(storedRecord.record)) as DocumentData;
      batch.set(doc(firestore, getRecordPath(storedRecord, userId)), { ...fields, syncedAt: serverTimestamp() });
    }
    await batch.commit();
  }

  async function readDocument(path: string): Promise<RemoteDocument | undefined> {
    const snapshot = await getDocFromServer(doc(firestore, path));
    return snapshot.exists() ? convertSnapshot(snapshot) : undefined;
  }

  async function readDocuments(remoteQuery: RemoteQuery, pageSize: number): Promise<RemoteDocument[]> {
    const target = buildTarget(firestore, remoteQuery);
    if (target instanceof DocumentReference) {
      const remoteDocument = await readDocument(target.path);
      return remoteDocument ? [remoteDocument] : [];
    }
    const pageQuery = isPagedCollection(remoteQuery.collection) ? query(target, limit(pageSize)) : target;
    return (await getDocsFromServer(pageQuery)).docs.map(convertSnapshot);
  }

  async function countDocuments(remoteQuery: RemoteQuery): Promise<number> {
    return (await getCountFromServer(buildPagedQuery(firestore, remoteQuery))).data().count;
  }

  async function readBankPatterns(country: string): Promise<unknown[]> {
    const patternQuery = query(collection(firestore, 'bankPatterns'), where('country', '==', country));
    return (await getDocsFromServer(patternQuery)).docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
  }

  function subscribe(remoteQuery: RemoteQuery, listener: RemoteListener): () => void {
    function reportChanges(snapshots: DocumentSnapshot[], removedIds: string[]): void {
      const storedSnapshots = snapshots.filter((snapshot) => snapshot.exists() && !snapshot.metadata.hasPendingWrites);
      listener.onChange({ documents: storedSnapshots.map(convertSnapshot), removedIds });
    }

    function reportError(error: FirestoreError): void {
      listener.onError(convertError(error));
    }

    const target = buildTarget(firestore, remoteQuery);
    if (target instanceof DocumentReference) {
      return onSnapshot(target, (snapshot) => reportChanges([snapshot], []), reportError);
    }
    return onSnapshot(
      target,
      (snapshot) => {
        const changes = snapshot.docChanges();
        reportChanges(
          changes.filter(({ type }) => type !== 'removed').map((change) => change.doc),
          changes.filter(({ type }) => type === 'removed').map((change) => change.doc.id),
        );
      },
      reportError,
    );
  }

  return {
    writeRecords: (records, userId) => writeRecords(records, userId).catch(throwConvertedError),
    readDocument: (address, userId) => readDocument(getRecordPath(address, userId)).catch(throwConvertedError),
    readDocuments: (remoteQuery, pageSize) => readDocuments(remoteQuery, pageSize).catch(throwConvertedError),
    countDocuments: (remoteQuery) => countDocuments(remoteQuery).catch(throwConvertedError),
    readBankPatterns: (country) => readBankPatterns(country).catch(throwConvertedError),
    subscribe,
  };
}
