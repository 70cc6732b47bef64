import { getAccountTombstonePath } from '@safi/core/records';

import {
  RemoteStoreError,
  type RemoteDocument,
  type RemoteListener,
  type RemoteQuery,
  type RemoteStore,
} from '@/services/remoteStore';
import { createFakeRemoteServer, type FakeRemoteServer } from './fakeRemoteServer';

interface FakeConnection {
  isOnline: boolean;
  /** Firestore denies every request of a client whose sign-in has expired. */
  isSignedIn: boolean;
  /** A write commits on the server and then rejects with `unavailable`. */
  dropsAcknowledgements: boolean;
}

export interface FakeRemoteStore extends RemoteStore {
  server: FakeRemoteServer;
  setConnection: (connection: Partial<FakeConnection>) => void;
  setBankPatterns: (patterns: readonly { country: string }[]) => void;
}

/** One client of `server`. */
export function createFakeRemoteStore(server: FakeRemoteServer = createFakeRemoteServer()): FakeRemoteStore {
  const connection: FakeConnection = { isOnline: true, isSignedIn: true, dropsAcknowledgements: false };
  const connectionListeners = new Set<() => void>();
  let bankPatterns: readonly { country: string }[] = [];

  function sendRequest<Result>(handleRequest: () => Result, needsSignIn = true): Promise<Result> {
    return Promise.resolve().then(() => {
      if (!connection.isOnline) throw new RemoteStoreError('unavailable');
      if (needsSignIn && !connection.isSignedIn) throw new RemoteStoreError('denied');
      return handleRequest();
    });
  }

  function subscribeToQuery(query: RemoteQuery, listener: RemoteListener): () => void {
    let reportedDocuments = new Map<string, RemoteDocument>();
    let isSubscribed = true;

    function reportDocuments(currentDocuments: RemoteDocument[]): void {
      const previousDocuments = reportedDocuments;
      reportedDocuments = new Map(currentDocuments.map((current) => [current.id, current]));
      const documents = currentDocuments.filter((current) => previousDocuments.get(current.id) !== current);
      const removedIds = [...previousDocuments.keys()].filter((id) => !reportedDocuments.has(id));
      if (isSubscribed && documents.length + removedIds.length > 0) listener.onChange({ documents, removedIds });
    }

    function reportError(error: RemoteStoreError): void {
      if (!isSubscribed || error.code === 'unavailable') return;
      unsubscribeFromQuery();
      listener.onError(error);
    }

    function refreshDocuments(): void {
      sendRequest(() => server.queryDocuments(query)).then(reportDocuments, reportError);
    }

    function unsubscribeFromQuery(): void {
      isSubscribed = false;
      unsubscribeFromServer();
      connectionListeners.delete(refreshDocuments);
    }

    const unsubscribeFromServer = server.subscribeToWrites(refreshDocuments);
    connectionListeners.add(refreshDocuments);
    refreshDocuments();
    return unsubscribeFromQuery;
  }

  return {
    server,
    subscribeToQuery,
    writeRecords: (records, userId) =>
      sendRequest(() => {
        server.writeRecordsAsUser(records, userId);
        if (connection.dropsAcknowledgements) throw new RemoteStoreError('unavailable');
      }),
    readDocument: ({ collection, record }, userId) =>
      sendRequest(() =>
        server.queryDocuments({ collection, userId, ledgerId: record.ledgerId }).find(({ id }) => id === record.id),
      ),
    readDocuments: (query, pageSize) => sendRequest(() => server.queryDocuments(query).slice(0, pageSize)),
    countDocuments: (query) => sendRequest(() => server.queryDocuments(query).length),
    readServerTime: () => sendRequest(server.getNow),
    isAccountDeleted: (userId) => sendRequest(() => server.otherDocuments.has(getAccountTombstonePath(userId)), false),
    readBankPatterns: (country) => sendRequest(() => bankPatterns.filter((pattern) => pattern.country === country)),
    setConnection(changes) {
      Object.assign(connection, changes);
      for (const listener of connectionListeners) listener();
    },
    setBankPatterns(patterns) {
      bankPatterns = patterns;
    },
  };
}
