import { hasPro, listAddedProFields } from '@safi/core/account';
import type { Instant } from '@safi/core/calendar';
import {
  COLLECTIONS,
  getCollectionPath,
  getSchemaVersion,
  isFutureRecord,
  isMemberCollection,
  isNewerRecord,
  type Entitlement,
  type Ledger,
  type RecordAddress,
  type StoredRecord,
  type Transaction,
} from '@safi/core/records';

import type { Clock } from '@/services/clock';
import {
  compareSyncPositions,
  isPagedCollection,
  MICROSECONDS_PER_MILLISECOND,
  RemoteStoreError,
  type RemoteDocument,
  type RemoteQuery,
} from '@/services/remoteStore';

interface ServerDocument extends RemoteDocument {
  collection: StoredRecord['collection'];
  data: StoredRecord['record'];
}

interface WriteOptions {
  /** The owner of `user`-scope records. Defaults to each record's `createdBy`. */
  userId?: string;
  /** Dates the write this long ago, like a request that commits after later ones. */
  commitDelayMs?: number;
}

/** An in-memory Firestore with the main access rules. Each `createFakeRemoteStore(server)` is one client. */
export interface FakeRemoteServer {
  /** Writes as a Cloud Function does, with no rules. */
  writeRecords: (records: readonly StoredRecord[], options?: WriteOptions) => void;
  /** Throws `denied`, and writes nothing, when the rules refuse one of `records`. */
  writeRecordsAsUser: (records: readonly StoredRecord[], userId: string) => void;
  /** Throws `denied` when the user is not a member of the queried ledger. */
  queryDocuments: (query: RemoteQuery) => RemoteDocument[];
  /** Deletes as a Cloud Function does, leaving no tombstone. */
  removeRecords: (isRemoved: (storedRecord: StoredRecord) => boolean) => void;
  getRecords: () => StoredRecord[];
  /** The documents that are not records, by path. */
  otherDocuments: Map<string, Record<string, unknown>>;
  getNow: () => Instant;
  isProUser: (userId: string) => boolean;
  /** Refuses the client writes for which `isRefused` returns true, in addition to the rules. */
  setRefusal: (isRefused: (storedRecord: StoredRecord) => boolean) => void;
  /** Calls `listener` after each write. Returns the function that unsubscribes. */
  subscribeToWrites: (listener: () => void) => () => void;
}

function convertDocument({ collection, data }: ServerDocument): StoredRecord {
  return { collection, record: data } as StoredRecord;
}

