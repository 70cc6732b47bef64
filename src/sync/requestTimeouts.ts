import { rejectAfterTimeout } from '@/services/rejectAfterTimeout';
import { RemoteStoreError, type RemoteStore } from '@/services/remoteStore';

export const REQUEST_TIMEOUT_MS = 30_000;

function addTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return rejectAfterTimeout(request, REQUEST_TIMEOUT_MS, () => new RemoteStoreError('unavailable'));
}

/** A write that times out may still commit later, which is safe because writes are idempotent. */
export function addRequestTimeouts(remoteStore: RemoteStore): RemoteStore {
  return {
    ...remoteStore,
    writeRecords: (records, userId) => addTimeout(remoteStore.writeRecords(records, userId)),
    readDocument: (address, userId) => addTimeout(remoteStore.readDocument(address, userId)),
    readDocuments: (query, pageSize) => addTimeout(remoteStore.readDocuments(query, pageSize)),
    readServerTime: (userId) => addTimeout(remoteStore.readServerTime(userId)),
    isAccountDeleted: (userId) => addTimeout(remoteStore.isAccountDeleted(userId)),
    countDocuments: (query) => addTimeout(remoteStore.countDocuments(query)),
  };
}
