import type { Instant } from '@safi/core/calendar';
import type { StoredRecord } from '@safi/core/records';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/services/clock';
import type { RemoteStore } from '@/services/remoteStore';
import type { RecordStore } from '@/storage/recordStore';

export interface SyncStatus {
  /** `failed` and `signInExpired` are retried with backoff; `stopped` is not. The outbox is kept in every phase. */
  phase: 'syncing' | 'idle' | 'offline' | 'failed' | 'stopped' | 'signInExpired';
  /** False while another phone holds a free account. This one then uploads its outbox and pulls no records. */
  isActiveDevice: boolean;
  /** The account was deleted, usually on another phone. Sync has stopped. */
  isAccountDeleted: boolean;
  /** Queued records that the server refused. `syncNow` sends them again. */
  refusedRecords: readonly StoredRecord[];
  /** The server holds records that this version of the app cannot read. */
  hasInvalidRecords: boolean;
  /** Counts records. Defined while a restore runs. */
  restoreProgress: { pulledCount: number; totalCount: number } | undefined;
  /** The end of the last successful sync since the app started. */
  lastSyncedAt: Instant | undefined;
}

/** What each step of a sync works on. */
export interface SyncContext {
  store: RecordStore;
  remoteStore: RemoteStore;
  clock: Clock;
  status: StoreApi<SyncStatus>;
}
