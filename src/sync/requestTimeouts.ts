import { RemoteStoreError, type RemoteStore } from '@/services/remoteStore';

export const REQUEST_TIMEOUT_MS = 30_000;

function rejectAfterTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new RemoteStoreError('unavailable')), REQUEST_TIMEOUT_MS);
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** A write that times out may still commit later, which is safe because writes are idempotent. */
export function addRequestTimeouts(remoteStore: RemoteStore): RemoteStore {
  return {
    ...remoteStore,
    writeRecords: (records, userId) => rejectAfterTimeout(remoteStore.writeRecords(records, userId)),
    readDocument: (address, userId) => rejectAfterTimeout(remoteStore.readDocument(address, userId)),
    readDocuments: (query, pageSize) => rejectAfterTimeout(remoteStore.readDocuments(query, pageSize)),
    readServerTime: (userId) => rejectAfterTimeout(remoteStore.readServerTime(userId)),
    isAccountDeleted: (userId) => rejectAfterTimeout(remoteStore.isAccountDeleted(userId)),
    countDocuments: (query) => rejectAfterTimeout(remoteStore.countDocuments(query)),
  };
}
