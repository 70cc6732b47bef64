import {
  getPersonalLedgerId,
  isLocalOnlyRecord,
  SCHEMA_VERSION,
  type RecordChange,
  type StoredRecord,
} from '@safi/core/records';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { reportError } from '@/diagnostics';
import type { DeviceServices } from '@/services/deviceServices';
import { throwWriteError } from '@/services/keyValueStorage';
import { METADATA_KEY, readMetadata, type AccountMetadata, type PullCursor } from './accountMetadata';
import { assertSupportedFormat, createAccountStorage } from './accountStorage';
import { buildCommitRecords } from './buildCommitRecords';
import { resolvePlan, type CommitFunction, type CommitGuard, type CommitInput, type CommitPlan } from './commit';
import { loadDeviceId } from './deviceId';
import { openLocalDatabase, type Revision } from './localDatabase';
import { findLedgerId } from './partition';
import type { RecordStore, RecordStoreState } from './recordStore';

export type RecordStoreServices = Pick<DeviceServices, 'storage' | 'clock' | 'idGenerator'>;

/** Rejects with `NewerFormatError` when a newer version of the app wrote the data of `userId`. */
export async function openRecordStore(services: RecordStoreServices, userId: string): Promise<RecordStore> {
  const { storage, clock, idGenerator } = services;
  await assertSupportedFormat(storage, userId);
  const deviceId = await loadDeviceId(storage, idGenerator);
  const accountStorage = createAccountStorage(storage, userId);
  let metadata = await readMetadata(accountStorage);
  const database = await openLocalDatabase(accountStorage, { userId, deviceId, recoveredKeys: metadata.recoveredKeys });
  const state = createStore<RecordStoreState>(() => ({ ...deriveState(), commitCount: 0, hasWriteError: false }));
  const mutex = new Mutex();
  let isClosed = false;
  let commitGuard: CommitGuard | undefined;

  function deriveState(): Omit<RecordStoreState, 'commitCount' | 'hasWriteError'> {
    const personalLedgerId = getPersonalLedgerId(userId);
    const personalData = database.cache.getAccountData(personalLedgerId);
    const hasUnreadableValues = database.unreadableKeys.some((key) => !metadata.recoveredKeys.includes(key));
    return {
      data:
        personalData && (database.cache.getAccountData(metadata.activeLedgerId ?? personalLedgerId) ?? personalData),
      personalData,
      // A pull stores the personal ledger last, so its presence proves as much as the flag.
      hasCompletedFirstPull: personalData !== undefined || (metadata.hasCompletedFirstPull && !hasUnreadableValues),
      unsyncedCount: database.outbox.getSize(),
      hasUnreadableValues,
    };
  }

  function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    if (isClosed) return Promise.reject(new Error('the record store is closed'));
    return mutex.runExclusive(() => write().finally(() => state.setState(deriveState())));
  }

  /** A failure loses nothing: the logs or the server hold the changes, and every later write flushes again. */
  async function tryFlushChanges(): Promise<void> {
    try {
      await database.flushChanges();
      state.setState({ hasWriteError: false });
    } catch (error) {
      reportError('flushChanges', error);
      state.setState({ hasWriteError: true });
    }
  }

  async function updateMetadata(changes: Partial<AccountMetadata>): Promise<void> {
    const nextMetadata = { ...metadata, ...changes };
    const value = JSON.stringify(nextMetadata);
    if (value !== JSON.stringify(metadata)) await accountStorage.setItem(METADATA_KEY, value).catch(throwWriteError);
    metadata = nextMetadata;
  }

  async function writeChanges(changes: readonly RecordChange[]): Promise<void> {
    const author = { userId, deviceId, now: clock.getNow() };
    const records = buildCommitRecords(changes, database.cache, author);
    if (records.length === 0) return;
    await database.putLocalRecords(records).catch(throwWriteError);
    state.setState(({ commitCount }) => ({ ...deriveState(), commitCount: commitCount + 1 }));
    await tryFlushChanges();
  }

  function createCommitFunction(target: 'data' | 'personalData'): CommitFunction {
    async function commitInput(input: CommitInput, guard: CommitGuard | undefined): Promise<CommitPlan> {
      const writtenPlan = await enqueueWrite(async () => {
        const plan = resolvePlan(input, state.getState()[target]);
        if (guard?.needsApproval(plan.changes)) return undefined;
        await writeChanges(plan.changes);
        return plan;
      });
      if (writtenPlan) return writtenPlan;
      await guard?.requestApproval();
      return commitInput(input, undefined);
    }
    return ((input: CommitInput) => commitInput(input, commitGuard)) as CommitFunction;
  }

  async function applyRemoteRecords(records: readonly StoredRecord[]): Promise<void> {
    if (records.length === 0) return;
    await database.putRemoteRecords(records);
    await tryFlushChanges();
  }

  async function revertRecord(queued: StoredRecord, serverCopy: StoredRecord | undefined): Promise<void> {
    database.revertRecord(queued, serverCopy);
    await tryFlushChanges();
  }

  async function reviseRecords(revisions: readonly Revision[]): Promise<void> {
    if (revisions.length === 0) return;
    await database.reviseRecords(revisions).catch(throwWriteError);
    await tryFlushChanges();
  }

  async function saveCursor(collectionPath: string, cursor: PullCursor): Promise<void> {
    await database.flushChanges();
    await updateMetadata({ cursorsByPath: { ...metadata.cursorsByPath, [collectionPath]: cursor } });
  }

  async function markPullComplete(): Promise<void> {
    await database.flushChanges();
    await updateMetadata({
      hasCompletedFirstPull: true,
      recoveredKeys: database.unreadableKeys,
      schemaVersion: SCHEMA_VERSION,
    });
    state.setState({ hasWriteError: false });
  }

  async function eraseLedger(ledgerId: string): Promise<void> {
    const otherCursors = Object.entries(metadata.cursorsByPath).filter(([path]) => findLedgerId(path) !== ledgerId);
    await updateMetadata({
      activeLedgerId: metadata.activeLedgerId === ledgerId ? undefined : metadata.activeLedgerId,
      cursorsByPath: Object.fromEntries(otherCursors),
    });
    await database.eraseLedger(ledgerId);
  }

  function closeStore(): Promise<void> {
    isClosed = true;
    return mutex.runExclusive(() => undefined);
  }

  // With no cursors, the next pull fetches again whatever the unreadable values held.
  if (state.getState().hasUnreadableValues) metadata = { ...metadata, cursorsByPath: {} };
  await tryFlushChanges();

  return {
    userId,
    deviceId,
    state,
    commitChanges: createCommitFunction('data'),
    commitPersonalChanges: createCommitFunction('personalData'),
    setCommitGuard(guard) {
      commitGuard = guard;
    },
    findRecord: database.cache.findRecord,
    hasRecord: (address) => database.cache.findRecord(address) !== undefined,
    listRecords: database.cache.listRecords,
    isRecordUnsynced: database.outbox.hasRecord,
    hasUnsyncedRecords: (ledgerId) =>
      database.outbox.listRecords().some(({ record }) => 'ledgerId' in record && record.ledgerId === ledgerId),
    getLedgerData: database.cache.getAccountData,
    setActiveLedger: (activeLedgerId) => enqueueWrite(() => updateMetadata({ activeLedgerId })),
    eraseLedger: (ledgerId) => enqueueWrite(() => eraseLedger(ledgerId)),
    closeStore,
    isClosed: () => isClosed,
    replica: {
      // A local-only record is in the outbox during its commit.
      listUnsyncedRecords: () => database.outbox.listRecords().filter((queued) => !isLocalOnlyRecord(queued)),
      listLedgerIds: database.cache.listLedgerIds,
      applyRemoteRecords: (records) => enqueueWrite(() => applyRemoteRecords(records)),
      revertRecord: (queued, serverCopy) => enqueueWrite(() => revertRecord(queued, serverCopy)),
      reviseRecords: (revisions) => enqueueWrite(() => reviseRecords(revisions)),
      mayHaveStrippedFields: () => metadata.schemaVersion === undefined,
      getCursor: (collectionPath) => metadata.cursorsByPath[collectionPath],
      saveCursor: (collectionPath, cursor) => enqueueWrite(() => saveCursor(collectionPath, cursor)),
      markPullComplete: () => enqueueWrite(markPullComplete),
    },
  };
}