export function createFakeRemoteServer(
  seedRecords: readonly StoredRecord[] = [],
  clock: Clock = { getNow: () => Date.now() },
): FakeRemoteServer {
  const collectionsByPath = new Map<string, Map<string, ServerDocument>>();
  const sortedDocumentCache = new Map<Map<string, ServerDocument>, ServerDocument[]>();
  const listeners = new Set<() => void>();
  let isRefused: (storedRecord: StoredRecord) => boolean = () => false;
  let lastSyncedAt = 0;

  function getDocumentsById({ collection, userId, ledgerId }: RemoteQuery): Map<string, ServerDocument> {
    const path = getCollectionPath(collection, userId, ledgerId);
    const documentsById = collectionsByPath.get(path) ?? new Map<string, ServerDocument>();
    collectionsByPath.set(path, documentsById);
    return documentsById;
  }

  function getSiblingDocuments({ collection, record }: RecordAddress, userId: string): Map<string, ServerDocument> {
    return getDocumentsById({ collection, userId, ledgerId: record.ledgerId });
  }

  function findMemberLedger(ledgerId: string, userId: string): Ledger | undefined {
    const ledger = getDocumentsById({ collection: 'ledgers', userId }).get(ledgerId)?.data as Ledger | undefined;
    return ledger?.memberIds.includes(userId) ? ledger : undefined;
  }

  function isProUser(userId: string): boolean {
    const entitlement = getDocumentsById({ collection: 'entitlements', userId }).get(userId)?.data;
    return hasPro({ entitlement: entitlement as Entitlement | undefined }, clock.getNow());
  }

  function needsPro({ collection, record }: StoredRecord, existingRecord: unknown): boolean {
    if (collection !== 'transactions') return false;
    const addedFields = listAddedProFields(record, existingRecord as Transaction | undefined);
    return addedFields.some((field) => field !== 'receiptPath' || record.receiptSourceId === undefined);
  }

  function isWriteAllowed(storedRecord: StoredRecord, userId: string): boolean {
    const { collection, record } = storedRecord;
    const existingRecord = getSiblingDocuments(storedRecord, userId).get(record.id)?.data;
    if (COLLECTIONS[collection].scope === 'server' || isRefused(storedRecord)) return false;
    if (existingRecord && (existingRecord.createdBy !== userId || isNewerRecord(existingRecord, record))) return false;
    if (existingRecord && getSchemaVersion(record) < getSchemaVersion(existingRecord)) return false;
    if (isFutureRecord(record, existingRecord, clock.getNow())) return false;
    if (collection === 'ledgers' && existingRecord) {
      return record.memberIds.join() === (existingRecord as Ledger).memberIds.join();
    }
    if (COLLECTIONS[collection].scope !== 'ledger') return true;
    const ledger = findMemberLedger((record as RecordAddress['record']).ledgerId ?? '', userId);
    if (!ledger || (needsPro(storedRecord, existingRecord) && ![userId, ledger.ownerId].some(isProUser))) return false;
    return isMemberCollection(collection) || ledger.ownerId === userId;
  }

  function notifyChange(): void {
    sortedDocumentCache.clear();
    for (const listener of listeners) listener();
  }

  function writeRecords(records: readonly StoredRecord[], { userId, commitDelayMs = 0 }: WriteOptions = {}): void {
    lastSyncedAt = Math.max(lastSyncedAt + 1, clock.getNow() * MICROSECONDS_PER_MILLISECOND);
    const syncedAt = lastSyncedAt - commitDelayMs * MICROSECONDS_PER_MILLISECOND;
    for (const storedRecord of records) {
      const { collection, record } = storedRecord;
      const documentsById = getSiblingDocuments(storedRecord, userId ?? record.createdBy);
      documentsById.set(record.id, { id: record.id, syncedAt, collection, data: record });
    }
    notifyChange();
  }

  function removeRecords(isRemoved: (storedRecord: StoredRecord) => boolean): void {
    for (const documentsById of collectionsByPath.values()) {
      for (const [id, serverDocument] of documentsById) {
        if (isRemoved(convertDocument(serverDocument))) documentsById.delete(id);
      }
    }
    notifyChange();
  }

  function listSortedDocuments(query: RemoteQuery): ServerDocument[] {
    const documentsById = getDocumentsById(query);
    const documents = sortedDocumentCache.get(documentsById) ?? [...documentsById.values()].sort(compareSyncPositions);
    sortedDocumentCache.set(documentsById, documents);
    return documents;
  }

  function queryDocuments(query: RemoteQuery): RemoteDocument[] {
    const { collection, userId, ledgerId, after } = query;
    const documents = listSortedDocuments(query);
    if (collection === 'ledgers') return documents.filter(({ id }) => findMemberLedger(id, userId));
    if (!isPagedCollection(collection)) return documents.filter(({ id }) => id === userId);
    if (ledgerId !== undefined && !findMemberLedger(ledgerId, userId)) throw new RemoteStoreError('denied');
    const startIndex = documents.findIndex((position) => !after || compareSyncPositions(position, after) > 0);
    return startIndex === -1 ? [] : documents.slice(startIndex);
  }

  writeRecords(seedRecords);

  return {
    writeRecords,
    removeRecords,
    queryDocuments,
    otherDocuments: new Map(),
    getNow: () => clock.getNow(),
    isProUser,
    writeRecordsAsUser(records, userId) {
      if (!records.every((storedRecord) => isWriteAllowed(storedRecord, userId))) throw new RemoteStoreError('denied');
      writeRecords(records, { userId });
    },
    getRecords: () =>
      [...collectionsByPath.values()].flatMap((documentsById) => [...documentsById.values()]).map(convertDocument),
    setRefusal(predicate) {
      isRefused = predicate;
    },
    subscribeToWrites(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
