import type { Instant } from '@safi/core/calendar';
import { COLLECTIONS, type CollectionName, type RecordAddress, type StoredRecord } from '@safi/core/records';

export const MICROSECONDS_PER_MILLISECOND = 1000;

/** A position in the order in which the server stored the documents of one collection. */
export interface SyncPosition {
  /** Server time in microseconds. Every write of one batch has the same value. */
  syncedAt: number;
  id: string;
}

export interface RemoteDocument extends SyncPosition {
  /** Not validated: another version of the app may have written it. */
  data: unknown;
}

/** Selects the documents of one collection that `userId` may read. */
export interface RemoteQuery {
  collection: CollectionName;
  userId: string;
  /** Required for the `ledger` scope. */
  ledgerId?: string;
  /** Exclusive start. Applies to paged collections only. */
  after?: SyncPosition;
}

export interface RemoteChanges {
  documents: RemoteDocument[];
  /** The documents that no longer match the query, such as a ledger that the user was removed from. */
  removedIds: string[];
}

export interface RemoteListener {
  onChange: (changes: RemoteChanges) => void;
  /** The subscription has ended. A lost connection is not an error. */
  onError: (error: RemoteStoreError) => void;
}

/** `unexpected` is a programming or configuration error, which a retry would repeat. */
export type RemoteStoreErrorCode = 'denied' | 'unauthenticated' | 'unavailable' | 'unexpected';

export class RemoteStoreError extends Error {
  readonly code: RemoteStoreErrorCode;

  constructor(code: RemoteStoreErrorCode, options?: ErrorOptions) {
    super(`remote store request failed with code "${code}"`, options);
    this.name = 'RemoteStoreError';
    this.code = code;
  }
}

/** The server's copy of the records. Reads never come from a cache. Every request rejects with `RemoteStoreError`. */
export interface RemoteStore {
  /** Stores all of `records` or none. May stay pending while offline, and commit later. */
  writeRecords: (records: readonly StoredRecord[], userId: string) => Promise<void>;
  readDocument: (address: RecordAddress, userId: string) => Promise<RemoteDocument | undefined>;
  /** Returns a paged collection in `SyncPosition` order, up to `pageSize` documents, and any other one whole. */
  readDocuments: (query: RemoteQuery, pageSize: number) => Promise<RemoteDocument[]>;
  /** Applies to paged collections only. */
  countDocuments: (query: RemoteQuery) => Promise<number>;
  /** Reports the matching documents, then each change. Returns the function that unsubscribes. */
  subscribeToQuery: (query: RemoteQuery, listener: RemoteListener) => () => void;
  readServerTime: (userId: string) => Promise<Instant>;
  /** Needs no sign-in, which a deleted account no longer has. */
  isAccountDeleted: (userId: string) => Promise<boolean>;
  /** Returns the unvalidated `bankPatterns` documents of `country`. */
  readBankPatterns: (country: string) => Promise<unknown[]>;
}

/** A paged collection grows without limit. The others hold one document per user, or the user's few ledgers. */
export function isPagedCollection(collection: CollectionName): boolean {
  const { scope } = COLLECTIONS[collection];
  return scope === 'user' || scope === 'ledger';
}

export function compareSyncPositions(first: SyncPosition, second: SyncPosition): number {
  if (first.syncedAt !== second.syncedAt) return first.syncedAt - second.syncedAt;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}

export function hasRemoteErrorCode(error: unknown, code: RemoteStoreErrorCode): boolean {
  return error instanceof RemoteStoreError && error.code === code;
}
