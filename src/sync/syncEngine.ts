import { MINUTE_MS } from '@safi/core/calendar';
import type { StoredRecord } from '@safi/core/records';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { reportError } from '@/diagnostics';
import type { Clock } from '@/services/clock';
import type { Connectivity } from '@/services/connectivity';
import { StorageWriteError } from '@/services/keyValueStorage';
import { hasRemoteErrorCode, type RemoteStore } from '@/services/remoteStore';
import type { ReadonlyStore, RecordStore, RecordStoreState } from '@/storage/recordStore';
import { isActiveDevice } from './activeDevice';
import { adoptOnboardedAccount } from './adoptOnboardedAccount';
import { discardRefusedRecord } from './discardRefusedRecord';
import { listenForChanges } from './listenForChanges';
import { pullAccount } from './pullAccount';
import { pruneRefusedRecords, pushOutbox } from './pushOutbox';
import { addRequestTimeouts } from './requestTimeouts';
import { restoreProFields } from './restoreProFields';
import { restoreStrippedFields } from './restoreStrippedFields';
import type { SyncContext, SyncStatus } from './syncContext';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

interface SyncServices {
  remoteStore: RemoteStore;
  connectivity: Connectivity;
  clock: Clock;
}

export interface SyncEngine {
  status: ReadonlyStore<SyncStatus>;
  /** Syncs now, after each commit and on each reconnection. Returns the function that stops it. */
  startSync: () => () => void;
  /** Pushes the outbox, refused records included, and pulls. Never rejects: `status` holds the outcome. */
  syncNow: () => Promise<void>;
  /** Reverts an item of `refusedRecords` to the server's state. Rejects when that cannot be read. */
  discardRefusedRecord: (refused: StoredRecord) => Promise<void>;
}

/** Only a failure of the server, the sign-in or the disk can end without a change to the app. */
function getFailurePhase(error: unknown): SyncStatus['phase'] {
  if (hasRemoteErrorCode(error, 'unauthenticated')) return 'signInExpired';
  const isServerFailure = hasRemoteErrorCode(error, 'unavailable') || hasRemoteErrorCode(error, 'denied');
  return isServerFailure || error instanceof StorageWriteError ? 'failed' : 'stopped';
}

export function createSyncEngine({ remoteStore, connectivity, clock }: SyncServices, store: RecordStore): SyncEngine {
  const status = createStore<SyncStatus>(() => ({
    phase: connectivity.isOnline() ? 'syncing' : 'offline',
    isActiveDevice: isActiveDevice({ store, clock }),
    isAccountDeleted: false,
    refusedRecords: [],
    hasInvalidRecords: false,
    restoreProgress: undefined,
    lastSyncedAt: undefined,
  }));
  const context: SyncContext = { store, remoteStore: addRequestTimeouts(remoteStore), clock, status };
  const mutex = new Mutex();
  let isStarted = false;
  let isPullRequested = false;
  let queuedRun: Promise<void> | undefined;
  let unsubscribeFromServer: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  /** Ends the subscriptions and the wait for a retry. The next run pulls and subscribes again. */
  function disconnectFromServer(): void {
    clearTimeout(retryTimer);
    unsubscribeFromServer?.();
    unsubscribeFromServer = undefined;
    isPullRequested = true;
  }

  function handleFailure(error: unknown): void {
    reportError('runSync', error);
    disconnectFromServer();
    if (!isStarted || !connectivity.isOnline()) return;
    const phase = getFailurePhase(error);
    status.setState({ phase });
    if (phase === 'stopped') return;
    retryTimer = setTimeout(() => void requestRun(), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function pullAndListen(): Promise<void> {
    disconnectFromServer();
    isPullRequested = false;
    const queries = await pullAccount(context);
    if (!isStarted) return;
    unsubscribeFromServer = listenForChanges(context, queries, {
      onAccessChange: () => void syncNow(),
      onError: handleFailure,
    });
    await restoreProFields(context);
  }

  function stopForDeletion(): void {
    isStarted = false;
    disconnectFromServer();
    status.setState({ isAccountDeleted: true });
  }

  function updateActiveDevice(): void {
    const isActive = isActiveDevice(context);
    if (isActive !== status.getState().isActiveDevice) status.setState({ isActiveDevice: isActive });
  }

  async function runSync(): Promise<void> {
    queuedRun = undefined;
    if (!isStarted || !connectivity.isOnline()) return;
    // A failure stays in `phase` during the automatic retries.
    if (status.getState().phase === 'idle') status.setState({ phase: 'syncing' });
    try {
      // The ID token of a deleted account stays valid for up to an hour, so the rules would accept a push.
      if (await context.remoteStore.isAccountDeleted(store.userId)) return stopForDeletion();
      await adoptOnboardedAccount(context);
      await restoreStrippedFields(context);
      await pushOutbox(context);
      if (isPullRequested) await pullAndListen();
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      if (!isPullRequested) status.setState({ phase: 'idle', lastSyncedAt: clock.getNow() });
    } catch (error) {
      handleFailure(error);
    }
  }

  /** Runs one at a time. All the requests made during a run share the next one. */
  function requestRun(): Promise<void> {
    queuedRun ??= mutex.runExclusive(runSync);
    return queuedRun;
  }

  function syncNow(): Promise<void> {
    // Pro can expire with no change to any record.
    updateActiveDevice();
    disconnectFromServer();
    if (!connectivity.isOnline()) {
      status.setState({ phase: 'offline' });
      return Promise.resolve();
    }
    status.setState({ phase: 'syncing', refusedRecords: [] });
    return requestRun();
  }

  function handleStoreChange(state: RecordStoreState, previousState: RecordStoreState): void {
    pruneRefusedRecords(context);
    updateActiveDevice();
    if (state.commitCount > previousState.commitCount) void requestRun();
  }

  function startSync(): () => void {
    const unsubscribeFromStore = store.state.subscribe(handleStoreChange);
    const unsubscribeFromConnectivity = connectivity.subscribeToStatus(() => void syncNow());
    isStarted = true;
    void syncNow();
    return () => {
      isStarted = false;
      unsubscribeFromStore();
      unsubscribeFromConnectivity();
      disconnectFromServer();
    };
  }

  return {
    status,
    startSync,
    syncNow,
    discardRefusedRecord: (refused) => mutex.runExclusive(() => discardRefusedRecord(context, refused)),
  };
}
