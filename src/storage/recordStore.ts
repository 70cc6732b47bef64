import type { AccountData, RecordAddress, RecordFinder, StoredRecord } from '@safi/core/records';
import type { StoreApi } from 'zustand/vanilla';

import type { PullCursor } from './accountMetadata';
import type { CommitFunction, CommitGuard } from './commit';
import type { Revision } from './localDatabase';

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export interface RecordStoreState {
  /** The active ledger. Undefined until the profile and the personal ledger exist. */
  data: AccountData | undefined;
  personalData: AccountData | undefined;
  /** Until this is true, missing data means "not restored yet" and must not start onboarding. */
  hasCompletedFirstPull: boolean;
  /** The number of records that wait for upload. Local-only records do not. */
  unsyncedCount: number;
  /** The number of commits since the store was opened. */
  commitCount: number;
  /** A stored value is unreadable, so records may be missing until the next full pull. */
  hasUnreadableValues: boolean;
  /** The last save failed, usually on a full disk. Every resolved commit is still safe in the outbox. */
  hasWriteError: boolean;
}

/** The part of the store that only sync uses. */
export interface Replica {
  listUnsyncedRecords: () => StoredRecord[];
  listLedgerIds: () => string[];
  /** Stores the records that the server holds, and dequeues the local writes that they confirm or supersede. */
  applyRemoteRecords: (records: readonly StoredRecord[]) => Promise<void>;
  /** Dequeues `queued` and replaces it with `serverCopy`, or removes it. Does nothing once it has left the outbox. */
  revertRecord: (queued: StoredRecord, serverCopy: StoredRecord | undefined) => Promise<void>;
  /** Replaces queued records, also with an earlier `updatedAt`. A record that was edited since is left alone. */
  reviseRecords: (revisions: readonly Revision[]) => Promise<void>;
  /** True from an upgrade of version 1 until the first complete pull. */
  mayHaveStrippedFields: () => boolean;
  getCursor: (collectionPath: string) => PullCursor | undefined;
  /** Rejects unless every applied record is saved, so that a cursor never passes a record that a restart loses. */
  saveCursor: (collectionPath: string, cursor: PullCursor) => Promise<void>;
  /** Records that every collection has been pulled to its end. */
  markPullComplete: () => Promise<void>;
}

/** The records of one account on this device. Writes run one at a time, in the order of the calls. */
export interface RecordStore {
  userId: string;
  deviceId: string;
  state: ReadonlyStore<RecordStoreState>;
  replica: Replica;
  /** Atomic. When it resolves, the changes survive process termination; when it rejects, nothing has changed. */
  commitChanges: CommitFunction;
  /** Like `commitChanges`, but a function receives the personal ledger whichever ledger is active. */
  commitPersonalChanges: CommitFunction;
  /** Replaces the guard that later commits consult. */
  setCommitGuard: (guard: CommitGuard | undefined) => void;
  /** Includes deleted records. */
  hasRecord: (address: RecordAddress) => boolean;
  findRecord: RecordFinder;
  /** Every record of every ledger on this device, deleted ones included. */
  listRecords: () => StoredRecord[];
  isRecordUnsynced: (address: RecordAddress) => boolean;
  hasUnsyncedRecords: (ledgerId: string) => boolean;
  /** Reads a ledger without activating it. The result keeps its identity until the ledger changes. */
  getLedgerData: (ledgerId: string) => AccountData | undefined;
  /** The personal ledger is shown for as long as this device has no ledger with `ledgerId`. */
  setActiveLedger: (ledgerId: string) => Promise<void>;
  /** Removes the local copy of a ledger, unsynced writes included. */
  eraseLedger: (ledgerId: string) => Promise<void>;
  /** Waits for the queued writes. Later ones reject. */
  closeStore: () => Promise<void>;
  isClosed: () => boolean;
}
